import type { Timer } from '../core/clock';
import type { RunContext } from '../core/run-context';
import type { EdgeDetector, PinWatcher } from './edge-detector';
import type { Gpio } from './gpio';

/** A high level of this length ends a frame, and must precede the next. */
const FRAME_GAP_US = 8000;
const MAX_DURATION_COUNT = 100;

/** Times one frame of low pulses on a pin. It replaces the interrupt with which IRremote samples its pin every 50 µs. */
export class PulseRecorder {
  private readonly state;
  private readonly feedbackTimer: Timer;
  private readonly watcher: PinWatcher;

  constructor({ states, clock }: RunContext, gpio: Gpio, edges: EdgeDetector) {
    this.watcher = edges.createWatcher((pins, levels, timeUs) => this.recordEdge((levels & pins) === 0, timeUs));
    this.state = states.register({
      feedbackPin: -1,
      isLow: false,
      edgeUs: 0,
      /** The gap before the frame, then each pulse and pause. */
      durationsUs: new Array<number>(),
      isComplete: false,
    });
    this.feedbackTimer = clock.createTimer(states, () => {
      if (this.state.feedbackPin >= 0) gpio.writePortBit(this.state.feedbackPin, this.state.isLow ? 1 : 0);
    });
  }

  /** When the frame is complete unless another edge comes first, or `Infinity`. */
  get frameEndUs(): number {
    const { isComplete, isLow, durationsUs, edgeUs } = this.state;
    if (isComplete) return 0;
    return isLow || durationsUs.length === 0 ? Infinity : edgeUs + FRAME_GAP_US;
  }

  get durationsUs(): readonly number[] {
    return this.state.durationsUs;
  }

  /** Discards the frame and waits for the next on `pin`. `feedbackPin` is high during a pulse. -1 represents no pin. */
  restart(pin: number, feedbackPin: number): void {
    Object.assign(this.state, { feedbackPin, durationsUs: [], isComplete: false });
    this.watcher.setPins(pin < 0 ? 0 : 1 << pin);
  }

  private recordEdge(isLow: boolean, timeUs: number): void {
    const { state } = this;
    const durationUs = timeUs - state.edgeUs;
    state.isComplete = timeUs >= this.frameEndUs || state.durationsUs.length === MAX_DURATION_COUNT;
    const isInFrame = state.durationsUs.length > 0 || (isLow && durationUs >= FRAME_GAP_US);
    if (isInFrame && !state.isComplete) state.durationsUs.push(durationUs);
    state.isLow = isLow;
    state.edgeUs = timeUs;
    if (state.feedbackPin >= 0) this.feedbackTimer.schedule(timeUs);
  }
}
