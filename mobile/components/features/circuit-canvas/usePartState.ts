import type { PartState } from '@blinkbench/engine/simulation';
import { useLayoutEffect, useRef, useSyncExternalStore } from 'react';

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

/** Like `usePartState`, but calls `onChange` instead of rendering. Both functions should keep their identity. */
export function usePartStateListener<Selected>(
  live: LiveCircuit | undefined,
  componentId: string,
  select: (state: PartState) => Selected,
  onChange: (selected: Selected | undefined) => void,
): void {
  const selectedRef = useRef<Selected>(undefined);
  useLayoutEffect(() => {
    const reportState = (isForced: boolean): void => {
      const state = live?.getPartState(componentId);
      const selected = state && select(state);
      if (isForced || selected !== selectedRef.current) onChange(selected);
      selectedRef.current = selected;
    };
    // The render before this effect may have overwritten what the previous `onChange` set.
    reportState(selectedRef.current !== undefined);
    return subscribeToPart(live, componentId, () => reportState(false));
  }, [live, componentId, select, onChange]);
}
