import type { Diagnostic, Message } from '../diagnostics';
import type { PartState } from '../parts';
import type { SceneState } from '../scenes';

export type { PartState };

export interface SerialLine {
  /** Position in the whole run's output. It stays the same when older lines are dropped. */
  index: number;
  /** Virtual time of the line's first byte. */
  atMs: number;
  /** Without the line ending. */
  text: string;
  /** False for a last line whose line ending has not been printed. */
  isComplete: boolean;
}

export type PinMode = 'input' | 'inputPullup' | 'output';

export type PinLevel = 0 | 1;

/** A timer output, described by its parameters instead of its edges. */
export type PinWaveform =
  | { kind: 'pwm'; /** 1 to 254. */ duty: number; frequencyHz: number }
  | { kind: 'tone'; frequencyHz: number }
  | { kind: 'servo'; pulseWidthUs: number; frequencyHz: number };

export interface PinState {
  /** `0` to `13` or `A0` to `A5`. */
  name: string;
  mode: PinMode;
  level: PinLevel;
  /** Mean voltage, or null while the pin floats. */
  voltage: number | null;
  waveform: PinWaveform | null;
}

export interface VariableState {
  name: string;
  typeName: string;
  /** The value as C would write it. */
  text: string;
  scope: 'global' | 'local';
}

export interface ProgramValues {
  variables: readonly VariableState[];
  /** The pins that are wired or that the program has used. */
  pins: readonly PinState[];
}

/** What one block or statement did. */
export interface StepReport {
  line: number | null;
  /** The file of `line`, unless that is the main one. */
  file?: string;
  blockId: string | null;
  /** It looked for serial input, and none has been sent. */
  isWaitingForInput: boolean;
  /** One sentence for a block. A typed statement has one only while it waits for input. */
  explanation: Message | null;
  changedVariableNames: readonly string[];
  changedPinNames: readonly string[];
}

export interface DebugState extends ProgramValues {
  canStepBack: boolean;
  /** The step that led here. Null at the start, within a statement that awaits no input, and in a run that is not reversible. */
  lastStep: StepReport | null;
}

/** Every array and object in a frame keeps its identity for as long as its content is unchanged. */
export interface SimulationFrame {
  timeMs: number;
  /** True once an error diagnostic has ended the run. */
  isStopped: boolean;
  /** While running, the statement in progress. While paused, the statement that runs next. */
  line: number | null;
  /** The file of `line`, unless that is the main one. */
  file?: string;
  blockId: string | null;
  /** By component id. A passive part with no input or output, such as a resistor, has no state. */
  parts: Readonly<Record<string, PartState>>;
  /** Absent in a run with no scene. */
  scene?: SceneState;
  /** The error that stopped the run, if any, then the rest in the order in which they were found. */
  diagnostics: readonly Diagnostic[];
  /** The latest lines printed on `Serial`. */
  serialLines: readonly SerialLine[];
  /** The latest lines that a Bluetooth module received from the board. */
  bluetoothLines: readonly SerialLine[];
  /** Set after `step`, `stepBack`, `pause`, a breakpoint or an error; null while running. */
  debug: DebugState | null;
}
