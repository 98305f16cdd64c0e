const DECIMAL_BASE = 10;
const MAX_PRINTABLE_FLOAT = 4_294_967_040;
const LETTER_DIGIT_OFFSET = 'A'.charCodeAt(0) - DECIMAL_BASE;

/** Formats as `Print` does: only base 10 has a sign, and other bases show the 32-bit two's complement. */
export function formatPrintInteger(value: number, base: number): string {
  if (base === DECIMAL_BASE) return String(value);
  if (base === 0) return String.fromCharCode(value & 0xff);
  const radix = (base & 0xff) < 2 ? DECIMAL_BASE : base & 0xff;
  let text = '';
  let rest = value >>> 0;
  do {
    const digit = rest % radix;
    text = (digit < DECIMAL_BASE ? digit : String.fromCharCode((digit + LETTER_DIGIT_OFFSET) & 0xff)) + text;
    rest = Math.floor(rest / radix);
  } while (rest > 0);
  return text;
}

/** Formats as `Print` does, in 32-bit arithmetic, whose rounding errors show in the digits. */
export function formatPrintFloat(value: number, decimalCount: number): string {
  if (Number.isNaN(value)) return 'nan';
  if (!Number.isFinite(value)) return 'inf';
  if (Math.abs(value) > MAX_PRINTABLE_FLOAT) return 'ovf';
  let halfUnit = 0.5;
  for (let index = 0; index < decimalCount; index++) halfUnit = Math.fround(halfUnit / DECIMAL_BASE);
  let rest = Math.fround(Math.abs(value) + halfUnit);
  let text = `${value < 0 ? '-' : ''}${Math.floor(rest)}${decimalCount > 0 ? '.' : ''}`;
  for (let index = 0; index < decimalCount; index++) {
    rest = Math.fround((rest % 1) * DECIMAL_BASE);
    text += Math.floor(rest);
  }
  return text;
}
