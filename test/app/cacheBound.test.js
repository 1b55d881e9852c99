import {PAGE_SIZE, routes, visitorSummary} from '@hallkeep/contract';
import {createStore} from '../../src/store/createStore';
import {gateQueries} from '../../src/store/queries/gateQueries';
import {selectOwnDecisions} from '../../src/store/slices/decisionQueueSlice';
import {
  signedIn,
  signedOut,
  workspaceOpened,
} from '../../src/store/slices/sessionSlice';
import {enqueueDecision} from '../../src/store/visitorDecisions';
import {example} from './support/examples';
import {createFakeApi} from './support/fakeApi';
import {createFakeDevice} from './support/fakeDevice';

const INVOICE_COUNT = 10_000;
const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

const workspaceId = 'workspace-1';
const visitor = example(visitorSummary, {name: 'Mira Tan'});

const flushStorage = () => jest.advanceTimersByTimeAsync(30_000);

/** Returns a store that has loaded the roster and then 10,000 invoices. */
async function createLoadedStore() {
  const api = createFakeApi();
  api.answer(routes.getGateRoster, {visitors: [visitor]});
  api.store(routes.listInvoices, Array(PAGE_SIZE).fill({feeType: 'Parking'}));
  const device = createFakeDevice();

  async function startStore() {
    const {store} = createStore(api, device.storage);
    await flushStorage();
    return store;
  }

  const store = await startStore();
  const {getRoster, read} = gateQueries.endpoints;
  store.dispatch(signedIn({id: 'user-1'}));
  store.dispatch(workspaceOpened({id: workspaceId}));
  await store.dispatch(getRoster.initiate({workspaceId}));
  for (let offset = 0; offset < INVOICE_COUNT; offset += PAGE_SIZE) {
    const input = {workspaceId, query: {cursor: String(offset)}};
    await store.dispatch(
      read.initiate({path: routes.listInvoices.path, input}),
    );
  }
  await flushStorage();
  return {store, startStore, stored: device.stored};
}

test('10,000 invoices stay under the size limit of a stored value', async () => {
  const {stored} = await createLoadedStore();
  const cache = stored.get('persist:snapshots');
  expect(cache).toContain('Parking');
  expect(Buffer.byteLength(cache)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

test('a queued decision survives a restart with a full cache', async () => {
  const {store, startStore} = await createLoadedStore();
  store.dispatch(enqueueDecision(visitor, 'approved'));
  await flushStorage();
  const restarted = await startStore();
  expect(selectOwnDecisions(restarted.getState()).pending).toMatchObject([
    {visitorId: visitor.id, body: {status: 'approved', from: 'expected'}},
  ]);
});

test('a full cache does not evict the roster', async () => {
  const {startStore} = await createLoadedStore();
  expect((await startStore()).getState().roster.visitors).toEqual([visitor]);
});

test('sign-out removes cached records from storage at once', async () => {
  const {store, stored} = await createLoadedStore();
  store.dispatch(signedOut());
  expect([...stored.values()].join()).not.toMatch(/Parking|Mira Tan/);
});
