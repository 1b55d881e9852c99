import {beforeEach, describe, expect, test} from 'vitest';
import {isInArrears} from '../../server/src/billing/invoiceConditions';
import {enqueueAutomaticBillingJob} from '../../server/src/billingRuns/automaticBilling';
import {readIn} from '../../server/src/workspaces/enterWorkspace';
import {createFeeSchedule, payInvoice, voidInvoice} from '../support/billing';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();
beforeEach(() => server.clock.set(NOW));

/** An organisation with the members Ana and Ben, and one fee schedule. */
async function createFeeFixture(scheduleFields) {
  const office = await server.openOffice('org');
  const {owner} = office;
  const ana = await owner.post('/people', {name: 'Ana'});
  const ben = await owner.post('/people', {name: 'Ben'});
  const schedule = await createFeeSchedule(owner, scheduleFields);
  const schedulePath = `/fee-schedules/${schedule.id}`;
  const billPeriod = period =>
    owner.post('/billing-runs', {
      feeScheduleId: schedule.id,
      period,
      dueDate: '2025-05-31',
    });
  return {...office, ana, ben, schedulePath, billPeriod};
}

async function runAutomaticBilling() {
  await enqueueAutomaticBillingJob.run(server.services);
  await server.runJobs();
}

test('by default a schedule bills all active members', async () => {
  const {owner, billPeriod} = await createFeeFixture();
  for (const status of ['waiting', 'suspended', 'left']) {
    await owner.post('/people', {name: status, status});
  }
  await billPeriod('2025');
  expect(await owner.list('/invoices')).toMatchObject([
    {debtorName: 'Ana', feeType: 'Membership', amountMinor: 12_000},
    {debtorName: 'Ben'},
  ]);
});

test('a schedule for chosen members bills only those who are assigned', async () => {
  const {owner, ana, ben, schedulePath, billPeriod} = await createFeeFixture({
    appliesToAll: false,
  });
  await owner.post(`${schedulePath}/members`, {
    personIds: [ana.id, ben.id, ben.id],
    assigned: true,
  });
  await owner.post(`${schedulePath}/members`, {
    personIds: [ana.id],
    assigned: false,
  });
  await billPeriod('2025');
  expect(await owner.list('/invoices')).toMatchObject([{personId: ben.id}]);
});

test('concurrent runs bill each member once per period', async () => {
  const {billPeriod} = await createFeeFixture();
  const {won} = await race(3, () => billPeriod('2025'));
  expect(won.map(({created}) => created).sort()).toEqual([0, 0, 2]);
});

test('renaming a schedule does not bill its period again', async () => {
  const {owner, schedulePath, billPeriod} = await createFeeFixture();
  await billPeriod('2025');
  await owner.patch(schedulePath, {version: 1, name: 'Dues'});
  expect(await billPeriod('2025')).toMatchObject({created: 0, skipped: 2});
});

test('a once-only fee is not billed again in a later period', async () => {
  const {billPeriod} = await createFeeFixture({cycle: 'once'});
  await billPeriod('2025-05');
  expect(await billPeriod('2026-01')).toMatchObject({created: 0, skipped: 2});
});

test.each([
  ['annual', '2025-05'],
  ['monthly', '2025'],
])('the %s cycle rejects the period %s', async (cycle, period) => {
  const {billPeriod} = await createFeeFixture({cycle});
  expect(await server.refusal(() => billPeriod(period))).toMatchObject({
    status: 400,
    fields: {period: expect.any(String)},
  });
});

test('the cycle cannot change once the schedule is billed', async () => {
  const {owner, schedulePath, billPeriod} = await createFeeFixture();
  await billPeriod('2025');
  expect(
    await server.refusal(() =>
      owner.patch(schedulePath, {version: 1, cycle: 'monthly'}),
    ),
  ).toMatchObject({status: 409});
});

test('an archived schedule cannot be billed', async () => {
  const {owner, schedulePath, billPeriod} = await createFeeFixture();
  await owner.patch(schedulePath, {version: 1, archived: true});
  expect(await server.refusal(() => billPeriod('2025'))).toMatchObject({
    status: 409,
  });
});

test.each([
  ['2025-05-31T23:59:00+08:00', []],
  ['2025-06-01T00:00:00+08:00', [{name: 'Ben'}]],
])('at %s the members in arrears are %j', async (now, expected) => {
  const {id, owner, billPeriod} = await createFeeFixture();
  await billPeriod('2025');
  const [anaInvoice] = await owner.list('/invoices');
  await payInvoice(owner, anaInvoice, 12_000);
  server.clock.set(now);
  const scope = await readIn(server.services, id);
  const members = await scope.db
    .selectFrom('people')
    .select('name')
    .where(isInArrears(scope, 'people.id'))
    .execute();
  expect(members).toEqual(expected);
});

describe('automatic billing', () => {
  const createAutomaticFixture = () =>
    createFeeFixture({cycle: 'monthly', autoBill: true, daysToPay: 7});

  test('is off by default', async () => {
    const {owner} = await createFeeFixture();
    await runAutomaticBilling();
    expect(await owner.list('/invoices')).toEqual([]);
  });

  test('stores one run per cycle, starting at local midnight', async () => {
    const {owner} = await createAutomaticFixture();
    for (const now of [
      NOW,
      '2025-05-31T23:05:00+08:00',
      '2025-06-01T00:05:00+08:00',
    ]) {
      server.clock.set(now);
      await runAutomaticBilling();
    }
    expect(await owner.list('/billing-runs')).toMatchObject([
      {period: '2025-06', dueDate: '2025-06-08', created: 2, automatic: true},
      {period: '2025-05', dueDate: '2025-05-25', created: 2, automatic: true},
    ]);
  });

  test('bills a member who joins during the cycle', async () => {
    const {owner} = await createAutomaticFixture();
    await runAutomaticBilling();
    const {id: personId} = await owner.post('/people', {name: 'Cleo'});
    await runAutomaticBilling();
    expect(await owner.list('/invoices', {personId})).toHaveLength(1);
  });

  test('never rebills a void invoice', async () => {
    const {owner} = await createAutomaticFixture();
    await runAutomaticBilling();
    const [invoice] = await owner.list('/invoices');
    await voidInvoice(owner, invoice);
    await runAutomaticBilling();
    expect(await owner.list('/invoices')).toMatchObject([
      {status: 'void'},
      {status: 'unpaid'},
    ]);
  });
});
