import type { FloatLiteral, IntegerLiteral } from '../ast';
import { ParseError } from '../parse-error';
import { BACKSLASH, FIRST_NON_ASCII } from './characters';
import type { Token } from './token';

const INTEGER_PATTERN = /^(0x[\da-f]+|0b[01]+|\d+)(u?l{0,2}|l{1,2}u)$/;
const DECIMAL_FLOAT_PATTERN = /^((?:\d+\.\d*|\.\d+)(?:e[+-]?\d+)?|\d+e[+-]?\d+)([fl]?)$/;
const HEXADECIMAL_FLOAT_PATTERN = /^0x(?=\.?[\da-f])([\da-f]*)(?:\.([\da-f]*))?p([+-]?\d+)([fl]?)$/;
const NUMERIC_ESCAPE_PATTERN = /[0-7]{1,3}|x[\da-fA-F]+|u[\da-fA-F]{4}|U00(?:0[\da-fA-F]|10)[\da-fA-F]{4}/y;

const SIMPLE_ESCAPES: Readonly<Record<string, string>> = {
  a: '\x07',
  b: '\b',
  e: '\x1b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
  '\n': '',
  '\\': '\\',
  '“': '"',
  '”': '"',
  '‘': "'",
  '’': "'",
};

function parseInteger(token: Token, digits: string, suffix: string): IntegerLiteral {
  const isOctal = /^0\d/.test(digits);
  if (isOctal && /[89]/.test(digits)) throw new ParseError('invalidOctal', token, { text: token.text });
  const numeral = isOctal ? `0o${digits}` : digits;
  const approximation = Number(numeral);
  const value = Number.isSafeInteger(approximation) || approximation > 2 ** 64 ? approximation : BigInt(numeral);
  if (value >= 2 ** 64) throw new ParseError('integerTooLarge', token);
  return {
    kind: 'integer',
    value,
    isDecimal: digits === '0' || digits[0] !== '0',
    isUnsigned: suffix.includes('u'),
    longCount: suffix.includes('ll') ? 2 : suffix.includes('l') ? 1 : 0,
    line: token.line,
    column: token.column,
  };
}

function createFloat({ line, column }: Token, value: number, suffix: string): FloatLiteral {
  const typeName = suffix === 'f' ? 'float' : suffix === 'l' ? 'long double' : 'double';
  return { kind: 'float', value, typeName, line, column };
}

export function parseNumberLiteral(token: Token): IntegerLiteral | FloatLiteral {
  const { line, column } = token;
  // Most literals are plain decimals, which need no pattern.
  const value = Number(token.text) | 0;
  if (String(value) === token.text) {
    return { kind: 'integer', value, isDecimal: true, isUnsigned: false, longCount: 0, line, column };
  }
  const text = token.text.toLowerCase();
  const integer = INTEGER_PATTERN.exec(text);
  if (integer) return parseInteger(token, integer[1], integer[2]);
  const decimal = DECIMAL_FLOAT_PATTERN.exec(text);
  if (decimal) return createFloat(token, Number(decimal[1]), decimal[2]);
  const hexadecimal = HEXADECIMAL_FLOAT_PATTERN.exec(text);
  if (!hexadecimal) throw new ParseError('invalidNumber', token, { text: token.text });
  const [, whole, fraction = '', exponent, suffix] = hexadecimal;
  return createFloat(token, parseInt(whole + fraction, 16) * 2 ** (Number(exponent) - 4 * fraction.length), suffix);
}

function appendUtf8(bytes: number[], text: string): void {
  new TextEncoder().encode(text).forEach((byte) => bytes.push(byte));
}

/** Decodes the escape sequence that follows a backslash, from `start`, and returns the index after it. */
function appendEscape(bytes: number[], token: Token, start: number): number {
  const character = token.text[start];
  const replacement = SIMPLE_ESCAPES[character];
  if (replacement !== undefined) {
    if (replacement !== '') bytes.push(replacement.charCodeAt(0));
    return start + 1;
  }
  NUMERIC_ESCAPE_PATTERN.lastIndex = start;
  const sequence = NUMERIC_ESCAPE_PATTERN.exec(token.text)?.[0];
  if (sequence === undefined) {
    if ('xuU'.includes(character)) throw new ParseError('invalidEscape', token, { text: `\\${character}` });
    // Any other escaped character represents itself.
    return start;
  }
  if (character === 'x') bytes.push(parseInt(sequence.slice(1).slice(-2), 16));
  else if (character === 'u' || character === 'U') {
    appendUtf8(bytes, String.fromCodePoint(parseInt(sequence.slice(1), 16)));
  } else bytes.push(parseInt(sequence, 8) & 0xff);
  return start + sequence.length;
}

/** Appends the UTF-8 bytes of a string or character token to `bytes`. */
export function appendLiteralBytes(bytes: number[], token: Token): void {
  const { text } = token;
  let index = 1;
  while (index < text.length - 1) {
    const code = text.charCodeAt(index++);
    if (code === BACKSLASH) {
      index = appendEscape(bytes, token, index);
    } else if (code < FIRST_NON_ASCII) {
      bytes.push(code);
    } else {
      const start = index - 1;
      while (text.charCodeAt(index) >= FIRST_NON_ASCII) index++;
      appendUtf8(bytes, text.slice(start, index));
    }
  }
}
