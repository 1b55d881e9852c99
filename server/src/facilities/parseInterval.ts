import {isAfter} from 'date-fns/isAfter';
import type {Interval} from '@hallkeep/contract';
import {invalidField} from '../platform/AppError';

/** Picks the bounds out of a request body and validates their order. */
export function parseInterval({start, end}: Interval): Interval {
  if (!isAfter(end, start)) {
    throw invalidField('end', 'The end must be after the start.');
  }
  return {start, end};
}
