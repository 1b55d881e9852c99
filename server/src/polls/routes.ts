import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {attachment} from '../platform/http/rawReply';
import {withDuePollsAdvanced} from './advancePoll';
import {castBallot} from './castBallot';
import {advancePollsJob, findDuePollsJob} from './jobs';
import {
  countMembersWithoutAccount,
  listMembersWithoutAccount,
} from './membersWithoutAccount';
import {getPollDetail, listPolls, polls} from './queries';
import {getPollResults, getResultFile} from './results';
import {countEligibleVoters, listPollVoters} from './roll';
import {createPoll, deletePoll, updatePoll} from './savePoll';
import {schedulePoll, unschedulePoll} from './schedulePoll';

const handlers = [
  handle(routes.listPolls, (scope, {query}) => listPolls(scope, query)),

  handle(routes.getPoll, (scope, {id}) => getPollDetail(scope, id)),

  handle(routes.createPoll, (tx, {body}) => createPoll(tx, body)),

  handle(routes.updatePoll, (tx, {id, body}) => updatePoll(tx, id, body)),

  handle(routes.deletePoll, (tx, {id}) => deletePoll(tx, id)),

  handle(routes.schedulePoll, (tx, {id, body}) =>
    schedulePoll(tx, id, body.version),
  ),

  handle(routes.unschedulePoll, (tx, {id}) => unschedulePoll(tx, id)),

  handle(routes.getRollPreview, async (scope, {id}) => {
    const poll = await polls.get(scope, id);
    const [voterCounts, withoutAccountCount] = await Promise.all([
      countEligibleVoters(scope, poll),
      countMembersWithoutAccount(scope, poll),
    ]);
    return {...voterCounts, withoutAccountCount};
  }),

  handle(routes.listMembersWithoutAccount, async (scope, {id, query}) =>
    listMembersWithoutAccount(scope, await polls.get(scope, id), query),
  ),

  handle(routes.listPollVoters, (scope, {id, query}) =>
    listPollVoters(scope, id, query),
  ),

  handle(routes.castBallot, (tx, {id, body}) =>
    castBallot(tx, id, body.optionIds),
  ),

  handle(routes.getPollResults, (scope, {id}) => getPollResults(scope, id)),

  handle(routes.downloadPollResult, async (scope, {id}) =>
    attachment('poll-result.txt', await getResultFile(scope, id)),
  ),
];

export const pollsDomain: Domain = {
  jobs: [advancePollsJob, findDuePollsJob],
  constraints: {
    one_ballot_per_voter: {message: 'You have already voted in this poll.'},
    archived_poll_is_closed: {message: 'Only a closed poll can be archived.'},
  },
  handlers: handlers.map(withDuePollsAdvanced),
};
