import {Platform} from 'react-native';
import {keepLocalCopy, pick, types} from '@react-native-documents/picker';
import type {Device, FileKind, PickedFile} from '../Device';
import {isPickerCancellation} from './isPickerCancellation';

const TSV_TYPE = Platform.select({
  ios: 'public.tab-separated-values-text',
  default: 'text/tab-separated-values',
});

const TYPES_BY_KIND: Record<FileKind, string[]> = {
  pdf: [types.pdf],
  spreadsheet: [
    types.csv,
    TSV_TYPE,
    types.plainText,
    types.xls,
    types.xlsx,
  ].flat(),
};

async function pickLocalCopy(kind: FileKind): Promise<PickedFile> {
  const [file] = await pick({type: TYPES_BY_KIND[kind]});
  const name = file.name ?? 'Untitled';
  // Android returns a content: URI, which can be remote and whose grant expires.
  const [copy] = await keepLocalCopy({
    files: [{uri: file.uri, fileName: name.replaceAll('/', '-')}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return {
    uri: copy.localUri,
    name,
    type: file.type ?? 'application/octet-stream',
    size: file.size,
  };
}

export const pickFile: Device['pickFile'] = async kind => {
  try {
    return await pickLocalCopy(kind);
  } catch (error) {
    if (isPickerCancellation(error)) {
      return null;
    }
    throw new Error('That file could not be opened. Try again.');
  }
};
