import {sql} from 'kysely';
import type {Services} from '../../server/src/platform/scopes';
import {appendSeals} from '../../server/src/seals/appendSeals';

interface LastEntry {
  workspaceId: string;
  id: number;
  at: string;
}

/** Seals each minute of demo history at its own time, as a running server would have. */
export async function sealDemoHistory(services: Services) {
  const {rows: lastEntries} = await sql<LastEntry>`
    select workspace_id, id, at
    from (
      select workspace_id, id, at,
        lead(at) over (partition by workspace_id order by id) as next_at
      from audit_entries
    ) entries
    where date_trunc('minute', at) is distinct from date_trunc('minute', next_at)
    order by id`.execute(services.db);

  for (const {workspaceId, id, at} of lastEntries) {
    await appendSeals(services, {
      workspaces: [{workspaceId, horizon: id}],
      sealedId: 0,
      allocatedId: id,
      sealedAt: at,
    });
  }
}
