import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildSlotIntervals, countPlacesLeft} from '@hallkeep/contract';
import {holds} from '../support/properties';

const toInstant = minute => new Date(minute * 60_000).toISOString();
const toInterval = ({first, length}) => ({
  start: toInstant(first),
  end: toInstant(first + length),
});
const listMinutes = ({first, length}) =>
  Array.from({length}, (_, index) => first + index);

const minuteRange = fc.record({
  first: fc.nat(30),
  length: fc.integer({min: 1, max: 12}),
});

test('countPlacesLeft equals a minute-by-minute count', () => {
  holds(
    fc.property(
      fc.integer({min: 1, max: 8}),
      fc.array(minuteRange),
      minuteRange,
      (capacity, booked, requested) => {
        const occupancies = listMinutes(requested).map(
          minute =>
            booked.filter(range => listMinutes(range).includes(minute)).length,
        );
        const expected = Math.max(capacity - Math.max(...occupancies), 0);
        expect(
          countPlacesLeft(
            capacity,
            booked.map(toInterval),
            toInterval(requested),
          ),
        ).toBe(expected);
      },
    ),
  );
});

test.each([
  ['2027-03-27', 24],
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])(
  'an all-day facility in Berlin on %s has %i hourly slots',
  (day, slotCount) => {
    const schedule = {openFrom: '00:00', openTo: '00:00', slotMinutes: 60};
    expect(buildSlotIntervals(schedule, day, 'Europe/Berlin')).toHaveLength(
      slotCount,
    );
  },
);
