import { i18n } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { setStringAsync } from 'expo-clipboard';

/** Copies `source` to the clipboard, and reports the outcome in a toast. */
export async function copyCode(source: string): Promise<void> {
  const isCopied = await setStringAsync(source).catch(() => false);
  showToast({
    message: i18n.t(isCopied ? 'codeView:copied' : 'codeView:copyFailed'),
    tone: isCopied ? 'accent' : 'danger',
  });
}
