import type { Diagnostic } from '../../diagnostics';
import type { AddressSpaceSnapshot } from './address-space';
import type { Instruction } from './instruction';
import type { NativeInvoker } from './native-invoker';
import type { Processor } from './processor';

type NativeState = Pick<NativeInvoker<unknown>, 'statics'>;

/** Where execution continues when a function that the host called returns. */
interface Continuation {
  readonly instruction: Instruction;
  readonly suspendedState: readonly number[] | null;
  readonly isInterrupt: boolean;
  readonly outer: Continuation | null;
}

/** Its arrays are replaced and never changed, so that a shallow copy is a snapshot. */
export interface ControlState {
  /** The state of the native call at the program counter, if that call is suspended. */
  suspendedState: readonly number[] | null;
  /** The suspended call is not resumed before this cycle. */
  resumeCycle: number;
  continuation: Continuation | null;
  interruptCycle: number;
  exitCode: number | null;
  error: Diagnostic | null;
}

/** Only the machine that took a snapshot can restore it. */
export interface MachineSnapshot {
  readonly control: ControlState;
  readonly instruction: Instruction;
  readonly reportedStop: Instruction | null;
  readonly cycle: number;
  readonly stepCount: number;
  readonly lastStep: Instruction;
  readonly freeStackByteCount: number;
  readonly registerValues: readonly number[];
  readonly savedValues: readonly number[];
  readonly statics: ReadonlyMap<string, number>;
  readonly space: AddressSpaceSnapshot;
}

export function takeMachineSnapshot(
  processor: Processor,
  invoker: NativeState,
  control: ControlState,
): MachineSnapshot {
  return {
    control: { ...control },
    instruction: processor.instruction,
    reportedStop: processor.reportedStop,
    cycle: processor.getCycle(),
    stepCount: processor.stepCount,
    lastStep: processor.lastStep,
    freeStackByteCount: processor.freeStackByteCount,
    registerValues: processor.registers.map(({ value }) => value),
    savedValues: processor.savedValues.takeSnapshot(),
    statics: new Map(invoker.statics),
    space: processor.space.takeSnapshot(),
  };
}

/** Restores `processor` and `invoker`, and returns the control state. */
export function restoreMachineSnapshot(
  processor: Processor,
  invoker: NativeState,
  snapshot: MachineSnapshot,
): ControlState {
  processor.instruction = snapshot.instruction;
  processor.reportedStop = snapshot.reportedStop;
  processor.sliceEndCycle = snapshot.cycle;
  processor.budgetCycles = 0;
  processor.stepCount = snapshot.stepCount;
  processor.lastStep = snapshot.lastStep;
  processor.freeStackByteCount = snapshot.freeStackByteCount;
  snapshot.registerValues.forEach((value, index) => (processor.registers[index].value = value));
  processor.savedValues.restoreSnapshot(snapshot.savedValues);
  processor.space.restoreSnapshot(snapshot.space);
  invoker.statics = new Map(snapshot.statics);
  return { ...snapshot.control };
}
