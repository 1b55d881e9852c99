import {sql} from 'kysely';
import type {Db} from '../platform/database/tables';
import {HASH_BYTES, entryHash} from './hashing';
import type {SealContent} from './hashing';
import {lastAllocatedId} from './horizon';

const MAX_ENTRIES_PER_STATEMENT = 20_000;
const MIN_BIGINT = sql`'-9223372036854775808'::bigint`;
// Covers the duration of a write and the difference between servers' clocks.
const TIME_TOLERANCE = sql`interval '10 minutes'`;

// These fragments refer to the aliases `entry`, `seal` and `previous`.
const isAfterPreviousSeal = sql`entry.id >= coalesce(previous.last_entry_id + 1, ${MIN_BIGINT})`;
const isInSealRange = sql`entry.workspace_id = seal.workspace_id
  and ${isAfterPreviousSeal} and entry.id <= seal.last_entry_id`;
const isBackdated = sql`entry.id > previous.allocated_id
  and entry.at < previous.sealed_at - ${TIME_TOLERANCE}`;
// False after a clock is set back: the entry then agrees with its own seal's keyed time.
const isSealedLate = sql`entry.at < seal.sealed_at - ${TIME_TOLERANCE}`;
// The limit forces one index lookup per seal, whatever the table's statistics.
const joinPreviousSeal = sql`left join lateral (
  select * from audit_seals
  where workspace_id = seal.workspace_id and number = seal.number - 1 limit 1
) previous on true`;

/** A stored seal, with the result of hashing its entries again. */
export interface InspectedSeal extends SealContent {
  mac: Buffer;
  hasSameEntries: boolean;
  backdatedEntryId: string | null;
  isLate: boolean | null;
}

/** Inspects the seals from `firstNumber` to `lastNumber`, or as many as the entry limit allows. */
export async function inspectSeals(
  db: Db,
  workspaceId: string,
  firstNumber: number,
  lastNumber: number,
) {
  const {rows} = await sql<InspectedSeal>`
    select seal.workspace_id, seal.number, seal.last_entry_id, seal.allocated_id,
      seal.total_entries, seal.sealed_at, seal.mac, previous.mac as previous_mac,
      sha256(seal.entry_hashes) as digest,
      actual.entry_hashes is not distinct from seal.entry_hashes as has_same_entries,
      actual.backdated_entry_id::text,
      actual.is_late
    from (
      select *, sum(length(entry_hashes)) over (order by number) - length(entry_hashes)
        as preceding_bytes
      from audit_seals
      where workspace_id = ${workspaceId} and number between ${firstNumber} and ${lastNumber}
    ) seal
    ${joinPreviousSeal}
    cross join lateral (
      select string_agg(${entryHash}, '' order by entry.id) as entry_hashes,
        min(entry.id) filter (where ${isBackdated} and ${isSealedLate}) as backdated_entry_id,
        bool_or(${isSealedLate}) as is_late
      from audit_entries entry where ${isInSealRange}
    ) actual
    where seal.preceding_bytes < ${MAX_ENTRIES_PER_STATEMENT * HASH_BYTES}
    order by seal.number`.execute(db);
  return rows;
}

/** The current hex hashes of the entries in one seal's range. */
export async function listEntryHashes(db: Db, seal: InspectedSeal) {
  const {rows} = await sql<{id: string; hash: string}>`
    select entry.id::text, encode(${entryHash}, 'hex') as hash
    from audit_seals seal ${joinPreviousSeal}
    join audit_entries entry on ${isInSealRange}
    where seal.workspace_id = ${seal.workspaceId} and seal.number = ${seal.number}
    order by entry.id`.execute(db);
  return rows;
}

interface InspectedTail {
  entryCount: number;
  /** The first entry that no sealing pass will reach. */
  skippedEntryId: string | null;
  backdatedEntryId: string | null;
}

/** Inspects the entries after the latest seal, in the same snapshot as the cursor. */
export async function inspectTail(db: Db, workspaceId: string) {
  const {rows} = await sql<InspectedTail>`
    select tail.* from audit_seal_cursor
    left join (
      select * from audit_seals where workspace_id = ${workspaceId}
      order by number desc limit 1
    ) previous on true
    cross join lateral (
      select count(*) as entry_count,
        min(entry.id) filter (
          where entry.id <= sealed_id or entry.id > ${lastAllocatedId})::text as skipped_entry_id,
        min(entry.id) filter (where ${isBackdated})::text as backdated_entry_id
      from audit_entries entry
      where entry.workspace_id = ${workspaceId} and ${isAfterPreviousSeal}
    ) tail`.execute(db);
  return rows[0]!;
}
