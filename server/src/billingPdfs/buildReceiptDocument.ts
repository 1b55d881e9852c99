import {
  formatDay,
  formatInstant,
  formatInvoiceNumber,
  formatMoney,
  formatReceiptNumber,
  getOutstandingMinor,
  inWords,
} from '@hallkeep/contract';
import type {Payment} from '@hallkeep/contract';
import {formatFee} from '../billing/formatFee';
import {invoices} from '../billing/invoiceQueries';
import {payments} from '../billing/paymentQueries';
import {buildSection} from '../platform/pdf/buildSection';
import type {PdfBlock} from '../platform/pdf/types';
import type {WorkspaceScope} from '../platform/scopes';
import {getPrintableSeal} from '../seals/sealCodes';
import {buildDebtorFact} from './documentParts';
import type {BillingDocument} from './renderBillingPdf';

function getReceiptKind({reversed, reversedPaymentId}: Payment) {
  if (reversedPaymentId) {
    return 'Reversal';
  }
  return reversed ? 'Reversed receipt' : 'Receipt';
}

async function buildSealSection(scope: WorkspaceScope): Promise<PdfBlock[]> {
  const seal = await getPrintableSeal(scope);
  if (!seal) {
    return [];
  }
  return [
    ...buildSection(
      'Audit seal',
      'Keep this receipt. With its seal, you can check at any time that our records from this moment are still in place.',
    ),
    {
      type: 'facts',
      facts: [
        ['Seal', seal.code],
        ['Sealed', formatInstant(seal.sealedAt, scope.workspace.timeZone)],
        ['Check it at', seal.checkUrl],
      ],
    },
  ];
}

export async function buildReceiptDocument(
  scope: WorkspaceScope,
  paymentId: string,
): Promise<BillingDocument> {
  const {currency} = scope.workspace;
  const payment = await payments.get(scope, paymentId);
  const invoice = await invoices.get(scope, payment.invoiceId);

  const kind = getReceiptKind(payment);
  const amount = formatMoney(payment.amountMinor, currency);
  const invoiceNumber = formatInvoiceNumber(invoice.number);
  const outstandingMinor = getOutstandingMinor(invoice);
  return {
    kind,
    number: formatReceiptNumber(payment.number),
    summary: `Attached is the ${kind.toLowerCase()} of ${invoice.debtorName} for ${amount} on ${invoiceNumber}.`,
    isPayable: outstandingMinor > 0,
    blocks: [
      {
        type: 'facts',
        facts: [
          buildDebtorFact(invoice),
          ['Date', formatDay(payment.paidOn)],
          ['Method', inWords(payment.method)],
          ['Reference', payment.reference],
        ],
      },
      {
        type: 'table',
        columns: [
          {heading: 'Invoice'},
          {heading: 'Description'},
          {heading: 'Amount', align: 'right'},
        ],
        rows: [[invoiceNumber, formatFee(invoice), amount]],
        totalRow: ['', kind === 'Receipt' ? 'Received' : 'Reversed', amount],
      },
      {
        type: 'paragraph',
        text: `Left to pay on ${invoiceNumber} as of ${formatDay(scope.today)}: ${formatMoney(outstandingMinor, currency)}`,
      },
      ...(await buildSealSection(scope)),
    ],
  };
}
