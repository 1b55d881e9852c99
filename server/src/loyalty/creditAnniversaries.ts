import {sql} from 'kysely';
import {dayIn, findTier} from '@hallkeep/contract';
import {isActivePerson} from '../people/queries';
import {defineJob, enqueue} from '../platform/jobs/defineJob';
import {theServer} from '../platform/scopes';
import type {Write} from '../platform/scopes';
import {selectWorkspaceFacts, writeIn} from '../workspaces/enterWorkspace';
import {creditPoints} from './creditPoints';
import {personPoints} from './personColumns';
import {listAllTiers} from './tierQueries';

interface Anniversary {
  personId: string;
  personCreatedAt: string;
  points: number;
  year: number;
  day: string;
}

/** Moves the checkpoint to today. Returns its previous day, initially the workspace's first. */
async function advanceCheckpoint({db, workspace, today}: Write) {
  const {createdAt, processedOn} = await db
    .selectFrom('workspaces')
    .leftJoin(
      'anniversaryCheckpoints',
      'anniversaryCheckpoints.workspaceId',
      'workspaces.id',
    )
    .select(['createdAt', 'processedOn'])
    .where('workspaces.id', '=', workspace.id)
    .executeTakeFirstOrThrow();
  await db
    .insertInto('anniversaryCheckpoints')
    .values({workspaceId: workspace.id, processedOn: today})
    .onConflict(conflict =>
      conflict.column('workspaceId').doUpdateSet({processedOn: today}),
    )
    .execute();
  return processedOn ?? dayIn(createdAt, workspace.timeZone);
}

/** Active customers' anniversaries from `fromDay` through today, once their record existed. */
async function listAnniversaries(
  {db, workspace, today}: Write,
  fromDay: string,
) {
  // PostgreSQL clamps 29 February plus whole years to the 28th in a common year.
  const {rows} = await sql<Anniversary>`
    select id as person_id, created_at as person_created_at, ${personPoints} as points, year, day
    from people,
      generate_series(
        date_part('year', ${fromDay}::date)::integer,
        date_part('year', ${today}::date)::integer) as years (year),
      lateral (select (joined_at + make_interval(
        years => year - date_part('year', joined_at)::integer))::date) as anniversary (day)
    where workspace_id = ${workspace.id} and ${isActivePerson}
      and day > joined_at and day between ${fromDay} and ${today}`.execute(db);
  return rows.filter(
    ({personCreatedAt, day}) =>
      dayIn(personCreatedAt, workspace.timeZone) <= day,
  );
}

// The checkpoint's own day is processed again, for customers added later that
// day. The ledger's unique index makes the repeat a no-op for everyone else.
async function creditAnniversaries(tx: Write) {
  const fromDay = await advanceCheckpoint(tx);
  const tiers = await listAllTiers(tx);
  if (tiers.every(({anniversaryPoints}) => anniversaryPoints === 0)) {
    return;
  }
  const anniversaries = await listAnniversaries(tx, fromDay);
  await creditPoints(
    tx,
    anniversaries.map(({personId, points, year}) => ({
      personId,
      kind: 'anniversary',
      amount: findTier(tiers, points)?.anniversaryPoints ?? 0,
      anniversaryYear: year,
    })),
  );
}

export const creditAnniversariesJob = defineJob<{workspaceId: string}>({
  name: 'credit_anniversaries',
  run: (services, {workspaceId}) =>
    writeIn(services, workspaceId, theServer, creditAnniversaries),
});

export const enqueueAnniversariesJob = defineJob({
  name: 'enqueue_anniversaries',
  // Hourly, because each workspace's day starts in its own time zone.
  schedule: '5 * * * *',
  async run(services) {
    const workspaces = await selectWorkspaceFacts(services)
      .where('module', '=', 'business')
      .execute();
    await enqueue(
      services,
      creditAnniversariesJob,
      workspaces.map(({id}) => ({workspaceId: id})),
    );
  },
});
