import {formatInvoiceNumber, routes} from '@hallkeep/contract';
import type {Invoice} from '@hallkeep/contract';
import {useDownload, useWrite} from '../../store/queries';
import {PdfButtons} from './PdfButtons';

export function InvoicePdfButtons({
  invoice: {id, number, status},
}: {
  invoice: Invoice;
}) {
  const download = useDownload(routes.downloadInvoice);
  const mail = useWrite(routes.mailInvoice);
  return (
    <PdfButtons
      noun="invoice"
      onDownload={() => download({id}, `${formatInvoiceNumber(number)}.pdf`)}
      onMail={status !== 'void' && (() => mail({id}))}
    />
  );
}
