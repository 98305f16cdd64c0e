import type { PartState } from '@blinkbench/engine/simulation';
import { useCallback, useSyncExternalStore } from 'react';

import type { LiveCircuit } from './types';

/** Subscribes to one part of a run. The component renders again only when the result of `select` changes. */
export function usePartState<Selected>(
  live: LiveCircuit | undefined,
  componentId: string,
  select: (state: PartState) => Selected,
): Selected | undefined {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let previousState = live?.getPartState(componentId);
      const unsubscribe = live?.subscribe(() => {
        const state = live.getPartState(componentId);
        if (state === previousState) return;
        previousState = state;
        onChange();
      });
      return () => unsubscribe?.();
    },
    [live, componentId],
  );
  return useSyncExternalStore(subscribe, () => {
    const state = live?.getPartState(componentId);
    return state && select(state);
  });
}
