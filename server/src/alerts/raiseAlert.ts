import {sql} from 'kysely';
import type {AlertKind, Role} from '@hallkeep/contract';
import {enqueue} from '../platform/jobs/defineJob';
import type {Write} from '../platform/scopes';
import {pushAlertsJob} from './pushAlerts';

type Ids = readonly (string | null | undefined)[];

export interface NewAlert {
  kind: AlertKind;
  /** The record that a tap opens. */
  entityId: string;
  title: string;
  body: string;
  to: {roles?: readonly Role[]; userIds?: Ids; personIds?: Ids};
}

/** Puts an alert in the Inbox of each active member named, except the actor. */
export async function raiseAlert(tx: Write, alert: NewAlert) {
  const {roles = [], userIds = [], personIds = []} = alert.to;
  const {rows} = await sql<{id: string; userId: string}>`
    insert into alerts (workspace_id, user_id, kind, entity_id, title, body)
    select workspace_id, user_id,
      ${alert.kind}, ${alert.entityId}, ${alert.title}, ${alert.body}
    from memberships
    where workspace_id = ${tx.workspace.id} and status = 'active'
      and user_id is distinct from ${tx.actor.userId}
      and (role = any(${roles})
        or user_id = any(${userIds})
        or person_id = any(${personIds}))
    returning id, user_id`.execute(tx.db);
  tx.announce(
    'alerts',
    rows.map(({userId}) => userId),
  );
  if (tx.services.push && rows.length > 0) {
    const ids = rows.map(({id}) => id);
    await enqueue(tx, pushAlertsJob, [{workspaceId: tx.workspace.id, ids}]);
  }
}
