import { translateMessage } from '@blinkbench/cli/messages';
import { runTask } from '@blinkbench/engine/grading';
import { findProblemFixes } from '@blinkbench/engine/simulation';
import { expect, it } from 'vitest';
import { buildSchematic } from '../../packages/engine/src/circuit/testing';
import { BREADBOARD } from '../../packages/engine/src/circuit/testing/circuit-fragments';
import {
  buildLedCircuit,
  runProgram,
  writeBlocks,
  writeSketch,
} from '../../packages/engine/src/simulation/testing/run-sketch';

/** (5 V − 2 V) / 220 Ω. */
const LED_CURRENT_MA = 13.6;
const LED_PARTS = { r1: 220, d1: 'led' };
const PRESS_AT_ONE_SECOND = [{ atMs: 1000, componentId: 's', value: 1 }];

const writeLightSketch = (pin) => writeSketch(`pinMode(${pin}, OUTPUT); digitalWrite(${pin}, HIGH);`);
const writePrintSketch = (setup, expression) =>
  writeSketch(`Serial.begin(9600); ${setup}`, `Serial.println(${expression}); delay(20);`);
const buildButtonCircuit = (wiring) => buildSchematic({ s: 'pushButton' }, wiring);
const listDistinctLines = ({ lines }) => [...new Set(lines)];
const getLedCurrentMa = ({ frame }) => frame.parts.d1.currentMa;

function runCircuit(schematic, program, options = {}) {
  return { ...runProgram(program, { schematic, ...options }), circuit: { ...schematic, program }, options };
}

function listFixes({ circuit, frame }) {
  return runTask(findProblemFixes(circuit, frame.diagnostics[0]));
}

function runFixedCircuit(run) {
  const [{ circuit }] = listFixes(run);
  const fixedRun = runCircuit(circuit, circuit.program, run.options);
  expect(fixedRun.codes).toEqual([]);
  return fixedRun;
}

function expectExplanation({ codes, frame }, expectedCodes, expectedText) {
  expect(codes).toEqual(expectedCodes);
  expect(translateMessage(frame.diagnostics[0])).toContain(expectedText);
  expect(translateMessage(frame.diagnostics[0], 'es')).not.toMatch(/\{\{|\$t\(| the /);
}

it('a reversed LED stays dark', () => {
  const run = runCircuit(
    buildSchematic(LED_PARTS, 'uno:13-r1:1 r1:2-d1:cathode d1:anode-uno:GND1'),
    writeLightSketch(13),
  );
  expect(getLedCurrentMa(run)).toBe(0);
  expectExplanation(run, ['led-reversed'], 'The red LED is backwards');
  expect(getLedCurrentMa(runFixedCircuit(run))).toBeCloseTo(LED_CURRENT_MA, 1);
});

it('a button wired across its joined legs always reads as pressed', () => {
  const program = writePrintSketch('pinMode(2, INPUT_PULLUP);', 'digitalRead(2)');
  const run = runCircuit(buildButtonCircuit('uno:2-s:1a s:1b-uno:GND1'), program, { events: PRESS_AT_ONE_SECOND });
  expect(listDistinctLines(run)).toEqual(['0']);
  expectExplanation(run, ['open-circuit'], 'Those legs are always joined inside');
});

it.each([
  ['typed C', writePrintSketch('pinMode(2, INPUT);', 'digitalRead(2)')],
  ['blocks', writeBlocks('loop:', '  print(digitalRead(2))', '  wait(20)')],
])('a floating input reads noise in %s', (_language, program) => {
  const run = runCircuit(buildButtonCircuit('uno:2-s:1a s:2a-uno:GND1'), program);
  expect(listDistinctLines(run).sort()).toEqual(['0', '1']);
  expectExplanation(run, ['floating-input'], 'nothing holds that pin HIGH or LOW');
  expect(listDistinctLines(runFixedCircuit(run))).toEqual(['1']);
  // With a pull-up, a button to 5V would read HIGH whether it is pressed or not.
  expect(listFixes(runCircuit(buildButtonCircuit('uno:2-s:1a s:2a-uno:5V'), program))).toEqual([]);
});

it('without pinMode an LED glows faintly through the pull-up', () => {
  const run = runCircuit(buildLedCircuit(8), writeSketch('digitalWrite(8, HIGH);'));
  expect(getLedCurrentMa(run)).toBeCloseTo(3000 / 35_220, 3);
  expectExplanation(run, ['pin-not-output'], 'Add pinMode(8, OUTPUT);');
  expect(getLedCurrentMa(runFixedCircuit(run))).toBeCloseTo(LED_CURRENT_MA, 1);
});

it.each([
  [127, 0],
  [128, LED_CURRENT_MA],
])('analogWrite(7, %i) switches the pin instead of dimming', (duty, expectedCurrentMa) => {
  const run = runCircuit(buildLedCircuit(7), writeSketch(`analogWrite(7, ${duty});`));
  expect(getLedCurrentMa(run)).toBeCloseTo(expectedCurrentMa, 1);
  expectExplanation(run, ['pin-not-pwm'], 'Pin 7 can only be fully on or fully off');
});

it('pin 9 has no PWM while a servo is attached', () => {
  const program = writeSketch('arm.attach(6); analogWrite(9, 100);', '', '#include <Servo.h>\nServo arm;');
  const run = runCircuit(buildLedCircuit(9), program);
  expect(getLedCurrentMa(run)).toBe(0);
  expectExplanation(run, ['pin-not-pwm', 'pin-not-connected'], 'the servo needs the timer of pins 9 and 10');
});

it('a sensor with no supply reads 0 in any light', () => {
  const run = runCircuit(
    buildSchematic({ s: 'lightSensor' }, 's:out-uno:A0 s:gnd-uno:GND1'),
    writePrintSketch('', 'analogRead(A0)'),
  );
  expect(listDistinctLines(run)).toEqual(['0']);
  expectExplanation(run, ['part-unpowered'], 'Wire its VCC pin to 5V');
  expect(listDistinctLines(runFixedCircuit(run))).toEqual(['512']);
});

it('an LED with both legs in one breadboard strip is bypassed', () => {
  const parts = { b: BREADBOARD, r1: 220, d1: ['led', { x: 1050, y: 50, rotation: 90 }] };
  const run = runCircuit(buildSchematic(parts, 'uno:13-r1:1 r1:2-b:a5 b:e5-uno:GND1'), writeLightSketch(13));
  expect(getLedCurrentMa(run)).toBe(0);
  expect(run.simulation.probe({ kind: 'component', componentId: 'r1' }).currentMa).toBeCloseTo(5000 / 220, 1);
  expectExplanation(run, ['part-bypassed'], 'in the same breadboard strip');
});

it('no current crosses the centre gap without a wire', () => {
  const wiring = 'uno:13-b:a5 b:j5-r1:1 r1:2-d1:anode d1:cathode-uno:GND1';
  const run = runCircuit(buildSchematic({ ...LED_PARTS, b: BREADBOARD }, wiring), writeLightSketch(13));
  expect(getLedCurrentMa(run)).toBe(0);
  expectExplanation(run, ['open-circuit'], 'In column 5, holes a–e are not joined to holes f–j');
  expect(getLedCurrentMa(runFixedCircuit(run))).toBeCloseTo(LED_CURRENT_MA, 1);
});

it.each([
  ['typed C', writeLightSketch(12)],
  ['blocks', writeBlocks('setup:', '  digitalWrite(12, HIGH)')],
])('a program on pin 12 leaves the LED on pin 13 dark in %s', (_language, program) => {
  const run = runCircuit(buildLedCircuit(13), program);
  expect(getLedCurrentMa(run)).toBe(0);
  expectExplanation(run, ['pin-not-connected'], 'switches pin 12, but the LED is wired to pin 13');
  expect(getLedCurrentMa(runFixedCircuit(run))).toBeCloseTo(LED_CURRENT_MA, 1);
});

it('an LED on pin 1 ignores digitalWrite while Serial holds that pin HIGH', () => {
  const run = runCircuit(
    buildLedCircuit(1),
    writeSketch('Serial.begin(9600); pinMode(1, OUTPUT); digitalWrite(1, LOW);'),
  );
  expect(getLedCurrentMa(run)).toBeCloseTo(LED_CURRENT_MA, 1);
  expectExplanation(run, ['serial-pin-conflict'], 'Serial talks over pins 0 and 1');
});

it.each([
  ['typed C', writeSketch('pinMode(13, OUTPUT);', '\ndigitalWrite(13, HIGH);\ndelay(500);\ndigitalWrite(13, LOW);\n')],
  ['blocks', writeBlocks('loop:', '  digitalWrite(13, HIGH)', '  wait(500)', '  digitalWrite(13, LOW)')],
])('a blink with one wait missing seems to stay on in %s', (_language, program) => {
  const run = runCircuit(buildLedCircuit(13), program, { durationMs: 3750 });
  expect(getLedCurrentMa(run)).toBeCloseTo(LED_CURRENT_MA, 1);
  expectExplanation(run, ['wait-missing'], 'Add a wait after setting it LOW');
  expect(getLedCurrentMa(runFixedCircuit(run))).toBe(0);
});

it('delay(1000 * 60) overflows a 16-bit int and does not end after a minute', () => {
  const program = writeSketch(
    'Serial.begin(9600); Serial.println(1000 * 60); delay(1000 * 60); Serial.println("done");',
  );
  const run = runCircuit(buildSchematic(), program, { durationMs: 120_000 });
  expect(run.lines).toEqual(['-5536']);
  expectExplanation(run, ['compile-warning', 'value-out-of-range'], '1000 * 60 is too big for int');
});

it('millis() kept in an int turns negative after 32.767 s', () => {
  const program = writeSketch('Serial.begin(9600);', 'delay(20100); int now = millis(); Serial.println(now / 1000);');
  const run = runCircuit(buildSchematic(), program, { durationMs: 41_000 });
  expect(run.lines).toEqual(['20', '-25']);
  expectExplanation(run, ['compile-warning'], 'unsigned long');
});
