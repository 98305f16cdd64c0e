import type { ContentLocale } from '@blinkbench/contracts/catalog';

export { CONTENT_LOCALES as LANGUAGES } from '@blinkbench/contracts/catalog';

/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES: Record<ContentLocale, string> = { en: 'English', es: 'Español' };
