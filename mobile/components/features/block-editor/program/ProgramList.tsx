import type { BlockProgram } from '@blinkbench/engine/blocks';
import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import isEqual from 'fast-deep-equal';
import { memo, use, useCallback, useEffect, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, Pressable, View, type CellRendererProps, type ListRenderItem } from 'react-native';

import { BlockViewContext, useBlockHandlers, useBlockView } from '../blocks/block-view.store';
import { listProgramRows, type ProgramRow, type RowOptions } from './program-rows';
import type { ProgramViewport } from './program-viewport';
import { ProgramRowView } from './ProgramRowView';
import { LIST_PADDING } from './row-layout';

/** The running block can change on every frame, and the list follows it at most this often. */
const FOLLOW_INTERVAL_MS = 120;
const WINDOW_PAGE_COUNT = 5;
const CONTENT_STYLE = { flexGrow: 1, padding: LIST_PADDING };
const FOOTER_STYLE = { flexGrow: 1 };

/** Empty space, where a tap clears the selection. */
function Background({ zIndex, children }: { zIndex?: number; children: ReactNode }): ReactElement {
  const getHandlers = useBlockHandlers();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="web:cursor-default web:outline-none"
      style={zIndex === undefined ? FOOTER_STYLE : { zIndex }}
      onPress={() => getHandlers().onPressBackground?.()}
    >
      {children}
    </Pressable>
  );
}

/** An insertion shifts the drop point of every later row, which changes nothing that a block's row draws. */
function omitDropPoint(row: ProgramRow): ProgramRow {
  return row.kind === 'gap' ? row : { ...row, point: undefined };
}

/** Lifts a ringed block above its neighbours, which the ring overlaps. `children` depends only on the row. */
const RowCell = memo(
  function RowCell({ cellKey, children }: CellRendererProps<ProgramRow>): ReactElement {
    const isRinged = useBlockView((state) =>
      [state.selectedBlockId, state.runningBlockId, state.errorBlockId].includes(cellKey),
    );
    return <Background zIndex={isRinged ? 1 : 0}>{children}</Background>;
  },
  (previous, next) => isEqual(omitDropPoint(previous.item), omitDropPoint(next.item)),
);

function useFollowRunningBlock(viewport: ProgramViewport): void {
  const store = use(BlockViewContext);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.runningBlockId === previous.runningBlockId) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        viewport.revealRow(store.getState().runningBlockId ?? '', !isMotionReduced);
      }, FOLLOW_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, viewport, isMotionReduced]);
}

interface ProgramListProps extends RowOptions {
  program: BlockProgram;
  viewport: ProgramViewport;
  /** The key of the row to keep in view, also when a panel makes the list shorter. */
  focusedRowKey?: string | null;
  footer?: ReactNode;
}

export function ProgramList({
  program,
  viewport,
  focusedRowKey,
  footer,
  isEditable,
  areRootsHidden = false,
  insertionPoint,
}: ProgramListProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const store = use(BlockViewContext);
  const metrics = useBlockView((state) => state.metrics);
  const draggedPageCount = useBlockView((state) => state.draggedPageCount ?? 0);
  const { layout } = viewport;
  const rows = useMemo(
    () => listProgramRows(program, { isEditable, areRootsHidden, insertionPoint }),
    [program, isEditable, areRootsHidden, insertionPoint],
  );
  const renderRow = useCallback<ListRenderItem<ProgramRow>>(
    ({ item }) => <ProgramRowView row={item} areRootsHidden={areRootsHidden} layout={layout} />,
    [areRootsHidden, layout],
  );

  useFollowRunningBlock(viewport);
  useLayoutEffect(() => {
    layout.setRows(rows, metrics);
    viewport.focusRow(focusedRowKey);
  }, [viewport, layout, rows, metrics, focusedRowKey]);

  return (
    <View ref={(view) => viewport.attachView(view)} collapsable={false} className="flex-1 bg-canvas web:select-none">
      <FlatList
        ref={(list) => viewport.attachList(list)}
        role="region"
        aria-label={t('program')}
        tabIndex={isEditable ? undefined : 0}
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={RowCell}
        getItemLayout={(_, index) => {
          layout.setRows(rows, metrics);
          return { ...layout.getFrame(index), index };
        }}
        initialNumToRender={16}
        maxToRenderPerBatch={4}
        // Unmounting the dragged row would end its gesture, so the window grows to keep it.
        windowSize={WINDOW_PAGE_COUNT + 2 * draggedPageCount}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        ListFooterComponent={<Background>{footer}</Background>}
        ListFooterComponentStyle={FOOTER_STYLE}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => viewport.recordScrollOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          viewport.recordViewHeight(nativeEvent.layout.height);
          viewport.focusRow(focusedRowKey ?? store.getState().runningBlockId);
          store.setState({ isScrollable: viewport.isScrollable() });
        }}
        onContentSizeChange={(_, height) => {
          viewport.recordContentHeight(height);
          store.setState({ isScrollable: viewport.isScrollable() });
        }}
      />
    </View>
  );
}
