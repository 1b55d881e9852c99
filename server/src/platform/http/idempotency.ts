import type {Route} from '@hallkeep/contract';
import {refused} from '../AppError';
import {pipelinedHint} from '../database/statementHints';
import type {Db} from '../database/tables';
import {sha256} from '../secrets';
import type {Input} from './readInput';

export interface KeyedRequest {
  workspaceId: string;
  userId: string;
  key: string;
  fingerprint: Buffer;
}

export function fingerprintOf(route: Route, {params, body, file}: Input) {
  const sent = route.secretBody ? [] : [body, file && sha256(file.bytes)];
  return sha256(JSON.stringify([route.path, params, ...sent]));
}

/**
 * Stores the reply in the write's own transaction. A repeat of the request
 * fails at its commit, if no rule refused it sooner, and is rolled back whole.
 */
export async function storeReply(
  db: Db,
  request: KeyedRequest,
  reply: string | null,
) {
  await db
    .insertInto('idempotentReplies')
    .values({...request, reply})
    .modifyEnd(pipelinedHint)
    .execute();
}

export async function findStoredReply(db: Db, request: KeyedRequest) {
  const {fingerprint, ...identity} = request;
  const stored = await db
    .selectFrom('idempotentReplies')
    .select(['fingerprint', 'reply'])
    .where(eb => eb.and(identity))
    .executeTakeFirst();
  if (stored && !stored.fingerprint.equals(fingerprint)) {
    throw refused(
      'This was already saved with other details. Check the saved record before entering it again.',
    );
  }
  return stored;
}
