import { expect, it } from 'vitest';

import { moveBreakpoints } from './breakpoints';

const createProgram = (...files: [string, string][]) => ({
  blocks: null,
  generatedC: '',
  source: 'a\nb',
  files: files.map(([name, text]) => ({ name, text })),
});

it.each([
  ['a new line', createProgram(['led.h', '\nc\nd']), [2, { file: 'led.h', line: 3 }]],
  ['a new name', createProgram(['lamp.h', 'c\nd']), [2, { file: 'lamp.h', line: 2 }]],
  ['its deletion', createProgram(), [2]],
])('carries the breakpoints of a file across %s', (_name, program, expected) => {
  expect(moveBreakpoints([2, { file: 'led.h', line: 2 }], createProgram(['led.h', 'c\nd']), program)).toEqual(expected);
});
