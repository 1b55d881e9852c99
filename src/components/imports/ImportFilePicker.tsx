import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  formatNumber,
  routes,
} from '@hallkeep/contract';
import type {ImportKind} from '@hallkeep/contract';
import type {OnProgress} from '../../device/Device';
import {useStack} from '../../navigator/navigation';
import {useDevice} from '../../providers/deviceContext';
import {useWrite} from '../../store/queries';
import {assertFileSize, useUpload} from '../../utils/feedback/useUpload';
import {Notice} from '../common';
import {UploadWell} from '../fields';

/** Picks a file, uploads it and opens its preview. */
export function ImportFilePicker({kind}: {kind: ImportKind}) {
  const stack = useStack();
  const {pickFile} = useDevice();
  const createImport = useWrite(routes.createImport, {keyByContent: true});
  const {runUpload, progress, errorMessage} = useUpload();

  async function pickAndUpload(onProgress: OnProgress) {
    const file = await pickFile('spreadsheet');
    if (file) {
      assertFileSize(file, MAX_IMPORT_MEGABYTES);
      onProgress(0);
      const {id} = await createImport({body: {kind}, file, onProgress});
      stack.navigate('Import', {id});
    }
  }

  return (
    <>
      <UploadWell
        icon="file-table-outline"
        title={progress === undefined ? 'Choose a file' : 'Reading your file…'}
        hint={`Excel (.xlsx) or CSV, up to ${MAX_IMPORT_MEGABYTES} MB and ${formatNumber(MAX_IMPORT_ROWS)} rows`}
        progress={progress}
        onPress={() => runUpload(pickAndUpload)}
      />
      {!!errorMessage && <Notice tone="red" message={errorMessage} />}
    </>
  );
}
