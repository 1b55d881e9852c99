import {millisecondsInDay} from 'date-fns/constants';

// A day is a `YYYY-MM-DD` string. It belongs to no zone, and sorts as text.
const DAY = /^(19|2\d)\d\d-\d\d-\d\d$/;
const TIME_AND_OFFSET =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

const utcDay = (time: number) => new Date(time).toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  const time = Date.parse(text);
  return DAY.test(text) && !isNaN(time) && utcDay(time) === text;
}

export const isInstant = (text: string): boolean =>
  isDay(text.slice(0, 10)) && TIME_AND_OFFSET.test(text.slice(10));

export const shiftDay = (day: string, days: number): string =>
  utcDay(Date.parse(day) + days * millisecondsInDay);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

/** Every day from the first to the last, both included. */
export const eachDay = (first: string, last: string): string[] =>
  Array.from({length: daysBetween(first, last) + 1}, (_, index) =>
    shiftDay(first, index),
  );
