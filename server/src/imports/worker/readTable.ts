import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  formatNumber,
  getImportColumns,
} from '@hallkeep/contract';
import type {ImportPreview} from '@hallkeep/contract';
import type {ImportRequest} from '../types';
import {FileError} from './errors';
import {HeaderMatcher} from './HeaderMatcher';
import {readSheets} from './readSheets';
import type {SheetRow} from './readSheets';
import {truncateText} from './text';

export interface Table extends Pick<
  ImportPreview,
  'sheetNames' | 'sheetName' | 'columns'
> {
  header: SheetRow;
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

function assertTableSize(header: SheetRow, rows: SheetRow[]) {
  if (rows.length === 0) {
    throw new FileError(
      'invalid',
      'This file has no rows below its column names.',
    );
  }
  if (rows.length > MAX_IMPORT_ROWS) {
    throw new FileError(
      'too_large',
      `This file has more than ${formatNumber(MAX_IMPORT_ROWS)} rows. Split it into smaller files.`,
    );
  }
  if (header.cells.length > MAX_IMPORT_COLUMNS) {
    throw new FileError(
      'too_large',
      `This file has more than ${MAX_IMPORT_COLUMNS} columns. Delete those that you do not need.`,
    );
  }
}

/** Selects the file's sheet and header row, and maps its columns. */
export async function readTable({
  kind,
  file,
  options,
  workspace,
}: ImportRequest): Promise<Table> {
  const matcher = new HeaderMatcher(getImportColumns(kind, workspace.module));
  const sheets = await readSheets(file, rows => matcher.findHeader(rows).score);
  const candidates = sheets
    .filter(({rows}) => rows.length > 0)
    .map(sheet => ({...sheet, ...matcher.findHeader(sheet.rows)}));
  const sheet =
    candidates.find(({name}) => name === options.sheetName) ??
    candidates.toSorted((a, b) => b.score - a.score)[0];
  if (!sheet) {
    throw new FileError('invalid', 'This file is empty.');
  }

  const header = sheet.rows[sheet.index]!;
  const rows = sheet.rows.slice(sheet.index + 1);
  assertTableSize(header, rows);
  const keys = options.columnKeys ?? matcher.matchKeys(header);
  const findExample = (index: number) =>
    rows.find(({cells}) => (cells[index] ?? '') !== '')?.cells[index] ?? '';
  return {
    sheetNames: candidates.flatMap(({name}) => name ?? []),
    sheetName: sheet.name,
    header,
    rows,
    columns: header.cells.map((cell, index) => ({
      header: truncateText(String(cell)) || `Column ${index + 1}`,
      example: truncateText(String(findExample(index))),
      key: keys[index] ?? null,
    })),
  };
}
