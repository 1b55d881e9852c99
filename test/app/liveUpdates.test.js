import {AppState} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {routes} from '@hallkeep/contract';
import {createScriptedPush} from '../../dev/push/createScriptedPush';
import {timedOut} from '../../src/api/ApiError';
import {createFakeApi} from './support/fakeApi';
import {tap} from './support/gestures';
import {settle, startApp, startInWorkspace} from './support/renderApp';

const arrival = {kind: 'visitor_arrived', title: 'Mira Tan has arrived'};

async function openEmptyInbox(api = createFakeApi()) {
  api.store(routes.listAlerts, []);
  const app = await startInWorkspace({role: 'guard'}, api);
  await tap('Inbox');
  return app;
}

function emitAppState(state) {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .map(([, listener]) => listener);
  act(() => listeners.forEach(listener => listener(state)));
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a record that arrives while the app sleeps is shown once on resume', async () => {
  const {api} = await openEmptyInbox();
  emitAppState('background');
  api.store(routes.listAlerts, [arrival]);
  emitAppState('active');
  await settle();
  expect(screen.getAllByText(arrival.title)).toHaveLength(1);
});

test.each([
  ['down', 'onClose', 2],
  ['up', 'onReady', 0],
])('polling over 30 seconds with the stream %s', async (_, event, expected) => {
  const api = createFakeApi();
  api.listen = (workspaceId, listener) => {
    listener[event]();
    return () => {};
  };
  await openEmptyInbox(api);
  const initialCount = api.callsTo(routes.listAlerts).length;
  await settle(30_000);
  expect(api.callsTo(routes.listAlerts).length - initialCount).toBe(expected);
});

test('a server that accepts connections but never answers is offline', async () => {
  const {api} = await openEmptyInbox();
  api.call = () => Promise.reject(timedOut());
  act(() => api.announce('alerts'));
  await settle();
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});

describe('push', () => {
  const message = {alertId: 'alert-1', title: arrival.title, body: 'A-2-01'};

  async function startWithPush(script) {
    const {api, device, unmount} = await openEmptyInbox();
    unmount();
    api.answer(routes.getAlert, {...arrival, entityId: 'visitor-1'});
    const push = createScriptedPush(script);
    await startApp({api, device: {...device, push}});
    await settle(1000);
    await settle();
    return {api, push};
  }

  test('the token is saved to the user', async () => {
    const {api, push} = await startWithPush();
    expect(api.callsTo(routes.updateMe)).toEqual([
      {body: {pushToken: await push.register()}},
    ]);
  });

  test('a foreground message is shown', async () => {
    await startWithPush([{event: 'message', delayMs: 1000, message}]);
    expect(screen.getByText(arrival.title)).toBeOnTheScreen();
  });

  test('opening a notification opens its record', async () => {
    const {api} = await startWithPush([
      {event: 'open', delayMs: 1000, message},
    ]);
    expect(api.callsTo(routes.getVisitor)).toMatchObject([{id: 'visitor-1'}]);
  });
});
