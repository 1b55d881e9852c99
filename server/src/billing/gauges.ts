import {countRows, rowsOf, sumOf} from '../dashboard/Gauges';
import type {Gauges} from '../dashboard/Gauges';
import {onDays} from '../platform/database/filters';
import {
  isNotVoid,
  isOpenInvoice,
  isOverdue,
  outstandingMinor,
} from './invoiceConditions';
import {queryInvoices} from './invoiceQueries';
import {queryCollections} from './paymentQueries';

export const billingGauges: Gauges = {
  permission: 'invoices:read',
  figures: (scope, days) => ({
    billedMinor: sumOf('amountMinor')(
      scope,
      'invoices',
      isNotVoid,
      onDays('issuedOn', days),
    ),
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
