import {sql} from 'kysely';
import {mayApprove, needsApproval} from '@hallkeep/contract';
import {notFound, notPermitted} from '../platform/AppError';
import {amongIds} from '../platform/database/filters';
import type {CallerWrite} from '../platform/scopes';
import {requireManagerOf} from '../workspaces/changeMembership';
import {lockWorkspace} from '../workspaces/lockWorkspace';
import {people} from './queries';

/** Activates waiting people and their pending memberships. Other ids are skipped. */
export async function approvePeople(tx: CallerWrite, personIds: string[]) {
  if (!mayApprove(tx.caller)) {
    throw notPermitted();
  }
  await lockWorkspace(tx);
  const requested = await people
    .select(tx)
    .where(amongIds('people.id', personIds))
    .forNoKeyUpdate('people')
    .execute();
  if (requested.length < new Set(personIds).size) {
    throw notFound('person');
  }
  const pending = requested.filter(needsApproval);
  for (const {role} of pending) {
    requireManagerOf(tx, role ?? 'member');
  }

  const pendingIds = pending.map(({id}) => id);
  await tx.db
    .updateTable('people')
    .set({status: 'active', leftAt: null})
    .where('workspaceId', '=', tx.workspace.id)
    .where(amongIds('id', pendingIds))
    .where('status', '!=', 'active')
    .execute();
  await tx.db
    .updateTable('memberships')
    .set({
      needsApproval: false,
      // An invitation to be owner stays open until its holder accepts it.
      status: sql`case when role = 'owner' and not accepted then 'invited' else 'active' end`,
    })
    .where('workspaceId', '=', tx.workspace.id)
    .where(amongIds('personId', pendingIds))
    .where('needsApproval', '=', true)
    .execute();
  return {approvedCount: pending.length};
}
