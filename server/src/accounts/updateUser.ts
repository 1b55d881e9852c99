import type {BodyOf, routes} from '@hallkeep/contract';
import type {SignedInScope} from '../platform/http/handle';

export async function updateUser(
  {db, session: {userId, sessionId}}: SignedInScope,
  changes: BodyOf<typeof routes.updateMe>,
) {
  if (changes.pushToken) {
    // A shared device must not receive its previous user's alerts.
    await db
      .updateTable('users')
      .set({pushToken: null})
      .where('pushToken', '=', changes.pushToken)
      .where('id', '!=', userId)
      .execute();
  }
  const pushSessionId = changes.pushToken && sessionId;
  return (
    db
      .updateTable('users')
      // Setting `id` keeps the statement valid when `changes` is empty.
      .set({...changes, pushSessionId, id: userId})
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}
