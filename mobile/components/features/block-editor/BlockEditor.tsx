import { listSketchBlockTypes, type BlockProgram } from '@blinkbench/engine/blocks';
import type { Schematic } from '@blinkbench/engine/circuit';
import { EmptyState, Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BlockPreview } from './blocks/BlockPreview';
import { BlockActions } from './editing/BlockActions';
import { EditorSurface } from './editing/EditorSurface';
import { useBlockEditing, type ProgramChangeHandler } from './editing/useBlockEditing';
import { BlockPalette } from './palette/BlockPalette';
import { SlotPicker } from './pickers/SlotPicker';

/** In a shorter window, the illustration would push the empty program's explanation out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

interface BlockEditorProps {
  program: BlockProgram;
  onChange: ProgramChangeHandler;
  /** Supplies the wiring for the pin picker, and for the initial pins of new blocks. */
  schematic?: Schematic;
  /** True while the host keeps the editor mounted but hidden. */
  isHidden?: boolean;
  selectedBlockId: string | null;
  onSelectBlock: (blockId: string | null) => void;
  isPaletteOpen: boolean;
  onPaletteOpenChange: (isOpen: boolean) => void;
  /** Reports whether the palette or a slot picker is open. Keep its identity stable. */
  onSheetOpenChange?: (isOpen: boolean) => void;
  errorBlockId?: string | null;
  breakpointBlockIds?: readonly string[];
  onToggleBreakpoint?: (blockId: string) => void;
  /** Shown at the bottom while the editor has no panel of its own open. */
  panel?: ReactNode;
  /** Shown above `panel` while the program has no blocks. */
  emptyProgramAction?: ReactNode;
}

export function BlockEditor({
  isHidden = false,
  isPaletteOpen,
  onPaletteOpenChange,
  onSheetOpenChange,
  errorBlockId,
  breakpointBlockIds,
  onToggleBreakpoint,
  panel,
  emptyProgramAction,
  ...editingOptions
}: BlockEditorProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const editing = useBlockEditing({
    ...editingOptions,
    blockTypes: listSketchBlockTypes(editingOptions.schematic?.components),
    defaultRootType: 'loop',
  });
  const [wasPaletteOpen, setWasPaletteOpen] = useState(isPaletteOpen);
  if (isPaletteOpen !== wasPaletteOpen) {
    setWasPaletteOpen(isPaletteOpen);
    editing.closePicker();
    if (!isPaletteOpen) editing.resetInsertionPoint();
  }
  if (isHidden && (editing.activeSlot || editing.pendingValue)) editing.closePicker();

  const hasBlocks = editing.program.roots.length > 0;
  const isSheetOpen = !isHidden && (isPaletteOpen || Boolean(editing.activeSlot));
  useEffect(() => onSheetOpenChange?.(isSheetOpen), [onSheetOpenChange, isSheetOpen]);

  function renderPanel(): ReactNode {
    if (editing.pendingValue) {
      return (
        <Panel
          title={t('palette.placeTitle')}
          subtitle={t('palette.placeMessage')}
          contentClassName="flex-row"
          onClose={editing.closePicker}
        >
          <View className="shrink">
            <BlockPreview block={editing.pendingValue} background="card" />
          </View>
        </Panel>
      );
    }
    if (isSheetOpen) return null;
    if (!editing.selectedBlock) {
      return (
        <>
          {!hasBlocks && emptyProgramAction}
          {panel}
        </>
      );
    }
    return (
      <BlockActions
        editing={editing}
        block={editing.selectedBlock}
        hasBreakpoint={breakpointBlockIds?.includes(editing.selectedBlock.id)}
        onToggleBreakpoint={onToggleBreakpoint}
        onOpenPalette={() => onPaletteOpenChange(true)}
      />
    );
  }

  const isPaletteShown = isPaletteOpen && !isHidden && !editing.activeSlot && !editing.pendingValue;
  const isEmpty = !hasBlocks && !isPaletteOpen && !panel;
  return (
    <EditorSurface
      editing={editing}
      size="regular"
      isInsertionPointShown={isPaletteOpen}
      onInsertionRequest={onPaletteOpenChange}
      errorBlockId={errorBlockId}
      breakpointBlockIds={breakpointBlockIds}
      listFooter={
        isEmpty && (
          <EmptyState
            minHeightForIllustration={MIN_HEIGHT_FOR_ILLUSTRATION}
            className="my-auto px-4"
            icon="layers"
            title={t('start.title')}
            message={t('start.message')}
          />
        )
      }
    >
      {renderPanel()}
      <SlotPicker editing={editing} />
      {isPaletteShown && <BlockPalette editing={editing} onClose={() => onPaletteOpenChange(false)} />}
    </EditorSurface>
  );
}
