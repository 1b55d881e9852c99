import {isDeepStrictEqual} from 'node:util';
import {sql} from 'kysely';
import {can, routes, topicAudiences, topics} from '@hallkeep/contract';
import type {Role, Seat, Topic} from '@hallkeep/contract';
import {notPermitted} from '../platform/AppError';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import type {CallerScope} from '../platform/scopes';

interface Access {
  role: Role;
  personId: string | null;
  unitIds: string[];
}

async function accessOf({db, caller, workspace, today}: CallerScope) {
  const {rows} = await sql<Access>`
    select role, person_id, array(
      select unit_id from residencies r
      where r.workspace_id = m.workspace_id and r.person_id = m.person_id
        and starts_on <= ${today}
      order by unit_id) as unit_ids
    from memberships m
    where workspace_id = ${workspace.id} and id = ${caller.membershipId}
      and status = 'active'
      and exists (select from sessions where id = ${caller.sessionId})`.execute(
    db,
  );
  return rows[0];
}

function hearsAll(seat: Seat, topic: Topic) {
  const audience = topicAudiences[topic];
  return (
    audience === 'everyone' ||
    (audience !== 'addressees' && can(seat, audience))
  );
}

export const liveDomain: Domain = {
  handlers: [
    handle(routes.streamEvents, async scope => {
      const {caller, services, workspace} = scope;
      const access = await accessOf(scope);
      if (!access) {
        throw notPermitted();
      }
      const {role, personId, unitIds} = access;
      // A guard who also lives here still hears nothing of invoices.
      const own = role === 'member' ? [personId, ...unitIds] : [];
      const body = services.streams.open({
        workspaceId: workspace.id,
        topics: new Set(
          topics.filter(topic => hearsAll({...caller, role}, topic)),
        ),
        addresses: new Set([caller.userId, caller.sessionId, ...own]),
        hasExpired: () => services.clock.now() >= new Date(caller.expiresAt),
        hasSameAccess: async () =>
          isDeepStrictEqual(access, await accessOf(scope)),
      });
      return {body, headers: {connection: 'close', 'x-accel-buffering': 'no'}};
    }),
  ],
};
