import {
  formatInvoiceNumber,
  formatPeriod,
  getDaysOverdue,
  getOutstandingMinor,
  routes,
} from '@hallkeep/contract';
import type {InvoiceDetail} from '@hallkeep/contract';
import {useWorkspace} from '../../providers/workspaceContext';
import {Facts, ProgressBar} from '../common';
import {ReminderButton} from '../defaulters/ReminderButton';
import {AmountCard} from './AmountCard';
import {getInvoicePill} from './getInvoicePill';
import {PaymentButton} from './PaymentButton';

export function InvoiceSummaryCard({invoice}: {invoice: InvoiceDetail}) {
  const {can, money, day, instant, today} = useWorkspace();
  const {id, debtorName, amountMinor, paidMinor, voidedAt} = invoice;
  const outstandingMinor = getOutstandingMinor(invoice);
  const isPartial = invoice.status === 'partial';
  return (
    <AmountCard
      title={`${debtorName} · ${invoice.feeType}`}
      amountMinor={amountMinor}
      status={getInvoicePill(invoice, today)}>
      {isPartial && (
        <ProgressBar label="Paid so far" fraction={paidMinor / amountMinor} />
      )}
      <Facts
        of={{
          'Left to pay': isPartial && money(outstandingMinor),
          Period: formatPeriod(invoice.period),
          Issued: day(invoice.issuedOn),
          Due: day(invoice.dueDate),
          Voided: voidedAt && instant(voidedAt),
          Reason: invoice.voidReason,
        }}
      />
      <PaymentButton
        route={routes.recordPayment}
        id={id}
        name={`${debtorName} · ${formatInvoiceNumber(invoice.number)}`}
        outstandingMinor={outstandingMinor}
      />
      {can('invoices:work') && getDaysOverdue(invoice, today) > 0 && (
        <ReminderButton invoiceId={id} look="outline" />
      )}
    </AmountCard>
  );
}
