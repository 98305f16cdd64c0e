import type { BlockProgram } from '@blinkbench/engine/blocks';
import { ViewportList } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { LIST_PADDING } from '@blinkbench/mobile/src/lib/list/list-layout';
import { use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { BlockSize } from '../blocks/block-appearance';
import { BlockViewContext } from '../blocks/block-view.store';
import { followRunningBlock, type RunningBlockSource } from './follow-running-block';
import { listProgramRows, type RowOptions } from './program-rows';
import { ProgramRowView } from './ProgramRowView';
import type { ProgramViewport } from './useProgramViewport';

/** The rows that fill a phone's list. They are mounted before the list is measured. */
const INITIAL_ROW_COUNTS: Record<BlockSize, number> = { regular: 12, tray: 10, compact: 6 };
const ROW_COUNT_PER_FRAME = 3;

/** The list's scroll view. A press beside the blocks reaches its background. */
function ProgramScrollView({
  footer,
  children,
  ...scrollViewProps
}: ScrollViewProps & { footer: ReactNode }): ReactElement {
  const store = use(BlockViewContext);
  return (
    <ScrollView {...scrollViewProps}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="grow web:cursor-default web:outline-none"
        style={{ paddingHorizontal: LIST_PADDING }}
        onPress={() => store.getState().handlers.onPressBackground?.()}
      >
        {children}
        {footer}
      </Pressable>
    </ScrollView>
  );
}

interface ProgramListProps extends Omit<RowOptions, 'areRootsHidden'> {
  program: BlockProgram;
  size: BlockSize;
  viewport: ProgramViewport;
  footer?: ReactNode;
  runningBlock?: RunningBlockSource;
  isRunning?: boolean;
  /** The key of the row to keep in view, also when a panel makes the list shorter. */
  focusedRowKey?: string | null;
}

export function ProgramList({
  program,
  size,
  viewport,
  runningBlock,
  isRunning = false,
  focusedRowKey,
  footer,
  isEditable,
  insertionPoint,
}: ProgramListProps): ReactElement {
  const store = use(BlockViewContext);
  const { t } = useTranslation('blockEditor');
  const isMotionReduced = useReducedMotion();
  const rows = listProgramRows(program, { isEditable, areRootsHidden: size === 'tray', insertionPoint });

  useLayoutEffect(
    () =>
      runningBlock && followRunningBlock(runningBlock, store, viewport, { isRunning, isAnimated: !isMotionReduced }),
    [runningBlock, store, viewport, isRunning, isMotionReduced],
  );
  useLayoutEffect(() => viewport.focusRow(focusedRowKey), [viewport, rows, focusedRowKey]);
  useLayoutEffect(() => {
    const updateScrollability = (): void => store.setState({ isScrollable: viewport.isScrollable() });
    viewport.events.on('resize', updateScrollability);
    viewport.events.on('contentResize', updateScrollability);
    return () => {
      viewport.events.off('resize', updateScrollability);
      viewport.events.off('contentResize', updateScrollability);
    };
  }, [store, viewport]);

  return (
    <View className="flex-1 bg-canvas web:select-none">
      <ViewportList
        rows={rows}
        viewport={viewport}
        aria-label={t('program')}
        tabIndex={isEditable ? undefined : 0}
        initialRowCount={INITIAL_ROW_COUNTS[size]}
        isRunning={isRunning}
        rowCountPerFrame={ROW_COUNT_PER_FRAME}
        renderItem={({ item }) => <ProgramRowView row={item} size={size} layout={viewport.layout} />}
        renderScrollComponent={(scrollViewProps) => <ProgramScrollView {...scrollViewProps} footer={footer} />}
      />
    </View>
  );
}
