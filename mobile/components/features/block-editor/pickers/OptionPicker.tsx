import { getSlot, getSlotDefinition, isLevelSlot, type Block, type Literal } from '@blinkbench/engine/blocks';
import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeSlotValue } from '../blocks/block-labels';
import { ChoiceCard } from './ChoiceCard';

interface OptionPickerProps {
  block: Block;
  slotName: string;
  options: Literal[];
  onSelect: (option: Literal) => void;
}

/** A few large choices, each with what it means: HIGH and LOW, true and false, or operators. */
export function OptionPicker({ block, slotName, options, onSelect }: OptionPickerProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const hasHints = !('group' in getSlotDefinition(block.type, slotName));
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const label = describeSlotValue(block, slotName, t, option);
        const hint =
          hasHints && t(`optionHints.${typeof option === 'boolean' && isLevelSlot(block, slotName) ? label : option}`);
        return (
          <ChoiceCard
            key={label}
            aria-label={hint ? `${label}, ${hint}` : label}
            isSelected={option === getSlot(block, slotName)}
            className="grow basis-[30%] items-center justify-center px-1 py-2.5"
            onPress={() => onSelect(option)}
          >
            <Text
              variant="mono"
              className={label.length > 5 ? 'text-center font-mono-bold text-body' : 'font-mono-bold text-lg'}
            >
              {label}
            </Text>
            {hint && (
              <Text variant="caption" className="text-center">
                {hint}
              </Text>
            )}
          </ChoiceCard>
        );
      })}
    </View>
  );
}
