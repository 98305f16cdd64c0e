import {
  Banner,
  BottomSheet,
  Button,
  Icon,
  SpringPressable,
  Text,
  type IconName,
  type Tone,
} from '@blinkbench/mobile/components/ui';
import { useManualSync } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import { useSyncStatus, type SyncSummary } from '@blinkbench/mobile/src/hooks/useSyncStatus';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement } from 'react';

import { FailedRecordList } from './FailedRecordList';

const STYLES_BY_SUMMARY: Record<SyncSummary, { icon: IconName; tone: Tone; color: ColorName }> = {
  synced: { icon: 'ion:cloud-done', tone: 'accent', color: 'accentInk' },
  syncing: { icon: 'ion:cloud-upload', tone: 'neutral', color: 'muted' },
  offline: { icon: 'ion:cloud-offline', tone: 'neutral', color: 'muted' },
  unavailable: { icon: 'ion:cloud-offline', tone: 'warning', color: 'warningInk' },
  storageFull: { icon: 'ion:alert-circle', tone: 'danger', color: 'dangerInk' },
  failed: { icon: 'ion:alert-circle', tone: 'warning', color: 'warningInk' },
};

/** The sync status in one word, which opens its details. */
export function SyncIndicator(): ReactElement {
  const { t } = useTranslation('profile', 'sync');
  const { colors } = useTheme();
  const { summary, pendingCount, failedEntries } = useSyncStatus();
  const { isSyncing, startSync } = useManualSync();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, tone, color } = STYLES_BY_SUMMARY[summary];
  const status = t(`${summary}.label`);
  return (
    <>
      <SpringPressable
        aria-label={t('statusLabel', { status })}
        className="h-11 flex-row items-center gap-1.5 rounded-full px-2"
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" className="text-caption" style={{ color: colors[color] }}>
          {status}
        </Text>
      </SpringPressable>
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('title')}
        subtitle={pendingCount > 0 ? t('pending', { count: pendingCount }) : undefined}
        onClose={() => setIsSheetOpen(false)}
      >
        <Banner tone={tone} icon={icon} title={status} message={t(`${summary}.message`)} className="py-3" />
        {failedEntries.length > 0 && <FailedRecordList entries={failedEntries} />}
        <Button icon="refresh-cw" label={t('syncNow')} isLoading={isSyncing} onPress={startSync} />
      </BottomSheet>
    </>
  );
}
