import {View} from 'react-native';
import MaskedView from '@react-native-masked-view/masked-view';
import type {GradientTextProps} from '../Device';
import {Gradient} from './Gradient';

/** The copy of `children` under the gradient sets the size and is what screen readers announce. */
export function GradientText({colors, children}: GradientTextProps) {
  return (
    <MaskedView maskElement={<View aria-hidden>{children}</View>}>
      {children}
      <Gradient colors={colors} />
    </MaskedView>
  );
}
