import {countOf, errorStatuses} from '@hallkeep/contract';
import type {ErrorReply, FieldErrors} from '@hallkeep/contract';

/** Something that happened without changing a row, for the audit log. */
export interface AuditEvent {
  action: string;
  entity: string;
  entityId?: string;
  details?: object;
}

/** A refusal worded for the person at the screen. */
export class AppError extends Error {
  readonly status: number;
  event?: AuditEvent;

  constructor(readonly reply: ErrorReply) {
    super(reply.message);
    this.status = errorStatuses[reply.code];
  }

  /** Has the refusal logged after the write that it ends is rolled back. */
  loggedAs(event: AuditEvent): this {
    this.event = event;
    return this;
  }
}

export const invalid = (
  fields: FieldErrors,
  message = 'Some details need correcting.',
) => new AppError({code: 'invalid', message, fields});

export const invalidField = (name: string, message: string) =>
  invalid({[name]: message}, message);

export const unauthenticated = () =>
  new AppError({code: 'unauthenticated', message: 'Please sign in again.'});

export const notPermitted = () =>
  new AppError({code: 'not_permitted', message: 'Not permitted'});

export const notFound = (noun: string) =>
  new AppError({code: 'not_found', message: `That ${noun} was not found.`});

/** A rule says no. Naming a field shows the message beside it. */
export const refused = (message: string, field?: string) =>
  new AppError({
    code: 'refused',
    message,
    fields: field ? {[field]: message} : undefined,
  });

export const stale = (
  current: object,
  message = 'Someone else changed this in the meantime.',
) => new AppError({code: 'stale', message, current});

export const tooLarge = (message: string) =>
  new AppError({code: 'too_large', message});

export function rateLimited(cause: string, retryAfterSeconds: number) {
  const wait =
    retryAfterSeconds > 90
      ? countOf(Math.ceil(retryAfterSeconds / 60), 'minute')
      : countOf(retryAfterSeconds, 'second');
  return new AppError({
    code: 'rate_limited',
    message: `${cause} Try again in ${wait}.`,
    retryAfterSeconds,
  });
}

export const unavailable = (
  message = 'The server is busy. Try again in a moment.',
) => new AppError({code: 'unavailable', message});
