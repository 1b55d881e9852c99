export const modules = ['business', 'property', 'org'] as const;
export type Module = (typeof modules)[number];

export const roles = [
  'owner',
  'manager',
  'staff',
  'guard',
  'committee',
  'member',
] as const;
export type Role = (typeof roles)[number];

export const rolesIn: Record<Module, readonly Role[]> = {
  business: ['owner', 'manager', 'staff', 'member'],
  property: roles,
  org: ['owner', 'manager', 'staff', 'committee', 'member'],
};

/** A role in a kind of workspace: all that the matrix needs to know. */
export interface Seat {
  module: Module;
  role: Role;
}

export const moduleNames: Record<Module, string> = {
  business: 'Business',
  property: 'Property',
  org: 'Organisation',
};

/** What each kind of workspace calls a Person. */
export const personNouns: Record<Module, string> = {
  business: 'customer',
  property: 'resident',
  org: 'member',
};
