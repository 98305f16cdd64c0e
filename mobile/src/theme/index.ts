export { FONT_ASSETS } from './fonts';
export { ThemeProvider, ThemeScope, useTheme } from './ThemeProvider';
export { FONT_FAMILIES, FONT_SIZES, RADII, SHADOWS, THEME_COLORS } from './tokens';
export type { ColorName, ColorScheme, ThemeColors } from './tokens';
export { WORLD_COLORS, type WorldColors } from './world-colors';
