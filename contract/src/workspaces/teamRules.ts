import {can, rolesIn} from '../access';
import type {Role, Seat} from '../access';
import type {Membership, MembershipStatus} from './records';

/** The roles whose holders this seat may invite, suspend, restore or remove. */
export function rolesManagedBy(seat: Seat): readonly Role[] {
  const all = rolesIn[seat.module];
  if (can(seat, 'team:full')) {
    return all;
  }
  if (can(seat, 'team:work')) {
    return all.filter(role => role !== 'owner' && role !== 'manager');
  }
  return can(seat, 'people:work') ? ['member'] : [];
}

/** An organisation's staff may invite a member, but not let one in. */
export const mayApprove = (seat: Seat): boolean =>
  can(seat, 'people:work') && !(seat.module === 'org' && seat.role === 'staff');

const moves: Record<MembershipStatus, MembershipStatus[]> = {
  invited: ['suspended', 'left'],
  applied: ['left'],
  active: ['suspended', 'left'],
  suspended: ['active', 'left'],
  left: [],
};

/** Where the office may move a membership. Only its holder takes up an invitation. */
export const nextMembershipStatuses = ({
  status,
  needsApproval,
}: Pick<Membership, 'status' | 'needsApproval'>): MembershipStatus[] =>
  needsApproval ? ['active', 'left'] : moves[status];
