import {formatInvoiceNumber} from '@hallkeep/contract';
import {logEvent} from '../audit/logEvent';
import {getUniqueEmails, invoiceContacts} from '../billing/invoiceContacts';
import {invoices, queryInvoices} from '../billing/invoiceQueries';
import {payments} from '../billing/paymentQueries';
import {queueMail} from '../outbox/letters';
import type {LetterJob} from '../outbox/letters';
import {refused} from '../platform/AppError';
import {equals} from '../platform/database/filters';
import type {Condition, DayRange} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {buildStatementDocument} from './buildStatementDocument';
import {invoiceLetter, receiptLetter, statementLetter} from './letters';

/** The addresses of the matching invoices' contacts. Refuses if there is none. */
async function getRecipients(tx: Write, invoiceCondition: Condition) {
  const rows = await queryInvoices(tx)
    .select(invoiceContacts.as('contacts'))
    .where(invoiceCondition)
    .execute();
  if (rows.length === 0) {
    throw refused('Nothing has been billed yet.');
  }
  const recipients = getUniqueEmails(rows.flatMap(({contacts}) => contacts));
  if (recipients.length === 0) {
    throw refused(
      'There is no e-mail address to send this to. Download the PDF instead.',
    );
  }
  return recipients;
}

async function queueLetters(
  tx: Write,
  letter: LetterJob,
  sourceId: string,
  recipients: string[],
) {
  await queueMail(
    tx,
    letter,
    recipients.map(to => ({sourceId, to})),
  );
  return {recipients};
}

export async function mailInvoice(tx: Write, id: string) {
  const {status, number, debtorId} = await invoices.get(tx, id);
  if (status === 'void') {
    throw refused(`${formatInvoiceNumber(number)} is void.`);
  }
  const recipients = await getRecipients(tx, equals('id', id));
  await logEvent(tx, {
    action: 'mailed',
    entity: 'invoices',
    entityId: id,
    details: {number, debtorId, recipients},
  });
  return queueLetters(tx, invoiceLetter, id, recipients);
}

export async function mailReceipt(tx: Write, id: string) {
  const {number, invoiceId} = await payments.get(tx, id);
  const recipients = await getRecipients(tx, equals('id', invoiceId));
  await logEvent(tx, {
    action: 'mailed',
    entity: 'payments',
    entityId: id,
    details: {number, recipients},
  });
  return queueLetters(tx, receiptLetter, id, recipients);
}

export async function mailStatement(
  tx: Write,
  debtorId: string,
  range: DayRange,
) {
  // Refuses now what the mail job would otherwise fail on.
  await buildStatementDocument(tx, debtorId, range);
  const recipients = await getRecipients(tx, equals('debtorId', debtorId));
  const {id} = await tx.db
    .insertInto('statementMailings')
    .values({
      workspaceId: tx.workspace.id,
      debtorId,
      startsOn: range.from,
      endsOn: range.to ?? tx.today,
      recipients,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return queueLetters(tx, statementLetter, id, recipients);
}
