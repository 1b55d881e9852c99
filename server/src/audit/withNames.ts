import {sql} from 'kysely';
import {isId} from '@hallkeep/contract';
import type {AuditEntry} from '@hallkeep/contract';
import type {WorkspaceScope} from '../platform/scopes';
import {holderName} from '../workspaces/queries';

type Entry = Omit<AuditEntry, 'names'>;

const idsIn = ({before, after}: Entry) =>
  [before, after]
    .flatMap(values => Object.values(values ?? {}))
    .filter(value => typeof value === 'string' && isId(value));

/** Adds what a reader needs in place of ids. */
export async function withNames(
  {db, workspace}: WorkspaceScope,
  entries: Entry[],
): Promise<AuditEntry[]> {
  const ids = entries.flatMap(idsIn);
  const {rows} = await sql<{id: string; name: string}>`
    select id, name from (
      select workspace_id, id, name from people
      union all
      select workspace_id, id, label from units
      union all
      select workspace_id, user_id, coalesce(${holderName}, email)
      from memberships join users on users.id = user_id
    ) named
    where workspace_id = ${workspace.id} and id = any(${ids})`.execute(db);

  return entries.map(entry => {
    const own = idsIn(entry);
    const named = rows.filter(({id}) => own.includes(id));
    return {
      ...entry,
      names: Object.fromEntries(named.map(({id, name}) => [id, name])),
    };
  });
}
