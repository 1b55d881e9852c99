import {addMinutes} from 'date-fns/addMinutes';

export const POLL_DURATION_MINUTES = 10;

export const buildOptions = (...labels) => labels.map(label => ({label}));

/** An anonymous yes/no poll for members, open from the server's current time. */
export function buildPollBody({server}, fields) {
  const now = server.clock.now();
  return {
    question: 'Buy a new boat?',
    options: buildOptions('Yes', 'No'),
    opensAt: now.toISOString(),
    closesAt: addMinutes(now, POLL_DURATION_MINUTES).toISOString(),
    anonymous: true,
    eligibleRoles: ['member'],
    ...fields,
  };
}

export const createDraftPoll = (office, fields) =>
  office.owner.post('/polls', buildPollBody(office, fields));

export async function createScheduledPoll(office, fields) {
  const {id} = await createDraftPoll(office, fields);
  return office.owner.post(`/polls/${id}/schedule`);
}

/** Votes for the options at the given indexes; none abstains. */
export const castBallot = (voter, poll, ...optionIndexes) =>
  voter.post(`/polls/${poll.id}/ballots`, {
    optionIds: optionIndexes.map(index => poll.options[index].id),
  });

/** Moves a poll's times into the past, for tests that cannot move the clock. */
export const expirePoll = (server, poll) =>
  server.sql(
    'update polls set opens_at = $1, closes_at = $2 where id = $3',
    addMinutes(server.clock.now(), -POLL_DURATION_MINUTES),
    server.clock.now(),
    poll.id,
  );
