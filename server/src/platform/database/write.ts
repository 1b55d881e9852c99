import {sql} from 'kysely';
import {dayIn, topicAudiences} from '@hallkeep/contract';
import type {Change} from '../live/changeFeed';
import type {
  Actor,
  Services,
  WorkspaceFacts,
  WorkspaceScope,
  Write,
} from '../scopes';
import {isDeadlock} from './faults';

const DEADLOCK_RETRIES = 2;

export function scopeIn(
  services: Services,
  workspace: WorkspaceFacts,
): WorkspaceScope {
  const now = services.clock.now();
  const today = dayIn(now, workspace.timeZone);
  return {db: services.db, services, workspace, now, today};
}

/** One transaction, which the audit trigger credits to the actor. */
export async function write<T>(
  services: Services,
  workspace: WorkspaceFacts,
  actor: Actor,
  work: (tx: Write) => Promise<T>,
  retries = DEADLOCK_RETRIES,
): Promise<T> {
  const scope = scopeIn(services, workspace);
  const workspaceId = workspace.id;
  const changes: Change[] = [];
  try {
    const result = await services.db.transaction().execute(async db => {
      await sql`select
        set_config('hallkeep.now', ${scope.now.toISOString()}, true),
        set_config('hallkeep.user_id', ${actor.userId ?? ''}, true),
        set_config('hallkeep.device_id', ${actor.deviceId ?? ''}, true),
        set_config('hallkeep.ip', ${actor.ip ?? ''}, true)`.execute(db);
      return work({
        ...scope,
        db,
        actor,
        announce: (topic, to) =>
          changes.push({
            // Account-level topics reach a user in whichever workspace they have open.
            workspaceId:
              topicAudiences[topic] === 'addressees' ? null : workspaceId,
            topic,
            to,
          }),
        recheckAccess: to => changes.push({workspaceId, topic: 'access', to}),
      });
    });
    services.changes.publish(changes);
    return result;
  } catch (error) {
    if (retries > 0 && isDeadlock(error)) {
      return write(services, workspace, actor, work, retries - 1);
    }
    throw error;
  }
}
