import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  MAX_AMOUNT_MINOR,
  ageingBands,
  allocatePayment,
  calculateAreaChargeMinor,
  calculatePercentageMinor,
  formatInvoiceNumber,
  getAgeingBand,
  getDueDateRange,
  getNextPeriod,
  parseSerialNumber,
  shiftDay,
} from '@hallkeep/contract';
import {holds} from '../support/properties';

const generatePositiveInteger = max => fc.integer({min: 1, max});

const multiplyAndRound = (left, right, divisor) =>
  Number((BigInt(left) * BigInt(right) + divisor / 2n) / divisor);

test('an area charge equals the exact product, rounded half up', () => {
  holds(
    fc.property(
      generatePositiveInteger(10 ** 7),
      generatePositiveInteger(10 ** 8),
      (areaHundredths, rateThousandths) => {
        expect(
          calculateAreaChargeMinor(
            areaHundredths / 100,
            (rateThousandths / 1000).toFixed(3),
            'USD',
          ),
        ).toBe(multiplyAndRound(areaHundredths, rateThousandths, 1000n));
      },
    ),
  );
});

test.each([
  ['JPY', 1],
  ['USD', 101],
  ['KWD', 1005],
])('1 m² at 1.005 %s is %i minor units', (currency, expectedMinor) => {
  expect(calculateAreaChargeMinor(1, '1.005', currency)).toBe(expectedMinor);
});

test('a late charge equals the exact percentage, rounded half up', () => {
  holds(
    fc.property(
      generatePositiveInteger(MAX_AMOUNT_MINOR),
      generatePositiveInteger(10_000),
      (outstandingMinor, basisPoints) => {
        expect(
          calculatePercentageMinor(outstandingMinor, basisPoints / 100),
        ).toBe(multiplyAndRound(outstandingMinor, basisPoints, 10_000n));
      },
    ),
  );
});

test('an allocation conserves the total and fills invoices in order', () => {
  holds(
    fc.property(
      generatePositiveInteger(5000),
      fc.array(generatePositiveInteger(1000)),
      (totalMinor, balances) => {
        const invoices = balances.map((outstandingMinor, id) => ({
          id,
          outstandingMinor,
        }));
        const {allocations, remainderMinor} = allocatePayment(
          totalMinor,
          invoices,
        );
        const amounts = allocations.map(({amountMinor}) => amountMinor);
        const settledAmounts = amounts.slice(0, -1);
        expect(
          amounts.reduce((sum, amount) => sum + amount, remainderMinor),
        ).toBe(totalMinor);
        expect(settledAmounts).toEqual(
          balances.slice(0, settledAmounts.length),
        );
      },
    ),
  );
});

test('an overdue date is in the range of its own band only', () => {
  const today = '2024-03-15';
  holds(
    fc.property(generatePositiveInteger(120), daysOverdue => {
      const dueDate = shiftDay(today, -daysOverdue);
      const matchingBands = ageingBands.filter(band => {
        const {from = '', to} = getDueDateRange(today, band);
        return from <= dueDate && dueDate <= to;
      });
      expect(matchingBands).toEqual([getAgeingBand(daysOverdue)]);
    }),
  );
});

test('a formatted invoice number parses back', () => {
  holds(
    fc.property(generatePositiveInteger(10 ** 9), number => {
      expect(parseSerialNumber(formatInvoiceNumber(number))).toBe(number);
    }),
  );
});

test.each([
  ['2025-01', '2025-02'],
  ['2025-02', '2025-03'],
  ['2025-12', '2026-01'],
  ['2025', '2026'],
])('the period after %s is %s', (period, expectedPeriod) => {
  expect(getNextPeriod(period)).toBe(expectedPeriod);
});
