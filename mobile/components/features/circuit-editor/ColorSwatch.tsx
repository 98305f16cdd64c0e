import { capitalizeText } from '@blinkbench/engine/utilities';
import { getToggleProps, SpringPressable } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ColorSwatchProps {
  colorName: string;
  fill: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({ colorName, fill, isSelected, onPress }: ColorSwatchProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  return (
    <SpringPressable
      aria-label={capitalizeText(t([`colors.${colorName}`, `circuit:colors.${colorName}`]))}
      {...getToggleProps(isSelected)}
      className={mergeClasses(
        'h-11 min-w-11 grow items-center justify-center rounded-full border-2',
        isSelected ? 'border-accent-deep bg-accent-tint' : 'border-inset bg-inset',
      )}
      onPress={() => {
        if (!isSelected) onPress();
      }}
    >
      <View className="h-6 w-6 rounded-full border border-track" style={{ backgroundColor: fill }} />
    </SpringPressable>
  );
}
