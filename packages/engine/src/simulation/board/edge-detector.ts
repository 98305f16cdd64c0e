import type { Timer } from '../core/clock';
import { getFirstPin, isHighVoltage, type PinMask } from '../core/pins';
import type { RunContext } from '../core/run-context';
import type { WaveformLoopback } from './waveform-loopback';

type EdgeListener = (changedPins: PinMask, levels: PinMask, timeUs: number) => void;

export interface PinWatcher {
  setPins(pins: PinMask): void;
}

/** Finds the edges of input pins for the units that react to them. A pin that no unit watches costs nothing. */
export class EdgeDetector {
  private readonly state;
  private readonly listeners: EdgeListener[] = [];
  private readonly waveformTimer: Timer;
  /** A subscription outlives a reset or a step back, and has no effect while its pin is not watched. */
  private subscribedPins: PinMask = 0;

  constructor(
    private readonly context: RunContext,
    private readonly loopback: WaveformLoopback,
  ) {
    const { states, clock } = context;
    this.state = states.register({ pinsByListener: new Array<PinMask>(), watchedPins: 0, levels: 0 });
    this.waveformTimer = clock.createTimer(states, (dueUs) => this.detectEdges(dueUs));
  }

  /** The watched pins that are high. */
  get levels(): PinMask {
    return this.state.levels;
  }

  createWatcher(listener: EdgeListener): PinWatcher {
    const index = this.listeners.push(listener) - 1;
    this.state.pinsByListener.push(0);
    return { setPins: (pins) => this.setPins(index, pins) };
  }

  private setPins(listenerIndex: number, pins: PinMask): void {
    const { state } = this;
    if (state.pinsByListener[listenerIndex] === pins) return;
    const { electrical, clock } = this.context;
    const newPins = pins & ~state.watchedPins;
    state.pinsByListener[listenerIndex] = pins;
    state.watchedPins = state.pinsByListener.reduce((allPins, listenerPins) => allPins | listenerPins);
    if (newPins === 0) return;
    state.levels = (state.levels & ~newPins) | (this.readLevels(clock.timeUs) & newPins);
    const unsubscribedPins = newPins & ~this.subscribedPins;
    if (unsubscribedPins) electrical.subscribe(unsubscribedPins, () => this.detectEdges(clock.timeUs));
    this.subscribedPins |= newPins;
  }

  /** Also schedules the next edge of a waveform. */
  private readLevels(timeUs: number): PinMask {
    const { solver } = this.context.electrical;
    let levels = 0;
    let nextEdgeUs = Infinity;
    for (let pins = this.state.watchedPins; pins !== 0; pins &= pins - 1) {
      const pin = getFirstPin(pins);
      const sample = this.loopback.samplePin(pin, timeUs);
      if (sample) nextEdgeUs = Math.min(nextEdgeUs, sample.nextEdgeUs);
      if (sample ? sample.isHigh : isHighVoltage(solver.readPinVoltage(pin))) levels |= 1 << pin;
    }
    this.waveformTimer.schedule(nextEdgeUs);
    return levels;
  }

  private detectEdges(timeUs: number): void {
    const { state, listeners } = this;
    const levels = this.readLevels(timeUs);
    const changedPins = levels ^ state.levels;
    state.levels = levels;
    for (let index = 0; changedPins !== 0 && index < listeners.length; index++) {
      const pins = changedPins & state.pinsByListener[index];
      if (pins) listeners[index](pins, levels, timeUs);
    }
  }
}
