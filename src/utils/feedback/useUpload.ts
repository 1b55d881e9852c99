import {useState} from 'react';
import {failureOf} from '../../api/ApiError';
import type {OnProgress, PickedFile} from '../../device/Device';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertFileSize({size}: PickedFile, maxMegabytes: number) {
  if (size && size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new Error(`This file is larger than ${maxMegabytes} MB.`);
  }
}

/** The state of an `UploadWell`. `progress` is set from the task's first report until it ends. */
export function useUpload() {
  const [progress, setProgress] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runUpload(task: (onProgress: OnProgress) => Promise<void>) {
    setErrorMessage(undefined);
    try {
      await task(setProgress);
    } catch (error) {
      setErrorMessage(failureOf(error).message);
    } finally {
      setProgress(undefined);
    }
  }
  return {runUpload, progress, errorMessage};
}
