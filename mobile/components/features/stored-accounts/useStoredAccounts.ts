import { queryClient } from '@blinkbench/mobile/src/lib/query-client';
import { listStoredAccounts, type StoredAccount } from '@blinkbench/mobile/src/services/stored-accounts.service';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useQuery } from '@tanstack/react-query';

export function useStoredAccounts(): { accounts: StoredAccount[]; reloadAccounts: () => Promise<unknown> } {
  const userId = useSessionStore((session) => session.user?.id);
  const { data = [], refetch } = useQuery(
    {
      queryKey: ['stored-accounts', userId],
      queryFn: listStoredAccounts,
      networkMode: 'always',
      staleTime: 0,
      gcTime: 0,
    },
    queryClient,
  );
  return { accounts: data, reloadAccounts: refetch };
}
