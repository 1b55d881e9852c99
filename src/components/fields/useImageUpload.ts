import {useState} from 'react';
import {MAX_IMAGE_BYTES, MAX_IMAGE_MEGABYTES, routes} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import type {ImageOrigin} from '../../device/Device';
import {useDevice} from '../../providers/deviceContext';
import {useWrite} from '../../store/queries';

/** Picks images and uploads them in order. A failure stops the batch and keeps earlier uploads. */
export function useImageUpload(onUploaded: (batchUrls: string[]) => void) {
  const {pickImages} = useDevice();
  const uploadImage = useWrite(routes.uploadImage, {keyByContent: true});
  const [progress, setProgress] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickAndUpload(origin: ImageOrigin, maxCount: number) {
    setErrorMessage(undefined);
    try {
      const files = await pickImages(origin, maxCount);
      const urls: string[] = [];
      for (const [index, file] of files.entries()) {
        if (file.size && file.size > MAX_IMAGE_BYTES) {
          throw new Error(
            `This image is larger than ${MAX_IMAGE_MEGABYTES} MB.`,
          );
        }
        setProgress(index / files.length);
        const {url} = await uploadImage({
          file,
          onProgress: fraction =>
            setProgress((index + fraction) / files.length),
        });
        urls.push(url);
        onUploaded([...urls]);
      }
    } catch (error) {
      setErrorMessage(failureOf(error).message);
    } finally {
      setProgress(undefined);
    }
  }

  return {pickAndUpload, progress, errorMessage};
}
