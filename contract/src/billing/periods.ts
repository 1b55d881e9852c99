import {shiftDay} from '../dates';
import {field, is} from '../wire';

const PERIOD_PATTERN = /^(19|2\d)\d\d(-(0[1-9]|1[0-2]))?$/;
const PERIOD_META = {examples: ['2025-05']};

/** A billing period in a request: a month (`YYYY-MM`) or a whole year (`YYYY`). */
export const periodField = field
  .text(7)
  .matches(PERIOD_PATTERN, 'Enter a month such as 2025-05, or a year.')
  .meta(PERIOD_META);

/** A billing period in a reply. */
export const periodValue = is.text.meta(PERIOD_META);

export const isAnnualPeriod = (period: string): boolean => period.length === 4;

export const getMonthPeriod = (day: string): string => day.slice(0, 7);

export const getYearPeriod = (day: string): string => day.slice(0, 4);

export const getNextPeriod = (period: string): string =>
  isAnnualPeriod(period)
    ? String(Number(period) + 1)
    : getMonthPeriod(shiftDay(`${period}-01`, 31));
