import { RECORD_KINDS } from '@blinkbench/contracts/records';
import { Card, IconBadge, Switch, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { getLiveRecord } from '@blinkbench/mobile/src/services/records/stored-formats';
import { guestPartition } from '@blinkbench/mobile/src/stores/session.store';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

interface GuestMergeCardProps {
  shouldMerge: boolean;
  onChange: (shouldMerge: boolean) => void;
}

/** Lists the guest's work, which on a shared device may be someone else's. Renders nothing if there is none. */
export function GuestMergeCard({ shouldMerge, onChange }: GuestMergeCardProps): ReactElement | null {
  const { t } = useTranslation('auth', 'merge');
  const { entries, documents } = useStore(guestPartition.store);
  // A learner sees one score for each level or challenge, however many submissions it took.
  const scoreCount = new Set([...entries.submissions.values()].map((entry) => getLiveRecord(entry)?.challengeId)).size;
  const items = RECORD_KINDS.filter((kind) => entries[kind].size > 0).map((kind) =>
    t(kind, { count: kind === 'submissions' ? scoreCount : entries[kind].size }),
  );
  if (documents.size > 0) items.push(t('documents'));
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
