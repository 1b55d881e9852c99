import {beforeEach, describe, expect, test} from 'vitest';
import {createShop} from '../support/business';
import {NOW, startTestServer} from '../support/testServer';

const server = await startTestServer();

let shop;
beforeEach(async () => {
  server.clock.set(NOW);
  shop = await createShop(server);
});

const listNames = async (path, query, user = shop.owner) =>
  (await user.list(path, query)).map(({name}) => name);

describe('catalogue items', () => {
  test('the low-stock filter lists active items at or below their threshold', async () => {
    await shop.createItem({name: 'At threshold', stock: 5});
    await shop.createItem({name: 'Above threshold', stock: 6});
    await shop.createItem({
      name: 'Custom threshold',
      stock: 20,
      lowStockThreshold: 24,
    });
    await shop.createItem({name: 'Untracked'});
    await shop.createItem({name: 'Draft', stock: 0, status: 'draft'});
    expect(await listNames('/catalog-items', {lowStock: true})).toEqual([
      'At threshold',
      'Custom threshold',
    ]);
  });

  test('a member sees only active items', async () => {
    await shop.createItem({name: 'On sale'});
    await shop.createItem({name: 'Secret', status: 'draft'});
    const member = await shop.hire('member', {});
    expect(await listNames('/catalog-items', {}, member)).toEqual(['On sale']);
  });

  test('every kind of stock change writes a movement', async () => {
    const item = await shop.createItem({stock: 10});
    const path = `/catalog-items/${item.id}`;
    await shop.owner.patch(path, {version: 1, stock: 8});
    await shop.setOrderStatus(
      await shop.placeOrder({item, qty: 3}),
      'cancelled',
    );
    const {version} = await shop.owner.post(`${path}/restock`, {quantity: 4});
    await shop.owner.patch(path, {version, stock: null});

    const movements = await shop.owner.list(`${path}/stock-movements`);
    expect(movements.map(({quantity}) => quantity).reverse()).toEqual([
      10, -2, -3, 3, 4, -12,
    ]);
  });

  test('a stock edit does not overwrite a sale made since the item was read', async () => {
    const item = await shop.createItem({stock: 10});
    await shop.placeOrder({item});
    const error = await server.refusal(() =>
      shop.owner.patch(`/catalog-items/${item.id}`, {
        version: item.version,
        stock: 20,
      }),
    );
    expect(error).toMatchObject({code: 'stale', current: {stock: 9}});
  });

  test('cancelling returns no stock that the order did not take', async () => {
    const item = await shop.createItem();
    const order = await shop.placeOrder({item, qty: 3});
    await shop.owner.patch(`/catalog-items/${item.id}`, {
      version: 1,
      stock: 10,
    });
    await shop.setOrderStatus(order, 'cancelled');
    expect(await shop.getStock(item)).toBe(10);
  });
});

describe('promotions', () => {
  test.each([
    ['2025-05-19T23:59:59+08:00', 'scheduled', 1000],
    ['2025-05-20T00:00:00+08:00', 'running', 900],
    ['2025-05-21T23:59:59+08:00', 'running', 900],
    ['2025-05-22T00:00:00+08:00', 'ended', 1000],
  ])(
    'at %s a promotion for 20-21 May is %s',
    async (now, status, totalMinor) => {
      await shop.createPromotion({
        startsAt: '2025-05-20',
        endsAt: '2025-05-21',
      });
      server.clock.set(now);
      expect(await shop.owner.list('/promotions', {status})).toMatchObject([
        {status},
      ]);
      expect(await shop.placeOrder()).toMatchObject({totalMinor});
    },
  );

  test('instants are stored as sent', async () => {
    const bounds = {startsAt: NOW, endsAt: '2025-05-18T04:30:00.000Z'};
    expect(await shop.createPromotion(bounds)).toMatchObject(bounds);
  });

  test('an archived promotion does not apply', async () => {
    const {id} = await shop.createPromotion();
    await shop.owner.patch(`/promotions/${id}`, {version: 1, archived: true});
    expect(await shop.placeOrder()).toMatchObject({totalMinor: 1000});
  });

  test('a member does not see a scheduled promotion', async () => {
    await shop.createPromotion({startsAt: '2025-06-01'});
    expect(
      await listNames('/promotions', {}, await shop.hire('member', {})),
    ).toEqual([]);
  });

  test.each([
    ['value', {kind: 'percent'}],
    ['endsAt', {endsAt: '2024-12-31'}],
  ])(
    'a partial edit that invalidates %s is refused',
    async (field, changes) => {
      const {id} = await shop.createPromotion({kind: 'amount', value: 500});
      const error = await server.refusal(() =>
        shop.owner.patch(`/promotions/${id}`, {version: 1, ...changes}),
      );
      expect(Object.keys(error.fields)).toEqual([field]);
    },
  );

  test('an amount promotion locks the currency', async () => {
    await shop.createPromotion({kind: 'amount', value: 500});
    const error = await server.refusal(() =>
      shop.owner.patch('', {version: 1, currency: 'JPY'}),
    );
    expect(error.fields).toHaveProperty('currency');
  });
});
