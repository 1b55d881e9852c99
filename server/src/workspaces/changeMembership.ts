import {
  mayApprove,
  nextMembershipStatuses,
  rolesIn,
  rolesManagedBy,
} from '@hallkeep/contract';
import type {BodyOf, Role, routes} from '@hallkeep/contract';
import {invalidField, notPermitted, refused} from '../platform/AppError';
import type {CallerScope, CallerWrite} from '../platform/scopes';
import {lockWorkspace} from './lockWorkspace';
import {memberships} from './queries';
import {saveMembership} from './saveMembership';

export function requireManagerOf({caller}: CallerScope, role: Role) {
  if (!rolesIn[caller.module].includes(role)) {
    throw invalidField('role', 'This kind of workspace has no such role.');
  }
  if (!rolesManagedBy(caller).includes(role)) {
    throw notPermitted();
  }
}

export async function changeMembership(
  tx: CallerWrite,
  id: string,
  changes: Partial<BodyOf<typeof routes.updateMembership>>,
) {
  await lockWorkspace(tx);
  requireManagerOf(tx, (await memberships.get(tx, id)).role);
  const current = await memberships.lock(tx, id, changes.version);
  const {role = current.role, status = current.status, personId} = changes;
  requireManagerOf(tx, role);

  const moves = status !== current.status;
  if (moves && !nextMembershipStatuses(current).includes(status)) {
    throw refused(
      `A membership that is ${current.status} cannot be made ${status}.`,
      'status',
    );
  }
  if (moves && current.needsApproval && !mayApprove(tx.caller)) {
    throw notPermitted();
  }
  const mustAccept =
    role === 'owner' && status === 'active' && !current.accepted;
  return saveMembership(tx, current, {
    role,
    personId,
    status: mustAccept ? 'invited' : status,
    needsApproval: current.needsApproval && !moves,
  });
}

export async function leaveWorkspace(tx: CallerWrite) {
  await lockWorkspace(tx);
  const own = await memberships.get(tx, tx.caller.membershipId);
  await saveMembership(tx, own, {status: 'left'});
}
