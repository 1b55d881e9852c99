import {allocatePayment, formatMoney} from '@hallkeep/contract';
import type {PaymentBody} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {getDebtor} from './debtorQueries';
import {isOpenInvoice, outstandingMinor} from './invoiceConditions';
import {queryInvoices} from './invoiceQueries';
import {recordPayments} from './recordPayments';

/** Spreads a payment over the debtor's open invoices, earliest due date first. */
export async function recordLumpSum(
  tx: Write,
  debtorId: string,
  body: PaymentBody,
) {
  const openInvoices = await queryInvoices(tx)
    .select(['id', outstandingMinor.as('outstandingMinor')])
    .where('debtorId', '=', debtorId)
    .where(isOpenInvoice)
    .orderBy('dueDate')
    .orderBy('number')
    .forNoKeyUpdate()
    .execute();
  const {allocations, remainderMinor} = allocatePayment(
    body.amountMinor,
    openInvoices,
  );
  if (remainderMinor > 0) {
    const {balanceMinor} = await getDebtor(tx, debtorId);
    throw refused(
      `This is more than the ${formatMoney(balanceMinor, tx.workspace.currency)} owed.`,
      'amountMinor',
    );
  }
  return recordPayments(
    tx,
    allocations.map(allocation => ({...body, ...allocation})),
  );
}
