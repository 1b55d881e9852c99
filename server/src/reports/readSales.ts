import {sql} from 'kysely';
import {inWords} from '@hallkeep/contract';
import type {Measure, MeasureValues} from '@hallkeep/contract';
import {buildSalesTable, selectItemSales} from '../orders/salesQueries';
import {
  buildBreakdown,
  buildTable,
  buildTimeTable,
  sumMeasures,
} from './aggregate';
import type {ReportReader} from './ReportData';

type SalesFact = MeasureValues & {day: string; paymentMethod: string | null};
type ItemFact = MeasureValues & {id: string; label: string};

const getMethodLabel = ({paymentMethod}: SalesFact) =>
  paymentMethod ? inWords(paymentMethod) : 'Not recorded';

export const readSales: ReportReader = async (scope, range) => {
  const {rows: facts} = await sql<SalesFact>`
    select day, payment_method, sum(sign * total_minor) as sales_minor,
      count(*) filter (where sign > 0) as completed_orders,
      sum(total_minor) filter (where sign < 0) as refunded_minor
    from ${buildSalesTable(scope, range)}
    group by day, payment_method`.execute(scope.db);
  const {rows: items} = await sql<ItemFact>`
    select id, name as label, gross_minor, qty as sold_quantity
    from (${selectItemSales(scope, range)}) item_sales
    join catalog_items on workspace_id = ${scope.workspace.id} and id = item_id
    order by gross_minor desc, name`.execute(scope.db);

  const measures: Measure[] = [
    'salesMinor',
    'completedOrders',
    'refundedMinor',
  ];
  const totals = sumMeasures(facts, measures);
  const {grossMinor} = sumMeasures(items, ['grossMinor']);
  return {
    figures: {...totals, discountMinor: grossMinor - totals.salesMinor},
    daily: buildTimeTable('day', measures, facts),
    breakdowns: [
      buildBreakdown('method', measures, facts, getMethodLabel),
      buildTable('item', ['grossMinor', 'soldQuantity'], items),
    ],
  };
};
