import { useIsNarrowLayout } from '@blinkbench/mobile/src/hooks/useIsNarrowLayout';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Card } from './Card';
import type { IconName } from '../graphics/Icon';
import { IconBadge } from '../graphics/IconBadge';
import { SpringPressable } from '../controls/SpringPressable';
import { Text } from '../Text';
import type { Tone } from '../variants';

/** In a narrower window, or with larger text, a long word needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 260;

interface ListRowProps extends Omit<ViewProps, 'children'> {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron of a pressable row. `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  className,
  ...viewProps
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_ICON);
  const rowClass = mergeClasses('min-h-14 flex-row items-center gap-3 py-2.5', className);
  const content = (
    <>
      {leading ?? (icon && !isNarrow && <IconBadge icon={icon} tone={tone} size={subtitle ? 44 : 36} />)}
      <View className="flex-1">
        <Text variant="subheading" className={tone === 'danger' ? 'text-danger-ink' : undefined}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
      </View>
      {value !== undefined && (
        <Text variant="caption" className="max-w-[45%] text-right text-sm">
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? <IconBadge icon="chevron-right" tone="neutral" size={30} /> : trailing}
    </>
  );
  if (!onPress) {
    return (
      <View className={rowClass} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable pressedScale={0.98} className={rowClass} onPress={onPress} {...viewProps}>
      {content}
    </SpringPressable>
  );
}

/** A card of rows with a hairline between each two. */
export function ListGroup({ className, children, ...viewProps }: PropsWithChildren<ViewProps>): ReactElement {
  return (
    <Card className={mergeClasses('px-3.5 py-0', className)} {...viewProps}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={mergeClasses('border-line', index > 0 && 'border-t')}>{row}</View>
      ))}
    </Card>
  );
}
