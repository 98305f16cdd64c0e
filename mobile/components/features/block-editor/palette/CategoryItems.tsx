import {
  addName,
  BLOCK_DEFINITIONS,
  createBlock,
  listNames,
  type BlockCategory,
  type NameKind,
} from '@blinkbench/engine/blocks';
import { getPartDefinition } from '@blinkbench/engine/circuit';
import { Button, OverflowScrollView, Text } from '@blinkbench/mobile/components/ui';
import { useDismissibleView } from '@blinkbench/mobile/src/hooks/useDismissibleView';
import { useMountedCount } from '@blinkbench/mobile/src/hooks/useMountedCount';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { listBlockSuggestions } from '../editing/block-suggestions';
import type { BlockEditing } from '../editing/useBlockEditing';
import { NameDialog } from '../pickers/NameDialog';
import { NameList } from '../pickers/NameList';
import { PaletteItem } from './PaletteItem';

const STORAGE_KINDS = ['variable', 'list'] as const;
/** About as many as a phone shows. */
const ITEM_COUNT_PER_FRAME = 3;

interface CategoryItemsProps {
  editing: BlockEditing;
  category: BlockCategory;
  /** Absent while the palette is closed. */
  onClose?: () => void;
}

/** The blocks of one category. They take a keyboard user's focus when they appear. */
export function CategoryItems({ editing, category, onClose }: CategoryItemsProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const viewRef = useRef<View>(null);
  const [newNameKind, setNewNameKind] = useState<NameKind | null>(null);
  const types = editing.blockTypes.filter((type) => BLOCK_DEFINITIONS[type].category === category);
  const blocks = listBlockSuggestions(editing, types);
  const mountedCount = useMountedCount(blocks.length, ITEM_COUNT_PER_FRAME);
  const cOnlyPart = editing.schematic?.components.find(({ type }) => getPartDefinition(type).requiresC);
  useDismissibleView(viewRef, onClose);

  return (
    <>
      <OverflowScrollView className="flex-1" contentContainerClassName="px-4 pb-3">
        <View ref={viewRef} className="web:outline-none">
          {cOnlyPart && (
            <Text variant="caption" className="my-1">
              {t('palette.requiresC', { partName: t(`circuit:parts.${cOnlyPart.type}.definite`) })}
            </Text>
          )}
          {category === 'variables' && (
            <View className="my-1 flex-row gap-1.5">
              {STORAGE_KINDS.map((kind) => (
                <Button
                  key={kind}
                  variant="tint"
                  size="sm"
                  icon="plus"
                  className="grow"
                  label={t(`names.${kind}.new`)}
                  onPress={() => setNewNameKind(kind)}
                />
              ))}
            </View>
          )}
          {blocks.slice(0, mountedCount).map((block, index) => (
            <PaletteItem
              key={`${block.type}:${index}`}
              block={block}
              isDraggable={BLOCK_DEFINITIONS[block.type].shape !== 'root'}
              onPress={() => (block.type === 'function' ? setNewNameKind('function') : editing.addBlock(block))}
            />
          ))}
          {category === 'variables' &&
            STORAGE_KINDS.map((kind) => <NameList key={kind} editing={editing} kind={kind} />)}
        </View>
      </OverflowScrollView>
      {newNameKind && (
        <NameDialog
          existingNames={listNames(editing.program, newNameKind)}
          kind={newNameKind}
          onSubmit={(name) =>
            newNameKind !== 'function'
              ? editing.commitProgram(addName(editing.program, newNameKind, name))
              : editing.addBlock(createBlock('function', { function: name }))
          }
          onClose={() => setNewNameKind(null)}
        />
      )}
    </>
  );
}
