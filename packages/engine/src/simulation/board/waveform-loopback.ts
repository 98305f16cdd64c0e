import { IO_PIN_NAMES } from '../../circuit';
import { US_PER_SECOND } from '../core/clock';
import type { RunContext } from '../core/run-context';
import { roundToCycles } from './cpu';
import type { Gpio } from './gpio';
import { getPulseWidthUs } from './waveform';

export interface WaveformSample {
  isHigh: boolean;
  nextEdgeUs: number;
}

/** Computes the edges of a waveform for an input that is wired straight to its pin, since the solver has only its mean. */
export class WaveformLoopback {
  /** By pin, the other pins of the board on its net. */
  private readonly peerPins: readonly (readonly number[])[];

  constructor(
    context: RunContext,
    private readonly gpio: Gpio,
  ) {
    const { pinWirings, boardId } = context.plan;
    this.peerPins = pinWirings.map(({ connections }) =>
      connections
        .filter(({ componentId, seriesOhms }) => componentId === boardId && seriesOhms === 0)
        .map(({ pinName }) => IO_PIN_NAMES.indexOf(pinName))
        .filter((pin) => pin >= 0),
    );
  }

  /** Returns null unless a waveform drives `pin`. */
  samplePin(pin: number, timeUs: number): WaveformSample | null {
    const peerPins = this.peerPins[pin];
    for (let index = 0; index < peerPins.length; index++) {
      const waveform = this.gpio.getWaveform(peerPins[index]);
      if (!waveform) continue;
      const periodUs = roundToCycles(US_PER_SECOND / waveform.frequencyHz);
      const periodStartUs = timeUs - (timeUs % periodUs);
      const fallUs = periodStartUs + roundToCycles(getPulseWidthUs(waveform));
      return { isHigh: timeUs < fallUs, nextEdgeUs: timeUs < fallUs ? fallUs : periodStartUs + periodUs };
    }
    return null;
  }
}
