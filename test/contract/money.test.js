import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  MAX_AMOUNT_MINOR,
  currencySymbol,
  formatMoney,
  readDecimal,
  toMajor,
  toMinor,
} from '@hallkeep/contract';
import {holds} from '../support/properties';

test.each([
  ['1,234.50', '1234.5'],
  ['1.234,50', '1234.5'],
  ['1 234,5', '1234.5'],
  ["1'234.50", '1234.5'],
  ['1,23,456.50', '123456.5'],
  ['1,234', '1234'],
  ['1.234', '1234'],
  ['1.234.567', '1234567'],
  ['0700', '700'],
  ['.5', '0.5'],
  ['12.', '12'],
])('%s reads as %s', (typed, value) => {
  expect(readDecimal(typed, 2)).toEqual({kind: 'number', value});
});

test.each([
  ['0.125', 'tooPrecise'],
  ['1234.567', 'tooPrecise'],
  ['4 0', 'unreadable'],
  ['1,2,3', 'unreadable'],
  ['1.234.5', 'unreadable'],
  ['-5', 'unreadable'],
  ['1e3', 'unreadable'],
  ['.', 'unreadable'],
])('%s is %s', (typed, kind) => {
  expect(readDecimal(typed, 2)).toEqual({kind});
});

test('with three decimals allowed, a lone separator is asked about', () => {
  expect(readDecimal('1.234', 3)).toEqual({
    kind: 'ambiguous',
    asThousands: '1234',
    asDecimals: '1.234',
  });
});

test('the scale is that of ISO 4217, not of Intl', () => {
  expect(formatMoney(123450, 'USD')).toBe('$1,234.50');
  expect(formatMoney(1234, 'JPY')).toBe('¥1,234');
  expect(formatMoney(123450, 'IDR')).toMatch(/1,234\.50$/);
  expect(toMajor(1234, 'KWD')).toBe('1.234');
  expect(currencySymbol('MYR')).toBe('RM');
});

test('any amount reads back from how it is shown', () => {
  const amounts = fc.integer({min: 0, max: MAX_AMOUNT_MINOR});
  const currencies = fc.constantFrom('USD', 'JPY', 'IDR', 'EUR');
  holds(
    fc.property(amounts, currencies, (minor, currency) => {
      const shown = formatMoney(minor, currency).replace(/^\D+/, '');
      expect(toMinor(readDecimal(shown, 2).value, currency)).toBe(minor);
    }),
  );
});
