import { listMutationTasks, loadPartExamples } from '@blinkbench/cli/content';
import type { Schematic } from '@blinkbench/engine/circuit';
import { gradeGoal, runTask, type GoalTest } from '@blinkbench/engine/grading';
import { createInputSweep, type Program, type SimulationEvent } from '@blinkbench/engine/simulation';
import { createExampleContent, EXAMPLE_IDS } from '../../../mobile/components/features/build/examples';

export type Circuit = Schematic & { program: Program };

export interface Script {
  events: SimulationEvent[];
  durationMs: number;
}

/** A correct circuit, with the goal tests that it passes. */
export interface Subject {
  name: string;
  circuit: Circuit;
  tests?: GoalTest[];
}

const SWEEP_STEP_MS = 600;
const MIN_DURATION_MS = 4900;
const BLUETOOTH_LINES = ['a', 'L', 'b', 'R'];

/** Lists the inputs under which behaviour is compared: a sweep of every input, and those of each goal test. */
export function listScripts({ circuit, tests }: Subject): Script[] {
  const lineEvents = circuit.components
    .filter(({ type }) => type === 'bluetoothModule')
    .flatMap(({ id }) =>
      BLUETOOTH_LINES.map((value, index) => ({ atMs: (index + 1) * SWEEP_STEP_MS, componentId: id, value })),
    );
  const events = [...createInputSweep(circuit, SWEEP_STEP_MS), ...lineEvents];
  const sweep = { events, durationMs: Math.max(MIN_DURATION_MS, ...events.map(({ atMs }) => atMs + SWEEP_STEP_MS)) };
  const replays = tests ? runTask(gradeGoal(tests, circuit)).testResults.flatMap(({ replay }) => replay ?? []) : [];
  return [...new Map([sweep, ...replays].map((script) => [JSON.stringify(script), script])).values()];
}

/** Lists the examples of Build, those of the parts, and every reference solution that has a wire. */
export function listSubjects(): Subject[] {
  const translate = (key: string): string => key.replace(/.*\./, '');
  return [
    ...EXAMPLE_IDS.map((id) => ({ name: `example ${id}`, circuit: createExampleContent(id, translate) })),
    ...loadPartExamples(['content'], 'en').map(({ circuit }) => ({ name: `part example ${circuit.title}`, circuit })),
    ...listMutationTasks(['content']).flatMap((task) =>
      'tests' in task && task.solution.wires.length > 0
        ? { name: task.location, circuit: task.solution, tests: task.tests }
        : [],
    ),
  ];
}
