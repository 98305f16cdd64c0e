import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 720;
const MAX_CONTENT_HEIGHT_FRACTION = 0.35;

interface PanelHeight {
  /** True where the editor has no height to spare for a goal panel. */
  isShortWindow: boolean;
  /** The limit on the scrolling content of an expanded goal panel. */
  maxContentHeight: number;
}

export function usePanelHeight(): PanelHeight {
  const { height } = useWindowDimensions();
  return { isShortWindow: height < MIN_REGULAR_WINDOW_HEIGHT, maxContentHeight: height * MAX_CONTENT_HEIGHT_FRACTION };
}
