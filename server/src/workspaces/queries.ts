import {sql} from 'kysely';
import {utcOffsetIn} from '@hallkeep/contract';
import {notFound} from '../platform/AppError';
import {recordsIn} from '../platform/database/records';
import type {Scope} from '../platform/scopes';

const selectWhenActive = (column: string) =>
  sql<
    string | null
  >`case when memberships.status = 'active' then ${sql.ref(column)} end`;

export const workspacesOf = ({db}: Scope, userId: string) =>
  db
    .selectFrom('workspaces')
    .innerJoin('memberships', 'memberships.workspaceId', 'workspaces.id')
    .select([
      'workspaces.id',
      'workspaces.version',
      'workspaces.createdAt',
      'name',
      'module',
      'currency',
      'timeZone',
      selectWhenActive('address').as('address'),
      selectWhenActive('paymentInstructions').as('paymentInstructions'),
      'memberships.id as membershipId',
      'role',
      'status',
      'personId',
    ])
    .where('userId', '=', userId);

export const withUtcOffset = <Row extends {timeZone: string}>(
  {now}: Scope,
  row: Row,
) => ({...row, utcOffset: utcOffsetIn(now, row.timeZone)});

export async function getWorkspace(scope: Scope, userId: string, id: string) {
  const row = await workspacesOf(scope, userId)
    .where('workspaces.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('workspace'));
  return withUtcOffset(scope, row);
}

// Inviting an address must not reveal whose it is.
export const holderName = sql<string | null>`case
  when memberships.accepted then users.display_name end`;

export const isTeamMembership = sql<boolean>`memberships.role <> 'member'`;

export const memberships = recordsIn(
  'memberships',
  'team member',
  ({db, workspace}) =>
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .leftJoin('people', join =>
        join
          .onRef('people.workspaceId', '=', 'memberships.workspaceId')
          .onRef('people.id', '=', 'memberships.personId'),
      )
      .selectAll('memberships')
      .select([
        'users.email',
        holderName.as('displayName'),
        'people.name as personName',
      ])
      .where('memberships.workspaceId', '=', workspace.id),
);
