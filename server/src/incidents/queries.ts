import {sql} from 'kysely';
import {LISTED_COMMENT_COUNT, rolesThatCan} from '@hallkeep/contract';
import type {IncidentComment, QueryOf, routes} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {selectImageUrl} from '../images/queries';
import {personName} from '../people/queries';
import {buildLinkedSearch} from '../platform/database/buildLinkedSearch';
import {
  equals,
  hideFromMembers,
  isMember,
  ownedByCaller,
  selectIds,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {matchesUnit, unitLabel} from '../units/queries';

// Bounds the size of an incident, whose reply contains all its comments.
export const MAX_COMMENTS = 200;

export const isUnresolved = sql<boolean>`resolved_at is null`;

// The name can fall back to an e-mail address, which members must not see.
const selectUserName = (scope: WorkspaceScope, userColumn: string) =>
  hideFromMembers<string>(
    scope,
    sql`coalesce(
      (select ${personName(scope, 'm.personId')} from memberships m
        where m.workspace_id = ${scope.workspace.id} and m.user_id = ${sql.ref(userColumn)}),
      ${userName(userColumn)})`,
  );

const selectPhotoUrls = (scope: WorkspaceScope) => sql<string[]>`array(
  select ${selectImageUrl(scope, 'photo.fileId')} from incident_photos photo
  where photo.workspace_id = incidents.workspace_id and photo.incident_id = incidents.id
  order by photo.position)`;

// Formatted in SQL, because the driver does not parse a timestamp inside JSON.
const commentTime = sql<string>`to_char(incident_comments.created_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const incidentComments = recordsIn(
  'incidentComments',
  'comment',
  scope =>
    scope.db
      .selectFrom('incidentComments')
      .select([
        'id',
        'version',
        'byUserId',
        'text',
        'visibleToResident',
        commentTime.as('createdAt'),
        commentTime.as('at'),
        selectUserName(scope, 'incidentComments.byUserId').as('byName'),
      ])
      .where('workspaceId', '=', scope.workspace.id)
      .$if(isMember(scope), all => all.where('visibleToResident', '=', true)),
);

function selectComments(scope: WorkspaceScope, limit: number) {
  const latestComments = incidentComments
    .select(scope)
    .where('incidentId', '=', sql.ref<string>('incidents.id'))
    .orderBy('id', 'desc')
    .limit(sql.lit(limit));
  return sql<IncidentComment[]>`(
    select coalesce(json_agg(latest order by id), '[]') from ${latestComments} latest)`;
}

const selectIncidents = (scope: WorkspaceScope, commentLimit: number) =>
  scope.db
    .selectFrom('incidents')
    .selectAll()
    .select([
      selectPhotoUrls(scope).as('photoUrls'),
      selectComments(scope, commentLimit).as('comments'),
      selectUserName(scope, 'incidents.reporterId').as('reporterName'),
      selectUserName(scope, 'incidents.assigneeId').as('assigneeName'),
      personName(scope, 'incidents.personId').as('personName'),
      unitLabel(scope, 'incidents.unitId').as('unitLabel'),
    ])
    .where('workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'personId'));

export const incidents = recordsIn('incidents', 'incident', scope =>
  selectIncidents(scope, MAX_COMMENTS),
);

export const listIncidents = async (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listIncidents>,
) =>
  readPage(
    selectIncidents(scope, LISTED_COMMENT_COUNT)
      .where(equals('status', query.status))
      .where(equals(isUnresolved, query.unresolved))
      .where(equals('assigneeId', query.assigneeId))
      .where(equals('personId', query.personId))
      .where(equals('unitId', query.unitId))
      .where(
        await buildLinkedSearch(
          scope,
          query.q,
          'incidents.searchText',
          search => ({unitId: selectIds(scope, 'units', matchesUnit(search))}),
        ),
      ),
    query,
    {number: 'number'},
    'desc',
  );

const assigneeName = userName('memberships.userId').$notNull();

/** The active users whose role can work on incidents. */
export const selectAssignees = ({db, workspace}: WorkspaceScope) =>
  db
    .selectFrom('memberships')
    .select(['userId as id', 'role', assigneeName.as('name')])
    .where('workspaceId', '=', workspace.id)
    .where('status', '=', 'active')
    // Inviting an address must not reveal its user's name.
    .where('accepted', '=', true)
    .where('role', 'in', rolesThatCan(workspace.module, 'incidents:work'));

export const listAssignees = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listIncidentAssignees>,
) =>
  readPage(
    selectAssignees(scope).where(matches(query.q, assigneeName)),
    query,
    {name: assigneeName, id: 'userId'},
  );
