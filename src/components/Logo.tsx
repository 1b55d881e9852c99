import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {palette} from '@hallkeep/contract';
import {LOGO_PATH} from '../constants/logo';
import {gradients} from '../constants/theme';
import {useDevice} from '../providers/deviceContext';

export function Logo() {
  const {Gradient} = useDevice();
  return (
    <View aria-hidden className="overflow-hidden rounded-[20px]">
      <Gradient diagonal colors={gradients.decoration} />
      <View>
        <Svg width={72} height={72}>
          <Path d={LOGO_PATH} fill={palette.white} fillRule="evenodd" />
        </Svg>
      </View>
    </View>
  );
}
