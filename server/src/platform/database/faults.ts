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
// 25006 is a write on a standby, as happens during a failover.
const OUT_OF_SERVICE = /^(08|25006|40|53|57)/;
const NETWORK_ERROR_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg's own connection errors have no code.
const CONNECTION_ERROR_MESSAGE =
  /^connect E|Connection terminated|not queryable|timeout exceeded when trying to connect/;

const isConnectionError = ({code = '', message}: NodeJS.ErrnoException) =>
  NETWORK_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);

export const isDeadlock = (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === DEADLOCK;

/** The refusal that a database error stands for, if it is not a fault of ours. */
export function refusalOfDatabase(
  error: Error,
  constraints: ConstraintRefusals,
): AppError | undefined {
  if (!(error instanceof pg.DatabaseError)) {
    return isConnectionError(error) ? unavailable() : undefined;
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
  return error.severity === 'FATAL' || OUT_OF_SERVICE.test(code)
    ? unavailable()
    : undefined;
}
