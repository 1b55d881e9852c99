import {sql} from 'kysely';
import type {Selectable} from 'kysely';
import {
  dayIn,
  formatInvoiceNumber,
  formatMoney,
  getOutstandingMinor,
  instantAt,
  isDay,
} from '@hallkeep/contract';
import type {Invoice, Payment, PaymentBody} from '@hallkeep/contract';
import {invalidField, refused} from '../platform/AppError';
import {buildCounterIncrement} from '../platform/database/numbers';
import type {Tables} from '../platform/database/tables';
import type {Write} from '../platform/scopes';
import {assertInvoiceOpen} from './assertInvoiceOpen';
import {isNotVoid, outstandingMinor} from './invoiceConditions';
import {getInvoiceColumns, invoices} from './invoiceQueries';

export const RECEIPT_SERIES = 'receipts';

export interface NewPayment extends PaymentBody {
  invoiceId: string;
  reversedPaymentId?: string;
  reversalReason?: string;
}

/** Resolves a day or an instant to both. A past day is stored as its noon. */
function resolvePaymentDate(
  {workspace, now, today}: Write,
  dayOrInstant: string,
) {
  const {timeZone} = workspace;
  const paidOn = isDay(dayOrInstant)
    ? dayOrInstant
    : dayIn(dayOrInstant, timeZone);
  if (paidOn > today) {
    throw invalidField('paidAt', 'The date cannot be in the future.');
  }
  if (!isDay(dayOrInstant)) {
    return {paidOn, paidAt: dayOrInstant};
  }
  return {
    paidOn,
    paidAt: paidOn === today ? now : instantAt(paidOn, '12:00', timeZone),
  };
}

/** Adds the payments to their invoices' `paidMinor`. Returns the invoices by id. */
async function creditInvoices(tx: Write, newPayments: NewPayment[]) {
  const creditById: Record<string, number> = {};
  for (const {invoiceId, amountMinor} of newPayments) {
    creditById[invoiceId] = (creditById[invoiceId] ?? 0) + amountMinor;
  }
  // A lookup in place of a join, so one cached plan suits one row or thousands.
  const credits = sql`${JSON.stringify(creditById)}::jsonb`;
  const credit = sql<number>`(${credits} ->> id::text)::bigint`;
  // PostgreSQL rechecks these conditions after waiting for a row lock, so
  // concurrent payments cannot overpay.
  const credited: Invoice[] = await tx.db
    .updateTable('invoices')
    .set({paidMinor: sql`paid_minor + ${credit}`})
    .where('workspaceId', '=', tx.workspace.id)
    .where(
      sql<boolean>`id = any(array(select jsonb_object_keys(${credits})::uuid))`,
    )
    .where(isNotVoid)
    .where(credit, '<=', outstandingMinor)
    .returning(getInvoiceColumns(tx))
    .execute();

  const invoiceById = new Map(credited.map(invoice => [invoice.id, invoice]));
  const rejected = newPayments.find(
    ({invoiceId}) => !invoiceById.has(invoiceId),
  );
  if (rejected) {
    const invoice = await invoices.get(tx, rejected.invoiceId);
    assertInvoiceOpen(invoice);
    const outstanding = formatMoney(
      getOutstandingMinor(invoice),
      tx.workspace.currency,
    );
    throw refused(
      `This is more than the ${outstanding} left to pay on ${formatInvoiceNumber(invoice.number)}.`,
      'amountMinor',
    );
  }
  return invoiceById;
}

/**
 * Records any number of payments in two statements, numbered in order. Throws
 * if an invoice is missing, is void or would be overpaid.
 */
export async function recordPayments(tx: Write, newPayments: NewPayment[]) {
  const invoiceById = await creditInvoices(tx, newPayments);
  const entries = newPayments.map((payment, index) => ({
    ...payment,
    ...resolvePaymentDate(tx, payment.paidAt ?? tx.today),
    debtorId: invoiceById.get(payment.invoiceId)!.debtorId,
    offsetFromLast: newPayments.length - 1 - index,
  }));
  // Numbering in the insert shortens the lock on the series by one round trip.
  const {rows} = await sql<Selectable<Tables['payments']>>`
    with counter as (${buildCounterIncrement(tx, RECEIPT_SERIES, entries.length)})
    insert into payments (
      workspace_id, number, invoice_id, debtor_id, amount_minor, method, reference,
      paid_at, paid_on, reversed_payment_id, reversal_reason)
    select ${tx.workspace.id}, last_number - "offsetFromLast", "invoiceId", "debtorId",
      "amountMinor", method, reference, "paidAt", "paidOn", "reversedPaymentId", "reversalReason"
    from counter, json_to_recordset(${JSON.stringify(entries)}) as (
      "offsetFromLast" integer, "invoiceId" uuid, "debtorId" uuid, "amountMinor" bigint,
      method text, reference text, "paidAt" timestamptz, "paidOn" date,
      "reversedPaymentId" uuid, "reversalReason" text)
    returning *`.execute(tx.db);

  const paidInvoices = [...invoiceById.values()];
  tx.announce(
    'invoices',
    paidInvoices.map(({debtorId}) => debtorId),
  );
  const payments = rows.map((row): Payment => {
    const {number, debtorName} = invoiceById.get(row.invoiceId)!;
    return {...row, invoiceNumber: number, debtorName, reversed: false};
  });
  return {payments, invoices: paidInvoices};
}

export async function recordPayment(tx: Write, newPayment: NewPayment) {
  const result = await recordPayments(tx, [newPayment]);
  return {payment: result.payments[0]!, invoice: result.invoices[0]!};
}
