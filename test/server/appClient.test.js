import {expect, test, vi} from 'vitest';
import {routes} from '@hallkeep/contract';
import {signedOut, timedOut} from '../../src/api/ApiError';
import {createHttpApi} from '../../src/api/createHttpApi';
import {TokenKeeper} from '../../src/api/TokenKeeper';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();

function keychainWith(tokens) {
  let secret = JSON.stringify(tokens);
  return {
    read: async () => secret,
    write: vi.fn(async value => (secret = value)),
    clear: async () => (secret = null),
  };
}

async function signedInApi() {
  const user = await server.signIn();
  const keychain = keychainWith(user.client.tokens);
  const crashReports = {noteFailedCall: vi.fn()};
  const device = {keychain, crashReports, deviceId: async () => 'phone'};
  return {...device, user, api: createHttpApi(await server.listen(), device)};
}

test('five calls that get 401 together share one refresh', async () => {
  const {api, keychain, user} = await signedInApi();
  server.clock.advance({minutes: 16});
  const replies = await Promise.all(
    Array.from({length: 5}, () => api.call(routes.getMe, {})),
  );
  expect(replies).toMatchObject(Array(5).fill({email: user.email}));
  expect(keychain.write).toHaveBeenCalledOnce();
});

test('a verified source carries a refreshed access token', async () => {
  const {api} = await signedInApi();
  server.clock.advance({minutes: 16});
  const {uri, headers} = await api.getAuthorizedSource(routes.getMe.path, {
    verifyToken: true,
  });
  expect((await fetch(uri, {headers})).status).toBe(200);
});

test('a refused refresh signs the user out', async () => {
  const {api, keychain} = await signedInApi();
  server.clock.advance({days: 61});
  await expect(api.call(routes.getMe, {})).rejects.toThrow('sign in again');
  expect(await keychain.read()).toBeNull();
});

test('a refresh that times out keeps the user signed in', async () => {
  const tokens = {accessToken: 'old', refreshToken: 'good'};
  const keeper = new TokenKeeper(keychainWith(tokens), () =>
    Promise.reject(timedOut()),
  );
  await expect(
    keeper.authorised(() => Promise.reject(signedOut())),
  ).rejects.toThrow('took too long');
  expect(await keeper.read()).toEqual(tokens);
});

test('a failed call leaves a breadcrumb without ids or bodies', async () => {
  const {api, crashReports, user} = await signedInApi();
  const input = {workspaceId: user.userId, body: {label: 'Private'}};
  await expect(api.call(routes.createUnit, input)).rejects.toThrow('not found');
  expect(crashReports.noteFailedCall.mock.calls).toEqual([
    [{method: 'POST', path: '/workspaces/:workspaceId/units', status: 404}],
  ]);
});
