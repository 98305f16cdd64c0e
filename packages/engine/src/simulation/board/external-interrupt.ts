import type { Timer } from '../core/clock';
import { isHighVoltage } from '../core/pins';
import { reportWarning, type RunContext } from '../core/run-context';
import type { WaveformLoopback } from './waveform-loopback';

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
  private readonly sampleTimer: Timer;

  constructor(
    private readonly context: RunContext,
    private readonly loopback: WaveformLoopback,
    readonly pin: number,
  ) {
    const { states, clock, electrical } = context;
    this.state = states.register({
      handler: NO_HANDLER,
      trigger: 'low' as InterruptTrigger,
      isHigh: false,
      hasMissedEdge: false,
    });
    this.sampleTimer = clock.createTimer(states, () => this.samplePin());
    electrical.subscribe(1 << pin, () => this.samplePin());
  }

  get isAttached(): boolean {
    return this.state.handler !== NO_HANDLER;
  }

  attachHandler(functionPointer: number, trigger: InterruptTrigger): void {
    if (this.state.hasMissedEdge) {
      reportWarning(this.context, 'board-difference', 'boardDifference.pendingInterrupt', {
        severity: 'info',
        pins: [this.pin],
      });
    }
    Object.assign(this.state, { handler: functionPointer, trigger, isHigh: this.readLevel(), hasMissedEdge: false });
    this.samplePin();
  }

  detachHandler(): void {
    this.state.handler = NO_HANDLER;
  }

  private readLevel(): boolean {
    const sample = this.loopback.samplePin(this.pin);
    if (sample) this.sampleTimer.schedule(sample.nextEdgeUs);
    return sample?.isHigh ?? isHighVoltage(this.context.electrical.solver.readPinVoltage(this.pin));
  }

  private samplePin(): void {
    const { state, isAttached } = this;
    if (!isAttached && (state.trigger === 'low' || state.hasMissedEdge)) return;
    const { machine } = this.context;
    const isHigh = this.readLevel();
    const isTriggerEdge =
      isHigh !== state.isHigh && (state.trigger === 'change' || state.trigger === (isHigh ? 'rising' : 'falling'));
    const isTriggerLevel = state.trigger === 'low' && !isHigh;
    state.isHigh = isHigh;
    if (!isAttached) state.hasMissedEdge = isTriggerEdge;
    else if (isTriggerEdge || isTriggerLevel) machine.requestInterrupt(state.handler);
    if (isTriggerLevel) this.sampleTimer.schedule(machine.timeUs + LEVEL_RETRIGGER_US);
  }
}
