import type { Library } from '../../native-library';

const TYPES_BY_READER = { byte: 'uint8_t', word: 'uint16_t', dword: 'uint32_t', float: 'float', ptr: 'void *' };

const FUNCTIONS_WITH_FLASH_VARIANT = [
  ...'memchr memcmp memcpy strcasecmp strcasestr strcat strchr strcmp strcpy strcspn strlcat strlcpy strlen'.split(' '),
  ...'strncasecmp strncat strncmp strncpy strnlen strpbrk strrchr strsep strspn strstr strtok'.split(' '),
  ...'printf puts snprintf sprintf sscanf vsnprintf vsprintf'.split(' '),
];

/** The machine has one address space, so flash is read like any other memory. */
export const PGMSPACE_LIBRARY: Library<unknown> = {
  headers: ['avr/pgmspace.h'],
  includes: ['inttypes.h', 'stddef.h', 'string.h'],
  macros: {
    PROGMEM: '__attribute__((__progmem__))',
    PGM_P: 'const char *',
    PGM_VOID_P: 'const void *',
    'PSTR(text)': '((const char *)(text))',
    ...Object.fromEntries(FUNCTIONS_WITH_FLASH_VARIANT.map((name) => [`${name}_P`, name])),
    ...Object.fromEntries(
      Object.entries(TYPES_BY_READER).flatMap(([reader, type]) =>
        ['', '_near'].map((suffix) => [`pgm_read_${reader}${suffix}(address)`, `((${type})*(${type} *)(address))`]),
      ),
    ),
  },
};
