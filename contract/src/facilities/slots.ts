import {areIntervalsOverlapping} from 'date-fns/areIntervalsOverlapping';
import {millisecondsInMinute} from 'date-fns/constants';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {isBefore} from 'date-fns/isBefore';
import {formatInstant, instantAt, shiftDay, timeIn} from '../dates';
import type {Facility, Slot} from './records';

/** Half-open: it contains `start` and excludes `end`. */
export interface Interval {
  start: string;
  end: string;
}

type Schedule = Pick<Facility, 'openFrom' | 'openTo' | 'slotMinutes'>;

/** An `endTime` of `00:00` is the midnight that ends `day`. */
export const buildDayInterval = (
  day: string,
  startTime: string,
  endTime: string,
  zone: string,
): Interval => ({
  start: instantAt(day, startTime, zone),
  end: instantAt(endTime === '00:00' ? shiftDay(day, 1) : day, endTime, zone),
});

/** "Today, 10:00–11:00", for an interval within one day. */
export const formatDayInterval = (
  {start, end}: Interval,
  zone: string,
  today?: string,
) => `${formatInstant(start, zone, today)}–${timeIn(end, zone)}`;

/** The largest number of `intervals` that contain the same instant. */
export function getPeakOccupancy(intervals: Interval[]): number {
  const events = intervals
    .flatMap(({start, end}) => [
      {time: Date.parse(start), delta: 1},
      {time: Date.parse(end), delta: -1},
    ])
    // Ends sort before starts, so back-to-back intervals do not overlap.
    .sort((a, b) => a.time - b.time || a.delta - b.delta);
  let occupancy = 0;
  let peak = 0;
  for (const {delta} of events) {
    occupancy += delta;
    peak = Math.max(peak, occupancy);
  }
  return peak;
}

/** How many more bookings fit at the busiest instant of `interval`. */
export function countPlacesLeft(
  capacity: number,
  bookings: Interval[],
  interval: Interval,
): number {
  const overlapping = bookings.filter(booking =>
    areIntervalsOverlapping(booking, interval),
  );
  return Math.max(capacity - getPeakOccupancy(overlapping), 0);
}

/** The whole slots that fit into the opening hours of `day`. */
export function buildSlotIntervals(
  {openFrom, openTo, slotMinutes}: Schedule,
  day: string,
  zone: string,
): Interval[] {
  const {start, end} = buildDayInterval(day, openFrom, openTo, zone);
  const slotCount = Math.floor(differenceInMinutes(end, start) / slotMinutes);
  const getBoundary = (index: number) =>
    new Date(
      Date.parse(start) + index * slotMinutes * millisecondsInMinute,
    ).toISOString();
  return Array.from({length: slotCount}, (_, index) => ({
    start: getBoundary(index),
    end: getBoundary(index + 1),
  }));
}

interface Occupancy {
  capacity: number;
  bookings: Interval[];
  closures: Interval[];
}

/** Decides whether `interval` can be booked. The calendar and the booking write both use it. */
export function evaluateSlot(
  interval: Interval,
  {capacity, bookings, closures}: Occupancy,
  now: Date,
): Slot {
  if (isBefore(interval.start, now)) {
    return {...interval, status: 'past', placesLeft: 0};
  }
  if (closures.some(closure => areIntervalsOverlapping(closure, interval))) {
    return {...interval, status: 'closed', placesLeft: 0};
  }
  const placesLeft = countPlacesLeft(capacity, bookings, interval);
  return {...interval, status: placesLeft ? 'available' : 'full', placesLeft};
}
