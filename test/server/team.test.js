import {describe, expect, test} from 'vitest';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

async function change(by, {membershipId}, changes, reader = by) {
  const path = `/memberships/${membershipId}`;
  const {version} = await reader.get(path);
  return by.patch(path, {version, ...changes});
}
const statusOf = async call => (await server.refusal(call)).status;

describe('invitations', () => {
  test('are mailed, and become active at sign-in', async () => {
    const {owner, id} = await server.openOffice('property');
    await owner.post('/memberships', {
      email: 'Gita@Example.com',
      role: 'guard',
    });
    await server.runJobs();
    expect(server.mailbox.to('gita@example.com')).toMatchObject([
      {subject: 'You are invited to Maple Court'},
    ]);
    const guard = await server.signIn('gita@example.com');
    expect(await guard.get(`/workspaces/${id}`)).toMatchObject({role: 'guard'});
  });

  test('hide the holder’s name until the picker takes them up', async () => {
    const {owner} = await server.openOffice('business');
    const user = await server.signIn();
    await user.patch('/me', {displayName: 'Sam Okafor'});
    const invited = await owner.post('/memberships', {
      email: user.email,
      role: 'staff',
    });
    expect(invited).toMatchObject({status: 'invited', displayName: null});
    expect(await user.list('/workspaces')).toMatchObject([{status: 'active'}]);
    expect(await owner.get(`/memberships/${invited.id}`)).toMatchObject({
      displayName: 'Sam Okafor',
    });
  });

  test('to be owner must be accepted', async () => {
    const {owner, id, path} = await server.openOffice('business');
    const user = await server.signIn();
    const invited = await owner.post('/memberships', {
      email: user.email,
      role: 'owner',
    });
    expect(await user.list('/workspaces')).toMatchObject([{status: 'invited'}]);
    expect(await statusOf(() => user.get(path))).toBe(403);
    expect(
      await statusOf(() =>
        change(owner, {membershipId: invited.id}, {status: 'active'}),
      ),
    ).toBe(409);
    await user.post(`/invitations/${id}`, {accept: true});
    expect(await user.get(path)).toMatchObject({role: 'owner'});
  });

  test('by an organisation’s staff wait for approval', async () => {
    const office = await server.openOffice('org');
    const [staff, committee] = [
      await office.hire('staff'),
      await office.hire('committee'),
    ];
    const user = await server.signIn();
    const {id, personId} = await staff.post('/memberships', {
      email: user.email,
      role: 'member',
    });
    const approval = by => change(by, {membershipId: id}, {status: 'active'});

    expect(await user.list('/workspaces')).toMatchObject([{status: 'invited'}]);
    expect((await staff.get(`/people/${personId}`)).status).toBe('waiting');
    expect(await statusOf(() => approval(staff))).toBe(403);
    await approval(committee);
    expect((await user.get(`${office.path}/people/${personId}`)).status).toBe(
      'active',
    );
  });

  test('go once to an address, and again after it has left', async () => {
    const office = await server.openOffice('business');
    const staff = await office.hire('staff');
    const again = () =>
      office.owner.post('/memberships', {email: staff.email, role: 'manager'});
    expect(await statusOf(again)).toBe(409);
    await staff.post('/leave');
    expect(await again()).toMatchObject({role: 'manager', status: 'invited'});
  });
});

describe('roles', () => {
  test('a manager handles only roles below manager, and staff change none', async () => {
    const {owner, hire} = await server.openOffice('property');
    const [manager, staff, member] = [
      await hire('manager'),
      await hire('staff'),
      await hire('member'),
    ];
    for (const call of [
      () => change(manager, staff, {role: 'manager'}),
      () => change(manager, owner, {status: 'suspended'}),
      () =>
        manager.post('/memberships', {email: 'a@example.com', role: 'owner'}),
      () => staff.post('/memberships', {email: 'a@example.com', role: 'guard'}),
      () => change(staff, member, {role: 'staff'}),
      () => change(staff, staff, {role: 'manager'}, owner),
    ]) {
      expect(await statusOf(call)).toBe(403);
    }
    expect((await change(manager, staff, {role: 'guard'})).role).toBe('guard');
  });

  test('a business has no guard', async () => {
    const {owner} = await server.openOffice('business');
    const guard = {email: 'g@example.com', role: 'guard'};
    expect(await statusOf(() => owner.post('/memberships', guard))).toBe(400);
  });

  test('a suspension bites on the next request, and can be lifted', async () => {
    const {owner, hire} = await server.openOffice('property');
    const staff = await hire('staff');
    await change(owner, staff, {status: 'suspended'});
    expect(await statusOf(() => staff.get('/units'))).toBe(403);
    await change(owner, staff, {status: 'active'});
    expect(await staff.list('/units')).toEqual([]);
  });

  test('the last owner can neither step down nor leave', async () => {
    const {owner} = await server.openOffice('org');
    expect(await statusOf(() => change(owner, owner, {role: 'staff'}))).toBe(
      409,
    );
    expect(await statusOf(() => owner.post('/leave'))).toBe(409);
  });

  test('two owners demoting each other at once leave one', async () => {
    const office = await server.openOffice('org');
    const owners = [office.owner, await office.hire('owner')];
    const {won} = await race(2, at =>
      change(owners[at], owners[1 - at], {role: 'staff'}),
    );
    expect(won).toHaveLength(1);
  });
});

describe('a user’s own membership', () => {
  test('is named by their workspace record', async () => {
    const {hire} = await server.openOffice('business');
    const member = await hire('member');
    expect((await member.get('')).membershipId).toBe(member.membershipId);
  });

  test.each(['manager', 'guard', 'member'])(
    'can be set to left by a %s',
    async role => {
      const {hire} = await server.openOffice('property');
      const user = await hire(role);
      expect((await change(user, user, {status: 'left'})).status).toBe('left');
    },
  );

  test.each([
    {role: 'owner'},
    {role: 'owner', status: 'left'},
    {personId: null},
    {status: 'suspended'},
  ])('cannot be changed by a member with %j', async changes => {
    const {hire} = await server.openOffice('property');
    const member = await hire('member');
    expect(await statusOf(() => change(member, member, changes))).toBe(403);
  });
});

describe.each(['guard', 'committee', 'member'])('a property’s %s', role => {
  test.each(['GET', 'PATCH'])(
    'gets a logged 403 for %s of another membership',
    async method => {
      const {owner, hire} = await server.openOffice('property');
      const [user, other] = await Promise.all([hire(role), hire('member')]);
      const path = `/memberships/${other.membershipId}`;
      const body = {version: 2, status: 'left'};
      expect((await user.raw(method, path, {body})).statusCode).toBe(403);
      expect(await owner.list('/audit', {action: 'denied'})).toHaveLength(1);
    },
  );
});

describe.each([{archived: true}, {status: 'suspended'}])(
  'a person with %j',
  changes => {
    async function createFixture() {
      const {owner, hire} = await server.openOffice('org');
      const {id, version} = await owner.post('/people', {name: 'Mira Tan'});
      await owner.patch(`/people/${id}`, {version, ...changes});
      return {owner, hire, personId: id};
    }

    test('cannot be invited', async () => {
      const {owner, personId} = await createFixture();
      const body = {email: 'mira@example.com', role: 'member', personId};
      expect(await statusOf(() => owner.post('/memberships', body))).toBe(409);
    });

    test('cannot be linked to an account', async () => {
      const {owner, hire, personId} = await createFixture();
      const member = await hire('member');
      expect(await statusOf(() => change(owner, member, {personId}))).toBe(409);
    });
  },
);
