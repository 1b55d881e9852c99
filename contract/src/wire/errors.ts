import type {InferType} from 'yup';
import {is} from './records';

export const errorStatuses = {
  invalid: 400,
  unauthenticated: 401,
  not_permitted: 403,
  not_found: 404,
  refused: 409,
  stale: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorReply = is.shape({
  code: is.oneOf(Object.keys(errorStatuses) as ErrorCode[]),
  message: is.text,
  fields: is.json<Record<string, string>>().optional(),
  current: is.json<object>().optional(),
  retryAfterSeconds: is.integer.optional(),
});
export type ErrorReply = InferType<typeof errorReply>;
