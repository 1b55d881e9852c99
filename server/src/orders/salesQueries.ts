import {sql} from 'kysely';
import type {ItemSales} from '@hallkeep/contract';
import {onDays} from '../platform/database/filters';
import type {DayRange} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';

/**
 * A derived table `sales (day, sign, total_minor, payment_method, lines)`: one
 * row for each completion (`sign` 1) and each refund (`sign` -1) in `days`.
 */
export function buildSalesTable(
  {workspace}: WorkspaceScope,
  days: Required<DayRange>,
) {
  const selectEvents = (dayColumn: string, sign: number) => sql`
    select ${sql.ref(dayColumn)} as day, ${sql.lit(sign)} as sign, total_minor, payment_method, lines
    from orders where workspace_id = ${workspace.id} and ${onDays(dayColumn, days)}`;
  return sql`(${selectEvents('completedOn', 1)} union all ${selectEvents('refundedOn', -1)}) sales`;
}

/** Selects `item_id, qty, gross_minor` for each item sold or refunded in `days`. */
export const selectItemSales = (
  scope: WorkspaceScope,
  days: Required<DayRange>,
) => sql`
  select line."itemId" as item_id,
    sum(sign * line.qty) as qty,
    sum(sign * line.qty * line."priceMinor") as gross_minor
  from ${buildSalesTable(scope, days)},
    jsonb_to_recordset(lines) as line ("itemId" uuid, qty integer, "priceMinor" bigint)
  group by line."itemId"`;

export async function listBestSellers(
  scope: WorkspaceScope,
  days: Required<DayRange>,
  limit: number,
) {
  const {rows} = await sql<ItemSales>`
    select item_sales.*, (select name from catalog_items
      where workspace_id = ${scope.workspace.id} and id = item_id) as name
    from (${selectItemSales(scope, days)}) item_sales
    where qty > 0
    order by qty desc, gross_minor desc, item_id
    limit ${limit}`.execute(scope.db);
  return rows;
}
