import { Artwork, SpringPressable } from '@blinkbench/mobile/components/ui';
import { useState, type FC, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

interface CoverCardProps extends PropsWithChildren {
  /** A drawing whose subject is in its right third. */
  cover: FC<SvgProps>;
  coverAspectRatio: number;
  label: string;
  onPress: () => void;
}

/** A button with its text on a cover. Where the text needs more height, the cover is cropped on its left. */
export function CoverCard({ cover, coverAspectRatio, label, onPress, children }: CoverCardProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <SpringPressable aria-label={label} pressedScale={0.98} className="grow" onPress={() => onPress()}>
      <View
        className="grow justify-center overflow-hidden rounded-card bg-code"
        style={{ minHeight: width / coverAspectRatio }}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <View className="absolute inset-y-0 right-0 min-w-full" style={{ width: height * coverAspectRatio }}>
          <Artwork source={cover} fit="cover" className="flex-1" />
        </View>
        <View className="w-[68%] items-start py-3 pl-5">{children}</View>
      </View>
    </SpringPressable>
  );
}
