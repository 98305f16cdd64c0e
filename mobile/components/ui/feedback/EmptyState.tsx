import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Mascot, type MascotMood } from '../graphics/Artwork';
import { Icon, type IconName } from '../graphics/Icon';
import { Text } from '../Text';

/** On a phone in landscape, the illustration would push the explanation and the actions out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 480;

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  mood?: MascotMood;
  /** Shown on a disc at the illustration's edge. */
  icon?: IconName;
  /** The illustration is omitted in a shorter window. */
  minHeightForIllustration?: number;
  className?: string;
}

/** A round illustration and an explanation. The children are the actions below them. */
export function EmptyState({
  title,
  message,
  mood,
  icon,
  minHeightForIllustration = MIN_HEIGHT_FOR_ILLUSTRATION,
  className,
  children,
}: EmptyStateProps): ReactElement {
  const hasIllustration = useWindowDimensions().height >= minHeightForIllustration;
  return (
    <View className={mergeClasses('w-full max-w-[400px] items-center gap-2 self-center', className)}>
      <View
        className={mergeClasses(
          'mb-1 rounded-full border border-dashed border-accent p-2.5',
          !hasIllustration && 'hidden',
        )}
      >
        <View className="h-40 w-40 items-center justify-center rounded-full bg-accent-wash">
          <Mascot isDeferred mood={mood} className="h-36 w-32" />
        </View>
        {icon && (
          <View className="absolute -right-1 top-4 h-14 w-14 items-center justify-center rounded-full border-4 border-page bg-ink">
            <Icon name={icon} size={24} color="page" />
          </View>
        )}
      </View>
      <Text variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text className="text-center text-base text-muted">{message}</Text>
      <View className="mt-3 gap-2 self-stretch">{children}</View>
    </View>
  );
}
