import {sql} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {personName} from '../people/queries';
import {
  always,
  equals,
  hideFromMembers,
  onDays,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import type {WorkspaceScope} from '../platform/scopes';
import {unitLabel} from '../units/queries';
import {buildDebtorSearch} from './debtorSearch';
import {isInBillingRun} from './invoiceConditions';
import {isInvoiceVisible} from './memberAccess';

export const selectDebtorName = (scope: WorkspaceScope, debtorColumn: string) =>
  sql<string>`coalesce(${unitLabel(scope, debtorColumn)}, ${personName(scope, debtorColumn)})`;

/** The select list of an `Invoice`. */
export const getInvoiceColumns = (scope: WorkspaceScope) =>
  [
    'id',
    'version',
    'createdAt',
    'workspaceId',
    'number',
    'unitId',
    'personId',
    'debtorId',
    'period',
    'feeType',
    'amountMinor',
    'paidMinor',
    'status',
    'issuedOn',
    'dueDate',
    selectDebtorName(scope, 'invoices.debtorId').as('debtorName'),
  ] as const;

/** The invoices that the caller may read, with no columns selected. */
export const queryInvoices = (scope: WorkspaceScope) =>
  scope.db
    .selectFrom('invoices')
    .where('invoices.workspaceId', '=', scope.workspace.id)
    .where(isInvoiceVisible(scope));

export const selectInvoices = (scope: WorkspaceScope) =>
  queryInvoices(scope).select(getInvoiceColumns(scope));

export const invoices = recordsIn('invoices', 'invoice', scope =>
  selectInvoices(scope).select([
    'billingRunId',
    'overdueInvoiceId',
    'voidedAt',
    hideFromMembers<string>(scope, 'voidReason').as('voidReason'),
  ]),
);

export async function listInvoices(
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listInvoices>,
) {
  const hasDateRange = Boolean(query.from ?? query.to);
  return readPage(
    selectInvoices(scope)
      .select('sortKey')
      .where(equals('status', query.status))
      .where(equals('debtorId', query.unitId))
      .where(equals('debtorId', query.personId))
      .where(
        query.billingRunId ? isInBillingRun(scope, query.billingRunId) : always,
      )
      .where(equals(sql`paid_minor > 0`, query.hasPayments))
      .where(onDays('issuedOn', query))
      .where(await buildDebtorSearch(scope, 'invoices', query.q)),
    query,
    {...(hasDateRange && {issuedOn: 'issuedOn'}), sortKey: 'sortKey'},
    'desc',
  );
}
