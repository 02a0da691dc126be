import {AccessibilityInfo} from 'react-native';
import {showMessage} from 'react-native-flash-message';
import {getErrorMessage} from './api';

/** Shows a short message at the top of the screen and announces it to screen readers. */
export function showNotice(message: string, type: 'success' | 'danger' = 'success'): void {
  showMessage({message, type, duration: type === 'danger' ? 6000 : 2500});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showError(error: unknown): void {
  showNotice(getErrorMessage(error), 'danger');
}
