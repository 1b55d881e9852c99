import {useFormikContext} from 'formik';
import {MAX_DOCUMENT_MB, MAX_DOCUMENT_TITLE_LENGTH} from '@hallkeep/contract';
import type {PickedFile} from '../../device/Device';
import {useDevice} from '../../providers/deviceContext';
import {useTask} from '../../utils/feedback/useTask';
import {useFormField} from '../../utils/forms/useFormField';
import {UploadWell} from '../fields';

const suggestTitle = (file?: PickedFile) =>
  file?.name.replace(/\.pdf$/i, '').slice(0, MAX_DOCUMENT_TITLE_LENGTH);

/** Holds the form's `file`, and fills `title` from its name unless the user typed one. */
export function PdfFileField({progress}: {progress?: number}) {
  const {pickFile} = useDevice();
  const {run} = useTask();
  const {values, setValues} = useFormikContext<{
    title?: string;
    file?: PickedFile;
  }>();
  const {error, markTouched} = useFormField('file');

  async function choosePdf() {
    const file = await pickFile('pdf');
    if (file) {
      const hasTypedTitle =
        values.title && values.title !== suggestTitle(values.file);
      setValues({
        file,
        title: hasTypedTitle ? values.title : suggestTitle(file),
      });
      markTouched();
    }
  }

  return (
    <UploadWell
      icon="file-pdf-box"
      title={values.file?.name ?? 'Choose a PDF'}
      hint={
        values.file ? 'Tap to choose another.' : `Up to ${MAX_DOCUMENT_MB} MB`
      }
      error={error}
      progress={progress}
      onPress={() => run(choosePdf)}
    />
  );
}
