import {useState} from 'react';
import {mixed} from 'yup';
import type {InferType} from 'yup';
import {MAX_DOCUMENT_MB, routes} from '@hallkeep/contract';
import {Card} from '../../components/common';
import {PdfFileField} from '../../components/documents/PdfFileField';
import {TextField} from '../../components/fields';
import {FormPage} from '../../components/pages';
import type {PickedFile} from '../../device/Device';
import {useStack} from '../../navigator/navigation';
import {useWrite} from '../../store/queries';

const {body: bodySchema, upload} = routes.createDocument;

const isPdf = ({type, name}: PickedFile) =>
  type === 'application/pdf' || /\.pdf$/i.test(name);

const schema = bodySchema.shape({
  file: mixed<PickedFile>()
    .required('Choose a PDF.')
    .test('type', 'This file is not a PDF.', file => !file || isPdf(file))
    .test(
      'size',
      `This file is larger than ${MAX_DOCUMENT_MB} MB.`,
      file => (file?.size ?? 0) <= upload.maxBytes,
    ),
});

export function NewDocumentScreen() {
  const stack = useStack();
  const create = useWrite(routes.createDocument);
  const [progress, setProgress] = useState<number>();

  function uploadPdf({title, file}: InferType<typeof schema>) {
    setProgress(0);
    return create({body: {title}, file, onProgress: setProgress}).finally(() =>
      setProgress(undefined),
    );
  }

  return (
    <FormPage
      title="New document"
      submitLabel="Upload"
      schema={schema}
      onSubmit={uploadPdf}
      onSaved={({id}) => stack.replace('Document', {id})}>
      <Card>
        <PdfFileField progress={progress} />
        <TextField
          name="title"
          label="Title"
          placeholder="Tenancy agreement"
          hint="You add signers next. Nothing is sent yet."
        />
      </Card>
    </FormPage>
  );
}
