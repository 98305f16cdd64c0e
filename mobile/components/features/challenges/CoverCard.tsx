import { Artwork, GradientFill, SpringPressable } from '@blinkbench/mobile/components/ui';
import type { ColorName } from '@blinkbench/mobile/src/theme';
import type { FC, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

export interface Cover {
  /** A transparent drawing whose subject is in its right third. */
  source: FC<SvgProps>;
  aspectRatio: number;
  gradient: { from: ColorName; to: ColorName };
}

interface CoverCardProps extends PropsWithChildren {
  cover: Cover;
  label: string;
  onPress: () => void;
}

/** A button with its text on a cover, which keeps its right edge and is cropped on its left. */
export function CoverCard({
  cover: { source, aspectRatio, gradient },
  label,
  onPress,
  children,
}: CoverCardProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.98}
      className="min-h-28 grow justify-center overflow-hidden rounded-card"
      onPress={() => onPress()}
    >
      <GradientFill {...gradient} radius={0} />
      <View className="absolute bottom-0 right-0 h-full max-h-[120px]" style={{ aspectRatio }}>
        <Artwork isDeferred source={source} className="flex-1" />
      </View>
      <View className="w-[66%] items-start py-3 pl-5">{children}</View>
    </SpringPressable>
  );
}
