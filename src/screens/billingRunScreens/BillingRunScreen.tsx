import {formatPeriod, getNextPeriod, routes} from '@hallkeep/contract';
import {InvoiceCard} from '../../components/billing/InvoiceCard';
import {MailRunButton} from '../../components/billingPdfs/MailRunButton';
import {RunSummaryCard} from '../../components/billingRuns/RunSummaryCard';
import {Button} from '../../components/common';
import {ListSection, ReasonButton, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

const INVOICE_LIMIT = 3;

export function BillingRunScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const stack = useStack();
  const {can, today} = useWorkspace();
  const voidRun = useWrite(routes.voidBillingRun);
  return (
    <RecordPage
      title="Billing run"
      reading={useRead(routes.getBillingRun, {id})}>
      {run => {
        const isVoid = run.voidReason !== null;
        const query = {billingRunId: id, hasPayments: isVoid || undefined};
        const repeatPeriod = isVoid ? run.period : getNextPeriod(run.period);
        return (
          <>
            <RunSummaryCard run={run} />
            {can('invoices:work') && !isVoid && run.totalMinor > 0 && (
              <MailRunButton runId={id} />
            )}
            <ListSection
              title={isVoid ? 'Kept because they have payments' : 'Invoices'}
              route={routes.listInvoices}
              input={{query: {...query, limit: INVOICE_LIMIT}}}
              Card={InvoiceCard}
              empty="None."
              onSeeAll={() =>
                stack.navigate('InvoiceList', {
                  query,
                  queryLabel: `${run.feeType} · ${formatPeriod(run.period)}`,
                })
              }
            />
            {can('billing:full') && run.kind === 'units' && (
              <Button
                look="outline"
                label={`Repeat for ${formatPeriod(repeatPeriod, today)}`}
                onPress={() =>
                  stack.navigate('UnitRunForm', {
                    template: {...run, period: repeatPeriod},
                  })
                }
              />
            )}
            {can('billing:full') && !isVoid && run.totalMinor > 0 && (
              <ReasonButton
                label="Void run"
                warning="Its unpaid invoices become void. Those with payments are kept. This cannot be undone."
                done="Run voided"
                onSubmit={body => voidRun({id, body})}
              />
            )}
          </>
        );
      }}
    </RecordPage>
  );
}
