import {useState} from 'react';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  formatNumber,
  routes,
} from '@hallkeep/contract';
import type {ImportKind} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import {useStack} from '../../navigator/navigation';
import {useDevice} from '../../providers/deviceContext';
import {useWrite} from '../../store/queries';
import {Notice} from '../common';
import {UploadWell} from '../fields';

/** Picks a file, uploads it and opens its preview. */
export function ImportFilePicker({kind}: {kind: ImportKind}) {
  const stack = useStack();
  const {pickFile} = useDevice();
  const createImport = useWrite(routes.createImport, {keyByContent: true});
  const [progress, setProgress] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickAndUpload() {
    setErrorMessage(undefined);
    try {
      const file = await pickFile('spreadsheet');
      if (!file) {
        return;
      }
      if (file.size && file.size > MAX_IMPORT_BYTES) {
        throw new Error(`This file is larger than ${MAX_IMPORT_MEGABYTES} MB.`);
      }
      setProgress(0);
      const {id} = await createImport({
        body: {kind},
        file,
        onProgress: setProgress,
      });
      stack.navigate('Import', {id});
    } catch (error) {
      setErrorMessage(failureOf(error).message);
    } finally {
      setProgress(undefined);
    }
  }

  return (
    <>
      <UploadWell
        icon="file-table-outline"
        title={progress === undefined ? 'Choose a file' : 'Reading your file…'}
        hint={`Excel (.xlsx) or CSV, up to ${MAX_IMPORT_MEGABYTES} MB and ${formatNumber(MAX_IMPORT_ROWS)} rows`}
        progress={progress}
        onPress={pickAndUpload}
      />
      {!!errorMessage && <Notice tone="red" message={errorMessage} />}
    </>
  );
}
