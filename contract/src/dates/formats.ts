import {millisecondsInMinute} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {daysBetween} from './days';
import {dayIn, timeIn} from './zones';
import type {Instant} from './zones';

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

const sameYear = (day: string, today?: string) =>
  day.slice(0, 4) === today?.slice(0, 4);

/** A day in any date-fns pattern, such as `EEE` for "Mon". */
export const formatDayAs = (day: string, pattern: string): string =>
  format(parseISO(day), pattern);

/** "31 May 2025", or "31 May" when `today` is given and in the same year. */
export const formatDay = (day: string, today?: string): string =>
  formatDayAs(day, sameYear(day, today) ? 'd MMM' : 'd MMM yyyy');

/** As `formatDay`, but "Yesterday", "Today" or "Tomorrow" where one fits. */
export const formatNearDay = (day: string, today: string): string =>
  NEAR_DAYS[daysBetween(today, day) + 1] ?? formatDay(day, today);

/** "31 May 2025, 14:05", or "Today, 14:05" when `today` is given. */
export function formatInstant(instant: Instant, zone: string, today?: string) {
  const day = dayIn(instant, zone);
  const named = today ? formatNearDay(day, today) : formatDay(day);
  return `${named}, ${timeIn(instant, zone)}`;
}

export function formatAge(instant: Instant, zone: string, now: Date): string {
  const elapsed = now.getTime() - new Date(instant).getTime();
  const minutes = Math.floor(elapsed / millisecondsInMinute);
  if (minutes < 60) {
    return minutes < 1 ? 'Just now' : `${minutes} min ago`;
  }
  const day = dayIn(instant, zone);
  const today = dayIn(now, zone);
  return day === today
    ? `${Math.floor(minutes / 60)} h ago`
    : formatNearDay(day, today);
}

/** A billing period, `YYYY-MM` or `YYYY`: "May 2025", "May" or "2025". */
export const formatPeriod = (period: string, today?: string): string =>
  period.length === 4
    ? period
    : formatDayAs(period, sameYear(period, today) ? 'MMMM' : 'MMMM yyyy');
