import type {ImportPreview} from '@hallkeep/contract';
import type {ImportChanges, ImportRequest} from '../types';
import {RowError} from './errors';
import type {ImportRow} from './ImportRow';

export type RowOutcome =
  | {outcome: 'create' | 'update'; describe(): ImportPreview['samples'][number]}
  /** The row adds to a record that an earlier row already counts for. */
  | {outcome: 'merge'}
  /** Without a `message`, the row is counted but not listed. */
  | {outcome: 'skip' | 'error'; message?: string};

export type RowResult = RowOutcome & {row: number};

export type PlanContext = ImportRequest & {
  changes: ImportChanges;
  getDefaultMoveInDay(unitId: string): string;
};

/** Adds what `rows` would write to `context.changes`. */
export type Planner = (
  rows: ImportRow[],
  context: PlanContext,
) => Iterable<RowResult>;

export const skipRow = (message?: string): RowOutcome => ({
  outcome: 'skip',
  message,
});

/** `planRow` must read all of a row's cells before it adds any change. */
export function* planRows(
  rows: ImportRow[],
  planRow: (row: ImportRow) => RowOutcome,
): Iterable<RowResult> {
  for (const row of rows) {
    try {
      yield {row: row.number, ...planRow(row)};
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      yield {row: row.number, outcome: 'error', message: error.message};
    }
  }
}

/** Copies the defined `values` to `record`. Returns true if that changed it. */
export function assignDefined<Values extends object>(
  record: Values,
  values: Partial<Values>,
) {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      value !== undefined && value !== record[name as keyof Values],
  );
  Object.assign(record, Object.fromEntries(changedEntries));
  return changedEntries.length > 0;
}
