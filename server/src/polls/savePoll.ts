import {randomUUID} from 'node:crypto';
import {check, routes} from '@hallkeep/contract';
import type {BodyOf, Poll} from '@hallkeep/contract';
import {lockEditableMeeting} from '../meetings/saveMeeting';
import {invalid, refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {polls} from './queries';

type PollBody = BodyOf<typeof routes.createPoll>;

const serialiseOptions = (options: PollBody['options']) =>
  JSON.stringify(options.map(({label}) => ({id: randomUUID(), label})));

function requireDraft({status}: Poll) {
  if (status !== 'draft') {
    throw refused(`This poll is ${status}, and only a draft can be changed.`);
  }
}

/** A poll cannot join or leave a meeting whose minutes are prepared. */
async function requireEditableMeeting(tx: Write, meetingId?: string | null) {
  if (meetingId) {
    await lockEditableMeeting(tx, meetingId);
  }
}

export async function createPoll(tx: Write, body: PollBody) {
  await requireEditableMeeting(tx, body.meetingId);
  return polls.insert(tx, {...body, options: serialiseOptions(body.options)});
}

export async function updatePoll(
  tx: Write,
  id: string,
  {version, archived, meetingId, ...content}: BodyOf<typeof routes.updatePoll>,
) {
  const poll = await polls.lock(tx, id, version);
  if (Object.keys(content).length > 0) {
    requireDraft(poll);
    // Cross-field rules apply to the merged poll, not only to the fields sent.
    const {fields} = check(routes.createPoll.body, {...poll, ...content});
    if (fields) {
      throw invalid(fields);
    }
  }
  if (meetingId !== undefined) {
    await requireEditableMeeting(tx, poll.meetingId);
    await requireEditableMeeting(tx, meetingId);
  }
  return polls.update(tx, id, {
    ...content,
    archived,
    meetingId,
    options: content.options && serialiseOptions(content.options),
  });
}

export async function deletePoll(tx: Write, id: string) {
  requireDraft(await polls.lock(tx, id));
  await polls.remove(tx, id);
}
