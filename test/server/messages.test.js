import {beforeEach, expect, test} from 'vitest';
import {listenAs} from '../support/eventStream';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

let office;
let owner;
let resident;
let threadPath;
beforeEach(async () => {
  office = await server.openOffice('property');
  owner = office.owner;
  resident = await office.hire('member', {name: 'Mira Tan'});
  threadPath = `/threads/${resident.personId}`;
});

const sendAs = (user, text = 'Hello') =>
  user.post(`${threadPath}/messages`, {text});
const markReadAs = (user, message) =>
  user.post(`${threadPath}/read`, {messageId: message.id});
const getUnreadCount = async user => (await user.get(threadPath)).unreadCount;

test('both sides write to one thread, newest first', async () => {
  await sendAs(owner, 'Your parcel is here.');
  await sendAs(resident, 'Thank you!');
  expect(await resident.list(`${threadPath}/messages`)).toMatchObject([
    {sender: 'person', text: 'Thank you!'},
    {sender: 'office', text: 'Your parcel is here.'},
  ]);
});

test('threads are listed by their last message, across pages', async () => {
  const other = await owner.post('/people', {name: 'Omar'});
  await owner.post('/people', {name: 'No messages'});
  await owner.post(`/threads/${other.id}/messages`, {text: 'Hello'});
  server.clock.advance({minutes: 1});
  await sendAs(resident);

  const {items, nextCursor} = await owner.get('/threads', {limit: 1});
  expect(items).toMatchObject([{personName: 'Mira Tan'}]);
  expect(await owner.list('/threads', {cursor: nextCursor})).toMatchObject([
    {personName: 'Omar'},
  ]);
});

test('an office message is mailed to the person', async () => {
  await sendAs(owner, 'Your parcel is here.');
  await server.runJobs();
  expect(server.mailbox.to(resident.email)).toContainEqual(
    expect.objectContaining({
      subject: 'A message from Maple Court',
      text: expect.stringContaining('Your parcel is here.'),
    }),
  );
});

test('concurrent messages are all counted as unread for the other side', async () => {
  await race(9, index => sendAs(index < 6 ? resident : owner));
  expect(await getUnreadCount(owner)).toBe(6);
  expect(await getUnreadCount(resident)).toBe(3);
});

test('a message after the one marked as read stays unread', async () => {
  const first = await sendAs(resident);
  await sendAs(resident);
  expect(await markReadAs(owner, first)).toMatchObject({unreadCount: 1});
});

test('marking an older message does not make the thread unread again', async () => {
  const first = await sendAs(resident);
  await markReadAs(owner, await sendAs(resident));
  expect(await markReadAs(owner, first)).toMatchObject({unreadCount: 0});
});

test('a read thread leaves the unread filter and the overview', async () => {
  const message = await sendAs(resident);
  expect(await owner.list('/threads', {unread: true})).toHaveLength(1);
  expect(await owner.get('/overview')).toMatchObject({unreadThreads: 1});
  await markReadAs(owner, message);
  expect(await owner.list('/threads', {unread: true})).toEqual([]);
  expect(await owner.get('/overview')).toMatchObject({unreadThreads: 0});
});

test('the office gets one alert for consecutive unread messages', async () => {
  await sendAs(resident, 'First');
  await sendAs(resident, 'Second');
  expect(await owner.account.list('/alerts')).toMatchObject([
    {kind: 'message', title: 'Message from Mira Tan', body: 'First'},
  ]);
});

test('the person gets a live event for an office message', async () => {
  const stream = await listenAs(resident, office);
  await sendAs(owner);
  await stream.hears('messages');
  expect(stream.heard).not.toContain('people');
});

test('only the office is told which colleague wrote a message', async () => {
  expect(await sendAs(owner)).toMatchObject({authorName: owner.email});
  expect(await resident.list(`${threadPath}/messages`)).toMatchObject([
    {authorName: null},
  ]);
});

test('a resident cannot read or write a neighbour’s thread', async () => {
  const message = await sendAs(owner);
  const neighbour = await office.hire('member');
  expect(await neighbour.list('/threads')).toEqual([]);
  for (const call of [
    () => neighbour.get(threadPath),
    () => neighbour.get(`${threadPath}/messages`),
    () => sendAs(neighbour),
    () => markReadAs(neighbour, message),
  ]) {
    expect(await server.refusal(call)).toMatchObject({status: 404});
  }
});

test('a person without an address or an account is not reachable', async () => {
  const {id} = await owner.post('/people', {name: 'Omar'});
  expect(await owner.get(`/threads/${id}`)).toMatchObject({reachable: false});
});

test('a blank message is refused', async () => {
  expect(await server.refusal(() => sendAs(owner, '  '))).toMatchObject({
    status: 400,
  });
});

test('a member can send 60 messages an hour', async () => {
  const {won, lost} = await race(61, () => sendAs(resident));
  expect(won).toHaveLength(60);
  expect(lost).toMatchObject([{status: 429}]);
});
