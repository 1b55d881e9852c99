import {act, fireEvent, screen} from '@testing-library/react-native';
import {routes} from '@hallkeep/contract';
import {timedOut} from '../../src/api/ApiError';
import {tap, type} from './support/gestures';
import {settle, startApp, startInWorkspace} from './support/renderApp';

async function openUnits(units, fields) {
  const app = await startInWorkspace(fields);
  app.api.store(routes.listUnits, units);
  await tap('Property');
  await tap('Units');
  return app;
}

test('text takes its phone styles from the tokens', async () => {
  await startInWorkspace();
  expect(screen.getByText('Maple Court')).toHaveStyle({
    fontFamily: 'Raleway-Bold',
    fontSize: 18,
    fontVariant: ['lining-nums'],
  });
});

describe('a list', () => {
  test('offers its create action only to roles that may create', async () => {
    await openUnits([], {role: 'staff'});
    expect(screen.getByText('No units yet')).toBeOnTheScreen();
    expect(screen.queryByText('Add a unit')).toBeNull();
  });

  test('offers Retry after a timeout', async () => {
    const {api} = await openUnits([{label: 'A-1'}]);
    api.failOnce(routes.listUnits, timedOut().failure);
    await tap('Vacant');
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    await tap('Retry');
    expect(screen.getByText('A-1')).toBeOnTheScreen();
  });

  test('follows a live event', async () => {
    const {api} = await openUnits([]);
    api.store(routes.listUnits, [{label: 'A-1'}]);
    act(() => api.announce('units'));
    await settle();
    expect(screen.getByText('A-1')).toBeOnTheScreen();
  });

  test('comes from the cache after a cold start offline, with writes disabled', async () => {
    const {api, device, unmount} = await openUnits([{label: 'A-1'}]);
    unmount();
    api.isDown = true;
    await startApp({api, device});
    await tap('Property');
    await tap('Units');
    expect(screen.getByText('A-1')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Offline – last updated \d\d:\d\d/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a unit')).toBeDisabled();

    api.isDown = false;
    await settle(3000);
    expect(screen.getByLabelText('Add a unit')).toBeEnabled();
  });
});

describe('a form', () => {
  async function fillUnitForm() {
    const app = await openUnits([]);
    await tap('Add a unit');
    await type('Label', ' A-1 ');
    return app;
  }

  test('is sent once however often it is tapped', async () => {
    const {api} = await fillUnitForm();
    api.answer(
      routes.createUnit,
      () => new Promise(done => setTimeout(done, 100)),
    );
    fireEvent.press(screen.getByText('Save'));
    await tap('Save');
    expect(api.callsTo(routes.createUnit)).toMatchObject([
      {body: {label: 'A-1'}},
    ]);
  });

  test('keeps its text and its idempotency key through a timeout', async () => {
    const {api} = await fillUnitForm();
    api.failOnce(routes.createUnit, timedOut().failure);
    await tap('Save');
    await tap('Retry');
    const [first, second] = api.callsTo(routes.createUnit);
    expect(first.idempotencyKey).toBeTruthy();
    expect(second).toEqual(first);
  });

  test('does not send an optional number that it could not read', async () => {
    const {api} = await fillUnitForm();
    await type('Area in m²', '82.5555');
    await tap('Save');
    expect(screen.getByText('Use 2 decimals or fewer.')).toBeOnTheScreen();
    expect(api.callsTo(routes.createUnit)).toEqual([]);
  });
});
