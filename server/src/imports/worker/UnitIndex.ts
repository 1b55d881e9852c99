import {unitFields} from '@hallkeep/contract';
import {isDay} from '@hallkeep/contract';
import type {UnitValues} from '../types';
import {RowError} from './errors';
import type {ImportRow} from './ImportRow';
import {toComparisonKey, truncateText} from './text';

// Excel converts a label such as 1-02 to a date, which a CSV file shows as 02-Jan.
const CONVERTED_TO_DATE =
  /^(\d{1,2}-)?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(-\d\d)?$/i;

/** Block "A" with unit "101" is "A-101". */
export function readUnitText(row: ImportRow) {
  const label = row.getText('unit');
  const block = row.getText('block');
  if (label?.includes('-') && (isDay(label) || CONVERTED_TO_DATE.test(label))) {
    row.rejectCell(
      'unit',
      'has become a date. Format the column as text and type it again.',
    );
  }
  if (!label || !block) {
    return label;
  }
  const hasPrefix = toComparisonKey(label).startsWith(
    toComparisonKey(`${block}-`),
  );
  return hasPrefix ? label : `${block}-${label}`;
}

export const readUnitLabel = (row: ImportRow) =>
  row.validate('unit', unitFields.label, readUnitText(row)) ??
  row.rejectMissing('unit');

/** Finds units by label, whatever its case. */
export class UnitIndex {
  private readonly unitByLabel = new Map<string, UnitValues>();

  constructor(units: UnitValues[]) {
    units.forEach(unit => this.add(unit));
  }

  add(unit: UnitValues) {
    this.unitByLabel.set(toComparisonKey(unit.label), unit);
  }

  find(label: string) {
    return this.unitByLabel.get(toComparisonKey(label));
  }

  /** Rejects the current row if the unit is unknown or archived. */
  getActiveUnit(label: string) {
    const unit = this.find(label);
    if (!unit) {
      throw new RowError(
        `There is no unit “${truncateText(label)}”. Add or import it first.`,
      );
    }
    if (unit.archived) {
      throw new RowError(`Unit ${unit.label} is archived.`);
    }
    return unit;
  }
}
