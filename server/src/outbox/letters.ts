import {sql} from 'kysely';
import type {Db} from '../platform/database/tables';
import {enqueue} from '../platform/jobs/defineJob';
import type {Job} from '../platform/jobs/defineJob';
import {renderLetter} from '../platform/mail/renderLetter';
import type {Letter} from '../platform/mail/renderLetter';
import {theServer} from '../platform/scopes';
import type {Services, Write} from '../platform/scopes';
import {writeIn} from '../workspaces/enterWorkspace';
import {waitForCaps} from './dailyCaps';
import {recordFailure} from './recordFailure';

interface MailKey {
  workspaceId: string;
  id: string;
}

export type LetterJob = Job<MailKey>;

/** Writes the mail about a record at the moment of sending; nothing drops it. */
type Compose = (
  tx: Write,
  sourceId: string,
  recipient: string,
) => Promise<Letter | undefined>;

export const getMailJobKey = ({id}: {id: string}) => `mail ${id}`;

export const updateMail = (db: Db, {workspaceId, id}: MailKey) =>
  db.updateTable('mails').where(eb => eb.and({workspaceId, id}));

/** A kind of mail. List it among its domain's jobs. */
export function defineLetter(name: string, compose: Compose): LetterJob {
  async function prepare(tx: Write, key: MailKey) {
    const {status, sourceId, recipient} = await tx.db
      .selectFrom('mails')
      .selectAll()
      .where(eb => eb.and(key))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (status === 'sent' || status === 'dropped') {
      return undefined;
    }
    const wait = status === 'failing' ? 0 : await waitForCaps(tx);
    if (wait > 0) {
      await updateMail(tx.db, key).set({status: 'held'}).execute();
      await enqueue(tx, job, [key], wait);
      return undefined;
    }
    const letter = await compose(tx, sourceId, recipient);
    if (!letter) {
      await updateMail(tx.db, key).set({status: 'dropped'}).execute();
    }
    return letter && renderLetter(recipient, letter);
  }

  async function deliver(services: Services, key: MailKey) {
    const {db, mailer, clock, settings} = services;
    const mail = await writeIn(services, key.workspaceId, theServer, tx =>
      prepare(tx, key),
    );
    if (!mail) {
      return;
    }
    const messageId = `<${key.id}@${new URL(settings.PUBLIC_URL).hostname}>`;
    try {
      await mailer.send({...mail, messageId});
    } catch (error) {
      await writeIn(services, key.workspaceId, theServer, tx =>
        recordFailure(tx, key.id, error),
      );
      throw error;
    }
    await updateMail(db, key)
      .set({status: 'sent', sentAt: clock.now()})
      .execute();
  }

  const job: LetterJob = {
    name: `mail_${name}`,
    // A mailing to thousands must not hold up other work.
    priority: 10,
    getKey: getMailJobKey,
    async run(services, key) {
      try {
        await deliver(services, key);
      } finally {
        services.changes.publish([
          {workspaceId: key.workspaceId, topic: 'mail'},
        ]);
      }
    },
  };
  return job;
}

/** Queues one mail for each recipient, so that none sees another's address. */
export async function queueMail(
  tx: Write,
  letter: LetterJob,
  mails: {sourceId: string; to: string}[],
) {
  const {rows} = await sql<MailKey>`
    insert into mails (workspace_id, letter, source_id, recipient)
    select ${tx.workspace.id}, ${letter.name}, *
    from unnest(
      ${mails.map(({sourceId}) => sourceId)}::uuid[],
      ${mails.map(({to}) => to)}::text[])
    returning workspace_id, id`.execute(tx.db);
  await enqueue(tx, letter, rows);
}
