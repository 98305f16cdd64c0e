import { listBlockParts, type Block } from '@blinkbench/engine/blocks';
import type { Schematic } from '@blinkbench/engine/circuit';
import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeBlockPart } from '../blocks/block-parts';
import { ChoiceCard } from './ChoiceCard';

interface PartPickerProps {
  block: Block;
  schematic?: Schematic;
  onSelect: (partId: string) => void;
}

export function PartPicker({ block, schematic, onSelect }: PartPickerProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const parts = listBlockParts(block.type, schematic?.components);
  if (parts.length === 0) return <Text>{t('parts.none', { name: describeBlockPart(block, '', t) })}</Text>;
  return (
    <View className="gap-1.5">
      {parts.map(({ id, type, props }) => (
        <ChoiceCard
          key={id}
          isSelected={id === block.slots?.part}
          className="flex-row items-center gap-3 px-3 py-1"
          onPress={() => onSelect(id)}
        >
          <PartIcon type={type} props={props} width={56} height={40} />
          <Text variant="subheading" className="flex-1">
            {describeBlockPart(block, id, t, schematic)}
          </Text>
        </ChoiceCard>
      ))}
    </View>
  );
}
