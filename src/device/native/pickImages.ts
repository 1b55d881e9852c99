import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {ErrorCode, OptionsCommon} from 'react-native-image-picker';
import type {Device} from '../Device';

const options: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  // Makes iOS convert HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const errorMessages: Record<ErrorCode, string> = {
  camera_unavailable: 'No camera is available on this device.',
  permission: 'Allow Hallkeep to use the camera and photos in Settings.',
  others: 'The photo could not be opened. Try another.',
};

export const pickImages: Device['pickImages'] = async (origin, maxCount) => {
  const {errorCode, assets = []} = await (origin === 'camera'
    ? launchCamera(options)
    : launchImageLibrary({...options, selectionLimit: maxCount}));
  if (errorCode) {
    throw new Error(errorMessages[errorCode]);
  }
  // Android's fallback picker ignores `selectionLimit`.
  return assets.slice(0, maxCount).map(asset => ({
    uri: asset.uri!,
    name: asset.fileName ?? 'photo.jpg',
    type: asset.type ?? 'image/jpeg',
    size: asset.fileSize ?? null,
  }));
};
