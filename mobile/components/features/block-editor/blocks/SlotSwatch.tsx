import { decodePicture } from '@blinkbench/engine/blocks';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

export const PICTURE_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];

export function ColorSwatch({ color, size }: { color: string; size: number }): ReactElement {
  return (
    <View className="rounded-full border border-muted" style={{ backgroundColor: color, width: size, height: size }} />
  );
}

export function PictureSwatch({ picture, size }: { picture: string; size: number }): ReactElement {
  const { colors } = useTheme();
  const dots = decodePicture(picture).flatMap((row, y) =>
    PICTURE_INDEXES.filter((x) => row & (0x80 >> x)).map((x) => `M${x} ${y}h.9v.9h-.9z`),
  );
  return (
    <Svg width={size} height={size} viewBox="-.55 -.55 9 9">
      <Rect x={-0.55} y={-0.55} width={9} height={9} rx={1} fill={colors.padKey} />
      <Path d={dots.join('') || 'M0 0'} fill={colors.padRose} />
    </Svg>
  );
}
