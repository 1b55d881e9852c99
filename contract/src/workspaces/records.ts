import type {InferType} from 'yup';
import {modules, roles} from '../access';
import {is, record} from '../wire';

export const membershipStatuses = [
  'invited',
  'applied',
  'active',
  'suspended',
  'left',
] as const;
export type MembershipStatus = (typeof membershipStatuses)[number];

/** A workspace together with the caller's place in it. */
export const workspaceRecord = record({
  name: is.text,
  module: is.oneOf(modules),
  currency: is.text,
  timeZone: is.text,
  utcOffset: is.text,
  /** Null unless the membership is active, as is `paymentInstructions`. */
  address: is.text.nullable(),
  paymentInstructions: is.text.nullable(),
  membershipId: is.id,
  role: is.oneOf(roles),
  status: is.oneOf(membershipStatuses),
  personId: is.id.nullable(),
});
export type Workspace = InferType<typeof workspaceRecord>;

export const membershipRecord = record({
  workspaceId: is.id,
  userId: is.id,
  email: is.text,
  displayName: is.text.nullable(),
  role: is.oneOf(roles),
  status: is.oneOf(membershipStatuses),
  needsApproval: is.flag,
  personId: is.id.nullable(),
  personName: is.text.nullable(),
});
export type Membership = InferType<typeof membershipRecord>;
