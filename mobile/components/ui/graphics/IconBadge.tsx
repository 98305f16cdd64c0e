import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONE_STYLES, type Tone } from '../variants';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  className?: string;
}

/** A decorative icon on a tinted disc. */
export function IconBadge({ icon, tone = 'accent', size = 40, className }: IconBadgeProps): ReactElement {
  const { surfaceClass, inkColor } = TONE_STYLES[tone];
  return (
    <View
      className={mergeClasses('items-center justify-center rounded-full', surfaceClass, className)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={inkColor} />
    </View>
  );
}
