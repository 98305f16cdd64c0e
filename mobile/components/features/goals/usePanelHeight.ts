import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 720;
const MAX_CONTENT_HEIGHT_FRACTION = 0.35;
/** The code editor has a symbol toolbar and a problem bar, which take height of their own. */
const TYPED_CODE_CHROME_HEIGHT = 120;
const MIN_CONTENT_HEIGHT = 72;
/** Fits a goal's title of two lines and a failure of four. */
const MIN_EXPLANATION_HEIGHT = 148;

interface PanelHeight {
  /** True where the editor leaves no height for a goal panel. */
  isShortWindow: boolean;
  /** The limit on the scrolling content of an expanded goal panel. */
  maxContentHeight: number;
}

export function usePanelHeight(isAboveTypedCode = false, hasExplanation = false): PanelHeight {
  const { height } = useWindowDimensions();
  const freeHeight = height * MAX_CONTENT_HEIGHT_FRACTION - (isAboveTypedCode ? TYPED_CODE_CHROME_HEIGHT : 0);
  return {
    isShortWindow: height < MIN_REGULAR_WINDOW_HEIGHT,
    maxContentHeight: Math.max(freeHeight, hasExplanation ? MIN_EXPLANATION_HEIGHT : MIN_CONTENT_HEIGHT),
  };
}
