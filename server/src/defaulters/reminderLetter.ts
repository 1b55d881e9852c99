import {sql} from 'kysely';
import {
  formatDay,
  formatInvoiceNumber,
  formatMoney,
  getOutstandingMinor,
} from '@hallkeep/contract';
import type {Invoice} from '@hallkeep/contract';
import {formatFee} from '../billing/formatFee';
import {isOverdue} from '../billing/invoiceConditions';
import {selectInvoices} from '../billing/invoiceQueries';
import {defineLetter} from '../outbox/letters';

function formatInvoiceLine(invoice: Invoice, currency: string) {
  const number = formatInvoiceNumber(invoice.number);
  const fee = formatFee(invoice);
  const outstanding = formatMoney(getOutstandingMinor(invoice), currency);
  return `${number} (${fee}): ${outstanding}, due ${formatDay(invoice.dueDate)}`;
}

/** Lists the invoices of a mailing that are still overdue at send time. */
export const reminderLetter = defineLetter(
  'payment_reminder',
  async (tx, mailingId, recipient) => {
    const {id: workspaceId, name, currency} = tx.workspace;
    const overdueInvoices = await selectInvoices(tx)
      .where(
        sql<boolean>`id = any(array(
      select invoice_id from reminders
      where reminders.workspace_id = ${workspaceId} and mailing_id = ${mailingId}
        and ${recipient} = any(recipients)))`,
      )
      .where(isOverdue(tx))
      .orderBy('dueDate')
      .execute();
    const debtorName = overdueInvoices[0]?.debtorName;
    if (!debtorName) {
      return undefined;
    }
    const {paymentInstructions} = await tx.db
      .selectFrom('workspaces')
      .select('paymentInstructions')
      .where('id', '=', workspaceId)
      .executeTakeFirstOrThrow();
    const total = formatMoney(
      overdueInvoices.reduce(
        (sum, invoice) => sum + getOutstandingMinor(invoice),
        0,
      ),
      currency,
    );
    return {
      subject: `Payment reminder from ${name}`,
      paragraphs: [
        `Our records show ${total} overdue for ${debtorName}:`,
        overdueInvoices
          .map(invoice => formatInvoiceLine(invoice, currency))
          .join('\n'),
        ...(paymentInstructions ? [`How to pay:\n${paymentInstructions}`] : []),
        'If you have paid in the last few days, thank you, and please ignore this message.',
      ],
    };
  },
);
