import type { DiagnosticCode } from '../../diagnostics';
import type { BusDevice } from './buses';
import type { InputValue, PartInputs, PartOutputs } from './values';

/** One pin of a running part. Voltages are above the part's ground pin, and means over a PWM period. */
export interface PartPin {
  /** NaN while the pin is open, or shares no ground with what drives it. */
  getVoltage(): number;
  /** An open pin is neither high nor low. */
  isHigh(): boolean;
  isLow(): boolean;
  /** The fraction of a PWM period for which the pin is high. */
  getDutyCycle(): number;
  /** The timer output of a board pin that reaches this pin, since such an output has no edges. */
  getWaveform(): { frequencyHz: number; pulseWidthUs: number } | null;
}

export interface ElementCurrent {
  /** From the element's `fromPin` to its `toPin`. */
  getMeanMa(): number;
  getPeakMa(): number;
  isDrivenByIoPin(): boolean;
}

export interface Timer {
  /** Replaces the previous due time. */
  schedule(dueUs: number): void;
  cancel(): void;
  isScheduled(): boolean;
}

/** Memory that snapshots share for as long as it is unchanged. */
export interface ByteBuffer {
  readonly bytes: Readonly<Uint8Array>;
  writeByte(index: number, value: number): void;
  /** The array is valid until the next snapshot. */
  getWritableBytes(): Uint8Array;
}

/** The connection between a part's `serialInput` and `serialOutput` pins and a serial port of the board. */
export interface SerialLink {
  /** Whether the `serialOutput` pin reaches the receive pin of an open port. */
  isLinked(): boolean;
  sendText(text: string): void;
}

/** The API of a part's behaviour. All its mutable state must come from the `create` methods, for step back. */
export interface PartContext<Props = unknown, Inputs = unknown> {
  readonly props: Props;
  /** The local date and time at virtual time 0, as the milliseconds of the same date and time in UTC. */
  readonly localTimeMs: number;
  getInputs(): Inputs;
  getTimeUs(): number;
  /** False for a part with no `load` element. */
  isPowered(): boolean;
  getPin(name: string): PartPin;
  getCurrent(elementIndex: number): ElementCurrent;
  /** Warns the learner that the part fails because the element's current flows backwards. */
  reportReverseCurrent(elementIndex: number): void;
  /** Warns the learner that the program scans the part's digits with the levels of the other `common` prop. */
  reportInvertedScan(): void;
  /** Warns the learner that a real part could not follow the program. `cause` is a key of `simulation:partLimits`. */
  reportLimit(code: DiagnosticCode, cause: string): void;
  /** The fields must be immutable values, or arrays of them. */
  createState<State extends object>(state: State): State;
  createBuffer(byteCount: number, initialValue?: number): ByteBuffer;
  /** `callback` receives the due time, which the clock may have passed by the cost of one statement. */
  createTimer(callback: (dueUs: number) => void): Timer;
  /** Calls `listener` at the start, at power-up, and when the net of a pin may have changed; never while unpowered. */
  watchPins(names: readonly string[], listener: () => void): void;
  /** Calls `listener` at the start, and when the mean current of a `led` or `diode` element may have changed. */
  watchLed(elementIndex: number, listener: (currentMa: number) => void): void;
  /**
   * Sets up to 16 bits that elements select by `levelMask`. Other parts are first notified of the change that caused
   * the call.
   */
  setLevels(levels: number): void;
  /** Signals that `getOutputs` may return other values. */
  publishOutputs(): void;
  /** Lets library primitives exchange whole bytes with the part. */
  connectBus(device: BusDevice): void;
  connectSerial(): SerialLink;
}

/** A part that loses power returns to the state that it had when its behaviour was created. */
export interface PartBehavior<Outputs = PartOutputs> {
  /** `isInstant` asks for the values at this instant, for a paused run, and not for what a person perceives. */
  getOutputs?(isInstant: boolean): Outputs;
  /** Receives each event of an input that keeps no value, unless the part is unpowered. */
  handleEvent?(value: InputValue): void;
  /** Called like a listener of `watchPins`, and after the value of an input has changed. */
  handleInputs?(): void;
  /** Set by a part that keeps its state without power. */
  isPersistent?: boolean;
}

export type BehaviorFactory = (part: PartContext<unknown, PartInputs>) => PartBehavior;
