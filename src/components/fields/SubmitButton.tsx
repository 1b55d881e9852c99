import {useContext} from 'react';
import {Keyboard} from 'react-native';
import {useIsOffline} from '../../store/hooks';
import type {Form} from '../../utils/forms/useForm';
import {FormContext} from '../../utils/forms/useFormField';
import {Button, Notice} from '../common';
import type {ButtonProps} from '../common';

// Past this many fields, a marked one may have scrolled out of view.
const FIELDS_IN_VIEW = 4;

/** What went wrong, where no field in view already says it. */
function complaintOf({formik, failure, faults, shownFields}: Form) {
  const names = formik.submitCount > 0 ? Object.keys(faults) : [];
  if (names.length === 0) {
    return failure?.message;
  }
  const unshown = names.find(name => !shownFields.has(name));
  if (unshown) {
    return faults[unshown];
  }
  return shownFields.size > FIELDS_IN_VIEW
    ? 'Check the fields marked in red.'
    : undefined;
}

export function SubmitButton({
  label,
  look,
}: Pick<ButtonProps, 'label' | 'look'>) {
  const form = useContext(FormContext)!;
  const isOffline = useIsOffline();
  const complaint = complaintOf(form);
  return (
    <>
      {!!complaint && <Notice tone="red" message={complaint} />}
      <Button
        label={form.failure?.code === 'timeout' ? 'Retry' : label}
        look={look}
        busy={form.formik.isSubmitting}
        disabled={isOffline}
        onPress={() => {
          Keyboard.dismiss();
          form.formik.submitForm();
        }}
      />
    </>
  );
}
