import {beforeEach, describe, expect, test} from 'vitest';
import {
  createInvoice,
  createInvoiceFixture,
  createUnit,
  createUnits,
  insertUnits,
  payInvoice,
  runBilling,
  voidInvoice,
} from '../support/billing';
import {listenAs} from '../support/eventStream';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();
beforeEach(() => server.clock.set(NOW));

const listDebtorNames = async (user, query) =>
  (await user.list('/invoices', query)).map(({debtorName}) => debtorName);

test('a new invoice is unpaid, numbered and issued today', async () => {
  const {invoice} = await createInvoiceFixture(server);
  expect(invoice).toMatchObject({
    number: 1,
    status: 'unpaid',
    paidMinor: 0,
    issuedOn: '2025-05-18',
    debtorName: 'A-1',
  });
});

test.each([
  ['amountMinor', {amountMinor: 0}],
  ['amountMinor', {amountMinor: 10.5}],
  ['period', {period: '2025-13'}],
  ['dueDate', {dueDate: '2025-02-30'}],
  ['unitId', {unitId: null}],
  ['unitId', {personId: '0197a000-0000-7000-8000-000000000001'}],
])('a field error on %s rejects %j', async (fieldName, fields) => {
  const {owner, unit} = await createInvoiceFixture(server);
  expect(
    await server.refusal(() =>
      createInvoice(owner, {unitId: unit.id, ...fields}),
    ),
  ).toMatchObject({
    status: 400,
    fields: {[fieldName]: expect.any(String)},
  });
});

test('concurrent invoices get consecutive numbers', async () => {
  const {owner, unit} = await createInvoiceFixture(server);
  const {won} = await race(5, () => createInvoice(owner, {unitId: unit.id}));
  expect(won.map(({number}) => number).sort()).toEqual([2, 3, 4, 5, 6]);
});

test('the currency can change before an amount is stored', async () => {
  const {owner, version} = await server.openOffice('property');
  await createUnit(owner);
  await runBilling(owner, {preview: true});
  expect(await owner.patch('', {version, currency: 'JPY'})).toMatchObject({
    currency: 'JPY',
  });
});

test('the currency locks once an amount is stored', async () => {
  const {owner, version} = await createInvoiceFixture(server);
  expect(
    await server.refusal(() => owner.patch('', {version, currency: 'JPY'})),
  ).toMatchObject({
    status: 409,
    fields: {currency: expect.any(String)},
  });
});

test('extending the due date removes an invoice from the defaulters', async () => {
  const {owner, invoice} = await createInvoiceFixture(server, {
    dueDate: '2025-05-01',
  });
  await owner.patch(`/invoices/${invoice.id}`, {
    version: 1,
    dueDate: '2025-06-01',
  });
  expect(await owner.list('/defaulters')).toEqual([]);
});

describe('voiding', () => {
  test('is refused while something is paid', async () => {
    const {owner, invoice} = await createInvoiceFixture(server);
    await payInvoice(owner, invoice, 1);
    expect(
      await server.refusal(() => voidInvoice(owner, invoice)),
    ).toMatchObject({status: 409});
  });

  test('and a concurrent payment never both succeed', async () => {
    const {owner, invoice} = await createInvoiceFixture(server);
    const {won} = await race(2, index =>
      index === 0
        ? voidInvoice(owner, invoice)
        : payInvoice(owner, invoice, 100),
    );
    expect(won).toHaveLength(1);
  });
});

describe('the list', async () => {
  const {owner} = await server.openOffice('property');
  const [unit] = await createUnits(owner, ['B-1', 'A-10', 'A-2']);
  await owner.post('/people', {name: 'Zoë Tan', unitId: unit.id});
  await runBilling(owner);
  await payInvoice(owner, await createInvoice(owner, {unitId: unit.id}), 100);

  test('has the newest batch first, and a batch in label order', async () => {
    expect(await listDebtorNames(owner)).toEqual(['B-1', 'A-2', 'A-10', 'B-1']);
  });

  test.each([{}, {from: '2025-05-18'}])(
    'pages by cursor with %j',
    async query => {
      const {nextCursor} = await owner.get('/invoices', {...query, limit: 2});
      expect(
        await listDebtorNames(owner, {...query, cursor: nextCursor}),
      ).toEqual(['A-10', 'B-1']);
    },
  );

  test.each([
    [{q: 'a-1'}, ['A-10']],
    [{q: 'zoe'}, ['B-1', 'B-1']],
    [{q: 'INV-000001'}, ['A-2']],
    [{status: 'partial'}, ['B-1']],
    [{to: '2025-05-17'}, []],
  ])('filters by %j', async (query, expectedNames) => {
    expect(await listDebtorNames(owner, query)).toEqual(expectedNames);
  });
});

test('a search that matches many debtors finds all of their invoices', async () => {
  const office = await createInvoiceFixture(server);
  await insertUnits(office, 80);
  await runBilling(office.owner);
  expect(
    await office.owner.list('/invoices', {q: 'B-', limit: 200}),
  ).toHaveLength(80);
});

describe('a resident', () => {
  async function createResidentFixture() {
    const fixture = await createInvoiceFixture(server);
    const resident = await fixture.hire('member', {unitId: fixture.unit.id});
    return {...fixture, resident};
  }

  test('lists only their own and their unit’s invoices', async () => {
    const {owner, resident} = await createResidentFixture();
    await createInvoice(owner, {unitId: (await createUnit(owner)).id});
    await createInvoice(owner, {personId: resident.personId});
    expect(await listDebtorNames(resident)).toEqual([resident.email, 'A-1']);
  });

  test('cannot read another unit’s balance', async () => {
    const {owner, resident} = await createResidentFixture();
    const {id} = await createUnit(owner);
    await expect(resident.get(`/debtors/${id}`)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('sees nothing that was issued before they moved in', async () => {
    const {owner, hire, unit, invoice} = await createInvoiceFixture(server);
    await payInvoice(owner, invoice, 100);
    server.clock.advance({days: 1});
    const resident = await hire('member', {unitId: unit.id});
    expect(await resident.list('/invoices')).toEqual([]);
    expect(await resident.list('/payments')).toEqual([]);
    expect(await resident.list(`/debtors/${unit.id}/statement`)).toEqual([]);
    expect(await resident.get(`/debtors/${unit.id}`)).toMatchObject({
      balanceMinor: 0,
    });
  });

  test('does not see the void reason', async () => {
    const {owner, resident, invoice} = await createResidentFixture();
    await voidInvoice(owner, invoice);
    expect(await resident.get(`/invoices/${invoice.id}`)).toMatchObject({
      status: 'void',
      voidReason: null,
    });
  });

  test('receives a live event for a payment on their unit', async () => {
    const fixture = await createResidentFixture();
    const {heard} = await listenAs(fixture.resident, fixture);
    await payInvoice(fixture.owner, fixture.invoice, 100);
    await expect.poll(() => heard, {timeout: 10_000}).toContain('invoices');
  });
});
