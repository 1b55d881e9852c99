import {sql} from 'kysely';
import {shiftDay} from '@hallkeep/contract';
import type {BankLineStatus, QueryOf, routes} from '@hallkeep/contract';
import {selectMatchingDebtorIds} from '../billing/debtorSearch';
import {isOpenInvoice, outstandingMinor} from '../billing/invoiceConditions';
import {queryInvoices, selectDebtorName} from '../billing/invoiceQueries';
import {isPaymentReversed} from '../billing/paymentQueries';
import {buildLinkedSearch} from '../platform/database/buildLinkedSearch';
import {amongIds, equals, onDays} from '../platform/database/filters';
import {readPage} from '../platform/database/paging';
import {recordsIn} from '../platform/database/records';
import {upsertRecords} from '../platform/database/upsertRecords';
import type {WorkspaceScope, Write} from '../platform/scopes';
import {MAX_CLEARING_DAYS} from './KeyedPaymentIndex';
import type {KeyedPayment, LineValues} from './types';

type Dated = {paidOn: string};

const LINE_COLUMNS = {
  importId: 'uuid',
  row: 'integer',
  fingerprint: 'text',
  paidOn: 'date',
  description: 'text',
  amountMinor: 'bigint',
  status: 'text',
  debtorId: 'uuid',
  invoiceId: 'uuid',
  reason: 'text',
  keyedIn: 'boolean',
  paymentIds: 'uuid[]',
};

export const saveBankLines = (tx: Write, lines: LineValues[]) =>
  upsertRecords(tx, 'bankLines', LINE_COLUMNS, lines);

export const queryBankLines = ({db, workspace}: WorkspaceScope) =>
  db.selectFrom('bankLines').where('workspaceId', '=', workspace.id);

export const bankLines = recordsIn('bankLines', 'credit', scope =>
  queryBankLines(scope)
    .selectAll()
    .select(selectDebtorName(scope, 'bankLines.debtorId').as('debtorName')),
);

export const listBankLines = async (
  scope: WorkspaceScope,
  importId: string,
  query: QueryOf<typeof routes.listBankLines>,
) =>
  readPage(
    bankLines
      .select(scope)
      .where('importId', '=', importId)
      .where(equals('status', query.status))
      .where(
        await buildLinkedSearch(
          scope,
          query.q,
          'bankLines.searchText',
          search => ({
            'bankLines.debtorId': selectMatchingDebtorIds(scope, search),
          }),
        ),
      ),
    query,
    {row: 'row'},
  );

export async function getCreditTotals(scope: WorkspaceScope, importId: string) {
  const totals = await queryBankLines(scope)
    .select([
      'status',
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where keyed_in)`.as('keyedInCount'),
      sql<number>`sum(amount_minor)`.as('amountMinor'),
    ])
    .where('importId', '=', importId)
    .groupBy('status')
    .execute();
  const getTotal = (status: BankLineStatus) =>
    totals.find(total => total.status === status) ?? {count: 0, amountMinor: 0};
  return {
    credits: {
      matched: getTotal('matched'),
      unmatched: getTotal('unmatched'),
      recorded: getTotal('recorded'),
      duplicate: getTotal('duplicate'),
    },
    keyedInCount: totals.reduce((sum, total) => sum + total.keyedInCount, 0),
  };
}

/** `credits` must not be empty. */
function getDayRange(credits: Dated[], marginDays: number) {
  const days = credits.map(({paidOn}) => paidOn).sort();
  return {
    from: shiftDay(days[0]!, -marginDays),
    to: shiftDay(days.at(-1)!, marginDays),
  };
}

const queryRecordedLines = (
  scope: WorkspaceScope,
  credits: Dated[],
  marginDays = 0,
) =>
  queryBankLines(scope)
    // A literal, so that a cached plan can use the partial index.
    .where('status', '=', sql.lit('recorded' as const))
    .where(onDays('paidOn', getDayRange(credits, marginDays)));

export const loadRecordedLines = (scope: WorkspaceScope, credits: Dated[]) =>
  queryRecordedLines(scope, credits)
    .select(['fingerprint', 'paidOn', 'amountMinor', 'debtorId'])
    .execute();

/** Loads the payments near the days of `credits` that no recorded line accounts for. */
export async function loadKeyedPayments(
  scope: WorkspaceScope,
  credits: Dated[],
  debtorId?: string,
) {
  const reconciled = queryRecordedLines(
    scope,
    credits,
    2 * MAX_CLEARING_DAYS,
  ).select(sql`unnest(payment_ids)`.as('id'));
  // The payments of a lump sum share their `created_at`.
  const {rows} = await sql<KeyedPayment>`
    select debtor_id, paid_on, reference, sum(amount_minor) as amount_minor,
      array_agg(id order by number) as payment_ids,
      json_agg((select invoices.number from invoices
        where invoices.workspace_id = payments.workspace_id
          and invoices.id = payments.invoice_id)) as invoice_numbers
    from payments
    where workspace_id = ${scope.workspace.id} and id = any(array(
      select id from payments
      where workspace_id = ${scope.workspace.id} and ${equals('debtorId', debtorId)}
        and ${onDays('paidOn', getDayRange(credits, MAX_CLEARING_DAYS))}
        and amount_minor > 0 and not ${isPaymentReversed}
      except ${reconciled}))
    group by debtor_id, paid_on, reference, created_at
    order by min(number)`.execute(scope.db);
  return rows;
}

/** Selects open invoices, earliest due date first. */
export const selectOpenInvoices = (
  scope: WorkspaceScope,
  debtorIds?: string[],
) =>
  queryInvoices(scope)
    .select([
      'id',
      'number',
      'debtorId',
      outstandingMinor.as('outstandingMinor'),
    ])
    .where(isOpenInvoice)
    .where(amongIds('debtorId', debtorIds))
    .orderBy('dueDate')
    .orderBy('number');

export const selectDebts = (scope: WorkspaceScope) =>
  queryInvoices(scope)
    .select([
      'debtorId',
      sql<number>`sum(${outstandingMinor})`.as('balanceMinor'),
      sql<number[]>`array_agg(distinct ${outstandingMinor})`.as(
        'outstandingAmounts',
      ),
    ])
    .where(isOpenInvoice)
    .groupBy('debtorId');
