import {countOf, getChosenOptions} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {logEvent} from '../audit/logEvent';
import {
  invalidField,
  notFound,
  notPermitted,
  refused,
} from '../platform/AppError';
import type {CallerWrite} from '../platform/scopes';
import {hasPassed} from './advancePoll';
import {belongsToPoll, isCallerOnRoll} from './queries';
import {computeReceipt} from './receipts';
import {createVotingClosedError, incrementTally} from './tally';

const getVotingState = (tx: CallerWrite, pollId: string) =>
  tx.db
    .selectFrom('polls')
    .select(['id', 'status', 'closesAt', 'options', 'seats', 'anonymous'])
    .select(eb => [
      isCallerOnRoll(tx).as('isOnRoll'),
      eb
        .selectFrom('pollSecrets')
        .select('encryptedSecret')
        .where(belongsToPoll(tx, pollId))
        .as('encryptedSecret'),
    ])
    .where(eb => eb.and({workspaceId: tx.workspace.id, id: pollId}))
    .executeTakeFirstOrThrow(() => notFound('poll'));

function validateChoice(
  poll: Pick<Poll, 'options' | 'seats'>,
  optionIds: string[],
) {
  if (getChosenOptions(poll, optionIds).length !== optionIds.length) {
    throw invalidField(
      'optionIds',
      'Choose from this poll’s options, each at most once.',
    );
  }
  if (optionIds.length > poll.seats) {
    throw invalidField(
      'optionIds',
      `Choose at most ${countOf(poll.seats, 'option')}.`,
    );
  }
}

export async function castBallot(
  tx: CallerWrite,
  pollId: string,
  optionIds: string[],
) {
  const poll = await getVotingState(tx, pollId);
  if (poll.status === 'draft' || poll.status === 'scheduled') {
    throw refused('Voting has not opened yet.');
  }
  if (!poll.encryptedSecret || hasPassed(tx, poll.closesAt)) {
    throw createVotingClosedError();
  }
  if (!poll.isOnRoll) {
    throw notPermitted();
  }
  validateChoice(poll, optionIds);

  const castAt = tx.now.toISOString();
  const ballot = {pollId, voterId: tx.caller.userId, castAt};
  const {id, receipt} = await tx.db
    .insertInto('ballots')
    .values({
      ...ballot,
      workspaceId: tx.workspace.id,
      personId: tx.caller.personId,
      optionIds: poll.anonymous ? null : optionIds,
      receipt: computeReceipt(tx, {...ballot, optionIds}, poll.encryptedSecret),
    })
    .returning(['id', 'receipt'])
    .executeTakeFirstOrThrow();
  await logEvent(tx, {
    action: 'create',
    entity: 'ballots',
    entityId: id,
    details: {pollId},
  });
  // Last, because every ballot of the poll queues on the tally's row lock.
  await incrementTally(tx, poll, optionIds);
  return {receipt, castAt};
}
