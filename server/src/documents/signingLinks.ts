import {addHours} from 'date-fns/addHours';
import {pathOf, routes} from '@hallkeep/contract';
import type {Scope, WorkspaceScope, Write} from '../platform/scopes';
import {randomToken, sha256} from '../platform/secrets';

export const LINK_LIFETIME_DAYS = 30;

/** Returns the URL of a new link. Only the hash of its token is stored. */
export async function createSigningLink(
  {db, now, services, workspace}: WorkspaceScope,
  target: {documentId: string; signerId?: string},
  lifetimeDays = LINK_LIFETIME_DAYS,
) {
  const token = randomToken();
  await db
    .insertInto('signingLinks')
    .values({
      ...target,
      workspaceId: workspace.id,
      tokenHash: sha256(token),
      expiresAt: addHours(now, lifetimeDays * 24),
    })
    .execute();
  const path = pathOf(routes.getSigningPage, {token});
  return services.settings.PUBLIC_URL + path;
}

export async function findSigningLink({db, now}: Scope, token: string) {
  const link = await db
    .selectFrom('signingLinks')
    .selectAll()
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirst();
  return link && {...link, isExpired: new Date(link.expiresAt) <= now};
}

export async function revokeSigningLinks(tx: Write, signerId: string) {
  await tx.db
    .updateTable('signingLinks')
    // The epoch, so that the link is also expired for a request that began earlier.
    .set({expiresAt: new Date(0)})
    .where(eb => eb.and({workspaceId: tx.workspace.id, signerId}))
    .execute();
}
