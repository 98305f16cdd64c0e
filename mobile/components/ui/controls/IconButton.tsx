import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '../graphics/Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { getButtonStyle, type ButtonVariant } from '../variants';

interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { surfaceClass, inkColor } = getButtonStyle(variant, Boolean(pressableProps.disabled));
  return (
    <SpringPressable
      aria-label={label}
      className={mergeClasses('h-11 w-11 items-center justify-center rounded-full', surfaceClass, className)}
      {...pressableProps}
    >
      <Icon name={icon} color={inkColor} />
    </SpringPressable>
  );
}
