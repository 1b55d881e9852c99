import {boolean, number, object} from 'yup';
import type {ObjectShape} from 'yup';
import {field} from './fields';

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

const LIMIT_RULE = `Ask for 1 to ${MAX_PAGE_SIZE} records.`;
const MAX_INTEGER = 2 ** 31 - 1;
const INTEGER_RULE = `Send a whole number from 1 to ${MAX_INTEGER}.`;

/** The parts of a query string. Each is optional; a blank one is left out. */
export const filter = {
  text: field.text(200).optional(),
  id: field.id.optional(),
  day: field.day.optional(),
  dayOrInstant: field.dayOrInstant.optional(),
  flag: boolean().typeError('This must be true or false.'),
  positiveInteger: number()
    .typeError(INTEGER_RULE)
    .integer(INTEGER_RULE)
    .min(1, INTEGER_RULE)
    .max(MAX_INTEGER, INTEGER_RULE)
    .meta({type: 'integer'}),
  oneOf: <T extends string>(values: readonly T[]) =>
    field.oneOf(values).optional(),
};

export interface PageRequest {
  limit?: number;
  cursor?: string;
}

export const listQuery = <S extends ObjectShape>(filters: S) =>
  object({
    limit: number()
      .typeError(LIMIT_RULE)
      .integer(LIMIT_RULE)
      .min(1, LIMIT_RULE)
      .max(MAX_PAGE_SIZE, LIMIT_RULE)
      .meta({type: 'integer'}),
    cursor: field.text(2000).optional(),
    q: filter.text,
    ...filters,
  });
