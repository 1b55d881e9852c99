import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  calculateOrderTotals,
  calculatePointsEarned,
  canChangeOrderStatus,
  orderStatuses,
} from '@hallkeep/contract';
import {holds} from '../support/properties';

const amounts = fc.integer({min: 1, max: 1_000_000});
const lineLists = fc.array(
  fc.record({qty: fc.integer({min: 1, max: 20}), priceMinor: fc.nat(100_000)}),
  {minLength: 1},
);
const promotionLists = fc.array(
  fc.oneof(
    fc
      .integer({min: 1, max: 100})
      .map(value => ({name: 'Percent', kind: 'percent', value})),
    amounts.map(value => ({name: 'Amount', kind: 'amount', value})),
  ),
);

test('discounts never take a total below zero', () => {
  holds(
    fc.property(
      lineLists,
      promotionLists,
      amounts,
      (lines, promotions, valueMinor) => {
        const {totalMinor} = calculateOrderTotals(lines, promotions, {
          code: 'GIFT',
          valueMinor,
        });
        expect(totalMinor).toBeGreaterThanOrEqual(0);
      },
    ),
  );
});

test('several promotions give the total of the best single one', () => {
  holds(
    fc.property(lineLists, promotionLists, (lines, promotions) => {
      const getTotal = applied =>
        calculateOrderTotals(lines, applied).totalMinor;
      const singleTotals = promotions.map(promotion => getTotal([promotion]));
      expect(getTotal(promotions)).toBe(
        Math.min(getTotal([]), ...singleTotals),
      );
    }),
  );
});

test('a discounted total is rounded half up once, not for each line', () => {
  const lines = Array(3).fill({qty: 1, priceMinor: 105});
  const totals = calculateOrderTotals(lines, [
    {name: 'Sale', kind: 'percent', value: 10},
  ]);
  expect(totals.totalMinor).toBe(284);
});

test('points equal the floor computed in integers', () => {
  holds(
    fc.property(amounts, fc.nat(1000), (totalMinor, rateHundredths) => {
      const scaled = totalMinor * rateHundredths;
      const expected = (scaled - (scaled % 10_000)) / 10_000;
      expect(
        calculatePointsEarned(totalMinor, 'USD', rateHundredths / 100),
      ).toBe(expected);
    }),
  );
});

test.each([
  ['JPY', 12_345],
  ['USD', 123],
  ['KWD', 12],
])('points are earned per major unit of %s', (currency, expected) => {
  expect(calculatePointsEarned(12_345, currency, 1)).toBe(expected);
});

test.each([
  ['placed', ['accepted', 'ready', 'completed', 'cancelled']],
  ['accepted', ['ready', 'completed', 'cancelled']],
  ['ready', ['completed', 'cancelled']],
  ['completed', []],
  ['cancelled', []],
])('an order that is %s can become %j', (from, expected) => {
  expect(orderStatuses.filter(to => canChangeOrderStatus(from, to))).toEqual(
    expected,
  );
});
