import type { Timer } from '../core/clock';
import { isHighVoltage } from '../core/pins';
import type { RunContext } from '../core/run-context';

/** By the value of the ISCn bits, which is also the value of the core's LOW, CHANGE, FALLING and RISING. */
export const INTERRUPT_TRIGGERS = ['low', 'change', 'falling', 'rising'] as const;
export type InterruptTrigger = (typeof INTERRUPT_TRIGGERS)[number];

/** By interrupt number: INT0 and INT1. */
export const INTERRUPT_PINS = [2, 3];

const NO_HANDLER = 0;
/** A low level requests its handler again at this interval. */
const LEVEL_RETRIGGER_US = 10;

/** One external interrupt line. */
export class ExternalInterrupt {
  private readonly state;
  private readonly levelTimer: Timer;

  constructor(
    private readonly context: RunContext,
    readonly pin: number,
  ) {
    const { states, clock, electrical } = context;
    this.state = states.register({
      handler: NO_HANDLER,
      trigger: 'low' as InterruptTrigger,
      isHigh: false,
      /** The INTFn flag: an edge that arrives while detached runs the next handler that is attached. */
      isPending: false,
    });
    this.levelTimer = clock.createTimer(states, () => this.samplePin());
    electrical.subscribe(1 << pin, () => this.samplePin());
  }

  get isAttached(): boolean {
    return this.state.handler !== NO_HANDLER;
  }

  attachHandler(functionPointer: number, trigger: InterruptTrigger): void {
    this.samplePin();
    this.state.handler = functionPointer;
    this.state.trigger = trigger;
    this.samplePin();
  }

  detachHandler(): void {
    this.state.handler = NO_HANDLER;
  }

  private samplePin(): void {
    const { state } = this;
    const { electrical, machine } = this.context;
    const isHigh = isHighVoltage(electrical.solver.readPinVoltage(this.pin));
    const isTriggerEdge = state.trigger === 'change' || state.trigger === (isHigh ? 'rising' : 'falling');
    if (isHigh !== state.isHigh && isTriggerEdge) state.isPending = true;
    state.isHigh = isHigh;
    if (!this.isAttached) return;
    const isTriggerLevel = state.trigger === 'low' && !isHigh;
    if (state.isPending || isTriggerLevel) machine.requestInterrupt(state.handler);
    state.isPending = false;
    if (isTriggerLevel) this.levelTimer.schedule(machine.timeUs + LEVEL_RETRIGGER_US);
  }
}
