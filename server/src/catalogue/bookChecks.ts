import {sql} from 'kysely';
import {formatNumber} from '@hallkeep/contract';
import {compareWithLedger} from '../books/BookCheck';
import type {BookCheck} from '../books/BookCheck';

export const catalogueBookChecks: BookCheck[] = [
  {
    name: 'stock',
    title: 'Stock',
    modules: ['business'],
    select: compareWithLedger({
      totals: sql`select workspace_id, id, name as label, stock as amount from catalog_items`,
      ledger: sql`select workspace_id, item_id as id, quantity as amount from stock_movements`,
    }),
    describe: ({label, recorded, expected}) =>
      `${label ?? 'A missing item'} shows ${formatNumber(recorded)} in stock, but its stock history gives ${formatNumber(expected)}.`,
  },
];
