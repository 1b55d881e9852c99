import {fireEvent, screen} from '@testing-library/react-native';
import {routes, visitorSummary} from '@hallkeep/contract';
import {signedOut, timedOut} from '../../src/api/ApiError';
import {example} from './support/examples';
import {tap, type} from './support/gestures';
import {settle, startApp, startInWorkspace} from './support/renderApp';
import {createFakeApi} from './support/fakeApi';

const mira = example(visitorSummary, {id: 'mira', name: 'Mira Tan'});
const omar = example(visitorSummary, {
  id: 'omar',
  name: 'Omar Haddad',
  plate: 'JKL 209',
  expectedDate: '2025-05-19',
});

beforeEach(() => jest.setSystemTime(new Date('2025-05-18T02:00:00Z')));

function startAsGuard(visitors = [mira, omar]) {
  const api = createFakeApi();
  api.answer(routes.getGateRoster, {visitors});
  api.answer(routes.setVisitorStatus, ({body: {status}}) => ({
    ...mira,
    status,
    version: 1 + api.callsTo(routes.setVisitorStatus).length,
  }));
  return startInWorkspace({role: 'guard'}, api);
}

/** Returns an offline app with an approval of Mira in its queue. */
async function queueApproval() {
  const app = await startAsGuard();
  app.api.isDown = true;
  await tap('Approve');
  await settle(1000);
  return app;
}

async function restoreConnection(api) {
  api.isDown = false;
  await settle(3000);
  await settle();
}

async function restartApp({api, device, unmount}) {
  unmount();
  await startApp({api, device});
}

async function signOut() {
  await tap('Account');
  await tap('Sign out');
}

async function signIn(api, userFields) {
  api.answer(routes.verifyCode, {
    user: example(routes.getMe.reply, userFields),
  });
  await type('E-mail', 'guard@example.com');
  await tap('Send code');
  await type('Code', '123456');
  await settle();
}

const getSentDecisions = api =>
  api.callsTo(routes.setVisitorStatus).map(({body}) => body);

describe('the roster', () => {
  test('is searchable after a cold start offline', async () => {
    const app = await startAsGuard();
    app.api.isDown = true;
    await restartApp(app);
    await type('Search', 'jkl209');
    expect(screen.getByText('Omar Haddad')).toBeOnTheScreen();
    expect(screen.queryByText('Mira Tan')).toBeNull();
  });

  test('moves on to the next day at midnight while offline', async () => {
    const {api} = await startAsGuard([omar]);
    api.isDown = true;
    jest.setSystemTime(new Date('2025-05-19T00:00:00+08:00'));
    await settle(30_000);
    expect(screen.getByText('Omar Haddad')).toBeOnTheScreen();
    expect(screen.getByText('Approve')).toBeEnabled();
  });
});

describe('the decision queue', () => {
  test('sends an approval and a check-out in order after a restart', async () => {
    const app = await queueApproval();
    await tap('Check out');
    await restartApp(app);
    await restoreConnection(app.api);
    expect(getSentDecisions(app.api)).toMatchObject([
      {from: 'expected', status: 'approved'},
      {from: 'approved', status: 'checked_out'},
    ]);
  });

  test('ignores the second tap of a double tap', async () => {
    const {api} = await startAsGuard();
    fireEvent.press(screen.getByText('Approve'));
    await tap('Check out');
    expect(getSentDecisions(api)).toMatchObject([{status: 'approved'}]);
  });

  test('retries a timeout with the same idempotency key', async () => {
    const {api} = await startAsGuard();
    api.failOnce(routes.setVisitorStatus, timedOut().failure);
    await tap('Approve');
    await settle(5000);
    const [first, ...retries] = api.callsTo(routes.setVisitorStatus);
    expect(first.idempotencyKey).toEqual(expect.any(String));
    expect(retries).toEqual([first]);
  });

  test('keeps a conflict on screen across a restart', async () => {
    const app = await queueApproval();
    app.api.failOnce(routes.setVisitorStatus, {
      code: 'stale',
      status: 409,
      message: 'Mira Tan was already rejected by Rosa Diaz.',
    });
    await restoreConnection(app.api);
    await restartApp(app);
    expect(screen.getByText(/already rejected by Rosa Diaz/)).toBeOnTheScreen();
  });

  test('survives an expired sign-in', async () => {
    const {api} = await queueApproval();
    api.failOnce(routes.setVisitorStatus, signedOut().failure);
    await restoreConnection(api);
    await signIn(api);
    expect(getSentDecisions(api)).toHaveLength(2);
  });

  test('is sent before sign-out', async () => {
    const {api} = await startAsGuard();
    api.failOnce(routes.setVisitorStatus, timedOut().failure);
    await tap('Approve');
    await signOut();
    expect(getSentDecisions(api)).toHaveLength(2);
  });

  test('is reported as unsent by an offline sign-out', async () => {
    await queueApproval();
    await signOut();
    expect(
      screen.getByText(/^1 visitor decision will be sent/),
    ).toBeOnTheScreen();
  });

  test('is sent only as the user who decided', async () => {
    const {api} = await queueApproval();
    await signOut();
    await restoreConnection(api);
    await signIn(api, {id: 'another-guard'});
    await signOut();
    expect(getSentDecisions(api)).toEqual([]);
    await signIn(api);
    expect(getSentDecisions(api)).toMatchObject([{status: 'approved'}]);
  });
});
