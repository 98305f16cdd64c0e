import { defineCoreLibrary } from './arduino-library';

const MAX_BINARY_DIGIT_COUNT = 8;

/** `B0` to `B11111111`, with every count of leading zeros. */
function listBinaryLiterals(): [name: string, value: string][] {
  const literals: [string, string][] = [];
  for (let digitCount = 1; digitCount <= MAX_BINARY_DIGIT_COUNT; digitCount++) {
    for (let value = 0; value < 1 << digitCount; value++) {
      literals.push([`B${value.toString(2).padStart(digitCount, '0')}`, String(value)]);
    }
  }
  return literals;
}

export const BITS_LIBRARY = defineCoreLibrary({
  macros: {
    ...Object.fromEntries(listBinaryLiterals()),
    'bit(position)': '(1UL << (position))',
    'bitRead(value, position)': '(((value) >> (position)) & 1)',
    'bitSet(value, position)': '((value) |= bit(position))',
    'bitClear(value, position)': '((value) &= ~bit(position))',
    'bitToggle(value, position)': '((value) ^= bit(position))',
    'bitWrite(value, position, level)': '((level) ? bitSet(value, position) : bitClear(value, position))',
    'lowByte(value)': '((uint8_t)((value) & 0xff))',
    'highByte(value)': '((uint8_t)((value) >> 8))',
    'word(...)': 'makeWord(__VA_ARGS__)',
  },
  typedefs: {
    byte: 'unsigned char',
    word: 'unsigned int',
    boolean: 'bool',
    u8: 'unsigned char',
    u16: 'unsigned short',
    u32: 'unsigned long',
  },
  functions: [
    { signature: 'uint16_t makeWord(uint16_t value)', isIdempotent: true, run: (call) => call.getNumber(0) },
    {
      signature: 'uint16_t makeWord(uint8_t high, uint8_t low)',
      isIdempotent: true,
      run: (call) => (call.getNumber(0) << 8) | call.getNumber(1),
    },
  ],
});
