import type { InterruptHandler } from '../../c';
import type { Timer } from '../core/clock';
import type { RunContext } from '../core/run-context';
import { CYCLES_PER_US } from './cpu';
import { Vector } from './interrupt-vectors';

/** Entering and leaving an `ISR()` that saves few registers. */
const VECTOR_COST_CYCLES = 24;
/** The vectors of `attachInterrupt` save every register that a call may change. */
const ATTACHED_COST_CYCLES = 80;
/** The chip runs one instruction between two handlers. The machine runs one statement after this many. */
const MAX_CONSECUTIVE_HANDLER_COUNT = 32;
/** More handlers in a row than a timer's backlog explains starve the vectors of lower priority. */
const MIN_STARVING_HANDLER_COUNT = 320;
/** Covers the cost of the statement that follows `sei()`. */
const NEXT_STATEMENT_US = 1;

interface InterruptStatus {
  /** The I bit of SREG. */
  isEnabled: boolean;
  /** Masks of the vectors that the program has to handle. */
  enabledVectors: number;
  requestedVectors: number;
  /** The total time of the handlers that have returned, by which they prolong a cycle-counting wait. */
  handlerUs: number;
}

function getFirstVector(vectorMask: number): number {
  return 31 - Math.clz32(vectorMask & -vectorMask);
}

/** The global interrupt flag and the request lines of all units. It schedules the handlers on the machine. */
export class InterruptController {
  readonly status: Readonly<InterruptStatus>;
  onRequest?: () => void;
  private readonly state;
  private readonly acknowledgers: (() => void)[] = [];
  private readonly unhandledTimer: Timer;

  constructor(
    private readonly context: RunContext,
    onUnhandled: (vector: number) => void,
  ) {
    const { states, clock, plan } = context;
    const { vectorTable } = plan.program;
    this.status = this.state = states.register({
      isEnabled: false,
      enabledVectors: 0,
      requestedVectors: 0,
      handlers: vectorTable.map((functionPointer): InterruptHandler => ({
        functionPointer: functionPointer || vectorTable[Vector.BADISR],
        costCycles: VECTOR_COST_CYCLES,
      })),
      handlerUs: 0,
      nestingDepth: 0,
      entryUs: 0,
      consecutiveCount: 0,
      /** Whether the running handlers had been waiting for `sei()`, and when the last such handler returned. */
      isReleasing: false,
      releaseEndUs: -Infinity,
      unhandledVector: 0,
    });
    this.unhandledTimer = clock.createTimer(states, () => onUnhandled(this.state.unhandledVector));
  }

  /** `acknowledge` runs when the handler of `vector` starts. It clears the unit's flag. */
  setAcknowledger(vector: number, acknowledge: () => void): void {
    this.acknowledgers[vector] = acknowledge;
  }

  attachHandler(vector: number, functionPointer: number): void {
    this.state.handlers[vector] = { functionPointer, costCycles: ATTACHED_COST_CYCLES };
  }

  /** Takes a unit's enable bit and flag bit for `vector`. Any value but 0 is a set bit. */
  setLine(vector: number, enableBit: number, flagBit: number): void {
    const { state } = this;
    const bit = 1 << vector;
    state.enabledVectors = enableBit ? state.enabledVectors | bit : state.enabledVectors & ~bit;
    const requestBit = enableBit && flagBit ? bit : 0;
    if ((state.requestedVectors & bit) === requestBit) return;
    state.requestedVectors ^= bit;
    this.signalMachine(0);
    if (requestBit) this.onRequest?.();
  }

  setEnabled(isEnabled: boolean): void {
    const { state } = this;
    state.isEnabled = isEnabled;
    if (state.requestedVectors === 0) return;
    state.isReleasing = isEnabled;
    this.signalMachine(0);
  }

  /** The chip runs the instruction after `sei()` before a waiting handler, so that handler ends a sleep there. */
  hasJustReleasedHandler(): boolean {
    return this.context.clock.timeUs - this.state.releaseEndUs <= NEXT_STATEMENT_US;
  }

  enterHandler(): InterruptHandler {
    const { state } = this;
    const vector = getFirstVector(state.requestedVectors);
    if (state.nestingDepth++ === 0) state.entryUs = this.context.machine.clock.getTimeUs();
    state.isEnabled = false;
    this.signalMachine(0);
    this.acknowledgers[vector]?.();
    return state.handlers[vector];
  }

  /** Returns the time for which the handler has starved Timer0's overflow interrupt. */
  leaveHandler(): number {
    const { state } = this;
    const timeUs = this.context.machine.clock.getTimeUs();
    const durationUs = --state.nestingDepth === 0 ? timeUs - state.entryUs : 0;
    state.handlerUs += durationUs;
    state.isEnabled = true;
    if (state.isReleasing) state.releaseEndUs = timeUs;
    if (state.requestedVectors === 0) {
      state.consecutiveCount = 0;
      state.isReleasing = false;
      return 0;
    }
    this.signalMachine(++state.consecutiveCount % MAX_CONSECUTIVE_HANDLER_COUNT === 0 ? timeUs + 1 / CYCLES_PER_US : 0);
    const isStarving = state.consecutiveCount >= MIN_STARVING_HANDLER_COUNT;
    return isStarving && getFirstVector(state.requestedVectors) < Vector.TIMER0_OVF ? durationUs : 0;
  }

  private signalMachine(dueUs: number): void {
    const { state, context } = this;
    if (!state.isEnabled || state.requestedVectors === 0) return context.machine.scheduleInterrupt(Infinity);
    const vector = getFirstVector(state.requestedVectors);
    if (state.handlers[vector].functionPointer !== 0) return context.machine.scheduleInterrupt(dueUs);
    context.machine.scheduleInterrupt(Infinity);
    state.unhandledVector = vector;
    this.unhandledTimer.schedule(context.clock.timeUs);
  }
}
