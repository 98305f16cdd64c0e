import { useCallback, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { shallow } from 'zustand/shallow';

import { LineLayout, type LineWindow } from './line-layout';

interface WindowedLines extends LineWindow {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  recordLineHeight: (line: number, height: number) => void;
}

/**
 * Selects the lines near the view, and scrolls to `revealedLine` when it changes; 0 stands for none. A FlatList would
 * show an empty frame after each jump, since it renders the new lines only once it has scrolled.
 */
export function useLineWindow(lineCount: number, revealedLine: number): WindowedLines {
  const layout = useMemo(() => new LineLayout(lineCount), [lineCount]);
  const scrollViewRef = useRef<ScrollView>(null);
  const viewRef = useRef({ scrollOffset: 0, height: 0 });
  const [lineWindow, setLineWindow] = useState(() => layout.getWindow(0, 0));

  const updateWindow = useCallback(() => {
    const nextWindow = layout.getWindow(viewRef.current.scrollOffset, viewRef.current.height);
    setLineWindow((currentWindow) => (shallow(currentWindow, nextWindow) ? currentWindow : nextWindow));
  }, [layout]);

  function getRevealOffset(): number {
    const { scrollOffset, height } = viewRef.current;
    return revealedLine > 0 && height > 0 ? layout.getRevealOffset(revealedLine, scrollOffset, height) : scrollOffset;
  }

  const revealLine = useLatestCallback(() => {
    const y = getRevealOffset();
    if (y !== viewRef.current.scrollOffset) scrollViewRef.current?.scrollTo({ y, animated: false });
    viewRef.current.scrollOffset = y;
    updateWindow();
  });
  useLayoutEffect(() => revealLine(), [revealLine, revealedLine, layout]);

  // A line that turns out to wrap can push the revealed one out of view.
  const recordLineHeight = useLatestCallback((line: number, height: number) => {
    const wasRevealed = getRevealOffset() === viewRef.current.scrollOffset;
    if (layout.setLineHeight(line, height) && wasRevealed) revealLine();
  });

  return {
    ...lineWindow,
    recordLineHeight,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        viewRef.current.scrollOffset = nativeEvent.contentOffset.y;
        updateWindow();
      },
      onLayout: ({ nativeEvent }) => {
        viewRef.current.height = nativeEvent.layout.height;
        revealLine();
      },
    },
  };
}
