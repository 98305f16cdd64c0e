import { useWindowDimensions, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

export type FontScaleProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Returns the factor by which the user's font setting scales `Text`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns the variable that scales text classes on web. Phones scale text by themselves. */
export function getFontScaleStyle(_props?: FontScaleProps): Record<string, string> | undefined {
  return undefined;
}
