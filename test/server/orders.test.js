import {beforeEach, describe, expect, test} from 'vitest';
import {MAX_AMOUNT_MINOR} from '@hallkeep/contract';
import {createShop} from '../support/business';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();

let shop;
beforeEach(async () => {
  server.clock.set(NOW);
  shop = await createShop(server);
});

describe('placing an order', () => {
  test('prices sent by a client have no effect', async () => {
    const {id: itemId} = await shop.createItem({priceMinor: 450});
    const order = await shop.owner.post('/orders', {
      lines: [{itemId, qty: 2, priceMinor: 1}],
      totalMinor: 2,
    });
    expect(order).toMatchObject({
      totalMinor: 900,
      lines: [{itemId, qty: 2, priceMinor: 450}],
    });
  });

  test('the best promotion applies before the voucher', async () => {
    await shop.createPromotion({name: 'Flat', kind: 'amount', value: 300});
    await shop.createPromotion({name: 'Fifth', value: 20});
    const {id: personId} = await shop.createCustomer();
    const issue = await shop.issueVoucher(personId);
    expect(
      await shop.placeOrder({
        priceMinor: 5000,
        personId,
        voucherIssueId: issue.id,
      }),
    ).toMatchObject({
      promotionName: 'Fifth',
      promotionDiscountMinor: 1000,
      voucherDiscountMinor: 500,
      totalMinor: 3500,
    });
  });

  test('a later price change leaves the order as it was', async () => {
    const item = await shop.createItem();
    const order = await shop.placeOrder({item});
    await shop.owner.patch(`/catalog-items/${item.id}`, {
      version: 1,
      priceMinor: 1,
    });
    expect(await shop.owner.get(`/orders/${order.id}`)).toEqual(order);
  });

  test('a sale is refused when the total differs from the expected one', async () => {
    const item = await shop.createItem();
    const error = await server.refusal(() =>
      shop.recordSale({item, expectedTotalMinor: 900}),
    );
    expect(error.message).toBe('Prices have changed. The total is now $10.00.');
  });

  test('fifty concurrent orders for the last five in stock sell five', async () => {
    const item = await shop.createItem({stock: 5});
    const {won} = await race(50, () => shop.placeOrder({item}));
    expect(won.map(({number}) => number).sort()).toEqual([1, 2, 3, 4, 5]);
    expect(await shop.getStock(item)).toBe(0);
  });

  test('concurrent orders that list items in opposite order all succeed', async () => {
    const items = [
      await shop.createItem({stock: 20}),
      await shop.createItem({stock: 20}),
    ];
    const lines = items.map(({id}) => ({itemId: id, qty: 1}));
    const {won} = await race(20, index =>
      shop.owner.post('/orders', {
        lines: index % 2 ? lines : lines.toReversed(),
      }),
    );
    expect(won).toHaveLength(20);
  });

  test('repeated lines count together against the stock', async () => {
    const line = {itemId: (await shop.createItem({stock: 3})).id, qty: 2};
    const error = await server.refusal(() =>
      shop.owner.post('/orders', {lines: [line, line]}),
    );
    expect(error.message).toBe('Flat white has only 3 left.');
  });

  test.each(['draft', 'archived'])(
    'an item that is %s is refused',
    async status => {
      const item = await shop.createItem({status});
      expect(await server.refusal(() => shop.placeOrder({item}))).toMatchObject(
        {status: 409},
      );
    },
  );

  test('a total beyond the largest amount is refused', async () => {
    const item = await shop.createItem({priceMinor: MAX_AMOUNT_MINOR});
    expect(
      await server.refusal(() => shop.placeOrder({item, qty: 100_000})),
    ).toMatchObject({status: 400});
  });

  test('a new order alerts the staff', async () => {
    const staff = await shop.hire('staff');
    const order = await shop.placeOrder();
    expect(await staff.account.list('/alerts')).toMatchObject([
      {kind: 'order_placed', entityId: order.id},
    ]);
  });
});

describe('changing the status', () => {
  test('an order does not move backwards', async () => {
    const order = await shop.setOrderStatus(await shop.placeOrder(), 'ready');
    const error = await server.refusal(() =>
      shop.setOrderStatus(order, 'accepted'),
    );
    expect(error.message).toBe('This order is already ready.');
  });

  test('a completed order cannot be cancelled', async () => {
    const order = await shop.recordSale();
    const error = await server.refusal(() =>
      shop.setOrderStatus(order, 'cancelled'),
    );
    expect(error.message).toMatch(/refund/);
  });

  test.each([{version: 1}, {from: 'placed'}])(
    'a stale %j returns the current order',
    async precondition => {
      const {id} = await shop.setOrderStatus(
        await shop.placeOrder(),
        'accepted',
      );
      const error = await server.refusal(() =>
        shop.owner.post(`/orders/${id}/status`, {
          status: 'cancelled',
          ...precondition,
        }),
      );
      expect(error).toMatchObject({status: 409, current: {status: 'accepted'}});
    },
  );

  test('concurrent cancellations return the stock once', async () => {
    const item = await shop.createItem({stock: 5});
    const order = await shop.placeOrder({item, qty: 2});
    await race(4, () => shop.setOrderStatus(order, 'cancelled'));
    expect(await shop.getStock(item)).toBe(5);
  });

  test('an open order cannot be refunded', async () => {
    const order = await shop.placeOrder();
    expect(await server.refusal(() => shop.refundOrder(order))).toMatchObject({
      status: 409,
    });
  });
});

describe('a member', () => {
  let member;
  beforeEach(async () => {
    member = await shop.hire('member', {});
  });
  const placeOwnOrder = async () =>
    member.post('/orders', await shop.buildOrderBody());

  test('sees only their own orders', async () => {
    await shop.placeOrder();
    const {id} = await placeOwnOrder();
    expect(await member.list('/orders')).toMatchObject([
      {id, personId: member.personId},
    ]);
  });

  test('cannot order as another customer', async () => {
    const body = await shop.buildOrderBody({
      personId: (await shop.createCustomer()).id,
    });
    expect(
      await server.refusal(() => member.post('/orders', body)),
    ).toMatchObject({status: 404});
  });

  test('cannot order without a linked customer', async () => {
    const path = `/memberships/${member.membershipId}`;
    const {version} = await shop.owner.get(path);
    await shop.owner.patch(path, {version, personId: null});
    const body = await shop.buildOrderBody();
    expect(
      await server.refusal(() => member.post('/orders', body)),
    ).toMatchObject({status: 409});
  });

  test('cannot complete their own order', async () => {
    const order = await placeOwnOrder();
    expect(
      await server.refusal(() =>
        shop.setOrderStatus(order, 'completed', member),
      ),
    ).toMatchObject({status: 403});
  });

  test('cannot cancel an accepted order', async () => {
    const order = await shop.setOrderStatus(await placeOwnOrder(), 'accepted');
    expect(
      await server.refusal(() =>
        shop.setOrderStatus(order, 'cancelled', member),
      ),
    ).toMatchObject({status: 409});
  });

  test('is alerted when their order is ready', async () => {
    await shop.setOrderStatus(await placeOwnOrder(), 'ready');
    expect(await member.account.list('/alerts')).toMatchObject([
      {title: 'Your order #1 is ready'},
    ]);
  });

  test('does not see the reason for a refund', async () => {
    const {id} = await shop.refundOrder(
      await shop.recordSale({personId: member.personId}),
    );
    expect(await member.get(`/orders/${id}`)).toMatchObject({
      status: 'cancelled',
      refundReason: null,
    });
  });
});

test.each([
  ['#1', 1],
  ['2', 2],
  ['ortiz', 2],
  ['0123456789', 2],
])('searching orders for "%s" finds order %i', async (q, number) => {
  const customer = await shop.createCustomer({phone: '012-345 6789'});
  await shop.placeOrder();
  await shop.placeOrder({personId: customer.id});
  expect(await shop.owner.list('/orders', {q})).toMatchObject([{number}]);
});

describe('the dashboard', () => {
  const getDashboard = period => shop.owner.get('/dashboard', {period});

  test('counts a sale on the workspace day of its completion', async () => {
    const order = await shop.placeOrder({priceMinor: 700});
    await shop.placeOrder();
    server.clock.set('2025-05-19T00:10:00+08:00');
    await shop.setOrderStatus(order, 'completed');
    expect(await getDashboard('today')).toMatchObject({
      from: '2025-05-19',
      salesMinor: 700,
      completedOrders: 1,
    });
  });

  test('subtracts a refund on the day of the refund', async () => {
    const order = await shop.recordSale({priceMinor: 700});
    server.clock.advance({days: 1});
    await shop.refundOrder(order);
    const {series} = await getDashboard('7d');
    expect(series.slice(-2).map(({salesMinor}) => salesMinor)).toEqual([
      700, -700,
    ]);
  });

  test('counts each customer who ordered or spent points once', async () => {
    const buyer = await shop.createCustomer();
    const spender = await shop.createCustomer({points: 10});
    const recipient = await shop.createCustomer();
    await shop.placeOrder({personId: buyer.id});
    await shop.placeOrder({personId: buyer.id});
    await shop.issueVoucher(
      spender.id,
      await shop.createVoucher({pointsPrice: 10}),
    );
    await shop.issueVoucher(recipient.id);
    expect(await getDashboard('today')).toMatchObject({engagedPeople: 2});
  });

  test('ranks best sellers by quantity, net of refunds', async () => {
    const tea = await shop.createItem({name: 'Tea', priceMinor: 300});
    const bun = await shop.createItem({name: 'Bun', priceMinor: 900});
    await shop.recordSale({item: tea, qty: 2});
    await shop.recordSale({item: bun});
    await shop.refundOrder(await shop.recordSale({item: bun, qty: 5}));
    expect(await shop.owner.list('/best-sellers')).toMatchObject([
      {name: 'Tea', qty: 2, grossMinor: 600},
      {name: 'Bun', qty: 1, grossMinor: 900},
    ]);
  });

  test('the list behind the sales figure pages through its period only', async () => {
    for (let day = 0; day < 3; day++) {
      server.clock.advance({days: 1});
      await shop.recordSale();
    }
    const query = {completedFrom: '2025-05-20', limit: 1};
    const {nextCursor: cursor} = await shop.owner.get('/orders', query);
    expect(await shop.owner.get('/orders', {...query, cursor})).toMatchObject({
      items: [{number: 2}],
      nextCursor: null,
    });
  });
});

describe('the note of an order', () => {
  const updateNote = ({id, version}) =>
    shop.owner.patch(`/orders/${id}`, {version, note: 'Oat milk'});

  test('can change while the order is open', async () => {
    expect((await updateNote(await shop.placeOrder())).note).toBe('Oat milk');
  });

  test('is fixed after completion', async () => {
    const order = await shop.recordSale();
    expect(await server.refusal(() => updateNote(order))).toMatchObject({
      status: 409,
    });
  });
});
