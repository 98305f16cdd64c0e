import {
  acceptsValueBlock,
  ARGUMENT_SLOT_NAMES,
  deleteBlock,
  findParentSlot,
  getSlot,
  getSlotDefinition,
  isBlock,
  isLevelSlot,
  listNames,
  listParameters,
  replaceName,
  setSlot,
  type SlotDefinition,
  type SlotValue,
} from '@blinkbench/engine/blocks';
import { Button, IconButton, Panel, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useIsShortLandscape } from '@blinkbench/mobile/src/hooks/useIsShortLandscape';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useId, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { BlockEditing } from '../editing/useBlockEditing';
import { hasValueSuggestions } from '../editing/value-suggestions';
import { NameDialog } from './NameDialog';
import { PicturePicker } from './PicturePicker';
import { SlotEditor, type EntryMode, type SlotEditorProps } from './SlotEditor';

const LITERAL_MODES: Partial<Record<SlotDefinition['kind'], EntryMode[]>> = {
  number: ['number'],
  condition: ['boolean'],
  level: ['boolean'],
  color: ['color'],
  any: ['number', 'text', 'boolean'],
};

function getDefaultMode(slot: SlotDefinition, value: SlotValue, modes: EntryMode[]): EntryMode {
  const valueMode = typeof value === 'string' ? 'text' : typeof value;
  const preferredMode = isBlock(value) || slot.kind === 'condition' ? 'block' : valueMode;
  return modes.find((mode) => mode === preferredMode) ?? modes[0];
}

function SlotPanel({ editing, block, slotName }: SlotEditorProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { program, commitProgram, closePicker } = editing;
  const slot = getSlotDefinition(block.type, slotName);
  const value = getSlot(block, slotName);
  const literalModes = LITERAL_MODES[slot.kind] ?? ['fixed'];
  const modes: EntryMode[] =
    acceptsValueBlock(slot) && hasValueSuggestions(editing, slot) ? [...literalModes, 'block'] : literalModes;
  const [chosenMode, setChosenMode] = useState<EntryMode | null>(null);
  const mode = chosenMode ?? getDefaultMode(slot, value, modes);
  const mergeKey = useId();
  const isShortLandscape = useIsShortLandscape();

  if (slot.kind === 'picture') {
    const changePicture = (picture: string): boolean =>
      commitProgram(setSlot(program, { blockId: block.id, slotName }, picture), mergeKey);
    return <PicturePicker picture={String(value)} onChange={changePicture} onClose={closePicker} />;
  }
  if (block.type === 'function' && slot.kind === 'function') {
    const name = String(value);
    return (
      <NameDialog
        existingNames={listNames(program, 'function')}
        kind="function"
        currentName={name}
        onSubmit={(newName) => commitProgram(replaceName(program, 'function', name, newName))}
        onClose={closePicker}
      />
    );
  }

  const calledRoot = slot.isOptional
    ? program.roots.find(({ slots }) => slots?.function === block.slots?.function)
    : undefined;
  const parameterName = calledRoot && listParameters(calledRoot)[ARGUMENT_SLOT_NAMES.indexOf(slotName)];
  const title = parameterName ?? (slotName === 'pin' ? t('pins.title') : t(`slots.${slotName}`));
  const parentSlot = findParentSlot(program, block.id);
  const getModeLabel = (candidate: EntryMode): string =>
    t(`picker.tabs.${candidate === 'boolean' && isLevelSlot(block, slotName) ? 'level' : candidate}`);
  const modeTabs = modes.length > 1 && mode !== 'fixed' && (
    <SegmentedTabs
      className={isShortLandscape ? 'w-1/2' : 'mx-4'}
      options={modes.map((candidate) => ({ value: candidate, label: getModeLabel(candidate) }))}
      value={mode}
      onChange={setChosenMode}
    />
  );

  return (
    <Panel
      role="region"
      aria-label={t('picker.title')}
      title={title}
      onClose={closePicker}
      className={mode === 'block' ? 'max-h-[64%]' : 'max-h-[85%]'}
      contentClassName="px-0 pb-0"
      trailing={
        <>
          {isShortLandscape && modeTabs}
          {isBlock(value) && (
            <IconButton
              variant="dangerTint"
              icon="trash-2"
              label={t('picker.removeBlock')}
              onPress={() => {
                commitProgram(deleteBlock(program, value.id));
                closePicker();
              }}
            />
          )}
        </>
      }
    >
      {!isShortLandscape && modeTabs}
      <ScrollView key={mode} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-1.5 px-4 pb-3">
        <SlotEditor editing={editing} block={block} slotName={slotName} mode={mode} />
        {modes.length > 1 && mode === 'fixed' && (
          <Button variant="link" size="sm" label={t('pins.compute')} onPress={() => setChosenMode('block')} />
        )}
        {parentSlot && slot.kind === 'option' && (
          <Button
            variant="link"
            size="sm"
            label={t('picker.replaceBlock')}
            onPress={() => editing.selectSlot(parentSlot)}
          />
        )}
      </ScrollView>
    </Panel>
  );
}

/** The panel that a tapped slot opens. */
export function SlotPicker({ editing }: { editing: BlockEditing }): ReactElement | null {
  const { activeSlot, activeSlotOwner: block } = editing;
  if (!activeSlot || !block) return null;
  const { slotName } = activeSlot;
  return <SlotPanel key={`${block.id}:${slotName}`} editing={editing} block={block} slotName={slotName} />;
}
