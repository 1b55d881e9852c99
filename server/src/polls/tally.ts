import type {Poll} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {belongsToPoll} from './queries';

// The running counts are one counter per option, in option order, followed by
// one for abstentions.

const KEY_PURPOSE = 'poll tally';
// A fixed width keeps the ciphertext's length independent of the counts.
const COUNTER_DIGITS = 10;

type TalliedPoll = Pick<Poll, 'id' | 'options'>;

export const createVotingClosedError = () => refused('Voting has closed.');

function encryptCounters({services}: Write, counters: number[]) {
  const text = counters
    .map(counter => String(counter).padStart(COUNTER_DIGITS, '0'))
    .join(',');
  return services.secrets.encrypt(KEY_PURPOSE, Buffer.from(text));
}

/** Serialises ballots with each other and with the close, until commit. */
async function lockCounters(tx: Write, pollId: string) {
  const {encryptedCounts} = await tx.db
    .selectFrom('pollTallies')
    .select('encryptedCounts')
    .where(belongsToPoll(tx, pollId))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (!encryptedCounts) {
    throw createVotingClosedError();
  }
  const plaintext = tx.services.secrets.decrypt(KEY_PURPOSE, encryptedCounts);
  return plaintext.toString().split(',').map(Number);
}

export async function createTally(tx: Write, poll: TalliedPoll) {
  const counters = new Array<number>(poll.options.length + 1).fill(0);
  await tx.db
    .insertInto('pollTallies')
    .values({
      workspaceId: tx.workspace.id,
      pollId: poll.id,
      encryptedCounts: encryptCounters(tx, counters),
    })
    .execute();
}

/** Counts one ballot. Throws if the poll closed while this waited for the lock. */
export async function incrementTally(
  tx: Write,
  poll: TalliedPoll,
  optionIds: string[],
) {
  const shouldIncrement = [
    ...poll.options.map(({id}) => optionIds.includes(id)),
    optionIds.length === 0,
  ];
  const counters = (await lockCounters(tx, poll.id)).map((counter, index) =>
    shouldIncrement[index] ? counter + 1 : counter,
  );
  await tx.db
    .updateTable('pollTallies')
    .set(eb => ({
      voted: eb('voted', '+', 1),
      encryptedCounts: encryptCounters(tx, counters),
    }))
    .where(belongsToPoll(tx, poll.id))
    .execute();
}

/** Replaces the encrypted counters with the final counts and sorted receipts. */
export async function finaliseTally(tx: Write, poll: TalliedPoll) {
  const counters = await lockCounters(tx, poll.id);
  // Read after taking the lock, so these are exactly the ballots in `counters`.
  const ballots = await tx.db
    .selectFrom('ballots')
    .select('receipt')
    .where(belongsToPoll(tx, poll.id))
    .execute();
  const receipts = ballots.map(({receipt}) => receipt).sort();
  const counts = poll.options.map(({id}, index) => ({
    optionId: id,
    count: counters[index]!,
  }));
  await tx.db
    .updateTable('pollTallies')
    .set({
      encryptedCounts: null,
      counts: JSON.stringify(counts),
      abstained: counters.at(-1),
      receipts,
    })
    .where(belongsToPoll(tx, poll.id))
    .execute();
  return {receipts, counts};
}
