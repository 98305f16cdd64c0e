import { ENGINE_MESSAGES } from '@blinkbench/engine/messages';

import * as englishMessages from './locales/en';
import * as spanishMessages from './locales/es';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export const RESOURCES = {
  en: { ...ENGINE_MESSAGES.en, ...englishMessages },
  es: { ...ENGINE_MESSAGES.es, ...spanishMessages },
};
