import {View} from 'react-native';
import {Icon, Text} from '../../src/components/common';
import type {Device} from '../../src/device/Device';

export const getCurrentLocation: Device['getCurrentLocation'] = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      error =>
        error.code === error.PERMISSION_DENIED ? resolve(null) : reject(error),
      {timeout: 10_000},
    ),
  );

/** The preview loads no map tiles. */
export function MapPin() {
  return (
    <View className="flex-1 items-center justify-center bg-lavender-20">
      <Icon name="map-marker" size={40} tone="purple" />
      <Text size={12} tone="muted">
        A phone shows a map here
      </Text>
    </View>
  );
}
