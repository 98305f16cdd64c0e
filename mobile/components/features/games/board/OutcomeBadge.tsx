import { Icon } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const OUTCOME_STYLES = {
  positive: { icon: 'check', surfaceClass: 'bg-primary' },
  negative: { icon: 'x', surfaceClass: 'bg-code-key' },
  error: { icon: 'ion:alert', surfaceClass: 'bg-danger-fill' },
} as const;

export type Outcome = keyof typeof OUTCOME_STYLES;

export function OutcomeBadge({ outcome, className }: { outcome: Outcome; className?: string }): ReactElement {
  const { icon, surfaceClass } = OUTCOME_STYLES[outcome];
  return (
    <View className={mergeClasses('rounded-full border border-white p-0.5', surfaceClass, className)}>
      <Icon name={icon} size={12} color="white" />
    </View>
  );
}
