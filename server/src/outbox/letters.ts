import {sql} from 'kysely';
import type {Updateable} from 'kysely';
import type {Db, Tables} from '../platform/database/tables';
import {enqueue} from '../platform/jobs/defineJob';
import type {Job} from '../platform/jobs/defineJob';
import {renderLetter} from '../platform/mail/renderLetter';
import type {Letter} from '../platform/mail/renderLetter';
import {theServer} from '../platform/scopes';
import type {Write} from '../platform/scopes';
import {writeIn} from '../workspaces/enterWorkspace';
import {waitForCaps} from './dailyCaps';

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

const mark = (db: Db, key: MailKey, changes: Updateable<Tables['mails']>) =>
  db
    .updateTable('mails')
    .set(changes)
    .where(eb => eb.and(key))
    .execute();

/** A kind of mail. List it among its domain's jobs. */
export function defineLetter(name: string, compose: Compose): LetterJob {
  async function prepare(tx: Write, key: MailKey) {
    const {status, sourceId, recipient} = await tx.db
      .selectFrom('mails')
      .selectAll()
      .where(eb => eb.and(key))
      .executeTakeFirstOrThrow();
    if (status === 'sent' || status === 'dropped') {
      return undefined;
    }
    const wait = status === 'failing' ? 0 : await waitForCaps(tx);
    if (wait > 0) {
      await mark(tx.db, key, {status: 'held'});
      await enqueue(tx, job, [key], wait);
      return undefined;
    }
    const letter = await compose(tx, sourceId, recipient);
    if (!letter) {
      await mark(tx.db, key, {status: 'dropped'});
    }
    return letter && renderLetter(recipient, letter);
  }

  const job: LetterJob = {
    name: `mail_${name}`,
    // A mailing to thousands must not hold up other work.
    priority: 10,
    async run(services, key) {
      const {db, mailer, clock} = services;
      const mail = await writeIn(services, key.workspaceId, theServer, tx =>
        prepare(tx, key),
      );
      if (!mail) {
        return;
      }
      try {
        await mailer.send(mail);
        await mark(db, key, {status: 'sent', sentAt: clock.now()});
      } catch (error) {
        await mark(db, key, {status: 'failing', lastError: String(error)});
        throw error;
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
