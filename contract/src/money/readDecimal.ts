import Big from 'big.js';

export type DecimalReading =
  | {kind: 'number'; value: string}
  | {kind: 'ambiguous'; asThousands: string; asDecimals: string}
  | {kind: 'tooPrecise'}
  | {kind: 'unreadable'};

const DIGITS = /^\d*$/;
// Groups of three, or of two before the last as in India, under one separator.
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])(\d{3}\2)*|[1-9]\d?,(\d{2},)+)\d{3}$/;
const WITH_FRACTION = /^(.*)([.,])(\d*)$/;

const ungroup = (whole: string) =>
  DIGITS.test(whole) || GROUPED.test(whole)
    ? whole.replace(/\D/g, '')
    : undefined;

function readWithFraction(text: string) {
  const [, whole = '', mark, fraction] = WITH_FRACTION.exec(text) ?? [];
  const digits = mark && !whole.includes(mark) ? ungroup(whole) : undefined;
  return digits === undefined ? undefined : Big(`0${digits}.${fraction}0`);
}

/**
 * Reads an unsigned number as people type it: 1,234.50 or 1.234,50. A lone
 * separator before three digits groups thousands, unless three decimals are
 * allowed too, when only the writer can say which was meant.
 */
export function readDecimal(typed: string, places: number): DecimalReading {
  const text = typed.trim();
  if (text.length > 40 || !/\d/.test(text)) {
    return {kind: 'unreadable'};
  }
  const whole = ungroup(text);
  const fractional = readWithFraction(text);
  if (whole !== undefined) {
    const value = Big(whole).toFixed();
    return fractional && places >= 3
      ? {
          kind: 'ambiguous',
          asThousands: value,
          asDecimals: fractional.toFixed(),
        }
      : {kind: 'number', value};
  }
  if (!fractional) {
    return {kind: 'unreadable'};
  }
  return fractional.round(places).eq(fractional)
    ? {kind: 'number', value: fractional.toFixed()}
    : {kind: 'tooPrecise'};
}
