import {getCompletedFileName, routes} from '@hallkeep/contract';
import type {DocumentDetail} from '@hallkeep/contract';
import {useDownload} from '../../store/queries';
import {TransferButton} from '../common';

export function DownloadCompletedButton({
  document,
}: {
  document: DocumentDetail;
}) {
  const download = useDownload(routes.downloadCompletedDocument);
  return (
    <TransferButton
      label="Download completed PDF"
      icon="download"
      onTransfer={onProgress =>
        download({id: document.id, onProgress}, getCompletedFileName(document))
      }
    />
  );
}
