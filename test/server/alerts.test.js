import {describe, expect, test} from 'vitest';
import {listenAs} from '../support/eventStream';
import {createGateFixture} from '../support/gateFixture';
import {startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const pushedMessages = [];
const server = await startTestServer(
  {},
  {send: async messages => pushedMessages.push(...messages)},
);

async function createFixture() {
  const fixture = await createGateFixture(server);
  const admitVisitor = fields =>
    fixture.createVisitor({walkIn: true, ...fields}, fixture.guard);
  const updateMembership = ({membershipId}, changes) =>
    fixture.owner.patch(`/memberships/${membershipId}`, {
      version: 2,
      ...changes,
    });
  return {...fixture, admitVisitor, updateMembership};
}

const listAlerts = (user, query) => user.account.list('/alerts', query);

const getUnreadCount = async user =>
  (await user.account.get('/alerts/unread-count')).count;

describe('recipients', () => {
  test('an arrival alerts the office', async () => {
    const {owner, admitVisitor} = await createFixture();
    const visitor = await admitVisitor({plate: 'WXY 4412'});
    expect(await listAlerts(owner)).toMatchObject([
      {
        kind: 'visitor_arrived',
        entityId: visitor.id,
        title: 'Mira Tan has arrived',
        body: 'Visiting A-2-01 · WXY 4412',
        workspaceName: 'Maple Court',
        read: false,
      },
    ]);
  });

  test('an arrival does not alert the guard who approved it', async () => {
    const {guard, admitVisitor} = await createFixture();
    await admitVisitor();
    expect(await listAlerts(guard)).toEqual([]);
  });

  test('only a registration for today alerts the guards', async () => {
    const {guard, createVisitor} = await createFixture();
    await createVisitor({expectedDate: '2025-05-19'});
    const {id} = await createVisitor();
    expect(await listAlerts(guard)).toMatchObject([
      {kind: 'visitor_expected', entityId: id},
    ]);
  });

  test('a resident’s Inbox has their own visitor and not a neighbour’s', async () => {
    const {office, owner, unit, admitVisitor} = await createFixture();
    const resident = await office.hire('member', {unitId: unit.id});
    const otherUnit = await owner.post('/units', {label: 'B-1'});
    await admitVisitor({unitId: otherUnit.id});
    const {id} = await admitVisitor();
    expect(await listAlerts(resident)).toMatchObject([{entityId: id}]);
  });

  test.each([{role: 'committee'}, {role: 'member'}, {status: 'suspended'}])(
    'changing staff to %o hides their earlier visitor alerts',
    async changes => {
      const {office, admitVisitor, updateMembership} = await createFixture();
      const staff = await office.hire('staff');
      await admitVisitor();
      expect(await listAlerts(staff)).toHaveLength(1);
      await updateMembership(staff, changes);
      expect(await listAlerts(staff)).toEqual([]);
    },
  );
});

describe('read state', () => {
  async function createTwoAlerts() {
    const fixture = await createFixture();
    await fixture.admitVisitor();
    await fixture.admitVisitor();
    return {...fixture, alerts: await listAlerts(fixture.owner)};
  }

  test('marking one alert read leaves the other unread', async () => {
    const {owner, alerts} = await createTwoAlerts();
    await owner.account.patch(`/alerts/${alerts[0].id}`, {read: true});
    expect(await listAlerts(owner, {read: false})).toEqual([alerts[1]]);
  });

  test('marking all read affects only the caller', async () => {
    const {owner, guard, createVisitor} = await createTwoAlerts();
    await createVisitor();
    await owner.account.post('/alerts/read-all');
    expect(await getUnreadCount(owner)).toBe(0);
    expect(await getUnreadCount(guard)).toBe(1);
  });

  test('another user’s alert is not found', async () => {
    const {guard, alerts} = await createTwoAlerts();
    await expect(
      guard.account.patch(`/alerts/${alerts[0].id}`, {read: true}),
    ).rejects.toMatchObject({status: 404});
  });
});

test('an alert reaches the user’s stream in another workspace', async () => {
  const {office, owner, admitVisitor} = await createFixture();
  const {currency, timeZone} = office;
  const shop = {name: 'Café', module: 'business', currency, timeZone};
  const {id} = await owner.account.post('/workspaces', shop);
  const stream = await listenAs(owner, {server, path: `/workspaces/${id}`});
  await admitVisitor();
  await stream.hears('alerts');
  expect(stream.heard).toEqual(['alerts']);
});

describe('push', () => {
  async function createPushFixture() {
    const fixture = await createFixture();
    const pushToken = unique('token-');
    await fixture.owner.account.patch('/me', {pushToken});
    async function pushArrival() {
      await fixture.admitVisitor();
      await server.runJobs();
      return pushedMessages.filter(({token}) => token === pushToken);
    }
    return {...fixture, pushToken, pushArrival};
  }

  test('an alert is sent to the saved token', async () => {
    const {owner, pushArrival} = await createPushFixture();
    const messages = await pushArrival();
    const [{id, title, body}] = await listAlerts(owner);
    expect(messages).toMatchObject([{alertId: id, title, body}]);
  });

  test('sign-out stops pushes', async () => {
    const {owner, pushArrival} = await createPushFixture();
    await owner.account.post('/auth/sign-out', owner.client.tokens);
    expect(await pushArrival()).toEqual([]);
  });

  test('a token saved by another user stops the first user’s pushes', async () => {
    const {guard, pushToken, pushArrival} = await createPushFixture();
    await guard.account.patch('/me', {pushToken});
    expect(await pushArrival()).toEqual([]);
  });
});

test('a guard who is also a resident gets no push about a message', async () => {
  const {office, owner} = await createFixture();
  const guard = await office.hire('guard', {name: 'Hassan Idris'});
  const pushToken = unique('token-');
  await guard.account.patch('/me', {pushToken});
  await owner.post(`/threads/${guard.personId}/messages`, {text: 'Hello'});
  await server.runJobs();
  expect(pushedMessages.filter(({token}) => token === pushToken)).toEqual([]);
});

test('moving out hides the alerts about the unit’s visitors', async () => {
  const {office, owner, unit, admitVisitor} = await createFixture();
  const resident = await office.hire('member', {unitId: unit.id});
  await admitVisitor();
  const [residency] = await owner.list('/residencies');
  await owner.delete(`/residencies/${residency.id}`);
  expect(await listAlerts(resident)).toEqual([]);
});
