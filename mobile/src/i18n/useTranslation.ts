import type { ContentLocale } from '@blinkbench/contracts/content';
import type { TFunction, TOptions } from 'i18next';

import { useSettingsStore } from '../stores/settings.store';
import { i18n } from './i18n';

interface Translation {
  t: TFunction;
  language: ContentLocale;
}

const translationCache: Record<string, Translation> = {};

/** i18next parses and resolves the key on every call, although a text without options never changes. */
function cachePlainTexts(t: TFunction): TFunction {
  const textByKey: Record<string, string> = Object.create(null);
  const translate = (key: string, options?: TOptions): string =>
    options ? t(key, options) : (textByKey[key] ??= t(key));
  return Object.assign(translate, t);
}

function getTranslation(language: ContentLocale, namespace: string, keyPrefix?: string): Translation {
  return (translationCache[`${language}:${namespace}:${keyPrefix}`] ??= {
    t: cachePlainTexts(i18n.getFixedT(language, namespace, keyPrefix)),
    language,
  });
}

/**
 * Returns the translation function of the user's language, with one identity for all callers that pass the same
 * arguments. Messages load with their screens, so there is no loading state.
 */
export function useTranslation(namespace = 'common', keyPrefix?: string): Translation {
  const language = useSettingsStore((settings) => settings.language);
  return getTranslation(language, namespace, keyPrefix);
}
