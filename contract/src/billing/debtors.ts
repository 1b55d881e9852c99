import type {InferType} from 'yup';
import {W, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {invoiceRecord} from './invoices';
import {paymentBody, paymentRecord} from './payments';
import {periodValue} from './periods';
import {formatInvoiceNumber, formatReceiptNumber} from './serialNumbers';

/** A unit or a person, with the totals of the invoices addressed to it. */
export const debtorRecord = is.shape({
  id: is.id,
  kind: is.oneOf(['unit', 'person']),
  name: is.text,
  balanceMinor: is.integer,
  /** The debtor is in arrears while this is above zero. */
  overdueMinor: is.integer,
});
export type Debtor = InferType<typeof debtorRecord>;

const statementLineRecord = is.shape({
  /** The id of the invoice or payment. */
  id: is.id,
  kind: is.oneOf(['invoice', 'payment', 'reversal']),
  number: is.integer,
  day: is.day,
  period: periodValue,
  feeType: is.text,
  /** Negative for a payment. */
  amountMinor: is.integer,
  /** The running balance after this line. */
  balanceMinor: is.integer,
});
export type StatementLine = InferType<typeof statementLineRecord>;

export const formatStatementLineNumber = ({kind, number}: StatementLine) =>
  kind === 'invoice'
    ? formatInvoiceNumber(number)
    : formatReceiptNumber(number);

export const debtorRoutes = {
  getDebtor: {
    method: 'GET',
    path: `${W}/debtors/:id`,
    summary: 'Read the balance of a unit or person',
    access: 'invoices:readOwn',
    topics: ['invoices'],
    reply: debtorRecord,
  },
  listStatementLines: {
    method: 'GET',
    path: `${W}/debtors/:id/statement`,
    summary: 'Read the statement of a unit or person, newest first',
    access: 'invoices:readOwn',
    topics: ['invoices'],
    query: listQuery({from: filter.day, to: filter.day}),
    reply: pageOf(statementLineRecord),
  },
  recordLumpSum: {
    method: 'POST',
    path: `${W}/debtors/:id/payments`,
    summary: 'Record a lump sum; it pays the oldest invoices first',
    access: 'invoices:work',
    topics: ['invoices'],
    body: paymentBody,
    reply: is.shape({
      payments: is.listOf(paymentRecord),
      invoices: is.listOf(invoiceRecord),
    }),
  },
} as const satisfies RouteTable;
