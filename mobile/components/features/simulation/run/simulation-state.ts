import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { Breakpoint, Program, SerialLine, SimulationFrame, StepReport } from '@blinkbench/engine/simulation';

export type RunStatus = 'stopped' | 'running' | 'paused';

export interface SimulationState {
  status: RunStatus;
  /** Null while stopped. */
  frame: SimulationFrame | null;
  /** The statement that has just run. Null at full speed, at a breakpoint, and in a pause within a statement. */
  steppedStatement: StepReport | null;
  isAtBreakpoint: boolean;
  /** These five are throttled copies of the frame's values. */
  clockMs: number;
  file?: string;
  line: number | null;
  partReadouts: SimulationFrame['parts'];
  sceneReadout?: SimulationFrame['scene'];
  /** The virtual time up to which `serialLines` is complete. */
  outputTimeMs: number;
  /** The rest outlasts a run. */
  serialLines: readonly SerialLine[];
  firstLineText: string;
  /** The EEPROM with which the next run starts, up to its last byte that is not erased. */
  eepromBytes: readonly number[];
  /** The program of the run that was last prepared or started. */
  runProgram: Program | null;
  diagnostics: readonly Diagnostic[];
  /** Whether an error in `diagnostics` prevented the run, as opposed to stopping it. */
  isBlocked: boolean;
  breakpoints: readonly Breakpoint[];
  isSlowMotion: boolean;
}

export const INITIAL_SIMULATION_STATE: SimulationState = {
  status: 'stopped',
  frame: null,
  steppedStatement: null,
  isAtBreakpoint: false,
  clockMs: 0,
  line: null,
  partReadouts: {},
  outputTimeMs: 0,
  serialLines: [],
  firstLineText: '',
  eepromBytes: [],
  runProgram: null,
  diagnostics: [],
  isBlocked: false,
  breakpoints: [],
  isSlowMotion: false,
};

export function selectIsActive({ status }: SimulationState): boolean {
  return status !== 'stopped';
}

/** Whether the run advances one statement at a time. */
export function selectIsStepping({ status, isSlowMotion }: SimulationState): boolean {
  return status === 'paused' || (status === 'running' && isSlowMotion);
}
