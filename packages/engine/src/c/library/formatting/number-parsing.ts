import type { ProfileName } from '../../native-library';

const INTEGER_PREFIX_PATTERN = /^[ \t-\r]*([+-]?)(0x(?=[\da-f]))?/i;
const DECIMAL_FLOAT_PATTERN = /^[ \t-\r]*([+-]?)(?:(?=\.?\d)(\d*)(?:\.(\d*))?(?:e([+-]?\d+))?|(inf(?:inity)?)|nan)/i;
const HEXADECIMAL_FLOAT_PATTERN = /^[ \t-\r]*([+-]?)0x(?=\.?[\da-f])([\da-f]*)(?:\.([\da-f]*))?(?:p([+-]?\d+))?/i;
const SATURATED_MAGNITUDE = 1n << 128n;
/** avr-libc stops collecting digits at this value, before one more could overflow 32 bits. */
const AVR_MANTISSA_LIMIT = 429496728;

/** `length` counts the characters consumed, and is 0 when the text starts with no number. */
export interface ParsedNumber<Value> {
  value: Value;
  length: number;
}

/** Returns the value of a digit in bases up to 36, or `Infinity` for any other character code. */
export function getDigitValue(code: number): number {
  if (code >= 0x30 && code <= 0x39) return code - 0x30;
  const lowerCaseCode = code | 0x20;
  return lowerCaseCode >= 0x61 && lowerCaseCode <= 0x7a ? lowerCaseCode - 0x57 : Infinity;
}

/** Parses the start of `text` as `strtol` does, without limiting it to a type. A `base` of 0 follows the prefix. */
export function parseIntegerPrefix(text: string, base: number): ParsedNumber<bigint> {
  const [prefix = '', sign, hexadecimalPrefix] = INTEGER_PREFIX_PATTERN.exec(text) ?? [];
  const start = hexadecimalPrefix && base !== 0 && base !== 16 ? prefix.length - 2 : prefix.length;
  const radix = base || (hexadecimalPrefix ? 16 : text[start] === '0' ? 8 : 10);
  let magnitude = 0n;
  let end = start;
  for (; getDigitValue(text.charCodeAt(end)) < radix; end++) {
    if (magnitude < SATURATED_MAGNITUDE) {
      magnitude = magnitude * BigInt(radix) + BigInt(getDigitValue(text.charCodeAt(end)));
    }
  }
  return { value: sign === '-' ? -magnitude : magnitude, length: end > start ? end : 0 };
}

/** avr-libc scales by powers of ten in single precision, so its result is not always the nearest float. */
function computeAvrFloat(digits: string, decimalExponent: number): number {
  let mantissa = 0;
  let digitCount = 0;
  while (digitCount < digits.length && mantissa < AVR_MANTISSA_LIMIT) {
    mantissa = mantissa * 10 + Number(digits[digitCount++]);
  }
  const exponent = decimalExponent + digits.length - digitCount;
  let value = Math.fround(mantissa);
  let remainingExponent = Math.min(Math.abs(exponent), 127);
  for (let power = 32; power >= 1; power /= 2) {
    for (; remainingExponent >= power; remainingExponent -= power) {
      value = Math.fround(value * Math.fround(10 ** (Math.sign(exponent) * power)));
    }
  }
  return value;
}

/** Parses the start of `text` as the `strtod` of `profile` does. */
export function parseFloatPrefix(text: string, profile: ProfileName): ParsedNumber<number> {
  const hexadecimal = profile === 'hosted' ? HEXADECIMAL_FLOAT_PATTERN.exec(text) : null;
  const match = hexadecimal ?? DECIMAL_FLOAT_PATTERN.exec(text);
  if (!match) return { value: 0, length: 0 };
  const [{ length }, sign, whole, fraction = '', exponent = '0', infinity] = match;
  let magnitude: number;
  if (whole === undefined) magnitude = infinity ? Infinity : NaN;
  else if (hexadecimal) magnitude = parseInt(whole + fraction, 16) * 2 ** (Number(exponent) - 4 * fraction.length);
  else if (profile === 'hosted') magnitude = Number(`${whole}.${fraction}e${exponent}`);
  else magnitude = computeAvrFloat(whole + fraction, Number(exponent) - fraction.length);
  return { value: sign === '-' ? -magnitude : magnitude, length };
}

/** avr-libc's `atol`, which wraps around on overflow. */
export function parseAvrLong(text: string): number {
  return Number(BigInt.asIntN(32, parseIntegerPrefix(text, 10).value));
}

/** avr-libc's `atof`. */
export function parseAvrFloat(text: string): number {
  return parseFloatPrefix(text, 'sketch').value;
}
