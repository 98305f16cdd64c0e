import { isCircuitStep, type CircuitStep, type Lesson } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect, useState } from 'react';

import { chooseStarterCircuit } from './starter-circuit';
import { getCarriedCircuit } from './useStepWork';

/** Returns the circuit that `step` opens with. Undefined while the learner's wiring is graded, in time slices. */
export function useStarterCircuit(lesson: Lesson, step: CircuitStep): CircuitContent | undefined {
  const [{ circuit, task }, setChoice] = useState(() => {
    const stepIndex = lesson.steps.indexOf(step);
    const previousStep = lesson.steps.slice(0, stepIndex).filter(isCircuitStep).at(-1);
    return chooseStarterCircuit(step, previousStep, getCarriedCircuit(lesson, stepIndex));
  });
  useEffect(() => task && scheduleTask(task, (result) => setChoice({ circuit: result })), [task]);
  return circuit;
}
