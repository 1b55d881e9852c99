import {
  formatInvoiceNumber,
  formatReceiptNumber,
  inWords,
  routes,
} from '@hallkeep/contract';
import {AmountCard} from '../../components/billing/AmountCard';
import {getPaymentPill} from '../../components/billing/PaymentCard';
import {ReceiptPdfButtons} from '../../components/billingPdfs/ReceiptPdfButtons';
import {Facts, MenuRow} from '../../components/common';
import {ReasonButton, RecordPage} from '../../components/pages';
import {useStack} from '../../navigator/navigation';
import type {ScreenProps} from '../../navigator/navigation';
import {useWorkspace} from '../../providers/workspaceContext';
import {useRead, useWrite} from '../../store/queries';

export function PaymentScreen({route}: ScreenProps<{id: string}>) {
  const stack = useStack();
  const {can, money, day, instant} = useWorkspace();
  const reversePayment = useWrite(routes.reversePayment);
  return (
    <RecordPage
      title="Payment"
      reading={useRead(routes.getPayment, route.params)}>
      {payment => (
        <>
          <AmountCard
            title={payment.debtorName}
            amountMinor={payment.amountMinor}
            status={getPaymentPill(payment)}>
            <Facts
              of={{
                Receipt: formatReceiptNumber(payment.number),
                Date: day(payment.paidOn),
                Method: inWords(payment.method),
                Reference: payment.reference,
                Recorded: instant(payment.createdAt),
                Reason: payment.reversalReason,
              }}
            />
          </AmountCard>
          <ReceiptPdfButtons payment={payment} />
          <MenuRow
            icon="receipt-text"
            label={`Invoice ${formatInvoiceNumber(payment.invoiceNumber)}`}
            onPress={() => stack.navigate('Invoice', {id: payment.invoiceId})}
          />
          {can('invoices:full') &&
            !payment.reversed &&
            !payment.reversedPaymentId && (
              <ReasonButton
                label="Reverse payment"
                warning={`${payment.debtorName} will owe ${money(payment.amountMinor)} again. The payment and its reversal both stay on record.`}
                done="Payment reversed"
                onSubmit={body => reversePayment({id: payment.id, body})}
              />
            )}
        </>
      )}
    </RecordPage>
  );
}
