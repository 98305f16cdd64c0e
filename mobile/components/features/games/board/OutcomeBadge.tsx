import { Icon } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const OUTCOME_CLASSES = { positive: 'bg-primary', negative: 'bg-code-key', error: 'bg-danger-fill' };

export type Outcome = keyof typeof OUTCOME_CLASSES;

/** A tick or a cross. */
export function OutcomeBadge({ outcome, className }: { outcome: Outcome; className?: string }): ReactElement {
  return (
    <View className={mergeClasses('rounded-full border border-white p-0.5', OUTCOME_CLASSES[outcome], className)}>
      <Icon name={outcome === 'positive' ? 'check' : 'x'} size={12} color="white" />
    </View>
  );
}
