import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { EditorLayout } from './editor-layout';
import type { EditorState } from './editor.store';
import { getPosition, type TextPosition } from './text-edits';
import { countFittingColumns, getRowTop, type LayerProps } from './useEditorMetrics';

/** Rows drawn past each edge of the view, for a scroll that runs ahead of the rendering. */
const OVERSCAN_ROW_COUNT = 6;

interface Viewport {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  recordChunkHeight: (chunkId: number, height: number) => void;
}

/** Returns what to keep in view: the caret, or else the current match, or else `errorLine` (from 1). */
function findTarget(
  { text, isFocused, selection, caret, findOffset }: EditorState,
  errorLine?: number,
): TextPosition | undefined {
  if (isFocused) return selection.start === selection.end ? caret : undefined;
  if (findOffset !== undefined) return getPosition(text, findOffset);
  return errorLine === undefined ? undefined : { lineIndex: errorLine - 1, columnIndex: 0 };
}

/** Publishes the range of lines to draw, and scrolls to what the user is working on. */
export function useViewport({ store, metrics }: LayerProps, errorLine: number | undefined): Viewport {
  const [layout] = useState(() => new EditorLayout());
  const scrollViewRef = useRef<ScrollView>(null);
  const viewRef = useRef({ offset: 0, height: 0 });

  function updateDrawnRange(): void {
    const { offset, height } = viewRef.current;
    const { chunks, drawnRange } = store.getState();
    const topRow = Math.floor(offset / metrics.lineHeight) - 1;
    const bottomRow = Math.ceil((offset + height) / metrics.lineHeight);
    const findLineIndex = (row: number): number => layout.findChunk(chunks, row).firstLineIndex;
    const coversRows = Math.max(0, topRow) >= drawnRange.startRow && bottomRow <= drawnRange.endRow;
    if (
      coversRows &&
      findLineIndex(topRow) >= drawnRange.startLineIndex &&
      findLineIndex(bottomRow) < drawnRange.endLineIndex
    ) {
      return;
    }
    const startRow = Math.max(0, topRow - OVERSCAN_ROW_COUNT);
    const endRow = bottomRow + OVERSCAN_ROW_COUNT;
    const lastChunk = layout.findChunk(chunks, endRow);
    // Lines that are added at the end of a short text are drawn before they are measured.
    const endLineIndex =
      lastChunk.firstLineIndex + (lastChunk === chunks.at(-1) ? endRow - startRow : lastChunk.lines.length);
    store.setState({ drawnRange: { startRow, endRow, startLineIndex: findLineIndex(startRow), endLineIndex } });
  }

  const revealTarget = useLatestCallback(() => {
    const { offset, height } = viewRef.current;
    const target = findTarget(store.getState(), errorLine);
    if (!target || height === 0) return;
    const row = layout.findRow(store.getState().chunks, target);
    const y = Math.max(
      0,
      Math.min(getRowTop(row - 1, metrics), Math.max(offset, getRowTop(row + 2, metrics) - height)),
    );
    if (y !== offset) scrollViewRef.current?.scrollTo({ y, animated: false });
  });

  useEffect(
    () =>
      store.subscribe(({ selection, findOffset }, previous) => {
        // A tap reports the focus before the new caret, so the focus alone must not scroll to the old one.
        if (selection !== previous.selection || findOffset !== previous.findOffset) revealTarget();
      }),
    [store, revealTarget],
  );
  useEffect(() => {
    if (errorLine !== undefined && !store.getState().isFocused) revealTarget();
  }, [store, errorLine, revealTarget]);

  return {
    recordChunkHeight: useLatestCallback((chunkId: number, height: number) => {
      layout.setRowCount(chunkId, height / metrics.lineHeight);
      updateDrawnRange();
    }),
    scrollViewProps: {
      ref: scrollViewRef,
      nestedScrollEnabled: true,
      keyboardShouldPersistTaps: 'always',
      scrollEventThrottle: 16,
      onLayout({ nativeEvent }) {
        viewRef.current.height = nativeEvent.layout.height;
        layout.setColumnCount(countFittingColumns(nativeEvent.layout.width, metrics));
        updateDrawnRange();
        revealTarget();
      },
      onContentSizeChange() {
        updateDrawnRange();
        if (store.getState().isTyping) revealTarget();
      },
      onScroll({ nativeEvent }) {
        viewRef.current.offset = nativeEvent.contentOffset.y;
        updateDrawnRange();
      },
    },
  };
}
