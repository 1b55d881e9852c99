import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = {success: 2500, info: 6000, error: 6000};

function showToast(type: keyof typeof DURATION_MS, message: string) {
  Toast.show({type, text1: message, visibilityTime: DURATION_MS[type]});
  // VoiceOver and TalkBack do not announce a view for its `alert` role.
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  done: (message: string) => showToast('success', message),
  notify: (message: string) => showToast('info', message),
  failed: (message: string) => showToast('error', message),
};
