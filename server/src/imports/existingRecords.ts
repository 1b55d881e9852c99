import {sql} from 'kysely';
import type {ImportKind} from '@hallkeep/contract';
import {lockInvoiceSeries} from '../billing/createInvoices';
import {isNotVoid} from '../billing/invoiceConditions';
import {queryInvoices} from '../billing/invoiceQueries';
import {hasRowIn} from '../platform/database/filters';
import type {Tables} from '../platform/database/tables';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {loadAsBatch} from './loadAsBatch';
import type {ImportChanges, SerializedRecords} from './types';

const overwrittenTables: Partial<Record<ImportKind, (keyof Tables)[]>> = {
  units: ['people', 'units'],
  people: ['people', 'units'],
  'catalog-items': ['catalogItems'],
};

/** Keeps the records that a plan of `kind` depends on from changing until commit. */
export async function lockExistingRecords(tx: Write, kind: ImportKind) {
  for (const table of overwrittenTables[kind] ?? []) {
    await sql`select count(*) from (
      select from ${sql.table(table)} where workspace_id = ${tx.workspace.id}
      order by id for no key update) locked`.execute(tx.db);
  }
  if (kind === 'invoices') {
    await lockInvoiceSeries(tx);
  }
}

const belongsToPerson = sql`workspace_id = people.workspace_id and person_id = people.id`;

export async function loadUnitsAndPeople(scope: WorkspaceScope) {
  const {db, workspace} = scope;
  const units = db
    .selectFrom('units')
    .selectAll()
    .where('workspaceId', '=', workspace.id);
  const unitIds = sql<string[]>`array(
    select unit_id from residencies where ${belongsToPerson})`;
  const people = db
    .selectFrom('people')
    .selectAll()
    .select([
      unitIds.as('unitIds'),
      hasRowIn(sql`memberships where ${belongsToPerson}`).as('hasMembership'),
      hasRowIn(sql`points_entries where ${belongsToPerson}`).as('hasPoints'),
    ])
    .where('workspaceId', '=', workspace.id)
    .orderBy('id');
  return {
    units: await loadAsBatch(scope, units, [
      'id',
      'label',
      'areaSqm',
      'archived',
      'createdAt',
    ]),
    people: await loadAsBatch(scope, people, [
      'id',
      'name',
      'email',
      'phone',
      'status',
      'archived',
      'joinedAt',
      'leftAt',
      'unitIds',
      'hasMembership',
      'hasPoints',
    ]),
  };
}

/** Leaves `invoices` empty: use `loadRelatedInvoices` once the file's rows are known. */
export async function loadExistingRecords(
  scope: WorkspaceScope,
  kind: ImportKind,
): Promise<SerializedRecords> {
  const noRecords = {units: '[]', people: '[]', items: '[]', invoices: '[]'};
  if (kind === 'bank-statement') {
    return noRecords;
  }
  if (kind !== 'catalog-items') {
    return {...noRecords, ...(await loadUnitsAndPeople(scope))};
  }
  const items = await loadAsBatch(
    scope,
    scope.db
      .selectFrom('catalogItems')
      .selectAll()
      .where('workspaceId', '=', scope.workspace.id)
      .orderBy('id'),
    [
      'id',
      'type',
      'name',
      'priceMinor',
      'status',
      'stock',
      'lowStockThreshold',
    ],
  );
  return {...noRecords, items};
}

/** Loads the invoices that share a debtor and a period with one of `newInvoices`. */
export function loadRelatedInvoices(
  scope: WorkspaceScope,
  newInvoices: ImportChanges['invoices'],
) {
  const debtorIds = newInvoices.map(({unitId, personId}) => unitId ?? personId);
  const periods = newInvoices.map(({period}) => period);
  return queryInvoices(scope)
    .select(['number', 'debtorId', 'period', 'feeType', 'amountMinor'])
    .where(
      sql<boolean>`(debtor_id, period) in (
        select * from unnest(${debtorIds}::uuid[], ${periods}::text[]))`,
    )
    .where(isNotVoid)
    .orderBy('number')
    .execute();
}
