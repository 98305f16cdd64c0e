import { describe, expect, it } from 'vitest';
import { tokenizeSource } from './lexer';
import { appendLiteralBytes, parseNumberLiteral } from './literals';

const listTokens = (source: string) => tokenizeSource(source, 'c++').slice(0, -1);
const listTexts = (source: string) => listTokens(source).map(({ text }) => text);

describe('tokenizeSource', () => {
  it('takes the longest punctuator', () => {
    expect(listTexts('a+++b>>=c->d...1e+5.f')).toEqual(['a', '++', '+', 'b', '>>=', 'c', '->', 'd', '...', '1e+5.f']);
  });

  it('counts lines and columns through a BOM, CRLF, comments and continuations', () => {
    const positions = listTokens('\ufeffa\r\n/* x\r\n */ b // y \\\r\nz\rc \\\n d').map(
      ({ text, line, column }) => `${text}:${line}:${column}`,
    );
    expect(positions).toEqual(['a:1:1', 'b:3:5', 'c:5:1', 'd:6:2']);
  });

  it.each([
    ['print(“hi”, ‘a’);', `print("hi", 'a');`],
    ['print(”a”); print(„b“); print("c”);', 'print("a"); print("b"); print("c");'],
    ['int\u00a0x\u200b=\u202f1;', 'int x = 1;'],
    ['for (;; i—) —j;', 'for (;; i--) --j;'],
    ['for (;; i–) a = b – c;', 'for (;; i--) a = b - c;'],
    ['a –= −1; p–>x; a — b; i— > 0; i––;', 'a -= -1; p->x; a - b; i-- > 0; i--;'],
    ['case 1 … 5:', 'case 1 ... 5:'],
  ])('reads %s as %s', (typed, clean) => {
    expect(listTexts(typed)).toEqual(listTexts(clean));
  });

  it('keeps typographic characters inside strings', () => {
    expect(listTexts('"say “hi” – now" “it’s”')).toEqual(['"say “hi” – now"', '"it’s"']);
  });
});

describe('literals', () => {
  it.each([
    ['0', { value: 0, isDecimal: true }],
    ['0755', { value: 493, isDecimal: false }],
    ['0b1010', { value: 10 }],
    ['0xFFu', { value: 255, isUnsigned: true, longCount: 0 }],
    ['60000LU', { value: 60000, isUnsigned: true, longCount: 1 }],
    ['18446744073709551615ULL', { value: 2n ** 64n - 1n, longCount: 2 }],
    ['1e3', { kind: 'float', value: 1000, typeName: 'double' }],
    ['.5f', { value: 0.5, typeName: 'float' }],
    ['0x1.8p1L', { value: 3, typeName: 'long double' }],
  ])('parses the number %s', (text, expected) => {
    expect(parseNumberLiteral(listTokens(text)[0])).toMatchObject(expected);
  });

  it.each([
    [String.raw`"\n\\\"\0\101\x41\?"`, [10, 92, 34, 0, 65, 65, 63]],
    ['"ñ😀\\u00b0"', [0xc3, 0xb1, 0xf0, 0x9f, 0x98, 0x80, 0xc2, 0xb0]],
    ['R"x(\\"\n)x"', [92, 34, 10]],
    ['"a\\\nb"', [97, 98]],
  ])('decodes the string %s', (text, expected) => {
    const bytes: number[] = [];
    appendLiteralBytes(bytes, listTokens(text)[0]);
    expect(bytes).toEqual(expected);
  });
});
