import fc from 'fast-check';
import {beforeEach, describe, expect, test} from 'vitest';
import {createInvoices} from '../../server/src/billing/createInvoices';
import {queryInvoices} from '../../server/src/billing/invoiceQueries';
import {recordPayments} from '../../server/src/billing/recordPayments';
import {theServer} from '../../server/src/platform/scopes';
import {writeIn} from '../../server/src/workspaces/enterWorkspace';
import {
  createInvoice,
  createInvoiceFixture,
  createUnit,
  invoiceDefaults,
  payInvoice,
  reversePayment,
  voidInvoice,
} from '../support/billing';
import {sumField} from '../support/histories';
import {holds} from '../support/properties';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();
beforeEach(() => server.clock.set(NOW));

const payLumpSum = (user, debtor, amountMinor) =>
  user.post(`/debtors/${debtor.id}/payments`, {
    amountMinor,
    method: 'transfer',
  });

test('the status goes from partial to paid', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  expect(await payInvoice(owner, invoice, 4000)).toMatchObject({
    payment: {number: 1, amountMinor: 4000, paidAt: NOW, debtorName: 'A-1'},
    invoice: {status: 'partial', paidMinor: 4000, version: 2},
  });
  expect((await payInvoice(owner, invoice, 6000)).invoice.status).toBe('paid');
});

test('an overpayment is refused with the amount left', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  await payInvoice(owner, invoice, 4000);
  expect(
    await server.refusal(() => payInvoice(owner, invoice, 6001)),
  ).toMatchObject({
    status: 409,
    fields: {amountMinor: expect.stringContaining('$60.00')},
  });
});

test('a void invoice takes no payment', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  await voidInvoice(owner, invoice);
  expect(
    await server.refusal(() => payInvoice(owner, invoice, 1)),
  ).toMatchObject({status: 409, message: 'INV-000001 is void.'});
});

test('exactly ten of twenty concurrent 10.00 payments succeed, numbered without gaps', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  const {won} = await race(20, () => payInvoice(owner, invoice, 1000));
  expect(won.map(({payment}) => payment.number).sort((a, b) => a - b)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
  expect(await owner.get(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'paid',
    paidMinor: 10_000,
  });
});

test.each([4000, 10_000])(
  'the same idempotency key twice records one payment of %i',
  async amountMinor => {
    const {owner, invoice} = await createInvoiceFixture(server);
    const {won} = await race(2, () =>
      owner.post(
        `/invoices/${invoice.id}/payments`,
        {amountMinor, method: 'cash'},
        {headers: {'idempotency-key': 'payment-1'}},
      ),
    );
    expect(won[1]).toEqual(won[0]);
    expect(await owner.list('/payments')).toEqual([won[0].payment]);
  },
);

test('one batch records two payments for each of 2,000 invoices', async () => {
  const {id: workspaceId, owner} = await server.openOffice('property');
  const unit = await createUnit(owner);
  const {payments, invoices} = await writeIn(
    server.services,
    workspaceId,
    theServer,
    async tx => {
      await createInvoices(
        tx,
        Array(2000).fill({...invoiceDefaults, unitId: unit.id}),
      );
      const created = await queryInvoices(tx).select('id').execute();
      const halfPayments = created.map(({id}) => ({
        invoiceId: id,
        amountMinor: 5000,
        method: 'transfer',
      }));
      return recordPayments(tx, [...halfPayments, ...halfPayments]);
    },
  );
  expect(payments.map(({number}) => number)).toEqual(
    Array.from({length: 4000}, (_, index) => index + 1),
  );
  expect(invoices.map(({status}) => status)).toEqual(Array(2000).fill('paid'));
});

test('amounts above 32 bits stay exact', async () => {
  const {owner, invoice} = await createInvoiceFixture(server, {
    amountMinor: 9_000_000_000_001,
  });
  expect(
    (await payInvoice(owner, invoice, 9_000_000_000_000)).invoice,
  ).toMatchObject({status: 'partial', paidMinor: 9_000_000_000_000});
});

test.each([
  ['2025-05-10', '2025-05-10'],
  ['2025-05-10T15:59:00Z', '2025-05-10'],
  ['2025-05-10T16:00:00Z', '2025-05-11'],
])('paidAt %s is collected on %s in Kuala Lumpur', async (paidAt, day) => {
  const {owner, invoice} = await createInvoiceFixture(server);
  await payInvoice(owner, invoice, 100, {paidAt});
  const {series} = await owner.get('/dashboard', {period: '30d'});
  expect(series.filter(({collectedMinor}) => collectedMinor)).toMatchObject([
    {day, collectedMinor: 100},
  ]);
});

test('a future payment date is a field error', async () => {
  const {owner, invoice} = await createInvoiceFixture(server);
  expect(
    await server.refusal(() =>
      payInvoice(owner, invoice, 100, {paidAt: '2025-05-19'}),
    ),
  ).toMatchObject({
    status: 400,
    fields: {paidAt: expect.any(String)},
  });
});

test.each([
  {q: 'trf 88'},
  {q: 'RCT-2'},
  {method: 'transfer'},
  {to: '2025-05-17'},
])('the payment list filters by %j', async query => {
  const {owner, invoice} = await createInvoiceFixture(server);
  await payInvoice(owner, invoice, 100);
  await payInvoice(owner, invoice, 200, {
    method: 'transfer',
    reference: 'TRF 88',
    paidAt: '2025-05-17',
  });
  expect(await owner.list('/payments', query)).toMatchObject([
    {amountMinor: 200},
  ]);
});

test.each(['update payments set amount_minor = 1', 'delete from payments'])(
  '"%s" fails in SQL',
  async statement => {
    await expect(server.sql(statement)).rejects.toThrow('append-only');
  },
);

describe('a reversal', () => {
  async function createPaidFixture() {
    const {owner, invoice} = await createInvoiceFixture(server);
    return {owner, ...(await payInvoice(owner, invoice, 10_000))};
  }

  test('appends a negative entry and reopens the invoice', async () => {
    const {owner, payment} = await createPaidFixture();
    expect((await reversePayment(owner, payment)).invoice.status).toBe(
      'unpaid',
    );
    expect(await owner.list('/payments')).toMatchObject([
      {amountMinor: -10_000, reversedPaymentId: payment.id},
      {amountMinor: 10_000, reversed: true},
    ]);
  });

  test('succeeds once among concurrent requests', async () => {
    const {owner, payment} = await createPaidFixture();
    const {won} = await race(5, () => reversePayment(owner, payment));
    expect(won).toHaveLength(1);
  });

  test('cannot be reversed', async () => {
    const {owner, payment} = await createPaidFixture();
    const {payment: reversal} = await reversePayment(owner, payment);
    expect(
      await server.refusal(() => reversePayment(owner, reversal)),
    ).toMatchObject({status: 409});
  });

  test('lowers collections on its own date', async () => {
    const {owner, payment} = await createPaidFixture();
    server.clock.advance({days: 1});
    await reversePayment(owner, payment);
    const {series} = await owner.get('/dashboard');
    expect(series.slice(-2)).toMatchObject([
      {collectedMinor: 10_000},
      {collectedMinor: -10_000},
    ]);
  });
});

describe('a lump sum', () => {
  async function createArrearsFixture() {
    const {owner, unit} = await createInvoiceFixture(server);
    for (const dueDate of ['2025-03-31', '2025-04-30']) {
      await createInvoice(owner, {unitId: unit.id, dueDate});
    }
    return {owner, unit};
  }

  test('pays the oldest invoices first', async () => {
    const {owner, unit} = await createArrearsFixture();
    await payLumpSum(owner, unit, 15_000);
    expect(await owner.list('/invoices')).toMatchObject([
      {dueDate: '2025-04-30', paidMinor: 5000},
      {dueDate: '2025-03-31', paidMinor: 10_000},
      {dueDate: '2025-05-31', paidMinor: 0},
    ]);
  });

  test('above the balance is refused', async () => {
    const {owner, unit} = await createArrearsFixture();
    expect(
      await server.refusal(() => payLumpSum(owner, unit, 30_001)),
    ).toMatchObject({
      status: 409,
      fields: {amountMinor: 'This is more than the $300.00 owed.'},
    });
  });

  test('never overpays under concurrent requests', async () => {
    const {owner, unit} = await createArrearsFixture();
    const {won} = await race(6, () => payLumpSum(owner, unit, 7000));
    expect(won).toHaveLength(4);
    expect(await owner.get(`/debtors/${unit.id}`)).toMatchObject({
      balanceMinor: 2000,
    });
  });
});

test('a statement has a running balance across pages and omits void invoices', async () => {
  const {owner, unit, invoice} = await createInvoiceFixture(server);
  const {payment} = await payInvoice(owner, invoice, 4000);
  await voidInvoice(owner, await createInvoice(owner, {unitId: unit.id}));
  await reversePayment(owner, payment);
  const path = `/debtors/${unit.id}/statement`;
  const {items, nextCursor} = await owner.get(path, {limit: 1});
  expect([
    ...items,
    ...(await owner.list(path, {cursor: nextCursor})),
  ]).toMatchObject([
    {kind: 'reversal', amountMinor: 4000, balanceMinor: 10_000},
    {kind: 'payment', amountMinor: -4000, balanceMinor: 6000},
    {kind: 'invoice', amountMinor: 10_000, balanceMinor: 10_000},
  ]);
});

test('invoices, payments, the statement and the dashboard agree after any history', async () => {
  async function pickRecord(user, path, seed) {
    const records = await user.list(path);
    return records[seed % records.length];
  }
  const operations = {
    bill: ({owner, unit}, amountMinor) =>
      createInvoice(owner, {unitId: unit.id, amountMinor}),
    pay: async ({owner}, seed) =>
      payInvoice(owner, await pickRecord(owner, '/invoices', seed), seed),
    payLumpSum: ({owner, unit}, amountMinor) =>
      payLumpSum(owner, unit, amountMinor),
    reverse: async ({owner}, seed) =>
      reversePayment(owner, await pickRecord(owner, '/payments', seed)),
    void: async ({owner}, seed) =>
      voidInvoice(owner, await pickRecord(owner, '/invoices', seed)),
  };
  const histories = fc.array(
    fc.tuple(
      fc.constantFrom(...Object.keys(operations)),
      fc.integer({min: 1, max: 12_000}),
    ),
    {minLength: 15, maxLength: 20},
  );

  await holds(
    fc.asyncProperty(histories, async history => {
      const fixture = await createInvoiceFixture(server);
      const {owner, unit, invoice} = fixture;
      await payInvoice(owner, invoice, 1);
      for (const [name, value] of history) {
        await operations[name](fixture, value).catch(({code}) =>
          expect(code).toBe('refused'),
        );
      }
      const invoices = (await owner.list('/invoices')).filter(
        ({status}) => status !== 'void',
      );
      const billedMinor = sumField(invoices, 'amountMinor');
      const collectedMinor = sumField(invoices, 'paidMinor');
      const balanceMinor = billedMinor - collectedMinor;
      const [lastLine] = await owner.list(`/debtors/${unit.id}/statement`);
      expect(sumField(await owner.list('/payments'), 'amountMinor')).toBe(
        collectedMinor,
      );
      expect(await owner.get('/dashboard')).toMatchObject({
        billedMinor,
        collectedMinor,
      });
      expect(await owner.get(`/debtors/${unit.id}`)).toMatchObject({
        balanceMinor,
      });
      expect(lastLine).toMatchObject({balanceMinor});
    }),
    6,
  );
});
