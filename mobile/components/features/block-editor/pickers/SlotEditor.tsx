import {
  addVariable,
  getSlot,
  getSlotDefinition,
  MAX_TEXT_LENGTH,
  setSlot,
  type Block,
  type BlockProgram,
  type SlotValue,
} from '@blinkbench/engine/blocks';
import { Button, TextField } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { listValueSuggestions } from '../editing/value-suggestions';
import type { BlockEditing } from '../editing/useBlockEditing';
import { BlockOffer } from '../palette/BlockOffer';
import { NameDialog } from './NameDialog';
import { NameList } from './NameList';
import { NumberPad } from './NumberPad';
import { OptionPicker } from './OptionPicker';
import { PinPicker } from './PinPicker';

/** What a slot is being filled with. `fixed` is the slot's own list: pins, options or names. */
export type EntryMode = 'fixed' | 'number' | 'text' | 'boolean' | 'block';

export interface SlotEditorProps {
  editing: BlockEditing;
  block: Block;
  slotName: string;
}

export function SlotEditor({ editing, block, slotName, mode }: SlotEditorProps & { mode: EntryMode }): ReactElement {
  const { t } = useTranslation('blockEditor');
  const mergeKey = useId();
  const [isNamingVariable, setIsNamingVariable] = useState(false);
  const slot = getSlotDefinition(block.type, slotName);
  const value = getSlot(block, slotName);

  function changeValue(newValue: SlotValue, program?: BlockProgram): boolean {
    return editing.commitProgram(
      setSlot(program ?? editing.program, { blockId: block.id, slotName }, newValue),
      mergeKey,
    );
  }

  function selectValue(newValue: SlotValue, program?: BlockProgram): void {
    if (changeValue(newValue, program)) editing.closePicker();
  }

  if (mode === 'block') {
    return (
      <View>
        {listValueSuggestions(editing, slot, value).map((suggestion, index) => (
          <BlockOffer key={index} block={suggestion} onPress={() => selectValue(suggestion)} />
        ))}
      </View>
    );
  }
  switch (slot.kind) {
    case 'pin':
      return <PinPicker editing={editing} role={slot.role} value={value} onSelect={selectValue} />;
    case 'option':
      return <OptionPicker block={block} slotName={slotName} options={slot.options} onSelect={selectValue} />;
    case 'variable':
    case 'function':
      return (
        <View className="gap-1">
          <NameList editing={editing} kind={slot.kind} selectedName={String(value)} onSelect={selectValue} />
          {slot.kind === 'variable' && (
            <Button
              variant="tint"
              size="sm"
              icon="plus"
              label={t('names.variable.new')}
              onPress={() => setIsNamingVariable(true)}
            />
          )}
          {isNamingVariable && (
            <NameDialog
              program={editing.program}
              kind="variable"
              onSubmit={(name) => selectValue(name, addVariable(editing.program, name))}
              onClose={() => setIsNamingVariable(false)}
            />
          )}
        </View>
      );
  }
  if (mode === 'boolean') {
    return <OptionPicker block={block} slotName={slotName} options={[true, false]} onSelect={selectValue} />;
  }
  if (mode === 'number') {
    return (
      <NumberPad
        label={t(`slots.${slotName}`)}
        initialValue={typeof value === 'number' ? value : null}
        isShown={editing.activeSlot !== undefined}
        presets={slot.presets}
        onChange={changeValue}
        onDone={selectValue}
      />
    );
  }
  // Each key applies at once, so Done only closes the picker, and a slot in which nothing was typed keeps its value.
  const text = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
  return (
    <View className="flex-row items-end gap-2">
      <TextField
        label={t('picker.tabs.text')}
        className="flex-1"
        isMono
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(newText) => changeValue(newText)}
        onSubmitEditing={editing.closePicker}
      />
      <Button size="lg" className="px-5" label={t('common:actions.done')} onPress={editing.closePicker} />
    </View>
  );
}
