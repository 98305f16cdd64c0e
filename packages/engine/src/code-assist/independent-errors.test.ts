import { expect, it } from 'vitest';
import { compileSketch } from '../simulation';
import { runTask } from '../task';
import { findSourceFix, listIndependentErrors } from '.';

const createSketch = (...lines: string[]) => `void setup() {\n${lines.join('\n')}\n}\nvoid loop() {}`;

function listErrors(source: string, files = [{ name: 'notes.h', text: '' }]) {
  const [firstError] = compileSketch(source, files).diagnostics;
  const errors = runTask(listIndependentErrors({ blocks: null, generatedC: '', source, files }, firstError));
  return errors.map(({ file = '', line, messageKey }) => `${file}${line} ${messageKey.split(':')[1]}`);
}

it('lists errors of the parser and of the checker in the order of their lines', () => {
  expect(listErrors(createSketch('pinmode(2, OUTPUT);', 'delay(1)', 'if (speed > 1) {', 'delay();', '}'))).toEqual([
    '2 misspelledName',
    '3 missingSemicolon',
    '4 undeclaredName',
    expect.stringMatching(/^5 /),
  ]);
});

it('lists five errors at most', () => {
  expect(listErrors(createSketch(...Array(8).fill('delay(1)')))).toHaveLength(5);
});

it.each([
  ['a faulty declaration', ['int level = ;', 'level++;', 'delay(level);']],
  ['a misspelled declaration', ['int levl;', 'level++;', 'delay(level);']],
  ['an unknown type', ['Gadget gadget;', 'gadget.start();']],
  ['a faulty loop header', ['for (int i = 0, i < 3, i++) {', 'delay(i);', '}']],
  ['a missing brace', ['  if (true) {', '    delay(1);']],
  ['a statement of several lines', ['tone(3,', 'pitch);']],
  ['an unclosed string', ['Serial.println("a);', 'delay(1);']],
])('lists no error that follows from %s', (_name, lines) => {
  expect(listErrors(createSketch(...lines))).toHaveLength(1);
});

it('keeps the lines and files of errors after a missing include', () => {
  const source = `#include "notes.h"\nServo gate;\n${createSketch('gate.atach(9);')}`;
  expect(listErrors(source, [{ name: 'notes.h', text: 'int a = 1\nint b;' }])).toEqual([
    '2 missingInclude',
    '4 misspelledMember',
    'notes.h1 missingSemicolon',
  ]);
});

it.each([
  [createSketch('delay(1) // wait'), ';'],
  [createSketch('int a = HIGH'), ';'],
  [createSketch('delay(1):'), ';'],
  [createSketch('digitalwrite(2, HIGH);'), 'digitalWrite'],
  [createSketch('Serial.printLn(1);'), 'println'],
  [createSketch('If (true) {}'), 'if'],
  [createSketch('Int a;'), 'int'],
  [`struct Point { int x; }\n${createSketch()}`, ';'],
  [`// Gate\nServo gate;\n${createSketch()}`, '#include <Servo.h>'],
  [`#include <servo.h>\n${createSketch()}`, 'Servo.h'],
  [`#inclde <Servo.h>\n${createSketch()}`, '#include'],
  ['void Setup() {}\nvoid loop() {}', 'setup'],
])('corrects %j with %s, once', (source, code) => {
  const [error] = compileSketch(source).diagnostics;
  const fix = findSourceFix(source, error)!;
  expect(fix.code).toBe(code);
  expect(compileSketch(fix.text).program).not.toBeNull();
  expect(findSourceFix(fix.text, error)).toBeUndefined();
});
