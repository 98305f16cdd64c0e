// tailwind.config.js loads this file in Node, so it imports nothing.

const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#09090B',
  accent: '#10B981',
  accentDeep: '#059669',
  accentSoft: '#6EE7B7',
  primary: '#047857',
  primaryDeep: '#065F46',
  primaryEdge: '#064E3B',
  danger: '#F43F5E',
  dangerFill: '#BE123C',
  warning: '#F59E0B',
  info: '#3B82F6',
  coverIndigo: '#4338CA',
  coverIndigoDeep: '#1E1B4B',
  coverGreen: '#022C22',
  code: '#111827',
  codeRaised: '#1F2937',
  codeKey: '#374151',
  codeMark: '#1E3260',
  codeInk: '#F3F4F6',
  codeMuted: '#A8AFBB',
  codeKeyword: '#FCD34D',
  codeFunction: '#93C5FD',
  codeNumber: '#C4B5FD',
  codeString: '#6EE7B7',
  codeVariable: '#F9A8D4',
  blockControl: '#FBBF24',
  blockRoot: '#FDE68A',
  blockControlInk: '#422006',
  blockPins: '#2563EB',
  blockMath: '#7C3AED',
  blockVariables: '#D0226E',
  blockSerial: '#0E7490',
  blockServo: '#4D7C0F',
  blockDisplays: '#0F766E',
  blockLights: '#A21CAF',
  blockMotors: '#C2410C',
  blockSensors: '#475569',
  blockControlEdge: '#D6950B',
  blockRootEdge: '#E3BC4A',
  blockPinsEdge: '#1E40AF',
  blockMathEdge: '#5B21B6',
  blockVariablesEdge: '#9D174D',
  blockSerialEdge: '#155E75',
  blockServoEdge: '#365314',
  blockDisplaysEdge: '#134E4A',
  blockLightsEdge: '#701A75',
  blockMotorsEdge: '#7C2D12',
  blockSensorsEdge: '#1E293B',
  arenaWall: '#7C3AED',
  padKey: '#3F3F46',
  padAmber: '#FBBF24',
  padRose: '#FB7185',
  padViolet: '#A78BFA',
  padSky: '#60A5FA',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F4F4F5',
  raised: '#FFFFFF',
  canvas: '#F4F4F5',
  line: '#E4E4E7',
  track: '#D4D4D8',
  ink: '#18181B',
  muted: '#52525B',
  faint: '#A1A1AA',
  accentInk: '#047857',
  accentTint: '#ECFDF5',
  accentWash: '#D1FAE5',
  accentLine: '#A7F3D0',
  dangerInk: '#BE123C',
  dangerTint: '#FFF1F2',
  dangerLine: '#FDA4AF',
  warningInk: '#92400E',
  warningTint: '#FFFBEB',
  warningLine: '#FDE68A',
  infoInk: '#1D4ED8',
  infoTint: '#EFF6FF',
  infoLine: '#BFDBFE',
  violetInk: '#6D28D9',
  tileAmber: '#FEF3C7',
  tileViolet: '#EDE9FE',
  tileSky: '#E0F2FE',
  tileRose: '#FFE4E6',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  page: '#09090B',
  card: '#18181B',
  inset: '#27272A',
  raised: '#3F3F46',
  canvas: '#09090B',
  line: '#27272A',
  track: '#3F3F46',
  ink: '#FAFAFA',
  muted: '#A1A1AA',
  faint: '#71717A',
  accentInk: '#34D399',
  accentTint: '#132A24',
  accentWash: '#06382B',
  accentLine: '#065F46',
  dangerInk: '#FDA4AF',
  dangerTint: '#371B22',
  dangerLine: '#881337',
  warningInk: '#FCD34D',
  warningTint: '#302415',
  warningLine: '#78350F',
  infoInk: '#93C5FD',
  infoTint: '#18243A',
  infoLine: '#1E3A8A',
  violetInk: '#C4B5FD',
  tileAmber: '#453A22',
  tileViolet: '#383154',
  tileSky: '#233C4D',
  tileRose: '#4A2C35',
};

/** Each colour is also a Tailwind colour under its kebab-case name: `accentInk` is `text-accent-ink`. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  regular: 'BeVietnamPro_400Regular',
  medium: 'BeVietnamPro_500Medium',
  semibold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
  extrabold: 'BeVietnamPro_800ExtraBold',
  // It has no ligatures, which would draw `<=` as one sign. Phones ignore the style that turns them off.
  mono: 'SourceCodePro_500Medium',
  monoBold: 'SourceCodePro_700Bold',
} as const;

export const FONT_SIZES = {
  xs: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  sm: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 22 },
  base: { fontSize: 16, lineHeight: 24 },
  lg: { fontSize: 18, lineHeight: 24 },
  xl: { fontSize: 20, lineHeight: 26 },
  '2xl': { fontSize: 24, lineHeight: 31 },
  '3xl': { fontSize: 32, lineHeight: 40 },
} as const;

export const MAX_FONT_SCALE = 1.6;

export const RADII = { panel: 16, input: 20, tile: 24, card: 28, sheet: 32, hero: 40 } as const;

/** Styles rather than classes: on native, NativeWind remounts a view whose `shadow-*` class comes and goes. */
export const SHADOWS = {
  soft: { boxShadow: '0 1px 4px rgba(9, 9, 11, 0.1)' },
  floating: { boxShadow: '0 8px 24px rgba(9, 9, 11, 0.14)' },
  sheet: { boxShadow: '0 -6px 20px rgba(9, 9, 11, 0.08)' },
  accent: { boxShadow: '0 6px 14px rgba(16, 185, 129, 0.28)' },
  raised: { boxShadow: `0 4px 0 ${FIXED_COLORS.primaryEdge}, 0 10px 18px rgba(16, 185, 129, 0.3)` },
} as const;

export function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
