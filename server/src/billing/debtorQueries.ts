import {sql} from 'kysely';
import type {Debtor, QueryOf, StatementLine, routes} from '@hallkeep/contract';
import {notFound} from '../platform/AppError';
import {always, onDays, ownedByCaller} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {matches} from '../platform/database/search';
import type {WorkspaceScope} from '../platform/scopes';
import {inCallersUnit} from '../units/queries';
import {isNotVoid, isOverdue, outstandingMinor} from './invoiceConditions';
import {queryInvoices} from './invoiceQueries';

const queryDebtorInvoices = (scope: WorkspaceScope, debtorId: string) =>
  queryInvoices(scope)
    .where('invoices.debtorId', '=', debtorId)
    .where(isNotVoid);

/** Reads the unit or person with `id`, and its balance. */
export async function getDebtor(scope: WorkspaceScope, id: string) {
  const sumOutstanding = (condition: Condition) =>
    sql`coalesce(sum(${outstandingMinor}) filter (where ${condition}), 0)`;
  const totals = queryDebtorInvoices(scope, id).select([
    sumOutstanding(isNotVoid).as('balanceMinor'),
    sumOutstanding(isOverdue(scope)).as('overdueMinor'),
  ]);
  const {
    rows: [debtor],
  } = await sql<Debtor>`
    select id, kind, name, balance_minor, overdue_minor
    from (
      select workspace_id, id, 'unit' as kind, label as name from units
      where ${inCallersUnit(scope, 'units.id')}
      union all
      select workspace_id, id, 'person', name from people
      where ${ownedByCaller(scope, 'people.id')}
    ) debtors, ${totals} totals
    where workspace_id = ${scope.workspace.id} and id = ${id}`.execute(
    scope.db,
  );
  if (!debtor) {
    throw notFound('account');
  }
  return debtor;
}

/** Every statement line of a debtor. The running balance follows `day`, then `id`. */
export function selectStatementLines(
  scope: WorkspaceScope,
  debtorId: string,
  invoiceCondition = always,
) {
  const debtorInvoices = queryDebtorInvoices(scope, debtorId)
    .selectAll()
    .where(invoiceCondition);
  const lines = sql<StatementLine>`(
    with debtor_invoices as ${debtorInvoices}
    select *, sum(amount_minor) over (order by day, id) as balance_minor
    from (
      select id, 'invoice' as kind, number, issued_on as day, period, fee_type, amount_minor
      from debtor_invoices
      union all
      select p.id, case when p.amount_minor > 0 then 'payment' else 'reversal' end,
        p.number, p.paid_on, i.period, i.fee_type, -p.amount_minor
      from payments p join debtor_invoices i on i.id = p.invoice_id
      where p.workspace_id = ${scope.workspace.id} and p.debtor_id = ${debtorId}
    ) entries)`;
  return scope.db.selectFrom(lines.as('lines')).selectAll();
}

export async function listStatementLines(
  scope: WorkspaceScope,
  debtorId: string,
  query: QueryOf<typeof routes.listStatementLines>,
) {
  await getDebtor(scope, debtorId);
  return readPage(
    selectStatementLines(scope, debtorId)
      .where(onDays('day', query))
      .where(matches(query.q, 'feeType')),
    query,
    {day: 'day', id: 'id'},
    'desc',
  );
}
