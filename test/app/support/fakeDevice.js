import {View} from 'react-native';

/** A `Device` in memory. Hand the same one to a second app to restart the phone. */
export function createFakeDevice() {
  const stored = new Map();
  let secret = null;
  return {
    stored,
    deviceId: async () => 'test-phone',
    getDeviceName: async () => 'Test phone',
    storage: {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => stored.set(key, value),
      removeItem: async key => stored.delete(key),
    },
    keychain: {
      read: async () => secret,
      write: async value => (secret = value),
      clear: async () => (secret = null),
    },
    crashReports: {
      setUser: jest.fn(),
      noteFailedCall: jest.fn(),
      capture: jest.fn(),
    },
    watchNetwork: () => () => {},
    pickFile: jest.fn(async () => null),
    pickImages: jest.fn(async () => []),
    getCurrentLocation: jest.fn(async () => null),
    saveDownload: jest.fn(async () => ({status: 200})),
    Gradient: () => null,
    GradientText: ({children}) => children,
    AuthorizedImage: props => <View testID="image" {...props} />,
    PdfView: props => <View testID="pdf view" {...props} />,
    MapPin: props => <View testID="map pin" {...props} />,
    DatePicker: props => <View testID="date picker" {...props} />,
  };
}
