export { getFontScaleStyle, useFontScale } from './font-scale';
export { ThemeProvider, ThemeScope, useTheme } from './ThemeProvider';
export { FONT_FAMILIES, MAX_FONT_SCALE, RADII, SHADOWS, THEME_COLORS } from './tokens';
export type { ColorName } from './tokens';
export { WORLD_COLORS, type WorldColors } from './world-colors';
