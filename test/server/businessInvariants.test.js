import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createShop} from '../support/business';
import {applyToElement, pickElement, sumField} from '../support/histories';
import {race, startTestServer} from '../support/testServer';

const INITIAL_STOCK = 25;
const BATCH_SIZE = 4;

const server = await startTestServer();

/** Each action applies one generated step, or does nothing while it has no target. */
function createActions({shop, items, customers, voucher}) {
  const orders = [];
  const issues = [];
  const getPersonId = index => pickElement(customers, index).id;
  const buildOrderFields = ({index, qty}) => ({
    item: pickElement(items, index),
    personId: getPersonId(index),
    qty,
  });

  return {
    place: async step =>
      orders.push(await shop.placeOrder(buildOrderFields(step))),
    sell: async step =>
      orders.push(await shop.recordSale(buildOrderFields(step))),
    redeem: applyToElement(issues, async ({id, personId}, step) =>
      orders.push(
        await shop.recordSale({
          ...buildOrderFields(step),
          personId,
          voucherIssueId: id,
        }),
      ),
    ),
    complete: applyToElement(orders, order =>
      shop.setOrderStatus(order, 'completed'),
    ),
    cancel: applyToElement(orders, order =>
      shop.setOrderStatus(order, 'cancelled'),
    ),
    refund: applyToElement(orders, shop.refundOrder),
    spend: async ({index}) =>
      issues.push(await shop.issueVoucher(getPersonId(index), voucher)),
    revoke: applyToElement(issues, ({id}) =>
      shop.owner.post(`/voucher-issues/${id}/revoke`),
    ),
    adjust: ({index, points}) => shop.adjustPoints(getPersonId(index), points),
  };
}

/** Runs `steps` in concurrent batches on a new shop. Refusals are part of the history. */
async function runHistory(steps) {
  const shop = await createShop(server);
  await shop.createTier('Base', 0, {pointsPerUnit: 1.15});
  await shop.createTier('Gold', 100, {pointsPerUnit: 2});
  const fixture = {
    shop,
    items: await Promise.all(
      [450, 1299, 3000].map(priceMinor =>
        shop.createItem({priceMinor, stock: INITIAL_STOCK}),
      ),
    ),
    customers: [await shop.createCustomer(), await shop.createCustomer()],
    voucher: await shop.createVoucher({pointsPrice: 20}),
  };
  const actions = createActions(fixture);
  for (let start = 0; start < steps.length; start += BATCH_SIZE) {
    const batch = steps.slice(start, start + BATCH_SIZE);
    await race(batch.length, index =>
      actions[batch[index].action](batch[index]),
    );
  }
  return {...fixture, orders: await shop.owner.list('/orders', {limit: 200})};
}

const steps = fc.record({
  action: fc.constantFrom(
    'place',
    'sell',
    'redeem',
    'complete',
    'cancel',
    'refund',
    'spend',
    'revoke',
    'adjust',
  ),
  index: fc.nat(1000),
  qty: fc.integer({min: 1, max: 6}),
  points: fc.integer({min: -40, max: 40}),
});
const histories = await Promise.all(
  fc
    .sample(fc.array(steps, {minLength: 60, maxLength: 80}), {
      seed: 5,
      numRuns: 5,
    })
    .map(runHistory),
);

test('the generated histories contain every kind of ledger entry under test', async () => {
  const rows = await server.sql(
    'select distinct kind from points_entries order by kind',
  );
  expect(rows.map(({kind}) => kind)).toEqual([
    'adjusted',
    'earned',
    'refunded',
    'returned',
    'spent',
  ]);
});

const listLedger = (shop, {id}) =>
  shop.owner.list(`/people/${id}/points`, {limit: 200});

test.each(histories)(
  'history %#: customers’ figures equal their ledger',
  async ({shop, customers}) => {
    for (const customer of customers) {
      const entries = await listLedger(shop, customer);
      expect(await shop.getCustomer(customer.id)).toMatchObject({
        points: sumField(entries, 'pointsDelta'),
        pointsBalance: sumField(entries, 'balanceDelta'),
      });
    }
  },
);

test.each(histories)(
  'history %#: only completed orders keep their points',
  async ({shop, customers, orders}) => {
    for (const customer of customers) {
      const orderEntries = (await listLedger(shop, customer)).filter(
        ({orderId}) => orderId,
      );
      const completedOrders = orders.filter(
        ({status, personId}) =>
          status === 'completed' && personId === customer.id,
      );
      expect(sumField(orderEntries, 'pointsDelta')).toBe(
        sumField(completedOrders, 'pointsEarned'),
      );
    }
  },
);

test.each(histories)(
  'history %#: stock is conserved',
  async ({shop, items, orders}) => {
    const lines = orders
      .filter(({status}) => status !== 'cancelled')
      .flatMap(order => order.lines);
    for (const item of items) {
      const expectedStock =
        INITIAL_STOCK -
        sumField(
          lines.filter(({itemId}) => itemId === item.id),
          'qty',
        );
      const movements = await shop.owner.list(
        `/catalog-items/${item.id}/stock-movements`,
        {limit: 200},
      );
      expect(await shop.getStock(item)).toBe(expectedStock);
      expect(sumField(movements, 'quantity')).toBe(expectedStock);
    }
  },
);

test.each(histories)(
  'history %#: issuedCount equals the unrevoked issues',
  async ({shop, voucher}) => {
    const issues = await shop.owner.list(`/vouchers/${voucher.id}/issues`);
    const {issuedCount} = await shop.owner.get(`/vouchers/${voucher.id}`);
    expect(issues.filter(({revokedAt}) => !revokedAt)).toHaveLength(
      issuedCount,
    );
  },
);
