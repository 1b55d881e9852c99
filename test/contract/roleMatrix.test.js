import {describe, expect, test} from 'vitest';
import {can, rolesIn} from '@hallkeep/contract';

// This table restates the access policy on purpose: do not derive it from matrix.ts.
// Access levels: F full, W work, R read-only, S own records, - none, x no such role.
const ROLES = ['owner', 'manager', 'staff', 'guard', 'committee', 'member'];

const SHARED_ROWS = [
  ['F R - - - -', ['settings']],
  ['F W - - - -', ['team']],
  ['R R - - - -', ['audit']],
  ['R R R - R -', ['dashboard']],
  ['F F - - - -', ['oversight']],
  ['F F W - W S', ['posts', 'messages', 'documents']],
];

const MODULE_ROWS = {
  business: [
    ['F F R x x S', ['catalogue']],
    ['F F W x x S', ['orders', 'people']],
  ],
  property: [
    ['F F R - R S', ['units', 'billing', 'facilities']],
    ['F F W - R S', ['people', 'residents', 'invoices']],
    ['F F W W - S', ['visitors']],
    ['F F W - R S', ['incidents', 'bookings']],
  ],
  org: [
    ['F F W x W S', ['people']],
    ['F F R x R -', ['billing']],
    ['F F W x R S', ['invoices']],
    ['F F W x F S', ['activities']],
    ['F F R x F S', ['polls']],
  ],
};

const NEEDS_BY_GRANT = {
  F: ['readOwn', 'read', 'workOwn', 'work', 'full'],
  W: ['readOwn', 'read', 'workOwn', 'work'],
  R: ['readOwn', 'read'],
  S: ['readOwn', 'workOwn'],
  '-': [],
};

const listAreas = rows => rows.flatMap(([, areas]) => areas);
const getGrant = (row, role) => row.split(' ')[ROLES.indexOf(role)];
const listMetNeeds = (seat, area) =>
  NEEDS_BY_GRANT.F.filter(need => can(seat, `${area}:${need}`));

describe.each(Object.entries(MODULE_ROWS))('%s', (module, moduleRows) => {
  const rows = [...SHARED_ROWS, ...moduleRows];
  const roles = ROLES.filter(role => getGrant(moduleRows[0][0], role) !== 'x');

  test('has the roles of the policy', () => {
    expect(rolesIn[module]).toEqual(roles);
  });

  test.each(rows.flatMap(([row, areas]) => areas.map(area => [area, row])))(
    'grants %s as %s',
    (area, row) => {
      for (const role of roles) {
        expect(listMetNeeds({module, role}, area), role).toEqual(
          NEEDS_BY_GRANT[getGrant(row, role)],
        );
      }
    },
  );

  test('grants nothing in the areas of other modules', () => {
    const otherAreas = listAreas(Object.values(MODULE_ROWS).flat()).filter(
      area => !listAreas(rows).includes(area),
    );
    const metNeeds = otherAreas.flatMap(area =>
      roles.flatMap(role => listMetNeeds({module, role}, area)),
    );
    expect(metNeeds).toEqual([]);
  });
});
