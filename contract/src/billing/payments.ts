import type {InferType} from 'yup';
import {paymentMethods} from '../money';
import {
  W,
  field,
  filter,
  is,
  listQuery,
  pageOf,
  reasonBody,
  record,
} from '../wire';
import type {RouteTable} from '../wire';
import {invoiceRecord} from './invoices';

/** An entry of the append-only payment ledger. A reversal has a negative amount. */
export const paymentRecord = record({
  number: is.integer,
  invoiceId: is.id,
  invoiceNumber: is.integer,
  debtorName: is.text,
  amountMinor: is.integer,
  method: is.oneOf(paymentMethods),
  reference: is.text.nullable(),
  paidAt: is.instant,
  /** The day of `paidAt` in the workspace's time zone. */
  paidOn: is.day,
  /** True once a later entry has reversed this one. */
  reversed: is.flag,
  /** Set on a reversal: the payment that it cancels. */
  reversedPaymentId: is.id.nullable(),
  /** Always null for the member role. */
  reversalReason: is.text.nullable(),
});
export type Payment = InferType<typeof paymentRecord>;

export const paymentBody = field.shape({
  amountMinor: field.amount,
  method: field.oneOf(paymentMethods),
  reference: field.text(140).notRequired(),
  /** A day or an instant. Defaults to the current time. */
  paidAt: field.dayOrInstant.notRequired(),
});
export type PaymentBody = InferType<typeof paymentBody>;

const paymentWithInvoice = is.shape({
  payment: paymentRecord,
  invoice: invoiceRecord,
});

export const paymentRoutes = {
  listPayments: {
    method: 'GET',
    path: `${W}/payments`,
    summary: 'List payments and reversals, newest first',
    access: 'invoices:readOwn',
    topics: ['invoices'],
    query: listQuery({
      method: filter.oneOf(paymentMethods),
      from: filter.day,
      to: filter.day,
    }),
    reply: pageOf(paymentRecord),
  },
  listInvoicePayments: {
    method: 'GET',
    path: `${W}/invoices/:id/payments`,
    summary: 'List the payments and reversals of an invoice',
    access: 'invoices:readOwn',
    topics: ['invoices'],
    query: listQuery({}),
    reply: pageOf(paymentRecord),
  },
  getPayment: {
    method: 'GET',
    path: `${W}/payments/:id`,
    summary: 'Read a payment',
    access: 'invoices:readOwn',
    topics: ['invoices'],
    reply: paymentRecord,
  },
  recordPayment: {
    method: 'POST',
    path: `${W}/invoices/:id/payments`,
    summary: 'Record a payment',
    access: 'invoices:work',
    topics: ['invoices'],
    body: paymentBody,
    reply: paymentWithInvoice,
  },
  reversePayment: {
    method: 'POST',
    path: `${W}/payments/:id/reverse`,
    summary: 'Reverse a payment; the reply holds the reversal',
    access: 'invoices:full',
    topics: ['invoices'],
    body: reasonBody,
    reply: paymentWithInvoice,
  },
} as const satisfies RouteTable;
