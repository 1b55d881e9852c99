import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig, ToastConfigParams} from 'react-native-toast-message';
import type {Tone} from '../constants/theme';
import {Notice} from './common';
import type {IconName} from './common';

// Narrow enough to leave the header's own buttons free.
const toastIn =
  (tone: Tone, icon?: IconName) =>
  ({text1 = '', isVisible}: ToastConfigParams<unknown>) =>
    isVisible && (
      <View className="w-[72%] max-w-md rounded-input bg-white shadow-card">
        <Notice tone={tone} icon={icon} message={text1} />
      </View>
    );

const config: ToastConfig = {
  success: toastIn('green', 'check-circle-outline'),
  info: toastIn('purple', 'bell-outline'),
  error: toastIn('red'),
};

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 8} />;
}
