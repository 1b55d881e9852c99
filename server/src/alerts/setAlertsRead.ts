import {equals} from '../platform/database/filters';
import type {SignedInScope} from '../platform/http/handle';

/** Sets `read` on the alert with `alertKey`, or on all of the user's alerts without it. */
export async function setAlertsRead(
  {db, services, session: {userId}}: SignedInScope,
  read: boolean,
  alertKey?: {workspaceId: string; id: string},
) {
  await db
    .updateTable('alerts')
    .set({read})
    .where(eb => eb.and({userId, ...alertKey}))
    .where(equals('read', !read))
    .execute();
  // Updates the badge on the user's other devices.
  services.changes.publish([
    {workspaceId: null, topic: 'alerts', to: [userId]},
  ]);
}
