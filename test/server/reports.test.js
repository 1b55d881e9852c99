import {beforeEach, describe, expect, test} from 'vitest';
import {shiftDay} from '@hallkeep/contract';
import {
  createInvoice,
  createInvoiceFixture,
  insertUnits,
  payInvoice,
  runBilling,
} from '../support/billing';
import {createShop} from '../support/business';
import {getReport, getValuesByLabel} from '../support/exports';
import {NOW, startTestServer} from '../support/testServer';

const server = await startTestServer();

beforeEach(() => server.clock.set(NOW));

test('collections merge fee types that differ in case', async () => {
  const office = await createInvoiceFixture(server);
  const {owner, unit, invoice} = office;
  await payInvoice(owner, invoice, 4000);
  await payInvoice(
    owner,
    await createInvoice(owner, {unitId: unit.id, feeType: 'MAINTENANCE'}),
    500,
    {method: 'card'},
  );
  const {breakdowns} = await getReport(office, 'collections');
  expect(breakdowns[1].rows).toMatchObject([
    {values: {collectedMinor: 4500, paymentCount: 2}},
  ]);
});

describe('aged debt', async () => {
  const office = await createInvoiceFixture(server);

  test.each([
    [0, 'Not yet due'],
    [1, '1–30 days'],
    [30, '1–30 days'],
    [31, '31–60 days'],
    [90, '61–90 days'],
    [91, '90+ days'],
  ])('%i days after the due date is "%s"', async (days, label) => {
    const to = shiftDay(office.invoice.dueDate, days);
    const {breakdowns} = await getReport(office, 'aged-debt', {to});
    expect(getValuesByLabel(breakdowns[0], 'outstandingMinor')[label]).toBe(
      10_000,
    );
  });
});

describe('a report with more debtors than it shows', async () => {
  const office = await server.openOffice('property');
  await insertUnits(office, 25);
  await runBilling(office.owner);

  test('counts the omitted rows', async () => {
    const {breakdowns} = await getReport(office, 'aged-debt');
    expect(breakdowns[1]).toMatchObject({
      rows: {length: 20},
      omittedRowCount: 5,
    });
  });

  test('includes the omitted rows in its figures', async () => {
    const {figures} = await getReport(office, 'aged-debt', {to: '2025-06-01'});
    expect(figures).toEqual({
      outstandingMinor: 250_000,
      overdueMinor: 250_000,
      notDueMinor: 0,
      defaulterCount: 25,
    });
  });

  test('exports all of them with their total', async () => {
    expect(await office.owner.get('/reports/aged-debt/export.csv')).toContain(
      'B-25,100.00,100.00,0.00,0.00,0.00,0.00\r\nTotal,2500.00,2500.00,0.00',
    );
  });
});

test('sales without a payment method have their own row', async () => {
  const shop = await createShop(server);
  await shop.recordSale({priceMinor: 700});
  await shop.setOrderStatus(
    await shop.placeOrder({priceMinor: 300}),
    'completed',
  );
  const {breakdowns} = await getReport(shop, 'sales');
  expect(getValuesByLabel(breakdowns[0], 'salesMinor')).toEqual({
    Cash: 700,
    'Not recorded': 300,
  });
});

test('discounts are the difference between items and sales', async () => {
  const shop = await createShop(server);
  await shop.createPromotion({value: 10});
  await shop.recordSale({priceMinor: 1000, qty: 2});
  const {figures, breakdowns} = await getReport(shop, 'sales');
  expect(figures).toMatchObject({salesMinor: 1800, discountMinor: 200});
  expect(breakdowns[1].rows).toMatchObject([
    {label: 'Flat white', values: {grossMinor: 2000, soldQuantity: 2}},
  ]);
});

test('points fall on the day of a zone with a 45-minute offset', async () => {
  const shop = await createShop(server, {timeZone: 'Asia/Kathmandu'});
  const {id} = await shop.createCustomer();
  server.clock.set('2025-05-18T18:14:59Z');
  await shop.adjustPoints(id, 5);
  server.clock.set('2025-05-18T18:15:00Z');
  await shop.adjustPoints(id, 7);
  const {series} = await getReport(shop, 'points', {from: '2025-05-18'});
  expect(getValuesByLabel(series, 'netPoints')).toEqual({
    '2025-05-18': 5,
    '2025-05-19': 7,
  });
});

test('membership counts a leaver both ways, and no applicant', async () => {
  const office = await server.openOffice('org');
  for (const status of ['active', 'waiting', 'left']) {
    await office.owner.post('/people', {name: status, status});
  }
  expect((await getReport(office, 'membership')).figures).toEqual({
    joinedMembers: 2,
    departedMembers: 1,
    netMembers: 1,
    activeMembers: 1,
  });
});

describe('a range', async () => {
  const office = await createInvoiceFixture(server);
  await payInvoice(office.owner, office.invoice, 4000);

  test.each([
    ['2025-05-01', '2025-05-31', 31, '2025-05-18'],
    ['2025-01-31', '2025-12-01', 12, '2025-05'],
    ['1900-01-01', '2999-12-31', 1100, '2025'],
  ])('from %s to %s has %i points', async (from, to, pointCount, label) => {
    const {series} = await getReport(office, 'collections', {from, to});
    expect(series.rows).toHaveLength(pointCount);
    expect(getValuesByLabel(series, 'collectedMinor')[label]).toBe(4000);
  });

  test.each([
    {from: '2025-05-02', to: '2025-05-01'},
    {from: '2025-06-01'},
    {to: '2025-02-30'},
  ])('%j is refused', async range => {
    await expect(getReport(office, 'collections', range)).rejects.toMatchObject(
      {status: 400},
    );
  });
});

test.each([
  ['sales', 403],
  ['constructor', 404],
])('the report "%s" of a property gets %i', async (name, status) => {
  await expect(
    getReport(await server.openOffice('property'), name),
  ).rejects.toMatchObject({status});
});

test('a report’s export is audited', async () => {
  const {owner} = await server.openOffice('org');
  await owner.get('/reports/membership/export.csv');
  expect(await owner.list('/audit', {action: 'export'})).toMatchObject([
    {after: {name: 'membership-2025-05-01-to-2025-05-18.csv'}},
  ]);
});
