import {routes} from '@hallkeep/contract';
import type {Domain} from '../platform/Domain';
import {handle} from '../platform/http/handle';
import {
  catalogItems,
  listCatalogItems,
  listPromotions,
  listStockMovements,
  promotions,
} from './queries';
import {
  createCatalogItem,
  restockCatalogItem,
  updateCatalogItem,
} from './saveCatalogItem';
import {createPromotion, updatePromotion} from './savePromotion';

export const catalogueDomain: Domain = {
  handlers: [
    handle(routes.listCatalogItems, (scope, {query}) =>
      listCatalogItems(scope, query),
    ),
    handle(routes.getCatalogItem, (scope, {id}) => catalogItems.get(scope, id)),
    handle(routes.createCatalogItem, (tx, {body}) =>
      createCatalogItem(tx, body),
    ),
    handle(routes.updateCatalogItem, (tx, {id, body}) =>
      updateCatalogItem(tx, id, body),
    ),
    handle(routes.restockCatalogItem, (tx, {id, body}) =>
      restockCatalogItem(tx, id, body.quantity),
    ),
    handle(routes.listStockMovements, (scope, {id, query}) =>
      listStockMovements(scope, id, query),
    ),

    handle(routes.listPromotions, (scope, {query}) =>
      listPromotions(scope, query),
    ),
    handle(routes.getPromotion, (scope, {id}) => promotions.get(scope, id)),
    handle(routes.createPromotion, (tx, {body}) => createPromotion(tx, body)),
    handle(routes.updatePromotion, (tx, {id, body}) =>
      updatePromotion(tx, id, body),
    ),
  ],
};
