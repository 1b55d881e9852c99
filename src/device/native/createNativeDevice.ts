import AsyncStorage from '@react-native-async-storage/async-storage';
import {getUniqueId} from 'react-native-device-info';
import type {Device} from '../Device';
import {createCrashReports} from './createCrashReports';
import {createNetworkWatcher} from './createNetworkWatcher';
import {DatePicker} from './DatePicker';
import {Gradient} from './Gradient';
import {GradientText} from './GradientText';
import {keychain} from './keychain';
import type {PhoneSettings} from './parseSettings';
import {pickFile} from './pickFile';
import {saveDownload} from './saveDownload';

export function createNativeDevice(settings: PhoneSettings): Device {
  return {
    crashReports: createCrashReports(settings.sentryDsn),
    deviceId: getUniqueId,
    keychain,
    // The default instance excludes itself from iCloud backups.
    storage: AsyncStorage,
    watchNetwork: createNetworkWatcher(settings.apiUrl),
    pickFile,
    saveDownload,
    Gradient,
    GradientText,
    DatePicker,
  };
}
