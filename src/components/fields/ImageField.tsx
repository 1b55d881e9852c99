import {View} from 'react-native';
import {MAX_IMAGE_MEGABYTES} from '@hallkeep/contract';
import {useIsOffline} from '../../store/hooks';
import {useFormField} from '../../utils/forms/useFormField';
import {Button, Icon, StoredImage, Touchable} from '../common';
import {FieldFrame} from './FieldFrame';
import type {FieldProps} from './FieldFrame';
import {UploadWell} from './UploadWell';
import {useImageUpload} from './useImageUpload';

interface Props extends FieldProps {
  /** Above 1, the form value is an array of URLs. */
  maxCount?: number;
}

/** Holds the URL of an uploaded image, or null. Validate it with `imageUrlField`. */
export function ImageField({name, maxCount = 1, ...frame}: Props) {
  const {pickAndUpload, progress, errorMessage} = useImageUpload(batchUrls =>
    setUrls([...urls, ...batchUrls]),
  );
  const isOffline = useIsOffline();
  const isUploading = progress !== undefined;
  const {value, error, setValue} = useFormField<string | string[]>(
    name,
    isUploading ? 'Wait for the upload to finish.' : undefined,
  );
  const urls: string[] = [value ?? []].flat();
  const remainingCount = maxCount - urls.length;

  function setUrls(nextUrls: string[]) {
    setValue(maxCount > 1 ? nextUrls : (nextUrls[0] ?? null));
  }

  return (
    <FieldFrame {...frame} error={errorMessage ?? error}>
      <View className="gap-2">
        {urls.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {urls.map((url, index) => (
              <View key={url}>
                <StoredImage
                  url={url}
                  label={`Photo ${index + 1}`}
                  className="h-24 w-24 rounded-card"
                />
                <Touchable
                  aria-label={`Remove photo ${index + 1}`}
                  disabled={isUploading}
                  onPress={() => setUrls(urls.filter(other => other !== url))}
                  className="absolute right-0 top-0 h-11 w-11 items-end p-1">
                  <View className="rounded-full bg-white p-1">
                    <Icon name="close" size={16} />
                  </View>
                </Touchable>
              </View>
            ))}
          </View>
        )}
        {remainingCount > 0 && (
          <>
            <UploadWell
              icon="image-plus"
              title={maxCount > 1 ? 'Choose photos' : 'Choose a photo'}
              hint={`JPEG, PNG, WebP or GIF, up to ${MAX_IMAGE_MEGABYTES} MB`}
              progress={progress}
              onPress={() => pickAndUpload('library', remainingCount)}
            />
            <Button
              look="outline"
              icon="camera-outline"
              label="Take a photo"
              disabled={isOffline || isUploading}
              onPress={() => pickAndUpload('camera', 1)}
            />
          </>
        )}
      </View>
    </FieldFrame>
  );
}
