import fc from 'fast-check';
import {beforeEach, describe, expect, test} from 'vitest';
import {visitorStatuses} from '@hallkeep/contract';
import {searchVisitors} from '../../src/utils/visitors/searchVisitors';
import {createGateFixture, setVisitorStatus} from '../support/gateFixture';
import {holds} from '../support/properties';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const {office, owner, unit, guard, createGuard, createVisitor} =
  await createGateFixture(server);
const secondGuard = await createGuard('Rosa Diaz');
const resident = await office.hire('member', {unitId: unit.id});
const otherUnit = await owner.post('/units', {label: 'B-1-04'});

const YESTERDAY = '2025-05-17';
const TOMORROW = '2025-05-19';

const getNames = visitors => visitors.map(({name}) => name);

async function expectRefusal(request, expected) {
  expect(await server.refusal(request)).toMatchObject(expected);
}

beforeEach(() => server.clock.set(NOW));

describe('registration', () => {
  test('a pre-registered visitor is expected and has a pass code', async () => {
    expect(await createVisitor({}, resident)).toMatchObject({
      status: 'expected',
      unitLabel: 'A-2-01',
      passCode: expect.stringMatching(/^[2-9B-Z]{6}$/),
    });
  });

  test('a walk-in is approved by the same request', async () => {
    expect(await createVisitor({walkIn: true}, guard)).toMatchObject({
      status: 'approved',
      decidedBy: guard.userId,
      decidedAt: NOW,
    });
  });

  test('a walk-in for another day is invalid', () =>
    expectRefusal(() => createVisitor({walkIn: true, expectedDate: TOMORROW}), {
      status: 400,
    }));

  test('an archived unit takes no visitors', async () => {
    const {id: unitId} = await owner.post('/units', {label: 'Old annex'});
    await owner.patch(`/units/${unitId}`, {version: 1, archived: true});
    await expectRefusal(() => createVisitor({unitId}), {status: 409});
  });

  test('the unit lookup gives a guard only ids and labels', async () => {
    expect(await guard.list('/unit-labels', {q: 'a201'})).toEqual([
      {id: unit.id, label: 'A-2-01'},
    ]);
  });
});

describe('decisions', () => {
  test('any sequence of requests applies only the allowed transitions', () => {
    const allowed = [
      'expected>approved',
      'expected>rejected',
      'expected>cancelled',
      'approved>checked_out',
    ];
    const sequences = fc.array(fc.constantFrom(...visitorStatuses), {
      minLength: 2,
      maxLength: 5,
    });
    const property = fc.asyncProperty(sequences, async statuses => {
      let visitor = await createVisitor();
      for (const status of statuses) {
        const request = () => setVisitorStatus(guard, visitor, status);
        if (allowed.includes(`${visitor.status}>${status}`)) {
          visitor = await request();
          expect(visitor.status).toBe(status);
        } else {
          await expectRefusal(request, {status: 409});
        }
      }
    });
    return holds(property, 25);
  });

  test.each([
    ['guard', YESTERDAY],
    ['guard', TOMORROW],
    ['staff', TOMORROW],
  ])('a %s cannot approve a visit for %s', async (role, expectedDate) => {
    const user = await office.hire(role);
    const visitor = await createVisitor({expectedDate});
    await expectRefusal(() => setVisitorStatus(user, visitor, 'approved'), {
      status: 403,
      message: 'Not permitted',
    });
  });

  test('a manager approves a visit for another day', async () => {
    const manager = await office.hire('manager');
    const visitor = await createVisitor({expectedDate: TOMORROW});
    const {status} = await setVisitorStatus(manager, visitor, 'approved');
    expect(status).toBe('approved');
  });

  test('a guard cannot move a visit to today', async () => {
    const {id, version} = await createVisitor({expectedDate: TOMORROW});
    const changes = {version, expectedDate: office.today()};
    await expectRefusal(() => guard.patch(`/visitors/${id}`, changes), {
      status: 403,
    });
  });

  test('exactly one of six concurrent decisions is applied', async () => {
    const visitor = await createVisitor();
    const {won} = await race(6, index =>
      setVisitorStatus(guard, visitor, index % 2 ? 'approved' : 'rejected'),
    );
    expect(won).toEqual([await owner.get(`/visitors/${visitor.id}`)]);
  });

  test('a conflict names the visitor and the guard who decided', async () => {
    const visitor = await createVisitor();
    await setVisitorStatus(secondGuard, visitor, 'rejected');
    await expectRefusal(
      () => setVisitorStatus(guard, visitor, 'approved', {from: 'expected'}),
      {
        status: 409,
        message: 'Mira Tan was already rejected by Rosa Diaz.',
        current: {status: 'rejected', version: 2},
      },
    );
  });

  test('a corrected plate does not conflict with a queued decision', async () => {
    const visitor = await createVisitor();
    await owner.patch(`/visitors/${visitor.id}`, {version: 1, plate: 'K 1'});
    expect(
      await setVisitorStatus(guard, visitor, 'approved', {from: 'expected'}),
    ).toMatchObject({status: 'approved', plate: 'K 1'});
  });

  test('a resent decision is applied and logged once', async () => {
    const visitor = await createVisitor();
    const options = {headers: {'idempotency-key': visitor.id}};
    const {won} = await race(3, () =>
      setVisitorStatus(guard, visitor, 'approved', {from: 'expected'}, options),
    );
    expect(won.map(({version}) => version)).toEqual([2, 2, 2]);
    const entries = await owner.list('/audit', {entityId: visitor.id});
    expect(entries.map(({action}) => action)).toEqual(['update', 'create']);
  });
});

describe('device time', () => {
  /** Approves a visitor for 18 May, as a guard who signs in at `receivedAt`. */
  async function approveAt(decidedAt, receivedAt) {
    const visitor = await createVisitor();
    const nightGuard = await office.hire('guard');
    server.clock.set(receivedAt);
    return setVisitorStatus(nightGuard, visitor, 'approved', {decidedAt});
  }

  test('an approval made at 23:58 and sent at 00:05 stores both times', async () => {
    expect(
      await approveAt('2025-05-18T23:58+08:00', '2025-05-19T00:05+08:00'),
    ).toMatchObject({
      status: 'approved',
      decidedAt: '2025-05-18T15:58:00.000Z',
      receivedAt: '2025-05-18T16:05:00.000Z',
    });
  });

  test('a time over 24 hours old does not set the day', async () => {
    await expect(
      approveAt('2025-05-18T23:58+08:00', '2025-05-19T23:59+08:00'),
    ).rejects.toMatchObject({status: 403});
  });

  test('a future time is stored but not trusted', async () => {
    const deviceTime = '2025-05-19T01:00:00.000Z';
    expect(await approveAt(deviceTime, NOW)).toMatchObject({
      decidedAt: NOW,
      deviceTime,
    });
  });
});

describe('a resident', () => {
  test('cannot register a visitor for another unit', () =>
    expectRefusal(() => createVisitor({unitId: otherUnit.id}, resident), {
      status: 404,
    }));

  test('cannot register a walk-in', () =>
    expectRefusal(() => createVisitor({walkIn: true}, resident), {
      status: 403,
    }));

  test('cannot approve their own visitor', async () => {
    const visitor = await createVisitor({}, resident);
    await expectRefusal(() => setVisitorStatus(resident, visitor, 'approved'), {
      status: 403,
    });
  });

  test('cannot cancel a visit to another unit', async () => {
    const visitor = await createVisitor({unitId: otherUnit.id});
    await expectRefusal(
      () => setVisitorStatus(resident, visitor, 'cancelled'),
      {status: 404},
    );
  });

  test('lists only the visitors of their unit', async () => {
    await createVisitor({name: 'Listed own'});
    await createVisitor({name: 'Listed other', unitId: otherUnit.id});
    expect(getNames(await resident.list('/visitors', {q: 'listed'}))).toEqual([
      'Listed own',
    ]);
  });

  test('is not told which guard decided', async () => {
    const {id} = await createVisitor({walkIn: true}, guard);
    expect((await resident.get(`/visitors/${id}`)).decidedByName).toBeNull();
  });

  test('does not see visitors registered before they moved in', async () => {
    const fixture = await createGateFixture(server);
    await fixture.createVisitor({expectedDate: TOMORROW});
    server.clock.advance({days: 1});
    const tenant = await fixture.office.hire('member', {
      unitId: fixture.unit.id,
    });
    expect(await tenant.list('/visitors')).toEqual([]);
  });
});

describe('the roster', async () => {
  const fixture = await createGateFixture(server);
  const annex = await fixture.owner.post('/units', {label: 'Annex 7'});
  const mira = await fixture.createVisitor({plate: 'WXY 4412'});
  const otherDays = {
    'Zoë O’Brien': TOMORROW,
    'Overnight guest': YESTERDAY,
    'No-show': YESTERDAY,
    'Next week': '2025-05-25',
  };
  for (const [name, expectedDate] of Object.entries(otherDays)) {
    const fields = {name, expectedDate, unitId: annex.id};
    const visitor = await fixture.createVisitor(fields);
    if (name === 'Overnight guest') {
      await setVisitorStatus(fixture.owner, visitor, 'approved');
    }
  }
  const roster = (await fixture.guard.get('/visitors/roster')).visitors;

  test('contains today’s, tomorrow’s and inside visitors', () => {
    expect(getNames(roster)).toEqual([
      'Mira Tan',
      'Overnight guest',
      'Zoë O’Brien',
    ]);
  });

  test.each([
    ['a name in any order', 'tan MIRA', ['Mira Tan']],
    ['a name without accents', "zoe o'brien", ['Zoë O’Brien']],
    ['the start of a family name', 'ta', ['Mira Tan']],
    ['a unit', 'A-2-01', ['Mira Tan']],
    ['a unit and a name', 'annex7 guest', ['Overnight guest']],
    ['an unspaced plate', 'wxy4412', ['Mira Tan']],
    ['a differently spaced plate', 'W XY-44 12', ['Mira Tan']],
    ['a pass code', mira.passCode.toLowerCase(), ['Mira Tan']],
    ['a SQL wildcard', '%', []],
  ])('server and device agree on a search for %s', async (_, q, expected) => {
    const serverResults = await fixture.guard.list('/visitors', {q});
    expect(getNames(serverResults)).toEqual(expected);
    expect(getNames(searchVisitors(roster, q))).toEqual(expected);
  });
});

test('a guard cannot move a visit to yesterday, for a backdated approval', async () => {
  const {id, version} = await createVisitor({expectedDate: TOMORROW});
  await expectRefusal(
    () => guard.patch(`/visitors/${id}`, {version, expectedDate: YESTERDAY}),
    {status: 403},
  );
});

test('a visitor is approved in a time zone alias that PostgreSQL lacks', async () => {
  const fixture = await createGateFixture(server);
  await fixture.owner.patch('', {version: 1, timeZone: 'CTT'});
  await fixture.owner.post('/people', {name: 'Lena', unitId: fixture.unit.id});
  const visitor = await fixture.createVisitor({walkIn: true});
  expect(visitor.status).toBe('approved');
});
