import type {ErrorCode, ErrorReply} from '@hallkeep/contract';

/** A failed call as plain data, fit for the store. */
export interface Failure extends Omit<ErrorReply, 'code'> {
  code: ErrorCode | 'unreachable' | 'timeout';
  /** 0 when no reply came. */
  status: number;
}

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.message);
  }
}

export const unreachable = () =>
  new ApiError({
    code: 'unreachable',
    status: 0,
    message: 'The server cannot be reached. Check your connection.',
  });

export const timedOut = () =>
  new ApiError({
    code: 'timeout',
    status: 0,
    message: 'The server took too long to answer.',
  });

export const signedOut = () =>
  new ApiError({
    code: 'unauthenticated',
    status: 401,
    message: 'Please sign in again.',
  });

const isErrorReply = (body: unknown): body is ErrorReply =>
  typeof body === 'object' && body !== null && 'code' in body;

/** A reply in any other shape came from a proxy or a Wi-Fi portal, not from us. */
export const refusalFrom = (status: number, body: unknown) =>
  isErrorReply(body) ? new ApiError({...body, status}) : unreachable();

export const failureOf = (error: unknown): Failure =>
  error instanceof ApiError
    ? error.failure
    : {
        code: 'internal',
        status: 0,
        message: error instanceof Error ? error.message : String(error),
      };
