import {subDays} from 'date-fns/subDays';
import {sql} from 'kysely';
import type {
  DocumentStatus,
  Meeting,
  QueryOf,
  routes,
} from '@hallkeep/contract';
import {
  always,
  duringDays,
  equals,
  isMember,
} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';

const MINUTES_REMINDER_DAYS = 90;

/** A column of the meeting's minutes document; null for members. */
const selectFromMinutes = <Value>(
  scope: WorkspaceScope,
  column: 'd.id' | 'd.status',
) =>
  sql<Value | null>`(select ${sql.ref(column)}
    from minutes_documents link
    join documents d on d.workspace_id = link.workspace_id and d.id = link.document_id
    where link.workspace_id = meetings.workspace_id and link.meeting_id = meetings.id
      and ${sql.lit(!isMember(scope))})`;

const selectMinutesStatus = (scope: WorkspaceScope) =>
  selectFromMinutes<DocumentStatus>(scope, 'd.status');

const isVisibleToCaller = (scope: WorkspaceScope) =>
  isMember(scope)
    ? sql<boolean>`(meetings.kind = 'general' or meetings.minutes_published)`
    : always;

const areMinutesVisible = (scope: WorkspaceScope) =>
  isMember(scope) ? sql<boolean>`minutes_published` : always;

export const isUpcoming = (scope: WorkspaceScope) =>
  duringDays(scope, 'startsAt', {from: scope.today});

/** A recent meeting whose minutes have not been sent for signing. */
export const isAwaitingMinutes = (scope: WorkspaceScope) =>
  sql<boolean>`(
    starts_at between ${subDays(scope.now, MINUTES_REMINDER_DAYS)} and ${scope.now}
    and coalesce(${selectMinutesStatus(scope)}, 'drafted') in ('drafted', 'cancelled'))`;

/** The title of the meeting whose id is in `meetingColumn`, if the caller can read it. */
export const selectMeetingTitle = (
  scope: WorkspaceScope,
  meetingColumn: string,
) =>
  sql<string | null>`(select meetings.title from meetings
    where meetings.workspace_id = ${scope.workspace.id}
      and meetings.id = ${sql.ref(meetingColumn)} and ${isVisibleToCaller(scope)})`;

const selectSummaries = (scope: WorkspaceScope) =>
  scope.db
    .selectFrom('meetings')
    .select([
      'id',
      'workspaceId',
      'version',
      'createdAt',
      'title',
      'kind',
      'startsAt',
      'venue',
      'archived',
      'minutesPublished',
      selectMinutesStatus(scope).as('minutesStatus'),
    ])
    .where('workspaceId', '=', scope.workspace.id)
    .where(isVisibleToCaller(scope));

export const meetings = recordsIn('meetings', 'meeting', scope => {
  const isVisible = areMinutesVisible(scope);
  const notes = sql<Meeting['notes']>`case when ${isVisible} then notes end`;
  const resolutions = sql<Meeting['resolutions']>`
    case when ${isVisible} then resolutions else '[]' end`;
  const attendeeCount = sql<number>`(select count(*) from meeting_attendees a
    where a.workspace_id = meetings.workspace_id and a.meeting_id = meetings.id)`;
  return selectSummaries(scope).select([
    'agenda',
    'quorum',
    notes.as('notes'),
    resolutions.as('resolutions'),
    attendeeCount.as('attendeeCount'),
    selectFromMinutes<string>(scope, 'd.id').as('minutesDocumentId'),
  ]);
});

export const listMeetings = (
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listMeetings>,
) =>
  readPage(
    selectSummaries(scope)
      .where(equals('archived', query.archived ?? false))
      .where(equals(isUpcoming(scope), query.upcoming))
      .where(equals(isAwaitingMinutes(scope), query.awaitingMinutes))
      .where(matches(query.q, 'title', 'venue')),
    query,
    {startsAt: 'startsAt', id: 'id'},
    query.upcoming ? 'asc' : 'desc',
  );
