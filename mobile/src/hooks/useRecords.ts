import type { RecordByKind, RecordKind } from '@blinkbench/contracts/records';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';
import type { PartitionState } from '@blinkbench/mobile/src/services/records/partition-state';
import { listLiveRecords } from '@blinkbench/mobile/src/services/records/record-reads';
import { getLiveRecord } from '@blinkbench/mobile/src/services/records/stored-formats';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';

/** A change does not render an unfocused screen, which updates when it regains the focus. */
export function usePartitionState<Selection>(selector: (state: PartitionState) => Selection): Selection {
  const { store } = useSessionStore((session) => session.partition);
  const navigation = useContext(NavigationContext);
  const subscribe = (listener: () => void) => {
    const unsubscribeFromFocus = navigation?.addListener('focus', listener);
    const unsubscribeFromStore = store.subscribe(() => {
      if (navigation?.isFocused() ?? true) listener();
    });
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromStore();
    };
  };
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** Returns the current user's records of `kind`, newest first. A record keeps its identity until it changes. */
export function useRecords<Kind extends RecordKind>(kind: Kind): RecordByKind[Kind][] {
  const entries = usePartitionState((state) => state.entries[kind]);
  return listLiveRecords<RecordByKind[Kind]>(entries);
}

/** The id of a progress record is its `lessonId`. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordByKind[Kind] | undefined {
  return usePartitionState((state) => getLiveRecord<RecordByKind[Kind]>(state.entries[kind].get(id)));
}
