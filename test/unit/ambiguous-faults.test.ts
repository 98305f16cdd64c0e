import { listWiringFaults } from '@blinkbench/engine/circuit';
import { expect, it } from 'vitest';
import { buildSchematic, type PartSpec } from '../../packages/engine/src/circuit/testing';
import { writeBlocks, writeSketch } from '../../packages/engine/src/simulation/testing/run-sketch';
import { createFaultEvaluator } from './fault-injection/evaluate-fault';
import type { Circuit } from './fault-injection/subjects';

const SEGMENT_NAMES = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'dp'];
const RGB_WIRING = 'uno:11-r1:2 r1:1-d:red uno:10-r2:2 r2:1-d:green uno:9-r3:2 r3:1-d:blue';
const DRIVER_PARTS: Record<string, PartSpec> = { b: ['battery', { voltageVolts: 9 }], m: 'dcMotor', h: 'motorDriver' };
const DRIVER_WIRING = `uno:5-h:enable1 uno:4-h:in1 uno:3-h:in2 uno:5V-h:vcc uno:GND1-h:gnd1 h:out1-m:1 h:out2-m:2
  b:positive-h:motorSupply b:negative-uno:GND1`;

const CIRCUITS = {
  driver: {
    ...buildSchematic(DRIVER_PARTS, DRIVER_WIRING),
    program: writeBlocks('loop:', '  motorSpeed(m, 60)', '  wait(500)', '  motorSpeed(m, -60)', '  wait(500)'),
  },
  // A trial run sends no line, and so never reaches the motor's block.
  remote: {
    ...buildSchematic(
      { ...DRIVER_PARTS, t: 'bluetoothModule' },
      `${DRIVER_WIRING} t:vcc-uno:5V t:gnd-uno:GND3 t:tx-uno:0 t:rx-uno:1`,
    ),
    program: writeBlocks('loop:', '  set line = readLine()', '  motorSpeed(m, 60)'),
  },
  keypad: {
    ...buildSchematic(
      { k: 'keypad' },
      'k:r1-uno:9 k:r2-uno:8 k:r3-uno:7 k:r4-uno:6 k:c1-uno:5 k:c2-uno:4 k:c3-uno:3 k:c4-uno:2',
    ),
    program: writeBlocks('loop:', '  if keypadPressed(k):', '    print(keypadKey(k))', '  wait(100)'),
  },
  digits: {
    ...buildSchematic(
      { p: 'fourDigitDisplay', ...Object.fromEntries(SEGMENT_NAMES.map((name) => [`r${name}`, 680])) },
      `${SEGMENT_NAMES.map((name, index) => `uno:${index + 2}-r${name}:2 r${name}:1-p:${name}`).join(' ')}
       uno:10-p:d1 uno:11-p:d2 uno:12-p:d3 uno:13-p:d4`,
    ),
    program: writeBlocks('setup:', '  numberShow(p, 1.5)'),
  },
  afterglow: {
    ...buildSchematic(
      { r1: 47, s: 'pushButton', c: 'capacitor', r2: 470, d: 'led' },
      'uno:5V-r1:2 r1:1-s:2a s:1b-c:positive c:positive-r2:1 r2:2-d:anode c:negative-uno:GND2 d:cathode-uno:GND3',
    ),
    program: writeSketch('', 'delay(100);'),
  },
  timer: {
    ...buildSchematic(
      { r1: 10_000, c: 'capacitor', d: 'led', r2: 220 },
      'uno:2-r1:1 r1:2-uno:A5 r1:2-c:positive c:negative-uno:GND3 uno:9-r2:2 r2:1-d:anode d:cathode-uno:GND1',
    ),
    program: writeSketch(
      'pinMode(2, OUTPUT); pinMode(9, OUTPUT); digitalWrite(2, HIGH);',
      'if (analogRead(A5) > 900) digitalWrite(9, HIGH); delay(50);',
    ),
  },
  lamp: {
    ...buildSchematic(
      { d: ['rgbLed', { common: 'cathode' }], r1: 220, r2: 220, r3: 220, p: 'potentiometer' },
      `${RGB_WIRING} d:common-uno:GND1 uno:GND3-p:1 uno:A0-p:wiper uno:5V-p:2`,
    ),
    program: writeSketch('', 'int n = analogRead(A0) / 4; analogWrite(9, n); analogWrite(11, 255 - n); delay(50);'),
  },
  bar: {
    ...buildSchematic(
      { p: 'ledBarGraph', r1: 220, r2: 220 },
      'uno:4-r1:2 r1:1-p:a1 uno:3-r2:2 r2:1-p:a2 p:c2-p:c1 p:c1-uno:GND1',
    ),
    program: writeBlocks('setup:', '  barShow(p, 2)'),
  },
  commonAnode: {
    ...buildSchematic(
      { d: ['rgbLed', { common: 'anode' }], r1: 220, r2: 220, r3: 220 },
      `${RGB_WIRING} d:common-uno:5V`,
    ),
    program: writeBlocks('setup:', '  rgbColor(d, "#00ff00")'),
  },
} satisfies Record<string, Circuit>;

/** A fault is a reversed part, the ends of a removed wire, or the fixed, old and new end of a moved wire. */
it.each<[title: string, circuitName: keyof typeof CIRCUITS, fault: string, expectedFixes: RegExp]>([
  ['is not done after opening an enable pin', 'driver', 'uno:4 h:in1', /^Move .*EN1.*IN1 pin$/],
  ['is not done after opening the last column', 'keypad', 'k:c3 uno:3', /^Move .*C4.*C3 pin$/],
  ['is not done after a turn that opens the last column', 'keypad', 'k:r1 uno:9', /^Turn the keypad around$/],
  ['is not done after tying a segment to a supply', 'digits', 'uno:9 rdp:2', /^Add a wire from 5V to .* leg 2$/],
  ['is not done after putting a capacitor across the supply', 'timer', 'r1:2 c:positive', /^Add .*5V.*\+ leg$/],
  ['ties no segment to a supply for a note', 'digits', 'rdp:2 uno:9 uno:10', /^$/],
  ['keeps a lone resistor on its pin', 'bar', 'r2:1 p:a2 p:c2', /^Move [^;]*C2 [^;]*A2 pin \(complete\)$/],
  ['removes no speed wire to hide a pin without PWM', 'remote', 'uno:5 h:enable1 h:vcc', /^$/],
  ['keeps the input of an open output', 'driver', 'm:2 h:out2 h:gnd2', /^Move [^;]*OUT2 pin \(complete\)$/],
  [
    'keeps the wire of an idle colour for a stuck knob',
    'lamp',
    'p:2 uno:5V uno:GND2',
    /^Move the wire from GND to 5V$/,
  ],
  ['keeps the wire of an idle colour for a reversed LED', 'lamp', 'd', /Turn the RGB LED around$/],
  ['puts no capacitor in series', 'afterglow', 'c:negative uno:GND2', /^Add a wire from GND [^;]* \(complete\)$/],
  [
    'merges no two outputs of a program',
    'timer',
    'r1:1 uno:2 uno:3',
    /^Move the wire from pin 3 to pin 2 \(complete\)$/,
  ],
  [
    'blames the wire of a capacitor with both legs fed',
    'afterglow',
    'c:negative uno:GND2 uno:5V',
    /^Move .*5V to GND;/,
  ],
  ['blames the wire of a common anode beside 5V', 'commonAnode', 'd:common uno:5V uno:GND2', /GND to 5V \(complete\)$/],
])('%s', (_title, name, faultKey, expectedFixes) => {
  const circuit = CIRCUITS[name];
  const [verdict] = listWiringFaults(circuit)
    .filter(({ location }) => [...location.componentIds, ...location.pinIds].join(' ') === faultKey)
    .map(createFaultEvaluator({ name, circuit }));
  expect(verdict).toMatchObject({ changesBehavior: true, hasFalsePositive: false, hasWrongCompleteFix: false });
  expect(/fixes \[(.*)\]$/.exec(verdict.description)?.[1]).toMatch(expectedFixes);
});
