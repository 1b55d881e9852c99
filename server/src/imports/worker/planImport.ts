import {getImportColumns, requiredImportColumns} from '@hallkeep/contract';
import type {ImportKind} from '@hallkeep/contract';
import type {ImportChanges, ImportPlan, ImportRequest} from '../types';
import {createMoveInDefault} from './createMoveInDefault';
import {ImportRow} from './ImportRow';
import type {RowFormat} from './ImportRow';
import {
  describeForeignCurrency,
  inferDateOrder,
  inferDecimalMark,
} from './inferFormats';
import type {InferredFormat} from './inferFormats';
import {getCurrencyUnits} from './parseNumber';
import {planCatalogItems} from './planCatalogItems';
import {planCredits} from './planCredits';
import {planInvoices} from './planInvoices';
import {planPeople} from './planPeople';
import {planUnits} from './planUnits';
import {readTable} from './readTable';
import type {Table} from './readTable';
import type {PlanContext, Planner, RowResult} from './rowResults';
import {selectDataRows} from './selectDataRows';

const SAMPLE_COUNT = 3;

const planners: Record<ImportKind, Planner> = {
  units: planUnits,
  people: planPeople,
  'catalog-items': planCatalogItems,
  invoices: planInvoices,
  'bank-statement': planCredits,
};

function describeMissingColumn(
  kind: ImportKind,
  {columnIndexes, columnLabels}: RowFormat,
) {
  const missingGroup = requiredImportColumns[kind].find(
    keys => !keys.some(key => columnIndexes.has(key)),
  );
  const label = missingGroup?.map(key => columnLabels.get(key)).find(Boolean);
  return (
    label && `No column is matched to “${label}”. Choose which one holds it.`
  );
}

const describeAmbiguity = (
  {format, ambiguousCell}: InferredFormat<string>,
  instruction: string,
) =>
  ambiguousCell && !format
    ? `“${ambiguousCell.text}” in row ${ambiguousCell.row} can be read in two ways. ${instruction}`
    : undefined;

function* planTable(table: Table, format: RowFormat, context: PlanContext) {
  const {dataRows, exclusions} = selectDataRows(table, context.kind);
  const rows = dataRows.map(row => new ImportRow(row, format));
  yield* exclusions;
  yield* planners[context.kind](rows, context);
}

function summarizeResults(results: Iterable<RowResult>) {
  const counts = {create: 0, update: 0, skip: 0, error: 0};
  const samples: ImportPlan['preview']['samples'] = [];
  const problems: ImportPlan['problems'] = [];
  for (const result of results) {
    if (result.outcome === 'merge') {
      continue;
    }
    counts[result.outcome] += 1;
    if ('describe' in result && samples.length < SAMPLE_COUNT) {
      samples.push(result.describe());
    }
    if ('message' in result && result.message) {
      problems.push({...result, message: result.message});
    }
  }
  return {counts, samples, problems};
}

const sumChanges = ({
  invoices,
  credits,
  pointsCredits,
  residencies,
}: ImportChanges) => ({
  amountMinor: [...invoices, ...credits].reduce(
    (sum, {amountMinor}) => sum + amountMinor,
    0,
  ),
  points: pointsCredits.reduce((sum, {amount}) => sum + amount, 0),
  residentCount: residencies.length,
});

/** Computes what importing a file would write. It has no side effects. */
export async function planImport(request: ImportRequest): Promise<ImportPlan> {
  const {kind, workspace, today} = request;
  const table = await readTable(request);
  const dates = inferDateOrder(table, request);
  const numbers = inferDecimalMark(table, request);
  const format: RowFormat = {
    workspace,
    today,
    columnIndexes: new Map(table.columns.map(({key}, index) => [key, index])),
    columnLabels: new Map(
      getImportColumns(kind, workspace.module).map(({key, label}) => [
        key,
        label,
      ]),
    ),
    currencyUnits: getCurrencyUnits(workspace.currency),
    dateOrder: dates.format,
    decimalMark: numbers.format,
  };
  const blocker =
    describeMissingColumn(kind, format) ??
    describeForeignCurrency(table, workspace.currency) ??
    describeAmbiguity(
      dates,
      'Choose whether the day or the month comes first.',
    ) ??
    describeAmbiguity(numbers, 'Choose the decimal mark.');

  const changes: ImportChanges = {
    units: new Set(),
    people: new Set(),
    residencies: [],
    pointsCredits: [],
    items: [],
    stockChanges: [],
    invoices: [],
    credits: [],
  };
  const {counts, samples, problems} = summarizeResults(
    blocker
      ? [{row: table.header.number, outcome: 'error', message: blocker}]
      : planTable(table, format, {
          ...request,
          changes,
          getDefaultMoveInDay: createMoveInDefault(request),
        }),
  );
  const preview = {
    sheetNames: table.sheetNames,
    sheetName: table.sheetName,
    headerRow: table.header.number,
    columns: table.columns,
    ambiguousDate: dates.ambiguousCell?.text ?? null,
    ambiguousNumber: numbers.ambiguousCell?.text ?? null,
    blocker: blocker ?? null,
    counts,
    totals: sumChanges(changes),
    samples,
  };
  return {preview, problems, changes};
}
