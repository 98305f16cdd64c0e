import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Opcode } from '../machine/opcodes';
import { startSketch } from '../testing/test-sketch';

const DURATION_US = 40;

it.each([
  ['long i = 0; i < 3; i++', [0, 1, 2]],
  ['uint8_t i = 250; i <= limit + 248; i += 2', [250, 252]],
  ['int i = 0; i + 1 < limit - offset - 1; ++i', [0, 1]],
  ['char i = 2; i >= 0; i--', [2, 1, 0]],
  ['unsigned i = 9; i != 0; i -= 3', [9, 6, 3]],
])('repeats with one instruction: for (%s)', (header, expectedValues) => {
  const { program, machine, getValues } = startSketch('int limit = 5, offset = 1;', `for (${header}) writeOutput(i);`);
  machine.run(DURATION_US);
  expect(getValues()).toEqual(expectedValues);
  expect(program.instructions.map(({ opcode }) => opcode)).toContain(Opcode.RepeatCountedLoop);
});

it('gives the values, times and step count of stepping, also where a value wraps around', () => {
  const typeName = fc.constantFrom('char', 'uint8_t', 'int', 'unsigned', 'long', 'unsigned long');
  const loop = fc.record({
    counterType: typeName,
    limitType: typeName,
    boundary: fc.constantFrom(0, 127, -128, 255, 32_767, -32_768, 65_535, 2 ** 31 - 1, -(2 ** 31)),
    startOffset: fc.integer({ min: -4, max: 4 }),
    limitOffset: fc.integer({ min: -4, max: 4 }),
    left: fc.constantFrom('i', 'i', 'i + 2', 'i - 2'),
    operator: fc.constantFrom('<', '<=', '>', '>=', '!='),
    right: fc.constantFrom('limit', 'limit + 3', 'limit - 3', 'limit - offset', 'limit - offset - 1', 'limit - i'),
    update: fc.constantFrom('i++', 'i--', 'i += 3', 'i -= 3'),
    statement: fc.constantFrom('', '', 'limit--;', 'if (i & 1) continue; i++;'),
  });
  const property = fc.property(loop, (parts) => {
    const [fast, stepped] = (['run', 'step'] as const).map((method) => {
      const { machine, host } = startSketch(
        `${parts.limitType} limit = ${parts.boundary + parts.limitOffset}, offset = -2;`,
        `for (${parts.counterType} i = ${parts.boundary + parts.startOffset};
              ${parts.left} ${parts.operator} ${parts.right}; ${parts.update}) { writeOutput(i); ${parts.statement} }`,
      );
      while (machine.timeUs < DURATION_US) machine[method](DURATION_US);
      return [host.output, machine.timeUs, machine.stepCount, machine.stepLine];
    });
    expect(fast).toEqual(stepped);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
