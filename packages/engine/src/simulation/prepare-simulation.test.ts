import { expect, it } from 'vitest';
import { compileSketch } from '.';

it.each([
  [
    "command == '1'",
    [{ messageKey: 'compiler:stringComparedWithNumber', params: { name: 'command', operator: '==' } }],
  ],
  ['command != 5', [{ messageKey: 'compiler:stringComparedWithNumber', severity: 'warning' }]],
  ['command != NULL', []],
  ['command == "1"', []],
  ['True', [{ messageKey: 'compiler:misspelledName', params: { suggestion: 'true' } }]],
])('diagnoses the condition %s', (condition, expected) => {
  const { diagnostics } = compileSketch(`String command; void setup() { if (${condition}) {} } void loop() {}`);
  expect(diagnostics).toMatchObject(expected);
});
