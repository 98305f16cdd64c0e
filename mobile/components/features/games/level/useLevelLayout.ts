import { clampNumber } from '@blinkbench/engine/utilities';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_SIDE_BY_SIDE_WIDTH = 640;
const MIN_EDITOR_WIDTH = 340;
const MAX_EDITOR_WIDTH = 480;
const BOARD_MARGIN = 12;
const HEADER_HEIGHT = 58;
/** The board's largest share of the window's height while the program is below it. */
const STACKED_BOARD_FRACTION = 0.31;

interface LevelLayout {
  isSideBySide: boolean;
  editorWidth: number;
  boardBounds: { maxWidth: number; maxHeight: number };
}

/** Puts the program below the board, or beside it in a landscape window. */
export function useLevelLayout(): LevelLayout {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top;
  if (window.width < MIN_SIDE_BY_SIDE_WIDTH || width < height) {
    const boardBounds = { maxWidth: width - 2 * BOARD_MARGIN, maxHeight: height * STACKED_BOARD_FRACTION };
    return { isSideBySide: false, editorWidth: width, boardBounds };
  }
  const editorWidth = clampNumber(width * 0.42, MIN_EDITOR_WIDTH, MAX_EDITOR_WIDTH);
  const boardBounds = {
    maxWidth: width - editorWidth - 2 * BOARD_MARGIN,
    maxHeight: height - HEADER_HEIGHT - BOARD_MARGIN,
  };
  return { isSideBySide: true, editorWidth, boardBounds };
}
