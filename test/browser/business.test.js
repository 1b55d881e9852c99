import {test} from 'vitest';
import {expect, startBrowserTest} from '../support/browser';
import {createShop} from '../support/business';
import {PNG_BYTES} from '../support/images';

const {server, openPhone, openTile} = await startBrowserTest();

const SMALL_PHONE = {width: 320, height: 640};

test('Points and tier', async () => {
  const shop = await createShop(server);
  const customer = await shop.createCustomer();
  await shop.placeOrder({personId: customer.id, priceMinor: 12_000});
  const phone = await openTile(shop, 'Tiers');
  await phone.tap('Add a tier');
  await phone.fill('Name', 'Silver');
  await phone.fill('Minimum points', '100');
  await phone.fill('Points per $1', '1');
  await phone.screenshot('tier-form');
  await phone.tap('Save');
  await phone.sees('From 100 points');
  await phone.back();

  await phone.tap('Orders');
  await phone.tap('Accept');
  await phone.tap('Mark ready');
  await phone.tap('Complete');
  await phone.screenshot('order-payment');
  await phone.tap('Card');
  await phone.sees('No open orders');
  await phone.back();

  await phone.tap('Customers');
  await expect(phone.control('Lena Ortiz 120 pts Silver')).toBeVisible();
});

test('an order placed through the API appears on an open Orders screen', async () => {
  const shop = await createShop(server);
  const member = await shop.hire('member', {name: 'Sam Okafor'});
  const phone = await openTile(shop, 'Orders');
  await phone.sees('No open orders');
  await member.post('/orders', await shop.buildOrderBody());
  await phone.sees('#1 · Sam Okafor');
});

test('staff sell one item in four taps from the Module tab', async () => {
  const shop = await createShop(server);
  await shop.createItem();
  const phone = await openTile(shop, 'New sale', {
    user: await shop.hire('staff'),
  });
  await phone.tap('Flat white');
  await phone.tap('Charge');
  await phone.tap('Card');
  await phone.sees('Order #1 completed');
  expect(await shop.owner.list('/orders')).toMatchObject([
    {totalMinor: 1000, paymentMethod: 'card', personId: null},
  ]);
});

test('a counter sale finds a customer by phone and applies their voucher', async () => {
  const shop = await createShop(server);
  await shop.createItem({
    name: 'Single-origin Ethiopian Yirgacheffe, whole beans, 1 kg bag',
    stock: 20,
  });
  await shop.createPromotion();
  const customer = await shop.createCustomer({phone: '012-345 6789'});
  await shop.issueVoucher(
    customer.id,
    await shop.createVoucher({code: 'WELCOME5'}),
  );
  const phone = await openTile(shop, 'New sale', {viewport: SMALL_PHONE});
  await phone.tap('Single-origin');
  await phone.tap('Quantity of');
  await phone.fill('Quantity', '12');
  await phone.tap('Set quantity');
  await phone.screenshot('counter-320');
  await phone.tap('Charge');
  await phone.tap('Customer:');
  await phone.search('3456789');
  await phone.tap('Lena Ortiz');
  await phone.tap('WELCOME5');
  await phone.screenshot('checkout-320');
  await phone.tap('Cash');
  await phone.sees('Order #1 completed');
  expect(await shop.owner.list('/orders')).toMatchObject([
    {totalMinor: 10_300, voucherCode: 'WELCOME5'},
  ]);
});

test('a customer can be added during a sale', async () => {
  const shop = await createShop(server);
  await shop.createItem();
  const phone = await openTile(shop, 'New sale');
  await phone.tap('Flat white');
  await phone.tap('Charge');
  await phone.tap('Customer:');
  await phone.tap('Add a customer');
  await phone.fill('Name', 'Noah Klein');
  await phone.tap('Add to sale');
  await phone.tap('Pay later');
  await phone.sees('Order #1 placed');
  expect(await shop.owner.list('/orders')).toMatchObject([
    {personName: 'Noah Klein'},
  ]);
});

test('an open checkout follows a price change', async () => {
  const shop = await createShop(server);
  const item = await shop.createItem();
  const phone = await openTile(shop, 'New sale');
  await phone.tap('Flat white');
  await phone.tap('Charge');
  await shop.owner.patch(`/catalog-items/${item.id}`, {
    version: 1,
    priceMinor: 1250,
  });
  await phone.sees('Take $12.50');
});

test('a manager refunds a sale found from the dashboard', async () => {
  const shop = await createShop(server);
  await shop.recordSale();
  const phone = await openPhone(await shop.hire('manager'), shop);
  await phone.tap('$10 Sales');
  await phone.tap('#1');
  await phone.tap('Refund');
  await phone.fill('Reason', 'Spilled at the counter');
  await phone.tap('Refund');
  await phone.sees('Order refunded');
  await phone.screenshot('order-refunded');
  await phone.back();
  await phone.back();
  await expect(phone.control('$0 Sales')).toBeVisible();
});

test('a new item can be restocked', async () => {
  const phone = await openTile(await createShop(server), 'Catalogue');
  await phone.tap('Add an item');
  await phone.fill('Name', 'Ceramic mug');
  await phone.fill('Price', '18');
  await phone.fill('In stock', '3');
  await phone.screenshot('item-form');
  await phone.tap('Save');
  await phone.tap('Ceramic mug');
  await phone.tap('Add stock');
  await phone.fill('Quantity received', '24');
  await phone.tap('Add stock');
  await phone.sees('27 in stock');
});

test('changing a promotion’s kind clears its value', async () => {
  const shop = await createShop(server);
  const phone = await openTile(shop, 'Promotions');
  await phone.tap('Add a promotion');
  await phone.fill('Name', 'Rainy day');
  await phone.fill('Percent off', '10');
  await phone.pickDate('Last day', shop.today());
  await phone.tap('Amount');
  await phone.tap('Save');
  await phone.sees('Enter an amount.');
  await phone.screenshot('promotion-form');
  await phone.fill('Amount off', '2');
  await phone.tap('Save');
  await phone.sees('$2.00 off');
});

test('a new voucher is issued to a whole tier', async () => {
  const shop = await createShop(server);
  await shop.createTier('Silver', 100);
  await shop.createCustomer({points: 150});
  const phone = await openTile(shop, 'Vouchers');
  await phone.tap('Add a voucher');
  await phone.fill('Code', 'THANKS');
  await phone.fill('Value', '5');
  await phone.pickDate('Last day', '2099-12-31');
  await phone.fill('Quantity', '10');
  await phone.screenshot('voucher-form');
  await phone.tap('Save');
  await phone.tap('THANKS');
  await phone.tap('Issue to a tier');
  await phone.choose('Tier', 'Silver');
  await phone.tap('Issue to everyone in it');
  await phone.sees('1 of 10 issued');
});

test('a badge with an icon is awarded and taken back', async () => {
  const shop = await createShop(server);
  await shop.createCustomer();
  const phone = await openTile(shop, 'Badges');
  await phone.tap('Add a badge');
  await phone.fill('Name', 'Early bird');
  await phone.upload('Choose a photo', {
    name: 'icon.png',
    mimeType: 'image/png',
    buffer: PNG_BYTES,
  });
  await expect(phone.control('Remove photo 1')).toBeEnabled();
  await phone.screenshot('badge-form');
  await phone.tap('Save');
  await phone.tap(/Early bird/);
  await phone.tap('Award to a customer');
  await phone.choose('Customer', 'Lena');
  await phone.tap('Award badge');
  await phone.tap('Take back Early bird');
  await phone.tap('Take back');
  await phone.sees('Nobody has this badge yet.');
});

test('a manager deducts points with a reason', async () => {
  const shop = await createShop(server);
  await shop.createTier('Silver', 100);
  await shop.createCustomer({points: 90});
  const phone = await openTile(shop, 'Customers');
  await phone.tap('Lena Ortiz');
  await phone.tap('Adjust');
  await phone.tap('Deduct');
  await phone.fill('Points', '30');
  await phone.fill('Reason', 'Credited twice');
  await phone.screenshot('adjust-points');
  await phone.tap('Adjust points');
  await phone.sees('40 points to Silver');
});
