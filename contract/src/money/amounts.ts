import Big from 'big.js';
import {currencyDigits} from './currencies';

/** Low enough that totals of many such amounts stay exact JSON integers. */
export const MAX_AMOUNT_MINOR = 9_999_999_999_999;

/** Major units as minor units, rounded half up. */
export const toMinor = (major: Big.BigSource, currency: string): number =>
  Big(major)
    .times(10 ** currencyDigits(currency))
    .round(0, Big.roundHalfUp)
    .toNumber();

/** Minor units as a plain decimal: 123450 is "1234.50". */
export function toMajor(minor: number, currency: string): string {
  const digits = currencyDigits(currency);
  return Big(minor)
    .div(10 ** digits)
    .toFixed(digits);
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(minor: number, currency: string): string {
  const digits = currencyDigits(currency);
  let format = formats.get(currency);
  if (!format) {
    format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formats.set(currency, format);
  }
  return format.format(minor / 10 ** digits);
}

/** For headlines: "$26,700" where the amount has no fraction. */
export const formatMoneyShort = (minor: number, currency: string): string =>
  formatMoney(minor, currency).replace(/\.0+$/, '');

// Hermes on iOS has no `formatToParts` for numbers.
export const currencySymbol = (currency: string): string =>
  formatMoney(0, currency).replace(/\s*0[.0]*$/, '');

/** `percent` of `amountMinor`, rounded half up. */
export const calculatePercentageMinor = (
  amountMinor: number,
  percent: number,
): number =>
  Big(amountMinor).times(percent).div(100).round(0, Big.roundHalfUp).toNumber();
