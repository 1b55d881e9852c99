import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import type {Module} from '@hallkeep/contract';
import type {Tables} from '../platform/database/tables';

/** A stored figure and the figure that its records give. */
export interface Comparison {
  /** Null in a row that is not a record, which `checkedCount` leaves out. */
  entityId: string | null;
  label: string | number | null;
  recorded: number;
  expected: number;
}

/** What a domain adds to "Check the books". List it in `allBookChecks.ts`. */
export interface BookCheck {
  name: string;
  title: string;
  modules: Module[];
  /** Selects the columns of `Comparison`, in that order. */
  select(workspaceId: string): RawBuilder<unknown>;
  describe(
    difference: Comparison,
    formatAmount: (minor: number) => string,
  ): string;
}

interface LedgerComparison {
  /** Selects `workspace_id`, `id`, `label` and `amount`. */
  totals: RawBuilder<unknown>;
  /** Selects `workspace_id`, `id` and `amount`, in any number of rows for each id. */
  ledger: RawBuilder<unknown>;
}

// A full join also finds ledger rows without a total, and is never planned as a nested loop.
export const compareWithLedger =
  ({totals, ledger}: LedgerComparison): BookCheck['select'] =>
  workspaceId => sql`
    select id, label, coalesce(totals.amount, 0), coalesce(sums.amount, 0)
    from (select * from (${totals}) totals where workspace_id = ${workspaceId}) totals
    full join (
      select id, sum(amount) as amount from (${ledger}) ledger
      where workspace_id = ${workspaceId} and id is not null group by id
    ) sums using (id)`;

interface NumberSeries {
  counterName: string;
  table: keyof Tables;
  formatNumber(number: number): string;
}

/** Compares each number, and last the counter's next one, with its predecessor plus one. */
export const compareNumberSeries = ({
  counterName,
  table,
  formatNumber,
}: NumberSeries): Pick<BookCheck, 'select' | 'describe'> => ({
  select: workspaceId => sql`
    select id, number, number, lag(number, 1, 0) over (order by number) + 1
    from ${sql.table(table)} where workspace_id = ${workspaceId}
    union all
    select null, null,
      coalesce((select last_number from counters
        where workspace_id = ${workspaceId} and name = ${counterName}), 0) + 1,
      coalesce(max(number), 0) + 1
    from ${sql.table(table)} where workspace_id = ${workspaceId}`,

  describe({recorded, expected}) {
    if (recorded < expected) {
      return `${formatNumber(expected - 1)} is followed by ${formatNumber(recorded)}, which is already used.`;
    }
    return recorded === expected + 1
      ? `${formatNumber(expected)} is missing.`
      : `${formatNumber(expected)} to ${formatNumber(recorded - 1)} are missing.`;
  },
});
