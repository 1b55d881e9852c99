import {sql} from 'kysely';
import type {Db} from '../platform/database/tables';
import type {Services} from '../platform/scopes';
import {appendSeals} from './appendSeals';
import {
  canWriteAnywhere,
  canWriteIn,
  getHorizon,
  lastAllocatedId,
  listWriters,
} from './horizon';

const MAX_ENTRIES_PER_PASS = 100_000;

/** Finds the workspaces that have entries in (`afterId`, `scannedId`]. A backlog ends the scan before `maxId`. */
async function scanNewEntries(db: Db, afterId: number, maxId: number) {
  const {rows} = await sql<{workspaceIds: string[]; scannedId: number}>`
    select coalesce(array_agg(distinct workspace_id), '{}') as workspace_ids,
      case when count(*) = ${sql.lit(MAX_ENTRIES_PER_PASS)}
        then max(id) else ${maxId} end as scanned_id
    from (
      select workspace_id, id from audit_entries
      where id + 0 > ${afterId} and id + 0 <= ${maxId}
      order by id + 0 limit ${sql.lit(MAX_ENTRIES_PER_PASS)}
    ) entries`.execute(db);
  return rows[0]!;
}

/**
 * Seals the committed entries of every workspace, up to its horizon. Any number
 * of passes may run at once, and one that is interrupted loses nothing.
 */
export async function sealAuditLog(services: Services) {
  const {db, clock} = services;
  const sealedAt = clock.now().toISOString();
  const cursor = await db
    .selectFrom('auditSealCursor')
    .selectAll()
    .select(lastAllocatedId.as('lastAllocatedId'))
    .executeTakeFirstOrThrow();
  const {sealedId, lastAllocatedId: allocatedId} = cursor;
  if (allocatedId === sealedId) {
    return;
  }

  const writers = await listWriters(db, cursor);
  const {workspaceIds, scannedId} = await scanNewEntries(
    db,
    sealedId,
    getHorizon(allocatedId, writers.filter(canWriteAnywhere)),
  );
  const workspaces = workspaceIds.map(workspaceId => ({
    workspaceId,
    horizon: getHorizon(
      scannedId,
      writers.filter(writer => canWriteIn(writer, workspaceId)),
    ),
  }));

  await appendSeals(services, {workspaces, sealedId, allocatedId, sealedAt});

  const floors = writers.map(writer => [writer.transactionId, writer.floorId]);
  await db
    .updateTable('auditSealCursor')
    .set({
      sealedId: sql`greatest(sealed_id, ${getHorizon(scannedId, writers)})`,
      allocatedId,
      writerFloors: JSON.stringify(Object.fromEntries(floors)),
    })
    .execute();
}
