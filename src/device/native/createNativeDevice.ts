import {Platform} from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getUniqueId} from 'react-native-device-info';
import type {Device} from '../Device';
import {AuthorizedImage} from './AuthorizedImage';
import {createCrashReports} from './createCrashReports';
import {createNetworkWatcher} from './createNetworkWatcher';
import {DatePicker} from './DatePicker';
import {getCurrentLocation} from './getCurrentLocation';
import {getDeviceName} from './getDeviceName';
import {Gradient} from './Gradient';
import {GradientText} from './GradientText';
import {keychain} from './keychain';
import {MapPin} from './MapPin';
import type {PhoneSettings} from './parseSettings';
import {PdfView} from './PdfView';
import {pickFile} from './pickFile';
import {pickImages} from './pickImages';
import {saveDownload} from './saveDownload';

export function createNativeDevice(settings: PhoneSettings): Device {
  const canShowMaps = Platform.OS === 'ios' || settings.hasGoogleMapsKey;
  return {
    crashReports: createCrashReports(settings.sentryDsn),
    deviceId: getUniqueId,
    getDeviceName,
    keychain,
    // The default instance excludes itself from iCloud backups.
    storage: AsyncStorage,
    watchNetwork: createNetworkWatcher(settings.apiUrl),
    pickFile,
    pickImages,
    getCurrentLocation,
    saveDownload,
    Gradient,
    GradientText,
    DatePicker,
    AuthorizedImage,
    PdfView,
    MapPin: canShowMaps ? MapPin : undefined,
  };
}
