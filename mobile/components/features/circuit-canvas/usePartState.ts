import type { PartState } from '@blinkbench/engine/simulation';
import { useSyncExternalStore } from 'react';

import type { LiveCircuit } from './types';

type Getter = 'getPartState' | 'getPartReadout';

function subscribeToPart(
  live: LiveCircuit | undefined,
  getter: Getter,
  componentId: string,
  onChange: () => void,
): () => void {
  let previousState = live?.[getter](componentId);
  const unsubscribe = live?.subscribe(() => {
    const state = live[getter](componentId);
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
  getter: Getter = 'getPartState',
): Selected | undefined {
  const subscribe = (onChange: () => void): (() => void) => subscribeToPart(live, getter, componentId, onChange);
  return useSyncExternalStore(subscribe, () => {
    const state = live?.[getter](componentId);
    return state && select(state);
  });
}

/** Like `usePartState`, for text: at full speed it changes at most ten times a second. */
export function usePartReadout<Selected>(
  live: LiveCircuit | undefined,
  componentId: string,
  select: (state: PartState) => Selected,
): Selected | undefined {
  return usePartState(live, componentId, select, 'getPartReadout');
}
