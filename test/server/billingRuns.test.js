import pg from 'pg';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {
  REASON,
  createInvoice,
  createInvoiceFixture,
  createUnit,
  createUnits,
  insertUnits,
  payInvoice,
  runBilling,
  voidInvoice,
} from '../support/billing';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

async function createThreeUnitFixture() {
  const {owner} = await server.openOffice('property');
  return {owner, units: await createUnits(owner, ['A-1', 'A-2', 'A-3'])};
}

const runByArea = (user, ratePerSqm) =>
  runBilling(user, {amountMinor: undefined, ratePerSqm});

const voidRun = (user, run) =>
  user.post(`/billing-runs/${run.id}/void`, REASON);

test('a second run skips billed units, ignoring case and outer spaces', async () => {
  const {owner} = await createThreeUnitFixture();
  expect(await runBilling(owner)).toMatchObject({
    created: 3,
    skipped: 0,
    totalMinor: 30_000,
  });
  expect(await runBilling(owner, {feeType: ' MAINTENANCE '})).toMatchObject({
    created: 0,
    skipped: 3,
    totalMinor: 0,
  });
});

test.each([{period: '2025-06'}, {feeType: 'Sinking fund'}])(
  'a run with %j is not a duplicate',
  async fields => {
    const {owner} = await createThreeUnitFixture();
    await runBilling(owner);
    expect(await runBilling(owner, fields)).toMatchObject({created: 3});
  },
);

test('a run skips a unit that has a matching single invoice', async () => {
  const {owner, units} = await createThreeUnitFixture();
  await createInvoice(owner, {unitId: units[0].id});
  expect(await runBilling(owner)).toMatchObject({created: 2, skipped: 1});
});

test('a run omits archived units', async () => {
  const {owner, units} = await createThreeUnitFixture();
  await owner.patch(`/units/${units[0].id}`, {version: 1, archived: true});
  expect(await runBilling(owner)).toMatchObject({created: 2, skipped: 0});
});

test('six concurrent runs over three units create three invoices', async () => {
  const {owner} = await createThreeUnitFixture();
  const {won} = await race(6, () => runBilling(owner));
  expect(won.map(({created}) => created).sort()).toEqual([0, 0, 0, 0, 0, 3]);
  expect((await owner.list('/invoices')).map(({number}) => number)).toEqual([
    1, 2, 3,
  ]);
});

test('a preview reports the totals and stores nothing', async () => {
  const {owner} = await createThreeUnitFixture();
  expect(await runBilling(owner, {preview: true})).toMatchObject({
    created: 3,
    totalMinor: 30_000,
  });
  expect(await owner.list('/invoices')).toEqual([]);
  expect(await owner.list('/billing-runs')).toEqual([]);
});

test.each([undefined, null, ''])(
  'a blank amount (%j) is a field error and creates nothing',
  async amountMinor => {
    const {owner} = await createThreeUnitFixture();
    expect(
      await server.refusal(() => runBilling(owner, {amountMinor})),
    ).toMatchObject({
      status: 400,
      fields: {amountMinor: 'Enter an amount.'},
    });
  },
);

test('an amount together with a rate is rejected', async () => {
  const {owner} = await createThreeUnitFixture();
  expect(
    await server.refusal(() => runBilling(owner, {ratePerSqm: '2'})),
  ).toMatchObject({status: 400});
});

describe('a run by area', () => {
  test('rounds each invoice half up', async () => {
    const {owner} = await server.openOffice('property');
    await createUnit(owner, {areaSqm: 82.5});
    await createUnit(owner, {areaSqm: 82.5});
    expect(await runByArea(owner, '2.35')).toMatchObject({
      totalMinor: 2 * 19_388,
    });
  });

  test('names the units that have no area', async () => {
    const {owner} = await createThreeUnitFixture();
    await createUnit(owner, {areaSqm: 100});
    expect(await runByArea(owner, '2')).toMatchObject({
      created: 1,
      skipped: 0,
      unbillable: ['A-1', 'A-2', 'A-3'],
    });
  });

  test.each([
    ['0.00', 400],
    ['1e3', 400],
    ['999999999999', 409],
  ])('rejects the rate %s with %i', async (ratePerSqm, status) => {
    const {owner} = await server.openOffice('property');
    await createUnit(owner, {areaSqm: 100});
    expect(
      await server.refusal(() => runByArea(owner, ratePerSqm)),
    ).toMatchObject({status});
  });
});

test('voiding two of three 100.00 invoices leaves 100.00 in every total', async () => {
  const {owner} = await createThreeUnitFixture();
  const run = await runBilling(owner, {dueDate: '2025-05-10'});
  for (const invoice of await owner.list('/invoices', {limit: 2})) {
    await voidInvoice(owner, invoice);
  }
  const totals = [
    (await owner.get(`/billing-runs/${run.id}`)).totalMinor,
    (await owner.get('/dashboard')).billedMinor,
    (await owner.get('/overview')).overdueMinor,
    (await owner.get('/defaulters/totals')).bands[0].outstandingMinor,
  ];
  expect(totals).toEqual([10_000, 10_000, 10_000, 10_000]);
});

test('voiding a run keeps and names the invoices that have payments', async () => {
  const {owner} = await createThreeUnitFixture();
  const run = await runBilling(owner);
  const [invoice] = await owner.list('/invoices');
  await payInvoice(owner, invoice, 100);
  expect(await voidRun(owner, run)).toMatchObject({
    voidedCount: 2,
    totalMinor: 10_000,
    keptInvoices: [{id: invoice.id, debtorName: 'A-1'}],
  });
});

test('a voided run can be run again', async () => {
  const {owner} = await createThreeUnitFixture();
  await voidRun(owner, await runBilling(owner));
  expect(await runBilling(owner)).toMatchObject({created: 3, skipped: 0});
});

test('a run over 2,000 units takes as many statements as a run over 3', async () => {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  async function countRunStatements(unitCount) {
    const office = await server.openOffice('property');
    await insertUnits(office, unitCount);
    querySpy.mockClear();
    expect(await runBilling(office.owner)).toMatchObject({created: unitCount});
    // The change feed's background NOTIFY is sent as a plain string.
    return querySpy.mock.calls.filter(([query]) => query.text).length;
  }

  const smallRunCount = await countRunStatements(3);
  expect(smallRunCount).toBeGreaterThan(0);
  expect(await countRunStatements(2000)).toBe(smallRunCount);
});

describe('a late-charge run', () => {
  const createOverdueFixture = () =>
    createInvoiceFixture(server, {dueDate: '2025-05-08'});

  const runLateCharges = (user, fields) =>
    user.post('/late-charge-runs', {
      period: '2025-05',
      dueDate: '2025-05-31',
      amountMinor: 500,
      ...fields,
    });

  test('charges a percentage of the outstanding amount', async () => {
    const {owner, invoice} = await createOverdueFixture();
    await payInvoice(owner, invoice, 6700);
    expect(
      await runLateCharges(owner, {amountMinor: null, percent: 1.5}),
    ).toMatchObject({created: 1, totalMinor: 50});
  });

  test('charges each overdue invoice once among concurrent runs', async () => {
    const {owner, unit} = await createOverdueFixture();
    await createInvoice(owner, {unitId: unit.id, dueDate: '2025-04-30'});
    const {won} = await race(3, () => runLateCharges(owner));
    expect(won.map(({created}) => created).sort()).toEqual([0, 0, 2]);
  });

  test('charges again in a new period, but never on a late charge', async () => {
    const {owner} = await createOverdueFixture();
    await runLateCharges(owner, {dueDate: '2025-05-09'});
    expect(await runLateCharges(owner, {period: '2025-06'})).toMatchObject({
      created: 1,
      skipped: 0,
    });
  });

  test.each([
    [10, 1],
    [11, 0],
  ])(
    'with minDaysOverdue %i creates %i charges at 10 days overdue',
    async (minDaysOverdue, created) => {
      const {owner} = await createOverdueFixture();
      expect(await runLateCharges(owner, {minDaysOverdue})).toMatchObject({
        created,
      });
    },
  );
});

test('changing the due date of a run moves only its open invoices', async () => {
  const {owner} = await createThreeUnitFixture();
  const {id, version, dueDate: originalDate} = await runBilling(owner);
  const [first] = await owner.list('/invoices');
  await payInvoice(owner, first, first.amountMinor);
  await owner.patch(`/billing-runs/${id}`, {version, dueDate: '2025-07-15'});
  expect((await owner.list('/invoices')).map(({dueDate}) => dueDate)).toEqual([
    originalDate,
    '2025-07-15',
    '2025-07-15',
  ]);
});
