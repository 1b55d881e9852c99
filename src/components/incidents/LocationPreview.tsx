import {View} from 'react-native';
import type {Coordinates} from '../../device/Device';
import {useDevice} from '../../providers/deviceContext';
import {Facts} from '../common';

/** The coordinates, under a view-only map where the build can show one. */
export function LocationPreview({lat, lng}: Coordinates) {
  const {MapPin} = useDevice();
  return (
    <View className="gap-2">
      {MapPin && (
        <View
          accessible
          role="img"
          aria-label="Map of the location"
          className="pointer-events-none h-40 overflow-hidden rounded-input">
          <MapPin lat={lat} lng={lng} />
        </View>
      )}
      <Facts of={{Coordinates: `${lat.toFixed(5)}, ${lng.toFixed(5)}`}} />
    </View>
  );
}
