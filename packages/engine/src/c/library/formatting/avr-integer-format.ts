/** Formats as avr-libc's `itoa`: lower-case digits, a sign only in base 10, and nothing for an invalid `radix`. */
export function formatAvrInteger(value: number, bitCount: number, radix: number): string {
  if (radix < 2 || radix > 36) return '';
  return (value < 0 && radix !== 10 ? value + 2 ** bitCount : value).toString(radix);
}
