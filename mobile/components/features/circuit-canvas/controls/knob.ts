import type { Point } from '@blinkbench/engine/circuit';
import { clampNumber } from '@blinkbench/engine/utilities';

/** A potentiometer turns through 270°, centred on pointing up. */
const SWEEP_DEGREES = 270;
/** A larger jump means that the finger crossed the gap between the two end stops. */
const MAX_VALUE_JUMP = 0.6;

/** An encoder has 20 detents in a turn. */
export const DETENT_DEGREES = 18;

/** Returns the direction of `offset`, from -180 to 180, clockwise from `referenceDegrees`. A reference of 0 points up. */
export function getBearingDegrees(offset: Point, referenceDegrees: number): number {
  const screenDegrees = (Math.atan2(offset.x, -offset.y) * 180) / Math.PI;
  return ((screenDegrees - referenceDegrees + 540) % 360) - 180;
}

export function getKnobAngleDegrees(value: number): number {
  return (value - 0.5) * SWEEP_DEGREES;
}

/**
 * Returns the value, from 0 to 1, at which the knob points along `offset` from its centre. Given the `previousValue`
 * of the same drag, the knob stays at its end stop instead of jumping to the other one.
 */
export function getKnobValue(offset: Point, rotationDegrees: number, previousValue?: number): number {
  const value = clampNumber(getBearingDegrees(offset, rotationDegrees) / SWEEP_DEGREES + 0.5, 0, 1);
  if (previousValue !== undefined && Math.abs(value - previousValue) > MAX_VALUE_JUMP) return Math.round(previousValue);
  return Math.round(value * 100) / 100;
}
