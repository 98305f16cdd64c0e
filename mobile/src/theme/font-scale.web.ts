import type { FontScaleProps } from './font-scale';
import { MAX_FONT_SCALE } from './tokens';

const DEFAULT_FONT_SIZE_PX = 16;

/** From the browser's font size setting, since react-native-web always reports a scale of 1. */
const FONT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;

export function useFontScale(): number {
  return Math.min(FONT_SCALE, MAX_FONT_SCALE);
}

export function getFontScaleStyle(props?: FontScaleProps): Record<string, string> | undefined {
  if (FONT_SCALE === 1) return undefined;
  const maxScale = props?.maxFontSizeMultiplier ?? MAX_FONT_SCALE;
  return { '--font-scale': String(props?.allowFontScaling === false ? 1 : Math.min(FONT_SCALE, maxScale)) };
}
