import {roles, rolesIn} from './roles';
import type {Module, Role, Seat} from './roles';

const F = 'everything';
const W = 'daily work';
const R = 'read';
const S = 'own records';
const _ = 'nothing';

type Grant = typeof F | typeof W | typeof R | typeof S | typeof _;
type Row = readonly [Grant, Grant, Grant, Grant, Grant, Grant];

// Columns: owner, manager, staff, guard, committee, member.
// prettier-ignore
const everywhere = {
  settings:     [F, R, _, _, _, _],
  team:         [F, W, _, _, _, _],
  audit:        [R, R, _, _, _, _],
  dashboard:    [R, R, R, _, R, _],
  // Import, list export, refund, void, reverse and adjust.
  oversight:    [F, F, _, _, _, _],
  posts:        [F, F, W, _, W, S],
  messages:     [F, F, W, _, W, S],
  documents:    [F, F, W, _, W, S],
} as const;

// prettier-ignore
const grants = {
  business: {
    ...everywhere,
    // Also promotions, tiers, and what a voucher or badge is.
    catalogue:  [F, F, R, _, _, S],
    // Also issuing, awarding and redeeming.
    orders:     [F, F, W, _, _, S],
    people:     [F, F, W, _, _, S],
  },
  property: {
    ...everywhere,
    units:      [F, F, R, _, R, S],
    billing:    [F, F, R, _, R, S],
    facilities: [F, F, R, _, R, S],
    people:     [F, F, W, _, R, S],
    // Who lives in which unit.
    residents:  [F, F, W, _, R, S],
    invoices:   [F, F, W, _, R, S],
    visitors:   [F, F, W, W, _, S],
    incidents:  [F, F, W, _, R, S],
    bookings:   [F, F, W, _, R, S],
  },
  org: {
    ...everywhere,
    people:     [F, F, W, _, W, S],
    // Fee schedules and their runs.
    billing:    [F, F, R, _, R, _],
    invoices:   [F, F, W, _, R, S],
    activities: [F, F, W, _, F, S],
    // Also meetings and minutes.
    polls:      [F, F, R, _, F, S],
  },
} as const;

export type Area = {[M in Module]: keyof (typeof grants)[M]}[Module];

const matrix: Record<Module, Partial<Record<Area, Row>>> = grants;

/** The `Own` needs also admit members, whom the route confines to their own. */
const meets = {
  readOwn: [S, R, W, F],
  read: [R, W, F],
  workOwn: [S, W, F],
  work: [W, F],
  full: [F],
} satisfies Record<string, Grant[]>;

type Need = keyof typeof meets;
export type Permission = `${Area}:${Need}`;

export function can({module, role}: Seat, permission: Permission): boolean {
  const [area, need] = permission.split(':') as [Area, Need];
  const enough: Grant[] = meets[need];
  return enough.includes(matrix[module][area]?.[roles.indexOf(role)] ?? _);
}

export const rolesThatCan = (module: Module, permission: Permission): Role[] =>
  rolesIn[module].filter(role => can({module, role}, permission));
