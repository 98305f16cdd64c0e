import {
  addVariable,
  BLOCK_DEFINITIONS,
  BLOCK_TYPES,
  createBlock,
  type BlockCategory,
  type NameKind,
} from '@blinkbench/engine/blocks';
import {
  Button,
  CuedScrollView,
  Icon,
  Panel,
  memoizePressable,
  SpringPressable,
  Text,
} from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BLOCK_TONES, CATEGORY_ICONS } from '../blocks/block-appearance';
import { listBlockSuggestions } from '../editing/block-suggestions';
import type { BlockEditing } from '../editing/useBlockEditing';
import { NameDialog } from '../pickers/NameDialog';
import { NameList } from '../pickers/NameList';
import { BlockOffer } from './BlockOffer';

interface CategoryTabProps {
  category: BlockCategory;
  isSelected: boolean;
  onPress: () => void;
}

const CategoryTab = memoizePressable(function CategoryTab({
  category,
  isSelected,
  onPress,
}: CategoryTabProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { colors } = useTheme();
  const { fill, ink } = BLOCK_TONES[category];
  const label = t(`categories.${category}`);
  return (
    <SpringPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      className="min-h-11 grow basis-[30%] flex-row items-center gap-1 rounded-full pl-1.5 pr-1"
      style={{ backgroundColor: colors[isSelected ? fill : 'inset'] }}
      onPress={onPress}
    >
      <View
        className="h-7 w-7 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[isSelected ? ink : fill] }}
      >
        <Icon name={CATEGORY_ICONS[category]} size={15} color={isSelected ? fill : ink} />
      </View>
      <Text
        variant="label"
        numberOfLines={1}
        className="shrink text-caption"
        style={{ color: colors[isSelected ? ink : 'ink'] }}
      >
        {label}
      </Text>
    </SpringPressable>
  );
});

interface BlockPaletteProps {
  editing: BlockEditing;
  isHidden: boolean;
  onClose: () => void;
}

/** The category sheet. It stays open after a block is added, since the next one usually follows. */
export function BlockPalette({ editing, isHidden, onClose }: BlockPaletteProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const [category, setCategory] = useState<BlockCategory>('pins');
  const [newNameKind, setNewNameKind] = useState<NameKind | null>(null);
  const allowedTypes = BLOCK_TYPES.filter((type) => editing.blockTypes.includes(type));
  const categories = Array.from(new Set(allowedTypes.map((type) => BLOCK_DEFINITIONS[type].category)));
  const shownCategory = categories.includes(category) ? category : categories[0];
  const blocks = listBlockSuggestions(
    editing,
    allowedTypes.filter((type) => BLOCK_DEFINITIONS[type].category === shownCategory),
  );

  return (
    <Panel
      role="region"
      aria-hidden={isHidden}
      aria-label={t('palette.title')}
      title={t('palette.title')}
      onClose={onClose}
      className="h-[70%] max-h-[420px]"
      contentClassName="flex-1 px-0 pb-0"
    >
      <View role="tablist" className="flex-row flex-wrap gap-1.5 px-4">
        {categories.map((candidate) => (
          <CategoryTab
            key={candidate}
            category={candidate}
            isSelected={candidate === shownCategory}
            onPress={() => setCategory(candidate)}
          />
        ))}
      </View>
      <CuedScrollView key={shownCategory} className="flex-1" contentContainerClassName="px-4 pb-3">
        {shownCategory === 'variables' && (
          <Button
            variant="tint"
            size="sm"
            icon="plus"
            className="my-1"
            label={t('names.variable.new')}
            onPress={() => setNewNameKind('variable')}
          />
        )}
        {blocks.map((block, index) => (
          <BlockOffer
            key={`${block.type}:${index}`}
            block={block}
            isDraggable={BLOCK_DEFINITIONS[block.type].shape !== 'root'}
            onPress={() => (block.type === 'function' ? setNewNameKind('function') : editing.addBlock(block))}
          />
        ))}
        {shownCategory === 'variables' && <NameList editing={editing} kind="variable" />}
      </CuedScrollView>
      {newNameKind && (
        <NameDialog
          program={editing.program}
          kind={newNameKind}
          onSubmit={(name) =>
            newNameKind === 'variable'
              ? editing.commitProgram(addVariable(editing.program, name))
              : editing.addBlock(createBlock('function', { function: name }))
          }
          onClose={() => setNewNameKind(null)}
        />
      )}
    </Panel>
  );
}
