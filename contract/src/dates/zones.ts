import {tzOffset} from '@date-fns/tz/tzOffset';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {isDay, shiftDay} from './days';

export type Instant = Date | string | number;

const offsetAt = (time: number, zone: string) =>
  tzOffset(zone, new Date(time)) * millisecondsInMinute;

function wallClock(instant: Instant, zone: string) {
  const time = new Date(instant).getTime();
  return new Date(time + offsetAt(time, zone)).toISOString();
}

export const dayIn = (instant: Instant, zone: string): string =>
  wallClock(instant, zone).slice(0, 10);

export const timeIn = (instant: Instant, zone: string): string =>
  wallClock(instant, zone).slice(11, 16);

/**
 * The instant at which the zone's clocks show this day and `HH:mm`. A time that
 * comes twice means the first; one that is skipped lands after the jump.
 */
export function instantAt(day: string, time: string, zone: string): string {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const byEarlierOffset = wall - offsetAt(wall - millisecondsInDay, zone);
  const byLaterOffset = wall - offsetAt(wall + millisecondsInDay, zone);
  const shown = [byEarlierOffset, byLaterOffset].find(
    guess => guess + offsetAt(guess, zone) === wall,
  );
  return new Date(shown ?? byEarlierOffset).toISOString();
}

export const startOfDayIn = (day: string, zone: string): string =>
  instantAt(day, '00:00', zone);

/** An instant as it is, or the first millisecond of a day. */
export const resolveRangeStart = (dayOrInstant: string, zone: string): Date =>
  new Date(
    isDay(dayOrInstant) ? startOfDayIn(dayOrInstant, zone) : dayOrInstant,
  );

/** An instant as it is, or the last millisecond of a day. */
export const resolveRangeEnd = (dayOrInstant: string, zone: string): Date =>
  new Date(
    isDay(dayOrInstant)
      ? Date.parse(startOfDayIn(shiftDay(dayOrInstant, 1), zone)) - 1
      : dayOrInstant,
  );

/** The zone's distance from UTC at an instant, as "+08:00". */
export function utcOffsetIn(instant: Instant, zone: string): string {
  const offset = offsetAt(new Date(instant).getTime(), zone);
  return `${offset < 0 ? '-' : '+'}${timeIn(Math.abs(offset), '+00:00')}`;
}

/** Hermes refuses some zone names; the server's offset then stands in. */
export const usableZone = (place: {timeZone: string; utcOffset: string}) =>
  isNaN(offsetAt(0, place.timeZone)) ? place.utcOffset : place.timeZone;

export function isTimeZone(name: string): boolean {
  try {
    const format = new Intl.DateTimeFormat('en', {timeZone: name});
    return /^[A-Z]/.test(format.resolvedOptions().timeZone);
  } catch {
    return false;
  }
}
