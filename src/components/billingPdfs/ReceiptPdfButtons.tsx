import {formatReceiptNumber, routes} from '@hallkeep/contract';
import type {Payment} from '@hallkeep/contract';
import {useDownload, useWrite} from '../../store/queries';
import {PdfButtons} from './PdfButtons';

export function ReceiptPdfButtons({payment: {id, number}}: {payment: Payment}) {
  const download = useDownload(routes.downloadReceipt);
  const mail = useWrite(routes.mailReceipt);
  return (
    <PdfButtons
      noun="receipt"
      onDownload={() => download({id}, `${formatReceiptNumber(number)}.pdf`)}
      onMail={() => mail({id})}
    />
  );
}
