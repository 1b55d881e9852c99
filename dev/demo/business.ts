import {subMinutes} from 'date-fns/subMinutes';
import {routes} from '@hallkeep/contract';
import type {BodyOf, CatalogItem, PaymentMethod} from '@hallkeep/contract';
import type {DemoOffice} from './DemoOffice';

type ItemBody = BodyOf<typeof routes.createCatalogItem>;

const menu: (Partial<ItemBody> & Pick<ItemBody, 'name' | 'priceMinor'>)[] = [
  {name: 'Flat white', priceMinor: 475},
  {name: 'Almond bun', priceMinor: 400, stock: 140},
  {name: 'Cold brew', priceMinor: 500},
  {name: 'Lunch set', priceMinor: 1400},
  {name: 'Matcha latte', priceMinor: 550},
  {name: 'House blend, 250 g', priceMinor: 1650, stock: 80},
  {name: 'Sourdough toastie', priceMinor: 950},
];

const unsoldItems: typeof menu = [
  {name: 'Ceramic mug', priceMinor: 1800, stock: 3},
  {name: 'Pour-over kit', priceMinor: 3900, stock: 0},
  {name: 'Latte art class', priceMinor: 4500, type: 'service'},
  {name: 'Spiced plum tart', priceMinor: 625, status: 'draft'},
];

const tiers = [
  {name: 'Regular', minPoints: 0, pointsPerUnit: 1, anniversaryPoints: 20},
  {name: 'Silver', minPoints: 75, pointsPerUnit: 1.25, anniversaryPoints: 50},
  {name: 'Gold', minPoints: 300, pointsPerUnit: 1.5, anniversaryPoints: 100},
];

const dailySaleCounts = [5, 4, 5, 3, 4, 3, 3];
const paymentMethodCycle: PaymentMethod[] = ['card', 'cash', 'card'];
const SALES_DAYS = 30;
const REGULAR_CUSTOMER_COUNT = 37;

const getCyclic = <T>(elements: T[], index: number) =>
  elements[index % elements.length]!;

async function seedItems({call}: DemoOffice, bodies: typeof menu) {
  const items: CatalogItem[] = [];
  for (const body of bodies) {
    items.push(
      await call('manager', routes.createCatalogItem, {
        body: {type: 'product', status: 'active', ...body},
      }),
    );
  }
  return items;
}

async function seedPromotions({call, day}: DemoOffice) {
  const promotions = [
    {
      name: 'Opening month',
      kind: 'amount',
      value: 100,
      startsAt: day(-60),
      endsAt: day(-25),
    },
    {
      name: 'Neighbours’ week',
      kind: 'percent',
      value: 10,
      startsAt: day(-2),
      endsAt: day(4),
    },
    {
      name: 'Harvest weekend',
      kind: 'percent',
      value: 15,
      startsAt: day(20),
      endsAt: day(22),
    },
  ] as const;
  for (const body of promotions) {
    await call('manager', routes.createPromotion, {body});
  }
}

async function seedLoyalty({call, day, people}: DemoOffice) {
  const memberId = people[0]!.id;
  for (const body of tiers) {
    await call('manager', routes.createTier, {body});
  }
  await call('manager', routes.adjustPoints, {
    id: memberId,
    body: {points: 320, reason: 'Stamps from the paper card'},
  });

  const reward = await call('manager', routes.createVoucher, {
    body: {
      code: 'TREAT10',
      valueMinor: 1000,
      pointsPrice: 100,
      quantity: 200,
      expiresAt: day(180),
    },
  });
  await call('member', routes.issueVoucher, {
    id: reward.id,
    body: {personId: memberId},
  });

  const gift = await call('manager', routes.createVoucher, {
    body: {code: 'WELCOME5', valueMinor: 500, quantity: 50, expiresAt: day(45)},
  });
  const badge = await call('manager', routes.createBadge, {
    body: {name: 'Founding regular'},
  });
  await call('manager', routes.createBadge, {body: {name: 'Own cup'}});
  for (const {id: personId} of people.slice(0, 4)) {
    await call('staff', routes.issueVoucher, {id: gift.id, body: {personId}});
    await call('staff', routes.awardBadge, {id: badge.id, body: {personId}});
  }
}

const buildLines = (items: CatalogItem[], orderIndex: number) => [
  {itemId: getCyclic(items, orderIndex % 3).id, qty: 1 + (orderIndex % 2)},
  {
    itemId: getCyclic(items.slice(3), orderIndex).id,
    qty: getCyclic([1, 2, 1, 1, 3], orderIndex),
  },
];

async function seedSales(
  {call, travelTo, people}: DemoOffice,
  items: CatalogItem[],
) {
  const regulars = people.slice(0, REGULAR_CUSTOMER_COUNT);
  let saleIndex = 0;
  for (let daysAgo = SALES_DAYS - 1; daysAgo >= 0; daysAgo--) {
    for (let count = 0; count < getCyclic(dailySaleCounts, daysAgo); count++) {
      travelTo(-daysAgo, `08:${20 + count * 4}`);
      saleIndex++;
      await call('staff', routes.recordCounterSale, {
        body: {
          lines: buildLines(items, saleIndex),
          personId:
            saleIndex % 4 === 0 ? null : getCyclic(regulars, saleIndex).id,
          paymentMethod: getCyclic(paymentMethodCycle, saleIndex),
        },
      });
    }
  }
}

async function seedOpenOrders(
  {call, server, people}: DemoOffice,
  items: CatalogItem[],
) {
  server.clock.set(subMinutes(Date.now(), 10));
  for (const [index, status] of (['ready', 'accepted'] as const).entries()) {
    const {id} = await call('staff', routes.placeOrder, {
      body: {
        lines: buildLines(items, index + 3),
        personId: people[index + 1]!.id,
      },
    });
    await call('staff', routes.changeOrderStatus, {id, body: {status}});
    server.clock.advance({minutes: 5});
  }
  await call('member', routes.placeOrder, {
    body: {lines: buildLines(items, 15), note: 'Oat milk, please'},
  });
}

export async function seedBusiness(office: DemoOffice) {
  const items = await seedItems(office, menu);
  await seedItems(office, unsoldItems);
  await seedPromotions(office);
  await seedLoyalty(office);
  await seedSales(office, items);
  await seedOpenOrders(office, items);
}
