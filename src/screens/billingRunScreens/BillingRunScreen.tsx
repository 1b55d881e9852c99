import {formatPeriod, routes} from '@hallkeep/contract';
import {InvoiceCard} from '../../components/billing/InvoiceCard';
import {MailRunButton} from '../../components/billingPdfs/MailRunButton';
import {RunActions} from '../../components/billingRuns/RunActions';
import {RunSummaryCard} from '../../components/billingRuns/RunSummaryCard';
import {ListSection, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

const INVOICE_LIMIT = 3;

type Params = {
  id: string;
  /** Lets the invoices be requested before the run has loaded. */
  isVoid?: boolean;
};

export function BillingRunScreen({route}: ScreenProps<Params>) {
  const {id} = route.params;
  const stack = useStack();
  const {can} = useWorkspace();
  const reading = useRead(routes.getBillingRun, {id});
  const {data} = reading;
  const isVoid = data ? data.voidReason !== null : route.params.isVoid;
  const query = {billingRunId: id, hasPayments: isVoid || undefined};
  const queryLabel = data
    ? `${data.feeType} · ${formatPeriod(data.period)}`
    : 'One billing run';
  return (
    <RecordPage
      title="Billing run"
      reading={reading}
      sections={
        <ListSection
          title={isVoid ? 'Kept because they have payments' : 'Invoices'}
          route={routes.listInvoices}
          input={{query: {...query, limit: INVOICE_LIMIT}}}
          Card={InvoiceCard}
          empty="None."
          onSeeAll={() => stack.navigate('InvoiceList', {query, queryLabel})}
        />
      }
      renderEnd={run => can('billing:full') && <RunActions run={run} />}>
      {run => (
        <>
          <RunSummaryCard run={run} />
          {can('invoices:work') && !isVoid && run.totalMinor > 0 && (
            <MailRunButton runId={id} />
          )}
        </>
      )}
    </RecordPage>
  );
}
