import { explainListFault } from '../blocks';
import { encodeByteString, type MachineSnapshot, type RunStatus } from '../c';
import { IO_PIN_NAMES } from '../circuit';
import { Board } from './board/board';
import { roundToCycles } from './board/cpu';
import { US_PER_MS, US_PER_SECOND, type Timer } from './core/clock';
import { getSourceLocation } from './core/run-context';
import type { RunPlan } from './core/run-plan';
import type { StateSnapshot } from './core/state-store';
import { startPeripherals, type Peripheral } from './peripherals/peripheral';
import { SceneRunner } from './peripherals/scene-runner';
import type { SimulationEvent, SimulationInput, SimulationObserver, SimulationOptions } from './types';

export interface Snapshot {
  timeUs: number;
  machine: MachineSnapshot;
  states: StateSnapshot;
}

/** `busy` and `waiting` both mean that the time or the work limit was reached; the latter, inside a wait. */
export type SchedulerStatus = 'busy' | 'waiting' | 'step' | 'breakpoint' | 'stopped';

/** Fast-forward skips the polls that the watchdog counts, but each run of the machine executes at least one iteration. */
const MAX_MACHINE_RUN_US = US_PER_SECOND;

export function convertToClockTime(timeMs: number): number {
  return roundToCycles(timeMs * US_PER_MS);
}

/** Alternates between the program and the timed events around it. */
export class Scheduler {
  readonly board: Board;
  readonly peripherals: readonly Peripheral[];
  readonly scene: SceneRunner | undefined;
  private readonly events: readonly SimulationEvent[];
  private readonly state: { eventIndex: number; isIdle: boolean };
  private readonly eventTimer: Timer;

  constructor(plan: RunPlan, options: SimulationOptions) {
    this.board = new Board(plan, options);
    this.peripherals = startPeripherals(this.board);

    const { states, clock } = this.board.context;
    this.events = [...(options.events ?? [])].sort((left, right) => left.atMs - right.atMs);
    this.scene = options.scene && new SceneRunner(this.board.context, this.peripherals, options.scene, this.events);
    this.state = states.register({ eventIndex: 0, isIdle: false });
    this.eventTimer = clock.createTimer(states, () => {
      this.applyInput(this.events[this.state.eventIndex++]);
      this.scheduleNextEvent();
    });
    this.scheduleNextEvent();
    clock.fireDueTimers();
  }

  get timeUs(): number {
    return this.board.machine.timeUs;
  }

  /** Whether the program is at the start of a statement, or of a block in a block program. */
  get isAtStep(): boolean {
    return this.board.machine.isAtStep;
  }

  /** Whether the program has nothing left to run. An empty `loop` block does not count: it never pauses. */
  get isIdle(): boolean {
    return this.state.isIdle;
  }

  /** Runs until `targetUs`, `workLimitUs` of execution, a breakpoint or an error; with `isStepping`, also the next statement. */
  runUntil(targetUs: number, isStepping = false, workLimitUs = Infinity): SchedulerStatus {
    const { machine, watchdog, context } = this.board;
    const { clock, diagnostics } = context;
    let status: RunStatus = 'waiting';
    machine.setWorkLimit(workLimitUs);
    let timeUs = machine.clock.getTimeUs();
    while (timeUs < targetUs && !diagnostics.hasError && status !== 'step' && status !== 'breakpoint') {
      const limitUs = Math.max(timeUs, watchdog.pauseEndUs) + MAX_MACHINE_RUN_US;
      const untilUs = Math.min(targetUs, clock.nextDueUs, watchdog.deadlineUs, limitUs);
      status = this.runMachine(untilUs, isStepping);
      timeUs = machine.clock.getTimeUs();
      if (status === 'failed' && machine.error) {
        diagnostics.report(explainListFault(context.plan.blocks, { ...getSourceLocation(context), ...machine.error }));
      }
      this.state.isIdle = status === 'idle' && !context.plan.generatedSketch?.hasLoopBlock;
      watchdog.checkDeadline(timeUs, this.state.isIdle, this);
      if (!diagnostics.hasError) clock.fireDueTimers();
      if (machine.isWorkLimitReached()) break;
    }
    if (diagnostics.hasError) return 'stopped';
    if (status === 'step' || status === 'breakpoint') return status;
    return status === 'running' ? 'busy' : 'waiting';
  }

  applyInput(input: SimulationInput): void {
    const { electrical } = this.board.context;
    if ('serial' in input) {
      this.board.hardwareSerial.receiver.receiveBytes(encodeByteString(input.serial));
    } else if ('pin' in input) {
      const pin = IO_PIN_NAMES.indexOf(input.pin);
      if (pin < 0) throw new RangeError(`input.pin must be 0 to 13 or A0 to A5, received ${input.pin}`);
      electrical.forcePinVoltage(pin, input.voltage);
    } else if ('sceneInput' in input) {
      if (!this.scene) throw new RangeError(`input.sceneInput needs a scene, received ${input.sceneInput}`);
      this.scene.applyInput(input.sceneInput, input.value);
    } else {
      const peripheral = this.peripherals.find(({ componentId }) => componentId === input.componentId);
      if (!peripheral) throw new RangeError(`input.componentId must name an input part, received ${input.componentId}`);
      peripheral.applyInput(input.value, input.input);
    }
  }

  /** Calls `operation`, which may run and restore freely, with no effect on the run or its observer. */
  runInIsolation<Result>(operation: () => Result): Result {
    const { observer } = this.board.context;
    const callbacks = { ...observer };
    const snapshot = this.takeSnapshot();
    for (const name of Object.keys(callbacks) as (keyof SimulationObserver)[]) observer[name] = undefined;
    const result = operation();
    this.restoreSnapshot(snapshot);
    Object.assign(observer, callbacks);
    return result;
  }

  takeSnapshot(): Snapshot {
    const { machine, context } = this.board;
    return { timeUs: machine.timeUs, machine: machine.takeSnapshot(), states: context.states.takeSnapshot() };
  }

  restoreSnapshot(snapshot: Snapshot): void {
    const { machine, context } = this.board;
    machine.restoreSnapshot(snapshot.machine);
    context.states.restoreSnapshot(snapshot.states);
    context.clock.synchronize();
  }

  private scheduleNextEvent(): void {
    const event = this.events.at(this.state.eventIndex);
    if (event) this.eventTimer.schedule(convertToClockTime(event.atMs));
  }

  private runMachine(untilUs: number, isStepping: boolean): RunStatus {
    const { board } = this;
    if (board.resetLine.isAsserted) {
      board.reset(untilUs);
      return 'waiting';
    }
    const status = isStepping ? board.machine.step(untilUs) : board.machine.run(untilUs);
    // A run that ends for an event can end exactly where a step would.
    if (isStepping && status === 'running' && board.machine.isAtStep) return 'step';
    if (status !== 'finished') return status;
    // After `exit` the processor halts and the circuit continues.
    board.machine.timeUs = Math.max(untilUs, board.machine.timeUs);
    return 'idle';
  }
}
