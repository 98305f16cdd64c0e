import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../graphics/Icon';
import { Text } from '../Text';
import { TONE_STYLES, type Tone } from '../variants';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A control at the end of the row. */
  trailing?: ReactNode;
  className?: string;
}

export function Banner({ message, title, tone = 'neutral', icon, trailing, className }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const toneStyle = TONE_STYLES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={mergeClasses(
        'flex-row items-center gap-2.5 rounded-input border px-3.5 py-2',
        toneStyle.surfaceClass,
        className,
      )}
    >
      <Icon name={icon ?? toneStyle.icon} size={title ? 20 : 16} color={toneStyle.inkColor} />
      <View className="flex-1">
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text
          variant="caption"
          className={title ? undefined : 'font-semibold'}
          style={{ color: colors[title ? 'muted' : toneStyle.inkColor] }}
        >
          {message}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
