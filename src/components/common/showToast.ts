import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { LabelledAction } from '../../types/labelledAction';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 7000;

let isLatestToastError = false;

export function showToast(message: string, actions: LabelledAction[] = []): void {
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = actions.length > 0 ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS;
  isLatestToastError = false;
  Toast.show({ type: 'success', text1: message, visibilityTime, props: { actions } });
}

export function showErrorToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  isLatestToastError = true;
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_VISIBILITY_MS });
}

export function hideToast(): void {
  Toast.hide();
}

/** Keeps an error visible: it may be the only notice of a change that was not saved. */
export function hideSuccessToast(): void {
  if (!isLatestToastError) {
    hideToast();
  }
}
