import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SpringPressable } from '../controls/SpringPressable';
import { TONE_STYLES, type Tone } from '../variants';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ tone, onPress, className, ...viewProps }: CardProps): ReactElement {
  const cardClass = mergeClasses(
    'rounded-card border border-line bg-card p-4',
    tone && TONE_STYLES[tone].surfaceClass,
    className,
  );
  if (onPress) return <SpringPressable pressedScale={0.98} className={cardClass} onPress={onPress} {...viewProps} />;
  return <View className={cardClass} {...viewProps} />;
}
