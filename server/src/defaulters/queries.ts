import {sql} from 'kysely';
import {
  ageingBands,
  daysBetween,
  getAgeingBand,
  getDaysOverdue,
  getDueDateRange,
} from '@hallkeep/contract';
import type {AgeingBand, BandTotal, QueryOf, routes} from '@hallkeep/contract';
import {userName} from '../accounts/queries';
import {buildDebtorSearch} from '../billing/debtorSearch';
import {isOpenInvoice, outstandingMinor} from '../billing/invoiceConditions';
import {queryInvoices, selectInvoices} from '../billing/invoiceQueries';
import {onDays} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import type {WorkspaceScope} from '../platform/scopes';

/** Matches the overdue invoices of `band`, or of all bands if it is omitted. */
export const isInBand = (
  {today}: WorkspaceScope,
  band?: AgeingBand,
): Condition =>
  sql`(${isOpenInvoice} and ${onDays('dueDate', getDueDateRange(today, band))})`;

export const lastRemindedAt = sql<string | null>`(
  select max(r.created_at) from reminders r
  where r.workspace_id = invoices.workspace_id and r.invoice_id = invoices.id)`;

const lastNote = sql<string | null>`(
  select f.note from follow_ups f
  where f.workspace_id = invoices.workspace_id and f.invoice_id = invoices.id
  order by f.id desc limit 1)`;

export async function listDefaulters(
  scope: WorkspaceScope,
  query: QueryOf<typeof routes.listDefaulters>,
) {
  const page = await readPage(
    selectInvoices(scope)
      .select([lastRemindedAt.as('lastRemindedAt'), lastNote.as('lastNote')])
      .where(isInBand(scope, query.band))
      .where(await buildDebtorSearch(scope, 'invoices', query.q)),
    query,
    {dueDate: 'dueDate', number: 'number'},
  );
  const items = page.items.map(invoice => {
    const daysOverdue = getDaysOverdue(invoice, scope.today);
    return {...invoice, daysOverdue, band: getAgeingBand(daysOverdue)};
  });
  return {...page, items};
}

export async function getBandTotals(
  scope: WorkspaceScope,
): Promise<BandTotal[]> {
  const totalsByDueDate = await queryInvoices(scope)
    .select(({fn}) => [
      'dueDate',
      fn.countAll<number>().as('invoiceCount'),
      fn.sum<number>(outstandingMinor).as('outstandingMinor'),
    ])
    .where(isInBand(scope))
    .groupBy('dueDate')
    .execute();
  return ageingBands.map(band => {
    const rows = totalsByDueDate.filter(
      ({dueDate}) => getAgeingBand(daysBetween(dueDate, scope.today)) === band,
    );
    return {
      band,
      invoiceCount: rows.reduce((sum, row) => sum + row.invoiceCount, 0),
      outstandingMinor: rows.reduce(
        (sum, row) => sum + row.outstandingMinor,
        0,
      ),
    };
  });
}

export const selectReminders = ({db, workspace}: WorkspaceScope) =>
  db
    .selectFrom('reminders')
    .selectAll()
    .where('workspaceId', '=', workspace.id);

export const followUps = recordsIn('followUps', 'note', ({db, workspace}) =>
  db
    .selectFrom('followUps')
    .selectAll()
    .select([
      'createdAt as at',
      userName('followUps.byUserId').as('byUserName'),
    ])
    .where('workspaceId', '=', workspace.id),
);
