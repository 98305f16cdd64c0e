import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pulse } from '../motion';

/** A pulsing shape that stands where content is loading. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className={mergeClasses('overflow-hidden rounded-panel bg-inset', className)}>
      <Pulse style={{ flex: 1, backgroundColor: colors.track }} />
    </View>
  );
}
