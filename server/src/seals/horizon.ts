import {sql} from 'kysely';
import type {Db} from '../platform/database/tables';
import {
  WRITE_LOCK_CLASS,
  getWriteLockKey,
} from '../platform/database/writeLock';

/*
 * Entry ids are allocated at insert and become visible at commit, so a lower id
 * can appear after a higher one. The horizon is the id up to which that can no
 * longer happen. It comes from table locks, not from transaction ids, which are
 * shared with other databases and do not survive a restore.
 */

/** The highest id taken from the sequence, by committed and open transactions alike. */
export const lastAllocatedId = sql<number>`(
  select case when is_called then last_value else last_value - 1 end
  from audit_entries_id_seq)`;

/** An open transaction that inserts audit entries. */
export interface Writer {
  transactionId: string;
  /** Null if it did not declare a workspace, as in SQL run by hand. */
  lockKey: number | null;
  /** All of its entries have a higher id. */
  floorId: number;
}

interface Observation {
  allocatedId: number;
  writerFloors: Record<string, number>;
}

/** Call this after reading `lastAllocatedId`: an insert locks the table before it takes an id. */
export async function listWriters(
  db: Db,
  previous: Observation,
): Promise<Writer[]> {
  const {rows} = await sql<Omit<Writer, 'floorId'>>`
    select virtualtransaction as transaction_id,
      max(objid::bigint) filter (
        where locktype = 'advisory' and classid = ${WRITE_LOCK_CLASS}) as lock_key
    from pg_locks
    where database = (select oid from pg_database where datname = current_database())
    group by virtualtransaction
    having bool_or(relation = 'audit_entries'::regclass and mode = 'RowExclusiveLock')
  `.execute(db);
  return rows.map(writer => ({
    ...writer,
    // A writer that the previous pass did not see took its first id after that pass.
    floorId:
      previous.writerFloors[writer.transactionId] ?? previous.allocatedId,
  }));
}

export const getHorizon = (maxId: number, writers: Writer[]) =>
  Math.min(maxId, ...writers.map(({floorId}) => floorId));

export const canWriteAnywhere = ({lockKey}: Writer) => lockKey === null;

export const canWriteIn = (writer: Writer, workspaceId: string) =>
  canWriteAnywhere(writer) || writer.lockKey === getWriteLockKey(workspaceId);
