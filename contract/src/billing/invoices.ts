import type {InferType} from 'yup';
import {
  W,
  changesTo,
  field,
  filter,
  is,
  listQuery,
  pageOf,
  reasonBody,
  record,
  requireExactlyOne,
} from '../wire';
import type {RouteTable} from '../wire';
import {periodField, periodValue} from './periods';

export const DEFAULT_DAYS_TO_PAY = 14;

export const invoiceStatuses = ['unpaid', 'partial', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

export const invoiceRecord = record({
  workspaceId: is.id,
  number: is.integer,
  unitId: is.id.nullable(),
  personId: is.id.nullable(),
  /** Whichever of `unitId` and `personId` is set. */
  debtorId: is.id,
  debtorName: is.text,
  period: periodValue,
  feeType: is.text,
  amountMinor: is.integer,
  paidMinor: is.integer,
  status: is.oneOf(invoiceStatuses),
  issuedOn: is.day,
  dueDate: is.day,
});
export type Invoice = InferType<typeof invoiceRecord>;

export const invoiceDetailRecord = invoiceRecord.shape({
  billingRunId: is.id.nullable(),
  /** Set on a late charge: the invoice that it was charged for. */
  overdueInvoiceId: is.id.nullable(),
  voidedAt: is.instant.nullable(),
  /** Always null for the member role. */
  voidReason: is.text.nullable(),
});
export type InvoiceDetail = InferType<typeof invoiceDetailRecord>;

export const getOutstandingMinor = (
  invoice: Pick<Invoice, 'status' | 'amountMinor' | 'paidMinor'>,
): number =>
  invoice.status === 'void' ? 0 : invoice.amountMinor - invoice.paidMinor;

/** The fields that a single invoice and a billing run have in common. */
export const invoiceFields = {
  period: periodField,
  feeType: field.text(60),
  dueDate: field.day,
};

export const invoiceRoutes = {
  listInvoices: {
    method: 'GET',
    path: `${W}/invoices`,
    summary:
      'List invoices, newest first; `from` and `to` bound the issue date',
    access: 'invoices:readOwn',
    topics: ['invoices'],
    query: listQuery({
      status: filter.oneOf(invoiceStatuses),
      unitId: filter.id,
      personId: filter.id,
      billingRunId: filter.id,
      hasPayments: filter.flag,
      from: filter.day,
      to: filter.day,
    }),
    reply: pageOf(invoiceRecord),
  },
  getInvoice: {
    method: 'GET',
    path: `${W}/invoices/:id`,
    summary: 'Read an invoice',
    access: 'invoices:readOwn',
    topics: ['invoices'],
    reply: invoiceDetailRecord,
  },
  createInvoice: {
    method: 'POST',
    path: `${W}/invoices`,
    summary: 'Create an invoice; it is addressed to a unit or to a person',
    access: 'invoices:work',
    topics: ['invoices'],
    body: field.shape({
      ...invoiceFields,
      amountMinor: field.amount,
      unitId: field.id
        .notRequired()
        .test(requireExactlyOne(['unitId', 'personId'], 'Choose who to bill.')),
      personId: field.id.notRequired(),
    }),
    reply: invoiceDetailRecord,
  },
  updateInvoice: {
    method: 'PATCH',
    path: `${W}/invoices/:id`,
    summary: 'Change the due date of an invoice',
    access: 'invoices:full',
    topics: ['invoices'],
    body: changesTo({dueDate: invoiceFields.dueDate}),
    reply: invoiceDetailRecord,
  },
  voidInvoice: {
    method: 'POST',
    path: `${W}/invoices/:id/void`,
    summary: 'Void an invoice; nothing may be paid on it',
    access: 'invoices:full',
    topics: ['invoices'],
    body: reasonBody,
    reply: invoiceDetailRecord,
  },
} as const satisfies RouteTable;
