import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CATEGORY_TONES, getBlockTone, getIndent, ROOT_TONE } from '../blocks/block-appearance';
import { describeBlock } from '../blocks/block-labels';
import { useBlockHandlers, useBlockView } from '../blocks/block-view.store';
import { Footer, Notch, Spine } from '../blocks/BlockShapes';
import { BlockRow } from './BlockRow';
import { closesBody, type ProgramRow } from './program-rows';
import { getMinRowHeight, type RowLayout } from './row-layout';

interface RowContentProps {
  row: ProgramRow;
  areRootsHidden: boolean;
}

function RowContent({ row, areRootsHidden }: RowContentProps): ReactElement | null {
  const { t } = useTranslation('blockEditor');
  const getHandlers = useBlockHandlers();
  switch (row.kind) {
    case 'block':
      return <BlockRow block={row.block} depth={row.depth} />;
    case 'footer':
      return (
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="self-start web:outline-none"
          onPress={() => getHandlers().onPressBlock?.(row.block.id)}
        >
          <Footer tone={getBlockTone(row.block.type)} depth={row.depth} />
        </Pressable>
      );
    case 'gap': {
      const label = t(row.isActive ? (areRootsHidden ? 'nextBlock' : 'insertionPoint') : 'addBlock');
      const isParentHidden = areRootsHidden && row.depth === 0;
      return (
        <SpringPressable
          aria-label={
            row.isActive || isParentHidden ? label : t('addBlockTo', { parent: describeBlock(row.parent, t) })
          }
          className={mergeClasses(
            'mb-[5px] ml-1.5 mt-[7px] min-h-11 flex-row items-center gap-2 self-start rounded-xl border-dashed px-3.5',
            row.isActive ? 'border-2 border-accent-deep bg-accent-tint' : 'border border-faint bg-card/60',
          )}
          onPress={() => getHandlers().onPressGap?.(row.point)}
        >
          <Icon name="plus" size={17} color={row.isActive ? 'accentInk' : 'muted'} />
          <Text variant="label" className={row.isActive ? 'shrink text-accent-ink' : 'shrink text-muted'}>
            {label}
          </Text>
        </SpringPressable>
      );
    }
    case 'missingRoot':
      return (
        <SpringPressable
          aria-label={t('actions.add', { name: row.rootType })}
          className="mb-2.5 min-h-[52px] flex-row items-center gap-2 self-start rounded-panel border-2 border-dashed border-block-control-edge bg-warning-tint pl-2.5 pr-4"
          onPress={() => getHandlers().onAddRoot?.(row.rootType)}
        >
          <View className="h-7 w-7 items-center justify-center rounded-full bg-block-control">
            <Icon name="plus" size={17} color="blockControlInk" />
          </View>
          <Text variant="subheading">{row.rootType}</Text>
          <Text variant="caption">{t(`captions.${row.rootType}`)}</Text>
        </SpringPressable>
      );
    case 'spacer':
      return null;
  }
}

function RowNotch({ row }: { row: ProgramRow }): ReactElement | null {
  const depth = row.depth + (closesBody(row) ? 1 : 0);
  if (row.typeAbove) return <Notch {...getBlockTone(row.typeAbove)} depth={depth} />;
  return 'block' in row && row.point ? (
    <Notch fill="canvas" edge={getBlockTone(row.block.type).edge} depth={depth} />
  ) : null;
}

interface ProgramRowViewProps extends RowContentProps {
  layout: RowLayout;
}

export function ProgramRowView({ row, areRootsHidden, layout }: ProgramRowViewProps): ReactElement {
  const metrics = useBlockView((state) => state.metrics);
  const isDragged = useBlockView((state) => 'block' in row && state.draggedBlockIds?.has(row.block.id) === true);
  return (
    <View
      style={{ minHeight: getMinRowHeight(row, metrics) }}
      onLayout={({ nativeEvent }) => layout.setRowHeight(row.key, nativeEvent.layout.height)}
    >
      {Array.from({ length: row.depth }, (_, depth) => (
        <Spine key={depth} depth={depth} tone={depth === 0 && !areRootsHidden ? ROOT_TONE : CATEGORY_TONES.control} />
      ))}
      <View collapsable={false} style={{ marginLeft: getIndent(row.depth), opacity: isDragged ? 0.3 : 1 }}>
        <RowContent row={row} areRootsHidden={areRootsHidden} />
      </View>
      <RowNotch row={row} />
    </View>
  );
}
