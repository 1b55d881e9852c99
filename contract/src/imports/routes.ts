import {W, changesTo, field, filter, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {bankLineRoutes} from './bankLines';
import {importKinds} from './kinds';
import {
  dateOrders,
  decimalMarks,
  importProblemRecord,
  importRecord,
  importSummaryRecord,
  problemOutcomes,
} from './records';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 2 ** 20;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 300;

export const importRoutes = {
  listImports: {
    method: 'GET',
    path: `${W}/imports`,
    summary: 'List imports, newest first',
    access: 'oversight:full',
    topics: ['imports'],
    query: listQuery({kind: filter.oneOf(importKinds)}),
    reply: pageOf(importSummaryRecord),
  },
  getImport: {
    method: 'GET',
    path: `${W}/imports/:id`,
    summary: 'Read an import’s preview or result',
    access: 'oversight:full',
    topics: ['imports'],
    reply: importRecord,
  },
  listImportProblems: {
    method: 'GET',
    path: `${W}/imports/:id/problems`,
    summary: 'List the rows that an import leaves out, errors first',
    access: 'oversight:full',
    topics: ['imports'],
    query: listQuery({outcome: filter.oneOf(problemOutcomes)}),
    reply: pageOf(importProblemRecord),
  },
  createImport: {
    method: 'POST',
    path: `${W}/imports`,
    summary: 'Upload a CSV or XLSX file; the reply previews its import',
    access: 'oversight:full',
    topics: ['imports'],
    upload: {maxBytes: MAX_IMPORT_BYTES},
    body: field.shape({kind: field.oneOf(importKinds)}),
    reply: importRecord,
  },
  updateImport: {
    method: 'PATCH',
    path: `${W}/imports/:id`,
    summary: 'Change how an import reads its file; the reply is a new preview',
    access: 'oversight:full',
    topics: ['imports'],
    body: changesTo({
      sheetName: field.text(200),
      /** For each of the file's columns, a key of `importColumns` or null. */
      columnKeys: field.listOf(field.text(40).nullable(), MAX_IMPORT_COLUMNS),
      dateOrder: field.oneOf(dateOrders),
      decimalMark: field.oneOf(decimalMarks),
    }),
    reply: importRecord,
  },
  commitImport: {
    method: 'POST',
    path: `${W}/imports/:id/commit`,
    summary:
      'Carry out an import; for a bank statement, record the matched credits',
    access: 'oversight:full',
    topics: ['imports', 'units', 'people', 'loyalty', 'catalogue', 'invoices'],
    body: field.shape({
      version: field.version.optional(),
      /** Must be true if `counts.error` is above zero. */
      skipErrors: field.flag.optional(),
    }),
    reply: importRecord,
  },
  discardImport: {
    method: 'DELETE',
    path: `${W}/imports/:id`,
    summary: 'Discard an import that is not committed',
    access: 'oversight:full',
    topics: ['imports'],
  },
  ...bankLineRoutes,
} as const satisfies RouteTable;
