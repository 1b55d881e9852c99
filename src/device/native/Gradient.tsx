import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../Device';

export function Gradient({colors, diagonal}: GradientProps) {
  return (
    <LinearGradient
      colors={colors}
      start={{x: 0, y: 0}}
      end={{x: 1, y: diagonal ? 1 : 0}}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
