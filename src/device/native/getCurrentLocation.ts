import Geolocation from '@react-native-community/geolocation';
import type {Coordinates, Device} from '../Device';

const PERMISSION_DENIED = 1;

const requestLocation = (enableHighAccuracy: boolean) =>
  new Promise<Coordinates | null>((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code, message}) =>
        code === PERMISSION_DENIED ? resolve(null) : reject(new Error(message)),
      {enableHighAccuracy, timeout: 10_000, maximumAge: 30_000},
    ),
  );

export const getCurrentLocation: Device['getCurrentLocation'] = () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  // GPS fails indoors, and on Android when only approximate location is granted.
  return requestLocation(true).catch(() => requestLocation(false));
};
