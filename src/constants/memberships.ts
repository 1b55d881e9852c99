import type {MembershipStatus, Role} from '@hallkeep/contract';
import type {Status} from '../components/common';

export const membershipPills: Record<MembershipStatus, Status> = {
  invited: {label: 'Invited', tone: 'blue'},
  applied: {label: 'Applied', tone: 'yellow'},
  active: {label: 'Active', tone: 'green'},
  suspended: {label: 'Suspended', tone: 'red'},
  left: {label: 'Left', tone: 'muted'},
};

export const rolePurposes: Record<Role, string> = {
  owner: 'Everything, including settings and other owners.',
  manager: 'Everything but settings, and the team below manager.',
  staff: 'Daily work, without voids, refunds or setup.',
  guard: 'Visitors at the gate, and nothing else.',
  committee: 'Reads the books, posts, and handles documents and votes.',
  member: 'Only their own records and what is published.',
};
