import {sql} from 'kysely';
import {rolesThatCan} from '@hallkeep/contract';
import type {IncidentSummary, QueryOf, routes} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {selectImageUrl} from '../images/queries';
import {personName} from '../people/queries';
import {
  equals,
  isMember,
  matches,
  ownedByCaller,
  referencesMatchingRow,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import type {WorkspaceScope} from '../platform/scopes';
import {unitLabel} from '../units/queries';

export const isUnresolved = sql<boolean>`resolved_at is null`;

function selectUserName(scope: WorkspaceScope, userColumn: string) {
  // The name can fall back to an e-mail address, which members must not see.
  if (isMember(scope)) {
    return sql<string | null>`null`;
  }
  return sql<string | null>`coalesce(
    (select ${personName(scope, 'm.personId')} from memberships m
      where m.workspace_id = ${scope.workspace.id} and m.user_id = ${sql.ref(userColumn)}),
    ${userName(userColumn)})`;
}

const selectPhotoUrls = (scope: WorkspaceScope) => sql<string[]>`array(
  select ${selectImageUrl(scope, 'photo.fileId')} from incident_photos photo
  where photo.workspace_id = incidents.workspace_id and photo.incident_id = incidents.id
  order by photo.position)`;

export const incidents = recordsIn('incidents', 'incident', scope =>
  scope.db
    .selectFrom('incidents')
    .selectAll()
    .select([
      selectPhotoUrls(scope).as('photoUrls'),
      selectUserName(scope, 'incidents.reporterId').as('reporterName'),
      selectUserName(scope, 'incidents.assigneeId').as('assigneeName'),
      personName(scope, 'incidents.personId').as('personName'),
      unitLabel(scope, 'incidents.unitId').as('unitLabel'),
    ])
    .where('workspaceId', '=', scope.workspace.id)
    .where(ownedByCaller(scope, 'personId')),
);

export const incidentComments = recordsIn(
  'incidentComments',
  'comment',
  scope =>
    scope.db
      .selectFrom('incidentComments')
      .selectAll()
      .select([
        'createdAt as at',
        selectUserName(scope, 'incidentComments.byUserId').as('byName'),
      ])
      .where('workspaceId', '=', scope.workspace.id)
      .$if(isMember(scope), all => all.where('visibleToResident', '=', true)),
);

export async function includeComments(
  scope: WorkspaceScope,
  incident: IncidentSummary,
) {
  const comments = await incidentComments
    .select(scope)
    .where('incidentId', '=', incident.id)
    .orderBy('id')
    .execute();
  return {...incident, comments};
}

export const listIncidents = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listIncidents>,
) =>
  readPage(
    incidents
      .select(scope)
      .where(equals('status', query.status))
      .where(equals(isUnresolved, query.unresolved))
      .where(equals('assigneeId', query.assigneeId))
      .where(equals('personId', query.personId))
      .where(equals('unitId', query.unitId))
      .$if(query.q !== undefined, all =>
        all.where(eb =>
          eb.or([
            matches(query.q, 'title', 'description', sql`'#' || number::text`),
            referencesMatchingRow(
              scope,
              'unitId',
              'units',
              matches(query.q, 'label'),
            ),
          ]),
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
