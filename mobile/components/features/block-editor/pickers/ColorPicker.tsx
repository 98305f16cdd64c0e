import { Button, Slider, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeColor, NAMED_COLORS } from '../blocks/block-labels';
import { ColorSwatch } from '../blocks/SlotSwatch';
import { ChoiceCard } from './ChoiceCard';

const CHANNELS = ['red', 'green', 'blue'];

interface ColorPickerProps {
  color: string;
  /** Follows a slider. */
  onChange: (color: string) => void;
  onSelect: (color: string) => void;
}

export function ColorPicker({ color, onChange, onSelect }: ColorPickerProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const digitPairs = CHANNELS.map((_, index) => color.slice(1 + 2 * index, 3 + 2 * index));
  const changeLevel = (channelIndex: number, level: number): void =>
    onChange(
      `#${digitPairs.map((digits, index) => (index === channelIndex ? level.toString(16).padStart(2, '0') : digits)).join('')}`,
    );
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-1.5">
        {Object.keys(NAMED_COLORS).map((choice) => (
          <ChoiceCard
            key={choice}
            aria-label={describeColor(choice, t)}
            isSelected={choice === color}
            className="grow basis-[14%] items-center justify-center"
            onPress={() => onSelect(choice)}
          >
            <ColorSwatch color={choice} size={30} />
          </ChoiceCard>
        ))}
      </View>
      {CHANNELS.map((channel, index) => {
        const level = Number.parseInt(digitPairs[index], 16);
        return (
          <View key={channel} className="flex-row items-center gap-2">
            <Text variant="label" className="w-14">
              {t(`slots.${channel}`)}
            </Text>
            <View className="flex-1">
              <Slider
                label={t(`slots.${channel}`)}
                min={0}
                max={255}
                keyStep={15}
                value={level}
                onChange={(newLevel) => changeLevel(index, newLevel)}
              />
            </View>
            <Text variant="mono" className="w-9 text-right">
              {level}
            </Text>
          </View>
        );
      })}
      <Button size="sm" label={t('common:actions.done')} onPress={() => onSelect(color)} />
    </View>
  );
}
