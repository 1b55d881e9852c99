import {sql} from 'kysely';
import type {MembershipStatus, Role} from '@hallkeep/contract';
import type {Gatekeeper} from '../platform/http/registerHandler';
import type {Session, WorkspaceFacts} from '../platform/scopes';
import {sha256} from '../platform/secrets';

interface Row extends Session, WorkspaceFacts {
  membershipId: string | null;
  role: Role;
  status: MembershipStatus;
  personId: string | null;
}

/** Token and membership in one statement, so a change to either bites at once. */
export const identify: Gatekeeper['identify'] = async (
  {db, clock},
  accessToken,
  workspaceId,
) => {
  const {rows} = await sql<Row>`
    select s.user_id, s.id as session_id, t.access_expires_at as expires_at,
      m.id as membership_id, m.role, m.status, m.person_id,
      w.id, w.name, w.module, w.currency, w.time_zone
    from session_tokens t
    join sessions s on s.id = t.session_id
    left join memberships m
      on m.workspace_id = ${workspaceId ?? null} and m.user_id = s.user_id
    left join workspaces w on w.id = m.workspace_id
    where t.access_hash = ${sha256(accessToken)}
      and t.access_expires_at > ${clock.now().toISOString()}`.execute(db);
  const [row] = rows;
  if (!row) {
    return undefined;
  }
  const {userId, sessionId, expiresAt, membershipId} = row;
  const session = {userId, sessionId, expiresAt};
  if (!membershipId) {
    return {session};
  }
  const {id, name, module, currency, timeZone, role, status, personId} = row;
  const workspace = {id, name, module, currency, timeZone};
  const caller = {membershipId, module, role, personId, ...session};
  return {session, workspace, caller: status === 'active' ? caller : undefined};
};
