import { useFontScale } from '@blinkbench/mobile/src/theme';
import { PixelRatio, Platform, type TextStyle } from 'react-native';
import { useStore } from 'zustand';

import type { EditorStore } from './editor.store';

export const VERTICAL_PADDING = 12;
export const HORIZONTAL_PADDING = 4;
/** Android reads the colour `transparent`, whose value is 0, as unset. */
export const INVISIBLE_TEXT_COLOR = '#FFFFFF00';

const BASE_FONT_SIZE = 14;
const LINE_HEIGHT_EM = 1.6;
/** The advance of each Source Code Pro glyph. */
const CHARACTER_WIDTH_EM = 0.6;
/** Keeps a float error in Android's conversion to pixels from being rounded up to one more. */
const LINE_HEIGHT_TOLERANCE = Platform.OS === 'android' ? 0.01 : 0;

export interface EditorMetrics {
  lineHeight: number;
  characterWidth: number;
  /** Shared by the input and the coloured lines under it. It includes the font scale. */
  textStyle: TextStyle;
  /** `textStyle` with the margins at which the input wraps. */
  sourceStyle: TextStyle;
  /** The line height and width of a line's number. */
  numberStyle: TextStyle;
  gutterWidth: number;
}

/** The props of each layer that is drawn in the text's coordinates. */
export interface LayerProps {
  store: EditorStore;
  metrics: EditorMetrics;
}

function createFontMetrics(fontScale: number): Pick<EditorMetrics, 'lineHeight' | 'characterWidth' | 'textStyle'> {
  const fontSize = Math.round(BASE_FONT_SIZE * fontScale);
  // Android rounds each line up to whole pixels, which would shift the input against the coloured lines.
  const lineHeight = PixelRatio.roundToNearestPixel(Math.round(fontSize * LINE_HEIGHT_EM));
  return {
    lineHeight,
    characterWidth: fontSize * CHARACTER_WIDTH_EM,
    textStyle: {
      fontSize,
      lineHeight: lineHeight - LINE_HEIGHT_TOLERANCE,
      includeFontPadding: false,
    },
  };
}

export function useEditorMetrics(store: EditorStore): EditorMetrics {
  const fontScale = useFontScale();
  const gutterWidth = useStore(store, ({ lineCount }) => 24 + 8 * Math.max(2, String(lineCount).length));
  const fontMetrics = createFontMetrics(fontScale);
  const sourceStyle = {
    ...fontMetrics.textStyle,
    marginLeft: gutterWidth + HORIZONTAL_PADDING,
    marginRight: HORIZONTAL_PADDING,
  };
  const numberStyle = { lineHeight: fontMetrics.textStyle.lineHeight, includeFontPadding: false, width: gutterWidth };
  return { ...fontMetrics, sourceStyle, numberStyle, gutterWidth };
}

export function getRowTop(row: number, { lineHeight }: EditorMetrics): number {
  return VERTICAL_PADDING + row * lineHeight;
}

export function countFittingColumns(viewWidth: number, { gutterWidth, characterWidth }: EditorMetrics): number {
  return Math.floor((viewWidth - gutterWidth - 2 * HORIZONTAL_PADDING) / characterWidth);
}
