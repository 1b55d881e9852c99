import {sql} from 'kysely';
import type {Db} from '../platform/database/tables';
import type {Services} from '../platform/scopes';
import {sha256} from '../platform/secrets';
import {computeSealMac, entryHash} from './hashing';
import type {SealContent} from './hashing';
import type {Seal} from './tables';

const MAX_ENTRIES_PER_SEAL = 1000;

export interface SealingPass extends Pick<Seal, 'allocatedId' | 'sealedAt'> {
  /** Entries up to this id are never sealed again, even if their seal was removed. */
  sealedId: number;
  workspaces: {workspaceId: string; horizon: number}[];
}

type NextSeal = Omit<Seal, 'allocatedId' | 'sealedAt' | 'mac'> &
  Pick<SealContent, 'previousMac'>;

async function listNextSeals(db: Db, {workspaces, sealedId}: SealingPass) {
  const {rows} = await sql<NextSeal>`
    select target.workspace_id, previous.mac as previous_mac,
      coalesce(previous.number, 0) + 1 as number,
      coalesce(previous.total_entries, 0) + batch.entry_count as total_entries,
      batch.last_entry_id, batch.entry_hashes
    from unnest(
      ${workspaces.map(({workspaceId}) => workspaceId)}::uuid[],
      ${workspaces.map(({horizon}) => horizon)}::bigint[]) as target (workspace_id, horizon)
    left join lateral (
      select * from audit_seals where workspace_id = target.workspace_id
      order by number desc limit 1
    ) previous on true
    cross join lateral (
      select count(*) as entry_count, max(id) as last_entry_id,
        string_agg(hash, '' order by id) as entry_hashes
      from (
        select id, ${entryHash} as hash from audit_entries entry
        where workspace_id = target.workspace_id
          and id > greatest(previous.last_entry_id, ${sealedId}) and id <= target.horizon
        order by id limit ${sql.lit(MAX_ENTRIES_PER_SEAL)}
      ) entries
    ) batch
    where batch.entry_count > 0`.execute(db);
  return rows;
}

/** The primary key admits one successor for each seal, so concurrent passes cannot fork a chain. */
async function insertSeals(db: Db, seals: Seal[]) {
  const getColumn = (name: keyof Seal) => seals.map(seal => seal[name]);
  // The fixed order keeps concurrent passes from deadlocking.
  await sql`
    insert into audit_seals (workspace_id, number, last_entry_id, allocated_id,
      total_entries, sealed_at, mac, entry_hashes)
    select * from unnest(
      ${getColumn('workspaceId')}::uuid[], ${getColumn('number')}::integer[],
      ${getColumn('lastEntryId')}::bigint[], ${getColumn('allocatedId')}::bigint[],
      ${getColumn('totalEntries')}::bigint[], ${getColumn('sealedAt')}::timestamptz[],
      ${getColumn('mac')}::bytea[], ${getColumn('entryHashes')}::bytea[])
    order by 1
    on conflict do nothing`.execute(db);
}

/** Appends at most one seal to each workspace's chain. Returns false if no entry was left to seal. */
async function appendNextSeals({db, secrets}: Services, pass: SealingPass) {
  const {allocatedId, sealedAt} = pass;
  const seals = (await listNextSeals(db, pass)).map(next => {
    const seal = {...next, allocatedId, sealedAt};
    const digest = sha256(seal.entryHashes);
    return {...seal, mac: computeSealMac(secrets, {...seal, digest})};
  });
  if (seals.length === 0) {
    return false;
  }
  await insertSeals(db, seals);
  return true;
}

/** Seals the entries of each workspace up to its horizon. */
export async function appendSeals(services: Services, pass: SealingPass) {
  let hasMore = pass.workspaces.length > 0;
  while (hasMore) {
    hasMore = await appendNextSeals(services, pass);
  }
}
