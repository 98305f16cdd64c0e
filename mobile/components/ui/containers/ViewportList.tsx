import { LIST_PADDING, type KeyedRow } from '@blinkbench/mobile/src/lib/list/list-layout';
import type { ListViewport } from '@blinkbench/mobile/src/lib/list/list-viewport';
import { useLayoutEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useStore } from 'zustand';

/** In heights of the view. */
const WINDOW_SIZE = 2;
/** A list this short is rendered whole, so that all of it can be selected and read out. */
const MAX_UNWINDOWED_ROW_COUNT = 50;
const ROW_COUNT_PER_BATCH = 4;

/** Adds no view around a row, so that a row's `zIndex` raises it above its neighbours. */
function Cell({ children }: PropsWithChildren): ReactNode {
  return children;
}

interface ViewportListProps<Row extends KeyedRow> extends Pick<
  FlatListProps<Row>,
  'aria-label' | 'tabIndex' | 'initialNumToRender' | 'renderScrollComponent'
> {
  rows: readonly Row[];
  viewport: ListViewport<Row>;
  /** A row that can exceed its minimum height reports it to `viewport.layout.setRowHeight`. */
  renderItem: FlatListProps<Row>['renderItem'];
}

/** A FlatList that fills its parent, and that `viewport` can scroll to any row, mounted or not. */
export function ViewportList<Row extends KeyedRow>({
  rows,
  viewport,
  ...listProps
}: ViewportListProps<Row>): ReactElement {
  const { layout, events, attachView, attachList } = viewport;
  const retainedPageCount = useStore(viewport.retainedPageCount);
  useLayoutEffect(() => layout.setRows(rows), [layout, rows]);
  const touchProps = { onTouchStart: () => events.emit('touch'), onWheel: () => events.emit('touch') };

  function getItemLayout(_rows: unknown, index: number): { index: number; offset: number; length: number } {
    // The list calls this while it renders, which is before the effect.
    layout.setRows(rows);
    const offset = layout.getOffset(index);
    return { index, offset, length: layout.getOffset(index + 1) - offset };
  }

  return (
    <View ref={attachView} collapsable={false} className="flex-1 web:contain-strict">
      <FlatList
        {...listProps}
        {...touchProps}
        ref={attachList}
        role="region"
        data={rows}
        getItemLayout={getItemLayout}
        CellRendererComponent={Cell}
        windowSize={
          rows.length > MAX_UNWINDOWED_ROW_COUNT ? WINDOW_SIZE + 2 * retainedPageCount : MAX_UNWINDOWED_ROW_COUNT
        }
        maxToRenderPerBatch={ROW_COUNT_PER_BATCH}
        updateCellsBatchingPeriod={16}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        scrollEventThrottle={16}
        className="web:[overflow-anchor:none]"
        contentContainerStyle={{ flexGrow: 1, paddingVertical: LIST_PADDING }}
        onScroll={({ nativeEvent }) => viewport.recordScrollOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => viewport.recordViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => viewport.recordContentHeight(height)}
      />
    </View>
  );
}
