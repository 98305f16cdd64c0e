import { Text } from '@blinkbench/mobile/components/ui';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_TITLE_FONT_SCALE = 1.1;

/** The title in a `ScreenHeader`. With large text in portrait it may take a second line. */
export function HeaderTitle({ title }: { title: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const lineCount = useFontScale() > 1 && height > width ? 2 : 1;
  return (
    <Text
      variant="heading"
      role="heading"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      className="shrink"
    >
      {title}
    </Text>
  );
}
