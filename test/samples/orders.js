import {createBusinessFixtures} from '../support/business';

export const listOrders = () => ({query: {open: true}});

export async function getOrder(office, {personId}) {
  const {id} = await createBusinessFixtures(office).placeOrder({personId});
  return {id};
}

export async function placeOrder(office, {personId}) {
  const {createItem, buildOrderBody} = createBusinessFixtures(office);
  return {
    body: await buildOrderBody({
      personId,
      item: await createItem({stock: 1_000_000}),
    }),
  };
}

export async function recordCounterSale(office, caller) {
  const {body} = await placeOrder(office, caller);
  return {body: {...body, paymentMethod: 'card'}};
}

export const updateOrder = async (office, caller) => ({
  ...(await getOrder(office, caller)),
  body: {version: 1, note: 'Oat milk'},
});

export const changeOrderStatus = async (office, caller) => ({
  ...(await getOrder(office, caller)),
  body: {status: 'cancelled'},
});

export async function refundOrder(office, {personId}) {
  const {id} = await createBusinessFixtures(office).recordSale({personId});
  return {id, body: {reason: 'Wrong item'}};
}

export const listBestSellers = () => ({query: {period: '30d'}});
