import {screen} from '@testing-library/react-native';
import {routes} from '@hallkeep/contract';
import {createStore} from '../../src/store/createStore';
import {createReadSelectors} from '../../src/store/queries/createReadSelectors';
import {serverQueries} from '../../src/store/queries/serverQueries';
import {accessChanged, signedOut} from '../../src/store/slices/sessionSlice';
import {createFakeApi} from './support/fakeApi';
import {createFakeDevice} from './support/fakeDevice';
import {tap} from './support/gestures';
import {settle, startApp, startInWorkspace} from './support/renderApp';

const invoicesRead = {
  path: routes.listInvoices.path,
  input: {workspaceId: 'workspace-1'},
  role: 'staff',
};

async function createFixture() {
  const api = createFakeApi();
  const {storage, stored} = createFakeDevice();
  const {store} = createStore(api, storage);
  await jest.advanceTimersByTimeAsync(30_000);
  const sendRead = read =>
    store.dispatch(
      serverQueries.endpoints.read.initiate(read, {forceRefetch: true}),
    );
  const listSnapshots = () => store.getState().snapshots.recent;
  const selectData = read =>
    createReadSelectors(read).selectData(store.getState());
  return {api, store, stored, sendRead, listSnapshots, selectData};
}

test('a reply is written to storage only after a delay', async () => {
  const {sendRead, stored} = await createFixture();
  await sendRead(invoicesRead);
  await jest.advanceTimersByTimeAsync(1000);
  expect(stored.get('persist:snapshots')).not.toContain('invoices');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(stored.get('persist:snapshots')).toContain('invoices');
});

test('a search takes no snapshot', async () => {
  const {sendRead, listSnapshots} = await createFixture();
  await sendRead({...invoicesRead, input: {query: {q: 'A-1'}}});
  expect(listSnapshots()).toEqual([]);
});

test('a reply cached for one role is not shown to another', async () => {
  const {sendRead, selectData} = await createFixture();
  await sendRead(invoicesRead);
  expect(selectData(invoicesRead)).toBeDefined();
  expect(selectData({...invoicesRead, role: 'member'})).toBeUndefined();
});

test('a cached reply is hidden once the server withholds it', async () => {
  const {api, sendRead, selectData, listSnapshots} = await createFixture();
  await sendRead(invoicesRead);
  api.failOnce(routes.listInvoices, {code: 'not_permitted', status: 403});
  await sendRead(invoicesRead);
  expect(selectData(invoicesRead)).toBeNull();
  expect(listSnapshots()).toEqual([]);
});

test.each([signedOut(), accessChanged(null)])(
  'a reply that arrives after $type is not cached',
  async action => {
    const {api, store, sendRead, listSnapshots} = await createFixture();
    api.answer(
      routes.listInvoices,
      () => new Promise(resolve => setTimeout(resolve, 100)),
    );
    sendRead(invoicesRead);
    await jest.advanceTimersByTimeAsync(50);
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(100);
    expect(listSnapshots()).toEqual([]);
  },
);

test('the app recovers from a snapshot that crashes its screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {api, device, unmount} = await startInWorkspace();
  unmount();
  const snapshots = device.stored.get('persist:snapshots');
  device.stored.set('persist:snapshots', snapshots.replace('series', 'points'));
  await startApp({api, device});
  await tap('Start again');
  await settle();
  expect(screen.getByText('Collections by day')).toBeOnTheScreen();
});
