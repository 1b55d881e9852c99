import {test} from 'vitest';
import {createShop} from '../support/business';
import {listenAs} from '../support/eventStream';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const shop = await createShop(server);
const {owner} = shop;
const customer = await shop.hire('member');
const tier = await shop.createTier('Silver', 100);
const voucher = await shop.createVoucher({pointsPrice: 50});
const badge = await shop.createBadge();

test.each([
  ['a new tier', () => shop.createTier('Gold', 500)],
  ['a tier edit', () => owner.patch(`/tiers/${tier.id}`, tier)],
  ['a tier deletion', () => owner.delete(`/tiers/${tier.id}`)],
  ['a new voucher', () => shop.createVoucher({pointsPrice: 50})],
  ['a voucher edit', () => owner.patch(`/vouchers/${voucher.id}`, voucher)],
  ['a new badge', () => shop.createBadge()],
  ['a badge edit', () => owner.patch(`/badges/${badge.id}`, badge)],
])('a customer receives an event for %s', async (_, sendRequest) => {
  const stream = await listenAs(customer, shop);
  await sendRequest();
  await stream.hears('loyalty');
});

test('a customer receives an event for a restock', async () => {
  const item = await shop.createItem({stock: 0});
  const stream = await listenAs(customer, shop);
  await owner.post(`/catalog-items/${item.id}/restock`, {quantity: 5});
  await stream.hears('catalogue');
});
