import {logEvent} from '../audit/logEvent';
import {notFound, refused} from '../platform/AppError';
import {runQueuedJobsNow} from '../platform/jobs/defineJob';
import type {Write} from '../platform/scopes';
import {getMailJobKey, updateMail} from './letters';
import {isUnsent, selectMails} from './queries';

async function lockUnsentMail(tx: Write, id: string) {
  const mail = await selectMails(tx)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('mail'));
  if (mail.status === 'sent') {
    throw refused('This mail has already been sent.');
  }
  if (mail.status === 'dropped') {
    throw refused('This mail was cancelled.');
  }
  return mail;
}

/** A held mail is checked against the daily caps again. */
export async function retryMail(tx: Write, id: string) {
  const mail = await lockUnsentMail(tx, id);
  await runQueuedJobsNow(tx, [getMailJobKey(mail)]);
  return mail;
}

export async function retryAllMails(tx: Write) {
  const mails = await selectMails(tx)
    .clearSelect()
    .select('id')
    .where(isUnsent)
    .where('status', '!=', 'queued')
    .execute();
  await runQueuedJobsNow(tx, mails.map(getMailJobKey));
  return {count: mails.length};
}

export async function cancelMail(tx: Write, id: string) {
  const mail = await lockUnsentMail(tx, id);
  const changes = {status: 'dropped'} as const;
  await updateMail(tx.db, mail).set(changes).execute();
  // The job finds the mail dropped, and leaves the queue.
  await runQueuedJobsNow(tx, [getMailJobKey(mail)]);
  await logEvent(tx, {
    action: 'cancelled',
    entity: 'mails',
    entityId: id,
    details: {email: mail.recipient, kind: mail.kind},
  });
  return {...mail, ...changes};
}
