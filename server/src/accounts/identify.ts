import DataLoader from 'dataloader';
import {sql} from 'kysely';
import type {MembershipStatus, Role} from '@hallkeep/contract';
import type {Gatekeeper, Identity} from '../platform/http/registerHandler';
import type {Services, Session, WorkspaceFacts} from '../platform/scopes';
import {sha256} from '../platform/secrets';

const MAX_BATCH_SIZE = 100;

interface Credentials {
  accessToken: string;
  workspaceId?: string;
}

interface Row extends Session, WorkspaceFacts {
  batchIndex: number;
  membershipId: string | null;
  role: Role;
  status: MembershipStatus;
  personId: string | null;
}

function buildIdentity(row: Row): Identity {
  const {userId, sessionId, expiresAt, membershipId} = row;
  const session = {userId, sessionId, expiresAt};
  if (!membershipId) {
    return {session};
  }
  const {id, name, module, currency, timeZone, role, status, personId} = row;
  const workspace = {id, name, module, currency, timeZone};
  const caller = {membershipId, module, role, personId, ...session};
  return {session, workspace, caller: status === 'active' ? caller : undefined};
}

async function loadIdentities(
  {db, clock}: Services,
  batch: readonly Credentials[],
) {
  const requests = batch.map(({accessToken, workspaceId}, index) => ({
    index,
    hash: sha256(accessToken).toString('hex'),
    workspaceId,
  }));
  // Without `limit 1`, the planner would flatten the lookups into a join of whole tables.
  const {rows} = await sql<Row>`
    select request.index as batch_index, identity.*
    from json_to_recordset(${JSON.stringify(requests)})
        as request (index integer, hash text, "workspaceId" uuid),
      lateral (
        select s.user_id, s.id as session_id, t.access_expires_at as expires_at,
          m.id as membership_id, m.role, m.status, m.person_id,
          w.id, w.name, w.module, w.currency, w.time_zone
        from session_tokens t
        join sessions s on s.id = t.session_id
        left join memberships m
          on m.workspace_id = request."workspaceId" and m.user_id = s.user_id
        left join workspaces w on w.id = m.workspace_id
        where t.access_hash = decode(request.hash, 'hex')
          and t.access_expires_at > ${clock.now().toISOString()}
        limit 1) identity`.execute(db);
  const identityByIndex = new Map(
    rows.map(row => [row.batchIndex, buildIdentity(row)]),
  );
  return batch.map((_, index) => identityByIndex.get(index));
}

/**
 * Requests that arrive in one turn of the event loop share a statement. Nothing
 * is cached, so a change to a token or a membership applies to the next request.
 */
export function createIdentifier(services: Services): Gatekeeper['identify'] {
  const loader = new DataLoader<Credentials, Identity | undefined>(
    batch => loadIdentities(services, batch),
    {cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate},
  );
  return (accessToken, workspaceId) => loader.load({accessToken, workspaceId});
}
