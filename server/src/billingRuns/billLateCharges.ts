import {sql} from 'kysely';
import {
  LATE_CHARGE_FEE_TYPE,
  calculatePercentageMinor,
  shiftDay,
} from '@hallkeep/contract';
import type {BodyOf, routes} from '@hallkeep/contract';
import {isOpenInvoice, outstandingMinor} from '../billing/invoiceConditions';
import {queryInvoices, selectDebtorName} from '../billing/invoiceQueries';
import type {Write} from '../platform/scopes';
import {executeBillingRun} from './executeBillingRun';
import type {Charge} from './executeBillingRun';

type RunBody = BodyOf<typeof routes.createLateChargeRun>;

async function loadLateCharges(
  tx: Write,
  {period, amountMinor, percent}: RunBody,
  minDaysOverdue: number,
): Promise<Charge[]> {
  const isCharged = sql<boolean>`exists (select from invoices charge
    where charge.workspace_id = ${tx.workspace.id}
      and charge.overdue_invoice_id = invoices.id
      and charge.period = ${period} and charge.status <> 'void')`;
  const overdueInvoices = await queryInvoices(tx)
    .select([
      'id as overdueInvoiceId',
      'unitId',
      'personId',
      outstandingMinor.as('outstandingMinor'),
      selectDebtorName(tx, 'invoices.debtorId').as('debtorName'),
      isCharged.as('alreadyBilled'),
    ])
    .where(isOpenInvoice)
    .where('dueDate', '<=', shiftDay(tx.today, -minDaysOverdue))
    // Late charges do not compound.
    .where('invoices.overdueInvoiceId', 'is', null)
    .orderBy('debtorName')
    .orderBy('number')
    .execute();
  return overdueInvoices.map(invoice => ({
    ...invoice,
    amountMinor:
      amountMinor ??
      calculatePercentageMinor(invoice.outstandingMinor, percent!),
  }));
}

/** Creates one late charge for each overdue invoice that has none in the period. */
export const billLateCharges = (
  tx: Write,
  {minDaysOverdue = 1, ...options}: RunBody,
) =>
  executeBillingRun(
    tx,
    {...options, kind: 'late_charges', feeType: LATE_CHARGE_FEE_TYPE},
    () => loadLateCharges(tx, options, minDaysOverdue),
  );
