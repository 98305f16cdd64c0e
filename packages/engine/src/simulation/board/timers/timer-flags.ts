import type { RunContext } from '../../core/run-context';
import type { InterruptController } from '../interrupt-controller';
import type { TimerConfig } from './timer-configs';

/** What each flag of a timer is connected to. */
export interface FlagRouting {
  /** TIMSKn. */
  enabledFlags: number;
  /** Their handlers belong to `millis`, `tone` or Servo, whose effect is computed with no event per interrupt. */
  libraryFlags: number;
  /** They start a conversion of the ADC. */
  triggerFlags: number;
}

const MAX_BACKLOG_LENGTH = 255;

/** The interrupt flags of one timer, and the requests that they make. */
export class TimerFlags {
  readonly routing: Readonly<FlagRouting>;
  onTrigger?: () => void;
  private readonly state;

  constructor(
    { states }: RunContext,
    private readonly config: TimerConfig,
    private readonly interrupts: InterruptController,
  ) {
    this.routing = this.state = states.register({
      enabledFlags: 0,
      libraryFlags: 0,
      triggerFlags: 0,
      flags: 0,
      /** What the interrupt controller has been notified of. */
      handledFlags: 0,
      requestedFlags: 0,
      /** The chip interrupts a long statement many times. The machine cannot, so it runs those handlers after it. */
      backlog: new Array<number>(),
    });
  }

  /** TIFRn. */
  get value(): number {
    return this.state.flags;
  }

  /** The flags whose every occurrence runs a handler of the program. */
  getCountedFlags(): number {
    return this.interrupts.status.isEnabled ? this.state.enabledFlags & ~this.state.libraryFlags : 0;
  }

  /** The flags whose next occurrence has an effect. */
  getAwaitedFlags(): number {
    const { enabledFlags, libraryFlags, triggerFlags, flags } = this.state;
    return ((enabledFlags & ~libraryFlags) | triggerFlags) & ~flags;
  }

  setRouting(routing: Partial<FlagRouting>): void {
    Object.assign(this.state, routing, { backlog: [] });
  }

  raiseFlags(flags: number): void {
    const { state } = this;
    const repeatedFlags = flags & state.flags & this.getCountedFlags();
    const isTriggered = (flags & ~state.flags & state.triggerFlags) !== 0;
    if (repeatedFlags && state.backlog.length < MAX_BACKLOG_LENGTH) state.backlog.push(repeatedFlags);
    state.flags = (state.flags | flags) & 0xff & ~(state.libraryFlags & state.enabledFlags);
    if (isTriggered) this.onTrigger?.();
  }

  clearFlags(flags: number): void {
    this.state.flags &= ~flags;
  }

  /** Takes the request for which a handler starts. */
  acknowledgeFlag(flag: number): void {
    const { flags, backlog } = this.state;
    if (flags & flag) this.clearFlags(flag);
    else if ((backlog[backlog.length - 1] &= ~flag) === 0) backlog.pop();
  }

  updateRequests(): void {
    const { state } = this;
    const { flags, backlog } = state;
    const handledFlags = state.enabledFlags & ~state.libraryFlags;
    const requestedFlags = handledFlags & (backlog.length > 0 ? flags | backlog[backlog.length - 1] : flags);
    let changedFlags = (handledFlags ^ state.handledFlags) | (requestedFlags ^ state.requestedFlags);
    const { interrupts } = this.config;
    for (let index = 0; changedFlags !== 0 && index < interrupts.length; index++) {
      const { flag, vector } = interrupts[index];
      if ((changedFlags & flag) === 0) continue;
      changedFlags &= ~flag;
      // A request can end a sleep, which calls this method again.
      state.handledFlags = (state.handledFlags & ~flag) | (handledFlags & flag);
      state.requestedFlags = (state.requestedFlags & ~flag) | (requestedFlags & flag);
      this.interrupts.setLine(vector, handledFlags & flag, requestedFlags & flag);
    }
  }
}
