import { listMutationTasks } from '@blinkbench/cli/content';
import type { Schematic } from '@blinkbench/engine/circuit';
import { gradeGoal, runTask } from '@blinkbench/engine/grading';
import { createInputSweep, type Program, type SimulationEvent } from '@blinkbench/engine/simulation';
import { createExampleContent, EXAMPLE_IDS } from '../../../mobile/components/features/build/examples';

export type Circuit = Schematic & { program: Program };

export interface Script {
  events: SimulationEvent[];
  durationMs: number;
}

/** A correct circuit, and the inputs under which its behaviour is compared. */
export interface Subject {
  name: string;
  circuit: Circuit;
  scripts: Script[];
}

const SWEEP_STEP_MS = 600;
const MIN_DURATION_MS = 4900;
const BLUETOOTH_LINES = ['a', 'L', 'b', 'R'];

function createSubject(name: string, circuit: Circuit, scripts: Script[] = []): Subject {
  const lineEvents = circuit.components
    .filter(({ type }) => type === 'bluetoothModule')
    .flatMap(({ id }) =>
      BLUETOOTH_LINES.map((value, index) => ({ atMs: (index + 1) * SWEEP_STEP_MS, componentId: id, value })),
    );
  const events = [...createInputSweep(circuit, SWEEP_STEP_MS), ...lineEvents];
  const sweep = { events, durationMs: Math.max(MIN_DURATION_MS, ...events.map(({ atMs }) => atMs + SWEEP_STEP_MS)) };
  const scriptsByKey = new Map([sweep, ...scripts].map((script) => [JSON.stringify(script), script]));
  return { name, circuit, scripts: [...scriptsByKey.values()] };
}

/** Each entry builds its subject on demand, because that runs the goal's tests. */
export function listSubjectFactories(): Record<string, (() => Subject)[]> {
  return {
    examples: EXAMPLE_IDS.map(
      (id) => () =>
        createSubject(
          id,
          createExampleContent(id, (key) => key.replace(/.*\./, '')),
        ),
    ),
    solutions: listMutationTasks(['content']).flatMap((task) => {
      if (!('tests' in task) || task.solution.wires.length === 0) return [];
      return () => {
        const { testResults } = runTask(gradeGoal(task.tests, task.solution));
        return createSubject(
          task.location,
          task.solution,
          testResults.flatMap(({ replay }) => replay ?? []),
        );
      };
    }),
  };
}
