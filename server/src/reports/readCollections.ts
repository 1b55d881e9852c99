import {sql} from 'kysely';
import {inWords} from '@hallkeep/contract';
import type {Measure, MeasureValues} from '@hallkeep/contract';
import {billingGauges} from '../billing/gauges';
import {queryCollections} from '../billing/paymentQueries';
import {readPeriodFigures} from '../dashboard/readGauges';
import {buildBreakdown, buildTimeTable, sumMeasures} from './aggregate';
import type {ReportReader} from './ReportData';

type Fact = MeasureValues & {day: string; method: string; feeType: string};

// A subquery, because a join may be planned as a scan of every invoice.
const invoiceFeeType = sql`(select fee_type from invoices
  where invoices.workspace_id = payments.workspace_id and invoices.id = payments.invoice_id)`;

export const readCollections: ReportReader = async (scope, range) => {
  const collections = queryCollections(scope, range).select([
    'paidOn',
    'method',
    'amountMinor',
    invoiceFeeType.as('feeType'),
  ]);
  // The window gives one spelling to fee types that differ only in case.
  const {rows: facts} = await sql<Fact>`
    select paid_on as day, method,
      min(fee_type) over (partition by folded(fee_type)) as fee_type,
      sum(amount_minor) as collected_minor,
      count(*) filter (where amount_minor > 0) as payment_count,
      sum(greatest(-amount_minor, 0)) as reversed_minor
    from ${collections} collections
    group by paid_on, method, collections.fee_type`.execute(scope.db);
  const {billedMinor} = await readPeriodFigures(scope, billingGauges, range);

  const measures: Measure[] = ['collectedMinor', 'paymentCount'];
  return {
    figures: {
      ...sumMeasures(facts, ['collectedMinor']),
      billedMinor,
      ...sumMeasures(facts, ['paymentCount', 'reversedMinor']),
    },
    daily: buildTimeTable('day', measures, facts),
    breakdowns: [
      buildBreakdown('method', measures, facts, ({method}) => inWords(method)),
      buildBreakdown('feeType', measures, facts, ({feeType}) => feeType),
    ],
  };
};
