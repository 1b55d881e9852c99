import {sql} from 'kysely';
import type {QueryOf, routes} from '@hallkeep/contract';
import {
  always,
  equals,
  hasRowIn,
  hideFromMembers,
  isMember,
  onDays,
} from '../platform/database/filters';
import type {Condition, DayRange} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import type {WorkspaceScope} from '../platform/scopes';
import {buildDebtorSearch} from './debtorSearch';
import {queryInvoices, selectDebtorName} from './invoiceQueries';

const invoiceNumber = sql<number>`(select invoices.number from invoices
  where invoices.workspace_id = payments.workspace_id
    and invoices.id = payments.invoice_id)`;

export const isPaymentReversed = hasRowIn(sql`payments reversal
  where reversal.workspace_id = payments.workspace_id
    and reversal.reversed_payment_id = payments.id`);

export const payments = recordsIn('payments', 'payment', scope =>
  scope.db
    .selectFrom('payments')
    .select([
      'id',
      'version',
      'createdAt',
      'number',
      'invoiceId',
      'amountMinor',
      'method',
      'reference',
      'paidAt',
      'paidOn',
      'reversedPaymentId',
      invoiceNumber.as('invoiceNumber'),
      isPaymentReversed.as('reversed'),
      selectDebtorName(scope, 'payments.debtorId').as('debtorName'),
      hideFromMembers<string>(scope, 'reversalReason').as('reversalReason'),
    ])
    .where('workspaceId', '=', scope.workspace.id)
    .$if(isMember(scope), query =>
      query.where(
        'invoiceId',
        'in',
        queryInvoices(scope).select('invoices.id'),
      ),
    ),
);

/** What counts as collected in `days`: payments and reversals, each on its own date. */
export const queryCollections = (
  {db, workspace}: WorkspaceScope,
  days: DayRange,
) =>
  db
    .selectFrom('payments')
    .where('workspaceId', '=', workspace.id)
    .where(onDays('paidOn', days));

async function buildPaymentSearch(
  scope: WorkspaceScope,
  search?: string,
): Promise<Condition> {
  return search
    ? sql`(${await buildDebtorSearch(scope, 'payments', search)}
        or folded(reference) = folded(${search}))`
    : always;
}

export async function listPayments(
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listPayments> & {invoiceId?: string},
) {
  return readPage(
    payments
      .select(scope)
      .where(equals('invoiceId', query.invoiceId))
      .where(equals('method', query.method))
      .where(onDays('paidOn', query))
      .where(await buildPaymentSearch(scope, query.q)),
    query,
    {paidOn: 'paidOn', number: 'number'},
    'desc',
  );
}
