import { AccessibilityInfo } from 'react-native';

import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'info' | 'warning' | 'danger';

interface ToastRequest {
  title: string;
  message?: string;
  tone?: ToastTone;
  onPress?: () => void;
}

const SUCCESS_DURATION_MS = 3000;
const DEFAULT_DURATION_MS = 6000;

export function presentToast({
  title,
  message,
  tone = 'success',
  onPress,
}: ToastRequest): void {
  Toast.show({
    type: tone,
    text1: title,
    text2: message,
    visibilityTime:
      tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title
  );
}
