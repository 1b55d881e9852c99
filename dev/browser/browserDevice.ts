import type {Device, Storage} from '../../src/device/Device';
import {AuthorizedImage} from './AuthorizedImage';
import {DatePicker} from './DatePicker';
import {pickFile, pickImages, saveDownload} from './files';
import {Gradient, GradientText} from './gradients';
import {MapPin, getCurrentLocation} from './location';
import {PdfView} from './PdfView';

const storage: Storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** What a browser can offer in place of the phone's own modules. */
export const browserDevice: Device = {
  deviceId: async () => 'Browser preview',
  getDeviceName: async () => 'Browser preview',
  storage,
  keychain: {
    read: () => storage.getItem('keychain'),
    write: secret => storage.setItem('keychain', secret),
    clear: () => storage.removeItem('keychain'),
  },
  crashReports: {
    setUser() {},
    noteFailedCall() {},
    capture: reportError.bind(window),
  },
  watchNetwork(onChange) {
    const stop = new AbortController();
    for (const event of ['online', 'offline']) {
      addEventListener(event, () => onChange(navigator.onLine), stop);
    }
    return () => stop.abort();
  },
  pickFile,
  pickImages,
  getCurrentLocation,
  saveDownload,
  Gradient,
  GradientText,
  DatePicker,
  AuthorizedImage,
  PdfView,
  MapPin,
};
