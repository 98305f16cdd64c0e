import { Icon, IconButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-line bg-inset pl-4 web:focus-within:border-accent-deep">
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        className="min-h-11 min-w-0 flex-1 py-0 font-medium text-[16px] text-ink web:outline-none"
        value={value}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton variant="ghost" icon="x-circle" label={t('palette.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
