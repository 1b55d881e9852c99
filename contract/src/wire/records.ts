import {array, boolean, mixed, number, object, string} from 'yup';
import type {ISchema, ObjectShape} from 'yup';

const text = string().defined();

/** The parts of a reply. They describe and type it; they validate nothing. */
export const is = {
  text,
  id: text.meta({format: 'uuid'}),
  day: text.meta({format: 'date'}),
  instant: text.meta({format: 'date-time'}),
  integer: number().defined().meta({type: 'integer'}),
  number: number().defined(),
  flag: boolean().defined(),
  oneOf: <T extends string>(values: readonly T[]) =>
    string<T>().oneOf(values).defined(),
  listOf: <T>(item: ISchema<T>) => array(item).defined(),
  shape: <S extends ObjectShape>(shape: S) => object(shape),
  json: <T extends object>() => mixed<T>().defined(),
};

/** A stored record: its own fields, with an id, a version and a birth time. */
export const record = <S extends ObjectShape>(shape: S) =>
  object({id: is.id, version: is.integer, createdAt: is.instant, ...shape});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <T>(item: ISchema<T>) =>
  object({items: is.listOf(item), nextCursor: is.text.nullable()});
