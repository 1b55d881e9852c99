import pg from 'pg';
import {invalid, notFound, refused, unavailable} from '../AppError';
import type {AppError} from '../AppError';

/** What to tell the user when a named constraint refuses a write. */
export type ConstraintRefusals = Record<
  string,
  {message: string; field?: string}
>;

const DEADLOCK = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';
const DATA_EXCEPTION = /^22/;
const INTEGRITY_VIOLATION = /^23/;
const OUT_OF_SERVICE = /^(08|40|53|57)/;
const CONNECTION_LOST =
  /ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|connection error|timeout exceeded when trying to connect/;

export const isDeadlock = (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === DEADLOCK;

/** The refusal that a database error stands for, if it is not a fault of ours. */
export function refusalOfDatabase(
  error: Error,
  constraints: ConstraintRefusals,
): AppError | undefined {
  if (!(error instanceof pg.DatabaseError)) {
    return CONNECTION_LOST.test(error.message) ? unavailable() : undefined;
  }
  const {code = '', constraint = ''} = error;
  const named = constraints[constraint];
  if (named) {
    return refused(named.message, named.field);
  }
  if (code === FOREIGN_KEY_VIOLATION) {
    return notFound('record');
  }
  if (INTEGRITY_VIOLATION.test(code)) {
    return refused('That conflicts with what is already recorded.');
  }
  if (DATA_EXCEPTION.test(code)) {
    return invalid({}, 'A value is out of range or in the wrong form.');
  }
  return OUT_OF_SERVICE.test(code) ? unavailable() : undefined;
}
