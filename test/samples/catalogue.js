import {
  buildItemBody,
  buildPromotionBody,
  createBusinessFixtures,
} from '../support/business';

export const listCatalogItems = () => ({query: {q: 'flat'}});

export async function getCatalogItem(office) {
  const {id} = await createBusinessFixtures(office).createItem({stock: 10});
  return {id};
}

export const createCatalogItem = () => ({body: buildItemBody({stock: 10})});

export const updateCatalogItem = async office => ({
  ...(await getCatalogItem(office)),
  body: {version: 1, priceMinor: 450, stock: 8},
});

export const restockCatalogItem = async office => ({
  ...(await getCatalogItem(office)),
  body: {quantity: 24},
});

export const listStockMovements = getCatalogItem;

export const listPromotions = () => ({query: {status: 'running'}});

export async function getPromotion(office) {
  const {id} = await createBusinessFixtures(office).createPromotion();
  return {id};
}

export const createPromotion = () => ({body: buildPromotionBody()});

export const updatePromotion = async office => ({
  ...(await getPromotion(office)),
  body: {version: 1, value: 15},
});
