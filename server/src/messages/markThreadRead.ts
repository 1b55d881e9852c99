import {sql} from 'kysely';
import {notFound} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {getCallerSide, getThread, messages, unreadColumns} from './queries';

export async function markThreadRead(
  tx: Write,
  personId: string,
  messageId: string,
) {
  const message = await messages.get(tx, messageId);
  if (message.personId !== personId) {
    throw notFound('message');
  }
  const threadKey = {workspaceId: tx.workspace.id, personId};
  // Locked in a separate statement, so that the count includes a concurrent send.
  await tx.db
    .selectFrom('threads')
    .select('personId')
    .where(eb => eb.and(threadKey))
    .forNoKeyUpdate()
    .execute();

  const side = getCallerSide(tx);
  const unreadColumn = unreadColumns[side];
  const laterMessageCount = tx.db
    .selectFrom('messages')
    .select(eb => eb.fn.countAll().as('count'))
    .where(eb => eb.and(threadKey))
    .where('id', '>', messageId)
    .where('sender', '!=', side);
  await tx.db
    .updateTable('threads')
    .set(
      unreadColumn,
      sql`least(${sql.ref(unreadColumn)}, ${laterMessageCount})`,
    )
    .where(eb => eb.and(threadKey))
    .execute();
  tx.announce('messages', [personId]);
  return getThread(tx, personId);
}
