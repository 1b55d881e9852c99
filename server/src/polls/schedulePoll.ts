import {MAX_PAGE_SIZE} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import {enqueue} from '../platform/jobs/defineJob';
import type {Write} from '../platform/scopes';
import {advancePoll, hasPassed} from './advancePoll';
import {advancePollsJob} from './jobs';
import {
  countMembersWithoutAccount,
  listMembersWithoutAccount,
} from './membersWithoutAccount';
import {polls} from './queries';

async function enqueueTransition(tx: Write, instant: string) {
  const delaySeconds = (Date.parse(instant) - tx.now.getTime()) / 1000;
  if (delaySeconds > 0) {
    const payload = {workspaceId: tx.workspace.id};
    await enqueue(tx, advancePollsJob, [payload], delaySeconds);
  }
}

export async function schedulePoll(tx: Write, id: string, version?: number) {
  const draft = await polls.lock(tx, id, version);
  if (draft.status !== 'draft') {
    throw refused(`This poll is already ${draft.status}.`);
  }
  if (hasPassed(tx, draft.closesAt)) {
    throw refused(
      'The closing time has passed. Choose a later one.',
      'closesAt',
    );
  }
  await polls.update(tx, id, {status: 'scheduled'});
  await enqueueTransition(tx, draft.opensAt);
  await enqueueTransition(tx, draft.closesAt);
  tx.announce('polls', 'everyone');

  const poll = await advancePoll(tx, id);
  const {items} = await listMembersWithoutAccount(tx, poll, {
    limit: MAX_PAGE_SIZE,
  });
  return {
    ...poll,
    withoutAccount: items,
    withoutAccountCount: await countMembersWithoutAccount(tx, poll),
  };
}

export async function unschedulePoll(tx: Write, id: string) {
  const poll = await polls.lock(tx, id);
  if (poll.status !== 'scheduled') {
    throw refused('Only a poll that is waiting to open can return to draft.');
  }
  tx.announce('polls', 'everyone');
  return polls.update(tx, id, {status: 'draft'});
}
