import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

interface SectionProps {
  title: string;
  /** Content at the end of the row, such as a link button or a badge. */
  trailing?: ReactNode;
  className?: string;
}

/** A small uppercase label, with an optional accent marker before it. */
export function SectionLabel({
  title,
  hasMarker = false,
  trailing,
  className,
}: SectionProps & { hasMarker?: boolean }): ReactElement {
  return (
    <View className={mergeClasses('flex-row items-center gap-2.5', className)}>
      {hasMarker && <View className="ml-2 h-3 w-1 rounded-full bg-accent" />}
      <Text variant="overline" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function SectionHeader({
  title,
  subtitle,
  trailing,
  className,
}: SectionProps & { subtitle?: string }): ReactElement {
  return (
    <View className={mergeClasses('flex-row items-center gap-3', className)}>
      <View className="flex-1">
        <Text variant="heading" role="heading" aria-level={2} className="text-xl">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" className="text-accent-ink">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
