import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { SHADOWS, useFontScale, useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../graphics/Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from '../Text';

/** With larger text, the label needs the icon's width. */
const MAX_FONT_SCALE_WITH_ICON = 1.1;

const SELECTED_STYLES = {
  raised: { surfaceClass: 'bg-raised', inkColor: 'ink' },
  primary: { surfaceClass: 'bg-primary', inkColor: 'white' },
} as const;

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface TabProps extends Omit<SelectOption<string>, 'value'> {
  variant: keyof typeof SELECTED_STYLES;
  isSelected: boolean;
  isIconOnly?: boolean;
  onPress: () => void;
}

function Tab({ label, icon, variant, isSelected, isIconOnly, onPress }: TabProps): ReactElement {
  const { colors } = useTheme();
  const canShowIcon = useFontScale() <= MAX_FONT_SCALE_WITH_ICON;
  const selectedStyle = SELECTED_STYLES[variant];
  const inkColor = isSelected ? selectedStyle.inkColor : 'muted';
  return (
    <SpringPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      className="h-11 flex-1 flex-row items-center justify-center gap-1.5 px-2"
      onPress={onPress}
    >
      {isSelected && (
        <View
          className={mergeClasses('absolute inset-1 rounded-full', selectedStyle.surfaceClass)}
          style={SHADOWS.soft}
        />
      )}
      {icon && (canShowIcon || isIconOnly) && <Icon name={icon} size={isIconOnly ? 18 : 15} color={inkColor} />}
      {!isIconOnly && (
        <Text variant="label" numberOfLines={1} className="shrink text-caption" style={{ color: colors[inkColor] }}>
          {label}
        </Text>
      )}
    </SpringPressable>
  );
}

interface SegmentedTabsProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof SELECTED_STYLES;
  /** Leaves the labels to screen readers. */
  isIconOnly?: boolean;
  className?: string;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
  variant = 'raised',
  isIconOnly,
  className,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className={mergeClasses('flex-row rounded-full bg-inset', className)}>
      {options.map((option) => (
        <Tab
          key={option.value}
          label={option.label}
          icon={option.icon}
          variant={variant}
          isIconOnly={isIconOnly}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
