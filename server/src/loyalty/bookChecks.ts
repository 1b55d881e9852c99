import {sql} from 'kysely';
import {countOf, formatNumber} from '@hallkeep/contract';
import {compareWithLedger} from '../books/BookCheck';
import type {BookCheck} from '../books/BookCheck';

const comparePointsAccounts = (
  column: 'points' | 'balance',
  qualifier: string,
): Pick<BookCheck, 'select' | 'describe'> => ({
  select: compareWithLedger({
    totals: sql`select people.workspace_id, id, name as label, ${sql.ref(column)} as amount
      from people left join points_accounts accounts
        on accounts.workspace_id = people.workspace_id and person_id = id`,
    ledger: sql`select workspace_id, person_id as id, ${sql.ref(`${column}Delta`)} as amount
      from points_entries`,
  }),
  describe: ({label, recorded, expected}) =>
    `${label ?? 'A missing customer'} shows ${countOf(recorded, 'point')} ${qualifier}, but the points history gives ${formatNumber(expected)}.`,
});

export const loyaltyBookChecks: BookCheck[] = [
  {
    name: 'points',
    title: 'Customers’ points',
    modules: ['business'],
    ...comparePointsAccounts('points', 'earned'),
  },
  {
    name: 'points_balances',
    title: 'Points to spend',
    modules: ['business'],
    ...comparePointsAccounts('balance', 'to spend'),
  },
  {
    name: 'voucher_counts',
    title: 'Voucher counts',
    modules: ['business'],
    select: compareWithLedger({
      totals: sql`select workspace_id, id, code as label, issued_count as amount from vouchers`,
      ledger: sql`select workspace_id, voucher_id as id, 1 as amount
        from voucher_issues where revoked_at is null`,
    }),
    describe: ({label, recorded, expected}) =>
      `${label ?? 'A missing voucher'} shows ${formatNumber(recorded)} issued, but its list of holders gives ${formatNumber(expected)}.`,
  },
];
