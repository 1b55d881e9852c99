import type {TestContext} from 'yup';
import {roles} from '../access';
import {W, changesTo, field, filter, is, listQuery, pageOf} from '../wire';
import type {RouteTable} from '../wire';
import {
  ballotReceiptRecord,
  memberWithoutAccountRecord,
  pollDetailRecord,
  pollRecord,
  pollResultsRecord,
  pollStatuses,
  pollVoterRecord,
  rollPreviewRecord,
} from './records';

export const MAX_POLL_OPTIONS = 50;

// Yup runs these tests even when a sibling or an item is missing or mistyped.

function hasDistinctLabels(options: ({label?: unknown} | null)[] = []) {
  const labels = options.flatMap(option =>
    typeof option?.label === 'string' ? option.label.toLowerCase() : [],
  );
  return new Set(labels).size === labels.length;
}

function isAfterOpening(closesAt: string | undefined, {parent}: TestContext) {
  const durationMs = Date.parse(closesAt ?? '') - Date.parse(parent.opensAt);
  return Number.isNaN(durationMs) || durationMs > 0;
}

const hasEnoughOptions = (seats: number | undefined, {parent}: TestContext) =>
  !seats || !Array.isArray(parent.options) || seats <= parent.options.length;

const pollFields = {
  question: field.text(300),
  description: field.text(5000).notRequired(),
  options: field
    .listOf(field.shape({label: field.text(120)}), MAX_POLL_OPTIONS)
    .min(2, 'Add at least two options.')
    .test('distinct', 'Two options have the same name.', hasDistinctLabels),
  opensAt: field.instant,
  closesAt: field.instant.test(
    'afterOpening',
    'Voting must close after it opens.',
    isAfterOpening,
  ),
  anonymous: field.flag,
  eligibleRoles: field
    .listOf(field.oneOf(roles), roles.length)
    .min(1, 'Choose at least one role.'),
  seats: field
    .integer(1, MAX_POLL_OPTIONS)
    .optional()
    .test('options', 'There are more seats than options.', hasEnoughOptions),
  quorumPercent: field.integer(1, 100).notRequired(),
  paidUpOnly: field.flag.optional(),
  meetingId: field.id.notRequired(),
};

export const pollRoutes = {
  listPolls: {
    method: 'GET',
    path: `${W}/polls`,
    summary: 'List polls, latest closing time first',
    access: 'polls:readOwn',
    topics: ['polls'],
    query: listQuery({
      status: filter.oneOf(pollStatuses),
      archived: filter.flag,
      meetingId: filter.id,
    }),
    reply: pageOf(pollRecord),
  },
  getPoll: {
    method: 'GET',
    path: `${W}/polls/:id`,
    summary: 'Read a poll and your own ballot',
    access: 'polls:readOwn',
    topics: ['polls'],
    reply: pollDetailRecord,
  },
  createPoll: {
    method: 'POST',
    path: `${W}/polls`,
    summary: 'Draft a poll',
    access: 'polls:full',
    topics: ['polls'],
    body: field.shape(pollFields),
    reply: pollRecord,
  },
  updatePoll: {
    method: 'PATCH',
    path: `${W}/polls/:id`,
    summary: 'Change a poll; after draft, only `meetingId` and `archived`',
    access: 'polls:full',
    topics: ['polls'],
    body: changesTo({...pollFields, archived: field.flag}),
    reply: pollRecord,
  },
  deletePoll: {
    method: 'DELETE',
    path: `${W}/polls/:id`,
    summary: 'Delete a draft poll',
    access: 'polls:full',
    topics: ['polls'],
  },
  schedulePoll: {
    method: 'POST',
    path: `${W}/polls/:id/schedule`,
    summary: 'Schedule a poll; a past `opensAt` opens it at once',
    access: 'polls:full',
    topics: ['polls'],
    body: field.shape({version: field.version.optional()}),
    reply: pollRecord.shape({
      /** The first page of `listMembersWithoutAccount`. */
      withoutAccount: is.listOf(memberWithoutAccountRecord),
      withoutAccountCount: is.integer,
    }),
  },
  unschedulePoll: {
    method: 'POST',
    path: `${W}/polls/:id/unschedule`,
    summary: 'Return a poll to draft before it opens',
    access: 'polls:full',
    topics: ['polls'],
    reply: pollRecord,
  },
  getRollPreview: {
    method: 'GET',
    path: `${W}/polls/:id/roll-preview`,
    summary: 'Count who could vote if a poll opened now',
    access: 'polls:read',
    topics: ['polls', 'people', 'memberships', 'invoices'],
    reply: rollPreviewRecord,
  },
  listMembersWithoutAccount: {
    method: 'GET',
    path: `${W}/polls/:id/members-without-account`,
    summary: 'List the members who need an account to vote in a poll',
    access: 'polls:read',
    topics: ['people', 'memberships'],
    query: listQuery({}),
    reply: pageOf(memberWithoutAccountRecord),
  },
  listPollVoters: {
    method: 'GET',
    path: `${W}/polls/:id/voters`,
    summary: 'List the roll; a closed, named poll includes each choice',
    access: 'polls:read',
    topics: ['polls'],
    query: listQuery({}),
    reply: pageOf(pollVoterRecord),
  },
  castBallot: {
    method: 'POST',
    path: `${W}/polls/:id/ballots`,
    summary: 'Vote in a poll; empty `optionIds` abstains',
    // Admits every role of an organisation, because the roll decides who votes.
    access: 'polls:readOwn',
    topics: ['polls'],
    body: field.shape({optionIds: field.listOf(field.id, MAX_POLL_OPTIONS)}),
    secretBody: true,
    reply: ballotReceiptRecord,
  },
  getPollResults: {
    method: 'GET',
    path: `${W}/polls/:id/results`,
    summary: 'Read the turnout, and after close the counts and receipts',
    access: 'polls:readOwn',
    topics: ['polls'],
    reply: pollResultsRecord,
  },
  downloadPollResult: {
    method: 'GET',
    path: `${W}/polls/:id/result.txt`,
    summary: 'Download the file whose SHA-256 is `resultHash`',
    access: 'polls:readOwn',
    reply: 'text/plain',
  },
} as const satisfies RouteTable;
