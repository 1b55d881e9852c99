import type {BankLine} from '@hallkeep/contract';
import type {Credit} from '../imports/types';

export interface Match extends Pick<
  BankLine,
  'status' | 'debtorId' | 'reason' | 'keyedIn'
> {
  invoiceId: string | null;
  paymentIds: string[];
}

export const NO_MATCH: Match = {
  status: 'unmatched',
  debtorId: null,
  reason: null,
  keyedIn: false,
  invoiceId: null,
  paymentIds: [],
};

export type LineValues = Credit & Match & {importId: string};

export interface OpenInvoice {
  id: string;
  number: number;
  debtorId: string;
  outstandingMinor: number;
}

/** The sum of a debtor's open invoices, and the distinct amounts left on them. */
export interface Debt {
  debtorId: string;
  balanceMinor: number;
  outstandingAmounts: number[];
}

/** A payment that no bank line accounts for. A lump sum has one id for each invoice. */
export interface KeyedPayment {
  paymentIds: string[];
  invoiceNumbers: number[];
  debtorId: string;
  amountMinor: number;
  paidOn: string;
  reference: string | null;
}
