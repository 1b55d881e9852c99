import type {InferType} from 'yup';
import {can, roles} from '../access';
import type {Seat} from '../access';
import {is, record} from '../wire';
import {mayApprove, membershipStatuses} from '../workspaces';

/** Follows the person's membership where there is one. */
export const personStatuses = [
  'active',
  'waiting',
  'suspended',
  'left',
] as const;
export type PersonStatus = (typeof personStatuses)[number];

export const personRecord = record({
  workspaceId: is.id,
  name: is.text,
  email: is.text.nullable(),
  phone: is.text.nullable(),
  status: is.oneOf(personStatuses),
  archived: is.flag,
  joinedAt: is.day,
  leftAt: is.day.nullable(),
  /** The first of the person's units; `unitLabels` names them all. */
  unitId: is.id.nullable(),
  unitLabels: is.text.nullable(),
  membershipId: is.id.nullable(),
  membershipStatus: is.oneOf(membershipStatuses).nullable(),
  membershipVersion: is.integer.nullable(),
  membershipNeedsApproval: is.flag.nullable(),
  role: is.oneOf(roles).nullable(),
  /** Sets the tier. The loyalty fields are zero or empty outside a business. */
  points: is.integer,
  /** `points` less what has been spent. */
  pointsBalance: is.integer,
  tierId: is.id.nullable(),
  tierName: is.text.nullable(),
  badgeNames: is.listOf(is.text),
});
export type Person = InferType<typeof personRecord>;

/** True if the person, or only their membership, is waiting for approval. */
export const needsApproval = (person: Person): boolean =>
  !person.archived &&
  (person.status === 'waiting' || person.membershipNeedsApproval === true);

/** Admitting someone who is waiting, was declined or has left is an approval. */
export const canChangePersonStatus = (seat: Seat, {status}: Person): boolean =>
  status === 'waiting' || status === 'left'
    ? mayApprove(seat)
    : can(seat, 'people:work');
