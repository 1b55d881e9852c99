import {sql} from 'kysely';
import type {BodyOf, QueryOf, routes} from '@hallkeep/contract';
import {isActivePerson, personMatches} from '../people/queries';
import {refused} from '../platform/AppError';
import {always, amongIds, equals} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {meetings} from './queries';
import {lockEditableMeeting} from './saveMeeting';

const isPresent = ({workspace}: WorkspaceScope, meetingId: string) =>
  sql<boolean>`exists (select from meeting_attendees a
    where a.workspace_id = ${workspace.id}
      and a.meeting_id = ${meetingId} and a.person_id = people.id)`;

const selectPeople = ({db, workspace}: WorkspaceScope) =>
  db
    .selectFrom('people')
    .select(['id', 'name'])
    .where('workspaceId', '=', workspace.id);

export const listAttendees = (scope: WorkspaceScope, meetingId: string) =>
  selectPeople(scope)
    .where(isPresent(scope, meetingId))
    .orderBy('name')
    .execute();

export async function listAttendance(
  scope: WorkspaceScope,
  meetingId: string,
  query: QueryOf<typeof routes.listMeetingAttendance>,
) {
  const meeting = await meetings.get(scope, meetingId);
  return readPage(
    selectPeople(scope)
      .select(({fn}) => [
        sql<string>`${meeting.id}::uuid`.as('meetingId'),
        fn.coalesce('email', 'phone').as('contact'),
        isPresent(scope, meeting.id).as('present'),
      ])
      // An attendee stays listed after leaving the organisation.
      .where(query.present ? always : isActivePerson)
      .where(equals(isPresent(scope, meeting.id), query.present))
      .where(personMatches(query.q)),
    query,
    {name: 'name', id: 'id'},
  );
}

async function markPresent(tx: Write, meetingId: string, personIds: string[]) {
  const inactivePerson = await selectPeople(tx)
    .where(amongIds('id', personIds))
    .where(equals(isActivePerson, false))
    .executeTakeFirst();
  if (inactivePerson) {
    throw refused(`${inactivePerson.name} is not an active member.`);
  }
  await sql`insert into meeting_attendees (workspace_id, meeting_id, person_id)
    select ${tx.workspace.id}, ${meetingId}, unnest(${personIds}::uuid[])
    on conflict do nothing`.execute(tx.db);
}

async function markAbsent(tx: Write, meetingId: string, personIds: string[]) {
  await tx.db
    .deleteFrom('meetingAttendees')
    .where(eb => eb.and({workspaceId: tx.workspace.id, meetingId}))
    .where(amongIds('personId', personIds))
    .execute();
}

export async function setAttendance(
  tx: Write,
  meetingId: string,
  {personIds, present}: BodyOf<typeof routes.setMeetingAttendance>,
) {
  await lockEditableMeeting(tx, meetingId);
  if (present) {
    await markPresent(tx, meetingId, personIds);
  } else {
    await markAbsent(tx, meetingId, personIds);
  }
  return meetings.get(tx, meetingId);
}
