import type {AxiosRequestConfig} from 'axios';
import type {OnProgress, PickedFile} from '../device/Device';
import {TIMEOUT_MS} from './createSender';
import type {Sender} from './createSender';
import {stallGuard} from './stallGuard';

// After the last byte the server still has to read the file through.
const PATIENCE_MS = 3 * TIMEOUT_MS;

export function sendUpload(
  send: Sender,
  request: AxiosRequestConfig<object>,
  file: PickedFile,
  onProgress?: OnProgress,
) {
  const form = new FormData();
  const fields = {...request.data, fileName: file.name};
  for (const [name, value] of Object.entries<unknown>(fields)) {
    if (value !== undefined && value !== null) {
      form.append(name, String(value));
    }
  }
  form.append('file', file as PickedFile & Blob);

  const guard = stallGuard(PATIENCE_MS);
  return send({
    ...request,
    data: form,
    // Left unset, axios labels a phone's form as URL-encoded.
    headers: {...request.headers, 'Content-Type': 'multipart/form-data'},
    timeout: 0,
    signal: guard.signal,
    onUploadProgress({progress = 0}) {
      guard.moved();
      onProgress?.(progress);
    },
  }).finally(guard.release);
}
