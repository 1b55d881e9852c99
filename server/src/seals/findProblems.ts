import type {HistoryProblem} from '@hallkeep/contract';
import type {Db} from '../platform/database/tables';
import type {Services} from '../platform/scopes';
import {HASH_BYTES, computeSealMac} from './hashing';
import {inspectTail, listEntryHashes} from './inspectSeals';
import type {InspectedSeal} from './inspectSeals';

export type VerifierServices = Pick<Services, 'db' | 'secrets'>;
export type Finding = Pick<HistoryProblem, 'kind' | 'entryId'>;

export const findSeal = (db: Db, workspaceId: string, number: number) =>
  db
    .selectFrom('auditSeals')
    .selectAll()
    .where(eb => eb.and({workspaceId, number}))
    .executeTakeFirst();

const splitHashes = (hashes: Buffer) =>
  Array.from({length: hashes.length / HASH_BYTES}, (_, index) =>
    hashes.toString('hex', index * HASH_BYTES, (index + 1) * HASH_BYTES),
  );

/** Classifies the first difference between a seal's stored hashes and its entries. */
async function diffEntries(db: Db, seal: InspectedSeal): Promise<Finding> {
  const stored = await findSeal(db, seal.workspaceId, seal.number);
  const sealedHashes = stored ? splitHashes(stored.entryHashes) : [];
  const entries = await listEntryHashes(db, seal);
  const index = entries.findIndex(({hash}, i) => hash !== sealedHashes[i]);
  const entry = entries[index];
  if (!entry || sealedHashes.includes(entry.hash)) {
    return {kind: 'entry_deleted', entryId: null};
  }
  const expectedHash = sealedHashes[index];
  const isInserted =
    !expectedHash || entries.some(({hash}) => hash === expectedHash);
  return {
    kind: isInserted ? 'entry_inserted' : 'entry_changed',
    entryId: entry.id,
  };
}

export async function findSealProblem(
  {db, secrets}: VerifierServices,
  seal: InspectedSeal,
): Promise<Finding | null> {
  if (!computeSealMac(secrets, seal).equals(seal.mac)) {
    return {kind: 'seal_invalid', entryId: null};
  }
  if (!seal.hasSameEntries) {
    return diffEntries(db, seal);
  }
  return buildFinding('entry_backdated', seal.backdatedEntryId);
}

export async function checkTail(db: Db, workspaceId: string) {
  const tail = await inspectTail(db, workspaceId);
  return {
    entryCount: tail.entryCount,
    finding:
      buildFinding('entry_unsealed', tail.skippedEntryId) ??
      buildFinding('entry_backdated', tail.backdatedEntryId),
  };
}

function buildFinding(kind: Finding['kind'], entryId: string | null) {
  return entryId === null ? null : {kind, entryId};
}
