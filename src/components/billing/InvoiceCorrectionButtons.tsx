import {getOutstandingMinor, routes} from '@hallkeep/contract';
import type {Invoice} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {SheetButton} from '../common';
import {ReasonButton} from '../pages';
import {DueDateSheet} from './DueDateSheet';

export function InvoiceCorrectionButtons({invoice}: {invoice: Invoice}) {
  const voidInvoice = useWrite(routes.voidInvoice);
  return (
    <>
      {getOutstandingMinor(invoice) > 0 && (
        <SheetButton label="Change due date" look="outline">
          {close => <DueDateSheet invoice={invoice} onClose={close} />}
        </SheetButton>
      )}
      {invoice.status === 'unpaid' && (
        <ReasonButton
          label="Void invoice"
          warning="It keeps its number and leaves every total. This cannot be undone."
          done="Invoice voided"
          onSubmit={body => voidInvoice({id: invoice.id, body})}
        />
      )}
    </>
  );
}
