import {
  assignBlockIds,
  BLOCK_DEFINITIONS,
  countStatements,
  deleteBlock,
  findBlock,
  getBodyEnd,
  getSlot,
  getSlotDefinition,
  insertRoot,
  moveStatement,
  setSlot,
  validateBlockProgram,
  type Block,
  type BlockProgram,
  type BlockType,
  type InsertionPoint,
  type SlotReference,
} from '@blinkbench/engine/blocks';
import { describeBoardPins, type Schematic } from '@blinkbench/engine/circuit';
import type { Message } from '@blinkbench/engine/diagnostics';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useState } from 'react';

import type { DropTarget } from '../blocks/block-view.store';
import type { SuggestionContext } from './block-suggestions';
import {
  addStatement,
  findSlotOwner,
  hasValueSlot,
  resolveInsertionPoint,
  type StatementAddition,
} from './editor-edits';
import { adaptValueToSlot, combineValueWithSlot } from './value-suggestions';

/** Each call is one undo step, except that consecutive calls with the same `mergeKey`, the keys of one entry, are one. */
export type ProgramChangeHandler = (program: BlockProgram, mergeKey?: string) => void;

interface BlockEditingOptions {
  program: BlockProgram;
  onChange: ProgramChangeHandler;
  selectedBlockId: string | null;
  onSelectBlock: (blockId: string | null) => void;
  blockTypes: readonly BlockType[];
  /** The root that a first statement creates. */
  defaultRootType: 'setup' | 'loop';
  schematic?: Schematic;
  maxStatementCount?: number;
}

export interface BlockEditing extends SuggestionContext {
  schematic?: Schematic;
  selectedBlock?: Block;
  /** The slot whose picker is open. */
  activeSlot?: SlotReference;
  activeSlotOwner?: Block;
  /** A value block that waits for the learner to tap a slot. */
  pendingValue: Block | null;
  /** Applies an edited program, or reports the limit that it exceeds. Returns whether it was applied. */
  commitProgram(program: BlockProgram, mergeKey?: string): boolean;
  selectBlock(blockId: string | null): void;
  /** Opens the slot's picker, or fills the slot with `pendingValue`. */
  selectSlot(slot: SlotReference): void;
  selectInsertionPoint(point: InsertionPoint | null): void;
  /** Closes the picker and drops `pendingValue`. */
  closePicker(): void;
  resetInsertionPoint(): void;
  addBlock(block: Block): void;
  dropBlock(block: Block, target: DropTarget): void;
  deleteSelectedBlock(): void;
}

function findLimitError(previous: BlockProgram, next: BlockProgram, maxStatementCount?: number): Message | null {
  const result = validateBlockProgram(next);
  if ('error' in result) return result.error;
  if (maxStatementCount === undefined) return null;
  const isOverLimit = countStatements(next) > Math.max(maxStatementCount, countStatements(previous));
  return isOverLimit ? { messageKey: 'blockEditor:tray.limitReached', params: { limit: maxStatementCount } } : null;
}

/** The state and commands that the editor with a sheet and the editor with a tray share. */
export function useBlockEditing(options: BlockEditingOptions): BlockEditing {
  const { program, onChange, selectedBlockId, onSelectBlock, blockTypes, schematic } = options;
  const { t } = useTranslation('blockEditor');
  const { formatMessage } = useFormatters();
  const [chosenPoint, setChosenPoint] = useState<InsertionPoint | null>(null);
  const [chosenSlot, setChosenSlot] = useState<SlotReference | null>(null);
  const [pendingValue, setPendingValue] = useState<Block | null>(null);
  const [lastAddition, setLastAddition] = useState<Omit<StatementAddition, 'nextPoint'> | null>(null);
  const boardPins = schematic ? describeBoardPins(schematic) : [];
  const insertionPoint = resolveInsertionPoint(program, selectedBlockId, chosenPoint);
  const slotOwner = findSlotOwner(program, chosenSlot);
  // Ids are reused, so a picker whose block was undone must not reopen on a later block.
  if (chosenSlot && !slotOwner) setChosenSlot(null);

  function commitProgram(next: BlockProgram, mergeKey?: string): boolean {
    if (next === program) return true;
    const error = findLimitError(program, next, options.maxStatementCount);
    if (error) showToast({ message: formatMessage(error), tone: 'warning' });
    else onChange(next, mergeKey);
    return !error;
  }

  function closePicker(): void {
    setChosenSlot(null);
    setPendingValue(null);
  }

  function selectBlock(blockId: string | null): void {
    closePicker();
    onSelectBlock(blockId);
  }

  /** Puts a value block from the palette into `slot`, and returns the resulting program. */
  function placeValue(slot: SlotReference, block: Block, adaptValue = adaptValueToSlot): BlockProgram {
    const owner = findSlotOwner(program, slot);
    if (!owner) return program;
    const definition = getSlotDefinition(owner.type, slot.slotName);
    const next = setSlot(program, slot, adaptValue(block, definition, getSlot(owner, slot.slotName), options));
    return commitProgram(next) ? next : program;
  }

  function selectSlot(slot: SlotReference): void {
    selectBlock(null);
    if (pendingValue) placeValue(slot, pendingValue);
    else setChosenSlot(slot);
  }

  function selectInsertionPoint(point: InsertionPoint | null): void {
    selectBlock(null);
    setChosenPoint(point);
  }

  function addValue(block: Block): void {
    const slot = lastAddition?.program === program ? lastAddition.valueSlot : null;
    if (slot) setLastAddition({ program: placeValue(slot, block, combineValueWithSlot), valueSlot: slot });
    else if (hasValueSlot(program)) setPendingValue(block);
    else showToast({ message: t('palette.noSlot') });
  }

  function addBlock(block: Block, point = insertionPoint): void {
    const { shape } = BLOCK_DEFINITIONS[block.type];
    if (shape === 'value') return addValue(block);
    if (shape === 'root') {
      const root = assignBlockIds(program, block);
      if (commitProgram(insertRoot(program, root))) selectInsertionPoint(getBodyEnd(root));
      return;
    }
    const addition = addStatement(program, point, block, options.defaultRootType);
    if (!commitProgram(addition.program)) return;
    selectInsertionPoint(addition.nextPoint);
    setLastAddition(addition);
  }

  function dropBlock(block: Block, target: DropTarget): void {
    if ('slot' in target) placeValue(target.slot, block);
    else if (block.id === '') addBlock(block, target.point);
    else if (target.point) commitProgram(moveStatement(program, block.id, target.point));
    // The list keeps the selection in view, and would scroll away from the drop.
    if (block.id !== selectedBlockId) selectBlock(null);
  }

  function deleteSelectedBlock(): void {
    if (selectedBlockId !== null) commitProgram(deleteBlock(program, selectedBlockId));
    selectBlock(null);
  }

  return {
    program,
    schematic,
    blockTypes,
    boardPins,
    insertionPoint,
    defaultNames: { variable: t('names.variable.suggestion'), function: t('names.function.suggestion') },
    defaultTexts: {
      ...Object.fromEntries(
        ['print', 'lcdShow', 'lcdPrint', 'oledText'].map((type) => [type, t('defaultTexts.print')]),
      ),
      join: t('defaultTexts.join'),
    },
    selectedBlock: selectedBlockId === null ? undefined : findBlock(program, selectedBlockId),
    activeSlot: chosenSlot ?? undefined,
    activeSlotOwner: slotOwner,
    pendingValue,
    commitProgram,
    selectBlock,
    selectSlot,
    selectInsertionPoint,
    closePicker,
    resetInsertionPoint: () => setChosenPoint(null),
    addBlock,
    dropBlock,
    deleteSelectedBlock,
  };
}
