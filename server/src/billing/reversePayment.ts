import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {payments} from './paymentQueries';
import {recordPayment} from './recordPayments';

/** Appends a negative entry dated today. The original payment is not modified. */
export async function reversePayment(tx: Write, id: string, reason: string) {
  const payment = await payments.lock(tx, id);
  if (payment.reversedPaymentId) {
    throw refused('A reversal cannot be reversed. Record the payment again.');
  }
  if (payment.reversed) {
    throw refused('This payment is already reversed.');
  }
  return recordPayment(tx, {
    invoiceId: payment.invoiceId,
    amountMinor: -payment.amountMinor,
    method: payment.method,
    reference: payment.reference,
    reversedPaymentId: id,
    reversalReason: reason,
  });
}
