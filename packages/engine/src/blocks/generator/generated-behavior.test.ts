import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSchematic } from '../../circuit/testing';
import { createProgram } from '../../simulation';
import { runProgram, startProgram, writeBlocks, type RunSetup } from '../../simulation/testing/run-sketch';
import { MAX_BLOCK_COUNT, MAX_BLOCK_DEPTH } from '../block-program';
import { blockProgramArbitrary, terminatingProgramArbitrary } from '../testing/arbitraries';
import { createProgramsWithVariables, listCoreNames } from '../testing/core-names';
import { findBlock } from '../tree';

/** Runs `statements`, whose lines are separated by `|`, as the body of `rootType`. */
function runBody(rootType: 'setup' | 'loop', statements: string, setup?: RunSetup) {
  return runProgram(writeBlocks(`${rootType}:`, ...statements.split('|').map((line) => `  ${line}`)), setup);
}

describe('generated sketches', () => {
  it('compile for any block tree', () => {
    const property = fc.property(blockProgramArbitrary, (program) => {
      expect(() => startProgram(createProgram(program))).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 80 });
  });

  it('compile with a variable named after anything that the core defines', () => {
    const names = listCoreNames();
    expect(names).toEqual(expect.arrayContaining(['SP', 'PIN1', 'DISPLAY', 'u8', 'PORTB', 'Serial', 'delay']));
    for (const program of createProgramsWithVariables(names)) {
      expect(runProgram(createProgram(program)).lines).toEqual(program.variables.map(() => '1'));
    }
  });

  it('run any terminating program to its end', () => {
    const property = fc.property(terminatingProgramArbitrary, (program) => {
      const { codes, lines } = runProgram(createProgram(program), { durationMs: 20_000 });
      expect(codes).toEqual([]);
      expect(lines.length).toBeGreaterThanOrEqual(program.variables.length);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it.each([
    ['printed text', Array.from({ length: MAX_BLOCK_COUNT - 1 }, (_, index) => `  print("Line ${index}")`)],
    ['nested macros', [`  print(${'abs(constrain('.repeat(15)}-1${', -9, 9))'.repeat(15)})`]],
    ['nested loops', Array.from({ length: MAX_BLOCK_DEPTH }, (_, depth) => `${' '.repeat(depth + 1)}repeat 1:`)],
  ])('compile at the limits with %s', (_, lines) => {
    expect(() => startProgram(writeBlocks('setup:', ...lines))).not.toThrow();
  });

  it('calculate whole numbers as a calculator does', () => {
    const operand = fc.integer({ min: -1200, max: 1200 });
    const operations = {
      '+': (a: number, b: number) => a + b,
      '-': (a: number, b: number) => a - b,
      '*': (a: number, b: number) => a * b,
    };
    const operator = fc.constantFrom('+', '-', '*');
    const property = fc.property(operand, operator, operand, operator, operand, (a, inner, b, outer, c) => {
      const { lines } = runBody('setup', `set a = ${a}|set result = ${c} ${outer} (a ${inner} ${b})|print(result)`);
      expect(lines).toEqual([String(operations[outer](c, operations[inner](a, b)))]);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it.each([
    ['print(7 / 2)|print(6 / 2)|print(7 % 4)|print(7.5 % 2)', '3.50 3 3 1.50'],
    ['print(100000 * 100000 / 1000000)', '10000.00'],
    ['repeat 4:|  change n by 20000|print(n)', '80000'],
    ['wait(1000 * 60)|set time = millis()|print(round(time / 1000))', '60'],
    ['print(millis() - 5000 < 0)|print(millis() > -1)', '1 1'],
    ['wait(-5)|print("done")', 'done'],
    ['print(round(2.5))|print(round(-2.1, down))|print(round(2.1, up))|print(abs(-4))', '3 -3 3 4'],
    ['print(map(512, 0, 1024, 0, 3.3))|print(constrain(300, 0, 255))', '1.65 255'],
    ['set n = 3|repeat n:|  change n by -1|  print(n)', '2 1 0'],
    ['count i from 1 to 3:|  print(i)', '1 2 3'],
    ['count i from 10 to 0 by 5:|  print(i)', '10 5 0'],
    ['set last = -1|count i from 1 to last:|  print(i)', '1 0 -1'],
    ['count i from 0 to 1 by 0.5:|  print(i)', '0.00 0.50 1.00'],
    ['count i from 0.3 to 0 by 0.1:|  print(i)', '0.30 0.20 0.10 0.00'],
    ['count i from 0 to 1 by 0.1:|  if i == 0.7 or i == 0.9 or i == 1:|    print(i)', '0.70 0.90 1.00'],
    ['count i from 0 to 1 by 1 / 3:|  print(i)', '0.00 0.33 0.67 1.00'],
    ['count i from 1 to 3 by 0:|  print(i)', '1 2 3'],
    ['change n by 0|count i from 3 to 1 by n:|  print(i)', '3 2 1'],
    ['set n = 0.5|set n = 0|count i from 1 to 1 by n:|  print(i)', '1.00'],
    ['count i from 32766 to 32767:|  print(i)', '32766 32767'],
    ['set i = "text"|count i from 1 to 2:|  print(i)', '1 2'],
    ['print(join(1, 2))|print(join("a", 1 + 2))|print(join("a", join("b", "c")))', '12 a3 abc'],
    ['set text = "12"|print(text == "12")|print(text > 5)|print(text == "1")', '1 1 0'],
    [String.raw`print("\");¿ñ??/\\")`, '");¿ñ??/\\'],
  ])('run %s', (statements, expectedOutput) => {
    const { lines, codes } = runBody('setup', statements, { durationMs: 61_000 });
    expect(lines.join(' ')).toBe(expectedOutput);
    expect(codes).toEqual([]);
  });

  it('count by a decimal step to exactly the last value, from literals and from variables', () => {
    const [start, step] = [fc.integer({ min: -500, max: 500 }), fc.integer({ min: 1, max: 150 })];
    const property = fc.property(start, step, fc.integer({ min: -60, max: 60 }), (first, size, stepCount) => {
      const [from, to, by] = [first, first + stepCount * size, size].map((hundredths) => hundredths / 100);
      for (const header of [`${from} to ${to} by ${by}`, 'a to b by c']) {
        const { lines } = runBody(
          'setup',
          `set a = ${from}|set b = ${to}|set c = ${by}|count i from ${header}:|  change n by 1|  set end = i|print(n)|print(end == b)`,
        );
        expect(lines).toEqual([String(Math.abs(stepCount) + 1), '1']);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 40, examples: [[0, 10, 10]] });
  });

  it.each(['random(1, 3)', 'random(3, 1)', 'random(high, low)', 'random(low, high)', 'random(high, 1)'])(
    'draw numbers that include both bounds of %s',
    (value) => {
      const { lines } = runBody('setup', `set low = 1|set high = 3|repeat 60:|  print(${value})`);
      expect(new Set(lines)).toEqual(new Set(['1', '2', '3']));
    },
  );

  it.each([
    ['10', '9', 'a > b'],
    ['-10', '-9.5', 'a < b'],
    ['5.0', '5', 'a == b'],
    ['123456789', '123456788', 'a > b'],
    ['10', '', 'a > "9" and a > b and b == b'],
    ['42', '', 'a != "0042"'],
    ['apple', 'pear', 'a < b'],
    ['10 cats', '9 cats', 'a < b'],
    ['nan', 'nan', 'a == b'],
  ])('compare the received lines %j and %j so that %s', (left, right, condition) => {
    const events = [{ atMs: 5, serial: `${left}\n${right}\n` }];
    const { lines, codes } = runBody('setup', `set a = readLine()|set b = readLine()|print(${condition})`, { events });
    expect([lines, codes]).toEqual([['1'], []]);
  });

  it.each(['true', 'false'])('count "wait until %s" as a wait', (condition) => {
    const program = writeBlocks('loop:', `  waitUntil(${condition})`);
    const { codes, frame } = runProgram(program, { durationMs: 12_000 });
    expect(codes).toEqual([]);
    expect(findBlock(program.blocks!, frame.blockId!)?.type).toBe('waitUntil');
  });

  it('split controller commands', () => {
    const events = [{ atMs: 6000, serial: 'F\nS1:128\r\n' }];
    const { lines, codes } = runBody('loop', 'readCommand()|print(command())|print(commandValue())', {
      events,
      durationMs: 13_000,
    });
    expect(lines).toEqual(['F', '0', 'S1', '128']);
    expect(codes).toEqual([]);
  });

  it.each([
    [2, -40],
    [57, 25],
    [400, 125],
  ])('measure %d cm and %d °C', (distanceCm, temperatureC) => {
    const schematic = buildSchematic(
      { u1: 'ultrasonicSensor', t1: 'temperatureSensor' },
      'uno:5V-u1:vcc uno:GND1-u1:gnd uno:7-u1:trig uno:6-u1:echo uno:5V-t1:vcc uno:GND1-t1:gnd uno:A0-t1:out',
    );
    const events = [
      { atMs: 0, componentId: 'u1', value: distanceCm },
      { atMs: 0, componentId: 't1', value: temperatureC },
    ];
    const { lines } = runBody('setup', 'print(distance(7, 6))|print(temperature(A0))', { schematic, events });
    expect(Number(lines[0])).toBe(distanceCm);
    expect(Number(lines[1])).toBeCloseTo(temperatureC, 0);
  });

  it('drive a computed pin as an output', () => {
    const { trace } = runBody('setup', 'count pin from 2 to 4:|  digitalWrite(pin, HIGH)');
    expect(['2', '3', '4'].map((pinName) => trace.pinLevels.get(pinName)?.listChanges().at(-1)?.[1])).toEqual([
      1, 1, 1,
    ]);
  });
});
