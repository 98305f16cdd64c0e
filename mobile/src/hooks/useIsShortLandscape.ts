import { useWindowDimensions } from 'react-native';

import { useIsWideLayout } from './useIsWideLayout';

const MIN_WIDTH = 640;
const MAX_HEIGHT = 480;

/** Returns whether the window is a phone in landscape whose one pane has spare width and little height. */
export function useIsShortLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return !useIsWideLayout() && width >= MIN_WIDTH && height <= MAX_HEIGHT;
}
