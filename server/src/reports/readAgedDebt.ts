import {sql} from 'kysely';
import {
  ageingBands,
  getDueDateRange,
  measureLabels,
  shiftDay,
} from '@hallkeep/contract';
import type {AgeingBand, Measure, MeasureValues} from '@hallkeep/contract';
import {
  isNotVoid,
  isOpenInvoice,
  outstandingMinor,
} from '../billing/invoiceConditions';
import {queryInvoices, selectDebtorName} from '../billing/invoiceQueries';
import {queryCollections} from '../billing/paymentQueries';
import {onDays} from '../platform/database/filters';
import type {Condition} from '../platform/database/filters';
import type {WorkspaceScope} from '../platform/scopes';
import {buildTable, sumMeasures} from './aggregate';
import type {ReportReader} from './ReportData';

type DebtSummary = MeasureValues & {
  debtorCount: number;
  debtors: (MeasureValues & {id: string; label: string})[];
};

const bandMeasures: Record<AgeingBand, Measure> = {
  '1-30': 'overdue1To30Minor',
  '31-60': 'overdue31To60Minor',
  '61-90': 'overdue61To90Minor',
  '90+': 'overdueOver90Minor',
};
const ageMeasures: Measure[] = ['notDueMinor', ...Object.values(bandMeasures)];

/**
 * Rows whose `owed_minor` sums to the debt at the end of `day`: today's open
 * invoices, with later payments and invoices undone. It reads no settled history.
 */
function selectDebtEntries(scope: WorkspaceScope, day: string) {
  const invoices = queryInvoices(scope)
    .select(['invoices.debtorId', 'issuedOn', 'dueDate'])
    .where(isNotVoid);
  const openInvoices = invoices
    .select(outstandingMinor.as('owedMinor'))
    .where(isOpenInvoice);
  const laterInvoices = invoices
    .select(sql`-amount_minor`.as('owedMinor'))
    .where('issuedOn', '>', day);
  const laterPayments = queryCollections(scope, {
    from: shiftDay(day, 1),
  }).select(['invoiceId', 'amountMinor']);
  // The limit keeps this an index lookup for each payment.
  const paidInvoice = invoices
    .where('invoices.id', '=', sql.ref<string>('payment.invoiceId'))
    .limit(sql.lit(1));
  return sql`${openInvoices} union all ${laterInvoices} union all
    select invoice.*, payment.amount_minor
    from ${laterPayments} payment, lateral ${paidInvoice} invoice`;
}

function selectDebtorTotals(scope: WorkspaceScope, day: string) {
  const isOverdueBy = (band?: AgeingBand): Condition =>
    sql`(issued_on <= ${day} and ${onDays('dueDate', getDueDateRange(day, band))})`;
  const sumOwed = (measure: Measure, condition: Condition) =>
    sql`coalesce(sum(owed_minor) filter (where ${condition}), 0) as ${sql.id(measure)}`;
  const totals = [
    sumOwed('overdueMinor', isOverdueBy()),
    sumOwed('notDueMinor', sql`not ${isOverdueBy()}`),
    ...ageingBands.map(band => sumOwed(bandMeasures[band], isOverdueBy(band))),
  ];
  return sql`
    select * from (
      select debtor_id as id, sum(owed_minor) as outstanding_minor, ${sql.join(totals)}
      from (${selectDebtEntries(scope, day)}) entries group by debtor_id
    ) totals
    where overdue_minor <> 0 or not_due_minor <> 0`;
}

/** The totals of all debtors, and the `maxRows` who owe most. */
async function readDebtSummary(
  scope: WorkspaceScope,
  day: string,
  maxRows?: number,
) {
  const sums = ['outstandingMinor', 'overdueMinor', ...ageMeasures].map(
    measure => sql`sum(${sql.id(measure)}) as ${sql.id(measure)}`,
  );
  const {rows} = await sql<DebtSummary>`
    with debtor_totals as (${selectDebtorTotals(scope, day)})
    select ${sql.join(sums)}, count(*) as debtor_count,
      count(*) filter (where overdue_minor > 0) as defaulter_count,
      (select coalesce(json_agg(named order by named.outstanding_minor desc, label), '[]')
        from (
          select *, ${selectDebtorName(scope, 'largest.id')} as label
          from (
            select * from debtor_totals
            order by outstanding_minor desc, id limit ${maxRows ?? null}
          ) largest
        ) named) as debtors
    from debtor_totals`.execute(scope.db);
  return rows[0]!;
}

export const readAgedDebt: ReportReader = async (scope, {to}, maxRows) => {
  const {debtors, debtorCount, ...totals} = await readDebtSummary(
    scope,
    to,
    maxRows,
  );
  const ages = ageMeasures.map(measure => ({
    label: measureLabels[measure],
    outstandingMinor: totals[measure],
  }));
  return {
    figures: sumMeasures(
      [totals],
      ['outstandingMinor', 'overdueMinor', 'notDueMinor', 'defaulterCount'],
    ),
    breakdowns: [
      buildTable('age', ['outstandingMinor'], ages),
      {
        ...buildTable('debtor', ['outstandingMinor', ...ageMeasures], debtors),
        rowCount: debtorCount,
      },
    ],
  };
};
