import {
  formatDay,
  formatInvoiceNumber,
  formatMoney,
  formatReceiptNumber,
  getOutstandingMinor,
  inWords,
} from '@hallkeep/contract';
import {formatFee} from '../billing/formatFee';
import {invoices} from '../billing/invoiceQueries';
import {payments} from '../billing/paymentQueries';
import type {WorkspaceScope} from '../platform/scopes';
import {buildDebtorFact, ledgerColumns} from './documentParts';
import type {BillingDocument} from './renderBillingPdf';

export async function buildInvoiceDocument(
  scope: WorkspaceScope,
  invoiceId: string,
): Promise<BillingDocument> {
  const {currency} = scope.workspace;
  const invoice = await invoices.get(scope, invoiceId);
  const invoicePayments = await payments
    .select(scope)
    .where('invoiceId', '=', invoiceId)
    .orderBy('number')
    .execute();

  const number = formatInvoiceNumber(invoice.number);
  const outstandingMinor = getOutstandingMinor(invoice);
  const outstanding = formatMoney(outstandingMinor, currency);
  const standing =
    outstandingMinor > 0
      ? `${outstanding} is left to pay, due ${formatDay(invoice.dueDate)}.`
      : 'Nothing is left to pay.';
  const chargeRow = [
    formatDay(invoice.issuedOn),
    number,
    formatFee(invoice),
    formatMoney(invoice.amountMinor, currency),
  ];
  const paymentRows = invoicePayments.map(payment => [
    formatDay(payment.paidOn),
    formatReceiptNumber(payment.number),
    payment.reversedPaymentId
      ? 'Payment reversed'
      : `Payment (${payment.method})`,
    formatMoney(-payment.amountMinor, currency),
  ]);
  return {
    kind: invoice.status === 'void' ? 'Void invoice' : 'Invoice',
    number,
    summary: `Attached is the invoice of ${invoice.debtorName} for ${formatFee(invoice)}. ${standing}`,
    isPayable: outstandingMinor > 0,
    blocks: [
      {
        type: 'facts',
        facts: [
          buildDebtorFact(invoice),
          ['Issued', formatDay(invoice.issuedOn)],
          ['Due', formatDay(invoice.dueDate)],
          [
            'Status',
            `${inWords(invoice.status)}, as of ${formatDay(scope.today)}`,
          ],
        ],
      },
      {
        type: 'table',
        columns: ledgerColumns,
        rows: [chargeRow, ...paymentRows],
        totalRow: ['', '', 'Left to pay', outstanding],
      },
    ],
  };
}
