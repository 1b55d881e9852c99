import {useState} from 'react';
import type {AnyObjectSchema} from 'yup';
import {useForm} from '../../utils/forms/useForm';
import type {FormOptions} from '../../utils/forms/useForm';
import {Sheet, SheetContent, runAfterSheetCloses} from '../common';
import type {SheetProps} from '../common';
import {FormProvider} from '../fields/FormProvider';
import {SubmitButton} from '../fields/SubmitButton';
import {DiscardSheet} from './DiscardSheet';

interface Props<Schema extends AnyObjectSchema, Result>
  extends FormOptions<Schema, Result>, SheetProps {
  /** The title, unless given. */
  submitLabel?: string;
  danger?: boolean;
}

/** A short form in a sheet, which closes once saved. */
export function FormSheet<Schema extends AnyObjectSchema, Result>({
  title,
  subtitle,
  submitLabel = title,
  danger,
  onClose,
  children,
  ...options
}: Props<Schema, Result>) {
  const [isLeaving, setLeaving] = useState(false);
  const form = useForm({
    ...options,
    onSaved(result) {
      onClose();
      runAfterSheetCloses(() => options.onSaved?.(result));
    },
  });

  function requestClose() {
    // Closing now would hide a failure and drop the request's idempotency key.
    if (form.formik.isSubmitting) {
      return;
    }
    if (form.formik.dirty) {
      setLeaving(true);
    } else {
      onClose();
    }
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={requestClose}>
      <FormProvider form={form}>
        <SheetContent>
          {children}
          <SubmitButton
            label={submitLabel}
            look={danger ? 'danger' : 'primary'}
          />
        </SheetContent>
      </FormProvider>
      {isLeaving && (
        <DiscardSheet onConfirm={onClose} onClose={() => setLeaving(false)} />
      )}
    </Sheet>
  );
}
