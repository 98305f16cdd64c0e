/** How a value is held in a register. A pointer is `uint16` in a sketch and `uint32` in a hosted program. */
export type ScalarKind =
  'bool' | 'int8' | 'uint8' | 'int16' | 'uint16' | 'int32' | 'uint32' | 'int64' | 'uint64' | 'float32' | 'float64';

export type WideKind = 'int64' | 'uint64';

export type NarrowKind = Exclude<ScalarKind, WideKind>;

export function isWideKind(kind: ScalarKind): kind is WideKind {
  return kind === 'int64' || kind === 'uint64';
}

/** Converts a number as C does: an integer is truncated and wraps around, and a float is rounded. */
export const NUMBER_CONVERTERS: Record<NarrowKind, (value: number) => number> = {
  bool: (value) => (value === 0 ? 0 : 1),
  int8: (value) => (value << 24) >> 24,
  uint8: (value) => value & 0xff,
  int16: (value) => (value << 16) >> 16,
  uint16: (value) => value & 0xffff,
  int32: (value) => value | 0,
  uint32: (value) => value >>> 0,
  float32: Math.fround,
  float64: (value) => value,
};
