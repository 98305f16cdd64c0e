import { ENGINE_MESSAGES } from '@blinkbench/engine/messages';

import * as englishMessages from './locales/en';
import * as spanishMessages from './locales/es';

/** Every message. The first screen must not import this module. */
export const RESOURCES = {
  en: { ...ENGINE_MESSAGES.en, ...englishMessages },
  es: { ...ENGINE_MESSAGES.es, ...spanishMessages },
};
