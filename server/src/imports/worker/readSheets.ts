import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {unzipSync} from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import {MAX_IMPORT_ROWS} from '@hallkeep/contract';
import type {ImportRequest} from '../types';
import {FileError} from './errors';

/** How many non-empty rows are searched for the header. */
export const HEADER_SEARCH_ROWS = 40;

const MAX_UNPACKED_MEGABYTES = 60;
const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const SAVE_AS_HINT =
  'Choose Save As in your spreadsheet, then “Excel Workbook (.xlsx)” or “CSV UTF-8”.';

// How exports keep a cell as text: '=SUM(A1), '0123 or ="0123".
const PROTECTIVE_APOSTROPHE = /^'(?='*[=+\-@\t\r]|[\d\s()+-]+$)/;
const QUOTED_FORMULA = /^="(.*)"$/;

/** Only a workbook has numeric cells. An empty cell is ''. */
export type Cell = string | number;

export interface SheetRow {
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string | null;
  /** Excludes rows with no letter or digit. */
  rows: SheetRow[];
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') {
    // Spreadsheets keep 15 significant digits. The rest is floating-point error.
    return Number(value.toPrecision(15));
  }
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return String(value ?? '')
    .trim()
    .replace(QUOTED_FORMULA, '$1')
    .replace(PROTECTIVE_APOSTROPHE, '')
    .replace(/[\p{Cc}\u00a0]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize();
}

const hasContent = ({cells}: SheetRow) =>
  cells.some(cell => /[\p{L}\p{N}\p{So}]/u.test(String(cell)));

function getUnpackedSize(bytes: Uint8Array) {
  let size = 0;
  unzipSync(bytes, {
    filter({originalSize}) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  // The reader allocates each entry's declared size, so a false size cannot exceed this.
  if (getUnpackedSize(bytes) > MAX_UNPACKED_MEGABYTES * 2 ** 20) {
    throw new FileError(
      'too_large',
      `This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the sheet that you need as “CSV UTF-8”.`,
    );
  }
  const sheets = await readXlsxFile(bytes);
  return sheets.map(({sheet, data}) => ({
    name: String(toCell(sheet)),
    rows: data
      .map((values, index) => ({number: index + 1, cells: values.map(toCell)}))
      .filter(hasContent),
  }));
}

function parseCsv(text: string, delimiter: string, maxRowCount: number) {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let malformedRowNumber: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({data, errors}, parser) {
      const row = {number: ++rowNumber, cells: data.map(toCell)};
      if (errors.length > 0) {
        malformedRowNumber ??= row.number;
      }
      if (hasContent(row) && rows.push(row) >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return {rows, malformedRowNumber};
}

type ScoreHeader = (rows: SheetRow[]) => number;

function readCsv(bytes: Uint8Array, scoreHeader: ScoreHeader): Sheet {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const unreadableIndex = text.search(/[\0\ufffd]/);
  if (unreadableIndex >= 0) {
    const lineNumber = text.slice(0, unreadableIndex).split('\n').length;
    throw new FileError(
      'invalid',
      `Line ${lineNumber} has characters that are not in the UTF-8 encoding. ${SAVE_AS_HINT}`,
    );
  }
  // Title rows and decimal commas defeat Papa's own guess, so the header decides.
  const scores = DELIMITERS.map(delimiter =>
    scoreHeader(parseCsv(text, delimiter, HEADER_SEARCH_ROWS).rows),
  );
  const {rows, malformedRowNumber} = parseCsv(
    text,
    DELIMITERS[scores.indexOf(Math.max(...scores))]!,
    HEADER_SEARCH_ROWS + MAX_IMPORT_ROWS + 1,
  );
  if (malformedRowNumber) {
    throw new FileError(
      'invalid',
      `Row ${malformedRowNumber} has a quotation mark that is not closed. Correct it and choose the file again.`,
    );
  }
  return {name: null, rows};
}

/** `scoreHeader` rates how well the first rows of a parse match the expected columns. */
export async function readSheets(
  {name, bytes}: ImportRequest['file'],
  scoreHeader: ScoreHeader,
): Promise<Sheet[]> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === ZIP_SIGNATURE) {
    return readWorkbook(bytes).catch(error => {
      throw error instanceof FileError
        ? error
        : new FileError(
            'invalid',
            `This file is damaged, or is not an Excel workbook. ${SAVE_AS_HINT}`,
          );
    });
  }
  if (signature === COMPOUND_FILE_SIGNATURE || /\.xls$/i.test(name)) {
    throw new FileError(
      'invalid',
      `This is an old .xls file, or it has a password. ${SAVE_AS_HINT}`,
    );
  }
  return [readCsv(bytes, scoreHeader)];
}
