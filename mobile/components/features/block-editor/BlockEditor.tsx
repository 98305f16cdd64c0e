import { SKETCH_BLOCK_TYPES, type BlockCategory, type BlockProgram, type BlockType } from '@blinkbench/engine/blocks';
import type { Schematic } from '@blinkbench/engine/circuit';
import { EmptyState, Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement, type ReactNode } from 'react';

import { BlockPreview } from './blocks/BlockPreview';
import { BlockActions } from './editing/BlockActions';
import { EditorSurface } from './editing/EditorSurface';
import { useBlockEditing, type ProgramChangeHandler } from './editing/useBlockEditing';
import { BlockPalette } from './palette/BlockPalette';

interface BlockEditorProps {
  program: BlockProgram;
  onChange: ProgramChangeHandler;
  /** Tells the pin picker what is wired where, and gives new blocks their pins. */
  schematic?: Schematic;
  selectedBlockId: string | null;
  onSelectBlock: (blockId: string | null) => void;
  isPaletteOpen: boolean;
  onPaletteOpenChange: (isOpen: boolean) => void;
  errorBlockId?: string | null;
  allowedBlockTypes?: readonly BlockType[];
  /** Shown at the bottom while the editor has no panel of its own open. */
  panel?: ReactNode;
}

export function BlockEditor({
  isPaletteOpen,
  onPaletteOpenChange,
  errorBlockId,
  allowedBlockTypes = SKETCH_BLOCK_TYPES,
  panel,
  ...editingOptions
}: BlockEditorProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const editing = useBlockEditing({ ...editingOptions, blockTypes: allowedBlockTypes, defaultRootType: 'loop' });
  const [category, setCategory] = useState<BlockCategory>('pins');
  const [wasPaletteOpen, setWasPaletteOpen] = useState(isPaletteOpen);
  if (isPaletteOpen !== wasPaletteOpen) {
    setWasPaletteOpen(isPaletteOpen);
    editing.closePicker();
    if (!isPaletteOpen) editing.resetInsertionPoint();
  }

  function renderPanel(): ReactElement | undefined {
    if (editing.pendingValue) {
      return (
        <Panel
          title={t('palette.placeTitle')}
          subtitle={t('palette.placeMessage')}
          contentClassName="flex-row"
          onClose={editing.closePicker}
        >
          <BlockPreview block={editing.pendingValue} background="card" />
        </Panel>
      );
    }
    if (isPaletteOpen)
      return (
        <BlockPalette
          editing={editing}
          category={category}
          onSelectCategory={setCategory}
          onClose={() => onPaletteOpenChange(false)}
        />
      );
    return (
      editing.selectedBlock && (
        <BlockActions editing={editing} block={editing.selectedBlock} onOpenPalette={() => onPaletteOpenChange(true)} />
      )
    );
  }

  const isEmpty = editing.program.roots.length === 0 && !isPaletteOpen && !panel;
  return (
    <EditorSurface
      editing={editing}
      size="regular"
      isInsertionPointShown={isPaletteOpen}
      onInsertionRequest={onPaletteOpenChange}
      errorBlockId={errorBlockId}
      listFooter={
        isEmpty && (
          <EmptyState className="my-auto px-4" icon="layers" title={t('start.title')} message={t('start.message')} />
        )
      }
    >
      {renderPanel() ?? panel}
    </EditorSurface>
  );
}
