import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorCode } from '@/app/services/app-error';
import { i18n } from '@/locales/i18n';

function showToast(type: 'success' | 'info' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 2500 : 5000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function showInfoToast(message: string): void {
  showToast('info', message);
}

export function showErrorToast(error: unknown): void {
  showToast('error', i18n.t(`errors.${getErrorCode(error)}`));
}
