import {daysBetween, shiftDay} from '../dates';
import {getOutstandingMinor} from './invoices';
import type {Invoice} from './invoices';

export const ageingBands = ['1-30', '31-60', '61-90', '90+'] as const;
export type AgeingBand = (typeof ageingBands)[number];

/** Inclusive bounds of each band, in days overdue. */
const bandBounds: Record<AgeingBand, {minDays: number; maxDays?: number}> = {
  '1-30': {minDays: 1, maxDays: 30},
  '31-60': {minDays: 31, maxDays: 60},
  '61-90': {minDays: 61, maxDays: 90},
  '90+': {minDays: 91},
};

export const getAgeingBand = (daysOverdue: number): AgeingBand =>
  ageingBands.find(
    band => daysOverdue <= (bandBounds[band].maxDays ?? Infinity),
  )!;

/** The inclusive range of due dates in `band`, or in all bands if it is omitted. */
export function getDueDateRange(today: string, band?: AgeingBand) {
  const {minDays = 1, maxDays} = band ? bandBounds[band] : {};
  return {
    from: maxDays === undefined ? undefined : shiftDay(today, -maxDays),
    to: shiftDay(today, -minDays),
  };
}

/** Returns 0 for an invoice that is paid, void or not yet overdue. */
export const getDaysOverdue = (invoice: Invoice, today: string): number =>
  getOutstandingMinor(invoice) > 0
    ? Math.max(daysBetween(invoice.dueDate, today), 0)
    : 0;

export const formatAgeingBand = (band: AgeingBand): string =>
  `${band.replace('-', '–')} days`;
