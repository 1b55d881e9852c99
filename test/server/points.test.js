import {beforeEach, describe, expect, test} from 'vitest';
import {
  creditAnniversariesJob,
  enqueueAnniversariesJob,
} from '../../server/src/loyalty/creditAnniversaries';
import {createShop} from '../support/business';
import {race, startTestServer} from '../support/testServer';

const server = await startTestServer();

let shop;
let personId;
beforeEach(async () => {
  server.clock.set('2025-01-10T10:00:00+08:00');
  shop = await createShop(server);
  personId = (await shop.createCustomer()).id;
});

describe('earning', () => {
  test('100.00 at 1.15 points a unit earns 115', async () => {
    await shop.createTier('Base', 0, {pointsPerUnit: 1.15});
    await shop.recordSale({personId, priceMinor: 10_000});
    expect(await shop.getCustomer(personId)).toMatchObject({
      points: 115,
      pointsBalance: 115,
    });
  });

  test('concurrent orders each earn at the tier held before them', async () => {
    await shop.createTier('Base', 0);
    await shop.createTier('Gold', 100, {pointsPerUnit: 2});
    const {won} = await race(2, () =>
      shop.recordSale({personId, priceMinor: 10_000}),
    );
    expect(won.map(({pointsEarned}) => pointsEarned).sort()).toEqual([
      100, 200,
    ]);
  });

  test('points are earned on the discounted total', async () => {
    await shop.createTier('Base', 0);
    await shop.createPromotion({value: 25});
    expect(await shop.recordSale({personId, priceMinor: 10_000})).toMatchObject(
      {pointsEarned: 75},
    );
  });

  test('nothing is earned without a tier', async () => {
    expect(await shop.recordSale({personId})).toMatchObject({pointsEarned: 0});
  });

  test('two counters completing one order award its points once', async () => {
    await shop.createTier('Silver', 100);
    const counters = [await shop.hire('staff'), await shop.hire('staff')];
    const order = await shop.placeOrder({personId, priceMinor: 12_000});
    const {won} = await race(2, index =>
      shop.setOrderStatus(order, 'completed', counters[index]),
    );
    expect(won).toHaveLength(1);
    expect(await shop.getCustomer(personId)).toMatchObject({points: 120});
  });

  test('refunding a 120-point order twice leaves 0 points and no tier', async () => {
    await shop.createTier('Silver', 100);
    const order = await shop.recordSale({personId, priceMinor: 12_000});
    const {won} = await race(2, () => shop.refundOrder(order));
    expect(won).toMatchObject([{status: 'cancelled', pointsEarned: 120}]);
    expect(await shop.getCustomer(personId)).toMatchObject({
      points: 0,
      tierId: null,
    });
  });

  test('a refund takes back what was earned, even after the rate changed', async () => {
    const tier = await shop.createTier('Base', 0);
    const order = await shop.recordSale({personId});
    await shop.owner.patch(`/tiers/${tier.id}`, {version: 1, pointsPerUnit: 5});
    await shop.refundOrder(order);
    expect(await shop.getCustomer(personId)).toMatchObject({points: 0});
  });
});

describe('tiers', () => {
  let tiers;
  beforeEach(async () => {
    tiers = {
      Gold: await shop.createTier('Gold', 500),
      Base: await shop.createTier('Base', 0),
      Silver: await shop.createTier('Silver', 100),
    };
  });

  test.each([
    [99, 'Base'],
    [100, 'Silver'],
  ])(
    '%i points is %s, whatever the creation order',
    async (points, tierName) => {
      await shop.adjustPoints(personId, points);
      expect(await shop.getCustomer(personId)).toMatchObject({
        tierName,
        tierId: tiers[tierName].id,
      });
    },
  );

  test('changing a threshold re-tiers existing customers', async () => {
    await shop.adjustPoints(personId, 300);
    await shop.owner.patch(`/tiers/${tiers.Gold.id}`, {
      version: 1,
      minPoints: 300,
    });
    expect(await shop.owner.list('/people')).toMatchObject([
      {tierName: 'Gold'},
    ]);
  });

  test('deleting a tier moves its customers to the tier below', async () => {
    await shop.adjustPoints(personId, 300);
    await shop.owner.delete(`/tiers/${tiers.Silver.id}`);
    expect(await shop.getCustomer(personId)).toMatchObject({tierName: 'Base'});
  });

  test('the tier filter partitions customers at the thresholds', async () => {
    for (const points of [99, 100, 499, 500]) {
      await shop.createCustomer({points});
    }
    const listPoints = async ({id}) =>
      (await shop.owner.list('/people', {tierId: id})).map(
        ({points}) => points,
      );
    expect(await listPoints(tiers.Base)).toEqual([0, 99]);
    expect(await listPoints(tiers.Silver)).toEqual([100, 499]);
    expect(await listPoints(tiers.Gold)).toEqual([500]);
  });

  test('two tiers cannot share a threshold', async () => {
    const error = await server.refusal(() => shop.createTier('Bronze', 100));
    expect(error.fields).toHaveProperty('minPoints');
  });
});

describe('adjustments', () => {
  beforeEach(() => shop.adjustPoints(personId, 10));

  test('a deduction beyond the balance is refused', async () => {
    const error = await server.refusal(() => shop.adjustPoints(personId, -11));
    expect(error.fields).toHaveProperty('points');
  });

  test('a member does not see the reason', async () => {
    const member = await shop.hire('member', {});
    await shop.adjustPoints(member.personId, 5);
    expect(
      await member.list(`/people/${member.personId}/points`),
    ).toMatchObject([{balanceDelta: 5, reason: null, createdByName: null}]);
  });

  test('a member cannot read another customer’s ledger', async () => {
    const member = await shop.hire('member', {});
    await expect(
      member.list(`/people/${personId}/points`),
    ).rejects.toMatchObject({status: 404});
  });

  test('the ledger can be searched by reason', async () => {
    await shop.owner.post(`/people/${personId}/points`, {
      points: 3,
      reason: 'Long wait',
    });
    expect(
      await shop.owner.list(`/people/${personId}/points`, {q: 'wait'}),
    ).toMatchObject([{balanceDelta: 3}]);
  });
});

describe('anniversaries', () => {
  let tier;
  beforeEach(async () => {
    tier = await shop.createTier('Base', 0, {anniversaryPoints: 50});
  });

  /** Runs the job just after midnight of `day`, and returns the customer's points. */
  async function runJobOn(day, customer) {
    server.clock.set(`${day}T00:05:00+08:00`);
    await creditAnniversariesJob.run(server.services, {workspaceId: shop.id});
    return (await shop.getCustomer(customer.id)).points;
  }

  test('joined on 29 February: one credit in 2025, on 28 February', async () => {
    const customer = await shop.createCustomer({joinedAt: '2024-02-29'});
    expect(await runJobOn('2025-02-27', customer)).toBe(0);
    expect(await runJobOn('2025-02-28', customer)).toBe(50);
    expect(await runJobOn('2025-03-01', customer)).toBe(50);
  });

  test('the day of joining is not an anniversary', async () => {
    const customer = await shop.createCustomer({joinedAt: '2025-01-11'});
    expect(await runJobOn('2025-01-11', customer)).toBe(0);
  });

  test('missed days are caught up across a new year', async () => {
    const customer = await shop.createCustomer({joinedAt: '2024-12-31'});
    await runJobOn('2025-12-29', customer);
    expect(await runJobOn('2026-01-03', customer)).toBe(50);
  });

  test('an anniversary before the record existed is not credited', async () => {
    server.clock.set('2025-03-01T10:00:00+08:00');
    const customer = await shop.createCustomer({joinedAt: '2019-02-01'});
    expect(await runJobOn('2025-03-02', customer)).toBe(0);
  });

  test('a reward introduced later is not credited for past days', async () => {
    const customer = await shop.createCustomer({joinedAt: '2024-02-01'});
    await shop.owner.patch(`/tiers/${tier.id}`, {
      version: 1,
      anniversaryPoints: 0,
    });
    await runJobOn('2025-02-02', customer);
    await shop.owner.patch(`/tiers/${tier.id}`, {
      version: 2,
      anniversaryPoints: 50,
    });
    expect(await runJobOn('2025-02-03', customer)).toBe(0);
  });

  test('concurrent runs credit once', async () => {
    const customer = await shop.createCustomer({joinedAt: '2024-02-01'});
    const {won} = await race(3, () => runJobOn('2025-02-01', customer));
    expect(won).toEqual([50, 50, 50]);
  });

  test('the scheduled job reaches every business', async () => {
    const customer = await shop.createCustomer({joinedAt: '2024-01-10'});
    await enqueueAnniversariesJob.run(server.services);
    await server.drainJobs();
    expect(await shop.getCustomer(customer.id)).toMatchObject({points: 50});
  });
});
