import { HOLD_DURATIONS_MS } from '@blinkbench/mobile/src/lib/scroll-holds';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import { startTransition, useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, type ScrollView, type ScrollViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { shallow } from 'zustand/shallow';

import { countFittingColumns, LineLayout, type LineWindow } from './line-layout';

interface WindowedLines extends LineWindow {
  /** The latest `targetLine` that was in view. */
  revealedLine: number;
  /** A line of up to this many characters has a known height. Others must call `recordLineHeight`. */
  columnCount: number;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  recordLineHeight: (line: number, height: number) => void;
}

function useLineLayout(lineCount: number, viewWidth: number): LineLayout {
  // Android scales fonts non-linearly, so no height is known at another scale.
  const columnCount = useFontScale() === 1 ? countFittingColumns(viewWidth) : 0;
  return new LineLayout(lineCount, columnCount);
}

/**
 * Selects the lines near the view, and scrolls to `targetLine` when it changes; 0 stands for none. While `isRunning`, it
 * scrolls only when no hold is active. A FlatList would show an empty frame after each jump, since it renders the new
 * lines only once it has scrolled.
 */
export function useLineWindow(
  lineCount: number,
  targetLine: number,
  isRunning: boolean,
  initialHeight: number,
): WindowedLines {
  const [viewSize, setViewSize] = useState(() => ({ width: Dimensions.get('window').width, height: 0 }));
  const layout = useLineLayout(lineCount, viewSize.width);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollRef = useRef({ offset: 0, holdEndMs: 0 });
  const [lineWindow, setLineWindow] = useState(() => layout.getVisibleWindow(0, initialHeight));
  const [revealedLine, setRevealedLine] = useState(targetLine);
  if (!isRunning && revealedLine !== targetLine) setRevealedLine(targetLine);

  function mountVisibleLines(): void {
    const visibleWindow = layout.getVisibleWindow(scrollRef.current.offset, viewSize.height);
    if (visibleWindow.firstLine < lineWindow.firstLine || visibleWindow.lastLine > lineWindow.lastLine) {
      setLineWindow(visibleWindow);
    }
  }

  /** The lines in view render at once, and those around them when there is time. */
  function updateWindow(): void {
    if (viewSize.height === 0) return;
    mountVisibleLines();
    const overscanWindow = layout.getOverscanWindow(scrollRef.current.offset, viewSize.height);
    if (!shallow(lineWindow, overscanWindow)) startTransition(() => setLineWindow(overscanWindow));
  }

  function isInView(line: number): boolean {
    return line === 0 || viewSize.height === 0 || layout.isInView(line, scrollRef.current.offset, viewSize.height);
  }

  function scrollToLine(line: number): void {
    scrollRef.current.offset = layout.getRevealOffset(line, viewSize.height);
    scrollViewRef.current?.scrollTo({ y: scrollRef.current.offset, animated: false });
    mountVisibleLines();
  }

  function holdView(durationMs: number): void {
    scrollRef.current.holdEndMs = performance.now() + durationMs;
  }

  /** Returns 0, or else the rest of the hold that prevented it, in milliseconds. */
  const revealTarget = useEffectEvent((): number => {
    if (!isInView(targetLine)) {
      const remainingHoldMs = scrollRef.current.holdEndMs - performance.now();
      if (isRunning && remainingHoldMs > 0) return remainingHoldMs;
      scrollToLine(targetLine);
      holdView(HOLD_DURATIONS_MS.jump);
    }
    if (revealedLine !== targetLine) setRevealedLine(targetLine);
    return 0;
  });

  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function revealAfterHold(): void {
      const remainingHoldMs = revealTarget();
      if (remainingHoldMs > 0) timer = setTimeout(revealAfterHold, remainingHoldMs);
    }
    revealAfterHold();
    return () => clearTimeout(timer);
  }, [targetLine, isRunning, layout, viewSize.height]);

  const handleResize = useEffectEvent(updateWindow);
  useLayoutEffect(() => handleResize(), [layout, viewSize.height]);

  // A line that turns out to wrap can push the revealed one out of view.
  const recordLineHeight = useLatestCallback((line: number, height: number) => {
    const wasInView = isInView(revealedLine);
    layout.setLineHeight(line, height);
    if (wasInView && !isInView(revealedLine)) scrollToLine(revealedLine);
  });

  return {
    ...lineWindow,
    revealedLine,
    columnCount: layout.columnCount,
    recordLineHeight,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onTouchStart: () => holdView(HOLD_DURATIONS_MS.touch),
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        // `scrollToLine` has already recorded the offset of its own scroll.
        if (Math.abs(contentOffset.y - scrollRef.current.offset) < 1) return;
        scrollRef.current.offset = contentOffset.y;
        holdView(HOLD_DURATIONS_MS.touch);
        updateWindow();
      },
      onLayout: ({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        if (height > 0) setViewSize({ width, height });
      },
    },
  };
}
