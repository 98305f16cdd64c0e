/** Returns the `width` bits at `bitOffset` of the 32-bit `unit`. */
export function extractBits(unit: number, bitOffset: number, width: number, isSigned: boolean): number {
  const shifted = unit << (32 - bitOffset - width);
  return isSigned ? shifted >> (32 - width) : shifted >>> (32 - width);
}

/** Returns the 32-bit `unit` with the `width` bits at `bitOffset` replaced by the low bits of `value`. */
export function insertBits(unit: number, bitOffset: number, width: number, value: number): number {
  const mask = (-1 >>> (32 - width)) << bitOffset;
  return (unit & ~mask) | ((value << bitOffset) & mask);
}
