import {useEffect, useEffectEvent, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {AnyObjectSchema} from 'yup';
import {useForm} from '../../utils/forms/useForm';
import type {FormOptions} from '../../utils/forms/useForm';
import {FormProvider} from '../fields/FormProvider';
import {SubmitButton} from '../fields/SubmitButton';
import {DiscardGuard} from './DiscardGuard';
import type {PageHeaderProps} from './PageHeader';
import {ScrollPage} from './ScrollPage';

interface Props<Schema extends AnyObjectSchema, Result>
  extends FormOptions<Schema, Result>, PageHeaderProps, PropsWithChildren {
  scrollEnabled?: boolean;
  /** For a form whose submit only previews. By default, a successful submit saves it. */
  isSaved?: boolean;
  submitLabel?: string | ((values: Record<string, unknown>) => string);
}

/** A screen that is one form. Once saved it goes back, unless `onSaved` leads elsewhere. */
export function FormPage<Schema extends AnyObjectSchema, Result>({
  title,
  actions,
  submitLabel = 'Save',
  scrollEnabled,
  isSaved,
  children,
  ...options
}: Props<Schema, Result>) {
  const navigation = useNavigation();
  const [saved, setSaved] = useState<{result: Result}>();
  const form = useForm({...options, onSaved: result => setSaved({result})});
  const label =
    typeof submitLabel === 'function'
      ? submitLabel(form.formik.values)
      : submitLabel;

  // Leaves only after the render that disables DiscardGuard.
  const leave = useEffectEvent((result: Result) =>
    options.onSaved ? options.onSaved(result) : navigation.goBack(),
  );
  useEffect(() => {
    if (saved) {
      leave(saved.result);
    }
  }, [saved]);

  return (
    <FormProvider form={form}>
      <ScrollPage
        title={title}
        actions={actions}
        scrollEnabled={scrollEnabled}
        footer={<SubmitButton label={label} />}>
        {children}
      </ScrollPage>
      <DiscardGuard isDirty={form.formik.dirty && !(isSaved ?? saved)} />
    </FormProvider>
  );
}
