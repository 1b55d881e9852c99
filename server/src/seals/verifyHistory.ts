import type {HistoryReport} from '@hallkeep/contract';
import {checkTail, findSeal, findSealProblem} from './findProblems';
import type {Finding, VerifierServices} from './findProblems';
import {inspectSeals} from './inspectSeals';
import {findLatestSeal, formatSealCode} from './sealCodes';

const MAX_SEALS_PER_STATEMENT = 2000;

interface ChainRange {
  firstNumber: number;
  lastNumber: number;
  /** Stops after the statement in which a seal's `totalEntries` reaches this. */
  maxTotalEntries: number;
}

interface ChainResult {
  /** The number of the first seal that is broken or was not reached. */
  nextNumber: number;
  finding: Finding | null;
  lateSealAt: string | null;
}

async function verifyChain(
  services: VerifierServices,
  workspaceId: string,
  {firstNumber, lastNumber, maxTotalEntries}: ChainRange,
): Promise<ChainResult> {
  let nextNumber = firstNumber;
  let totalEntries = 0;
  let lateSealAt: string | null = null;
  while (nextNumber <= lastNumber && totalEntries < maxTotalEntries) {
    const seals = await inspectSeals(
      services.db,
      workspaceId,
      nextNumber,
      Math.min(lastNumber, nextNumber + MAX_SEALS_PER_STATEMENT - 1),
    );
    if (seals[0]?.number !== nextNumber) {
      const finding = {kind: 'seal_missing', entryId: null} as const;
      return {nextNumber, finding, lateSealAt};
    }
    for (const seal of seals) {
      if (seal.number !== nextNumber) {
        // The next iteration reports the gap.
        break;
      }
      const finding = await findSealProblem(services, seal);
      if (finding) {
        return {nextNumber, finding, lateSealAt};
      }
      nextNumber += 1;
      totalEntries = seal.totalEntries;
      lateSealAt = seal.isLate ? seal.sealedAt : lateSealAt;
    }
  }
  return {nextNumber, finding: null, lateSealAt};
}

/**
 * Checks a workspace's audit log against its seals, in bounded memory and
 * without writing. With `maxEntries` it stops early and returns `nextSeal`.
 */
export async function verifyHistory(
  services: VerifierServices,
  workspaceId: string,
  {fromSeal = 1, maxEntries = Infinity} = {},
): Promise<HistoryReport> {
  const {db} = services;
  const tail = await checkTail(db, workspaceId);
  const head = await findLatestSeal(db, workspaceId);
  // Creating a workspace writes entries, so a log without them has lost seal 1.
  const isAwaitingFirstSeal = !head && tail.entryCount > 0;
  const lastNumber = isAwaitingFirstSeal ? 0 : Math.max(head?.number ?? 1, 1);
  const start = await findSeal(db, workspaceId, fromSeal - 1);
  const chain = await verifyChain(services, workspaceId, {
    firstNumber: fromSeal,
    lastNumber,
    maxTotalEntries: Math.max(start?.totalEntries ?? 0, 0) + maxEntries,
  });

  const isAtEnd = chain.nextNumber > lastNumber;
  const finding = chain.finding ?? (isAtEnd ? tail.finding : null);
  const lastValid = await findSeal(db, workspaceId, chain.nextNumber - 1);
  return {
    intact: !finding,
    sealedEntries: head?.totalEntries ?? 0,
    head: head ? formatSealCode(head.mac) : null,
    headSealedAt: head?.sealedAt ?? null,
    verifiedEntries: lastValid?.totalEntries ?? 0,
    unsealedEntries: tail.entryCount,
    lateSealAt: chain.lateSealAt,
    nextSeal: finding || isAtEnd ? null : chain.nextNumber,
    problem: finding && {
      ...finding,
      sealNumber: chain.nextNumber,
      intactUntil: lastValid?.sealedAt ?? null,
    },
  };
}
