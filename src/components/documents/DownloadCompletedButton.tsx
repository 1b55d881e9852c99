import {useState} from 'react';
import {getCompletedFileName, routes} from '@hallkeep/contract';
import type {DocumentDetail} from '@hallkeep/contract';
import {useDownload} from '../../store/queries';
import {ActionButton, ProgressBar} from '../common';

export function DownloadCompletedButton({
  document,
}: {
  document: DocumentDetail;
}) {
  const download = useDownload(routes.downloadCompletedDocument);
  const [progress, setProgress] = useState<number>();
  const downloadWithProgress = () =>
    download(
      {id: document.id, onProgress: setProgress},
      getCompletedFileName(document),
    ).finally(() => setProgress(undefined));
  return (
    <>
      <ActionButton
        label="Download completed PDF"
        icon="download"
        onPress={downloadWithProgress}
      />
      {progress !== undefined && (
        <ProgressBar label="Downloading" fraction={progress} />
      )}
    </>
  );
}
