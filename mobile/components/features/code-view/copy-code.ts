import { i18n } from '@blinkbench/mobile/src/i18n';
import { copyText } from '@blinkbench/mobile/src/lib/text-sharing';

export function copyCode(source: string): Promise<void> {
  return copyText(source, i18n.t('codeView:copied'), i18n.t('codeView:copyFailed'));
}
