import type { PartState } from '@blinkbench/engine/simulation';
import { useSyncExternalStore } from 'react';

import type { LiveCircuit } from './types';

function subscribeToPart(live: LiveCircuit | undefined, componentId: string, onChange: () => void): () => void {
  let previousState = live?.getPartState(componentId);
  const unsubscribe = live?.subscribe(() => {
    const state = live.getPartState(componentId);
    if (state === previousState) return;
    previousState = state;
    onChange();
  });
  return () => unsubscribe?.();
}

/** Subscribes to one part of a run. The component renders again only when the result of `select` changes. */
export function usePartState<Selected>(
  live: LiveCircuit | undefined,
  componentId: string,
  select: (state: PartState) => Selected,
): Selected | undefined {
  const subscribe = (onChange: () => void): (() => void) => subscribeToPart(live, componentId, onChange);
  return useSyncExternalStore(subscribe, () => {
    const state = live?.getPartState(componentId);
    return state && select(state);
  });
}
