import {sql} from 'kysely';
import {countRows, rowsOf, sumOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {onDays} from '../platform/database/filters';
import type {DayRange} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {
  isNotVoid,
  isOpenInvoice,
  isOverdue,
  outstandingMinor,
} from './invoiceConditions';
import {queryInvoices} from './invoiceQueries';
import {queryCollections} from './paymentQueries';

/** Reads each run's stored total instead of its invoices. */
function selectBilledTotal(scope: WorkspaceScope, days: DayRange) {
  const isIssued = onDays('issuedOn', days);
  const runTotal = sumOf('totalMinor')(scope, 'billingRuns', isIssued);
  const singleInvoiceTotal = sumOf('amountMinor')(
    scope,
    'invoices',
    sql`billing_run_id is null`,
    isNotVoid,
    isIssued,
  );
  return sql`select coalesce((${runTotal}), 0) + coalesce((${singleInvoiceTotal}), 0)`;
}

export const billingGauges: Gauges = {
  permission: 'invoices:read',
  figures: (scope, days) => ({
    billedMinor: selectBilledTotal(scope, days),
  }),
  daily: (scope, days) => ({
    collectedMinor: queryCollections(scope, days).select([
      'paidOn',
      'amountMinor',
    ]),
  }),
  steps: scope => ({
    feeSchedules:
      scope.workspace.module === 'org'
        ? rowsOf(scope, 'feeSchedules')
        : undefined,
    invoices: rowsOf(scope, 'invoices'),
    payments: rowsOf(scope, 'payments'),
  }),
  overview: scope => ({
    openInvoices: countRows(scope, 'invoices', isOpenInvoice),
    overdueInvoices: countRows(scope, 'invoices', isOverdue(scope)),
    overdueMinor: queryInvoices(scope)
      .select(({fn}) => fn.sum(outstandingMinor).as('total'))
      .where(isOverdue(scope)),
    lastBilledPeriod: scope.db
      .selectFrom('billingRuns')
      .select('period')
      .where('workspaceId', '=', scope.workspace.id)
      .where('kind', '!=', 'late_charges')
      .where('totalMinor', '>', 0)
      .orderBy('id', 'desc')
      .limit(1),
  }),
};
