import { ViewRegistry } from '@blinkbench/mobile/src/lib/view-registry';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { shallow } from 'zustand/shallow';

import { advanceDrawnRange } from './drawn-range';
import { EditorLayout } from './editor-layout';
import type { EditorState } from './editor.store';
import { findPlaceholderOffset, getPosition, type TextPosition } from './text-edits';
import { countFittingColumns, getRowTop, type LayerProps } from './useEditorMetrics';

/** Rows drawn past each edge of the view, for a scroll that runs ahead of the rendering. */
const OVERSCAN_ROW_COUNT = 6;

interface Viewport {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** By chunk id. */
  chunkViews: ViewRegistry<number>;
}

/** Returns what to keep in view: the caret, or else the current match, `errorLine` (from 1) or a lesson's placeholder. */
function findTarget(
  { text, isFocused, selection, caret, findOffset }: EditorState,
  errorLine?: number,
): TextPosition | undefined {
  if (isFocused) return selection.start === selection.end ? caret : undefined;
  if (findOffset !== undefined) return getPosition(text, findOffset);
  if (errorLine !== undefined) return { lineIndex: errorLine - 1, columnIndex: 0 };
  return selection.end === findPlaceholderOffset(text) ? caret : undefined;
}

/** Publishes the range of lines to draw, and scrolls to what the user is working on. */
export function useViewport({ store, metrics }: LayerProps, errorLine: number | undefined): Viewport {
  const [layout] = useState(() => new EditorLayout());
  const [chunkViews] = useState(() => new ViewRegistry<number>());
  const scrollViewRef = useRef<ScrollView>(null);
  const viewRef = useRef({ offset: 0, height: 0 });
  const frameRequestRef = useRef(0);

  /** Moves the drawn lines towards the view in the next frame, and in each further one until they cover it. */
  function scheduleDrawing(): void {
    cancelAnimationFrame(frameRequestRef.current);
    frameRequestRef.current = requestAnimationFrame(() => {
      const { offset, height } = viewRef.current;
      if (height === 0) return;
      const { chunks, drawnRange: previousRange } = store.getState();
      const findLineIndex = (y: number, rowOffset: number): number =>
        layout.findLineIndex(chunks, y / metrics.lineHeight + rowOffset);
      const target = {
        start: findLineIndex(offset, -OVERSCAN_ROW_COUNT),
        end: findLineIndex(offset + height, OVERSCAN_ROW_COUNT) + 1,
      };
      const drawnRange = advanceDrawnRange(previousRange, target, findLineIndex(offset, 0));
      store.setState({ drawnRange, viewBounds: { top: offset, bottom: offset + height } });
      if (!shallow(drawnRange, target)) scheduleDrawing();
    });
  }

  function measureChunks(): void {
    for (const { key, bounds } of chunkViews.measureViews()) {
      layout.setRowCount(key, bounds.height / metrics.lineHeight);
    }
    scheduleDrawing();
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
  useEffect(() => () => cancelAnimationFrame(frameRequestRef.current), []);
  useEffect(() => {
    if (errorLine !== undefined && !store.getState().isFocused) revealTarget();
  }, [store, errorLine, revealTarget]);

  return {
    chunkViews,
    scrollViewProps: {
      ref: scrollViewRef,
      nestedScrollEnabled: true,
      keyboardShouldPersistTaps: 'always',
      scrollEventThrottle: 16,
      onLayout({ nativeEvent }) {
        viewRef.current.height = nativeEvent.layout.height;
        layout.setColumnCount(countFittingColumns(nativeEvent.layout.width, metrics));
        measureChunks();
        revealTarget();
      },
      onContentSizeChange() {
        measureChunks();
        if (store.getState().isTyping) revealTarget();
      },
      onScroll({ nativeEvent }) {
        viewRef.current.offset = nativeEvent.contentOffset.y;
        scheduleDrawing();
      },
    },
  };
}
