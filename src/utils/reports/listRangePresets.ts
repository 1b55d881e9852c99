import {
  getMonthPeriod,
  getPeriodRange,
  getYearPeriod,
  shiftDay,
} from '@hallkeep/contract';
import type {ReportRange} from '@hallkeep/contract';

const getMonthToDate = (to: string) => ({from: `${getMonthPeriod(to)}-01`, to});
const getYearToDate = (to: string) => ({
  from: `${getYearPeriod(to)}-01-01`,
  to,
});
const getSingleDay = (day: string) => ({from: day, to: day});

/** Ranges by their chip labels. The first is the default. */
export function listRangePresets(
  today: string,
  isPointInTime?: boolean,
): Record<string, ReportRange> {
  const lastMonthEnd = shiftDay(getMonthToDate(today).from, -1);
  const lastYearEnd = shiftDay(getYearToDate(today).from, -1);
  if (isPointInTime) {
    return {
      Today: getSingleDay(today),
      'Last month end': getSingleDay(lastMonthEnd),
      'Last year end': getSingleDay(lastYearEnd),
    };
  }
  return {
    '30 days': getPeriodRange('30d', today),
    'This month': getMonthToDate(today),
    'Last month': getMonthToDate(lastMonthEnd),
    'This year': getYearToDate(today),
    'Last year': getYearToDate(lastYearEnd),
  };
}
