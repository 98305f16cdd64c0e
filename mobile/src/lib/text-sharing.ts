import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { i18n } from '../i18n';
import { showToast } from '../stores/toast.store';
import { browserWindow } from './browser';

export const CAN_SHARE_TEXT = !browserWindow || 'share' in browserWindow.navigator;

export function shareText(title: string, message: string): void {
  // A browser rejects when the user dismisses its share sheet.
  void Promise.allSettled([Share.share({ title, message })]);
}

/** Copies `text` to the clipboard, and reports the outcome in a toast. */
export async function copyText(
  text: string,
  successMessage: string,
  failureMessage: string = i18n.t('common:errors.notCopied'),
): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? { tone: 'accent', message: successMessage } : { tone: 'danger', message: failureMessage });
}
