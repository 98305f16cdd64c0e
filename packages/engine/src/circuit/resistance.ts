import { createRefusal, type Refusal } from './circuit-message';
import { MAX_RESISTANCE_OHMS, MIN_RESISTANCE_OHMS } from './schematic';

export type ResistanceResult = { ok: true; resistanceOhms: number } | Refusal;

const DIGIT_COLORS = ['black', 'brown', 'red', 'orange', 'yellow', 'green', 'blue', 'violet', 'grey', 'white'] as const;
export type BandColor = (typeof DIGIT_COLORS)[number] | 'gold';

const MAX_TEXT_LENGTH = 40;
const UNIT_PATTERN = / ?(?:Ω|ohm(?:io)?s?)$/i;
/** A number, an optional multiplier, and the decimals that follow the multiplier in `4k7`. */
const VALUE_PATTERN = /^([+-]?)([\d., ]*\d[.,]?) ?(?:(r|k(?:ilo?)?|m(?:ega?)?|g)(\d*))?$/i;
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN_NUMBER_PATTERN = /^\d*[.,]?\d*$/;
const EXPONENTS: Record<string, number> = { r: 0, k: 3, m: 6, g: 9 };

export function isResistanceInRange(resistanceOhms: number): boolean {
  return resistanceOhms >= MIN_RESISTANCE_OHMS && resistanceOhms <= MAX_RESISTANCE_OHMS;
}

/** Returns each decimal literal that `numberText` can mean: `4,700` is 4700 in English and 4.7 in Spanish. */
function listInterpretations(numberText: string): string[] {
  const literals: string[] = [];
  const groupedMatch = GROUPED_NUMBER_PATTERN.exec(numberText);
  if (groupedMatch) literals.push(`${groupedMatch[1].replace(/\D/g, '')}.${groupedMatch[3] ?? ''}`);
  // Three zero decimals are a thousands group in any locale: nobody writes 10 Ω as `10,000`.
  const isRoundThousand = groupedMatch !== null && numberText.endsWith('000');
  if (PLAIN_NUMBER_PATTERN.test(numberText) && !isRoundThousand) literals.push(numberText.replace(',', '.'));
  return literals;
}

/** Parses a typed resistance, such as `4.7k`, `4,7k`, `4k7`, `220 Ω`, `220R`, `1M` or `10 000`. */
export function parseResistance(text: string): ResistanceResult {
  const normalizedText = text.normalize('NFKC').replace(/\s+/g, ' ').trim();
  if (normalizedText === '') return createRefusal('resistanceEmpty');
  const match =
    normalizedText.length <= MAX_TEXT_LENGTH && VALUE_PATTERN.exec(normalizedText.replace(UNIT_PATTERN, ''));
  if (!match) return createRefusal(/\d/.test(normalizedText) ? 'resistanceUnit' : 'resistanceNotNumber');

  const [, sign, numberText, multiplier = 'r', trailingDecimals] = match;
  if (multiplier === 'm') return createRefusal('resistanceMilli', { suggestion: `${numberText}M${trailingDecimals}` });
  const literals = trailingDecimals ? [`${numberText}.${trailingDecimals}`] : listInterpretations(numberText);
  const values = literals.map((literal) => Number(`${sign}${literal}e${EXPONENTS[multiplier[0].toLowerCase()]}`));
  if (values.length === 0 || values.some(Number.isNaN)) return createRefusal('resistanceSeparators');

  const validValues = values.filter(isResistanceInRange);
  if (validValues.length === 0) {
    return createRefusal(values[0] < MIN_RESISTANCE_OHMS ? 'resistanceTooLow' : 'resistanceTooHigh');
  }
  if (validValues.length > 1) {
    return createRefusal('resistanceAmbiguous', { largerOhms: validValues[0], smallerOhms: validValues[1] });
  }
  return { ok: true, resistanceOhms: validValues[0] };
}

/**
 * Returns the message params for a resistance, which the translation formats in the user's locale. At most two decimals
 * remain, so that `parseResistance` never finds the text ambiguous.
 */
export function scaleResistance(resistanceOhms: number): { resistance: number; resistanceUnit: string } {
  const [divisor, resistanceUnit] =
    resistanceOhms >= 999_995 ? [1e6, 'MΩ'] : resistanceOhms >= 999.995 ? [1e3, 'kΩ'] : [1, 'Ω'];
  return { resistance: Number((resistanceOhms / divisor).toFixed(2)), resistanceUnit };
}

export function formatResistance(resistanceOhms: number, locale = 'en'): string {
  const { resistance, resistanceUnit } = scaleResistance(resistanceOhms);
  return `${locale.startsWith('es') ? String(resistance).replace('.', ',') : resistance} ${resistanceUnit}`;
}

/** Returns the four-band colour code: two significant digits, the multiplier and 5% tolerance. */
export function getResistorBands(resistanceOhms: number): BandColor[] {
  const [firstDigit, secondDigit, exponent] = resistanceOhms.toExponential(1).split(/[.e]/).map(Number);
  return [DIGIT_COLORS[firstDigit], DIGIT_COLORS[secondDigit], DIGIT_COLORS[exponent - 1] ?? 'gold', 'gold'];
}
