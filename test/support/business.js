import {unique} from './unique';

export const buildItemBody = fields => ({
  type: 'product',
  name: 'Flat white',
  priceMinor: 1000,
  status: 'active',
  ...fields,
});

export const buildPromotionBody = fields => ({
  name: 'Spring sale',
  kind: 'percent',
  value: 10,
  startsAt: '2025-01-01',
  endsAt: '2099-12-31',
  ...fields,
});

export const buildVoucherBody = fields => ({
  code: unique('GIFT-'),
  valueMinor: 500,
  expiresAt: '2099-12-31',
  quantity: 10,
  ...fields,
});

/** Fixture factories and shortcuts for a business workspace. All of them act as its owner. */
export function createBusinessFixtures({owner}) {
  const createItem = fields =>
    owner.post('/catalog-items', buildItemBody(fields));
  const createVoucher = fields =>
    owner.post('/vouchers', buildVoucherBody(fields));
  const adjustPoints = (personId, points) =>
    owner.post(`/people/${personId}/points`, {points, reason: 'Goodwill'});

  /** One line of `item`, or of a new item that costs `priceMinor`. */
  async function buildOrderBody({
    item,
    priceMinor = 1000,
    qty = 1,
    ...fields
  } = {}) {
    const {id: itemId} = item ?? (await createItem({priceMinor}));
    return {lines: [{itemId, qty}], ...fields};
  }

  return {
    createItem,
    createVoucher,
    adjustPoints,
    buildOrderBody,
    createPromotion: fields =>
      owner.post('/promotions', buildPromotionBody(fields)),
    createTier: (name, minPoints, fields) =>
      owner.post('/tiers', {name, minPoints, pointsPerUnit: 1, ...fields}),
    createBadge: fields =>
      owner.post('/badges', {name: unique('Badge '), ...fields}),
    async createCustomer({points, ...fields} = {}) {
      const customer = await owner.post('/people', {
        name: 'Lena Ortiz',
        ...fields,
      });
      if (points) {
        await adjustPoints(customer.id, points);
      }
      return customer;
    },
    async issueVoucher(personId, voucher) {
      const {id} = voucher ?? (await createVoucher());
      return owner.post(`/vouchers/${id}/issues`, {personId});
    },
    placeOrder: async fields =>
      owner.post('/orders', await buildOrderBody(fields)),
    recordSale: async fields =>
      owner.post(
        '/counter-sales',
        await buildOrderBody({paymentMethod: 'cash', ...fields}),
      ),
    setOrderStatus: ({id}, status, user = owner) =>
      user.post(`/orders/${id}/status`, {status}),
    refundOrder: ({id}) =>
      owner.post(`/orders/${id}/refund`, {reason: 'Wrong item'}),
    getCustomer: id => owner.get(`/people/${id}`),
    getStock: async ({id}) => (await owner.get(`/catalog-items/${id}`)).stock,
  };
}

export async function createShop(server, details) {
  const office = await server.openOffice('business', {
    name: 'Juniper Café',
    ...details,
  });
  return {...office, ...createBusinessFixtures(office)};
}
