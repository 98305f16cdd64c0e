import { formatPropValue } from './prop-values';

const DIGIT_COLORS = ['black', 'brown', 'red', 'orange', 'yellow', 'green', 'blue', 'violet', 'grey', 'white'] as const;
export type BandColor = (typeof DIGIT_COLORS)[number] | 'gold';

export function formatResistance(resistanceOhms: number, locale?: string): string {
  return formatPropValue({ unit: 'Ω' }, resistanceOhms, locale);
}

/** Returns the four-band colour code: two significant digits, the multiplier and 5% tolerance. */
export function getResistorBands(resistanceOhms: number): BandColor[] {
  const [firstDigit, secondDigit, exponent] = resistanceOhms.toExponential(1).split(/[.e]/).map(Number);
  return [DIGIT_COLORS[firstDigit], DIGIT_COLORS[secondDigit], DIGIT_COLORS[exponent - 1] ?? 'gold', 'gold'];
}
