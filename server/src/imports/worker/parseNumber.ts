import {currencySymbol, readDecimal} from '@hallkeep/contract';
import type {DecimalMark} from '@hallkeep/contract';
import {foldText} from './text';

const MAX_NUMBER_LENGTH = 60;
const UNLIMITED_PLACES = 40;

// The lookbehind keeps the full stop of "Rs.500" out of the digits.
const NUMBER_PARTS =
  /^(\D*?)(\d(?:[\d.,\s'’]*\d)?|(?<!\p{L})[.,]\d+)(e[+-]?\d{1,2})?(\D.*)?$/u;
const NO_CENTS_SUFFIX = /(?<=\d)[.,/][-–]+/;
const NEGATIVE_MARK = /[-−–(]|\bdr\b/;
const SIGNS_AND_SPACING = /[-−–+()\s.]|\b[cd]r\b/g;

/** Splits "($1,180.00)" into its digits, exponent, sign and unit. */
export function splitNumber(text: string) {
  const parts =
    text.length <= MAX_NUMBER_LENGTH &&
    NUMBER_PARTS.exec(foldText(text).replace(NO_CENTS_SUFFIX, ''));
  if (!parts) {
    return undefined;
  }
  const [, prefix, digits = '', exponent = '', suffix = ''] = parts;
  const affixes = `${prefix} ${suffix}`;
  return {
    digits,
    exponent,
    sign: NEGATIVE_MARK.test(affixes) ? '-' : '',
    unit: affixes.replace(SIGNS_AND_SPACING, ''),
    reading: readDecimal(digits, UNLIMITED_PLACES),
  };
}

/**
 * Returns undefined unless `text` is a number, bare or with one of `allowedUnits`.
 * In "1.234" the separator groups thousands unless it is the `decimalMark`.
 */
export function parseNumber(
  text: string,
  allowedUnits: string[],
  decimalMark?: DecimalMark,
) {
  const parts = splitNumber(text);
  if (!parts || (parts.unit && !allowedUnits.includes(parts.unit))) {
    return undefined;
  }
  const {digits, exponent, sign, reading} = parts;
  if (reading.kind === 'ambiguous') {
    const separator = digits.includes('.') ? 'point' : 'comma';
    const hasDecimals = separator === decimalMark || exponent !== '';
    return Number(
      sign +
        (hasDecimals ? reading.asDecimals : reading.asThousands) +
        exponent,
    );
  }
  return reading.kind === 'number'
    ? Number(sign + reading.value + exponent)
    : undefined;
}

/** The spellings of `currency` beside an amount. For USD they include $, US$ and USD. */
export function getCurrencyUnits(currency: string) {
  const code = foldText(currency);
  const symbol = foldText(currencySymbol(currency)).replace(
    SIGNS_AND_SPACING,
    '',
  );
  return [
    code,
    symbol + code,
    ...[0, 1, 2, 3].map(length => code.slice(0, length) + symbol),
    ...(currency === 'INR' ? ['rs'] : []),
  ];
}
