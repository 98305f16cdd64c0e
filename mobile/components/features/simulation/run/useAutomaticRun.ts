import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect } from 'react';

import type { RunnableCircuit } from './run-cache';
import type { SimulationController } from './simulation-controller';

/** Runs `circuit` while the caller is mounted. It compiles in slices, so that the screen appears first. */
export function useAutomaticRun(controller: SimulationController, circuit: RunnableCircuit): void {
  useEffect(() => {
    const cancelTask = scheduleTask(controller.prepareInSteps(circuit), () => controller.run(circuit));
    return () => {
      cancelTask();
      controller.stop();
    };
  }, [controller, circuit]);
}
