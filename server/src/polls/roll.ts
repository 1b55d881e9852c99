import {sql} from 'kysely';
import {getChosenOptions} from '@hallkeep/contract';
import type {Page, Poll, PollVoter, QueryOf, routes} from '@hallkeep/contract';
import {isInArrears} from '../billing/invoiceConditions';
import {isActivePerson} from '../people/queries';
import {amongIds} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {matches, preferSearchIndex} from '../platform/database/search';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {holderName, memberships} from '../workspaces/queries';
import {belongsToPoll, polls} from './queries';

const selectEligibleMemberships = (scope: WorkspaceScope, poll: Poll) =>
  memberships
    .select(scope)
    .clearSelect()
    .where('memberships.status', '=', 'active')
    .where(sql<boolean>`memberships.role = any(${poll.eligibleRoles})`)
    .where(sql<boolean>`(people.id is null or ${isActivePerson})`);

const isExcludedForArrears = (scope: WorkspaceScope, poll: Poll) =>
  poll.paidUpOnly ? isInArrears(scope, 'people.id') : sql.lit<boolean>(false);

/** Snapshots the eligible voters as the poll's roll. */
export async function freezeRoll(tx: Write, poll: Poll) {
  await tx.db
    .insertInto('pollVoters')
    .columns(['workspaceId', 'pollId', 'voterId', 'personId', 'name'])
    .expression(
      selectEligibleMemberships(tx, poll)
        .where(eb => eb.not(isExcludedForArrears(tx, poll)))
        .select([
          'memberships.workspaceId',
          sql`${poll.id}::uuid`.as('pollId'),
          'memberships.userId',
          'memberships.personId',
          sql`coalesce(people.name, ${holderName}, users.email)`.as('name'),
        ]),
    )
    .execute();
}

export async function getVoterIds(scope: WorkspaceScope, pollId: string) {
  const voters = await scope.db
    .selectFrom('pollVoters')
    .select('voterId')
    .where(belongsToPoll(scope, pollId))
    .execute();
  return voters.map(({voterId}) => voterId);
}

export async function countEligibleVoters(scope: WorkspaceScope, poll: Poll) {
  const {totalCount, inArrearsCount} = await selectEligibleMemberships(
    scope,
    poll,
  )
    .select(({fn}) => [
      fn.countAll<number>().as('totalCount'),
      fn
        .countAll<number>()
        .filterWhere(isExcludedForArrears(scope, poll))
        .as('inArrearsCount'),
    ])
    .executeTakeFirstOrThrow();
  return {eligible: totalCount - inArrearsCount, inArrearsCount};
}

async function attachChoices(
  scope: WorkspaceScope,
  poll: Poll,
  voters: PollVoter[],
) {
  const voterIds = voters.map(({id}) => id);
  const ballots = await scope.db
    .selectFrom('ballots')
    .select(['voterId', 'optionIds'])
    .where(belongsToPoll(scope, poll.id))
    .where(amongIds('voterId', voterIds))
    .execute();
  return voters.map(voter => {
    const ballot = ballots.find(({voterId}) => voterId === voter.id);
    const optionIds = ballot?.optionIds ?? null;
    return {...voter, choices: optionIds && getChosenOptions(poll, optionIds)};
  });
}

export async function listPollVoters(
  scope: WorkspaceScope,
  pollId: string,
  query: QueryOf<typeof routes.listPollVoters>,
): Promise<Page<PollVoter>> {
  const poll = await polls.get(scope, pollId);
  const page = await readPage(
    scope.db
      .selectFrom('pollVoters')
      .select(['voterId as id', 'name'])
      .where(belongsToPoll(scope, pollId))
      .where(preferSearchIndex(matches(query.q, 'name'))),
    query,
    {name: 'name', id: 'voterId'},
  );
  if (poll.anonymous || poll.status !== 'closed') {
    return page;
  }
  return {...page, items: await attachChoices(scope, poll, page.items)};
}
