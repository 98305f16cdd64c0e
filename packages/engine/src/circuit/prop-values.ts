import {
  isValidPropValue,
  scaleResistance,
  type NumberProp,
  type PropDefinition,
  type PropValue,
  type Unit,
} from '../parts';
import { createRefusal, type Refusal } from './circuit-message';

export type PropValueResult = { ok: true; value: number } | Refusal;

interface Notation {
  /** The start of the refusals' keys. */
  quantity: 'resistance' | 'capacitance' | 'number';
  unitPattern: RegExp;
  /** The power of ten, relative to the prop's unit, by the multiplier's first letter in lower case. */
  exponents: Record<string, number>;
}

const NOTATIONS: Partial<Record<Unit, Notation>> = {
  Ω: { quantity: 'resistance', unitPattern: / ?(?:Ω|ohm(?:io)?s?)$/i, exponents: { r: 0, k: 3, m: 6, g: 9 } },
  µF: {
    quantity: 'capacitance',
    unitPattern: /(?<=[a-z]) ?f(?:arad(?:io)?s?)?$/i,
    exponents: { p: -6, n: -3, u: 0, m: 3, f: 6 },
  },
  V: { quantity: 'number', unitPattern: / ?volt(?:io)?s?$/i, exponents: { v: 0 } },
};
const PLAIN_NOTATION: Notation = { quantity: 'number', unitPattern: /$/, exponents: {} };

const MAX_TEXT_LENGTH = 40;
/** A number, an optional multiplier, and the decimals that follow the multiplier in `4k7`. */
const VALUE_PATTERN = /^([+-]?)([\d., ]*\d[.,]?) ?(?:(kilo?|mega?|mill?i|nano|pico|[a-z])(\d*))?$/i;
const HEX_PATTERN = /^0x[\da-f]+$/i;
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN_NUMBER_PATTERN = /^\d*[.,]?\d*$/;

function getNotation({ unit }: PropDefinition): Notation {
  return (unit && NOTATIONS[unit]) ?? PLAIN_NOTATION;
}

/** Returns each decimal literal that `numberText` can mean: `4,700` is 4700 in English and 4.7 in Spanish. */
function listInterpretations(numberText: string): string[] {
  const literals: string[] = [];
  const groupedMatch = GROUPED_NUMBER_PATTERN.exec(numberText);
  if (groupedMatch) literals.push(`${groupedMatch[1].replace(/\D/g, '')}.${groupedMatch[3] ?? ''}`);
  // Three zero decimals are a thousands group in any locale: `10,000` is never 10 Ω.
  const isRoundThousand = groupedMatch !== null && numberText.endsWith('000');
  if (PLAIN_NUMBER_PATTERN.test(numberText) && !isRoundThousand) literals.push(numberText.replace(',', '.'));
  return literals;
}

/** Explains why `prop` does not allow `value`. */
export function refusePropValue(prop: PropDefinition, value: number): Refusal {
  if (prop.kind === 'choice') {
    return createRefusal('choice', { choices: prop.choices.map((choice) => formatPropValue(prop, choice)).join(', ') });
  }
  const cause = value < prop.min ? 'TooLow' : value > prop.max ? 'TooHigh' : 'NotNumber';
  return createRefusal(`${getNotation(prop).quantity}${cause}`, { min: prop.min, max: prop.max });
}

function selectValue(prop: PropDefinition, values: number[]): PropValueResult {
  const [value, smaller] = values.filter((candidate) => isValidPropValue(prop, candidate));
  if (value === undefined) return refusePropValue(prop, values[0]);
  if (smaller === undefined) return { ok: true, value };
  return createRefusal('ambiguousValue', { larger: value, smaller, unit: prop.unit ?? '' });
}

/** Parses a typed value, such as `4.7k`, `4,7k`, `4k7`, `220 Ω`, `10 000`, `100n`, `4u7`, `4,5 V` or `0x3F`. */
export function parsePropValue(prop: PropDefinition, text: string): PropValueResult {
  const { quantity, unitPattern, exponents } = getNotation(prop);
  const refuseText = (cause: string): Refusal =>
    prop.kind === 'choice' || quantity === 'number' ? refusePropValue(prop, NaN) : createRefusal(`${quantity}${cause}`);
  // NFKC turns the micro sign into the Greek letter.
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/μ|micro/i, 'u')
    .trim();
  if (normalizedText === '') return refuseText('Empty');
  if (!prop.unit && HEX_PATTERN.test(normalizedText)) return selectValue(prop, [Number(normalizedText)]);
  const match = normalizedText.length <= MAX_TEXT_LENGTH && VALUE_PATTERN.exec(normalizedText.replace(unitPattern, ''));
  if (!match) return refuseText(/\d/.test(normalizedText) ? 'Unit' : 'NotNumber');

  const [, sign, numberText, multiplier, trailingDecimals] = match;
  const exponent: number | undefined = multiplier ? exponents[multiplier[0].toLowerCase()] : 0;
  if (exponent === undefined) return refuseText('Unit');
  if (quantity === 'resistance' && /^m(?:ill?i)?$/.test(multiplier)) {
    return createRefusal('resistanceMilli', { suggestion: `${numberText}M${trailingDecimals}` });
  }
  const literals = trailingDecimals ? [`${numberText}.${trailingDecimals}`] : listInterpretations(numberText);
  const values = literals.map((literal) => Number(`${sign}${literal}e${exponent}`));
  return values.length === 0 || values.some(Number.isNaN) ? refuseText('Separators') : selectValue(prop, values);
}

function scaleValue(value: number, unit: NumberProp['unit']): [value: number, unit?: string] {
  if (unit === 'µF') return value < 0.999_995 ? [value * 1000, 'nF'] : [value, unit];
  if (unit !== 'Ω') return [value, unit];
  const { resistance, resistanceUnit } = scaleResistance(value);
  return [resistance, resistanceUnit];
}

/** Formats a number as `parsePropValue` reads it. */
export function formatPropValue(
  prop: Pick<PropDefinition, 'unit'> & { format?: string },
  value: PropValue,
  locale = 'en',
): string {
  if (typeof value === 'string') return value;
  if (prop.format === 'hex') return `0x${value.toString(16).toUpperCase()}`;
  const [scaledValue, unit] = scaleValue(value, prop.unit);
  const numberText = String(Number(scaledValue.toFixed(2))).replace('.', locale.startsWith('es') ? ',' : '.');
  return unit ? `${numberText} ${unit}` : numberText;
}
