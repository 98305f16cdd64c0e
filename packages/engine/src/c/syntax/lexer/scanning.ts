import {
  ASCII_CLASSES,
  BACKSLASH,
  classifyCharacter,
  DOUBLE_QUOTE,
  FIRST_NON_ASCII,
  LINE_FEED,
  LOWERCASE_A,
  LOWERCASE_Z,
  PERIOD,
  SINGLE_QUOTE,
} from './characters';

/** Longest first, so that the first match is the maximal munch. */
const PUNCTUATORS = [
  ...'<<= >>= ... -> ++ -- << >> <= >= == != && || += -= *= /= %= &= |= ^= :: ##'.split(' '),
  ...'()[]{};,.?:~!<>=+-*/%&|^#',
];

const PUNCTUATORS_BY_FIRST_CODE = Array.from({ length: FIRST_NON_ASCII }, (_, code) =>
  PUNCTUATORS.filter((punctuator) => punctuator.charCodeAt(0) === code),
);

export function matchPunctuator(source: string, start: number): string | undefined {
  const candidates = PUNCTUATORS_BY_FIRST_CODE[source.charCodeAt(start)];
  if (candidates === undefined) return undefined;
  const lastIndex = candidates.length - 1;
  for (let index = 0; index < lastIndex; index++) {
    if (source.startsWith(candidates[index], start)) return candidates[index];
  }
  return candidates[lastIndex];
}

export function findAsciiWordEnd(source: string, start: number): number {
  let end = start;
  for (const { length } = source; end < length; end++) {
    const code = source.charCodeAt(end);
    if (code >= LOWERCASE_A && code <= LOWERCASE_Z) continue;
    const characterClass = ASCII_CLASSES[code];
    if (characterClass !== 'letter' && characterClass !== 'digit') break;
  }
  return end;
}

export function findWordEnd(source: string, start: number): number {
  let end = findAsciiWordEnd(source, start);
  while (classifyCharacter(source.charCodeAt(end)) === 'letter') end = findAsciiWordEnd(source, end + 1);
  return end;
}

export function isNumberStart(source: string, index: number): boolean {
  const code = source.charCodeAt(index);
  return ASCII_CLASSES[code === PERIOD ? source.charCodeAt(index + 1) : code] === 'digit';
}

/** Scans a preprocessing number (C11 6.4.8), which need not be a valid literal. */
export function findNumberEnd(source: string, start: number): number {
  let end = findAsciiWordEnd(source, start);
  for (;;) {
    const character = source[end];
    const isExponentSign = (character === '+' || character === '-') && 'eEpP'.includes(source[end - 1]);
    if (character !== '.' && !isExponentSign) return end;
    end = findAsciiWordEnd(source, end + 1);
  }
}

export function findLineEnd(source: string, start: number): number {
  const end = source.indexOf('\n', start);
  return end < 0 ? source.length : end;
}

/**
 * Returns the index after the quote that closes the one at `start`, or -1 if the line has none. After a straight quote,
 * curly quotes are contents unless no straight quote follows.
 */
export function findQuotedEnd(source: string, start: number): number {
  const openingCode = source.charCodeAt(start);
  const quoteClass = classifyCharacter(openingCode);
  const straightCode = quoteClass === 'doubleQuote' ? DOUBLE_QUOTE : SINGLE_QUOTE;
  let curlyEnd = -1;
  for (let index = start + 1; index < source.length; index++) {
    const code = source.charCodeAt(index);
    if (code === straightCode) return index + 1;
    if (code === LINE_FEED) break;
    if (code === BACKSLASH) {
      index++;
    } else if (code >= FIRST_NON_ASCII && classifyCharacter(code) === quoteClass) {
      curlyEnd = index + 1;
      if (openingCode !== straightCode) break;
    }
  }
  return curlyEnd;
}
