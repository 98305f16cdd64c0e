import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { use, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getToneName } from '../blocks/block-appearance';
import { describeBlock } from '../blocks/block-labels';
import { useBlockSchematic } from '../blocks/block-parts';
import { BLOCK_STYLES } from '../blocks/block-styles';
import { BlockViewContext, useBlockView } from '../blocks/block-view.store';
import { Footer } from '../blocks/BlockShapes';
import { BlockRow } from './BlockRow';
import { RowFrame, type RowProps } from './RowFrame';

function FooterButton({ row: { block, depth } }: RowProps<'footer'>): ReactElement {
  const store = use(BlockViewContext);
  const isDragged = useBlockView((state) => state.draggedBlockIds?.has(block.id) === true);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="web:outline-none"
      style={isDragged && BLOCK_STYLES.dragged}
      onPress={() => store.getState().handlers.onPressBlock?.(block.id)}
    >
      <Footer tone={getToneName(block.type)} depth={depth} />
    </Pressable>
  );
}

function GapButton({ row, size }: RowProps<'gap'>): ReactElement {
  const { t } = useTranslation('blockEditor');
  const store = use(BlockViewContext);
  const parentName = describeBlock(row.parent, t, useBlockSchematic(row.parent));
  const activeLabelKey = size === 'tray' ? 'nextBlock' : 'insertionPoint';
  const label = t(row.isActive ? activeLabelKey : 'addBlock');
  const isParentHidden = size === 'tray' && row.depth === 0;
  return (
    <SpringPressable
      aria-label={row.isActive || isParentHidden ? label : t('addBlockTo', { parent: parentName })}
      className={mergeClasses(
        'mb-[5px] ml-1.5 mt-[7px] min-h-11 shrink flex-row items-center gap-2 rounded-xl border-dashed px-3.5',
        row.isActive ? 'border-2 border-accent-deep bg-accent-tint' : 'border border-faint bg-card/60',
      )}
      onPress={() => store.getState().handlers.onPressGap?.(row.point)}
    >
      <Icon name="plus" size={17} color={row.isActive ? 'accentInk' : 'muted'} />
      <Text variant="label" className={row.isActive ? 'shrink text-accent-ink' : 'shrink text-muted'}>
        {label}
      </Text>
    </SpringPressable>
  );
}

function MissingRootButton({ row: { rootType } }: RowProps<'missingRoot'>): ReactElement {
  const { t } = useTranslation('blockEditor');
  const store = use(BlockViewContext);
  return (
    <SpringPressable
      aria-label={t('actions.add', { name: rootType })}
      className="mb-2.5 min-h-[52px] flex-row items-center gap-2 rounded-panel border-2 border-dashed border-block-control-edge bg-warning-tint pl-2.5 pr-4"
      onPress={() => store.getState().handlers.onAddRoot?.(rootType)}
    >
      <View className="h-7 w-7 items-center justify-center rounded-full bg-block-control">
        <Icon name="plus" size={17} color="blockControlInk" />
      </View>
      <Text variant="subheading">{rootType}</Text>
      <Text variant="caption">{t(`captions.${rootType}`)}</Text>
    </SpringPressable>
  );
}

function RowView({ row, size, layout }: RowProps): ReactElement {
  if (row.kind === 'block') return <BlockRow row={row} size={size} layout={layout} />;
  return (
    <RowFrame row={row} size={size} layout={layout}>
      {row.kind === 'footer' && <FooterButton row={row} size={size} />}
      {row.kind === 'gap' && <GapButton row={row} size={size} />}
      {row.kind === 'missingRoot' && <MissingRootButton row={row} size={size} />}
    </RowFrame>
  );
}

/** A block's row is rebuilt without its point, so that it keeps its identity through edits of other blocks. */
export function ProgramRowView({ row, size, layout }: RowProps): ReactElement {
  if (!('block' in row)) return <RowView row={row} size={size} layout={layout} />;
  const { key, kind, block, depth, typeAbove } = row;
  return <RowView row={{ key, kind, block, depth, typeAbove }} size={size} layout={layout} />;
}
