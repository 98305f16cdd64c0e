import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { RunnableCircuit } from './run-cache';
import type { SimulationController } from './simulation-controller';

/** Longer than the gaps between keystrokes. */
const PREPARATION_DELAY_MS = 700;

type CircuitStore = Pick<StoreApi<{ value: RunnableCircuit }>, 'getState' | 'subscribe'>;

/** Compiles and checks the circuit and builds its simulation when editing pauses, so that Run only has to start it. */
export function useRunPreparation(controller: SimulationController, circuitStore: CircuitStore): void {
  const isStopped = useStore(controller.store, (state) => state.status === 'stopped');
  useEffect(() => {
    if (!isStopped) return;
    let cancelTask: (() => void) | undefined;
    function schedulePreparation(): void {
      cancelTask?.();
      const task = controller.prepareInSteps(circuitStore.getState().value);
      cancelTask = scheduleTask(task, () => undefined, PREPARATION_DELAY_MS);
    }
    schedulePreparation();
    const unsubscribe = circuitStore.subscribe(schedulePreparation);
    return () => {
      unsubscribe();
      cancelTask?.();
    };
  }, [controller, circuitStore, isStopped]);
}
