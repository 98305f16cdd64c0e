import { AVR_LIBRARIES } from '../../c';
import { defineCoreLibrary } from './arduino-library';

/** By function of ctype.h, the result type and name under which the core offers it. */
const ALIASES: Record<string, string> = {
  isalnum: 'bool isAlphaNumeric',
  isalpha: 'bool isAlpha',
  isascii: 'bool isAscii',
  isblank: 'bool isWhitespace',
  iscntrl: 'bool isControl',
  isdigit: 'bool isDigit',
  isgraph: 'bool isGraph',
  islower: 'bool isLowerCase',
  isprint: 'bool isPrintable',
  ispunct: 'bool isPunct',
  isspace: 'bool isSpace',
  isupper: 'bool isUpperCase',
  isxdigit: 'bool isHexadecimalDigit',
  toascii: 'int toAscii',
  tolower: 'int toLowerCase',
  toupper: 'int toUpperCase',
};

const CTYPE_FUNCTIONS = AVR_LIBRARIES.find(({ headers }) => headers.includes('ctype.h'))?.functions ?? [];

export const CHARACTER_LIBRARY = defineCoreLibrary({
  functions: Object.entries(ALIASES).flatMap(([name, alias]) =>
    CTYPE_FUNCTIONS.filter(({ signature }) => signature.includes(` ${name}(`)).map((original) => ({
      ...original,
      signature: `${alias}(int character)`,
    })),
  ),
});
