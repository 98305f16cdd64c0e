import { LanguageSheet } from '@blinkbench/mobile/components/features/settings';
import { AppLogo, Button, IconButton, Text } from '@blinkbench/mobile/components/ui';
import { LANGUAGE_NAMES, useTranslation } from '@blinkbench/mobile/src/i18n';
import { updateSettings, useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { useFontScale, useTheme } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation('welcome');
  const isDark = useTheme().scheme === 'dark';
  const isTextEnlarged = useFontScale() > 1;
  const language = useSettingsStore((settings) => settings.language);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <View className="flex-row items-center gap-2">
      <AppLogo />
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1} className="flex-1">
        {t('common:appName')}
      </Text>
      <Button
        variant="outline"
        size="sm"
        icon={isTextEnlarged ? undefined : 'globe'}
        className="px-3"
        label={LANGUAGE_NAMES[language]}
        onPress={() => setIsLanguageSheetOpen(true)}
      />
      <IconButton
        variant="outline"
        icon={isDark ? 'sun' : 'moon'}
        label={t(isDark ? 'useLightTheme' : 'useDarkTheme')}
        onPress={() => updateSettings({ theme: isDark ? 'light' : 'dark' })}
      />
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </View>
  );
}
