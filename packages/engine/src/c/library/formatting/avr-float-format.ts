import { decomposeDouble, formatExponent, hasSignBit, insertDecimalPoint } from './float-format';

const MAX_SIGNIFICANT_DIGITS = 8;
/** The exponent of a float's last mantissa bit is this much above that of the same number as a double. */
const EXTRA_DOUBLE_BITS = 29;
const MIN_FLOAT_EXPONENT = -149;

export const DTOSTRE_FLAGS = { DTOSTR_ALWAYS_SIGN: 1, DTOSTR_PLUS_SIGN: 2, DTOSTR_UPPERCASE: 4 };

/**
 * Returns the integer `scaled` for which `magnitude` is about `scaled / 10 ** shift`. avr-libc multiplies by a power of
 * two in decimal, rounded to 32 bits and shared by 8 binary exponents, and that error decides which way a tie rounds.
 */
function scaleToDecimal(magnitude: number): { scaled: number; shift: number } {
  const exponent = Math.max(decomposeDouble(magnitude).exponent + EXTRA_DOUBLE_BITS, MIN_FLOAT_EXPONENT);
  const droppedBitCount = 15 - ((exponent - MIN_FLOAT_EXPONENT + 1) % 8);
  const powerOfTwo = 2 ** (exponent + droppedBitCount);
  const shift = Math.ceil(Math.log10(2 ** 32 / powerOfTwo)) - 1;
  const product = BigInt(magnitude / 2 ** exponent) * BigInt(Math.round(powerOfTwo * Number(`1e${shift}`)));
  return { scaled: Number(product >> BigInt(droppedBitCount)), shift };
}

function dropDigits(integer: number, digitCount: number): number {
  return Math.round(integer / Number(`1e${digitCount}`));
}

function formatFixedMagnitude(magnitude: number, precision: number): string {
  const { scaled, shift } = scaleToDecimal(magnitude);
  const droppedDigitCount = Math.max(String(scaled).length - MAX_SIGNIFICANT_DIGITS, shift - precision);
  const rounded = dropDigits(scaled, droppedDigitCount);
  return insertDecimalPoint(
    rounded === 0 ? '0' : rounded + '0'.repeat(droppedDigitCount - shift + precision),
    precision,
  );
}

/** Formats as avr-libc's `dtostrf`: at most 8 significant digits, and left-aligned for a negative `width`. */
export function formatAvrFixed(value: number, width: number, precision: number): string {
  const magnitude = Math.abs(Math.fround(value));
  const digits = Number.isFinite(magnitude)
    ? formatFixedMagnitude(magnitude, precision)
    : magnitude > 0
      ? 'INF'
      : 'NAN';
  return ((hasSignBit(value) ? '-' : '') + digits).padStart(width).padEnd(-width);
}

/** Formats the float `value` as avr-libc's `dtostre`. */
export function formatAvrScientific(value: number, precision: number, flags: number): string {
  const positiveSign =
    flags & DTOSTRE_FLAGS.DTOSTR_PLUS_SIGN ? '+' : flags & DTOSTRE_FLAGS.DTOSTR_ALWAYS_SIGN ? ' ' : '';
  let text = Number.isNaN(value) ? 'nan' : 'inf';
  if (Number.isFinite(value)) {
    const { scaled, shift } = scaleToDecimal(Math.abs(value));
    const digitCount = Math.min(precision + 1, MAX_SIGNIFICANT_DIGITS);
    const droppedDigitCount = String(scaled).length - digitCount;
    const digits = String(dropDigits(scaled, droppedDigitCount));
    const exponent = scaled === 0 ? 0 : digits.length - 1 + droppedDigitCount - shift;
    text = insertDecimalPoint(digits.slice(0, digitCount), digitCount - 1) + formatExponent('e', exponent, 2);
  }
  return (
    (hasSignBit(value) ? '-' : positiveSign) + (flags & DTOSTRE_FLAGS.DTOSTR_UPPERCASE ? text.toUpperCase() : text)
  );
}
