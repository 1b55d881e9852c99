import {act, fireEvent, screen} from '@testing-library/react-native';
import {routes} from '@hallkeep/contract';
import {timedOut} from '../../src/api/ApiError';
import {tap, type} from './support/gestures';
import {settle, startInWorkspace} from './support/renderApp';

async function openPaymentSheet() {
  const {api} = await startInWorkspace();
  const invoice = {
    debtorName: 'A-1',
    status: 'unpaid',
    amountMinor: 10_000,
    paidMinor: 0,
  };
  api.store(routes.listInvoices, [invoice]);
  api.answer(routes.getInvoice, invoice);
  for (const name of ['Property', 'Invoices', 'A-1', 'Record payment']) {
    await tap(name);
  }
  return api;
}

// `tap` would press the sheet, which has the same label.
async function submitPayment() {
  fireEvent.press(screen.getAllByText('Record payment').at(-1));
  await settle();
}

test('the step after a lost reply has a new idempotency key', async () => {
  const {api} = await startInWorkspace({module: 'business'});
  api.store(routes.listOrders, [{status: 'placed'}]);
  await tap('Business');
  await tap('Orders');
  api.failOnce(routes.changeOrderStatus, timedOut().failure);
  await tap('Accept');
  api.store(routes.listOrders, [{status: 'accepted'}]);
  act(() => api.announce('orders'));
  await settle();
  await tap('Mark ready');
  const [first, second] = api.callsTo(routes.changeOrderStatus);
  expect(second.idempotencyKey).not.toBe(first.idempotencyKey);
});

test('a payment corrected after a lost reply keeps its idempotency key', async () => {
  const api = await openPaymentSheet();
  api.failOnce(routes.recordPayment, timedOut().failure);
  await submitPayment();
  await type('Amount', '40');
  await submitPayment();
  const [first, second] = api.callsTo(routes.recordPayment);
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

test('a sheet stays open while its request is in flight', async () => {
  const api = await openPaymentSheet();
  api.answer(routes.recordPayment, () => new Promise(() => {}));
  await submitPayment();
  await tap('Close');
  expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
});
