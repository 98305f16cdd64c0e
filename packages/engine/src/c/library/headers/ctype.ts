import type { Library, NativeHandler } from '../../native-library';
import { declareFunctions } from '../declarations';

const MAX_ASCII_CODE = 0x7f;
const ASCII_CHARACTERS = Array.from({ length: MAX_ASCII_CODE + 1 }, (_, code) => String.fromCharCode(code));
const CASE_DISTANCE = 0x20;

/** glibc returns the class's bit, `glibcMask`, for a member, which shows when a program prints the result. */
function createClassifier(pattern: RegExp, glibcMask: number): NativeHandler<unknown> {
  let isMemberByCode: boolean[] | undefined;
  return (call) => {
    isMemberByCode ??= ASCII_CHARACTERS.map((character) => pattern.test(character));
    const code = call.getNumber(0);
    if (code < 0 || code > MAX_ASCII_CODE || !isMemberByCode[code]) return 0;
    return call.profile === 'hosted' ? glibcMask : 1;
  };
}

function createCaseConverter(firstLetter: string, lastLetter: string, distance: number): NativeHandler<unknown> {
  const firstCode = firstLetter.charCodeAt(0);
  const lastCode = lastLetter.charCodeAt(0);
  return (call) => {
    const code = call.getNumber(0);
    return code >= firstCode && code <= lastCode ? code + distance : code;
  };
}

export const CTYPE_LIBRARY: Library<unknown> = {
  headers: ['ctype.h'],
  functions: declareFunctions(
    {
      'int isblank(int character)': createClassifier(/[ \t]/, 0x1),
      'int iscntrl(int character)': createClassifier(/[^ -~]/, 0x2),
      'int ispunct(int character)': createClassifier(/[!-/:-@[-`{-~]/, 0x4),
      'int isalnum(int character)': createClassifier(/[a-z\d]/i, 0x8),
      'int isupper(int character)': createClassifier(/[A-Z]/, 0x100),
      'int islower(int character)': createClassifier(/[a-z]/, 0x200),
      'int isalpha(int character)': createClassifier(/[a-z]/i, 0x400),
      'int isdigit(int character)': createClassifier(/\d/, 0x800),
      'int isxdigit(int character)': createClassifier(/[a-f\d]/i, 0x1000),
      'int isspace(int character)': createClassifier(/\s/, 0x2000),
      'int isprint(int character)': createClassifier(/[ -~]/, 0x4000),
      'int isgraph(int character)': createClassifier(/[!-~]/, 0x8000),
      'int isascii(int character)': createClassifier(/[^]/, 0x1),
      'int toascii(int character)': (call) => call.getNumber(0) & MAX_ASCII_CODE,
      'int tolower(int character)': createCaseConverter('A', 'Z', CASE_DISTANCE),
      'int toupper(int character)': createCaseConverter('a', 'z', -CASE_DISTANCE),
    },
    { costUs: 0.5, isIdempotent: true },
  ),
};
