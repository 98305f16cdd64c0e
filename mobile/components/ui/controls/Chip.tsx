import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';

import { GradientFill } from '../graphics/GradientFill';
import { Icon, type IconName } from '../graphics/Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from '../Text';
import { getToggleProps } from './toggle-props';

interface ChipProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Sets the label in the code font, for pin names and values. */
  isMono?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  isMono = false,
  className,
  ...pressableProps
}: ChipProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      {...getToggleProps(isSelected)}
      className={mergeClasses(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3',
        isSelected ? 'bg-primary' : 'bg-inset',
        className,
      )}
      {...pressableProps}
    >
      {isSelected && <GradientFill />}
      {icon && <Icon name={icon} size={15} color={isSelected ? 'white' : 'ink'} />}
      <Text
        variant={isMono ? 'mono' : 'label'}
        numberOfLines={1}
        className={mergeClasses(
          'shrink',
          isMono && 'font-mono-bold',
          isSelected && 'text-white',
          pressableProps.disabled && 'text-faint',
        )}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
