import {sql} from 'kysely';
import {formatMoney} from '@hallkeep/contract';
import type {BookCheckResult, BooksReport} from '@hallkeep/contract';
import {readSnapshot} from '../platform/database/readSnapshot';
import type {Db} from '../platform/database/tables';
import type {WorkspaceFacts} from '../platform/scopes';
import {allBookChecks} from './allBookChecks';
import type {BookCheck, Comparison} from './BookCheck';

const MAX_LISTED_DIFFERENCES = 20;

type Counts = Pick<BookCheckResult, 'checkedCount' | 'differenceCount'>;

const buildComparisons = (check: BookCheck, {id}: WorkspaceFacts) =>
  sql`(${check.select(id)}) comparisons (entity_id, label, recorded, expected)`;

async function listDifferences(
  db: Db,
  workspace: WorkspaceFacts,
  check: BookCheck,
) {
  const {rows} = await sql<Comparison>`
    select * from ${buildComparisons(check, workspace)} where recorded <> expected
    order by label limit ${MAX_LISTED_DIFFERENCES}`.execute(db);
  const formatAmount = (minor: number) =>
    formatMoney(minor, workspace.currency);
  return rows.map(row => ({
    ...row,
    message: check.describe(row, formatAmount),
  }));
}

async function runCheck(db: Db, workspace: WorkspaceFacts, check: BookCheck) {
  const {rows} = await sql<Counts>`
    select count(entity_id) as checked_count,
      count(*) filter (where recorded <> expected) as difference_count
    from ${buildComparisons(check, workspace)}`.execute(db);
  const counts = rows[0]!;
  const differences =
    counts.differenceCount > 0
      ? await listDifferences(db, workspace, check)
      : [];
  return {name: check.name, title: check.title, ...counts, differences};
}

/** Runs the checks of the workspace's module on one snapshot, so that concurrent writes cause no difference. */
export const checkBooks = (
  db: Db,
  workspace: WorkspaceFacts,
): Promise<BooksReport> =>
  readSnapshot(db, async snapshot => {
    // With the default, the hash joins of a large workspace spill to disk.
    await sql`set local work_mem = '64MB'`.execute(snapshot);
    const checks: BookCheckResult[] = [];
    for (const check of allBookChecks) {
      if (check.modules.includes(workspace.module)) {
        checks.push(await runCheck(snapshot, workspace, check));
      }
    }
    const balanced = checks.every(check => check.differenceCount === 0);
    return {balanced, checks};
  });
