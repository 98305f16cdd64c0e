// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { ContentLocale } from '@blinkbench/contracts/content';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import { browserWindow } from '../lib/browser';
import { LANGUAGES } from './languages';
import * as englishMessages from './locales/en/first-screen';
import * as spanishMessages from './locales/es/first-screen';

/** Returns the first of the device's preferred languages that the app supports, or English. */
export function getDeviceLanguage(): ContentLocale {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => browserWindow?.document.documentElement.setAttribute('lang', language));

void i18n.init({
  resources: { en: { ...englishMessages }, es: { ...spanishMessages } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
