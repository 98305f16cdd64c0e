import { CYCLES_PER_US } from '../../machine/opcodes';
import type { Library, NativeFunction, NativeHandler, ProfileName } from '../../native-library';
import { getModifiedIntegerSize } from '../data-model';
import { declareFunctions } from '../declarations';

/** Each takes the binary digits of its argument, most significant first. */
const BIT_FUNCTIONS: Record<string, (digits: string) => number> = {
  popcount: (digits) => digits.split('1').length - 1,
  parity: (digits) => (digits.split('1').length - 1) % 2,
  clz: (digits) => `${digits}1`.indexOf('1'),
  ctz: (digits) => digits.length - 1 - digits.lastIndexOf('1'),
  ffs: (digits) => (digits.length - digits.lastIndexOf('1')) % (digits.length + 1),
};

const AVR_NOP: NativeFunction<unknown> = {
  signature: 'void __builtin_avr_nop()',
  costUs: 1 / CYCLES_PER_US,
  isIdempotent: true,
  run: () => undefined,
};
const TYPES_BY_SUFFIX = { '': 'int', l: 'long', ll: 'long long' };

/** Returns gcc's built-in functions, which need no header. */
export function createBuiltinLibrary(profile: ProfileName): Library<unknown> {
  const handlers: Record<string, NativeHandler<unknown>> = {};
  for (const [suffix, type] of Object.entries(TYPES_BY_SUFFIX)) {
    const bitCount = 8 * getModifiedIntegerSize(suffix, profile);
    for (const [name, compute] of Object.entries(BIT_FUNCTIONS)) {
      handlers[`int __builtin_${name}${suffix}(unsigned ${type} value)`] = (call) =>
        compute(call.getBigInt(0).toString(2).padStart(bitCount, '0'));
    }
  }
  return {
    headers: [],
    isImplicit: true,
    macros: { '__builtin_expect(value, expected)': '((long)(value))' },
    functions: declareFunctions(handlers, { costUs: 1, isIdempotent: true }).concat(
      profile === 'sketch' ? AVR_NOP : [],
    ),
  };
}
