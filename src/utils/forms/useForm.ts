import {useRef, useState} from 'react';
import {setIn, useFormik} from 'formik';
import type {AnyObjectSchema, InferType} from 'yup';
import {check} from '@hallkeep/contract';
import type {FieldErrors} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import type {Failure} from '../../api/ApiError';
import {toast} from '../feedback/toast';

type Values = Record<string, unknown>;

export interface FormOptions<Schema extends AnyObjectSchema, Result> {
  /** The route's own body schema, so that the form and the server agree. */
  schema: Schema;
  initial?: {
    [Name in keyof InferType<Schema>]?: InferType<Schema>[Name] | null;
  };
  onSubmit(body: InferType<Schema>): Promise<Result>;
  onSaved?(result: Result): void;
  /** The toast on success. */
  done?: string;
}

const nested = (fields: FieldErrors = {}) =>
  Object.entries(fields).reduce<object>(
    (errors, [path, message]) => setIn(errors, path, message),
    {},
  );

/** Formik, holding values as the API takes them, and showing the server's refusals. */
export function useForm<Schema extends AnyObjectSchema, Result>({
  schema,
  initial = {},
  onSubmit,
  onSaved,
  done,
}: FormOptions<Schema, Result>) {
  const [refusal, setRefusal] = useState<{of: Values; failure: Failure}>();
  const [shownFields] = useState(() => new Set<string>());
  const [initialValues] = useState<Values>(initial);
  const isSending = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validate: values => nested(check(schema, values).fields),
    async onSubmit(values) {
      if (isSending.current) {
        return;
      }
      isSending.current = true;
      setRefusal(undefined);
      try {
        const result = await onSubmit(check(schema, values).value);
        if (done) {
          toast.done(done);
        }
        onSaved?.(result);
      } catch (error) {
        setRefusal({of: values, failure: failureOf(error)});
      } finally {
        isSending.current = false;
      }
    },
  });

  // A refusal stands only until something is changed.
  const failure = refusal?.of === formik.values ? refusal.failure : undefined;
  const faults = {...failure?.fields, ...check(schema, formik.values).fields};
  return {formik, failure, faults, shownFields};
}

export type Form = ReturnType<typeof useForm>;
