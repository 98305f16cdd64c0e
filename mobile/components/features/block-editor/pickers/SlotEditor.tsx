import {
  addName,
  getSlot,
  getSlotDefinition,
  listNames,
  MAX_TEXT_LENGTH,
  setSlot,
  type Block,
  type BlockProgram,
  type SlotValue,
} from '@blinkbench/engine/blocks';
import { Button, TextField } from '@blinkbench/mobile/components/ui';
import { useMountedCount } from '@blinkbench/mobile/src/hooks/useMountedCount';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { listValueSuggestions } from '../editing/value-suggestions';
import type { BlockEditing } from '../editing/useBlockEditing';
import { PaletteItem } from '../palette/PaletteItem';
import { ColorPicker } from './ColorPicker';
import { NameDialog } from './NameDialog';
import { NameList } from './NameList';
import { NumberPad } from './NumberPad';
import { OptionPicker } from './OptionPicker';
import { ParameterEditor } from './ParameterEditor';
import { PartPicker } from './PartPicker';
import { PinPicker } from './PinPicker';

/** More than the picker shows, so that it opens at its full height. */
const VALUE_COUNT_PER_FRAME = 8;

/** What a slot is being filled with. `fixed` is the slot's own list: pins, options or names. */
export type EntryMode = 'fixed' | 'number' | 'text' | 'boolean' | 'color' | 'block';

export interface SlotEditorProps {
  editing: BlockEditing;
  block: Block;
  slotName: string;
}

function ValueBlockList({ blocks, onSelect }: { blocks: Block[]; onSelect: (block: Block) => void }): ReactElement {
  const mountedCount = useMountedCount(blocks.length, VALUE_COUNT_PER_FRAME);
  return (
    <View>
      {blocks.slice(0, mountedCount).map((block, index) => (
        <PaletteItem key={index} block={block} onPress={() => onSelect(block)} />
      ))}
    </View>
  );
}

export function SlotEditor({ editing, block, slotName, mode }: SlotEditorProps & { mode: EntryMode }): ReactElement {
  const { t } = useTranslation('blockEditor');
  const mergeKey = useId();
  const [isNaming, setIsNaming] = useState(false);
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
    return <ValueBlockList blocks={listValueSuggestions(editing, slot, value)} onSelect={selectValue} />;
  }
  if (block.type === 'function') return <ParameterEditor editing={editing} root={block} name={String(value)} />;
  switch (slot.kind) {
    case 'part':
      return <PartPicker block={block} schematic={editing.schematic} onSelect={selectValue} />;
    case 'color':
      return (
        <ColorPicker
          color={String(typeof value === 'string' ? value : slot.defaultValue)}
          onChange={changeValue}
          onSelect={selectValue}
        />
      );
    case 'pin':
      return <PinPicker editing={editing} role={slot.role} value={value} onSelect={selectValue} />;
    case 'option':
      return <OptionPicker block={block} slotName={slotName} options={slot.options} onSelect={selectValue} />;
    case 'variable':
    case 'list':
    case 'function':
      return (
        <View className="gap-1">
          <NameList editing={editing} kind={slot.kind} selectedName={String(value)} onSelect={selectValue} />
          {slot.kind !== 'function' && (
            <Button
              variant="tint"
              size="sm"
              icon="plus"
              label={t(`names.${slot.kind}.new`)}
              onPress={() => setIsNaming(true)}
            />
          )}
          {isNaming && (
            <NameDialog
              kind={slot.kind}
              existingNames={listNames(editing.program, slot.kind)}
              onSubmit={(name) => selectValue(name, addName(editing.program, slot.kind, name))}
              onClose={() => setIsNaming(false)}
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
        presets={'presets' in slot ? slot.presets : undefined}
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
