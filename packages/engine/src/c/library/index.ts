import type { Library, ProfileName, StandardStreams } from '../native-library';
import { createBuiltinLibrary } from './headers/builtins';
import { CTYPE_LIBRARY } from './headers/ctype';
import { ERRNO_LIBRARY } from './headers/errno';
import { createLanguageSupportLibraries } from './headers/language-support';
import { createMathLibrary } from './headers/math';
import { createNumericLimitLibraries } from './headers/numeric-limits';
import { PGMSPACE_LIBRARY } from './headers/pgmspace';
import { AVR_STDIO_LIBRARY, HOSTED_STDIO_LIBRARY } from './headers/stdio';
import { AVR_STDLIB_LIBRARIES, HOSTED_STDLIB_LIBRARIES } from './headers/stdlib';
import { AVR_STRING_LIBRARY, HOSTED_STRING_LIBRARY, STRING_LIBRARY } from './headers/string';
import { HOSTED_TIME_LIBRARIES } from './headers/time';

export { formatAvrFixed } from './formatting/avr-float-format';
export { formatAvrInteger } from './formatting/avr-integer-format';
export { parseAvrFloat, parseAvrLong } from './formatting/number-parsing';
export { generateAvrRandom, seedAvrRandom } from './random';

function createCommonLibraries(profile: ProfileName): Library<unknown>[] {
  return [
    ...createLanguageSupportLibraries(profile),
    ...createNumericLimitLibraries(profile),
    createBuiltinLibrary(profile),
    createMathLibrary(profile),
    CTYPE_LIBRARY,
    ERRNO_LIBRARY,
    STRING_LIBRARY,
  ];
}

/** The C library of a `main` program, which behaves as glibc does. */
export const HOSTED_LIBRARIES: Library<StandardStreams>[] = [
  ...createCommonLibraries('hosted'),
  ...HOSTED_STDLIB_LIBRARIES,
  ...HOSTED_TIME_LIBRARIES,
  HOSTED_STDIO_LIBRARY,
  HOSTED_STRING_LIBRARY,
  { headers: ['sys/types.h'], typedefs: { ssize_t: 'long', off_t: 'long' } },
  { headers: ['malloc.h'], includes: ['stdlib.h'] },
  { headers: ['memory.h'], includes: ['string.h'] },
];

/** The C library of a sketch, which behaves as avr-libc does. */
export const AVR_LIBRARIES: Library<unknown>[] = [
  ...createCommonLibraries('sketch'),
  ...AVR_STDLIB_LIBRARIES,
  AVR_STDIO_LIBRARY,
  AVR_STRING_LIBRARY,
  PGMSPACE_LIBRARY,
];
