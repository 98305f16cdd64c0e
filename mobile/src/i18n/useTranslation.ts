import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { useSettingsStore } from '../stores/settings.store';
import { i18n } from './i18n';
import type { Language } from './resources';

interface Translation {
  t: TFunction;
  language: Language;
}

/**
 * Returns the translation function of the user's language. All messages are bundled, so this omits the loading state of
 * react-i18next's hook, which copies the i18next instance on every mount.
 */
export function useTranslation(namespace = 'common', keyPrefix?: string): Translation {
  const language = useSettingsStore((settings) => settings.language);
  return useMemo(
    () => ({ t: i18n.getFixedT(language, namespace, keyPrefix), language }),
    [language, namespace, keyPrefix],
  );
}
