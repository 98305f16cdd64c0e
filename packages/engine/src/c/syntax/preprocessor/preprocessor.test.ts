import { describe, expect, it } from 'vitest';
import { tokenizeSource } from '../lexer/lexer';
import { createEnvironment, parseSource } from '../testing/parse-source';
import { preprocessTokens } from './preprocessor';

function preprocessSource(source: string) {
  const { tokens } = preprocessTokens(tokenizeSource(source, 'c++'), createEnvironment('c++'));
  return tokens
    .map(({ text }) => text)
    .join(' ')
    .trim();
}

// The expected values are those of `gcc -E`.
describe('preprocessTokens', () => {
  it.each([
    ['rescans a replacement', '#define A B + 1\n#define B 2\nA', '2 + 1'],
    ['stops at recursion', '#define A B\n#define B A\n#define f(x) x f(x)\nA f(A)', 'A A f ( A )'],
    ['needs parentheses to call', '#define f(x) [x]\n#define g (x)\nf g f\n((1, 2))', 'f ( x ) [ ( 1 , 2 ) ]'],
    ['takes arguments from after a replacement', '#define f(x) x * g\n#define g(x) f(x)\nf(2)(9)', '2 * 9 * g'],
    ['nests calls of one macro', '#define f(x) (x)\nf(f(1))', '( ( 1 ) )'],
    [
      'stringizes',
      '#define s(x) #x\n#define t(x) s(x)\n#define N 4\ns(N) t(N + N) s( a  "b\\n" )',
      '"N" "4 + 4" "a \\"b\\\\n\\""',
    ],
    ['pastes', '#define p(a, b, c) a ## b ## c\n#define xy 7\np(x, y,) p(, 1, 2) p(<,, =) p(,,)', '7 12 <='],
    ['passes variadic arguments', '#define f(a, ...) g(a, ##__VA_ARGS__)\nf(1) f(1, 2, 3)', 'g ( 1 ) g ( 1 , 2 , 3 )'],
    ['passes named variadic arguments', '#define f(rest...) rest\nf(1, 2)', '1 , 2'],
    ['undefines and redefines', 'HIGH\n#undef HIGH\nHIGH\n#define HIGH 5\nHIGH __LINE__', '0x1 HIGH 5 5'],
    [
      'takes one branch',
      '#define N 2\n#if N < 2\na\n#elif N * 2 == 4 && !defined(M)\nb\n#elif 1 / 0\nc\n#else\nd\n#endif',
      'b',
    ],
    ['skips any text', "#if 0\ndon't @\n#if 1\na\n#else\nb\n#endif\n#nonsense\n#endif\nc", 'c'],
    ['reads an unknown name as 0', "#if MISSING or (true and 'a' == 97 ? 1 << 40 : 0)\na\n#endif", 'a'],
    ['tests for a header', '#if __has_include(<Servo.h>) && !__has_include("Wire.h")\na\n#endif', 'a'],
    [
      'evaluates defined from a macro',
      '#define A 0\n#define HAS_A (defined(A) && !defined B)\n#if HAS_A\na\n#endif',
      'a',
    ],
    ['defines the macros of a header', 'MAX_SERVOS\n#include <Servo.h>\nMAX_SERVOS', 'MAX_SERVOS 12'],
  ])('%s', (_, source, expected) => {
    expect(preprocessSource(source)).toBe(expected);
  });

  it('lists each included header once', () => {
    expect(parseSource('#include "Servo.h"\n# include<stdio.h>;\n#include <Servo.h>').includedHeaders).toEqual([
      'Servo.h',
      'stdio.h',
    ]);
  });
});
