import {useState} from 'react';
import {ScrollView} from 'react-native';
import type {AnyObjectSchema} from 'yup';
import {useForm} from '../../utils/forms/useForm';
import type {FormOptions} from '../../utils/forms/useForm';
import {Sheet} from '../common';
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
      options.onSaved?.(result);
    },
  });
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={form.formik.dirty ? () => setLeaving(true) : onClose}>
      <FormProvider form={form}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 p-4 pt-3">
          {children}
          <SubmitButton
            label={submitLabel}
            look={danger ? 'danger' : 'primary'}
          />
        </ScrollView>
      </FormProvider>
      {isLeaving && (
        <DiscardSheet onConfirm={onClose} onClose={() => setLeaving(false)} />
      )}
    </Sheet>
  );
}
