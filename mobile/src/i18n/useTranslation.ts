import type { ContentLocale } from '@blinkbench/contracts/content';
import type { TFunction } from 'i18next';

import { useSettingsStore } from '../stores/settings.store';
import { i18n } from './i18n';

interface Translation {
  t: TFunction;
  language: ContentLocale;
}

const translationCache: Record<string, Translation> = {};

function getTranslation(language: ContentLocale, namespace: string, keyPrefix?: string): Translation {
  return (translationCache[`${language}:${namespace}:${keyPrefix}`] ??= {
    t: i18n.getFixedT(language, namespace, keyPrefix),
    language,
  });
}

/**
 * Returns the translation function of the user's language, with one identity for all callers that pass the same
 * arguments. All messages are bundled, so there is no loading state.
 */
export function useTranslation(namespace = 'common', keyPrefix?: string): Translation {
  const language = useSettingsStore((settings) => settings.language);
  return getTranslation(language, namespace, keyPrefix);
}
