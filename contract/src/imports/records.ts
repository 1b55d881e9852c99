import type {InferType} from 'yup';
import {is, record} from '../wire';
import {importKinds} from './kinds';

export const dateOrders = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof dateOrders)[number];

export const decimalMarks = ['point', 'comma'] as const;
export type DecimalMark = (typeof decimalMarks)[number];

/** An `error` row blocks the commit unless the user agrees to leave it out. A `skip` row never does. */
export const problemOutcomes = ['error', 'skip'] as const;

export const importProblemRecord = is.shape({
  id: is.text,
  /** The row number that a spreadsheet shows. */
  row: is.integer,
  outcome: is.oneOf(problemOutcomes),
  message: is.text,
});
export type ImportProblem = InferType<typeof importProblemRecord>;

export const importSummaryRecord = record({
  kind: is.oneOf(importKinds),
  /** The name of the uploaded file. */
  name: is.text,
  status: is.oneOf(['preview', 'committed']),
});
export type ImportSummary = InferType<typeof importSummaryRecord>;

const importPreview = is.shape({
  /** Empty for a CSV file. */
  sheetNames: is.listOf(is.text),
  sheetName: is.text.nullable(),
  headerRow: is.integer,
  /** The file's columns in order. `key` is null for a column that is not imported. */
  columns: is.listOf(
    is.shape({header: is.text, example: is.text, key: is.text.nullable()}),
  ),
  /** A value that needs `dateOrder`, because the file does not determine it. */
  ambiguousDate: is.text.nullable(),
  /** A value that needs `decimalMark`, because the file does not determine it. */
  ambiguousNumber: is.text.nullable(),
  /** What the user must choose before any row can be read. */
  blocker: is.text.nullable(),
  counts: is.shape({
    create: is.integer,
    update: is.integer,
    skip: is.integer,
    error: is.integer,
  }),
  totals: is.shape({
    amountMinor: is.integer,
    points: is.integer,
    residentCount: is.integer,
  }),
  /** The first imported rows, as they were parsed. */
  samples: is.listOf(
    is.shape({
      title: is.text,
      detail: is.text,
      amountMinor: is.integer.optional(),
    }),
  ),
});
export type ImportPreview = InferType<typeof importPreview>;

const creditTotal = is.shape({count: is.integer, amountMinor: is.integer});

export const importRecord = importSummaryRecord.concat(importPreview).shape({
  dateOrder: is.oneOf(dateOrders).nullable(),
  decimalMark: is.oneOf(decimalMarks).nullable(),
  /** The first page of `listImportProblems`. */
  problems: is.listOf(importProblemRecord),
  /** The written fraction of a running commit, from 0 to 1. */
  progress: is.number,
  /** A bank statement's credits by status. Zero for other kinds. */
  credits: is.shape({
    matched: creditTotal,
    unmatched: creditTotal,
    recorded: creditTotal,
    duplicate: creditTotal,
  }),
});
export type Import = InferType<typeof importRecord>;
