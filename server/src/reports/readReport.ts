import {
  can,
  getMonthPeriod,
  reportDefinitions,
  reportNames,
} from '@hallkeep/contract';
import type {ReportName, ReportRange} from '@hallkeep/contract';
import {invalidField, notFound, notPermitted} from '../platform/AppError';
import type {DayRange} from '../platform/database/filters';
import {readSnapshot} from '../platform/database/readSnapshot';
import type {CallerScope} from '../platform/scopes';
import {readAgedDebt} from './readAgedDebt';
import {readCollections} from './readCollections';
import {readMembership} from './readMembership';
import {readPoints} from './readPoints';
import {readSales} from './readSales';
import type {ReportReader} from './ReportData';

const readers: Record<ReportName, ReportReader> = {
  collections: readCollections,
  'aged-debt': readAgedDebt,
  sales: readSales,
  points: readPoints,
  membership: readMembership,
};

/** `to` defaults to today, and `from` to the first day of the month of `to`. */
function resolveRange(
  name: ReportName,
  query: DayRange,
  today: string,
): ReportRange {
  const {to = today, from = `${getMonthPeriod(to)}-01`} = query;
  if (from > to) {
    throw invalidField('from', 'The start cannot be after today.');
  }
  return {from: reportDefinitions[name].isPointInTime ? to : from, to};
}

export async function readReport(
  scope: CallerScope,
  reportName: string,
  query: DayRange,
  maxRows?: number,
) {
  const name = reportNames.find(each => each === reportName);
  if (!name) {
    throw notFound('report');
  }
  if (!can(scope.caller, reportDefinitions[name].permission)) {
    throw notPermitted();
  }
  const range = resolveRange(name, query, scope.today);
  const data = await readSnapshot(scope.db, db =>
    readers[name]({...scope, db}, range, maxRows),
  );
  return {name, range, ...data};
}

export type CompleteReport = Awaited<ReturnType<typeof readReport>>;
