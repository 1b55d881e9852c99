import {addMinutes} from 'date-fns/addMinutes';
import {millisecondsInDay} from 'date-fns/constants';
import {sql} from 'kysely';
import type {QueryOf, Tokens, routes} from '@hallkeep/contract';
import {notFound, unauthenticated} from '../platform/AppError';
import {readPage} from '../platform/database/paging';
import {matches} from '../platform/database/search';
import type {PublicScope, SignedInScope} from '../platform/http/handle';
import type {Scope} from '../platform/scopes';
import {randomToken, sha256} from '../platform/secrets';

const ACCESS_MINUTES = 15;
export const SESSION_IDLE_MS = 60 * millisecondsInDay;

async function issueTokens(
  {db, now}: Scope,
  sessionId: string,
  generation: number,
): Promise<Tokens> {
  const tokens = {accessToken: randomToken(), refreshToken: randomToken()};
  const stored = {
    accessHash: sha256(tokens.accessToken),
    refreshHash: sha256(tokens.refreshToken),
    accessExpiresAt: addMinutes(now, ACCESS_MINUTES),
  };
  await db
    .insertInto('sessionTokens')
    .values({sessionId, generation, ...stored})
    // A retry after a lost reply retires the pair that never arrived.
    .onConflict(conflict =>
      conflict.columns(['sessionId', 'generation']).doUpdateSet(stored),
    )
    .execute();
  return tokens;
}

export async function startSession(
  scope: PublicScope,
  userId: string,
  deviceName?: string | null,
) {
  const {db, now, actor} = scope;
  const {id} = await db
    .insertInto('sessions')
    .values({...actor, userId, deviceName, createdAt: now, refreshedAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(scope, id, 1);
}

const sessionOf = ({db}: Scope, refreshToken: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('sessionTokens', 'sessionId', 'sessions.id')
    .select(['id', 'generation', 'refreshedAt'])
    .where('refreshHash', '=', sha256(refreshToken));

async function endSession({db, services}: Scope, id: string) {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
  services.changes.publish([{workspaceId: null, topic: 'access', to: [id]}]);
}

async function rotate(scope: PublicScope, refreshToken: string) {
  const {db, now, actor} = scope;
  const session = await sessionOf(scope, refreshToken)
    .forUpdate('sessions')
    .executeTakeFirst();
  if (!session) {
    return undefined;
  }
  const successorWasUsed = await db
    .selectFrom('sessionTokens')
    .select('generation')
    .where('sessionId', '=', session.id)
    .where('generation', '=', session.generation + 2)
    .executeTakeFirst();
  const lapsed =
    now.getTime() - Date.parse(session.refreshedAt) > SESSION_IDLE_MS;
  if (successorWasUsed || lapsed) {
    await endSession(scope, session.id);
    return undefined;
  }
  await db
    .updateTable('sessions')
    .set({refreshedAt: now, ip: actor.ip})
    .where('id', '=', session.id)
    .execute();
  return issueTokens(scope, session.id, session.generation + 1);
}

export async function refreshSession(scope: PublicScope, refreshToken: string) {
  const tokens = await scope.db
    .transaction()
    .execute(db => rotate({...scope, db}, refreshToken));
  if (!tokens) {
    throw unauthenticated();
  }
  return tokens;
}

export async function signOut(scope: Scope, refreshToken: string) {
  const session = await sessionOf(scope, refreshToken).executeTakeFirst();
  if (session) {
    await endSession(scope, session.id);
  }
}

export function listOwnSessions(
  {db, now, session}: SignedInScope,
  query: QueryOf<typeof routes.listSessions>,
) {
  const isCurrent = sql<boolean>`(id = ${session.sessionId})`;
  const idleCutoff = new Date(now.getTime() - SESSION_IDLE_MS).toISOString();
  return readPage(
    db
      .selectFrom('sessions')
      .selectAll()
      .select(isCurrent.as('current'))
      .where('userId', '=', session.userId)
      .where('refreshedAt', '>=', idleCutoff)
      .where(matches(query.q, 'deviceName')),
    query,
    {current: isCurrent, refreshedAt: 'refreshedAt', id: 'id'},
    'desc',
  );
}

export async function endOwnSession(scope: SignedInScope, id: string) {
  await scope.db
    .selectFrom('sessions')
    .select('id')
    .where(eb => eb.and({id, userId: scope.session.userId}))
    .executeTakeFirstOrThrow(() => notFound('device'));
  await endSession(scope, id);
}
