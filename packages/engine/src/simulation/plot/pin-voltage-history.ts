import { IO_PIN_NAMES } from '../../circuit';
import type { PlotPoint } from './plot-series';

/** Less than a pixel of a ten-second plot on a phone. */
const BUCKET_DURATION_MS = 25;
export const MIN_KEPT_BUCKET_COUNT = 400;

/** The changes within `BUCKET_DURATION_MS` of `startMs`. */
interface Bucket {
  startMs: number;
  endMs: number;
  minVoltage: number;
  maxVoltage: number;
  lastVoltage: number;
}

/** The recent voltages of every I/O pin, in bounded memory. A pulse of any length keeps its height. */
export class PinVoltageHistory {
  private readonly bucketsByPin = IO_PIN_NAMES.map((): Bucket[] => []);

  /** Fits `SimulationObserver.onPinVoltage`. An `atMs` in the past discards the pin's later changes. */
  readonly recordVoltage = (atMs: number, pinNumber: number, voltage: number): void => {
    const buckets = this.bucketsByPin[pinNumber];
    let bucket = buckets.length > 0 ? buckets[buckets.length - 1] : undefined;
    for (; bucket && bucket.endMs > atMs; bucket = buckets.at(-1)) buckets.pop();
    if (bucket && (bucket.lastVoltage === voltage || Object.is(bucket.lastVoltage, voltage))) return;
    if (!bucket || atMs - bucket.startMs >= BUCKET_DURATION_MS) {
      if (buckets.length >= 2 * MIN_KEPT_BUCKET_COUNT) buckets.splice(0, MIN_KEPT_BUCKET_COUNT);
      buckets.push({ startMs: atMs, endMs: atMs, minVoltage: voltage, maxVoltage: voltage, lastVoltage: voltage });
      return;
    }
    bucket.endMs = atMs;
    bucket.lastVoltage = voltage;
    if (Number.isNaN(bucket.minVoltage)) bucket.minVoltage = bucket.maxVoltage = voltage;
    else if (voltage < bucket.minVoltage) bucket.minVoltage = voltage;
    else if (voltage > bucket.maxVoltage) bucket.maxVoltage = voltage;
  };

  /** Returns the corners of the pin's step line from `startMs` to `endMs`. */
  listPoints(pinName: string, startMs: number, endMs: number): PlotPoint[] {
    const points = [{ atMs: startMs, value: NaN }];
    let heldVoltage = NaN;
    for (const bucket of this.bucketsByPin[IO_PIN_NAMES.indexOf(pinName)]) {
      const { startMs: atMs, minVoltage, maxVoltage, lastVoltage } = bucket;
      const extremes = minVoltage < maxVoltage ? [minVoltage, maxVoltage] : [];
      if (atMs < startMs) points[0].value = lastVoltage;
      else points.push(...[heldVoltage, ...extremes, lastVoltage].map((value) => ({ atMs, value })));
      heldVoltage = lastVoltage;
    }
    return [...points, { atMs: endMs, value: heldVoltage }];
  }
}
