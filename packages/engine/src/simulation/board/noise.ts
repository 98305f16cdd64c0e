import { US_PER_MS } from '../core/clock';

/** A floating pin's noise keeps its value for this long. */
export const NOISE_PERIOD_US = US_PER_MS;

const MIN_NOISE_VOLTAGE = 1;
const NOISE_VOLTAGE_RANGE = 3;
const UINT32_RANGE = 2 ** 32;

/** Returns the voltage of a floating `pin`. It is a hash of the pin and the time, so every run repeats it. */
export function getNoiseVoltage(pin: number, timeUs: number): number {
  let hash = Math.imul(Math.floor(timeUs / NOISE_PERIOD_US) * 32 + pin + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return MIN_NOISE_VOLTAGE + ((hash >>> 0) / UINT32_RANGE) * NOISE_VOLTAGE_RANGE;
}
