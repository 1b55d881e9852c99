import {isInBillingRun} from '../billing/invoiceConditions';
import {selectInvoices} from '../billing/invoiceQueries';
import {voidUnpaidInvoices} from '../billing/voidInvoices';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {billingRuns} from './queries';

export async function voidBillingRun(tx: Write, id: string, reason: string) {
  const isInRun = isInBillingRun(tx, id);
  // Voiding a single invoice also locks the invoice before its run.
  const voidedCount = await voidUnpaidInvoices(tx, isInRun, reason);
  const {voidReason} = await billingRuns.lock(tx, id);
  if (voidReason) {
    throw refused('This run is already void.');
  }
  const keptInvoices = await selectInvoices(tx)
    .where(isInRun)
    .where('paidMinor', '>', 0)
    .orderBy('number')
    .execute();
  const run = await billingRuns.update(tx, id, {voidReason: reason});
  return {...run, voidedCount, keptInvoices};
}
