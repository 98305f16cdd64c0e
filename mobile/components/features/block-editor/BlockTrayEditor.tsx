import { countStatements, type BlockProgram, type BlockType } from '@blinkbench/engine/blocks';
import { Text } from '@blinkbench/mobile/components/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RunningBlockSource } from './blocks/block-view.store';
import { BlockActions } from './editing/BlockActions';
import { EditorSurface } from './editing/EditorSurface';
import { useBlockEditing, type ProgramChangeHandler } from './editing/useBlockEditing';
import { BlockTray } from './palette/BlockTray';

interface BlockTrayEditorProps {
  /** Its statements are those of its `setup` block, which is not drawn. */
  program: BlockProgram;
  onChange: ProgramChangeHandler;
  /** The tray's statements in order, the values that slots offer, and `else` for an if / else block. */
  blockTypes: readonly BlockType[];
  maxStatementCount?: number;
  runningBlock?: RunningBlockSource;
  errorBlockId?: string | null;
  isReadOnly?: boolean;
}

/** The editor of the coding games: a compact program beside a tray in which one tap appends a block. */
export function BlockTrayEditor({
  runningBlock,
  errorBlockId,
  isReadOnly = false,
  ...editingOptions
}: BlockTrayEditorProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const [selectedBlockId, onSelectBlock] = useState<string | null>(null);
  const editing = useBlockEditing({ ...editingOptions, selectedBlockId, onSelectBlock, defaultRootType: 'setup' });
  return (
    <EditorSurface
      editing={editing}
      size="tray"
      isReadOnly={isReadOnly}
      isInsertionPointShown={!isReadOnly && !editing.selectedBlock}
      errorBlockId={errorBlockId}
      runningBlock={runningBlock}
      listFooter={
        countStatements(editing.program) === 0 && (
          <Text variant="caption" className="my-auto p-3 text-center">
            {t('tray.empty')}
          </Text>
        )
      }
      sidebar={
        <BlockTray editing={editing} maxStatementCount={editingOptions.maxStatementCount} isDisabled={isReadOnly} />
      }
    >
      {editing.selectedBlock && !isReadOnly && <BlockActions editing={editing} block={editing.selectedBlock} />}
    </EditorSurface>
  );
}
