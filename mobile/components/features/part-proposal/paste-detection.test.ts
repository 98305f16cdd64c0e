import { expect, it } from 'vitest';

import { hasPastedCode } from './paste-detection';

const SOURCE = 'void setup() {\n  pinMode(7, OUTPUT);\n}\nvoid loop() {\n  digitalWrite(7, HIGH); delay(5);\n}';
const createSketch = (source: string, files = []) => ({ blocks: null, generatedC: '', source, files });

it.each([
  ['another sketch', createSketch(`int led = 8;\n${SOURCE.replaceAll('7', 'led')}`), true],
  ['an imported file', createSketch(SOURCE, [{ name: 'a.h', text: 'int a = 1;\nint b = 2;\nint c = 3;' }]), true],
  ['a line break', createSketch(SOURCE.replace(' delay', '\ndelay')), false],
  ['a snippet', createSketch(`${SOURCE}\nswitch (n) {\n  case 1:\n    break;\n  default:\n}`), false],
  ['new indentation', createSketch(SOURCE.replace(/^/gm, '\t')), false],
])('detects whether %s is a paste', (_, program, expected) => {
  expect(hasPastedCode(createSketch(SOURCE), program)).toBe(expected);
});
