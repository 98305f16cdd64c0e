import { Text } from '@blinkbench/mobile/components/ui';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

interface HeaderTitleProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'maxFontSizeMultiplier'> {
  title: string;
}

/** The title in a `ScreenHeader`. With large text in portrait it may take a second line. */
export function HeaderTitle({ title, ...textProps }: HeaderTitleProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const lineCount = useFontScale() > 1 && height > width ? 2 : 1;
  return (
    <Text variant="heading" role="heading" numberOfLines={lineCount} className="shrink" {...textProps}>
      {title}
    </Text>
  );
}
