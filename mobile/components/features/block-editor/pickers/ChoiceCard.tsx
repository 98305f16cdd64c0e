import { getToggleProps, SpringPressable } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ComponentProps, ReactElement } from 'react';

interface ChoiceCardProps extends ComponentProps<typeof SpringPressable> {
  isSelected: boolean;
}

export function ChoiceCard({ isSelected, className, ...pressableProps }: ChoiceCardProps): ReactElement {
  return (
    <SpringPressable
      pressedScale={0.98}
      {...getToggleProps(isSelected)}
      className={mergeClasses(
        'min-h-11 rounded-input border-2',
        isSelected ? 'border-accent-deep bg-accent-tint' : 'border-inset bg-inset',
        className,
      )}
      {...pressableProps}
    />
  );
}
