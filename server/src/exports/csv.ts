import Papa from 'papaparse';

const LINE_END = '\r\n';

/** Without it, Excel decodes a CSV file in the system's legacy code page. */
export const UTF8_BOM = '\uFEFF';

// Leading apostrophes are included, so that an import can remove exactly one.
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;
// A spreadsheet drops leading zeros, rounds long numbers and reads "3-12" as a date.
const AUTO_CONVERTED_DIGITS = /^(0\d+|\d{12,}|\d{1,2}(-\d{1,4}){1,2})$/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export const escapeCellText = (text: string): string =>
  FORMULA_PREFIX.test(text) || AUTO_CONVERTED_DIGITS.test(text)
    ? `'${text}`
    : text;

export const formatCsvLines = (rows: string[][]): string =>
  rows.length > 0 ? Papa.unparse(rows, {newline: LINE_END}) + LINE_END : '';
