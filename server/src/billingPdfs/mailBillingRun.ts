import {sql} from 'kysely';
import type {UnreachableDebtor} from '@hallkeep/contract';
import {logEvent} from '../audit/logEvent';
import {isInBillingRun, isNotVoid} from '../billing/invoiceConditions';
import {getUniqueEmails, invoiceContacts} from '../billing/invoiceContacts';
import {queryInvoices, selectDebtorName} from '../billing/invoiceQueries';
import {billingRuns} from '../billingRuns/queries';
import {queueMail} from '../outbox/letters';
import type {Write} from '../platform/scopes';
import {invoiceLetter} from './letters';

const mailedAddresses = sql<string[]>`array(
  select recipient from mails
  where mails.workspace_id = invoices.workspace_id and mails.source_id = invoices.id
    and mails.letter = ${invoiceLetter.name} and mails.status <> 'dropped')`;

/** Queues each invoice of the run for the contacts who have not been sent it. */
export async function mailBillingRun(tx: Write, runId: string) {
  const {feeType, period} = await billingRuns.lock(tx, runId);
  const runInvoices = await queryInvoices(tx)
    .select([
      'id',
      'debtorId',
      selectDebtorName(tx, 'invoices.debtorId').as('debtorName'),
      invoiceContacts.as('contacts'),
      mailedAddresses.as('mailedTo'),
    ])
    .where(isInBillingRun(tx, runId))
    .where(isNotVoid)
    .orderBy('number')
    .execute();

  const mails = [];
  const unreachableById = new Map<string, UnreachableDebtor>();
  let skippedCount = 0;
  for (const {id, debtorId, debtorName, contacts, mailedTo} of runInvoices) {
    const emails = getUniqueEmails(contacts);
    const newEmails = emails.filter(email => !mailedTo.includes(email));
    mails.push(...newEmails.map(to => ({sourceId: id, to})));
    skippedCount += emails.length - newEmails.length;
    if (emails.length === 0) {
      unreachableById.set(debtorId, {id: debtorId, name: debtorName, contacts});
    }
  }
  await queueMail(tx, invoiceLetter, mails);
  await logEvent(tx, {
    action: 'mailed',
    entity: 'billing_runs',
    entityId: runId,
    details: {feeType, period, mailCount: mails.length},
  });
  return {
    mailCount: mails.length,
    skippedCount,
    unreachableDebtors: [...unreachableById.values()],
  };
}
