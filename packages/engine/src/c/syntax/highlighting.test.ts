import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { tokenizeForHighlighting } from './highlighting';

function listColouredSpans(line: string, startsInComment = false) {
  const { spans } = tokenizeForHighlighting(line, startsInComment);
  return spans.filter(({ kind }) => kind !== 'plain').map(({ kind, text }) => `${kind} ${text}`);
}

describe('tokenizeForHighlighting', () => {
  it.each([
    [
      'const uint8_t pin = 0x1F; // led',
      ['keyword const', 'type uint8_t', 'operator =', 'number 0x1F', 'comment // led'],
    ],
    ['if (on) digitalWrite(pin, HIGH);', ['keyword if', 'function digitalWrite', 'constant HIGH']],
    ['#include <Servo.h>', ['directive #include ', 'string <Servo.h>']],
    ['f("a \\" // b", "unfinished', ['function f', 'string "a \\" // b"', 'string "unfinished']],
  ])('colours %s', (line, expected) => {
    expect(listColouredSpans(line)).toEqual(expected);
  });

  it('carries a block comment from line to line', () => {
    expect(tokenizeForHighlighting('a /*/ b', false).endsInComment).toBe(true);
    expect(tokenizeForHighlighting('', true).endsInComment).toBe(true);
    expect(listColouredSpans('#c */ 1', true)).toEqual(['comment #c */', 'number 1']);
  });

  it('keeps every character of any line', () => {
    const lineArbitrary = fc.string({ unit: fc.constantFrom(...'a1 ./*"\'\\#<ñ“😀e+') });
    const property = fc.property(lineArbitrary, fc.boolean(), (line, startsInComment) => {
      expect(
        tokenizeForHighlighting(line, startsInComment)
          .spans.map(({ text }) => text)
          .join(''),
      ).toBe(line);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
