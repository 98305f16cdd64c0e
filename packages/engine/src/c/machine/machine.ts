import type { Diagnostic } from '../../diagnostics';
import { assignFile } from '../file-diagnostics';
import type { NativeMemory } from '../native-library';
import { executeInstructions } from './dispatch';
import { describeFault } from './fault-report';
import { IdleDetector } from './idle-detector';
import { NativeInvoker } from './native-invoker';
import { Opcode } from './opcodes';
import { convertToCycles, Processor } from './processor';
import type { Program } from './program';
import { RuntimeFault } from './runtime-fault';
import { restoreMachineSnapshot, takeMachineSnapshot, type ControlState, type MachineSnapshot } from './snapshot';
import { listVariables, type VariableView } from './variables';

/**
 * The time limit was reached while computing (`running`), inside a blocking call (`waiting`), or in an empty `loop()` or
 * empty endless loop (`idle`); execution stopped before a statement (`step`, `breakpoint`); or the program has ended.
 */
export type RunStatus = 'running' | 'waiting' | 'idle' | 'step' | 'breakpoint' | 'finished' | 'failed';

export interface InterruptHandler {
  functionPointer: number;
  /** Saving and restoring the registers around the function. */
  costCycles: number;
}

export interface MachineListener {
  /** Called each time that the program makes the mistake. */
  onWarning?(warning: Diagnostic): void;
  /** Supplies the handler at the time set by `scheduleInterrupt`, and is notified when it returns. */
  interruptSource?: { enterHandler(): InterruptHandler; leaveHandler(): void };
  /** The program called a null function pointer. Without this listener, that is a runtime error. */
  onNullCall?(): void;
}

/** Entering a slice takes the host about as long as executing this many cycles. */
const SLICE_WORK_CYCLES = 200;

/** Runs a program in slices of virtual time. */
export class Machine<Context> {
  /** For hot paths: on Hermes, the `timeUs` getter takes three times as long. */
  readonly clock: Pick<Processor, 'getTimeUs'>;
  private readonly processor: Processor;
  private readonly invoker: NativeInvoker<Context>;
  private readonly idleDetector: IdleDetector;
  private control: ControlState = {
    suspendedState: null,
    resumeCycle: 0,
    continuation: null,
    interruptCycle: Infinity,
    exitCode: null,
    error: null,
  };

  constructor(
    program: Program<Context>,
    context: Context,
    private readonly listener: MachineListener = {},
  ) {
    this.clock = this.processor = new Processor(program);
    this.invoker = new NativeInvoker(program, this.processor, context, (warning) =>
      listener.onWarning?.(assignFile(program.files, { ...warning, severity: 'warning', line: this.line })),
    );
    this.idleDetector = new IdleDetector(this.processor);
  }

  get timeUs(): number {
    return this.processor.getTimeUs();
  }

  /** Moves the clock forward, as after a reset to the first snapshot. */
  set timeUs(timeUs: number) {
    this.processor.advanceTo(convertToCycles(timeUs));
  }

  /** The line of the statement that is about to run or in progress, or 0. It is never in library code. */
  get line(): number {
    return this.processor.findUserInstruction().line;
  }

  /** The index of the instruction that is about to run or in progress. */
  get address(): number {
    return this.processor.instruction.address;
  }

  /** The statements that have begun, including those of fast-forwarded iterations. */
  get stepCount(): number {
    return this.processor.stepCount;
  }

  /** The line of the last step that has begun, or 0. */
  get stepLine(): number {
    return this.processor.lastStep.line;
  }

  /** True if the next instruction begins a step. */
  get isAtStep(): boolean {
    return this.processor.instruction.isStep && !this.control.suspendedState && !this.control.error;
  }

  get memory(): NativeMemory {
    return this.invoker.memory;
  }

  get error(): Diagnostic | null {
    return this.control.error;
  }

  get exitCode(): number | null {
    return this.control.exitCode;
  }

  /** Runs to the first statement at or after `untilUs`, or exactly to `untilUs` inside a wait. */
  run(untilUs: number): RunStatus {
    return this.advance(untilUs, false);
  }

  /** As `run`, but also stops before the next statement. */
  step(untilUs: number): RunStatus {
    const { processor } = this;
    const { workEndCycle } = processor;
    if (!this.control.suspendedState) processor.reportedStop = processor.instruction;
    // The work limit is that of the surrounding run.
    processor.workEndCycle = Infinity;
    const status = this.advance(untilUs, true);
    processor.workEndCycle = workEndCycle;
    return status;
  }

  /**
   * From now on, runs also end once they have executed `durationUs` in total. Waits and skipped iterations do not
   * count.
   */
  setWorkLimit(durationUs: number): void {
    this.processor.workEndCycle = this.processor.getCycle() + convertToCycles(durationUs);
  }

  isWorkLimitReached(): boolean {
    return this.processor.getCycle() >= this.processor.workEndCycle;
  }

  /** Lets a native function end the current run by `timeUs`. */
  shortenRun(timeUs: number): void {
    const { processor } = this;
    processor.runEndCycle = Math.min(processor.runEndCycle, convertToCycles(timeUs));
    processor.setSliceEnd(Math.min(processor.sliceEndCycle, processor.runEndCycle));
  }

  /** Interrupts the program, or a handler, at the first statement at or after `dueUs`. Infinity withdraws the request. */
  scheduleInterrupt(dueUs: number): void {
    const { processor, control } = this;
    control.interruptCycle = convertToCycles(dueUs);
    if (control.interruptCycle < processor.sliceEndCycle) processor.setSliceEnd(control.interruptCycle);
  }

  setBreakpoints(lines: Iterable<number>): void {
    this.processor.setBreakpoints(lines);
  }

  /** Returns the globals and the locals in scope, with their values as text. */
  listVariables(): VariableView[] {
    return listVariables(this.processor, this.memory);
  }

  takeSnapshot(): MachineSnapshot {
    return takeMachineSnapshot(this.processor, this.invoker, this.control);
  }

  restoreSnapshot(snapshot: MachineSnapshot): void {
    this.control = restoreMachineSnapshot(this.processor, this.invoker, snapshot);
  }

  private advance(untilUs: number, isStepping: boolean): RunStatus {
    const { processor, control, invoker } = this;
    if (control.error) return 'failed';
    if (control.exitCode !== null) return 'finished';
    processor.runEndCycle = convertToCycles(untilUs);
    processor.isStepping = isStepping;
    try {
      let status: RunStatus | null = null;
      while (status === null) status = this.runSlice();
      if (processor.reportedStop !== processor.instruction) processor.reportedStop = null;
      return status;
    } catch (error) {
      if (!(error instanceof RuntimeFault)) throw error;
      invoker.isResumed = false;
      invoker.state = [];
      const { opcode, a: pointerRegister } = processor.instruction;
      if (
        opcode === Opcode.CheckFunction &&
        processor.registers[pointerRegister].value === 0 &&
        this.listener.onNullCall
      ) {
        this.listener.onNullCall();
        return 'running';
      }
      control.error = describeFault(processor, error);
      return 'failed';
    }
  }

  /** Returns null if the run continues. */
  private runSlice(): RunStatus | null {
    const { processor, control } = this;
    // The host or an interrupt may have changed what the program polls.
    processor.stableUntilCycle = 0;
    if (this.isInterruptDue()) this.enterInterrupt();
    processor.workEndCycle -= SLICE_WORK_CYCLES;
    processor.startSlice();
    if (control.interruptCycle < processor.sliceEndCycle) {
      processor.setSliceEnd(
        Math.min(processor.sliceEndCycle, Math.max(control.interruptCycle, processor.getCycle() + 1)),
      );
    }
    if (processor.getCycle() < control.resumeCycle) return this.waitUntil(control.resumeCycle) ? null : 'waiting';
    if (control.suspendedState && !this.resumeNativeCall(control.suspendedState)) return this.handleSuspension();

    let exit;
    do exit = executeInstructions(processor, this.invoker, this.idleDetector, control.continuation !== null);
    while (exit === 'restart');
    switch (exit) {
      case 'sliceEnd':
        return processor.getCycle() >= processor.runEndCycle || this.isWorkLimitReached() ? 'running' : null;
      case 'stop':
        processor.reportedStop = processor.instruction;
        return processor.isStepping ? 'step' : 'breakpoint';
      case 'suspended':
        return this.handleSuspension();
      case 'idle':
        return this.waitUntil(Infinity) ? null : 'idle';
      case 'returned':
        return this.leaveFunction();
      case 'finished':
        control.exitCode = processor.registers[processor.instruction.a].value;
        return 'finished';
    }
  }

  /** Returns true if the call is now complete. */
  private resumeNativeCall(suspendedState: readonly number[]): boolean {
    const { processor, invoker } = this;
    this.control.suspendedState = null;
    invoker.state = suspendedState.slice();
    invoker.isResumed = true;
    const isComplete = invoker.invoke(processor.instruction.d);
    invoker.isResumed = false;
    if (isComplete) processor.instruction = processor.program.instructions[processor.instruction.nextAddress];
    return isComplete;
  }

  private handleSuspension(): RunStatus | null {
    const { invoker, control } = this;
    const { suspension } = invoker;
    control.suspendedState = invoker.state;
    invoker.state = [];
    invoker.suspension = null;
    if (suspension?.kind === 'exit') {
      control.exitCode = suspension.exitCode;
      return 'finished';
    }
    if (suspension?.kind === 'wait') {
      if (suspension.ignoresEvents) control.resumeCycle = suspension.wakeCycle;
      return this.waitUntil(suspension.wakeCycle) ? null : 'waiting';
    }
    if (suspension) this.enterFunction(suspension.functionPointer, suspension.argumentValues, false);
    return null;
  }

  /** Advances the clock. Returns true if the wait ends, or an interrupt preempts it, within the current run. */
  private waitUntil(wakeCycle: number): boolean {
    if (this.isInterruptDue()) return true;
    const { processor } = this;
    const reachedCycle = Math.min(wakeCycle, processor.runEndCycle, this.control.interruptCycle);
    if (reachedCycle === Infinity) return false;
    processor.skipTo(reachedCycle);
    return processor.getCycle() < processor.runEndCycle;
  }

  private isInterruptDue(): boolean {
    const { control, processor } = this;
    // At the trampoline, its registers hold a call that has not been made yet.
    return control.interruptCycle <= processor.getCycle() && processor.instruction !== processor.program.trampoline;
  }

  private enterInterrupt(): void {
    this.control.interruptCycle = Infinity;
    this.control.resumeCycle = 0;
    const handler = this.listener.interruptSource?.enterHandler();
    if (!handler) throw new TypeError('scheduleInterrupt requires listener.interruptSource');
    this.processor.advanceTo(this.processor.getCycle() + handler.costCycles);
    this.enterFunction(handler.functionPointer, [], true);
  }

  private enterFunction(functionPointer: number, argumentValues: readonly number[], isInterrupt: boolean): void {
    const { processor, control } = this;
    const { trampoline } = processor.program;
    if (!processor.isCallable(functionPointer, trampoline.argumentRegisters.length)) {
      throw new RuntimeFault('runtime:badFunctionPointer');
    }
    processor.registers[trampoline.b].value = functionPointer;
    for (let index = 0; index < trampoline.argumentRegisters.length; index++) {
      processor.registers[trampoline.argumentRegisters[index]].value =
        index < argumentValues.length ? argumentValues[index] : 0;
    }
    const { suspendedState, continuation: outer } = control;
    control.continuation = { instruction: processor.instruction, suspendedState, isInterrupt, outer };
    control.suspendedState = null;
    processor.instruction = trampoline;
  }

  private leaveFunction(): RunStatus | null {
    const { processor, control } = this;
    if (!control.continuation) throw new TypeError('ResumeHost requires a continuation');
    const { instruction, suspendedState, isInterrupt, outer } = control.continuation;
    control.continuation = outer;
    control.suspendedState = suspendedState;
    processor.instruction = instruction;
    if (isInterrupt) this.listener.interruptSource?.leaveHandler();
    if (isInterrupt || !suspendedState) return null;
    // The callback's result is used at once, before an interrupt can overwrite it.
    this.invoker.callbackResult = processor.registers[processor.program.trampoline.a].value;
    return this.resumeNativeCall(suspendedState) ? null : this.handleSuspension();
  }
}
