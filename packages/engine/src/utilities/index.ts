/** Limits `value` to the range from `min` to `max`. Returns `min` if `max` is below it. */
export function clampNumber(value: number, min: number, max: number): number {
  const cappedValue = value > max ? max : value;
  return cappedValue < min ? min : cappedValue;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
