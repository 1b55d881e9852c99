import {downloadFile, mkdir, unlink} from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {pickFile} from '../../../src/device/native/pickFile';
import {saveDownload} from '../../../src/device/native/saveDownload';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  types: {pdf: 'com.adobe.pdf'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const cancellation = {code: 'OPERATION_CANCELED'};

beforeEach(() => jest.clearAllMocks());

describe('pickFile', () => {
  const file = {
    uri: 'content://documents/1',
    name: 'Minutes é.pdf',
    type: 'application/pdf',
    size: 12,
  };
  beforeEach(() => pick.mockResolvedValue([file]));

  test('returns the URI of a local copy', async () => {
    const localUri = 'file:///cache/copy.pdf';
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri}]);
    expect(await pickFile('pdf')).toEqual({...file, uri: localUri});
  });

  test('returns null when the user cancels', async () => {
    pick.mockRejectedValue(cancellation);
    expect(await pickFile('pdf')).toBeNull();
  });

  test('rejects when the file cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'EACCES'}]);
    await expect(pickFile('pdf')).rejects.toThrow('could not be opened');
  });
});

describe('saveDownload', () => {
  const download = {
    url: 'https://localhost/export',
    headers: {},
    name: 'Unit #2 100%.csv',
    mediaType: 'text/csv',
  };
  const mockResponse = response =>
    downloadFile.mockReturnValue({promise: Promise.resolve(response)});

  beforeEach(() => {
    mockResponse({statusCode: 200});
    saveDocuments.mockResolvedValue([{error: null}]);
  });

  test('percent-encodes the file name in the source URI', async () => {
    await saveDownload(download);
    const [{sourceUris}] = saveDocuments.mock.lastCall;
    expect(sourceUris[0]).toMatch(
      /^file:\/\/\/cache\/download-[\w-]+\/Unit%20%232%20100%25\.csv$/,
    );
  });

  test('deletes its temporary directory', async () => {
    await saveDownload(download);
    expect(unlink).toHaveBeenCalledWith(mkdir.mock.lastCall[0]);
  });

  test('reports a cancelled save dialog', async () => {
    saveDocuments.mockRejectedValue(cancellation);
    expect(await saveDownload(download)).toEqual({
      status: 200,
      cancelled: true,
    });
  });

  test('rejects when the destination cannot be written', async () => {
    saveDocuments.mockResolvedValue([{error: 'No output stream'}]);
    await expect(saveDownload(download)).rejects.toThrow('could not be saved');
  });

  test('returns the parsed body of an error response', async () => {
    mockResponse({statusCode: 401, body: '{"code":"unauthenticated"}'});
    expect(await saveDownload(download)).toEqual({
      status: 401,
      refusal: {code: 'unauthenticated'},
    });
  });

  test('returns status 0 for an error body that is not JSON', async () => {
    mockResponse({statusCode: 502, body: '<h1>Bad Gateway</h1>'});
    expect(await saveDownload(download)).toEqual({status: 0});
  });

  test('returns status 0 when iOS suspends an interrupted download', async () => {
    downloadFile.mockImplementation(({resumable}) => {
      resumable();
      return {promise: new Promise(() => {})};
    });
    expect(await saveDownload(download)).toEqual({status: 0});
  });
});
