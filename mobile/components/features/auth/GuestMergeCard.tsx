import { Card, IconBadge, Switch, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { guestPartition } from '@blinkbench/mobile/src/stores/session.store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { countGuestWork } from './guest-work';

interface GuestMergeCardProps {
  shouldMerge: boolean;
  onChange: (shouldMerge: boolean) => void;
}

/** Lists the guest's work, which on a shared device may be someone else's. Renders nothing if there is none. */
export function GuestMergeCard({ shouldMerge, onChange }: GuestMergeCardProps): ReactElement | null {
  const { t } = useTranslation('auth', 'merge');
  const items = Object.entries(countGuestWork(useStore(guestPartition.store)))
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }));
  if (items.length === 0) return null;

  const tone = shouldMerge ? 'accent' : 'neutral';
  return (
    <Card tone={tone} className="flex-row items-center gap-3 px-3.5 py-3">
      <IconBadge icon={shouldMerge ? 'upload-cloud' : 'smartphone'} tone={tone} className="bg-card" />
      <View className="flex-1">
        <Text variant="label">{t(shouldMerge ? 'onTitle' : 'offTitle')}</Text>
        <Text variant="caption">{t(shouldMerge ? 'onMessage' : 'offMessage', { items: items.join(', ') })}</Text>
      </View>
      <Switch label={t('switch')} value={shouldMerge} onChange={onChange} />
    </Card>
  );
}
