import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../graphics/Icon';
import { Text } from '../Text';
import { TONE_STYLES } from '../variants';

const BADGE_STYLES = {
  ...TONE_STYLES,
  /** On artwork. */
  overlay: { surfaceClass: 'border-transparent bg-black/70', inkColor: 'white' },
  /** The strongest contrast with the page, for markers such as "Now". */
  solid: { surfaceClass: 'border-ink bg-ink', inkColor: 'page' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof BADGE_STYLES;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { surfaceClass, inkColor } = BADGE_STYLES[tone];
  return (
    <View
      className={mergeClasses('flex-row items-center gap-1 rounded-full border px-2.5 py-1', surfaceClass, className)}
    >
      {icon && <Icon name={icon} size={13} color={inkColor} />}
      <Text variant="label" className="text-xs" style={{ color: colors[inkColor] }}>
        {label}
      </Text>
    </View>
  );
}
