import { Icon } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A tick or a cross. `className` positions it on a corner of its parent. */
export function OutcomeBadge({ isPositive, className }: { isPositive: boolean; className: string }): ReactElement {
  return (
    <View
      className={mergeClasses(
        'absolute rounded-full border border-white p-0.5',
        isPositive ? 'bg-primary' : 'bg-danger-fill',
        className,
      )}
    >
      <Icon name={isPositive ? 'check' : 'x'} size={12} color="white" />
    </View>
  );
}
