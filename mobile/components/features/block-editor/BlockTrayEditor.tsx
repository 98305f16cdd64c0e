import { type BlockProgram, type BlockType } from '@blinkbench/engine/blocks';
import { useState, type ReactElement, type ReactNode } from 'react';

import { BlockActions } from './editing/BlockActions';
import { EditorSurface } from './editing/EditorSurface';
import { useBlockEditing, type ProgramChangeHandler } from './editing/useBlockEditing';
import { BlockTray } from './palette/BlockTray';
import { TraySlotPicker } from './pickers/TraySlotPicker';
import type { RunningBlockSource } from './program/follow-running-block';

interface BlockTrayEditorProps {
  /** Its statements are those of its `setup` block, which is not drawn. */
  program: BlockProgram;
  onChange: ProgramChangeHandler;
  /** The tray's statements in order, the values that slots offer, and `else` for an if / else block. */
  blockTypes: readonly BlockType[];
  maxStatementCount?: number;
  runningBlock?: RunningBlockSource;
  errorBlockId?: string | null;
  /** Clears the selection and hides the rows for adding blocks, so that more of the program is visible. */
  isRunShown?: boolean;
  /** Scrolls with the program, below its last block. */
  footer?: ReactNode;
}

/** The editor of the coding games: a compact program beside a tray in which one tap appends a block. */
export function BlockTrayEditor({
  runningBlock,
  errorBlockId,
  isRunShown = false,
  footer,
  ...editingOptions
}: BlockTrayEditorProps): ReactElement {
  const [selectedBlockId, onSelectBlock] = useState<string | null>(null);
  const editing = useBlockEditing({ ...editingOptions, selectedBlockId, onSelectBlock, defaultRootType: 'setup' });
  const { selectedBlock, activeSlot, activeSlotOwner } = editing;
  const [wasRunShown, setWasRunShown] = useState(isRunShown);
  if (isRunShown !== wasRunShown) {
    setWasRunShown(isRunShown);
    if (isRunShown) editing.selectBlock(null);
  }
  return (
    <EditorSurface
      editing={editing}
      size="tray"
      areGapsHidden={isRunShown}
      isInsertionPointShown={!isRunShown && !selectedBlock}
      errorBlockId={errorBlockId}
      runningBlock={runningBlock}
      listFooter={footer}
      sidebar={<BlockTray editing={editing} maxStatementCount={editingOptions.maxStatementCount} />}
    >
      {selectedBlock && <BlockActions editing={editing} block={selectedBlock} />}
      {activeSlot && activeSlotOwner && (
        <TraySlotPicker editing={editing} block={activeSlotOwner} slotName={activeSlot.slotName} />
      )}
    </EditorSurface>
  );
}
