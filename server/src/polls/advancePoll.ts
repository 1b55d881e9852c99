import {sql} from 'kysely';
import {describeOutcome, formatInstant, rolesThatCan} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import {write} from '../platform/database/write';
import {withPreparation} from '../platform/http/handle';
import {theServer} from '../platform/scopes';
import type {Scope, WorkspaceScope, Write} from '../platform/scopes';
import {sha256} from '../platform/secrets';
import {polls} from './queries';
import {createReceiptSecret, deleteReceiptSecret} from './receipts';
import {formatResultFile} from './results';
import {freezeRoll, getVoterIds} from './roll';
import {createTally, finaliseTally} from './tally';

export const hasPassed = ({now}: Pick<Scope, 'now'>, instant: string) =>
  new Date(instant) <= now;

export const isTransitionDue = (now: Date) =>
  sql<boolean>`((status = 'scheduled' and opens_at <= ${now})
    or (status = 'open' and closes_at <= ${now}))`;

async function openPoll(tx: Write, poll: Poll) {
  await freezeRoll(tx, poll);
  await createTally(tx, poll);
  await createReceiptSecret(tx, poll.id);
  const voterIds = await getVoterIds(tx, poll.id);
  if (!hasPassed(tx, poll.closesAt)) {
    await raiseAlert(tx, {
      kind: 'poll_opened',
      entityId: poll.id,
      title: `Vote now: ${poll.question}`,
      body: `Voting closes on ${formatInstant(poll.closesAt, tx.workspace.timeZone)}.`,
      to: {userIds: voterIds},
    });
  }
  tx.announce('polls', 'everyone');
  return polls.update(tx, poll.id, {status: 'open', eligible: voterIds.length});
}

async function closePoll(tx: Write, poll: Poll) {
  const tally = await finaliseTally(tx, poll);
  await deleteReceiptSecret(tx, poll.id);
  const closedPoll = await polls.update(tx, poll.id, {
    status: 'closed',
    resultHash: sha256(formatResultFile(tally)).toString('hex'),
  });
  await raiseAlert(tx, {
    kind: 'poll_closed',
    entityId: poll.id,
    title: `Voting has closed: ${poll.question}`,
    body: describeOutcome(closedPoll),
    to: {
      userIds: await getVoterIds(tx, poll.id),
      roles: rolesThatCan(tx.workspace.module, 'polls:full'),
    },
  });
  tx.announce('polls', 'everyone');
  return closedPoll;
}

/** The only step that opens or closes a poll. Idempotent under the poll's row lock. */
export async function advancePoll(tx: Write, pollId: string) {
  let poll = await polls.lock(tx, pollId);
  if (poll.status === 'scheduled' && hasPassed(tx, poll.opensAt)) {
    poll = await openPoll(tx, poll);
  }
  if (poll.status === 'open' && hasPassed(tx, poll.closesAt)) {
    poll = await closePoll(tx, poll);
  }
  return poll;
}

/**
 * Advances each due poll in a transaction of its own, with the server as actor.
 * Call it outside any transaction: nested ones can exhaust the connection pool.
 */
export async function advanceDuePolls(scope: WorkspaceScope) {
  const {db, now, services, workspace} = scope;
  const duePolls = await db
    .selectFrom('polls')
    .select('id')
    .where('workspaceId', '=', workspace.id)
    .where(isTransitionDue(now))
    .execute();
  for (const {id} of duePolls) {
    await write(services, workspace, theServer, tx => advancePoll(tx, id));
  }
}

/** Makes a route see polls as of the clock, whether or not the job has run. */
export const withDuePollsAdvanced = withPreparation(advanceDuePolls);
