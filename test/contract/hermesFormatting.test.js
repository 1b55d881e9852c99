import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {
  currencySymbol,
  formatInstant,
  formatMoney,
  usableZone,
} from '@hallkeep/contract';

// Reproduces two Hermes limitations: no number `formatToParts`, and no zone aliases.
class HermesNumberFormat extends Intl.NumberFormat {
  formatToParts = undefined;
}

class HermesDateTimeFormat extends Intl.DateTimeFormat {
  constructor(locale, options) {
    if (/^(US\/|[+-])/.test(options?.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    super(locale, options);
  }
}

beforeAll(() =>
  vi.stubGlobal(
    'Intl',
    Object.assign(Object.create(Intl), {
      NumberFormat: HermesNumberFormat,
      DateTimeFormat: HermesDateTimeFormat,
    }),
  ),
);

afterAll(() => vi.unstubAllGlobals());

test('money renders without formatToParts', () => {
  expect(formatMoney(123_450, 'USD')).toBe('$1,234.50');
  expect(currencySymbol('EUR')).toBe('€');
});

test('dates render in a time zone alias that the engine rejects', () => {
  const zone = usableZone({timeZone: 'US/Eastern', utcOffset: '-04:00'});
  expect(formatInstant('2025-05-18T02:00:00Z', zone)).toBe(
    '17 May 2025, 22:00',
  );
});
