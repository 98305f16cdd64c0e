import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { SHADOWS, useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { GradientFill } from '../graphics/GradientFill';
import { Icon, type IconName } from '../graphics/Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from '../Text';
import { getButtonStyle, type ButtonVariant } from '../variants';

const SIZE_STYLES = {
  sm: { boxClass: 'min-h-11 gap-1.5 px-4', textClass: 'text-sm', iconSize: 16 },
  md: { boxClass: 'min-h-[52px] gap-2 px-5', textClass: 'text-base', iconSize: 18 },
  lg: { boxClass: 'min-h-[60px] gap-2.5 px-6', textClass: 'text-lg', iconSize: 20 },
};

interface ButtonProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZE_STYLES;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  /** Adds a solid lower edge, for the one main action of a screen. */
  isRaised?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'md',
  icon,
  trailingIcon,
  isLoading = false,
  isRaised = false,
  disabled,
  className,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { surfaceClass, inkColor } = getButtonStyle(variant, Boolean(disabled));
  const { boxClass, textClass, iconSize } = SIZE_STYLES[size];
  const hasGradient = variant === 'primary' && !disabled;

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClasses(
        'flex-row items-center justify-center rounded-full py-1',
        boxClass,
        surfaceClass,
        className,
      )}
      style={[hasGradient && (isRaised ? SHADOWS.raised : SHADOWS.accent), style]}
      {...pressableProps}
    >
      {hasGradient && <GradientFill />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[inkColor]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={inkColor} />}
      <Text
        variant="label"
        className={mergeClasses('shrink text-center', textClass)}
        style={{ color: colors[inkColor] }}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={inkColor} />}
    </SpringPressable>
  );
}
