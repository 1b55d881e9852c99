import Toast from 'react-native-toast-message';

export const toast = {
  done: (text1: string) =>
    Toast.show({type: 'success', text1, visibilityTime: 2500}),
  notify: (text1: string) =>
    Toast.show({type: 'info', text1, visibilityTime: 6000}),
  failed: (text1: string) =>
    Toast.show({type: 'error', text1, visibilityTime: 6000}),
};
