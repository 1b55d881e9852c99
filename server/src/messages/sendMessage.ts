import {secondsInHour} from 'date-fns/constants';
import {sql} from 'kysely';
import {rolesThatCan} from '@hallkeep/contract';
import type {Person} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import {defineLetter, queueMail} from '../outbox/letters';
import {people} from '../people/queries';
import {refused} from '../platform/AppError';
import {isMember} from '../platform/database/filters';
import {enforceLimit} from '../platform/rateLimits';
import type {CallerWrite} from '../platform/scopes';
import {getCallerSide, messages, unreadColumns} from './queries';

const PREVIEW_LENGTH = 140;
const MAX_MEMBER_MESSAGES_PER_HOUR = 60;

export const messageLetter = defineLetter('message', async (tx, messageId) => {
  const {text} = await messages.get(tx, messageId);
  return {
    subject: `A message from ${tx.workspace.name}`,
    paragraphs: [
      text,
      'Replies to this mail are not read. Answer in the app, or contact the office.',
    ],
  };
});

/** Updates the thread first: its row lock keeps message ids in commit order. */
async function appendMessage(tx: CallerWrite, personId: string, text: string) {
  const sender = getCallerSide(tx);
  const unreadColumn = unreadColumns[sender === 'office' ? 'person' : 'office'];
  const summary = {
    lastMessageAt: tx.now,
    lastSender: sender,
    preview: sql<string>`left(${text.replace(/\s+/g, ' ')}, ${PREVIEW_LENGTH})`,
  };
  const thread = await tx.db
    .insertInto('threads')
    .values({
      ...summary,
      workspaceId: tx.workspace.id,
      personId,
      [unreadColumn]: 1,
    })
    .onConflict(conflict =>
      conflict.columns(['workspaceId', 'personId']).doUpdateSet(eb => ({
        ...summary,
        [unreadColumn]: eb(`threads.${unreadColumn}`, '+', 1),
      })),
    )
    .returning(['preview', 'officeUnreadCount'])
    .executeTakeFirstOrThrow();
  const authorId = tx.caller.userId;
  const message = await messages.insert(tx, {personId, sender, authorId, text});
  return {thread, message};
}

async function sendToOffice(tx: CallerWrite, person: Person, text: string) {
  await enforceLimit(
    tx,
    {
      key: `messages ${person.id}`,
      uses: MAX_MEMBER_MESSAGES_PER_HOUR,
      seconds: secondsInHour,
    },
    'You have sent many messages.',
  );
  const {thread, message} = await appendMessage(tx, person.id, text);
  // One alert covers every message until the office reads the thread.
  if (thread.officeUnreadCount === 1) {
    await raiseAlert(tx, {
      kind: 'message',
      entityId: person.id,
      title: `Message from ${person.name}`,
      body: thread.preview,
      to: {roles: rolesThatCan(tx.workspace.module, 'messages:work')},
    });
  }
  return message;
}

async function sendToPerson(tx: CallerWrite, person: Person, text: string) {
  if (person.archived) {
    throw refused(`${person.name} is archived.`);
  }
  const {thread, message} = await appendMessage(tx, person.id, text);
  await raiseAlert(tx, {
    kind: 'message',
    entityId: person.id,
    title: `Message from ${tx.workspace.name}`,
    body: thread.preview,
    to: {personIds: [person.id]},
  });
  if (person.email) {
    await queueMail(tx, messageLetter, [
      {sourceId: message.id, to: person.email},
    ]);
  }
  return message;
}

export async function sendMessage(
  tx: CallerWrite,
  personId: string,
  text: string,
) {
  const person = await people.get(tx, personId);
  tx.announce('messages', [personId]);
  return isMember(tx)
    ? sendToOffice(tx, person, text)
    : sendToPerson(tx, person, text);
}
