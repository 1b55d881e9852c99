import {
  can,
  canChangePersonStatus,
  mayApprove,
  nextMembershipStatuses,
  rolesIn,
  rolesManagedBy,
} from '@hallkeep/contract';
import type {BodyOf, Role, routes} from '@hallkeep/contract';
import {assertPersonLinkable} from '../people/assertPersonStatus';
import {people} from '../people/queries';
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

/** Without `team:read`, a caller reads only their own membership and those they manage. */
export async function getReadableMembership(scope: CallerScope, id: string) {
  const {caller} = scope;
  if (id === caller.membershipId || can(caller, 'team:read')) {
    return memberships.get(scope, id);
  }
  if (!can(caller, 'people:work')) {
    throw notPermitted();
  }
  const membership = await memberships.get(scope, id);
  requireManagerOf(scope, membership.role);
  return membership;
}

async function assertCanLinkPerson(scope: CallerScope, personId: string) {
  const person = await people.get(scope, personId);
  // Once linked, the person's status follows each change to the membership's.
  if (!canChangePersonStatus(scope.caller, person)) {
    throw notPermitted();
  }
  assertPersonLinkable(person);
}

export async function changeMembership(
  tx: CallerWrite,
  id: string,
  changes: Partial<BodyOf<typeof routes.updateMembership>>,
) {
  await lockWorkspace(tx);
  const current = await getReadableMembership(tx, id);
  const {role, status, personId} = {...current, ...changes};
  const isRelinked = personId !== current.personId;
  const isOnlyLeaving =
    id === tx.caller.membershipId &&
    status === 'left' &&
    role === current.role &&
    !isRelinked;
  if (!isOnlyLeaving) {
    requireManagerOf(tx, current.role);
    requireManagerOf(tx, role);
  }
  await memberships.lock(tx, id, changes.version);
  if (isRelinked && personId) {
    await assertCanLinkPerson(tx, personId);
  }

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
