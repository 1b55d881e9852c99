import type {BodyOf, routes} from '@hallkeep/contract';
import {refused} from '../platform/AppError';
import type {Write} from '../platform/scopes';
import {catalogItems} from './queries';
import {changeStock, recordStockMovements} from './stock';

export async function createCatalogItem(
  tx: Write,
  body: BodyOf<typeof routes.createCatalogItem>,
) {
  const item = await catalogItems.insert(tx, body);
  await recordStockMovements(tx, [
    {itemId: item.id, quantity: item.stock ?? 0},
  ]);
  tx.announce('catalogue', 'everyone');
  return item;
}

export async function updateCatalogItem(
  tx: Write,
  itemId: string,
  {version, ...changes}: BodyOf<typeof routes.updateCatalogItem>,
) {
  const before = await catalogItems.lock(tx, itemId, version);
  const after = await catalogItems.update(tx, itemId, changes);
  const quantity = (after.stock ?? 0) - (before.stock ?? 0);
  await recordStockMovements(tx, [{itemId, quantity}]);
  tx.announce('catalogue', 'everyone');
  return after;
}

/** Takes no version: a relative change cannot overwrite a concurrent sale. */
export async function restockCatalogItem(
  tx: Write,
  itemId: string,
  quantity: number,
) {
  const item = await catalogItems.lock(tx, itemId);
  if (item.stock === null) {
    throw refused(`The stock of ${item.name} is not counted.`, 'quantity');
  }
  await changeStock(tx, [{itemId, quantity}]);
  tx.announce('catalogue', 'everyone');
  return catalogItems.get(tx, itemId);
}
