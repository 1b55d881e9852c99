import {MAX_PAGE_SIZE, formatInvoiceNumber, routes} from '@hallkeep/contract';
import {InvoiceCorrectionButtons} from '../../components/billing/InvoiceCorrectionButtons';
import {InvoiceLinks} from '../../components/billing/InvoiceLinks';
import {InvoiceSummaryCard} from '../../components/billing/InvoiceSummaryCard';
import {PaymentCard} from '../../components/billing/PaymentCard';
import {InvoicePdfButtons} from '../../components/billingPdfs/InvoicePdfButtons';
import {FollowUpSections} from '../../components/defaulters/FollowUpSections';
import {Deferred, ListSection, RecordPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

export function InvoiceScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const {can} = useWorkspace();
  const reading = useRead(routes.getInvoice, {id});
  return (
    <RecordPage
      title={
        reading.data ? formatInvoiceNumber(reading.data.number) : 'Invoice'
      }
      reading={reading}
      sections={
        <>
          <ListSection
            title="Payments"
            route={routes.listInvoicePayments}
            input={{id, query: {limit: MAX_PAGE_SIZE}}}
            Card={PaymentCard}
            empty="No payments yet."
          />
          {can('invoices:read') && <FollowUpSections invoiceId={id} />}
        </>
      }
      renderEnd={invoice => (
        <Deferred>
          <InvoiceLinks invoice={invoice} />
          {can('invoices:full') && (
            <InvoiceCorrectionButtons invoice={invoice} />
          )}
        </Deferred>
      )}>
      {invoice => (
        <>
          <InvoiceSummaryCard invoice={invoice} />
          <InvoicePdfButtons invoice={invoice} />
        </>
      )}
    </RecordPage>
  );
}
