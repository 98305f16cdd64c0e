import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { selectCaret, type EditorState } from './editor.store';
import { getLineTop, type LayerProps } from './useEditorMetrics';

/** Lines drawn past each edge of the view, for a scroll that runs ahead of the rendering. */
const OVERSCAN_LINE_COUNT = 10;
const LEFT_MARGIN_COLUMN_COUNT = 9;
const RIGHT_MARGIN_COLUMN_COUNT = 3;

type AxisProps = ScrollViewProps & { ref: RefObject<ScrollView | null> };

interface ScrollAxis {
  scrollViewProps: AxisProps;
  /** Scrolls by the least distance that shows the content from `start` to `end`. */
  revealRange: (start: number, end: number) => void;
}

function useScrollAxis(
  axis: 'x' | 'y',
  onResize: () => void,
  onRangeChange?: (start: number, end: number) => void,
): ScrollAxis {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewRef = useRef({ offset: 0, length: 0 });

  function updateView(changes: Partial<typeof viewRef.current>): void {
    const { offset, length } = Object.assign(viewRef.current, changes);
    if (length > 0) onRangeChange?.(offset, offset + length);
  }

  return {
    revealRange(start, end) {
      const { offset, length } = viewRef.current;
      const nextOffset = Math.max(0, Math.min(start, Math.max(offset, end - length)));
      if (length > 0 && nextOffset !== offset) scrollViewRef.current?.scrollTo({ [axis]: nextOffset, animated: false });
    },
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: axis === 'x',
      nestedScrollEnabled: true,
      keyboardShouldPersistTaps: 'always',
      scrollEventThrottle: 16,
      contentContainerStyle: { flexGrow: 1 },
      onLayout({ nativeEvent: { layout } }) {
        updateView({ length: axis === 'x' ? layout.width : layout.height });
        onResize();
      },
      onScroll: ({ nativeEvent: { contentOffset } }) => updateView({ offset: contentOffset[axis] }),
    },
  };
}

/**
 * Returns the props of the editor's two scroll views. It publishes the range of lines to draw, and keeps the caret in
 * view, or `errorLine` (from 1) while the editor is not focused.
 */
export function useViewport(
  { store, metrics }: LayerProps,
  errorLine: number | undefined,
): { verticalProps: AxisProps; horizontalProps: AxisProps } {
  const { lineHeight, characterWidth } = metrics;
  const horizontalAxis = useScrollAxis('x', revealTarget);
  const verticalAxis = useScrollAxis('y', revealTarget, (top, bottom) => {
    const startLineIndex = Math.max(0, Math.floor(top / lineHeight) - OVERSCAN_LINE_COUNT);
    const endLineIndex = Math.floor(top / lineHeight) + Math.ceil((bottom - top) / lineHeight) + OVERSCAN_LINE_COUNT;
    const drawn = store.getState();
    if (startLineIndex < drawn.startLineIndex || endLineIndex > drawn.endLineIndex) {
      store.setState({ startLineIndex, endLineIndex });
    }
  });

  function revealLine(lineIndex: number): void {
    verticalAxis.revealRange(getLineTop(lineIndex - 1, metrics), getLineTop(lineIndex + 2, metrics));
  }

  function revealTarget(): void {
    const state = store.getState();
    if (!state.isFocused && errorLine !== undefined) revealLine(errorLine - 1);
    const caret = selectCaret(state);
    if (!caret) return;
    revealLine(caret.lineIndex);
    horizontalAxis.revealRange(
      (caret.columnIndex - LEFT_MARGIN_COLUMN_COUNT) * characterWidth,
      (caret.columnIndex + RIGHT_MARGIN_COLUMN_COUNT) * characterWidth,
    );
  }

  const followCaret = useLatestCallback(({ selection, isFocused }: EditorState, previous: EditorState) => {
    // A tap reports the focus before the new caret, so the focus alone must not scroll to the old one.
    if (selection !== previous.selection) revealTarget();
    if (previous.isFocused && !isFocused) horizontalAxis.revealRange(0, 0);
  });
  const followError = useLatestCallback(revealTarget);
  useEffect(() => store.subscribe(followCaret), [store, followCaret]);
  useEffect(() => {
    if (errorLine !== undefined && !store.getState().isFocused) followError();
  }, [store, errorLine, followError]);

  return { verticalProps: verticalAxis.scrollViewProps, horizontalProps: horizontalAxis.scrollViewProps };
}
