import { expect, it } from 'vitest';
import { createProgram } from '../simulation';
import { runProgram } from '../simulation/testing/run-sketch';
import {
  deleteName,
  formatBlockNotation,
  generateSketch,
  parseBlockNotation,
  replaceName,
  setParameters,
  setSlot,
  validateBlockProgram,
} from '.';

const FUNCTIONS = `setup:
  call greet("Ana", 2)
  print(result(factorial, 10))
  print(result(greet, 1.5, 0))
function greet(name, times):
  repeat times:
    print(name)
function factorial(n):
  if n < 2:
    return 1
  return n * result(factorial, n - 1)`;

const LISTS = `lists notes
setup:
  listAdd(notes, 1)
  listClear(notes)
  repeat 3:
    listAdd(notes, listLength(notes) * 100)
  listSet(notes, 0, 2.5)
  print(listItem(notes, 0) + listItem(notes, 2))`;

const program = parseBlockNotation(FUNCTIONS);
const runNotation = (notation: string) => runProgram(createProgram(parseBlockNotation(notation)));

it.each([
  [FUNCTIONS, ['Ana', 'Ana', '3628800', '0']],
  [LISTS, ['202.50']],
])('runs and stores program %#', (notation, lines) => {
  expect(runNotation(notation)).toMatchObject({ lines, codes: [] });
  expect(formatBlockNotation(parseBlockNotation(notation))).toBe(notation);
  expect(parseBlockNotation(notation).formatVersion).toBe(2);
});

it('gives parameters and results the types of their values, and no globals', () => {
  expect(generateSketch(program).source.match(/^\w.*/gm)).toEqual([
    'int greet(String name, int times) {',
    'long factorial(long n) {',
    'void setup() {',
    'void loop() {',
  ]);
});

it('shows only the items of a list in the debugger', () => {
  expect(runNotation(LISTS).simulation.readValues().variables).toMatchObject([
    { name: 'notes', text: expect.stringMatching(/^\{2\.50*, 100[.0]*, 200[.0]*\}$/) },
  ]);
});

it('stops at the block that overfills a list', () => {
  const { frame } = runNotation('setup:\n  repeat 41:\n    listAdd(notes, 1)');
  expect(frame.diagnostics).toMatchObject([
    { messageKey: 'runtime:listFull', params: { name: 'notes' }, blockId: 'b3' },
  ]);
});

it.each([
  ['print(listItem(notes, 2))', 'listIndex', { name: 'notes', index: 2, lastIndex: 1 }],
  ['print(listItem(notes, -1))', 'listIndex', { index: -1 }],
  ['print(listItem(notes, 65536))', 'listIndex', { index: 65536 }],
  ['listSet(notes, listLength(notes), 9)', 'listIndex', { index: 2 }],
  ['print(listItem(other, 0))', 'listEmpty', { name: 'other', index: 0 }],
])('stops at %s when the list has no such item', (line, messageName, params) => {
  const { frame, lines } = runNotation(
    `lists notes, other\nsetup:\n  listAdd(notes, 7)\n  listAdd(notes, 8)\n  ${line}`,
  );
  expect(frame.diagnostics).toMatchObject([{ messageKey: `runtime:${messageName}`, params, blockId: 'b4' }]);
  expect(lines).toEqual([]);
});

it('accepts the index of an item that the index expression adds', () => {
  const notation = 'setup:\n  print(listItem(notes, result(grow)))\nfunction grow:\n  listAdd(notes, 7)\n  return 0';
  expect(runNotation(notation)).toMatchObject({ lines: ['7'], codes: [] });
});

it('keeps the check of a list index out of the C that learners see', () => {
  expect(generateSketch(parseBlockNotation(LISTS)).source).toContain('notes[0] + notes[2]');
});

it.each([
  ['call greet(2, 0)', setParameters(program, program.roots[1], ['times', 'pause'])],
  ['call greet(2)', deleteName(program, 'variable', 'name')],
  ['function greet(who, times):', replaceName(program, 'variable', 'name', 'who')],
  ['call factorial("Ana")', setSlot(program, { blockId: 'b2', slotName: 'function' }, 'factorial')],
])('keeps calls consistent with their function: %s', (line, edited) => {
  expect(
    formatBlockNotation(edited)
      .split('\n')
      .map((text) => text.trim()),
  ).toContain(line);
  expect(validateBlockProgram(edited)).toEqual({ program: edited });
});

it('rejects a call with too few arguments', () => {
  expect(() => parseBlockNotation(FUNCTIONS.replace('"Ana", 2', '"Ana"'))).toThrow('argument2');
});
