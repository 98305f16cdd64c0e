// A program draws hundreds of views, so they take styles that are compiled once instead of class names, which NativeWind
// resolves for each view. Block colours are equal in both themes.
import { FONT_FAMILIES, THEME_COLORS } from '@blinkbench/mobile/src/theme';
import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import {
  BLOCK_METRICS,
  BLOCK_TONES,
  FOOTER_HEIGHT,
  type BlockMetrics,
  type BlockTone,
  type ToneName,
} from './block-appearance';

const COLORS = THEME_COLORS.light;
const TOUCH_TARGET_SIZE = 44;
const PART_GAP = 6;
const BLOCK_RADIUS = 8;
const MIN_C_SHAPE_WIDTH = 116;

/** react-native-web makes each view a stacking context, which the browser paints and hit-tests as a separate layer. */
const UNLAYERED = Platform.select<object>({ web: { position: 'static', zIndex: 'auto' } });

const WRAPPING_LINE: ViewStyle = {
  maxWidth: '100%',
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
  gap: PART_GAP,
};

export const BLOCK_STYLES = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  raisedRow: { zIndex: 1 },
  dragged: { opacity: 0.3 },
  face: {
    ...WRAPPING_LINE,
    flexShrink: 1,
    paddingVertical: 2,
    paddingLeft: 9,
    paddingRight: 8,
    borderWidth: 1,
    borderRadius: BLOCK_RADIUS,
  },
  rootFace: { borderRadius: 2 * BLOCK_RADIUS },
  armFace: { minWidth: MIN_C_SHAPE_WIDTH, borderBottomLeftRadius: 0 },
  branchFace: { borderTopLeftRadius: 0 },
  elseFace: { paddingLeft: 31 },
  footer: {
    width: MIN_C_SHAPE_WIDTH,
    height: FOOTER_HEIGHT,
    borderWidth: 1,
    borderRadius: BLOCK_RADIUS,
    borderTopLeftRadius: 0,
  },
  indentBar: { position: 'absolute', top: -1, bottom: 0, borderLeftWidth: 1, borderRightWidth: 1 },
  indentBarJoint: { position: 'absolute', top: -2, left: 0, height: 4 },
  notch: { position: 'absolute', top: -1, pointerEvents: 'none' },
  phrase: { ...UNLAYERED, ...WRAPPING_LINE },
  unitPhrase: { flexWrap: 'nowrap' },
  statementPhrase: { marginVertical: 2 },
  outlinedSlot: { position: 'relative' },
  name: { ...UNLAYERED, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: PART_GAP },
  caption: { ...UNLAYERED, flexShrink: 1, paddingRight: PART_GAP, fontFamily: FONT_FAMILIES.medium },
  literalPill: { backgroundColor: COLORS.white },
  editablePill: { minWidth: TOUCH_TARGET_SIZE },
  labelOnlyValue: { justifyContent: 'center' },
  leadingSlotValue: { paddingLeft: 2 },
  trailingSlotValue: { paddingRight: 2 },
  literalText: { color: COLORS.black },
  optionText: { color: COLORS.white },
  codeText: { fontFamily: FONT_FAMILIES.monoBold },
});

interface SizeStyles extends Record<'button' | 'pill' | 'chevronPill' | 'value', ViewStyle> {
  text: TextStyle;
}

function createSizeStyles({ slotHeight, slotPadding }: BlockMetrics): SizeStyles {
  const overhang = (TOUCH_TARGET_SIZE - slotHeight) / 2;
  const slot = { ...UNLAYERED, minHeight: slotHeight, paddingLeft: slotPadding, paddingRight: slotPadding };
  return StyleSheet.create({
    text: { ...UNLAYERED, flexShrink: 1, fontFamily: FONT_FAMILIES.bold },
    // As tall as a touch target, without making its row taller.
    button: {
      ...UNLAYERED,
      maxWidth: '100%',
      minHeight: TOUCH_TARGET_SIZE,
      paddingVertical: overhang,
      marginVertical: -overhang,
    },
    pill: {
      ...slot,
      maxWidth: '100%',
      minWidth: slotHeight + PART_GAP,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: slotHeight / 2,
    },
    chevronPill: { paddingRight: slotPadding - 4 },
    value: {
      ...WRAPPING_LINE,
      ...slot,
      flexShrink: 1,
      minWidth: TOUCH_TARGET_SIZE,
      paddingVertical: 2,
      borderWidth: 1,
      borderColor: `${COLORS.white}B3`,
      borderRadius: slotHeight / 2 + 4,
    },
  });
}

export const SIZE_STYLES = {
  regular: createSizeStyles(BLOCK_METRICS.regular),
  tray: createSizeStyles(BLOCK_METRICS.tray),
  compact: createSizeStyles(BLOCK_METRICS.compact),
};

interface ToneStyles {
  surface: ViewStyle;
  optionPill: ViewStyle;
  text: TextStyle;
}

function createToneStyles({ fill, edge, ink }: BlockTone): ToneStyles {
  return StyleSheet.create({
    surface: { backgroundColor: COLORS[fill], borderColor: COLORS[edge] },
    optionPill: { backgroundColor: COLORS[edge] },
    text: { color: COLORS[ink] },
  });
}

export const TONE_STYLES = Object.fromEntries(
  Object.entries(BLOCK_TONES).map(([name, tone]) => [name, createToneStyles(tone)]),
) as Record<ToneName, ToneStyles>;
