import { OptionSheet } from '@blinkbench/mobile/components/ui';
import { LANGUAGE_NAMES, LANGUAGES, useTranslation } from '@blinkbench/mobile/src/i18n';
import { updateSettings, useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import type { ReactElement } from 'react';

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

const THEME_OPTIONS = [
  { value: 'system', icon: 'smartphone' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;

interface SettingsSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LanguageSheet(sheetProps: SettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const value = useSettingsStore((settings) => settings.language);
  return (
    <OptionSheet
      {...sheetProps}
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={value}
      onChange={(language) => updateSettings({ language, languageSource: 'user' })}
    />
  );
}

export function ThemeSheet(sheetProps: SettingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const value = useSettingsStore((settings) => settings.theme);
  const options = THEME_OPTIONS.map((option) => ({ ...option, label: t(`settings.themes.${option.value}`) }));
  return (
    <OptionSheet
      {...sheetProps}
      title={t('settings.theme')}
      options={options}
      value={value}
      onChange={(theme) => updateSettings({ theme })}
    />
  );
}
