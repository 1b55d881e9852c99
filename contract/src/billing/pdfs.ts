import {W, dayRangeFilter, is} from '../wire';
import type {RouteTable} from '../wire';
import {unreachableDebtorRecord} from './defaulters';

const DEBTOR_CODE_LENGTH = 6;

/** "STM-20250518-3F9A12": the closing day and the end of the debtor's id. */
export const formatStatementNumber = (debtorId: string, closingDay: string) =>
  `STM-${closingDay.replaceAll('-', '')}-${debtorId.slice(-DEBTOR_CODE_LENGTH).toUpperCase()}`;

const pdfDownload = {
  method: 'GET',
  access: 'invoices:readOwn',
  reply: 'application/pdf',
} as const;

const pdfMail = {
  method: 'POST',
  access: 'invoices:work',
  topics: ['mail'],
  reply: is.shape({recipients: is.listOf(is.text)}),
} as const;

export const billingPdfRoutes = {
  downloadInvoice: {
    ...pdfDownload,
    path: `${W}/invoices/:id/invoice.pdf`,
    summary: 'Download an invoice',
  },
  downloadReceipt: {
    ...pdfDownload,
    path: `${W}/payments/:id/receipt.pdf`,
    summary: 'Download a receipt; it prints the latest audit seal',
  },
  downloadStatement: {
    ...pdfDownload,
    path: `${W}/debtors/:id/statement.pdf`,
    summary: 'Download the statement of a unit or person',
    query: dayRangeFilter,
  },
  mailInvoice: {
    ...pdfMail,
    path: `${W}/invoices/:id/mail`,
    summary: 'Mail an invoice',
  },
  mailReceipt: {
    ...pdfMail,
    path: `${W}/payments/:id/mail`,
    summary: 'Mail a receipt',
  },
  mailStatement: {
    ...pdfMail,
    path: `${W}/debtors/:id/statement/mail`,
    summary: 'Mail the statement of a unit or person',
    body: dayRangeFilter,
  },
  mailBillingRun: {
    ...pdfMail,
    path: `${W}/billing-runs/:id/mail`,
    summary:
      'Mail the invoices of a billing run; no address gets an invoice twice',
    reply: is.shape({
      mailCount: is.integer,
      /** Mails left out because the address was already sent that invoice. */
      skippedCount: is.integer,
      unreachableDebtors: is.listOf(unreachableDebtorRecord),
    }),
  },
} as const satisfies RouteTable;
