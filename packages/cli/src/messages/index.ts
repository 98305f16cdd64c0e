import type { Message } from '@blinkbench/engine/diagnostics';
import { ENGINE_MESSAGES } from '@blinkbench/engine/messages';
import { createInstance } from 'i18next';

const i18n = createInstance({
  resources: ENGINE_MESSAGES,
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
void i18n.init();

export function translateMessage({ messageKey, params }: Message, locale: keyof typeof ENGINE_MESSAGES = 'en'): string {
  return i18n.t(messageKey, { ...params, lng: locale });
}
