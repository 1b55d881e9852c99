import {sql} from 'kysely';
import {countOf, formatNumber} from '@hallkeep/contract';
import {compareNumberSeries, compareWithLedger} from '../books/BookCheck';
import type {BookCheck} from '../books/BookCheck';
import {ORDER_SERIES} from './placeOrder';

export const orderBookChecks: BookCheck[] = [
  {
    name: 'order_numbers',
    title: 'Order numbers',
    modules: ['business'],
    ...compareNumberSeries({
      counterName: ORDER_SERIES,
      table: 'orders',
      formatNumber: number => `#${number}`,
    }),
  },
  {
    name: 'order_points',
    title: 'Points from orders',
    modules: ['business'],
    select: compareWithLedger({
      totals: sql`select workspace_id, id, number as label,
        case when status = 'completed' then points_earned end as amount from orders`,
      ledger: sql`select workspace_id, order_id as id, points_delta as amount from points_entries`,
    }),
    describe({label, recorded, expected}) {
      const order = label ? `Order #${label}` : 'A missing order';
      return `${order} shows ${countOf(recorded, 'point')} earned, but the points history gives ${formatNumber(expected)}.`;
    },
  },
];
