import { setSlot, type SlotValue } from '@blinkbench/engine/blocks';
import { listSlotChoices } from '@blinkbench/engine/robot';
import { Panel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { describeSlotValue } from '../blocks/block-labels';
import { ChoiceCard } from './ChoiceCard';
import type { SlotEditorProps } from './SlotEditor';

/** A game's picker, which is low enough to leave the board in view: one tap sets a count or a whole condition. */
export function TraySlotPicker({ editing, block, slotName }: SlotEditorProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const isCondition = slotName === 'condition';

  function selectValue(value: SlotValue): void {
    editing.commitProgram(setSlot(editing.program, { blockId: block.id, slotName }, value));
    editing.closePicker();
  }

  return (
    <Panel
      role="region"
      aria-label={t('picker.title')}
      title={t(`slots.${slotName}`)}
      className="max-h-[80%]"
      onClose={editing.closePicker}
    >
      <ScrollView contentContainerClassName="flex-row flex-wrap gap-1.5">
        {listSlotChoices(slotName, editing.blockTypes).map((value) => {
          const label = describeSlotValue(block, slotName, t, value);
          return (
            <ChoiceCard
              key={label}
              isSelected={label === describeSlotValue(block, slotName, t)}
              className={`grow items-center justify-center px-1 ${isCondition ? 'basis-[45%]' : 'basis-[17%]'}`}
              onPress={() => selectValue(value)}
            >
              <Text variant="label" className="text-center">
                {label}
              </Text>
            </ChoiceCard>
          );
        })}
      </ScrollView>
    </Panel>
  );
}
