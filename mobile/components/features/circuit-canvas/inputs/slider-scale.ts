import type { RangeInput } from '@blinkbench/engine/circuit';

const STEPS_PER_DECADE = 20;

/** Returns the slider's position, which is an integer, for a value of `input`. */
export function convertToSliderPosition(input: RangeInput, value: number): number {
  return Math.round(input.isLogarithmic ? Math.log10(value) * STEPS_PER_DECADE : value / input.step);
}

export function convertToInputValue(input: RangeInput, position: number): number {
  return Number(
    input.isLogarithmic ? (10 ** (position / STEPS_PER_DECADE)).toPrecision(2) : (position * input.step).toFixed(6),
  );
}
