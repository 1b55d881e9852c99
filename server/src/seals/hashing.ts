import {sql} from 'kysely';
import type {Secrets} from '../platform/secrets';
import type {Seal} from './tables';

// Both formats in this file are persistent: changing one invalidates every stored seal.

export const HASH_BYTES = 32;

/**
 * The hash of the `audit_entries` row aliased `entry`. It is not a stored
 * function, because a dump would carry a tampered definition with it.
 */
export const entryHash = sql<Buffer>`sha256(convert_to(row(
  entry.workspace_id, entry.id, entry.actor_id, entry.action, entry.entity,
  entry.entity_id, entry.before, entry.after, extract(epoch from entry.at),
  entry.device_id, entry.ip)::text, 'UTF8'))`;

export interface SealContent extends Omit<Seal, 'mac' | 'entryHashes'> {
  /** The SHA-256 hash of `entryHashes`. */
  digest: Buffer;
  previousMac: Buffer | null;
}

export const computeSealMac = (secrets: Secrets, seal: SealContent) =>
  secrets.keyedHash(
    'audit seal',
    JSON.stringify([
      seal.workspaceId,
      seal.number,
      seal.lastEntryId,
      seal.allocatedId,
      seal.totalEntries,
      seal.sealedAt,
      seal.digest.toString('hex'),
      seal.previousMac?.toString('hex') ?? null,
    ]),
  );
