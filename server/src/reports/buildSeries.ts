import {
  daysBetween,
  eachDay,
  getMonthPeriod,
  getNextPeriod,
  getYearPeriod,
} from '@hallkeep/contract';
import type {ReportRange, ReportTable} from '@hallkeep/contract';
import {buildTimeTable} from './aggregate';

const MAX_DAYS_BY_DAY = 92;
const MAX_DAYS_BY_MONTH = 5 * 366;

function listPeriods(first: string, last: string) {
  const periods = [];
  for (let period = first; period <= last; period = getNextPeriod(period)) {
    periods.push(period);
  }
  return periods;
}

function splitRange({from, to}: ReportRange) {
  const dayCount = daysBetween(from, to) + 1;
  if (dayCount <= MAX_DAYS_BY_DAY) {
    return {interval: 'day', labels: eachDay(from, to)} as const;
  }
  if (dayCount <= MAX_DAYS_BY_MONTH) {
    const labels = listPeriods(getMonthPeriod(from), getMonthPeriod(to));
    return {interval: 'month', labels} as const;
  }
  const labels = listPeriods(getYearPeriod(from), getYearPeriod(to));
  return {interval: 'year', labels} as const;
}

/** Resamples `daily` for a chart, with a zero row for each interval without activity. */
export function buildSeries(daily: ReportTable, range: ReportRange) {
  const {interval, labels} = splitRange(range);
  return buildTimeTable(interval, daily.measures, [
    ...labels.map(label => ({day: label})),
    ...daily.rows.map(({label, values}) => ({...values, day: label})),
  ]);
}
