import type { MessageParams } from '../diagnostics';
import type { Quantity } from './goal';

export interface Tolerance {
  absolute: number;
  relative: number;
}

export const NO_TOLERANCE: Tolerance = { absolute: 0, relative: 0 };
const DURATION_TOLERANCE: Tolerance = { absolute: 15, relative: 0.1 };

export function matchesQuantity(value: number, quantity: Quantity, tolerance: Tolerance): boolean {
  if (typeof quantity !== 'number') return value >= quantity[0] && value <= quantity[1];
  return Math.abs(value - quantity) <= Math.max(tolerance.absolute, Math.abs(quantity) * tolerance.relative);
}

export function areDurationsEqual(durationMs: number, expectedMs: Quantity): boolean {
  return matchesQuantity(durationMs, expectedMs, DURATION_TOLERANCE);
}

export function roundForDisplay(value: number): number {
  return Math.abs(value) >= 100 ? Math.round(value) : Number(value.toFixed(Math.abs(value) >= 10 ? 1 : 2));
}

/** Returns the params of `$t(grading:quantity.{{form}})`, with each bound multiplied by `scale`. */
export function getQuantityParams(quantity: Quantity, scale = 1): MessageParams {
  return typeof quantity === 'number'
    ? { form: 'exact', value: roundForDisplay(quantity * scale) }
    : { form: 'range', min: roundForDisplay(quantity[0] * scale), max: roundForDisplay(quantity[1] * scale) };
}

export function getSecondsParams(durationMs: Quantity): MessageParams {
  return getQuantityParams(durationMs, 1 / 1000);
}
