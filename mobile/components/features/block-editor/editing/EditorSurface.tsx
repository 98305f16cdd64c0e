import { BLOCK_DEFINITIONS, createBlock, findBlockPath, shiftStatement } from '@blinkbench/engine/blocks';
import { useViewShortcuts } from '@blinkbench/mobile/src/hooks/useViewShortcuts';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BlockViewContext, useBlockViewStore, type BlockViewHandlers } from '../blocks/block-view.store';
import { BlockDrag } from '../drag/block-drag';
import { suppressBrowserGestures } from '../drag/browser-gestures';
import { DragOverlay } from '../drag/DragOverlay';
import type { RunningBlockSource } from '../program/follow-running-block';
import { INSERTION_ROW_KEY } from '../program/program-rows';
import { ProgramList } from '../program/ProgramList';
import { useProgramViewport } from '../program/useProgramViewport';
import type { BlockEditing } from './useBlockEditing';

interface EditorSurfaceProps {
  editing: BlockEditing;
  size: 'regular' | 'tray';
  /** Draws the blocks with no "Add block" rows between them. */
  areGapsHidden?: boolean;
  isInsertionPointShown: boolean;
  /** Called when the learner selects a gap (true) or anything else (false). */
  onInsertionRequest?: (isRequested: boolean) => void;
  errorBlockId?: string | null;
  breakpointBlockIds?: readonly string[];
  runningBlock?: RunningBlockSource;
  listFooter?: ReactNode;
  /** Beside the program. */
  sidebar?: ReactNode;
  /** The panels below the program. */
  children?: ReactNode;
}

function getFocusedRowKey(
  { program, activeSlot, selectedBlock }: BlockEditing,
  isInsertionPointShown: boolean,
): string | undefined {
  if (!activeSlot) return isInsertionPointShown ? INSERTION_ROW_KEY : selectedBlock?.id;
  return findBlockPath(program, activeSlot.blockId)
    .filter(({ type }) => BLOCK_DEFINITIONS[type].shape !== 'value')
    .pop()?.id;
}

/** Applies the shortcut for `key` to the selected block. Returns false if there is none. */
function applyShortcut({ program, selectedBlock, ...editing }: BlockEditing, key: string): boolean {
  if (!selectedBlock) return false;
  if (key === 'Delete' || key === 'Backspace') editing.deleteSelectedBlock();
  else if (key === 'ArrowUp') editing.commitProgram(shiftStatement(program, selectedBlock.id, 'up'));
  else if (key === 'ArrowDown') editing.commitProgram(shiftStatement(program, selectedBlock.id, 'down'));
  else return false;
  return true;
}

/** The editable program, with the layer on which blocks are dragged. */
export function EditorSurface({
  editing,
  size,
  areGapsHidden = false,
  isInsertionPointShown,
  onInsertionRequest,
  errorBlockId,
  breakpointBlockIds,
  runningBlock,
  listFooter,
  sidebar,
  children,
}: EditorSurfaceProps): ReactElement {
  const viewRef = useRef<View>(null);
  const viewport = useProgramViewport(size);
  const [drag] = useState(() => new BlockDrag(viewport));

  const selectBlock = (blockId: string | null): void => {
    editing.selectBlock(blockId);
    onInsertionRequest?.(false);
  };
  const handlers: BlockViewHandlers = {
    onPressBlock: (blockId) =>
      selectBlock(blockId === editing.selectedBlock?.id && !isInsertionPointShown ? null : blockId),
    onPressBackground: () => selectBlock(null),
    onPressSlot: editing.selectSlot,
    onPressGap: (point) => {
      editing.selectInsertionPoint(point);
      onInsertionRequest?.(true);
    },
    onAddRoot: (type) => editing.addBlock(createBlock(type)),
    onDrop: editing.dropBlock,
  };
  const store = useBlockViewStore({
    drag,
    handlers,
    selectedBlockId: editing.selectedBlock?.id,
    errorBlockId,
    breakpointBlockIds,
    activeSlot: editing.activeSlot,
    isPlacingValue: editing.pendingValue !== null,
  });
  useViewShortcuts(
    viewRef,
    (key) => applyShortcut(editing, key),
    () => selectBlock(null),
  );
  useEffect(() => {
    drag.attachEditorView(viewRef.current);
    return suppressBrowserGestures(viewRef.current, () => drag.isActive());
  }, [drag]);

  return (
    <BlockViewContext value={store}>
      <View ref={viewRef} collapsable={false} className="flex-1 overflow-hidden bg-canvas">
        <View className="flex-1 flex-row">
          <ProgramList
            program={editing.program}
            size={size}
            viewport={viewport}
            runningBlock={runningBlock}
            isEditable={!areGapsHidden}
            insertionPoint={isInsertionPointShown ? editing.insertionPoint : null}
            focusedRowKey={getFocusedRowKey(editing, isInsertionPointShown) ?? errorBlockId}
            footer={listFooter}
          />
          {sidebar}
        </View>
        {children}
        <DragOverlay drag={drag} size={size} />
      </View>
    </BlockViewContext>
  );
}
