import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../theme';

const MIN_REGULAR_WIDTH = 340;

/** Returns whether the window is too narrow, at the user's text size, for a bar with both icons and labels. */
export function useIsNarrowLayout(minWidth = MIN_REGULAR_WIDTH): boolean {
  return useWindowDimensions().width / useFontScale() < minWidth;
}
