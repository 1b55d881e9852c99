import {addMinutes} from 'date-fns/addMinutes';
import {rolesIn} from '@hallkeep/contract';
import {
  buildPollBody,
  createDraftPoll,
  createScheduledPoll,
  expirePoll,
} from '../support/polls';

const createOpenPoll = office =>
  createScheduledPoll(office, {eligibleRoles: rolesIn.org});

const buildDraftRequest = async office => ({
  id: (await createDraftPoll(office)).id,
});

const buildOpenPollRequest = async office => ({
  id: (await createOpenPoll(office)).id,
});

async function buildClosedPollRequest(office) {
  const poll = await createOpenPoll(office);
  await expirePoll(office.server, poll);
  const {id} = await office.owner.get(`/polls/${poll.id}`);
  return {id};
}

export const deletePoll = buildDraftRequest;
export const schedulePoll = buildDraftRequest;
export const getRollPreview = buildDraftRequest;
export const listMembersWithoutAccount = buildDraftRequest;
export const getPoll = buildOpenPollRequest;
export const listPollVoters = buildOpenPollRequest;
export const getPollResults = buildClosedPollRequest;
export const downloadPollResult = buildClosedPollRequest;

export const listPolls = () => ({query: {q: 'boat'}});

export const createPoll = office => ({body: buildPollBody(office)});

export const updatePoll = async office => ({
  ...(await buildDraftRequest(office)),
  body: {version: 1, question: 'Buy two new boats?', quorumPercent: 25},
});

export async function unschedulePoll(office) {
  const opensAt = addMinutes(office.server.clock.now(), 5).toISOString();
  const {id} = await createScheduledPoll(office, {opensAt});
  return {id};
}

export async function castBallot(office) {
  const {id, options} = await createOpenPoll(office);
  return {id, body: {optionIds: [options[0].id]}};
}
