import { useWindowDimensions } from 'react-native';

const CONTENT_HEIGHT_FRACTION = 0.26;

export function usePaneContentHeight(): number {
  return Math.round(useWindowDimensions().height * CONTENT_HEIGHT_FRACTION);
}
