import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { RADII, useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';

import { GradientFill } from '../graphics/GradientFill';
import { Icon, type IconName } from '../graphics/Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from '../Text';
import { getToggleProps } from './toggle-props';
import { getButtonStyle, type ButtonVariant } from '../variants';

interface ToolbarButtonProps {
  icon?: IconName;
  /** A short text in place of the icon, such as the current speed. */
  value?: string;
  label: string;
  variant?: ButtonVariant;
  /** Makes it a toggle button, tinted while on. */
  isOn?: boolean;
  /** Puts the label beside the icon instead of below it. */
  isInline?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A labelled icon that shares a bottom bar's width with its siblings. */
export function ToolbarButton({
  icon,
  value,
  label,
  variant = 'ghost',
  isOn,
  isInline = false,
  disabled = false,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  const { surfaceClass, inkColor } = getButtonStyle(isOn ? 'tint' : variant, disabled);
  const isPrimary = variant === 'primary';
  return (
    <SpringPressable
      aria-label={value ? `${label} ${value}` : label}
      {...getToggleProps(isOn)}
      disabled={disabled}
      className={mergeClasses(
        surfaceClass,
        'items-center justify-center rounded-tile border-0',
        isInline ? 'h-11 flex-row gap-2 px-3.5' : ['h-[52px] flex-1 gap-0.5', isPrimary && 'flex-[1.24]'],
      )}
      onPress={() => onPress()}
    >
      {isPrimary && !disabled && <GradientFill radius={RADII.tile} />}
      {icon ? (
        <Icon name={icon} color={inkColor} />
      ) : (
        <Text variant="label" maxFontSizeMultiplier={1} className="font-extrabold">
          {value}
        </Text>
      )}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className={isInline ? undefined : 'text-xs tracking-[-0.2px]'}
        style={{ color: colors[inkColor] }}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}
