import {
  addBranch,
  BLOCK_DEFINITIONS,
  duplicateBlock,
  findBlockPath,
  getBodyEnd,
  shiftStatement,
  type Block,
  type BranchBlockType,
} from '@blinkbench/engine/blocks';
import { Button, IconButton } from '@blinkbench/mobile/components/ui';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { suggestBlock } from './block-suggestions';
import type { BlockEditing } from './useBlockEditing';

function ActionButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button variant="secondary" size="sm" className="grow gap-1 px-2" {...props} />;
}

interface BlockActionsProps {
  editing: BlockEditing;
  block: Block;
  /** Opens the palette. A tray is always open, and adds below the selected block by itself. */
  onOpenPalette?: () => void;
}

/** What can be done with the selected block. The arrows reach every position that a drag can. */
export function BlockActions({ editing, block, onOpenPalette }: BlockActionsProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { program, blockTypes, commitProgram } = editing;
  const { shape } = BLOCK_DEFINITIONS[block.type];
  const isStatement = shape === 'statement';
  const conditional = findBlockPath(program, block.id).reverse()[shape === 'branch' ? 1 : 0];
  const branchTypes = (['elseIf', 'else'] satisfies BranchBlockType[]).filter(
    (type) =>
      conditional.type === 'if' && blockTypes.includes(type) && addBranch(program, conditional.id, type) !== program,
  );

  return (
    <View
      role="toolbar"
      aria-label={t('actions.title')}
      className="gap-2 rounded-t-card bg-card px-3 py-3"
      style={SHADOWS.sheet}
    >
      {isStatement && (
        <View className="absolute -top-[104px] right-2 gap-2">
          {(['up', 'down'] as const).map((direction) => {
            const shifted = shiftStatement(program, block.id, direction);
            return (
              <IconButton
                key={direction}
                variant="outline"
                icon={`arrow-${direction}`}
                label={t(direction === 'up' ? 'actions.moveUp' : 'actions.moveDown')}
                disabled={shifted === program}
                style={SHADOWS.soft}
                onPress={() => commitProgram(shifted)}
              />
            );
          })}
        </View>
      )}
      {block.body && (
        <View className="flex-row flex-wrap gap-1.5">
          <ActionButton
            icon="log-in"
            label={t('actions.addInside')}
            onPress={() => {
              editing.selectInsertionPoint(getBodyEnd(block));
              onOpenPalette?.();
            }}
          />
          {branchTypes.map((type) => (
            <ActionButton
              key={type}
              icon="plus"
              label={t(`branches.${type}`)}
              aria-label={t('actions.add', { name: t(`branches.${type}`) })}
              onPress={() => commitProgram(addBranch(program, conditional.id, type, suggestBlock(type, editing).slots))}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {isStatement && onOpenPalette && (
          <ActionButton icon="corner-down-right" label={t('actions.addBelow')} onPress={onOpenPalette} />
        )}
        {(isStatement || block.type === 'elseIf') && (
          <ActionButton
            icon="copy"
            label={t('common:actions.duplicate')}
            onPress={() => commitProgram(duplicateBlock(program, block.id))}
          />
        )}
        <ActionButton
          variant="dangerTint"
          icon="trash-2"
          label={t('common:actions.delete')}
          onPress={() => editing.deleteSelectedBlock()}
        />
      </View>
    </View>
  );
}
