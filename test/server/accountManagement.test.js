import {describe, expect, test} from 'vitest';
import {listenAs} from '../support/eventStream';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();
const {anonymous, clock, mailbox} = server;

async function requestSignInCode(email) {
  clock.advance({seconds: 60});
  await anonymous.post('/auth/otp/request', {email});
  return mailbox.latestCode(email);
}

const getAccessStatus = async ({accessToken}) =>
  (
    await anonymous.raw('GET', '/me', {
      headers: {authorization: `Bearer ${accessToken}`},
    })
  ).statusCode;

describe('signed-in devices', () => {
  async function createTwoDeviceUser() {
    const user = await server.signIn();
    const tokens = await anonymous.post('/auth/otp/verify', {
      email: user.email,
      code: await requestSignInCode(user.email),
      deviceName: 'Ana’s Pixel',
    });
    const [{id}] = await user.list('/me/sessions', {q: 'pixel'});
    return {user, tokens, path: `/me/sessions/${id}`};
  }

  test('are listed by name, the current one first', async () => {
    const {user} = await createTwoDeviceUser();
    expect(await user.list('/me/sessions')).toMatchObject([
      {deviceName: null, current: true},
      {deviceName: 'Ana’s Pixel', current: false},
    ]);
  });

  test('page past the current one', async () => {
    const {user} = await createTwoDeviceUser();
    const {nextCursor: cursor} = await user.get('/me/sessions', {limit: 1});
    expect(await user.list('/me/sessions', {cursor})).toMatchObject([
      {deviceName: 'Ana’s Pixel'},
    ]);
  });

  test('ending one revokes its access and refresh tokens', async () => {
    const {user, tokens, path} = await createTwoDeviceUser();
    await user.delete(path);
    expect(await getAccessStatus(tokens)).toBe(401);
    await expect(anonymous.post('/auth/refresh', tokens)).rejects.toMatchObject(
      {status: 401},
    );
  });

  test('ending one closes its event stream', async () => {
    const office = await server.openOffice('property');
    const {closed} = await listenAs(office.owner, office);
    const [{id}] = await office.owner.account.list('/me/sessions');
    await office.owner.account.delete(`/me/sessions/${id}`);
    await expect(closed).resolves.toBeUndefined();
  });

  test('another user cannot end one', async () => {
    const {tokens, path} = await createTwoDeviceUser();
    const otherUser = await server.signIn();
    await expect(otherUser.delete(path)).rejects.toMatchObject({status: 404});
    expect(await getAccessStatus(tokens)).toBe(200);
  });

  test('are not listed after 60 idle days', async () => {
    const {user} = await createTwoDeviceUser();
    clock.advance({days: 61});
    expect(await user.list('/me/sessions')).toMatchObject([{current: true}]);
  });
});

describe('deleting an account', () => {
  async function requestDeletionCode(account) {
    await account.post('/me/deletion/code');
    return mailbox.latestCode(account.email);
  }

  const deleteAccount = async account =>
    account.post('/me/deletion', {code: await requestDeletionCode(account)});

  async function createDeletedManager() {
    const office = await server.openOffice('property');
    const manager = await office.hire('manager', {name: 'Ana Lim'});
    await manager.account.patch('/me', {
      displayName: 'Ana',
      pushToken: 'token',
    });
    await manager.post('/units', {label: 'A-1'});
    await deleteAccount(manager.account);
    return {...office, manager};
  }

  test('signs the user out', async () => {
    const {manager} = await createDeletedManager();
    expect(await getAccessStatus(manager.client.tokens)).toBe(401);
  });

  test('erases the address, name and push token', async () => {
    const {manager} = await createDeletedManager();
    expect(
      await server.sql('select * from users where id = $1', manager.userId),
    ).toMatchObject([
      {
        email: expect.stringMatching(/^Deleted account \w+$/),
        display_name: null,
        push_token: null,
      },
    ]);
  });

  test('ends the membership and unlinks the Person', async () => {
    const {owner, manager} = await createDeletedManager();
    expect(
      await owner.get(`/memberships/${manager.membershipId}`),
    ).toMatchObject({status: 'left', personId: null});
  });

  test('keeps the workspace’s records', async () => {
    const {owner} = await createDeletedManager();
    expect(await owner.list('/units')).toMatchObject([{label: 'A-1'}]);
    expect(await owner.list('/people')).toMatchObject([{name: 'Ana Lim'}]);
  });

  test('logs who the account belonged to', async () => {
    const {owner, manager} = await createDeletedManager();
    expect(
      await owner.list('/audit', {action: 'account_deleted'}),
    ).toMatchObject([{actorId: manager.userId, after: {name: 'Ana'}}]);
  });

  test('leaves the history intact', async () => {
    const {owner} = await createDeletedManager();
    expect(await owner.get('/audit/verify')).toMatchObject({
      intact: true,
      unsealedEntries: 0,
    });
  });

  test('lets the address start a new account', async () => {
    const {manager} = await createDeletedManager();
    clock.advance({seconds: 60});
    const account = await server.signIn(manager.email);
    expect(account.userId).not.toBe(manager.userId);
  });

  test('is refused for a last owner', async () => {
    const {owner} = await server.openOffice('property');
    expect(
      await server.refusal(() => deleteAccount(owner.account)),
    ).toMatchObject({
      status: 409,
      message:
        'You are the only owner of Maple Court. Make someone else an owner first.',
    });
  });

  test('by two owners at once leaves one of them an owner', async () => {
    const office = await server.openOffice('property');
    const accounts = [
      office.owner.account,
      (await office.hire('owner')).account,
    ];
    const codes = await Promise.all(accounts.map(requestDeletionCode));
    const {lost} = await race(2, index =>
      accounts[index].post('/me/deletion', {code: codes[index]}),
    );
    expect(lost).toMatchObject([{status: 409}]);
    expect(
      await server.sql(
        "select role from memberships where workspace_id = $1 and status = 'active'",
        office.id,
      ),
    ).toEqual([{role: 'owner'}]);
  });

  test('does not accept a sign-in code', async () => {
    const account = await server.signIn();
    const code = await requestSignInCode(account.email);
    await expect(account.post('/me/deletion', {code})).rejects.toMatchObject({
      status: 400,
    });
  });

  test('uses a code that cannot sign in', async () => {
    const account = await server.signIn();
    const body = {
      email: account.email,
      code: await requestDeletionCode(account),
    };
    await expect(
      anonymous.post('/auth/otp/verify', body),
    ).rejects.toMatchObject({status: 400});
  });
});
