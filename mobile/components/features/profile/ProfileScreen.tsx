import { BadgeSection, useAchievements } from '@blinkbench/mobile/components/features/achievements';
import { ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Banner, Deferred, GradientFill } from '@blinkbench/mobile/components/ui';
import { useAuthorName } from '@blinkbench/mobile/src/hooks/useAuthorName';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useSyncRefreshControl } from '@blinkbench/mobile/src/hooks/useSyncRefreshControl';
import { useSyncStatus } from '@blinkbench/mobile/src/hooks/useSyncStatus';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountSection } from './AccountSection';
import { GuestCard } from './GuestCard';
import { ProfileHeader } from './ProfileHeader';
import { ReportSection } from './ReportSection';
import { SettingsSection } from './SettingsSection';
import { TotalTiles } from './TotalTiles';

/** Continues the cover under the status bar. */
function StatusBarBackdrop(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0" style={{ height: insets.top }}>
      <GradientFill direction="horizontal" radius={0} />
      {useIsFocused() && <StatusBar style="light" />}
    </View>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const isWide = useIsWideLayout();
  const user = useSessionStore((session) => session.user);
  const achievements = useAchievements();
  const { unreadableCount } = useSyncStatus();
  const refreshControl = useSyncRefreshControl();
  const displayName = useAuthorName() ?? t('guest.name');
  const columnClass = isWide ? 'flex-1 gap-4' : 'gap-4';
  return (
    <ScrollScreen
      background={!isWide && <StatusBarBackdrop />}
      refreshControl={refreshControl}
      contentClassName={isWide ? 'flex-row items-start gap-10 pt-6' : 'pt-0'}
    >
      <View className={columnClass}>
        <ProfileHeader user={user} displayName={displayName} />
        <TotalTiles totals={achievements.totals} />
        <Deferred>
          <BadgeSection totals={achievements.totals} />
        </Deferred>
      </View>
      <View className={columnClass}>
        <Deferred>
          {unreadableCount > 0 && (
            <Banner tone="warning" message={t('account:unreadableNotice', { count: unreadableCount })} />
          )}
          {!user && <GuestCard />}
          <ReportSection displayName={displayName} achievements={achievements} />
          <SettingsSection />
          {user && <AccountSection user={user} />}
        </Deferred>
      </View>
    </ScrollScreen>
  );
}
