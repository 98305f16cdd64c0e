import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 900;

/** Returns whether the window is wide enough for side-by-side panes and grids. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
