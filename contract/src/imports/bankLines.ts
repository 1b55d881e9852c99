import type {InferType} from 'yup';
import {W, field, filter, is, listQuery, pageOf, record} from '../wire';
import type {RouteTable} from '../wire';

/** `duplicate`: another statement has recorded the same line. */
export const bankLineStatuses = [
  'matched',
  'unmatched',
  'recorded',
  'duplicate',
] as const;
export type BankLineStatus = (typeof bankLineStatuses)[number];

export const matchReasons = [
  'invoiceNumber',
  'unit',
  'name',
  'reference',
  'amount',
  'manual',
  // The user has said that the credit is not a keyed-in payment.
  'separatePayment',
  // These explain why a line that has a `debtorId` is unmatched.
  'exceedsBalance',
  'possibleDuplicate',
  'paymentChanged',
] as const;
export type MatchReason = (typeof matchReasons)[number];

/** A credit on an imported bank statement. */
export const bankLineRecord = record({
  importId: is.id,
  row: is.integer,
  paidOn: is.day,
  description: is.text,
  amountMinor: is.integer,
  status: is.oneOf(bankLineStatuses),
  debtorId: is.id.nullable(),
  debtorName: is.text.nullable(),
  reason: is.oneOf(matchReasons).nullable(),
  /** True if the credit is a payment that was keyed in, so that confirming it creates none. */
  keyedIn: is.flag,
});
export type BankLine = InferType<typeof bankLineRecord>;

export const bankLineRoutes = {
  listBankLines: {
    method: 'GET',
    path: `${W}/imports/:id/bank-lines`,
    summary: 'List the credits of a bank statement, in file order',
    access: 'invoices:full',
    topics: ['imports'],
    query: listQuery({status: filter.oneOf(bankLineStatuses)}),
    reply: pageOf(bankLineRecord),
  },
  assignBankLine: {
    method: 'PATCH',
    path: `${W}/bank-lines/:id`,
    summary:
      'Match a credit to a unit or person; a null `debtorId` unmatches it',
    access: 'invoices:full',
    topics: ['imports'],
    body: field.shape({
      version: field.version,
      debtorId: field.id.nullable(),
      /** Ignores any keyed-in payment of the same amount. */
      asNewPayment: field.flag.optional(),
    }),
    reply: bankLineRecord,
  },
} as const satisfies RouteTable;
