import {formatMoney, formatNumber, isMoneyMeasure} from '@hallkeep/contract';
import type {Measure, MeasureValues} from '@hallkeep/contract';

export function formatMeasure(
  values: MeasureValues,
  measure: Measure,
  currency: string,
) {
  const value = values[measure] ?? 0;
  return isMoneyMeasure(measure)
    ? formatMoney(value, currency)
    : formatNumber(value);
}
