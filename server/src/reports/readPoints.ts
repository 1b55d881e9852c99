import {sql} from 'kysely';
import {dayIn, shiftDay} from '@hallkeep/contract';
import type {Measure, MeasureValues, PointsEntryKind} from '@hallkeep/contract';
import {sumOf} from '../dashboard/Gauges';
import {duringDays} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {buildBreakdown, buildTimeTable, sumMeasures} from './aggregate';
import type {ReportReader} from './ReportData';

type Bin = MeasureValues & {startsAt: string; kind: PointsEntryKind};

const kindLabels: Record<PointsEntryKind, string> = {
  earned: 'Earned on orders',
  refunded: 'Taken back on refunds',
  spent: 'Spent',
  returned: 'Returned with vouchers',
  adjusted: 'Adjusted',
  anniversary: 'Anniversaries',
  opening: 'Imported',
};

/** Today's total less the entries after `day`, which avoids summing the whole ledger. */
async function readBalanceAt(scope: WorkspaceScope, day: string) {
  const isLater = duringDays(scope, 'createdAt', {from: shiftDay(day, 1)});
  const {rows} = await sql<{balance: number}>`
    select coalesce((${sumOf('balance')(scope, 'pointsAccounts')}), 0)
      - coalesce((${sumOf('balanceDelta')(scope, 'pointsEntries', isLater)}), 0)
      as balance`.execute(scope.db);
  return rows[0]!.balance;
}

export const readPoints: ReportReader = async (scope, range) => {
  // PostgreSQL may not know the workspace's zone name. Every zone's midnight
  // falls on a quarter hour, so each bin belongs to one day.
  const {rows: bins} = await sql<Bin>`
    select date_bin('15 minutes', created_at, 'epoch') as starts_at, kind,
      sum(balance_delta) as net_points,
      sum(greatest(balance_delta, 0)) as added_points,
      sum(greatest(-balance_delta, 0)) as deducted_points
    from points_entries
    where workspace_id = ${scope.workspace.id} and ${duringDays(scope, 'createdAt', range)}
    group by starts_at, kind`.execute(scope.db);
  const facts = bins.map(bin => ({
    ...bin,
    day: dayIn(bin.startsAt, scope.workspace.timeZone),
  }));
  const closingPoints = await readBalanceAt(scope, range.to);

  const measures: Measure[] = ['netPoints', 'addedPoints', 'deductedPoints'];
  const {netPoints, addedPoints, deductedPoints} = sumMeasures(facts, measures);
  const openingPoints = closingPoints - netPoints;
  return {
    figures: {closingPoints, openingPoints, addedPoints, deductedPoints},
    daily: buildTimeTable('day', measures, facts),
    breakdowns: [
      buildBreakdown(
        'reason',
        ['netPoints'],
        facts,
        ({kind}) => kindLabels[kind],
      ),
    ],
  };
};
