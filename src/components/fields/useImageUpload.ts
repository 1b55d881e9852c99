import {MAX_IMAGE_MEGABYTES, routes} from '@hallkeep/contract';
import type {ImageOrigin} from '../../device/Device';
import {useDevice} from '../../providers/deviceContext';
import {useWrite} from '../../store/queries';
import {assertFileSize, useUpload} from '../../utils/feedback/useUpload';

/** Picks images and uploads them in order. A failure stops the batch and keeps earlier uploads. */
export function useImageUpload(onUploaded: (batchUrls: string[]) => void) {
  const {pickImages} = useDevice();
  const uploadImage = useWrite(routes.uploadImage, {keyByContent: true});
  const {runUpload, progress, errorMessage} = useUpload();

  const pickAndUpload = (origin: ImageOrigin, maxCount: number) =>
    runUpload(async onProgress => {
      const files = await pickImages(origin, maxCount);
      const urls: string[] = [];
      for (const [index, file] of files.entries()) {
        assertFileSize(file, MAX_IMAGE_MEGABYTES);
        onProgress(index / files.length);
        const {url} = await uploadImage({
          file,
          onProgress: fraction => onProgress((index + fraction) / files.length),
        });
        urls.push(url);
        onUploaded([...urls]);
      }
    });

  return {pickAndUpload, progress, errorMessage};
}
