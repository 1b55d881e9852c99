import {beforeEach, describe, expect, test} from 'vitest';
import {race, startTestServer} from '../support/testServer';
import {unique} from '../support/unique';

const server = await startTestServer();

let office;
let owner;
let staff;
beforeEach(async () => {
  office = await server.openOffice('org');
  owner = office.owner;
  staff = await office.hire('staff');
});

const createMemberAs = (user, fields) =>
  user.post('/people', {
    name: 'Mira Tan',
    email: `${unique('member')}@example.com`,
    inviteAs: 'member',
    ...fields,
  });

const inviteAs = (user, {id, email}) =>
  user.post('/memberships', {email, role: 'member', personId: id});

const approveAs = (user, ...people) =>
  user.post('/people/approvals', {personIds: people.map(({id}) => id)});

const getPerson = ({id}) => owner.get(`/people/${id}`);

describe('adding and inviting in one step', () => {
  test('links the new person to the invited account', async () => {
    const {id, email} = await createMemberAs(owner, {inviteAs: 'committee'});
    const account = await server.signIn(email);
    expect(await account.get(office.path)).toMatchObject({
      role: 'committee',
      personId: id,
    });
  });

  test('creates nothing without an e-mail address', async () => {
    const error = await server.refusal(() =>
      createMemberAs(owner, {email: null}),
    );
    expect(error.fields).toHaveProperty('email');
  });

  test('creates nothing if the address already has access', async () => {
    const error = await server.refusal(() =>
      createMemberAs(owner, {email: staff.email}),
    );
    expect(error.status).toBe(409);
  });

  test('does not let staff grant a role above member', async () => {
    const error = await server.refusal(() =>
      createMemberAs(staff, {inviteAs: 'committee'}),
    );
    expect(error.status).toBe(403);
  });
});

describe('approving', () => {
  test('activates people with and without an account', async () => {
    const invited = await createMemberAs(staff);
    const offline = await createMemberAs(staff, {email: null, inviteAs: null});
    await approveAs(await office.hire('committee'), invited, offline);
    expect(await getPerson(invited)).toMatchObject({
      status: 'active',
      membershipStatus: 'active',
    });
    expect(await getPerson(offline)).toMatchObject({status: 'active'});
  });

  test('leaves unselected people waiting', async () => {
    const unselected = await createMemberAs(staff);
    await approveAs(owner, await createMemberAs(staff));
    expect(await owner.list('/people', {needsApproval: true})).toMatchObject([
      {id: unselected.id},
    ]);
  });

  test('skips a person who is not waiting', async () => {
    const suspended = await createMemberAs(owner, {
      status: 'suspended',
      inviteAs: null,
    });
    expect(await approveAs(owner, suspended)).toEqual({approvedCount: 0});
    expect(await getPerson(suspended)).toMatchObject({status: 'suspended'});
  });

  test('counts a person once across concurrent requests', async () => {
    const person = await createMemberAs(staff);
    const {won} = await race(4, () => approveAs(owner, person));
    expect(won.map(({approvedCount}) => approvedCount).sort()).toEqual([
      0, 0, 0, 1,
    ]);
  });

  test('is not permitted to staff', async () => {
    const person = await createMemberAs(staff);
    expect(await server.refusal(() => approveAs(staff, person))).toMatchObject({
      status: 403,
    });
  });

  test('covers an active person whose invitation came from staff', async () => {
    const person = await createMemberAs(owner, {inviteAs: null});
    await inviteAs(staff, person);
    expect(await owner.get('/overview')).toMatchObject({waitingPeople: 1});
    await approveAs(owner, person);
    expect(await getPerson(person)).toMatchObject({membershipStatus: 'active'});
  });

  test('works by PATCH for a waiting person whom an owner then invited', async () => {
    const person = await createMemberAs(staff, {inviteAs: null});
    await inviteAs(owner, person);
    expect(
      await owner.patch(`/people/${person.id}`, {version: 1, status: 'active'}),
    ).toMatchObject({
      status: 'active',
      membershipStatus: 'invited',
    });
  });
});

describe('lists', () => {
  test('the joined filter returns the people counted as new', async () => {
    await owner.post('/people', {name: 'New', joinedAt: '2025-05-12'});
    await owner.post('/people', {name: 'Earlier', joinedAt: '2025-05-11'});
    const {from, to, newMembers} = await owner.get('/dashboard');
    expect(newMembers).toBe(1);
    expect(
      await owner.list('/people', {joinedFrom: from, joinedTo: to}),
    ).toMatchObject([{name: 'New'}]);
  });

  test('the left filter returns the people counted as departed, archived ones too', async () => {
    await owner.post('/people', {name: 'Active'});
    const {id} = await owner.post('/people', {name: 'Departed'});
    await owner.patch(`/people/${id}`, {
      version: 1,
      status: 'left',
      archived: true,
    });
    const {from, to, departedMembers} = await owner.get('/dashboard');
    expect(departedMembers).toBe(1);
    expect(
      await owner.list('/people', {leftFrom: from, leftTo: to}),
    ).toMatchObject([{name: 'Departed'}]);
  });

  test('hasEmail=false returns people without an address', async () => {
    await createMemberAs(owner);
    await owner.post('/people', {name: 'Offline'});
    expect(await owner.list('/people', {hasEmail: false})).toMatchObject([
      {name: 'Offline'},
    ]);
  });
});

test.each(['active', 'suspended'])(
  'staff cannot make a declined applicant %s',
  async status => {
    const applicant = await staff.post('/people', {name: 'Mira Tan'});
    const path = `/people/${applicant.id}`;
    const {version} = await owner.patch(path, {version: 1, status: 'left'});
    expect(
      await server.refusal(() => staff.patch(path, {version, status})),
    ).toMatchObject({status: 403});
  },
);

test('staff cannot link an active account to a waiting person', async () => {
  const {membershipId} = await office.hire('member');
  const {id: personId} = await staff.post('/people', {name: 'Mira Tan'});
  expect(
    await server.refusal(() =>
      staff.patch(`/memberships/${membershipId}`, {version: 2, personId}),
    ),
  ).toMatchObject({status: 403});
});
