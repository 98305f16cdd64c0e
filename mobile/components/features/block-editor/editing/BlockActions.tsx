import {
  addBranch,
  BLOCK_DEFINITIONS,
  duplicateBlock,
  findBlockPath,
  findShiftTarget,
  getBodyEnd,
  listParameters,
  PARAMETER_SLOT_NAMES,
  setParameters,
  shiftStatement,
  type Block,
} from '@blinkbench/engine/blocks';
import { Button, getToggleProps, IconButton, type IconName } from '@blinkbench/mobile/components/ui';
import { useDismissibleView } from '@blinkbench/mobile/src/hooks/useDismissibleView';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { TFunction } from 'i18next';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NameDialog } from '../pickers/NameDialog';
import { suggestBlock } from './block-suggestions';
import type { BlockEditing } from './useBlockEditing';

interface BlockAction {
  label: string;
  'aria-label'?: string;
  icon: IconName;
  variant?: 'dangerTint';
  disabled?: boolean;
  onPress: () => void;
}

interface BlockActionsProps {
  editing: BlockEditing;
  block: Block;
  hasBreakpoint?: boolean;
  onToggleBreakpoint?: (blockId: string) => void;
  /** Absent beside a tray, which is always open and leaves space only for a row of icons. */
  onOpenPalette?: () => void;
}

/** The arrows reach every position that a drag can. */
function listMoveActions({ editing, block }: BlockActionsProps, t: TFunction): BlockAction[] {
  if (BLOCK_DEFINITIONS[block.type].shape !== 'statement') return [];
  return (['up', 'down'] as const).map((direction) => ({
    label: t(direction === 'up' ? 'actions.moveUp' : 'actions.moveDown'),
    icon: `arrow-${direction}`,
    disabled: !findShiftTarget(editing.program, block.id, direction),
    onPress: () => editing.commitProgram(shiftStatement(editing.program, block.id, direction)),
  }));
}

function listBodyActions({ editing, block, onOpenPalette }: BlockActionsProps, t: TFunction): BlockAction[] {
  if (!block.body) return [];
  const { program, blockTypes } = editing;
  const owner = findBlockPath(program, block.id).reverse()[BLOCK_DEFINITIONS[block.type].shape === 'branch' ? 1 : 0];
  const branchActions = (['elseIf', 'else'] as const)
    .filter((type) => blockTypes.includes(type) && addBranch(program, owner.id, type) !== program)
    .map((type): BlockAction => ({
      label: t(`branches.${type}`),
      'aria-label': t('actions.add', { name: t(`branches.${type}`) }),
      icon: onOpenPalette ? 'plus' : 'git-branch',
      onPress: () => editing.commitProgram(addBranch(program, owner.id, type, suggestBlock(type, editing).slots)),
    }));
  const addInside = (): void => {
    editing.selectInsertionPoint(getBodyEnd(block));
    onOpenPalette?.();
  };
  return [{ label: t('actions.addInside'), icon: 'log-in', onPress: addInside }, ...branchActions];
}

function listMainActions({ editing, block, onOpenPalette }: BlockActionsProps, t: TFunction): BlockAction[] {
  const actions: BlockAction[] = [];
  const isStatement = BLOCK_DEFINITIONS[block.type].shape === 'statement';
  if (isStatement && onOpenPalette) {
    actions.push({ label: t('actions.addBelow'), icon: 'corner-down-right', onPress: onOpenPalette });
  }
  if (isStatement || block.type === 'elseIf') {
    const onPress = (): boolean => editing.commitProgram(duplicateBlock(editing.program, block.id));
    actions.push({ label: t('common:actions.duplicate'), icon: 'copy', onPress });
  }
  return [
    ...actions,
    { label: t('common:actions.delete'), icon: 'trash-2', variant: 'dangerTint', onPress: editing.deleteSelectedBlock },
  ];
}

export function BlockActions(props: BlockActionsProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { block, hasBreakpoint = false, onToggleBreakpoint } = props;
  const viewRef = useRef<View>(null);
  useDismissibleView(viewRef, () => props.editing.selectBlock(null));
  const moveActions = listMoveActions(props, t);
  const { program, commitProgram } = props.editing;
  const [isNamingParameter, setIsNamingParameter] = useState(false);
  const parameters = listParameters(block);
  const parameterActions: BlockAction[] =
    block.type === 'function' && props.onOpenPalette && parameters.length < PARAMETER_SLOT_NAMES.length
      ? [{ label: t('names.parameter.new'), icon: 'plus', onPress: () => setIsNamingParameter(true) }]
      : [];
  const actionRows = [[...listBodyActions(props, t), ...parameterActions], listMainActions(props, t)].filter(
    (actions) => actions.length > 0,
  );
  const toolbarProps = { role: 'toolbar', 'aria-label': t('actions.title'), style: SHADOWS.sheet } as const;

  if (!props.onOpenPalette) {
    return (
      <View
        ref={viewRef}
        {...toolbarProps}
        className="web:outline-none flex-row justify-center gap-2 border-t border-line bg-card py-1.5"
      >
        {[...moveActions, ...actionRows.flat()].map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    );
  }
  return (
    <View ref={viewRef} {...toolbarProps} className="web:outline-none gap-2 rounded-t-card bg-card p-3">
      <View className="absolute right-2 top-0 h-0 justify-end">
        <View className="mb-2 gap-2">
          {onToggleBreakpoint && BLOCK_DEFINITIONS[block.type].shape === 'statement' && (
            <IconButton
              icon={hasBreakpoint ? 'ion:pause-circle' : 'pause'}
              label={t('actions.toggleBreakpoint')}
              {...getToggleProps(hasBreakpoint)}
              variant={hasBreakpoint ? 'danger' : 'outline'}
              style={SHADOWS.soft}
              onPress={() => onToggleBreakpoint(block.id)}
            />
          )}
          {moveActions.map((action) => (
            <IconButton key={action.label} variant="outline" style={SHADOWS.soft} {...action} />
          ))}
        </View>
      </View>
      {actionRows.map((actions, index) => (
        <View key={index} className="flex-row flex-wrap gap-1.5">
          {actions.map((action) => (
            <Button key={action.label} variant="secondary" size="sm" className="grow gap-1 px-2" {...action} />
          ))}
        </View>
      ))}
      {isNamingParameter && (
        <NameDialog
          kind="parameter"
          existingNames={parameters}
          onSubmit={(name) => commitProgram(setParameters(program, block, [...parameters, name]))}
          onClose={() => setIsNamingParameter(false)}
        />
      )}
    </View>
  );
}
