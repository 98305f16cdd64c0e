import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { useLayouts, type Layout } from './useLayouts';

/** Names `layout`, or else the selected one, on one line however long the name is. */
export function LayoutButton({ layout, onPress }: { layout?: Layout; onPress: () => void }): ReactElement {
  const { t } = useTranslation('control');
  const { selectedLayout } = useLayouts();
  const { name } = layout ?? selectedLayout;
  return (
    <SpringPressable
      aria-label={t('layouts.selected', { name })}
      className="h-11 max-w-56 shrink flex-row items-center gap-1.5 rounded-full border border-track bg-card px-3.5"
      onPress={onPress}
    >
      <Icon name="ion:game-controller" size={18} color="accentInk" />
      <Text variant="label" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon name="chevron-down" size={16} />
    </SpringPressable>
  );
}
