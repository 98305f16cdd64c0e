import { expect, it } from 'vitest';

import {
  findInitialCaretOffset,
  findReplacement,
  findTypedCharacter,
  getOffset,
  getPosition,
  listMatchOffsets,
  mapOffset,
  normalizeWhitespace,
} from './text-edits';

it('distinguishes a typed character from a paste and a deletion', () => {
  const caret = { start: 1, end: 1 };
  expect(findTypedCharacter('ab', caret, 'a\nb')).toBe('\n');
  expect(findTypedCharacter('ab', caret, 'a\n\nb')).toBeUndefined();
  expect(findTypedCharacter('a\n', caret, '\n')).toBeUndefined();
  expect(findTypedCharacter('ab', { start: 1, end: 2 }, 'a')).toBeUndefined();
});

it.each([
  ['a;', 'a;;', { start: 2, end: 2, insertion: ';' }],
  ['{\n    }', '{\n  }', { start: 4, end: 6, insertion: '' }],
  ['a + b', 'a - b', { start: 2, end: 3, insertion: '-' }],
])('finds the replacement that turns %j into %j', (previousText, text, expected) => {
  expect(findReplacement(previousText, text)).toEqual(expected);
});

it('normalizes tabs and CRLF without changing a string', () => {
  expect(normalizeWhitespace('{\r\n\tputs("a\tb");\r\n}')).toBe('{\n  puts("a\\tb");\n}');
});

it('converts between offsets and positions', () => {
  expect(getPosition('ab\ncd', 4)).toEqual({ lineIndex: 1, columnIndex: 1 });
  expect(getOffset('ab\ncd', { lineIndex: 1, columnIndex: 1 })).toBe(4);
  expect(getOffset('ab\ncd', { lineIndex: 0, columnIndex: 9 })).toBe(2);
  expect(getOffset('ab\ncd', { lineIndex: 7, columnIndex: 0 })).toBe(5);
});

it.each([
  ['before the final return of main', '#include <stdio.h>\nint main(void) {\n  puts("}");|\n  return 0;\n}\n'],
  ['on the blank line of an exercise', 'int main(void) {\n  int a;\n  |\n  a++;\n  return 0;\n}\n'],
  ['after a nested block of loop', 'void setup() {\n}\nvoid loop()\n{\n  if (a) {\n  }|\n}\nvoid blink() {\n}'],
  ['below the comment of a lesson', 'void setup() {\n  // Type below\n  |\n}\nvoid loop() {\n  \n}'],
  ['below the comment of a Spanish lesson', 'void beep() {\n  // Escribe aquí\n  |\n}\nvoid loop() {\n}'],
  ['inside an empty loop', 'void loop() {|\n}\n'],
  ['inside a one-line loop', 'void loop() {|}\nvoid setup() {\n}'],
  ['at the end of a text with neither function', '#include <Servo.h>\n|'],
])('puts the initial caret %s', (_name, markedText) => {
  expect(findInitialCaretOffset(markedText.replace('|', ''))).toBe(markedText.indexOf('|'));
});

it('keeps an offset before the same text after an edit', () => {
  expect([0, 1, 2, 4].map((offset) => mapOffset('a+-b', 'a / b', offset))).toEqual([0, 1, 4, 5]);
});

it('finds a query as plain text, in any case', () => {
  expect(listMatchOffsets('led[0] LED[0] led0', 'Led[0]')).toEqual([0, 7]);
});
