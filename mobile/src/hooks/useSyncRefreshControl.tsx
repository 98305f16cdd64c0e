import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { syncNow } from '@blinkbench/mobile/src/services/sync.service';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { refreshPublishedContent } from './usePublishedItems';

/** Syncs records and downloads published content on the user's request. */
export function useManualSync(): { isSyncing: boolean; startSync: () => void } {
  const [isSyncing, setIsSyncing] = useState(false);
  return {
    isSyncing,
    startSync() {
      setIsSyncing(true);
      void refreshPublishedContent();
      void syncNow().then(() => setIsSyncing(false));
    },
  };
}

/** Returns the `refreshControl` that makes pulling a list sync. A guest has none. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isSignedIn = useSessionStore((session) => session.status === 'signedIn');
  const { isSyncing, startSync } = useManualSync();
  if (!isSignedIn) return undefined;
  return (
    <RefreshControl
      refreshing={isSyncing}
      colors={[colors.accentDeep]}
      tintColor={colors.accentInk}
      onRefresh={startSync}
    />
  );
}
