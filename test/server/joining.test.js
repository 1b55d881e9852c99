import {expect, test} from 'vitest';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

async function createFixture(module = 'business') {
  const office = await server.openOffice(module);
  const {code} = await office.owner.post('/join-code');
  const consumer = await server.signIn();
  const joinWorkspace = (typedCode = code) =>
    consumer.post('/join', {code: typedCode, name: 'Lena Ortiz'});
  const setStatus = ({id, version}, status) =>
    office.owner.patch(`/memberships/${id}`, {version, status});
  return {...office, code, consumer, joinWorkspace, setStatus};
}

test('a new workspace has no join code', async () => {
  const {owner} = await server.openOffice('business');
  expect(await owner.get('/join-code')).toEqual({code: null});
});

test.each([
  ['business', 'active'],
  ['property', 'applied'],
  ['org', 'applied'],
])('joining a %s creates an %s membership', async (module, status) => {
  const {joinWorkspace} = await createFixture(module);
  expect(await joinWorkspace()).toMatchObject({
    role: 'member',
    status,
    personName: 'Lena Ortiz',
  });
});

test('the code ignores case, spaces and hyphens', async () => {
  const {id, code, joinWorkspace} = await createFixture();
  const typedCode = `${code.slice(0, 5)} - ${code.slice(5)}`.toLowerCase();
  expect((await joinWorkspace(typedCode)).workspaceId).toBe(id);
});

test('an applicant has access only after approval', async () => {
  const {path, consumer, joinWorkspace, setStatus} = await createFixture('org');
  const membership = await joinWorkspace();
  await expect(consumer.get(path)).rejects.toMatchObject({status: 403});
  await setStatus(membership, 'active');
  expect(await consumer.list(`${path}/people`)).toMatchObject([
    {id: membership.personId, status: 'active'},
  ]);
});

test('an application alerts the owner', async () => {
  const {owner, joinWorkspace} = await createFixture('property');
  const {id} = await joinWorkspace();
  expect(await owner.account.list('/alerts')).toMatchObject([
    {kind: 'member_waiting', entityId: id},
  ]);
});

test('joining never links a Person with the same e-mail address', async () => {
  const {owner, consumer, joinWorkspace} = await createFixture();
  const {email} = consumer;
  const relative = await owner.post('/people', {name: 'Lena Ortiz', email});
  expect((await joinWorkspace()).personId).not.toBe(relative.id);
});

test('concurrent requests create one Person', async () => {
  const {owner, joinWorkspace} = await createFixture();
  await race(4, () => joinWorkspace());
  expect(await owner.list('/people')).toHaveLength(1);
});

test.each([
  ['replaced', 'post'],
  ['turned off', 'delete'],
])('a code that was %s is invalid', async (_, method) => {
  const {owner, joinWorkspace} = await createFixture();
  await owner[method]('/join-code');
  expect(await server.refusal(joinWorkspace)).toMatchObject({
    status: 400,
    fields: {code: 'That code is wrong or no longer in use.'},
  });
});

test('joining again does not lift a suspension', async () => {
  const {joinWorkspace, setStatus} = await createFixture();
  await setStatus(await joinWorkspace(), 'suspended');
  expect(await server.refusal(joinWorkspace)).toMatchObject({status: 409});
});

test('a former manager rejoins as a member', async () => {
  const {code, hire} = await createFixture();
  const manager = await hire('manager');
  await manager.post('/leave');
  expect(
    await manager.account.post('/join', {code, name: 'Daniel Wong'}),
  ).toMatchObject({id: manager.membershipId, role: 'member'});
});

test('ten wrong codes block the user, even for the right code', async () => {
  const {joinWorkspace} = await createFixture();
  await race(10, () => joinWorkspace('WRONG'));
  expect(await server.refusal(joinWorkspace)).toMatchObject({
    status: 429,
    retryAfterSeconds: 3600,
  });
});

test('an applicant can withdraw', async () => {
  const {id, owner, consumer, joinWorkspace} = await createFixture('org');
  await joinWorkspace();
  await consumer.post(`/invitations/${id}`, {accept: false});
  expect(await owner.list('/people', {needsApproval: true})).toEqual([]);
});

test('an applicant cannot accept their own application', async () => {
  const {id, consumer, joinWorkspace} = await createFixture('org');
  await joinWorkspace();
  expect(
    await server.refusal(() =>
      consumer.post(`/invitations/${id}`, {accept: true}),
    ),
  ).toMatchObject({status: 404});
});

test('an applicant is not told the payment instructions', async () => {
  const {owner, consumer, joinWorkspace} = await createFixture('org');
  await owner.patch('', {version: 1, paymentInstructions: 'Account 1234'});
  await joinWorkspace();
  expect(await consumer.list('/workspaces')).toMatchObject([
    {paymentInstructions: null},
  ]);
});
