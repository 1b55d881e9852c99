import {sql} from 'kysely';
import type {StockMovement} from '@hallkeep/contract';
import {amongIds} from '../platform/database/filters';
import type {Write} from '../platform/scopes';

export interface StockChange {
  itemId: string;
  /** Signed. */
  quantity: number;
}

interface MovementSource {
  kind: StockMovement['kind'];
  orderId?: string;
}

const buildChangesTable = (changes: StockChange[]) => sql`unnest(
  ${changes.map(({itemId}) => itemId)}::uuid[],
  ${changes.map(({quantity}) => quantity)}::integer[]) as changes (item_id, quantity)`;

/** Locks in id order, so that concurrent orders cannot deadlock. */
export const lockCatalogItems = (tx: Write, itemIds: string[]) =>
  tx.db
    .selectFrom('catalogItems')
    .selectAll()
    .where('workspaceId', '=', tx.workspace.id)
    .where(amongIds('id', itemIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** Writes the ledger rows for changes that the caller has already applied to `stock`. */
export async function recordStockMovements(
  tx: Write,
  changes: StockChange[],
  {kind, orderId}: MovementSource = {kind: 'adjustment'},
) {
  await sql`
    insert into stock_movements (workspace_id, item_id, quantity, kind, order_id, created_by)
    select ${tx.workspace.id}, item_id, quantity, ${kind}, ${orderId ?? null}, ${tx.actor.userId}
    from ${buildChangesTable(changes)}
    where quantity <> 0`.execute(tx.db);
}

/** Applies and records `changes`. Each names a distinct, locked item whose stock is tracked. */
export async function changeStock(
  tx: Write,
  changes: StockChange[],
  source?: MovementSource,
) {
  if (changes.length === 0) {
    return;
  }
  await sql`
    update catalog_items set stock = stock + changes.quantity
    from ${buildChangesTable(changes)}
    where workspace_id = ${tx.workspace.id} and id = changes.item_id`.execute(
    tx.db,
  );
  await recordStockMovements(tx, changes, source);
}

/** Returns what an order took, to the items whose stock is still tracked. */
export async function returnOrderStock(tx: Write, orderId: string) {
  const sales = await tx.db
    .selectFrom('stockMovements')
    .select(['itemId', 'quantity'])
    .where(eb => eb.and({workspaceId: tx.workspace.id, orderId, kind: 'sale'}))
    .execute();
  const items = await lockCatalogItems(
    tx,
    sales.map(({itemId}) => itemId),
  );
  const trackedIds = new Set(
    items.filter(({stock}) => stock !== null).map(({id}) => id),
  );
  const returns = sales
    .filter(({itemId}) => trackedIds.has(itemId))
    .map(({itemId, quantity}) => ({itemId, quantity: -quantity}));
  await changeStock(tx, returns, {kind: 'return', orderId});
}
