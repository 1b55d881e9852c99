import {formatNumber, formatPeriod} from '@hallkeep/contract';
import type {BillingRunDetail} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {AmountCard} from '../billing/AmountCard';
import {Facts} from '../common';
import {getRunPill} from './BillingRunCard';
import {formatRate} from './formatRate';
import {RunNotices} from './RunNotices';

export function RunSummaryCard({run}: {run: BillingRunDetail}) {
  const {currency, money, day, instant} = useWorkspace();
  const {amountMinor, ratePerSqm, percent} = run;
  return (
    <AmountCard
      title={`${run.feeType} · ${formatPeriod(run.period)}`}
      amountMinor={run.totalMinor}
      status={getRunPill(run)}>
      <Facts
        of={{
          'Invoices created': formatNumber(run.created),
          Each: amountMinor !== null && money(amountMinor),
          'Per m²': ratePerSqm && formatRate(ratePerSqm, currency),
          'Of each overdue amount': percent !== null && `${percent}%`,
          Due: day(run.dueDate),
          Generated: instant(run.createdAt),
          'Voided because': run.voidReason,
        }}
      />
      <RunNotices run={run} />
    </AmountCard>
  );
}
