import {dayIn, inWords, timeIn, toMajor} from '@hallkeep/contract';
import type {Module} from '@hallkeep/contract';
import type {WorkspaceFacts} from '../platform/scopes';
import {escapeCellText, formatCsvLines} from './csv';

export interface CsvColumn<Row> {
  header: string;
  isMoney?: boolean;
  /** Set if only one module has the column. */
  module?: Module;
  formatCell(row: Row, workspace: WorkspaceFacts): string;
}

type FieldName<Row, Value> = {
  [Name in keyof Row]-?: Row[Name] extends Value | null | undefined
    ? Name
    : never;
}[keyof Row];

/** The name of a row's field, or a function that derives the value. */
type ValueSource<Row, Value> =
  | FieldName<Row, Value>
  | ((row: Row, workspace: WorkspaceFacts) => Value | null | undefined);

const defineColumnType =
  <Value>(
    formatValue: (value: Value, workspace: WorkspaceFacts) => string,
    options?: {isMoney: boolean},
  ) =>
  <Row>(
    header: string,
    source: NoInfer<ValueSource<Row, Value>>,
    module?: Module,
  ): CsvColumn<Row> => ({
    ...options,
    header,
    module,
    formatCell(row, workspace) {
      const value =
        typeof source === 'function'
          ? source(row, workspace)
          : row[source as keyof Row];
      return value === null || value === undefined
        ? ''
        : formatValue(value as Value, workspace);
    },
  });

/** Numbers, money and dates are written so that a spreadsheet can sum and sort them. */
export const column = {
  text: defineColumnType<string>(escapeCellText),
  enum: defineColumnType<string>(inWords),
  number: defineColumnType<number>(String),
  flag: defineColumnType<boolean>(flag => (flag ? 'Yes' : 'No')),
  day: defineColumnType<string>(String),
  instant: defineColumnType<string>(
    (instant, {timeZone}) =>
      `${dayIn(instant, timeZone)} ${timeIn(instant, timeZone)}`,
  ),
  money: defineColumnType<number>(
    (minor, {currency}) => toMajor(minor, currency),
    {isMoney: true},
  ),
};

/** Formats a table as CSV lines, without the columns of other modules. */
export function createCsvFormatter<Row>(
  allColumns: CsvColumn<Row>[],
  workspace: WorkspaceFacts,
) {
  const columns = allColumns.filter(
    ({module}) => !module || module === workspace.module,
  );
  const headers = columns.map(({header, isMoney}) =>
    isMoney ? `${header} (${workspace.currency})` : header,
  );
  const formatCells = (row: Row) =>
    columns.map(({formatCell}) => formatCell(row, workspace));
  return {
    headerLine: formatCsvLines([headers]),
    formatRows: (rows: Row[]) => formatCsvLines(rows.map(formatCells)),
  };
}
