import type { SerialLine } from '@blinkbench/engine/simulation';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { copyText } from '@blinkbench/mobile/src/lib/text-sharing';

export function copySerialLog(lines: readonly SerialLine[]): void {
  void copyText(lines.map(({ text }) => text).join('\n'), i18n.t('run:serial.copied'));
}
