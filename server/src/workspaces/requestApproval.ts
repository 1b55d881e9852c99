import {mayApprove, rolesIn} from '@hallkeep/contract';
import type {Membership} from '@hallkeep/contract';
import {raiseAlert} from '../alerts/raiseAlert';
import type {Write} from '../platform/scopes';

/** Alerts every role that can approve the membership. */
export function requestApproval(tx: Write, membership: Membership) {
  const {module} = tx.workspace;
  return raiseAlert(tx, {
    kind: 'member_waiting',
    entityId: membership.id,
    title: 'A member is waiting for approval',
    body: membership.personName ?? membership.email,
    to: {roles: rolesIn[module].filter(role => mayApprove({module, role}))},
  });
}
