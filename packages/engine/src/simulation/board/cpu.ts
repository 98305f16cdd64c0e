import { CYCLES_PER_US } from '../../c';
import { US_PER_SECOND } from '../core/clock';

export { CYCLES_PER_US };
export const CPU_CLOCK_HZ = CYCLES_PER_US * US_PER_SECOND;

/** Sums of whole cycles are exact in floating point, so a run's times do not depend on how it is sliced. */
export function roundToCycles(durationUs: number): number {
  return Math.round(durationUs * CYCLES_PER_US) / CYCLES_PER_US;
}
