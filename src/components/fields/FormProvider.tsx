import type {PropsWithChildren} from 'react';
import {FormikProvider} from 'formik';
import type {Form} from '../../utils/forms/useForm';
import {FormContext} from '../../utils/forms/useFormField';

export function FormProvider({
  form,
  children,
}: PropsWithChildren<{form: Form}>) {
  return (
    <FormikProvider value={form.formik}>
      <FormContext value={form}>{children}</FormContext>
    </FormikProvider>
  );
}
