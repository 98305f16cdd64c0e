import { Button, Chip, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useIsShortLandscape } from '@blinkbench/mobile/src/hooks/useIsShortLandscape';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const DIGIT_ROWS = ['12345', '67890'];

interface NumberPresetsProps {
  presets: number[];
  onSelect: (value: number) => void;
}

export function NumberPresets({ presets, onSelect }: NumberPresetsProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  return (
    <View className="flex-row gap-1.5">
      {presets.map((preset) => (
        <Chip
          key={preset}
          isMono
          label={String(preset)}
          aria-label={t('number.preset', { value: preset })}
          className="flex-1 bg-accent-tint px-0"
          onPress={() => onSelect(preset)}
        />
      ))}
    </View>
  );
}

interface NumberKeysProps {
  onPressKey: (key: string) => void;
  onSubmit: () => void;
}

export function NumberKeys({ onPressKey, onSubmit }: NumberKeysProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const digitRows = useIsShortLandscape() ? [DIGIT_ROWS.join('')] : DIGIT_ROWS;
  const renderKey = (key: string, symbol = key): ReactElement => (
    <SpringPressable
      key={key}
      aria-label={symbol === key ? key : t(`number.${key}`)}
      className="h-11 flex-1 items-center justify-center rounded-panel bg-inset"
      onPress={() => onPressKey(key)}
    >
      <Text variant="mono" className="font-mono-bold text-lg">
        {symbol}
      </Text>
    </SpringPressable>
  );
  return (
    <>
      {digitRows.map((digits) => (
        <View key={digits} className="flex-row gap-1.5">
          {digits.split('').map((digit) => renderKey(digit))}
        </View>
      ))}
      <View className="flex-row gap-1.5">
        {renderKey('sign', '±')}
        {renderKey('point', '.')}
        <View className="grow-[3] basis-3">
          <Button size="sm" label={t('common:actions.done')} onPress={onSubmit} />
        </View>
      </View>
    </>
  );
}
