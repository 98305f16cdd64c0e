import { useCallback, useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

interface ScrollAxis {
  viewLength: number;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Scrolls by the least distance that shows the content from `start` to `end`. It changes with `viewLength`. */
  revealRange: (start: number, end: number) => void;
}

export function useScrollAxis(axis: 'x' | 'y', onScroll?: (offset: number) => void): ScrollAxis {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewLength, setViewLength] = useState(0);

  const revealRange = useCallback(
    (start: number, end: number) => {
      const offset = Math.max(0, Math.min(start, Math.max(offsetRef.current, end - viewLength)));
      if (viewLength === 0 || offset === offsetRef.current) return;
      scrollViewRef.current?.scrollTo({ [axis]: offset, animated: false });
    },
    [axis, viewLength],
  );

  return {
    viewLength,
    revealRange,
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: axis === 'x',
      nestedScrollEnabled: true,
      keyboardShouldPersistTaps: 'always',
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent: { layout } }) => setViewLength(axis === 'x' ? layout.width : layout.height),
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        offsetRef.current = contentOffset[axis];
        onScroll?.(contentOffset[axis]);
      },
    },
  };
}
