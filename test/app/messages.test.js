import {screen} from '@testing-library/react-native';
import {routes} from '@hallkeep/contract';
import {timedOut} from '../../src/api/ApiError';
import {tap, type} from './support/gestures';
import {settle, startInWorkspace} from './support/renderApp';

async function openOwnThread() {
  const {api} = await startInWorkspace({role: 'member'});
  await tap(/^Messages/);
  await settle();
  return api;
}

async function sendWithTimeout(api, text) {
  api.failOnce(routes.sendMessage, timedOut().failure);
  await type('Message', text);
  await tap('Send');
}

const listIdempotencyKeys = api =>
  api.callsTo(routes.sendMessage).map(({idempotencyKey}) => idempotencyKey);

test('a thread that the server still reports as unread is marked only once', async () => {
  const api = await openOwnThread();
  await settle();
  expect(api.callsTo(routes.markThreadRead)).toHaveLength(1);
});

test('a failed send keeps the text', async () => {
  await sendWithTimeout(await openOwnThread(), 'Hello');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('retrying an unchanged message reuses its idempotency key', async () => {
  const api = await openOwnThread();
  await sendWithTimeout(api, 'Hello');
  await tap('Send');
  const [firstKey, secondKey] = listIdempotencyKeys(api);
  expect(firstKey).toBeTruthy();
  expect(secondKey).toBe(firstKey);
});
