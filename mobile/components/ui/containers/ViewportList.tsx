import { useMountedCount } from '@blinkbench/mobile/src/hooks/useMountedCount';
import { LIST_PADDING, type KeyedRow } from '@blinkbench/mobile/src/lib/list/list-layout';
import type { ListViewport } from '@blinkbench/mobile/src/lib/list/list-viewport';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useStore } from 'zustand';

/** In heights of the view. */
const WINDOW_SIZE = 2;
/** A list this short is rendered whole, so that all of it can be selected and read out. */
const MAX_UNWINDOWED_ROW_COUNT = 50;
/** A FlatList mounts all rows in view at once, so a new one receives them over this many frames. */
const OPENING_FRAME_COUNT = 5;

/** Adds no view around a row, so that a row's `zIndex` raises it above its neighbours. */
function Cell({ children }: PropsWithChildren): ReactNode {
  return children;
}

interface ViewportListProps<Row extends KeyedRow> extends Pick<
  FlatListProps<Row>,
  'aria-label' | 'tabIndex' | 'renderScrollComponent'
> {
  rows: readonly Row[];
  viewport: ListViewport<Row>;
  /** The rows that are mounted whether or not the list has been measured. */
  initialRowCount: number;
  rowCountPerFrame: number;
  /** True while a run makes the list jump. Until it is touched, a long list then mounts only the rows in view. */
  isRunning: boolean;
  /** A row that can exceed its minimum height attaches its view to `viewport.layout.rowViews`. */
  renderItem: FlatListProps<Row>['renderItem'];
}

/** A FlatList that fills its parent, and that `viewport` can scroll to any row, mounted or not. */
export function ViewportList<Row extends KeyedRow>({
  rows,
  viewport,
  initialRowCount,
  rowCountPerFrame,
  isRunning,
  ...listProps
}: ViewportListProps<Row>): ReactElement {
  const { layout, events, attachView, attachList } = viewport;
  const retainedPageCount = useStore(viewport.retainedPageCount);
  const mountedCount = useMountedCount(Math.min(rows.length, OPENING_FRAME_COUNT * rowCountPerFrame), rowCountPerFrame);
  const [wasTouched, setWasTouched] = useState(false);
  useLayoutEffect(() => layout.setRows(rows), [layout, rows]);

  function recordTouch(): void {
    if (isRunning) setWasTouched(true);
    events.emit('touch');
  }

  function getWindowSize(): number {
    if (rows.length <= MAX_UNWINDOWED_ROW_COUNT) return MAX_UNWINDOWED_ROW_COUNT;
    return isRunning && !wasTouched ? 1 : WINDOW_SIZE + 2 * retainedPageCount;
  }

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
        ref={attachList}
        role="region"
        data={rows.slice(0, mountedCount)}
        initialNumToRender={Math.min(initialRowCount, mountedCount)}
        getItemLayout={getItemLayout}
        CellRendererComponent={Cell}
        windowSize={getWindowSize()}
        maxToRenderPerBatch={rowCountPerFrame}
        updateCellsBatchingPeriod={16}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        scrollEventThrottle={16}
        className="web:[overflow-anchor:none]"
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: LIST_PADDING,
          paddingBottom: LIST_PADDING + layout.sumMinHeights(rows.slice(mountedCount)),
        }}
        onTouchStart={recordTouch}
        {...{ onWheel: recordTouch }}
        onScroll={({ nativeEvent }) => viewport.recordScrollOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => viewport.recordViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => viewport.recordContentHeight(height)}
      />
    </View>
  );
}
