import {randomUUID} from 'node:crypto';
import {addHours} from 'date-fns/addHours';
import {sql} from 'kysely';
import {
  REMINDER_INTERVAL_HOURS,
  formatInstant,
  getDaysOverdue,
} from '@hallkeep/contract';
import type {
  AgeingBand,
  InvoiceContact,
  Reminder,
  UnreachableDebtor,
} from '@hallkeep/contract';
import {assertInvoiceOpen} from '../billing/assertInvoiceOpen';
import {getUniqueEmails, invoiceContacts} from '../billing/invoiceContacts';
import {queryInvoices, selectInvoices} from '../billing/invoiceQueries';
import {queueMail} from '../outbox/letters';
import {notFound, refused} from '../platform/AppError';
import {amongIds, equals} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {Write} from '../platform/scopes';
import {isInBand, lastRemindedAt} from './queries';
import {reminderLetter} from './reminderLetter';

async function lockInvoices(tx: Write, condition: Condition) {
  const locked = await queryInvoices(tx)
    .select('id')
    .where(condition)
    .orderBy('dueDate')
    .orderBy('number')
    .forNoKeyUpdate()
    .execute();
  // A second statement sees reminders that the previous lock holder committed.
  return selectInvoices(tx)
    .select([
      lastRemindedAt.as('lastRemindedAt'),
      invoiceContacts.as('contacts'),
    ])
    .where(
      amongIds(
        'id',
        locked.map(({id}) => id),
      ),
    )
    .orderBy('debtorName')
    .execute();
}

type LockedInvoice = Awaited<ReturnType<typeof lockInvoices>>[number];

/** One mail per contact, covering all of a debtor's reminded invoices. */
interface Mailing {
  id: string;
  debtorName: string;
  contactById: Map<string, InvoiceContact>;
}

const getNextReminderTime = (invoice: LockedInvoice) =>
  addHours(invoice.lastRemindedAt ?? 0, REMINDER_INTERVAL_HOURS);

function groupByDebtor(invoices: LockedInvoice[]) {
  const mailingByDebtorId = new Map<string, Mailing>();
  for (const {debtorId, debtorName, contacts} of invoices) {
    const mailing = mailingByDebtorId.get(debtorId) ?? {
      id: randomUUID(),
      debtorName,
      contactById: new Map(),
    };
    contacts.forEach(contact => mailing.contactById.set(contact.id, contact));
    mailingByDebtorId.set(debtorId, mailing);
  }
  return mailingByDebtorId;
}

async function sendReminders(tx: Write, invoices: LockedInvoice[]) {
  const mailingByDebtorId = groupByDebtor(invoices);
  const newReminders = invoices.map(({id, debtorId, contacts}) => ({
    invoiceId: id,
    mailingId: mailingByDebtorId.get(debtorId)!.id,
    recipients: getUniqueEmails(contacts),
  }));
  const {rows: reminders} = await sql<Reminder>`
    insert into reminders (workspace_id, invoice_id, mailing_id, recipients)
    select ${tx.workspace.id}, *
    from json_to_recordset(${JSON.stringify(newReminders)})
      as ("invoiceId" uuid, "mailingId" uuid, recipients text[])
    returning *`.execute(tx.db);

  const mails = [];
  const unreachableDebtors: UnreachableDebtor[] = [];
  for (const [debtorId, mailing] of mailingByDebtorId) {
    const contacts = [...mailing.contactById.values()];
    const emails = getUniqueEmails(contacts);
    mails.push(...emails.map(to => ({sourceId: mailing.id, to})));
    if (emails.length === 0) {
      unreachableDebtors.push({
        id: debtorId,
        name: mailing.debtorName,
        contacts,
      });
    }
  }
  await queueMail(tx, reminderLetter, mails);
  return {reminders, mailCount: mails.length, unreachableDebtors};
}

export async function remindInvoice(tx: Write, id: string) {
  const [invoice] = await lockInvoices(tx, equals('id', id));
  if (!invoice) {
    throw notFound('invoice');
  }
  assertInvoiceOpen(invoice);
  if (getDaysOverdue(invoice, tx.today) === 0) {
    throw refused('This invoice is not overdue yet.');
  }
  const nextReminderTime = getNextReminderTime(invoice);
  if (nextReminderTime > tx.now) {
    const time = formatInstant(nextReminderTime, tx.workspace.timeZone);
    throw refused(
      `Already reminded in the last ${REMINDER_INTERVAL_HOURS} hours. You can send another from ${time}.`,
    );
  }
  const {reminders, unreachableDebtors} = await sendReminders(tx, [invoice]);
  return {...reminders[0]!, unreachableDebtors};
}

export async function remindBand(tx: Write, band?: AgeingBand) {
  const invoices = await lockInvoices(tx, isInBand(tx, band));
  const eligible = invoices.filter(
    invoice => getNextReminderTime(invoice) <= tx.now,
  );
  const {mailCount, unreachableDebtors} = await sendReminders(tx, eligible);
  return {
    remindedInvoiceCount: eligible.length,
    skippedInvoiceCount: invoices.length - eligible.length,
    mailCount,
    unreachableDebtors,
  };
}
