import { BLOCK_DEFINITIONS, type BlockType } from '@blinkbench/engine/blocks';
import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  BLOCK_TONES,
  getIndent,
  getMinBlockHeight,
  getIndentBarWidth,
  getToneName,
  type BlockSize,
  type ToneName,
} from './block-appearance';
import { BLOCK_STYLES, TONE_STYLES } from './block-styles';

const NOTCH_OFFSET = 13;

/** Returns the outline of a statement, or of the top arm of a C-shape, which stays square where its indent bar joins. */
export function getFaceStyle(type: BlockType, size: BlockSize, hasIndentBar: boolean): StyleProp<ViewStyle> {
  const { shape } = BLOCK_DEFINITIONS[type];
  return [
    BLOCK_STYLES.face,
    TONE_STYLES[getToneName(type)].surface,
    shape === 'root' && BLOCK_STYLES.rootFace,
    shape === 'branch' && BLOCK_STYLES.branchFace,
    type === 'else' && BLOCK_STYLES.elseFace,
    hasIndentBar && BLOCK_STYLES.armFace,
    { minHeight: getMinBlockHeight(type, size) },
  ];
}

interface ShapeProps {
  tone: ToneName;
  depth: number;
}

/** The connector tab of the block above. With the background as its `fill`, it is an empty notch. */
export function Notch({ tone, depth, fill }: ShapeProps & { fill?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={24} height={7} style={[BLOCK_STYLES.notch, { left: getIndent(depth) + NOTCH_OFFSET }]}>
      <Path
        d="M0 0 5 5q1 1 2.5 1h9Q18 6 19 5l5-5"
        fill={colors[fill ?? BLOCK_TONES[tone].fill]}
        stroke={colors[BLOCK_TONES[tone].edge]}
      />
    </Svg>
  );
}

/** One row's part of a C-shape's left side. It overlaps the row above, to hide the border of the top arm. */
export function IndentBar({ tone, depth }: ShapeProps): ReactElement {
  const frame = { left: getIndent(depth), width: getIndentBarWidth(depth) + 1 };
  return <View cssInterop={false} style={[frame, BLOCK_STYLES.indentBar, TONE_STYLES[tone].surface]} />;
}

/** Hides the top border of an arm where the indent bar above enters it. */
export function IndentBarJoint({ tone, depth }: ShapeProps): ReactElement {
  return (
    <View
      cssInterop={false}
      style={[{ width: getIndentBarWidth(depth) - 1 }, BLOCK_STYLES.indentBarJoint, TONE_STYLES[tone].surface]}
    />
  );
}

/** The bottom arm of a C-shape. */
export function Footer({ tone, depth }: ShapeProps): ReactElement {
  return (
    <View cssInterop={false} style={[BLOCK_STYLES.footer, TONE_STYLES[tone].surface]}>
      <IndentBarJoint tone={tone} depth={depth} />
    </View>
  );
}
