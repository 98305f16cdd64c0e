import type { FileLine } from '../c';
import type { InputValue, PinId, PinUse } from '../circuit';
import type { Diagnostic } from '../diagnostics';
import type { SceneSetup, SceneState } from '../scenes';
import type { PartState, PinLevel, PinWaveform, ProgramValues, SimulationFrame } from './frame';
import type { DeviceUse } from './monitors/device-monitor';

export type SimulationInput =
  /** A value for the part's input called `input`, by default its first. */
  | { componentId: string; input?: string; value: InputValue }
  /** An ideal source on a board pin such as `2` or `A0`. It applies while the pin is an input. */
  | { pin: string; voltage: number }
  /** A value for an input of the run's scene. */
  | { sceneInput: string; value: number }
  /** Text typed in the serial monitor, with its line ending if it has one. */
  | { serial: string };

export type SimulationEvent = SimulationInput & { atMs: number };

/** Receives every change at its exact virtual time. After a step back, the changes from that time on come again. */
export interface SimulationObserver {
  /** The output level of a pin changed. Every pin starts at level 0. */
  onPinLevel?: (atMs: number, pinNumber: number, level: PinLevel) => void;
  onPinWaveform?: (atMs: number, pinName: string, waveform: PinWaveform | null) => void;
  /** The mean voltage of a pin may have changed; NaN while it floats. Also called at time 0 and after a step back. */
  onPinVoltage?: (atMs: number, pinNumber: number, voltage: number) => void;
  /** Also called once per part at time 0. */
  onPartState?: (atMs: number, componentId: string, state: PartState) => void;
  /** Also called at time 0. */
  onSceneState?: (atMs: number, state: SceneState) => void;
  onSerialText?: (atMs: number, text: string) => void;
  /** Text that a Bluetooth module received from the board. */
  onBluetoothText?: (atMs: number, text: string) => void;
}

export interface SimulationOptions {
  /** Inputs that apply at exact times. Those at 0 apply before `setup` runs. */
  events?: readonly SimulationEvent[];
  observer?: SimulationObserver;
  /** The world that the circuit drives. */
  scene?: SceneSetup;
  /** Keeps the history that `stepBack` needs. */
  isReversible?: boolean;
  /** What a real-time clock shows at the start, as that date and time in UTC. Defaults to 2026-01-01 12:00:00. */
  localTimeMs?: number;
  /** The first bytes of the EEPROM. The rest are erased. */
  eepromBytes?: ArrayLike<number>;
}

export type AdvanceResult =
  /** The clock is at the requested time. */
  | 'reached'
  /** The slice's work budget is spent: call again to continue. */
  | 'yielded'
  | 'breakpoint'
  | 'stopped';

/** A block id, a 1-based line of a typed sketch's main file, or a line of another of its files. */
export type Breakpoint = string | number | FileLine;

/** With the statement that first activated the pin, or else first wrote or read it. */
export type LocatedPinUse = PinUse & Partial<FileLine>;

export type ProbeTarget =
  { kind: 'component'; componentId: string } | { kind: 'pin'; pinId: PinId } | { kind: 'wire'; wireId: string };

/** Means over PWM, as a multimeter shows them. */
export interface ProbeReading {
  /** Against ground for a pin or wire, across the terminals for a component. Null if floating or not applicable. */
  voltage: number | null;
  /** For a wire, positive from `fromPin` to `toPin`; otherwise a magnitude. Null if not applicable. */
  currentMa: number | null;
}

/** One run of a circuit. It has no real-time clock: the caller paces it, and stops it by no longer calling it. */
export interface Simulation {
  readonly timeMs: number;
  /** When the run stops as an endless loop, unless the program pauses before. */
  readonly loopDeadlineMs: number;
  /** Runs one slice of bounded work towards `targetMs`. */
  advanceSlice(targetMs: number): AdvanceResult;
  /** Runs slices until `targetMs`, a breakpoint or an error. */
  advanceTo(targetMs: number): Exclude<AdvanceResult, 'yielded'>;
  /** Adds the debug state to the frame, without advancing. */
  pause(): void;
  /** Runs to the start of the next block or statement. A wait passes in one step. */
  step(): void;
  /** Returns to the start of the previous block or statement. Returns false if the history holds none. */
  stepBack(): boolean;
  /** Returns the block or line at which the run pauses for `breakpoint`. */
  resolveBreakpoint(breakpoint: Breakpoint): Breakpoint | undefined;
  setBreakpoints(breakpoints: readonly Breakpoint[]): void;
  setInput(input: SimulationInput): void;
  getFrame(): SimulationFrame;
  /** Reads the variables and pins without pausing. */
  readValues(): ProgramValues;
  /** What the program has done with each pin so far, by pin number. */
  listPinUses(): LocatedPinUse[];
  /** The EEPROM up to its last byte that is not erased. */
  readEeprom(): number[];
  /** The parts that the program's library objects have expected so far. */
  listDeviceUses(): readonly DeviceUse[];
  probe(target: ProbeTarget): ProbeReading;
}

export type PreparedSimulation =
  | { status: 'blocked'; diagnostics: Diagnostic[] }
  | { status: 'ready'; diagnostics: Diagnostic[]; start(options?: SimulationOptions): Simulation };
