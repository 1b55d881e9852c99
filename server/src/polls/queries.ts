import {sql} from 'kysely';
import type {PollDetail, QueryOf, routes} from '@hallkeep/contract';
import {selectMeetingTitle} from '../meetings/queries';
import {always, equals, hasRowIn, isMember} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {CallerScope, WorkspaceScope} from '../platform/scopes';

/** Matches the rows of one poll in a table keyed by `(workspace_id, poll_id)`. */
export const belongsToPoll = ({workspace}: WorkspaceScope, pollId: string) =>
  sql<boolean>`(workspace_id = ${workspace.id} and poll_id = ${pollId})`;

const hasCallerRow = (scope: WorkspaceScope, table: 'pollVoters' | 'ballots') =>
  hasRowIn(sql`${sql.table(table)} own
    where own.workspace_id = polls.workspace_id and own.poll_id = polls.id
      and own.voter_id = ${scope.caller?.userId ?? null}`);

export const isCallerOnRoll = (scope: WorkspaceScope) =>
  hasCallerRow(scope, 'pollVoters');

export const hasCallerVoted = (scope: WorkspaceScope) =>
  hasCallerRow(scope, 'ballots');

const isVisibleToCaller = (scope: WorkspaceScope) =>
  isMember(scope)
    ? sql<boolean>`(polls.status <> 'draft'
        and ('member' = any(polls.eligible_roles) or ${isCallerOnRoll(scope)}))`
    : always;

export const polls = recordsIn('polls', 'poll', scope =>
  scope.db
    .selectFrom('polls')
    .leftJoin('pollTallies', join =>
      join
        .onRef('pollTallies.workspaceId', '=', 'polls.workspaceId')
        .onRef('pollTallies.pollId', '=', 'polls.id'),
    )
    .selectAll('polls')
    .select([
      'pollTallies.counts',
      'pollTallies.abstained',
      sql<number>`coalesce(poll_tallies.voted, 0)`.as('voted'),
      selectMeetingTitle(scope, 'polls.meetingId').as('meetingTitle'),
      isCallerOnRoll(scope).as('isOnRoll'),
      hasCallerVoted(scope).as('hasVoted'),
    ])
    .where('polls.workspaceId', '=', scope.workspace.id)
    .where(isVisibleToCaller(scope)),
);

export function listPolls(
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listPolls>,
) {
  // A meeting lists its archived polls too, because its minutes include them.
  const defaultArchived = query.meetingId ? undefined : false;
  return readPage(
    polls
      .select(scope)
      .where(equals('archived', query.archived ?? defaultArchived))
      .where(equals('status', query.status))
      .where(equals('meetingId', query.meetingId))
      .where(matches(query.q, 'question')),
    query,
    {closesAt: 'closesAt', id: 'polls.id'},
    'desc',
  );
}

export async function getPollDetail(
  scope: CallerScope,
  pollId: string,
): Promise<PollDetail> {
  const poll = await polls.get(scope, pollId);
  const ownBallot = await scope.db
    .selectFrom('ballots')
    .select([
      'receipt',
      'castAt',
      'optionIds',
      sql<boolean>`exists (select from poll_tallies
        where ${belongsToPoll(scope, pollId)}
          and ballots.receipt = any(receipts))`.as('isCounted'),
    ])
    .where(belongsToPoll(scope, pollId))
    .where('voterId', '=', scope.caller.userId)
    .executeTakeFirst();
  return {...poll, ownBallot: ownBallot ?? null};
}
