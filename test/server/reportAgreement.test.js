import {describe, expect, test} from 'vitest';
import {formatAgeingBand, shiftDay} from '@hallkeep/contract';
import * as billing from '../support/billing';
import {createShop} from '../support/business';
import {getReport, getValuesByLabel} from '../support/exports';
import {
  applyToElement,
  generateHistories,
  pickElement,
  runDatedHistory,
  sumField,
} from '../support/histories';
import {startTestServer} from '../support/testServer';

const ALL_ROWS = {limit: 200};

const server = await startTestServer();
const histories = generateHistories(4, 80);

const sumTable = ({rows}, measure) =>
  sumField(
    rows.map(({values}) => values),
    measure,
  );

const getDashboardSeries = ({series}, figure) =>
  Object.fromEntries(series.map(point => [point.day, point[figure]]));

function createBillingActions({owner, today}, units) {
  const invoices = [];
  const payments = [];
  const bill = applyToElement(units, async ({id}, {amount, days}) =>
    invoices.push(
      await billing.createInvoice(owner, {
        unitId: id,
        amountMinor: 2 * amount,
        feeType: pickElement(['Water', 'water', 'Levy'], amount),
        dueDate: shiftDay(today(), 40 - days),
      }),
    ),
  );
  // A payment may be dated before its invoice was issued.
  const pay = applyToElement(
    invoices,
    async (invoice, {amount, days, method}) => {
      const paidAt = shiftDay(today(), -(days % 10));
      payments.push(
        (await billing.payInvoice(owner, invoice, amount, {method, paidAt}))
          .payment,
      );
    },
  );
  const payLumpSum = applyToElement(units, ({id}, {amount, method}) =>
    owner.post(`/debtors/${id}/payments`, {amountMinor: amount, method}),
  );
  const reverse = applyToElement(payments, payment =>
    billing.reversePayment(owner, payment),
  );
  const reverseAndVoid = applyToElement(payments, async payment => {
    const {invoice} = await billing.reversePayment(owner, payment);
    await billing.voidInvoice(owner, invoice);
  });
  const voidInvoice = applyToElement(invoices, invoice =>
    billing.voidInvoice(owner, invoice),
  );
  return [
    bill,
    bill,
    bill,
    pay,
    pay,
    payLumpSum,
    reverse,
    reverseAndVoid,
    voidInvoice,
  ];
}

// Every figure is read before the next history moves the clock.
async function runBillingHistory(steps) {
  const office = await server.openOffice('property');
  const {owner, today} = office;
  const units = await billing.createUnits(owner, ['A-1', 'A-2', 'A-3']);
  await runDatedHistory(server, steps, createBillingActions(office, units));
  const dashboard = await owner.get('/dashboard', {period: '30d'});
  return {
    units,
    dashboard,
    bands: (await owner.get('/defaulters/totals')).bands,
    payments: await owner.list('/payments', ALL_ROWS),
    voidInvoices: await owner.list('/invoices', {status: 'void'}),
    statements: await Promise.all(
      units.map(({id}) => owner.list(`/debtors/${id}/statement`, ALL_ROWS)),
    ),
    collections: await getReport(office, 'collections', {from: dashboard.from}),
    agedDebts: await Promise.all(
      [0, 3, 11, 23, 37, 48].map(daysAgo =>
        getReport(office, 'aged-debt', {to: shiftDay(today(), -daysAgo)}),
      ),
    ),
  };
}

function createShopActions(shop, items, customers, voucher) {
  const orders = [];
  const buildOrderFields = ({id}, {amount, days}) => ({
    personId: id,
    item: pickElement(items, amount),
    qty: 1 + (days % 5),
  });
  const sell = applyToElement(customers, async (customer, step) =>
    orders.push(
      await shop.recordSale({
        ...buildOrderFields(customer, step),
        paymentMethod: step.method,
      }),
    ),
  );
  const redeem = applyToElement(customers, async (customer, step) => {
    const issue = await shop.issueVoucher(customer.id, voucher);
    const order = await shop.placeOrder({
      ...buildOrderFields(customer, step),
      voucherIssueId: issue.id,
    });
    orders.push(await shop.setOrderStatus(order, 'completed'));
  });
  const addCustomer = async () => customers.push(await shop.createCustomer());
  const leave = applyToElement(customers, ({id, version}) =>
    shop.owner.patch(`/people/${id}`, {version, status: 'left'}),
  );
  return [
    sell,
    sell,
    sell,
    redeem,
    applyToElement(orders, shop.refundOrder),
    addCustomer,
    addCustomer,
    leave,
  ];
}

async function runShopHistory(steps) {
  const shop = await createShop(server);
  const {owner} = shop;
  await shop.createTier('Base', 0);
  await shop.createPromotion();
  const items = [
    await shop.createItem({priceMinor: 455}),
    await shop.createItem({priceMinor: 1299}),
  ];
  const customers = [await shop.createCustomer()];
  const voucher = await shop.createVoucher({pointsPrice: 5});
  await runDatedHistory(
    server,
    steps,
    createShopActions(shop, items, customers, voucher),
  );
  const dashboard = await owner.get('/dashboard', {period: '30d'});
  const range = {from: dashboard.from};
  return {
    dashboard,
    customers: await owner.list('/people', ALL_ROWS),
    sales: await getReport(shop, 'sales', range),
    membership: await getReport(shop, 'membership', range),
    points: await getReport(shop, 'points', range),
    earlierPoints: await getReport(shop, 'points', {
      from: '2025-01-01',
      to: shiftDay(range.from, -1),
    }),
  };
}

const billingResults = [];
const shopResults = [];
for (const steps of histories) {
  billingResults.push(await runBillingHistory(steps));
  shopResults.push(await runShopHistory(steps));
}

test('the histories contain the irregular cases', async () => {
  const [counts] = await server.sql(`select
    count(*) filter (where paid_on < issued_on) as prepayments,
    count(*) filter (where reversed_payment_id is not null) as reversals,
    count(*) filter (where status = 'void') as payments_on_void_invoices,
    (select count(*) from orders where refunded_on > completed_on) as later_refunds,
    (select count(*) from orders where voucher_issue_id is not null) as redemptions
    from payments join invoices on invoices.id = invoice_id`);
  expect(Object.keys(counts).filter(name => counts[name] === 0)).toEqual([]);
});

describe.each(billingResults)('billing history %#', result => {
  const {units, dashboard, statements, collections, agedDebts} = result;
  const periodLines = statements
    .flat()
    .filter(({day}) => day >= dashboard.from);

  test('collections equal the dashboard, day by day', () => {
    expect(getValuesByLabel(collections.series, 'collectedMinor')).toEqual(
      getDashboardSeries(dashboard, 'collectedMinor'),
    );
  });

  test('every breakdown of collections adds up to the dashboard', () => {
    for (const table of collections.breakdowns) {
      expect(sumTable(table, 'collectedMinor')).toBe(dashboard.collectedMinor);
    }
  });

  test('billed equals the dashboard and the statements', () => {
    const billedMinor = sumField(
      periodLines.filter(({kind}) => kind === 'invoice'),
      'amountMinor',
    );
    expect([collections.figures, dashboard]).toMatchObject([
      {billedMinor},
      {billedMinor},
    ]);
  });

  test('collected equals the statements, plus the entries of void invoices', () => {
    const voidEntries = result.payments.filter(
      ({invoiceId, paidOn}) =>
        paidOn >= dashboard.from &&
        result.voidInvoices.some(({id}) => id === invoiceId),
    );
    const paymentLines = periodLines.filter(({kind}) => kind !== 'invoice');
    expect(collections.figures.collectedMinor).toBe(
      sumField(voidEntries, 'amountMinor') -
        sumField(paymentLines, 'amountMinor'),
    );
  });

  test('aged debt on any day equals each statement’s balance on that day', () => {
    for (const {to, breakdowns} of agedDebts) {
      const owedByLabel = getValuesByLabel(breakdowns[1], 'outstandingMinor');
      expect(units.map(({label}) => owedByLabel[label] ?? 0)).toEqual(
        statements.map(
          lines => lines.find(({day}) => day <= to)?.balanceMinor ?? 0,
        ),
      );
    }
  });

  test('aged debt today equals the defaulters’ bands', () => {
    expect(
      getValuesByLabel(agedDebts[0].breakdowns[0], 'outstandingMinor'),
    ).toMatchObject(
      Object.fromEntries(
        result.bands.map(({band, outstandingMinor}) => [
          formatAgeingBand(band),
          outstandingMinor,
        ]),
      ),
    );
  });
});

describe.each(shopResults)('shop history %#', result => {
  const {dashboard, customers, sales, membership, points, earlierPoints} =
    result;

  test('sales equal the dashboard, day by day', () => {
    expect(getValuesByLabel(sales.series, 'salesMinor')).toEqual(
      getDashboardSeries(dashboard, 'salesMinor'),
    );
  });

  test.each(['salesMinor', 'completedOrders'])(
    '%s by method adds up to the dashboard',
    measure => {
      expect(sumTable(sales.breakdowns[0], measure)).toBe(dashboard[measure]);
    },
  );

  test('membership equals the dashboard', () => {
    const {activeMembers, departedMembers, newMembers} = dashboard;
    expect(membership.figures).toMatchObject({activeMembers, departedMembers});
    expect(
      getValuesByLabel(membership.breakdowns[0], 'joinedMembers').Active,
    ).toBe(newMembers);
  });

  test('points outstanding equal the customers’ balances', () => {
    expect(points.figures.closingPoints).toBe(
      sumField(customers, 'pointsBalance'),
    );
  });

  test('points run from zero through consecutive periods', () => {
    expect(earlierPoints.figures).toMatchObject({
      openingPoints: 0,
      closingPoints: points.figures.openingPoints,
    });
  });
});
