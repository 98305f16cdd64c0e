import { BLOCK_DEFINITIONS, type BlockType } from '@blinkbench/engine/blocks';
import { useTheme, type ColorName, type ThemeColors } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  FOOTER_HEIGHT,
  getBlockTone,
  getIndent,
  getMinBlockHeight,
  getSpineWidth,
  type BlockMetrics,
  type BlockTone,
} from './block-appearance';

const BLOCK_RADIUS = 8;
const ROOT_RADIUS = 16;
const MIN_C_SHAPE_WIDTH = 116;
const NOTCH_OFFSET = 13;

/** Returns the outline of a statement, or of the top arm of a C-shape, which stays square where its spine joins. */
export function getBlockStyle(
  type: BlockType,
  metrics: BlockMetrics,
  colors: ThemeColors,
  hasSpine: boolean,
): ViewStyle {
  const { shape } = BLOCK_DEFINITIONS[type];
  const tone = getBlockTone(type);
  const radius = shape === 'root' ? ROOT_RADIUS : BLOCK_RADIUS;
  return {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: hasSpine ? MIN_C_SHAPE_WIDTH : 0,
    minHeight: getMinBlockHeight(type, metrics),
    paddingLeft: type === 'else' ? 31 : 9,
    paddingRight: 8,
    backgroundColor: colors[tone.fill],
    borderColor: colors[tone.edge],
    borderWidth: 1,
    borderRadius: radius,
    borderTopLeftRadius: shape === 'branch' ? 0 : radius,
    borderBottomLeftRadius: hasSpine ? 0 : radius,
  };
}

interface NotchProps {
  fill: ColorName;
  edge: ColorName;
  depth?: number;
}

/** The tab with which the block above reaches down. In the colour of the background it is an empty notch. */
export function Notch({ fill, edge, depth = 0 }: NotchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute -top-px"
      style={{ left: getIndent(depth) + NOTCH_OFFSET }}
    >
      <Svg width={24} height={7}>
        <Path d="M0 0 5 5q1 1 2.5 1h9Q18 6 19 5l5-5" fill={colors[fill]} stroke={colors[edge]} />
      </Svg>
    </View>
  );
}

/** One row's part of a C-shape's left side. It overlaps the row above, to hide the border of the top arm. */
export function Spine({ tone, depth }: { tone: BlockTone; depth: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="absolute -top-px bottom-0 border-x"
      style={{
        left: getIndent(depth),
        width: getSpineWidth(depth) + 1,
        backgroundColor: colors[tone.fill],
        borderColor: colors[tone.edge],
      }}
    />
  );
}

/** Hides the top border of an arm where the spine above enters it. */
export function SpineJoint({ tone, depth }: { tone: BlockTone; depth: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="absolute -top-0.5 left-0 h-1"
      style={{ width: getSpineWidth(depth) - 1, backgroundColor: colors[tone.fill] }}
    />
  );
}

/** The bottom arm of a C-shape. */
export function Footer({ tone, depth }: { tone: BlockTone; depth: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="rounded-b-lg rounded-tr-lg border"
      style={{
        width: MIN_C_SHAPE_WIDTH,
        height: FOOTER_HEIGHT,
        backgroundColor: colors[tone.fill],
        borderColor: colors[tone.edge],
      }}
    >
      <SpineJoint tone={tone} depth={depth} />
    </View>
  );
}
