/** A double has no nonzero decimal digit beyond this many, so further ones are padding. */
const MAX_EXACT_DIGITS = 1100;
const MANTISSA_BITS = 52;
const HEXADECIMAL_FRACTION_DIGITS = MANTISSA_BITS / 4;

const bitsView = new DataView(new ArrayBuffer(8));

/** Returns the integers for which the finite `magnitude` is exactly `mantissa * 2 ** exponent`. */
export function decomposeDouble(magnitude: number): { mantissa: number; exponent: number } {
  bitsView.setFloat64(0, magnitude);
  const biasedExponent = (bitsView.getUint16(0) >>> 4) & 0x7ff;
  const fraction = (bitsView.getUint32(0) & 0xfffff) * 2 ** 32 + bitsView.getUint32(4);
  if (biasedExponent === 0) return { mantissa: fraction, exponent: -1074 };
  return { mantissa: fraction + 2 ** MANTISSA_BITS, exponent: biasedExponent - 1075 };
}

export function roundHalfToEven(value: number): number {
  const rounded = Math.round(value);
  return rounded - value === 0.5 && rounded % 2 !== 0 ? rounded - 1 : rounded;
}

function computePowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/** Returns the digits of `magnitude * 10 ** shift`, rounded half to even as glibc does, where `toFixed` rounds up. */
function computeScaledDigits(magnitude: number, shift: number): string {
  const { mantissa, exponent } = decomposeDouble(magnitude);
  const numerator = (BigInt(mantissa) * computePowerOfTen(Math.max(shift, 0))) << BigInt(Math.max(exponent, 0));
  const denominator = computePowerOfTen(Math.max(-shift, 0)) << BigInt(Math.max(-exponent, 0));
  const quotient = numerator / denominator;
  const excess = 2n * (numerator - quotient * denominator) - denominator;
  return String(excess > 0n || (excess === 0n && quotient % 2n === 1n) ? quotient + 1n : quotient);
}

/** Formats the integer `digits` divided by `10 ** precision`. */
export function insertDecimalPoint(digits: string, precision: number): string {
  if (precision === 0) return digits;
  const paddedDigits = digits.padStart(precision + 1, '0');
  return `${paddedDigits.slice(0, -precision)}.${paddedDigits.slice(-precision)}`;
}

function formatFixed(magnitude: number, precision: number): string {
  const shift = Math.min(precision, MAX_EXACT_DIGITS);
  return insertDecimalPoint(computeScaledDigits(magnitude, shift) + '0'.repeat(precision - shift), precision);
}

function splitScientific(magnitude: number, precision: number): { significand: string; exponent: number } {
  if (magnitude === 0) return { significand: formatFixed(0, precision), exponent: 0 };
  const digitCount = Math.min(precision, MAX_EXACT_DIGITS) + 1;
  // Starts low, because `log10` can round up to the next integer.
  let exponent = Math.floor(Math.log10(magnitude) - 1e-9);
  let digits = computeScaledDigits(magnitude, digitCount - 1 - exponent);
  while (digits.length > digitCount) digits = computeScaledDigits(magnitude, digitCount - 1 - ++exponent);
  return { significand: insertDecimalPoint(digits.padEnd(precision + 1, '0'), precision), exponent };
}

export function formatExponent(letter: string, exponent: number, minDigitCount: number): string {
  return `${letter}${exponent < 0 ? '-' : '+'}${String(Math.abs(exponent)).padStart(minDigitCount, '0')}`;
}

function removeTrailingZeros(text: string): string {
  if (!text.includes('.')) return text;
  let end = text.length;
  while (text[end - 1] === '0') end--;
  return text.slice(0, text[end - 1] === '.' ? end - 1 : end);
}

function splitHexadecimal(magnitude: number, precision: number | null): [string, string] {
  const { mantissa, exponent } = decomposeDouble(magnitude);
  const digitCount = precision ?? HEXADECIMAL_FRACTION_DIGITS;
  const droppedDigitCount = HEXADECIMAL_FRACTION_DIGITS - digitCount;
  const digits = roundHalfToEven(mantissa / 16 ** Math.max(droppedDigitCount, 0)).toString(16);
  const text = insertDecimalPoint(digits + '0'.repeat(Math.max(-droppedDigitCount, 0)), digitCount);
  const suffix = formatExponent('p', magnitude === 0 ? 0 : exponent + MANTISSA_BITS, 1);
  return [precision === null ? removeTrailingZeros(text) : text, suffix];
}

function splitDecimal(magnitude: number, conversion: string, precision: number): [string, string] {
  if (conversion === 'f') return [formatFixed(magnitude, precision), ''];
  const fractionDigitCount = conversion === 'e' ? precision : Math.max(precision - 1, 0);
  const { significand, exponent } = splitScientific(magnitude, fractionDigitCount);
  const isFixed = conversion === 'g' && exponent >= -4 && exponent <= fractionDigitCount;
  return isFixed
    ? [formatFixed(magnitude, fractionDigitCount - exponent), '']
    : [significand, formatExponent('e', exponent, 2)];
}

/** Formats a finite, non-negative number for the conversion `f`, `e`, `g` or `a` (without its `0x`). */
export function formatFloatMagnitude(
  magnitude: number,
  conversion: string,
  precision: number | null,
  isAlternate: boolean,
): string {
  const [text, suffix] =
    conversion === 'a' ? splitHexadecimal(magnitude, precision) : splitDecimal(magnitude, conversion, precision ?? 6);
  if (isAlternate) return text.includes('.') ? text + suffix : `${text}.${suffix}`;
  return (conversion === 'g' ? removeTrailingZeros(text) : text) + suffix;
}

export function hasSignBit(value: number): boolean {
  return value < 0 || Object.is(value, -0);
}
