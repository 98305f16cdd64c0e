export const LINE_FEED = 0x0a;
export const DOUBLE_QUOTE = 0x22;
export const SINGLE_QUOTE = 0x27;
export const ASTERISK = 0x2a;
export const PERIOD = 0x2e;
export const SLASH = 0x2f;
export const BACKSLASH = 0x5c;
export const LOWERCASE_A = 0x61;
export const LOWERCASE_Z = 0x7a;
export const FIRST_NON_ASCII = 0x80;

export type CharacterClass = 'space' | 'newline' | 'letter' | 'digit' | 'doubleQuote' | 'singleQuote' | 'other';

/** Includes what phone keyboards and web pages put in place of spaces and quotes. */
const CLASS_PATTERNS: readonly [CharacterClass, RegExp][] = [
  ['newline', /\n/],
  ['space', /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060]/],
  ['letter', /[A-Za-z_$\u00aa\u00b5\u00ba\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u0386-\u1fff\u3041-\ud7a3]/],
  ['digit', /\d/],
  ['doubleQuote', /["“”„‟″«»]/],
  ['singleQuote', /['‘’‚‛′]/],
];

function matchCharacterClass(code: number): CharacterClass {
  const character = String.fromCharCode(code);
  return CLASS_PATTERNS.find(([, pattern]) => pattern.test(character))?.[0] ?? 'other';
}

export const ASCII_CLASSES = Array.from({ length: FIRST_NON_ASCII }, (_, code) => matchCharacterClass(code));
const nonAsciiClasses = new Map<number, CharacterClass>();

/** `code` may be NaN, which `charCodeAt` returns past the end of a string. */
export function classifyCharacter(code: number): CharacterClass {
  if (code < FIRST_NON_ASCII) return ASCII_CLASSES[code];
  let characterClass = nonAsciiClasses.get(code);
  if (characterClass === undefined) {
    characterClass = matchCharacterClass(code);
    nonAsciiClasses.set(code, characterClass);
  }
  return characterClass;
}
