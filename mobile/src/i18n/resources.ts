import type { ContentLocale } from '@blinkbench/contracts/content';
import { ENGINE_MESSAGES } from '@blinkbench/engine/messages';

import * as englishMessages from './locales/en';
import * as spanishMessages from './locales/es';

export { CONTENT_LOCALES as LANGUAGES } from '@blinkbench/contracts/content';

/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES: Record<ContentLocale, string> = { en: 'English', es: 'Español' };

export const RESOURCES = {
  en: { ...ENGINE_MESSAGES.en, ...englishMessages },
  es: { ...ENGINE_MESSAGES.es, ...spanishMessages },
};
