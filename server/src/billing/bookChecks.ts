import {sql} from 'kysely';
import {formatInvoiceNumber, formatReceiptNumber} from '@hallkeep/contract';
import {compareNumberSeries, compareWithLedger} from '../books/BookCheck';
import type {BookCheck} from '../books/BookCheck';
import {INVOICE_SERIES} from './createInvoices';
import {RECEIPT_SERIES} from './recordPayments';

const modules: BookCheck['modules'] = ['property', 'org'];

export const billingBookChecks: BookCheck[] = [
  {
    name: 'paid_amounts',
    title: 'Paid amounts',
    modules,
    select: compareWithLedger({
      totals: sql`select workspace_id, id, number as label, paid_minor as amount from invoices`,
      ledger: sql`select workspace_id, invoice_id as id, amount_minor as amount from payments`,
    }),
    describe({label, recorded, expected}, formatAmount) {
      const invoice = label
        ? formatInvoiceNumber(Number(label))
        : 'A missing invoice';
      return `${invoice} shows ${formatAmount(recorded)} paid, but its payments total ${formatAmount(expected)}.`;
    },
  },
  {
    name: 'billing_run_totals',
    title: 'Billing run totals',
    modules,
    select: compareWithLedger({
      totals: sql`select workspace_id, id, fee_type || ' ' || period as label,
        total_minor as amount from billing_runs`,
      ledger: sql`select workspace_id, billing_run_id as id, amount_minor as amount
        from invoices where status <> 'void'`,
    }),
    describe: ({label, recorded, expected}, formatAmount) =>
      `${label ?? 'A missing run'} shows ${formatAmount(recorded)} billed, but its invoices total ${formatAmount(expected)}.`,
  },
  {
    name: 'invoice_numbers',
    title: 'Invoice numbers',
    modules,
    ...compareNumberSeries({
      counterName: INVOICE_SERIES,
      table: 'invoices',
      formatNumber: formatInvoiceNumber,
    }),
  },
  {
    name: 'receipt_numbers',
    title: 'Receipt numbers',
    modules,
    ...compareNumberSeries({
      counterName: RECEIPT_SERIES,
      table: 'payments',
      formatNumber: formatReceiptNumber,
    }),
  },
];
