import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {
  ToastConfig,
  ToastConfigParams,
  ToastShowParams,
} from 'react-native-toast-message';
import type {Tone} from '../constants/theme';
import {Notice} from './common/Notice';
import type {IconName} from './common/Icon';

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

/** Mounted at the root and in each sheet, because a modal covers the root's toasts. */
export function ToastHost() {
  const visibleToast = useRef<ToastShowParams>(undefined);

  // When a sheet closes, its toast moves to the host underneath.
  useEffect(
    () => () => {
      if (visibleToast.current) {
        Toast.show(visibleToast.current);
      }
    },
    [],
  );

  return (
    <Toast
      config={config}
      topOffset={useSafeAreaInsets().top + 8}
      onShow={params => {
        visibleToast.current = params;
      }}
      onHide={() => {
        visibleToast.current = undefined;
      }}
    />
  );
}
