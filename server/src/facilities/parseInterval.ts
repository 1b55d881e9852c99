import {isAfter} from 'date-fns/isAfter';
import type {Interval} from '@hallkeep/contract';
import {invalidField} from '../platform/AppError';

/**
 * Validates the order of the bounds and truncates them to milliseconds.
 * PostgreSQL would store microseconds that JavaScript cannot compare.
 */
export function parseInterval({start, end}: Interval): Interval {
  if (!isAfter(end, start)) {
    throw invalidField('end', 'The end must be after the start.');
  }
  return {
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  };
}
