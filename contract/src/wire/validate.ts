import {ValidationError} from 'yup';
import type {AnyObjectSchema, InferType} from 'yup';

export type FieldErrors = Record<string, string>;

export type Checked<T> =
  {value: T; fields?: undefined} | {value?: undefined; fields: FieldErrors};

/** The tidied value without unknown keys, or the first fault of each field. */
export function check<S extends AnyObjectSchema>(
  schema: S,
  sent: unknown,
): Checked<InferType<S>> {
  try {
    return {
      value: schema.validateSync(sent, {
        abortEarly: false,
        stripUnknown: true,
        disableStackTrace: true,
      }),
    };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const fields: FieldErrors = {};
    for (const {path, message} of error.inner) {
      fields[path || 'body'] ??= message;
    }
    return {fields};
  }
}
