import {sql} from 'kysely';
import {amongIds} from '../platform/database/filters';
import type {Write} from '../platform/scopes';

/** Frees the capacity that these people hold in activities that have not started. */
export async function cancelFutureRegistrations(
  tx: Write,
  personIds: string[],
) {
  const {numAffectedRows} = await sql`
    update registrations r set status = 'cancelled'
    from posts
    where r.workspace_id = ${tx.workspace.id} and ${amongIds('r.personId', personIds)}
      and r.status = 'registered' and not r.attended
      and posts.workspace_id = r.workspace_id and posts.id = r.post_id
      and (posts.event_at is null or posts.event_at > ${tx.now})`.execute(
    tx.db,
  );
  if (numAffectedRows) {
    tx.announce('activities');
    tx.announce('wall');
  }
}
