import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { formatReport } from './report';
import { FILE_SUFFIX_PATTERN, simulateFile } from './simulate-file';

const BLINK_SOURCE = `void setup() { Serial.begin(9600); pinMode(13, OUTPUT); Serial.println("¡hola!"); }
void loop() { digitalWrite(13, !digitalRead(13)); delay(600); }`;

const directory = mkdtempSync(join(tmpdir(), 'simulate-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeCase(fileName: string, text: string | Buffer, inputText?: string) {
  const file = join(directory, fileName);
  writeFileSync(file, text);
  if (inputText) writeFileSync(file.replace(FILE_SUFFIX_PATTERN, '.input.json'), inputText);
  return file;
}

describe('simulateFile', () => {
  it('reads a sketch saved on Windows and reports it', () => {
    const report = formatReport(simulateFile(writeCase('Blink.INO', `\ufeff${BLINK_SOURCE.replace('\n', '\r\n')}`)));
    expect(report).toContain('completed after 2000 ms');
    expect(report).toContain('  Output\n    ¡hola!\n');
    expect(report).toMatch(/13: HIGH at 0\.1 ms, LOW at 600\.1 ms/);
  });

  it('gives a main program its serial events as standard input', () => {
    const source = '#include <stdio.h>\nint main() { int n; scanf("%d", &n); printf("%d\\n", n * 2); return 3; }';
    const file = writeCase('double.c', source, '{ "events": [{ "atMs": 0, "serial": "21\\n" }] }');
    expect(simulateFile(file)).toMatchObject({ status: 'completed', serial: '42\n', exitCode: 3 });
  });

  it('names the encoding of a main program that was saved as Windows-1252', () => {
    const source = Buffer.from('#include <stdio.h>\nint main() { puts("año"); }', 'latin1');
    expect(simulateFile(writeCase('accents.c', source))).toMatchObject({
      status: 'blocked',
      diagnostics: [{ message: expect.stringMatching(/^Line 2 .* UTF-8/) }],
    });
  });

  it('reads the headers that a sketch includes, with their .cpp files, and no others', () => {
    writeCase('unrelated.cpp', 'not C');
    writeCase('ratio.h', 'int divide(int left, int right);');
    writeCase('ratio.cpp', '#include "ratio.h"\nint divide(int left, int right) { return left / right; }');
    const source =
      '#include "ratio.h"\nvoid setup() { Serial.begin(9600); Serial.print(divide(6, 2)); divide(1, 0); }\nvoid loop() {}';
    const result = simulateFile(writeCase('ratio-user.ino', source));
    expect(result.serial).toBe('3');
    expect(formatReport(result)).toContain('error runtime-error in ratio.cpp at line 2');
  });

  it('runs a sketch on the circuit that it implies, whose parts take inputs', () => {
    const source = 'int potPin = A0;\nvoid setup() {}\nvoid loop() { analogWrite(9, analogRead(potPin) / 4); }';
    const file = writeCase('dimmer.ino', source, '{ "events": [{ "atMs": 0, "componentId": "pot1", "value": 0.25 }] }');
    const result = simulateFile(file, { infersCircuit: true });
    expect(result).toMatchObject({ diagnostics: [], finalPwmDuty: { 9: 64 } });
    expect(formatReport(result)).toContain('pot1: potentiometer on A0\n    led1: led on 9 (a guess)');
  });

  it('blocks a circuit file that is not JSON', () => {
    expect(simulateFile(writeCase('broken.circuit.json', '{'))).toMatchObject({
      status: 'blocked',
      diagnostics: [{ code: 'invalid-circuit', message: expect.stringContaining(' ') }],
    });
  });

  it.each([
    ['{', 'not JSON'],
    ['{ "durationMs": -1 }', 'durationMs'],
    ['{ "events": [{ "atMs": 0, "pin": "A9", "voltage": 1 }] }', 'events[0]'],
    ['{ "events": [{ "atMs": 0, "componentId": "s1", "value": 1 }] }', 'no component "s1"'],
    ['{ "events": [{ "atMs": 0, "componentId": "uno", "value": 1 }] }', 'takes no input'],
  ])('names the fault of the input file %s', (inputText, expectedText) => {
    expect(simulateFile(writeCase('bad-input.ino', BLINK_SOURCE, inputText))).toMatchObject({
      status: 'blocked',
      diagnostics: [{ message: expect.stringContaining(expectedText) }],
    });
  });
});

describe('the simulate command', () => {
  it('prints a JSON line for each file that opens, and fails for the rest', () => {
    const file = writeCase('blink.ino', BLINK_SOURCE);
    const commandArguments = ['run', '-s', 'simulate', '--', '--json', '--infer-circuit', 'missing.ino', file];
    const { status, stdout, stderr } = spawnSync('npm', commandArguments, { encoding: 'utf8' });
    expect(JSON.parse(stdout)).toMatchObject({
      file,
      status: 'completed',
      simulatedMs: 2000,
      inferredParts: [{ type: 'led' }],
    });
    expect(stderr).toContain('Cannot open missing.ino');
    expect(status).toBe(1);
  });
});
