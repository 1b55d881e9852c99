import {MAX_PAGE_SIZE, formatInvoiceNumber, routes} from '@hallkeep/contract';
import {InvoiceCorrectionButtons} from '../../components/billing/InvoiceCorrectionButtons';
import {InvoiceLinks} from '../../components/billing/InvoiceLinks';
import {InvoiceSummaryCard} from '../../components/billing/InvoiceSummaryCard';
import {PaymentCard} from '../../components/billing/PaymentCard';
import {InvoicePdfButtons} from '../../components/billingPdfs/InvoicePdfButtons';
import {FollowUpSections} from '../../components/defaulters/FollowUpSections';
import {ListSection, Pending, ScrollPage} from '../../components/pages';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead} from '../../store/queries';

export function InvoiceScreen({route}: ScreenProps<{id: string}>) {
  const {id} = route.params;
  const {can} = useWorkspace();
  const reading = useRead(routes.getInvoice, {id});
  const invoice = reading.data;
  // The sections mount while the invoice loads, so all requests start together.
  const showSections = Boolean(invoice) || !reading.failure;
  return (
    <ScrollPage
      title={invoice ? formatInvoiceNumber(invoice.number) : 'Invoice'}
      reading={reading}>
      {invoice ? (
        <InvoiceSummaryCard invoice={invoice} />
      ) : (
        <Pending reading={reading} />
      )}
      {invoice && <InvoicePdfButtons invoice={invoice} />}
      {showSections && (
        <ListSection
          title="Payments"
          route={routes.listInvoicePayments}
          input={{id, query: {limit: MAX_PAGE_SIZE}}}
          Card={PaymentCard}
          empty="No payments yet."
        />
      )}
      {showSections && can('invoices:read') && (
        <FollowUpSections invoiceId={id} />
      )}
      {invoice && <InvoiceLinks invoice={invoice} />}
      {invoice && can('invoices:full') && (
        <InvoiceCorrectionButtons invoice={invoice} />
      )}
    </ScrollPage>
  );
}
