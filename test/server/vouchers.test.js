import {beforeEach, describe, expect, test} from 'vitest';
import {createShop} from '../support/business';
import {NOW, race, startTestServer} from '../support/testServer';

const server = await startTestServer();

let shop;
let personId;
beforeEach(async () => {
  server.clock.set(NOW);
  shop = await createShop(server, {timeZone: 'America/Los_Angeles'});
  personId = (await shop.createCustomer()).id;
});

const getIssuedCount = async ({id}) =>
  (await shop.owner.get(`/vouchers/${id}`)).issuedCount;
const revokeIssue = ({id}) => shop.owner.post(`/voucher-issues/${id}/revoke`);

describe('issuing', () => {
  test('codes are unique regardless of case', async () => {
    await shop.createVoucher({code: 'Welcome'});
    const error = await server.refusal(() =>
      shop.createVoucher({code: 'WELCOME'}),
    );
    expect(error.fields).toHaveProperty('code');
  });

  test('fifty concurrent issues of a voucher with quantity ten issue ten', async () => {
    const voucher = await shop.createVoucher({quantity: 10});
    const {won} = await race(50, () => shop.issueVoucher(personId, voucher));
    expect(won).toHaveLength(10);
    expect(await getIssuedCount(voucher)).toBe(10);
  });

  test('the quantity cannot drop below the issued count', async () => {
    const voucher = await shop.createVoucher();
    await race(2, () => shop.issueVoucher(personId, voucher));
    const error = await server.refusal(() =>
      shop.owner.patch(`/vouchers/${voucher.id}`, {version: 3, quantity: 1}),
    );
    expect(error.fields).toHaveProperty('quantity');
  });

  test('revoking an issue frees its share of the quantity once', async () => {
    const voucher = await shop.createVoucher();
    const {won: issues} = await race(2, () =>
      shop.issueVoucher(personId, voucher),
    );
    await race(3, () => revokeIssue(issues[0]));
    expect(await getIssuedCount(voucher)).toBe(1);
  });

  test('a member cannot issue themselves a free voucher', async () => {
    const member = await shop.hire('member', {});
    const {id} = await shop.createVoucher();
    const error = await server.refusal(() =>
      member.post(`/vouchers/${id}/issues`, {personId: member.personId}),
    );
    expect(error.status).toBe(403);
  });
});

describe('issuing to a tier', () => {
  let tier;
  let silverCustomer;
  beforeEach(async () => {
    tier = await shop.createTier('Silver', 100);
    silverCustomer = await shop.createCustomer({points: 100});
    await shop.createCustomer({points: 200});
  });
  const issueToTier = ({id}) =>
    shop.owner.post(`/vouchers/${id}/tier-issues`, {tierId: tier.id});

  test('skips existing holders', async () => {
    const voucher = await shop.createVoucher();
    await shop.issueVoucher(silverCustomer.id, voucher);
    expect(await issueToTier(voucher)).toEqual({issued: 1, skipped: 1});
  });

  test('concurrent requests give each customer one', async () => {
    const voucher = await shop.createVoucher();
    await race(3, () => issueToTier(voucher));
    expect(
      await shop.owner.list(`/vouchers/${voucher.id}/issues`),
    ).toHaveLength(2);
  });

  test('issues none when the quantity is too small', async () => {
    const voucher = await shop.createVoucher({quantity: 1});
    const error = await server.refusal(() => issueToTier(voucher));
    expect(error.message).toMatch(/takes 2 vouchers/);
  });
});

describe('redeeming', () => {
  let item;
  let voucher;
  let issue;
  beforeEach(async () => {
    item = await shop.createItem({priceMinor: 1200});
    voucher = await shop.createVoucher({expiresAt: '2025-05-31'});
    issue = await shop.issueVoucher(personId, voucher);
  });
  const redeemIssue = fields =>
    shop.placeOrder({item, personId, voucherIssueId: issue.id, ...fields});

  test('a voucher expiring on 31 May is good at 23:59 workspace time', async () => {
    server.clock.set('2025-05-31T23:59:59-07:00');
    expect(await redeemIssue()).toMatchObject({totalMinor: 700});
  });

  test('an expired voucher cannot be redeemed', async () => {
    server.clock.set('2025-06-01T00:00:00-07:00');
    expect((await server.refusal(redeemIssue)).message).toMatch(/expired/);
  });

  test('an expired voucher cannot be issued', async () => {
    server.clock.set('2025-06-01T00:00:00-07:00');
    const error = await server.refusal(() =>
      shop.issueVoucher(personId, voucher),
    );
    expect(error.message).toMatch(/expired/);
  });

  test('concurrent orders redeem an issue once', async () => {
    const {won} = await race(5, () => redeemIssue({item: undefined}));
    expect(won).toHaveLength(1);
  });

  test('only its holder can redeem an issue', async () => {
    const other = await shop.createCustomer({name: 'Sam Okafor'});
    const error = await server.refusal(() => redeemIssue({personId: other.id}));
    expect(error.fields).toHaveProperty('voucherIssueId');
  });

  test('a revoked issue cannot be redeemed', async () => {
    await revokeIssue(issue);
    expect((await server.refusal(redeemIssue)).message).toMatch(/withdrawn/);
  });

  test('a redeemed issue cannot be revoked', async () => {
    await redeemIssue();
    expect((await server.refusal(() => revokeIssue(issue))).message).toMatch(
      /used/,
    );
  });

  test('cancelling the order gives the voucher back', async () => {
    await shop.setOrderStatus(await redeemIssue(), 'cancelled');
    expect(await redeemIssue()).toMatchObject({totalMinor: 700});
  });

  test('refunding the order gives the voucher back', async () => {
    await shop.refundOrder(
      await shop.setOrderStatus(await redeemIssue(), 'completed'),
    );
    expect(await redeemIssue()).toMatchObject({totalMinor: 700});
  });
});

describe('spending points', () => {
  let sale;
  let voucher;
  beforeEach(async () => {
    await shop.createTier('Silver', 100);
    sale = await shop.recordSale({personId, priceMinor: 12_000});
    voucher = await shop.createVoucher({pointsPrice: 100});
  });

  test('lowers the balance and keeps the tier', async () => {
    await shop.issueVoucher(personId, voucher);
    expect(await shop.getCustomer(personId)).toMatchObject({
      points: 120,
      pointsBalance: 20,
      tierName: 'Silver',
    });
  });

  test('concurrent purchases of different vouchers cannot overdraw', async () => {
    const offers = [voucher, await shop.createVoucher({pointsPrice: 100})];
    const {won} = await race(6, index =>
      shop.issueVoucher(personId, offers[index % 2]),
    );
    expect(won).toHaveLength(1);
  });

  test('a balance that a refund made negative blocks spending', async () => {
    await shop.issueVoucher(personId, voucher);
    await shop.refundOrder(sale);
    const error = await server.refusal(() =>
      shop.issueVoucher(personId, voucher),
    );
    expect(error.message).toMatch(/balance is -100 points/);
  });

  test('revoking the issue returns the points', async () => {
    await revokeIssue(await shop.issueVoucher(personId, voucher));
    expect(await shop.getCustomer(personId)).toMatchObject({
      points: 120,
      pointsBalance: 120,
    });
  });

  test('a member cannot spend another customer’s points', async () => {
    const member = await shop.hire('member', {});
    const error = await server.refusal(() =>
      member.post(`/vouchers/${voucher.id}/issues`, {personId}),
    );
    expect(error.status).toBe(404);
  });
});
