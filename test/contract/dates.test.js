import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  dayIn,
  formatInstant,
  formatPeriod,
  instantAt,
  isDay,
  isInstant,
  shiftDay,
  startOfDayIn,
  utcOffsetIn,
} from '@hallkeep/contract';
import {holds} from '../support/properties';

test('only real days and instants pass', () => {
  expect(
    ['2024-02-29', '2025-02-29', '2025-13-01', '0000-01-01'].map(isDay),
  ).toEqual([true, false, false, false]);
  expect(
    [
      '2025-05-18T10:00:00+08:00',
      '2025-05-18T10:00:00',
      '2025-05-18T24:00:00Z',
    ].map(isInstant),
  ).toEqual([true, false, false]);
});

test.each([
  ['2027-03-28', '09:00', '2027-03-28T07:00:00.000Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('%s %s in Berlin is %s', (day, time, instant) => {
  expect(instantAt(day, time, 'Europe/Berlin')).toBe(instant);
});

test('a day starts exactly where the one before it ends', () => {
  const zones = fc.constantFrom(
    'America/Santiago',
    'America/Havana',
    'Asia/Kathmandu',
    'Pacific/Auckland',
    'UTC',
  );
  holds(
    fc.property(fc.nat(2000), zones, (days, zone) => {
      const day = shiftDay('2023-01-01', days);
      const start = Date.parse(startOfDayIn(day, zone));
      expect([dayIn(start - 1, zone), dayIn(start, zone)]).toEqual([
        shiftDay(day, -1),
        day,
      ]);
    }),
    2000,
  );
});

test('dates read as people write them', () => {
  const at = '2025-05-18T17:30:00Z';
  expect(formatInstant(at, 'Asia/Kuala_Lumpur')).toBe('19 May 2025, 01:30');
  expect(formatInstant(at, 'US/Eastern', '2025-05-18')).toBe('Today, 13:30');
  expect(formatPeriod('2025-05')).toBe('May 2025');
  expect(utcOffsetIn(at, 'America/St_Johns')).toBe('-02:30');
});
