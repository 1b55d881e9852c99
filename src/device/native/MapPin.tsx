import {StyleSheet} from 'react-native';
import MapView, {Marker} from 'react-native-maps';
import {palette} from '@hallkeep/contract';
import type {Coordinates} from '../Device';

// About 300 metres.
const SPAN_DEGREES = 0.003;

export function MapPin({lat: latitude, lng: longitude}: Coordinates) {
  return (
    <MapView
      liteMode
      toolbarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
      region={{
        latitude,
        longitude,
        latitudeDelta: SPAN_DEGREES,
        longitudeDelta: SPAN_DEGREES,
      }}>
      <Marker coordinate={{latitude, longitude}} pinColor={palette.purple} />
    </MapView>
  );
}
