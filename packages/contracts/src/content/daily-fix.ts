import type { CircuitContent } from '../records';
import type { TitledGoalTest } from './goal';

/** A working circuit, into which the app injects the fault of the day. */
export interface DailyFixTemplate {
  id: string;
  title: string;
  /** What the circuit should do, in Markdown. */
  body: string;
  circuit: CircuitContent;
  /** An injected fault must fail the first test. */
  goal: TitledGoalTest[];
}
