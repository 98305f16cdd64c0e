import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clearBlockIds } from '../create-block';
import { blockProgramArbitrary } from '../testing/arbitraries';
import { formatBlockNotation } from './format-notation';
import { parseBlockNotation } from './parse-notation';

describe('block notation', () => {
  it('parses indented text with comments and CRLF into the stored format', () => {
    const product = { id: 'b5', type: 'arithmetic', slots: { left: 2, operator: '*', right: -3 } };
    const body = [
      { id: 'b2', type: 'digitalWrite', slots: { pin: 'A0', level: true } },
      {
        id: 'b3',
        type: 'set',
        slots: {
          variable: 'año',
          value: { id: 'b4', type: 'arithmetic', slots: { left: 1, operator: '+', right: product } },
        },
      },
    ];
    expect(
      parseBlockNotation('  loop: # forever\r\n\r\n    digitalWrite(A0, HIGH)\r\n    set año = 1 + 2 * -3'),
    ).toEqual({
      formatVersion: 1,
      variables: ['año'],
      roots: [{ id: 'b1', type: 'loop', body }],
    });
  });

  it.each([
    ['wait(5)', 'line 1, column 1: wait must be indented under setup:, loop: or function NAME:'],
    ['loop', 'line 1, column 5: expected ":", found the end of the line'],
    ['loop:\n  delay(5)', 'line 2, column 3: expected a statement (wait, '],
    ['loop:\n  digitalWrite(13)', 'line 2, column 18: expected "," of digitalWrite(pin, level), found )'],
    ['loop:\n  digitalWrite(20, HIGH)', 'line 2, column 16: expected a pin (0 to 13, or A0 to A5), found 20'],
    ['loop:\n  digitalWrite(13, 1)', 'line 2, column 20: expected HIGH or LOW, found 1'],
    ['loop:\n  print(ligth)', 'line 2, column 3: variable ligth is never set or declared'],
    ['loop:\n  print(A0)', 'line 2, column 9: write analogRead(A0) to read the pin'],
    ['loop:\n  print(“hi”)', 'line 2, column 9: text needs straight double quotes'],
    ['loop:\n  call beep', 'line 2, column 3: function beep is not defined'],
    ['loop:\n  wait(1)\n    wait(2)', 'line 3, column 5: expected indentation of 2 spaces'],
    ['loop:\n  wait(1)\n  else:', 'line 3, column 3: else must follow an if'],
  ])('explains the error in %j', (notation, expectedMessage) => {
    expect(() => parseBlockNotation(notation)).toThrow(expectedMessage);
  });

  it('parses the notation of any program back to that program', () => {
    const property = fc.property(blockProgramArbitrary, (program) => {
      const parsed = parseBlockNotation(formatBlockNotation(program));
      expect(parsed.variables).toEqual(program.variables);
      expect(parsed.roots.map(clearBlockIds)).toEqual(program.roots.map(clearBlockIds));
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });
});
