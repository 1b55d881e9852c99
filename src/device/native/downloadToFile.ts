import {downloadFile} from '@dr.pogodin/react-native-fs';
import type {DownloadResultT} from '@dr.pogodin/react-native-fs';
import {TIMEOUT_MS} from '../../api/createSender';
import type {Download, DownloadOutcome} from '../Device';

const PROGRESS_INTERVAL_MS = 200;

type DownloadRequest = Pick<Download, 'url' | 'headers' | 'onProgress'>;

const runDownload = (
  {url, headers, onProgress}: DownloadRequest,
  path: string,
) =>
  new Promise<DownloadResultT>((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({bytesWritten, contentLength}) {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // iOS reports a resumable interruption here and leaves `promise` pending.
      resumable: () => reject(new Error('The download was interrupted.')),
    }).promise.then(resolve, reject);
  });

/** Writes a 2xx response body to `path`. A stall, a network error or a non-JSON error body gives status 0. */
export async function downloadToFile(
  request: DownloadRequest,
  path: string,
): Promise<DownloadOutcome> {
  try {
    const {statusCode, body} = await runDownload(request, path);
    return {status: statusCode, refusal: body ? JSON.parse(body) : undefined};
  } catch {
    return {status: 0};
  }
}
