import { Card, IconBadge, Switch, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { countDrafts } from '@blinkbench/mobile/src/services/stored-accounts.service';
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
  const guestState = useStore(guestPartition.store);
  const draftCount = countDrafts(guestState);
  const items = Object.entries({ ...countGuestWork(guestState), drafts: shouldMerge ? 0 : draftCount })
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, { count }));
  if (items.length + draftCount === 0) return null;

  const tone = shouldMerge ? 'accent' : 'neutral';
  return (
    <Card tone={tone} className="flex-row items-center gap-3 px-3.5 py-3">
      <IconBadge icon={shouldMerge ? 'upload-cloud' : 'smartphone'} tone={tone} className="bg-card" />
      <View className="flex-1">
        <Text variant="label">{t(shouldMerge ? 'onTitle' : 'offTitle')}</Text>
        {items.length > 0 && (
          <Text variant="caption">{t(shouldMerge ? 'onMessage' : 'offMessage', { items: items.join(', ') })}</Text>
        )}
        {shouldMerge && draftCount > 0 && <Text variant="caption">{t('draftMessage', { count: draftCount })}</Text>}
      </View>
      <Switch label={t('switch')} value={shouldMerge} onChange={onChange} />
    </Card>
  );
}
