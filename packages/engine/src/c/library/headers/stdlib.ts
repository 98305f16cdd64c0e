import type { Library, NativeCall, NativeHandler, ProfileName } from '../../native-library';
import { getModifiedIntegerSize } from '../data-model';
import { declareFunctions, declareUnsupportedFunctions } from '../declarations';
import { DTOSTRE_FLAGS, formatAvrFixed, formatAvrScientific } from '../formatting/avr-float-format';
import { formatAvrInteger } from '../formatting/avr-integer-format';
import { parseAvrLong, parseFloatPrefix, parseIntegerPrefix } from '../formatting/number-parsing';
import { generateAvrRandom, generateGlibcRandom, seedAvrRandom, seedGlibcRandom } from '../random';
import { searchArray, sortArray } from '../sorting';
import { reportRangeError } from './errno';

const AVR_RAND_MAX = 0x7fff;

/** Stores the address after the parsed text through argument 1, if the function has one and it is not null. */
function storeEndPointer(call: NativeCall, length: number): void {
  if (call.argumentCount === 1 || call.getNumber(1) === 0) return;
  call.memory.writeInteger(call.getNumber(1), call.memory.pointerSize, call.getNumber(0) + length);
}

function convertToFloat(call: NativeCall): number {
  const { value, length } = parseFloatPrefix(call.getString(0), call.profile);
  storeEndPointer(call, length);
  return value;
}

/** Returns a handler of the `strtol` family, which saturates at the limits of a `bitCount`-bit type. */
function createIntegerConverter(bitCount: number, isSigned: boolean): NativeHandler<unknown> {
  const max = BigInt.asUintN(isSigned ? bitCount - 1 : bitCount, -1n);
  const min = isSigned ? -max - 1n : -max;
  return (call) => {
    const { value, length } = parseIntegerPrefix(call.getString(0), call.argumentCount > 1 ? call.getNumber(2) : 10);
    storeEndPointer(call, length);
    const isInRange = value >= min && value <= max;
    if (!isInRange) reportRangeError(call);
    const result = isInRange ? value : isSigned && value < 0n ? min : max;
    return bitCount === 64 ? result : Number(result);
  };
}

function storeResult(call: NativeCall, bufferIndex: number, text: string): number {
  call.memory.writeString(call.getNumber(bufferIndex), text);
  return call.getNumber(bufferIndex);
}

function createIntegerFormatter(bitCount: number): NativeHandler<unknown> {
  return (call) => storeResult(call, 1, formatAvrInteger(call.getNumber(0), bitCount, call.getNumber(2)));
}

function computeWideAbsoluteValue(call: NativeCall): bigint {
  const value = call.getBigInt(0);
  return value < 0n ? -value : value;
}

/** Declares `div` and `div_t` on `type`; `prefix` starts their names and is also the type's length modifier. */
function createDivisionLibrary(prefix: string, type: string, profile: ProfileName): Library<unknown> {
  const size = getModifiedIntegerSize(prefix, profile);
  return {
    headers: ['stdlib.h'],
    classes: [{ name: `${prefix}div_t`, size: 2 * size, fields: { quot: type, rem: type }, members: [] }],
    functions: declareFunctions(
      {
        [`${prefix}div_t ${prefix}div(${type} dividend, ${type} divisor)`](call) {
          const dividend = call.getBigInt(0);
          const divisor = call.getBigInt(1);
          if (divisor === 0n) call.fail('library:zeroDivisor', { name: `${prefix}div` });
          call.memory.writeInteger(call.resultAddress, size, dividend / divisor);
          call.memory.writeInteger(call.resultAddress + size, size, dividend % divisor);
        },
      },
      { costUs: 14 },
    ),
  };
}

const COMMON_LIBRARY: Library<unknown> = {
  headers: ['stdlib.h'],
  includes: ['stddef.h'],
  macros: { EXIT_SUCCESS: '0', EXIT_FAILURE: '1', ...declareUnsupportedFunctions('atexit alloca') },
  functions: declareFunctions(
    {
      'void *malloc(size_t size)': (call) => call.memory.allocate(call.getNumber(0)),
      'void *calloc(size_t count, size_t size)': (call) => call.memory.allocate(call.getNumber(0) * call.getNumber(1)),
      'void *realloc(void *block, size_t size)': (call) => call.memory.reallocate(call.getNumber(0), call.getNumber(1)),
      'void free(void *block)': (call) => call.memory.free(call.getNumber(0)),
      'double atof(const char *text)': convertToFloat,
      'double strtod(const char *text, char **end)': convertToFloat,
      'void qsort(void *array, size_t count, size_t size, int (*compare)(const void *, const void *))': sortArray,
      'void *bsearch(const void *key, const void *array, size_t count, size_t size, int (*)(const void *, const void *))':
        searchArray,
      'void exit(int exitCode)': (call) => call.exit(call.getNumber(0)),
      'void abort()': (call) => call.fail('library:aborted'),
    },
    { costUs: 4 },
  ),
};

const GLIBC_LIBRARY: Library<unknown> = {
  headers: ['stdlib.h'],
  macros: { RAND_MAX: '2147483647', ...declareUnsupportedFunctions('system getenv') },
  functions: declareFunctions({
    'int abs(int value)': (call) => Math.abs(call.getNumber(0)),
    'long labs(long value)': computeWideAbsoluteValue,
    'long long llabs(long long value)': computeWideAbsoluteValue,
    'int atoi(const char *text)': (call) => parseAvrLong(call.getString(0)),
    'long atol(const char *text)': createIntegerConverter(64, true),
    'long long atoll(const char *text)': createIntegerConverter(64, true),
    'long strtol(const char *text, char **end, int base)': createIntegerConverter(64, true),
    'long long strtoll(const char *text, char **end, int base)': createIntegerConverter(64, true),
    'unsigned long strtoul(const char *text, char **end, int base)': createIntegerConverter(64, false),
    'unsigned long long strtoull(const char *text, char **end, int base)': createIntegerConverter(64, false),
    'float strtof(const char *text, char **end)': convertToFloat,
    'int rand()': generateGlibcRandom,
    'long random()': generateGlibcRandom,
    'void srand(unsigned int seed)': (call) => seedGlibcRandom(call, call.getNumber(0)),
    'void srandom(unsigned int seed)': (call) => seedGlibcRandom(call, call.getNumber(0)),
  }),
};

const AVR_LIBC_LIBRARY: Library<unknown> = {
  headers: ['stdlib.h'],
  macros: {
    RAND_MAX: String(AVR_RAND_MAX),
    RANDOM_MAX: '0x7FFFFFFF',
    ...Object.fromEntries(Object.entries(DTOSTRE_FLAGS).map(([name, flag]) => [name, String(flag)])),
  },
  functions: [
    ...declareFunctions(
      {
        'int abs(int value)': (call) => Math.abs(call.getNumber(0)),
        'long labs(long value)': (call) => Math.abs(call.getNumber(0)),
      },
      { costUs: 0.3, isIdempotent: true },
    ),
    ...declareFunctions(
      {
        'int atoi(const char *text)': (call) => parseAvrLong(call.getString(0)),
        'long atol(const char *text)': (call) => parseAvrLong(call.getString(0)),
        'long strtol(const char *text, char **end, int base)': createIntegerConverter(32, true),
        'unsigned long strtoul(const char *text, char **end, int base)': createIntegerConverter(32, false),
        'char *itoa(int value, char *buffer, int radix)': createIntegerFormatter(16),
        'char *utoa(unsigned int value, char *buffer, int radix)': createIntegerFormatter(16),
        'char *ltoa(long value, char *buffer, int radix)': createIntegerFormatter(32),
        'char *ultoa(unsigned long value, char *buffer, int radix)': createIntegerFormatter(32),
        'void srand(unsigned int seed)': (call) => seedAvrRandom(call, call.getNumber(0), 'rand'),
        'void srandom(unsigned long seed)': (call) => seedAvrRandom(call, call.getNumber(0)),
      },
      { costUs: 5 },
    ),
    ...declareFunctions(
      {
        'int rand()': (call) => generateAvrRandom(call, 'rand') & AVR_RAND_MAX,
        'long random()': (call) => generateAvrRandom(call),
        'char *dtostrf(double value, signed char width, unsigned char precision, char *buffer)': (call) =>
          storeResult(call, 3, formatAvrFixed(call.getNumber(0), call.getNumber(1), call.getNumber(2))),
        'char *dtostre(double value, char *buffer, unsigned char precision, unsigned char flags)': (call) =>
          storeResult(call, 1, formatAvrScientific(call.getNumber(0), call.getNumber(2), call.getNumber(3))),
      },
      { costUs: 50 },
    ),
  ],
};

export const HOSTED_STDLIB_LIBRARIES = [
  COMMON_LIBRARY,
  GLIBC_LIBRARY,
  createDivisionLibrary('', 'int', 'hosted'),
  createDivisionLibrary('l', 'long', 'hosted'),
  createDivisionLibrary('ll', 'long long', 'hosted'),
];
export const AVR_STDLIB_LIBRARIES = [
  COMMON_LIBRARY,
  AVR_LIBC_LIBRARY,
  createDivisionLibrary('', 'int', 'sketch'),
  createDivisionLibrary('l', 'long', 'sketch'),
];
