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
import {pipelinedHint} from './statementHints';
import type {Db} from './tables';
import {WRITE_LOCK_CLASS, getWriteLockKey} from './writeLock';

const DEADLOCK_RETRIES = 2;

export function scopeIn(
  services: Services,
  workspace: WorkspaceFacts,
  now = services.clock.now(),
): WorkspaceScope {
  const today = dayIn(now, workspace.timeZone);
  return {db: services.db, services, workspace, now, today};
}

type EnterWorkspace = (workspace: WorkspaceFacts) => Write;

async function runTransaction<T>(
  services: Services,
  actor: Actor,
  lockKey: number | null,
  work: (db: Db, enterWorkspace: EnterWorkspace) => Promise<T>,
  retries = DEADLOCK_RETRIES,
): Promise<T> {
  const now = services.clock.now();
  const changes: Change[] = [];
  try {
    const result = await services.db.transaction().execute(async db => {
      await sql`${pipelinedHint} select
        set_config('hallkeep.now', ${now.toISOString()}, true),
        set_config('hallkeep.user_id', ${actor.userId ?? ''}, true),
        set_config('hallkeep.device_id', ${actor.deviceId ?? ''}, true),
        set_config('hallkeep.ip', ${actor.ip ?? ''}, true),
        pg_advisory_xact_lock_shared(${sql.lit(WRITE_LOCK_CLASS)}, ${lockKey})
      `.execute(db);
      return work(db, workspace => ({
        ...scopeIn(services, workspace, now),
        db,
        actor,
        announce: (topic, to) =>
          changes.push({
            // Account-level topics reach a user in whichever workspace they have open.
            workspaceId:
              topicAudiences[topic] === 'addressees' ? null : workspace.id,
            topic,
            to,
          }),
        recheckAccess: to =>
          changes.push({workspaceId: workspace.id, topic: 'access', to}),
      }));
    });
    services.changes.publish(changes);
    return result;
  } catch (error) {
    if (retries > 0 && isDeadlock(error)) {
      return runTransaction(services, actor, lockKey, work, retries - 1);
    }
    throw error;
  }
}

/**
 * One transaction, which the audit trigger credits to the actor. It must change
 * no other workspace's records: sealing relies on its write lock.
 */
export const write = <T>(
  services: Services,
  workspace: WorkspaceFacts,
  actor: Actor,
  work: (tx: Write) => Promise<T>,
) =>
  runTransaction(
    services,
    actor,
    getWriteLockKey(workspace.id),
    (_, enterWorkspace) => work(enterWorkspace(workspace)),
  );

/** As `write`, for one transaction that changes any number of workspaces. */
export const writeAcrossWorkspaces = <T>(
  services: Services,
  actor: Actor,
  work: (db: Db, enterWorkspace: EnterWorkspace) => Promise<T>,
) => runTransaction(services, actor, null, work);
