import {createContext, useContext, useEffect} from 'react';
import {useField} from 'formik';
import type {Form} from './useForm';

export const FormContext = createContext<Form | null>(null);

/** One field of the form around it. `ownFault` is one that only the field can see. */
export function useFormField<Value>(name: string, ownFault?: string) {
  const {formik, faults, shownFields} = useContext(FormContext)!;
  const [{value}, {touched}, {setValue, setTouched}] = useField<
    Value | null | undefined
  >({
    name,
    validate: () => ownFault,
  });
  useEffect(() => {
    shownFields.add(name);
    return () => {
      shownFields.delete(name);
    };
  }, [name, shownFields]);

  const isDue = touched || formik.submitCount > 0;
  return {
    value: value ?? undefined,
    error: isDue ? (ownFault ?? faults[name]) : undefined,
    setValue,
    markTouched: () => setTouched(true, false),
    submit: formik.submitForm,
  };
}

/** Another field's value, for a form whose parts depend on each other. */
export const useFormValue = <Value>(name: string) =>
  useField<Value | null | undefined>(name)[0].value ?? undefined;
