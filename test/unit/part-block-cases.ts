import { loadPartExamples } from '@blinkbench/cli/content';
import { parseBlockNotation } from '@blinkbench/engine/blocks';
import type { PartType, Schematic } from '@blinkbench/engine/circuit';
import { createProgram, refreshGeneratedC } from '@blinkbench/engine/simulation';
import { expect } from 'vitest';
import { buildSchematic } from '../../packages/engine/src/circuit/testing';

interface PartBlockCase {
  /** The part whose example is the circuit. */
  type: PartType;
  /** Replaces the example. */
  schematic?: Schematic;
  /** The part that `$` names, if it is another one. */
  resultType?: PartType;
  /** The statements of `setup`, separated by semicolons. */
  statements: string;
  inputs?: [atMs: number, value: number | string, input?: string][];
  state?: object;
  lines?: string[];
}

const LIT = expect.toSatisfy((currentMa) => currentMa > 1);
const LCD_STATEMENTS =
  'lcdShow($, "old text here", 1); lcdClear($); lcdShow($, "a long old text that is cut", 0); lcdShow($, join("Frío ", join(5, "°")), 0); lcdPrint($, 7, 15, 1)';
const LCD_STATE = { lines: ['Frio 5\xdf'.padEnd(16), '7'.padStart(16)] };
const createReadTwice = (value: string) => `print(${value}); wait(300); print(${value})`;

export const PART_BLOCK_CASES: PartBlockCase[] = [
  { type: 'characterLcd', statements: LCD_STATEMENTS, state: LCD_STATE },
  { type: 'i2cLcd', statements: LCD_STATEMENTS, state: LCD_STATE },
  {
    type: 'i2cLcd',
    statements: 'set label = join("Frío ", join(5, "°")); lcdShow($, label, 0); lcdPrint($, 7, 15, 1)',
    state: LCD_STATE,
  },
  {
    type: 'oledDisplay',
    statements:
      'oledText($, "ñ", 0, 0, 2); oledCircle($, 5, 5, 5, filled); oledClear($); oledRectangle($, 0, 0, 4, 64, filled); oledLine($, 127, 0, 127, 63); oledPixel($, 0, 0)',
    state: { rows: new Array(64).fill(`f${'0'.repeat(30)}1`) },
  },
  { type: 'sevenSegment', statements: 'digitShow($, 4)', state: { digits: [0x66] } },
  { type: 'fourDigitDisplay', statements: 'numberShow($, -41); wait(5000)', state: { digits: [0x40, 0, 0x66, 0x06] } },
  { type: 'fourDigitDisplay', statements: 'numberShow($, 1111.2); wait(5000)', state: { digits: [6, 6, 6, 0x86] } },
  {
    type: 'ledMatrix',
    statements: 'matrixClear($); matrixShow($, "ff00000000000081"); matrixDot($, 1, 0, off)',
    state: { modules: [[0xbf, 0, 0, 0, 0, 0, 0, 0x81]] },
  },
  { type: 'rgbLed', statements: 'rgbColor($, "#00ff00")', state: { currentsMa: { 0: 0, 1: LIT, 2: 0 } } },
  {
    type: 'pixelStrip',
    statements: 'pixelFill($, hueColor(-120)); pixelSet($, 1, mixColor(1, 300, 3))',
    state: { colors: { 0: '0000ff', 1: '01ff03' } },
  },
  {
    type: 'ledBarGraph',
    schematic: buildSchematic(
      { bar: 'ledBarGraph', r1: 220 },
      'uno:2-bar:a1 uno:3-bar:a2 uno:4-bar:a3 bar:c1-bar:c2 bar:c2-bar:c3 bar:c3-r1:1 r1:2-uno:GND1',
    ),
    statements: 'barShow($, 2)',
    state: { currentsMa: { 1: LIT, 2: 0 } },
  },
  { type: 'shiftRegister', statements: 'registerWrite($, 201)', state: { value: 201 } },
  { type: 'dcMotor', statements: 'motorSpeed($, 100); wait(9); motorSpeed($, -50)', state: { rpm: 0 } },
  {
    type: 'motorDriver',
    resultType: 'dcMotor',
    statements: 'motorSpeed($, -100)',
    state: { rpm: expect.toSatisfy((rpm) => rpm < -2000) },
  },
  { type: 'stepperMotor', statements: 'stepperSpeed($, 99); stepperMove($, 513)', state: { angleDegrees: 90 } },
  { type: 'relayModule', statements: 'relaySet($, on)', state: { isEnergized: true } },
  {
    type: 'keypad',
    statements: 'waitUntil(keypadPressed($)); print(keypadKey($)); print(keypadKey($) == "#")',
    inputs: [[100, '#']],
    lines: ['#', '1'],
  },
  {
    type: 'keypad',
    statements: 'waitUntil(keypadKey($) == "6"); print(keypadKey($) + 1)',
    inputs: [[100, '6']],
    lines: ['7.00'],
  },
  {
    type: 'irReceiver',
    statements: 'waitUntil(remotePressed($)); print(remoteCode($)); print(remoteIs($, power))',
    inputs: [[100, 0x45]],
    lines: ['69', '1'],
  },
  {
    type: 'joystick',
    statements: `${createReadTwice('joystickRead($, y)')}; print(knobPressed($))`,
    inputs: [
      [100, 1, 'y'],
      [100, 1, 'pressed'],
    ],
    lines: ['0', '100', '1'],
  },
  {
    type: 'rotaryEncoder',
    statements: createReadTwice('encoderPosition($)'),
    inputs: [
      [50, 4],
      [200, -1],
    ],
    lines: ['0', '3'],
  },
  { type: 'slideSwitch', statements: createReadTwice('switchOn($)'), inputs: [[100, 1]], lines: ['0', '1'] },
  { type: 'tiltSwitch', statements: createReadTwice('tilted($)'), inputs: [[100, 1]], lines: ['0', '1'] },
  { type: 'motionSensor', statements: createReadTwice('motionSeen($)'), inputs: [[100, 1]], lines: ['0', '1'] },
  {
    type: 'thermistor',
    statements: createReadTwice('round(airTemperature($))'),
    inputs: [[100, 60]],
    lines: ['25', '60'],
  },
  { type: 'humiditySensor', statements: 'print(airTemperature($)); print(humidity($))', lines: ['24.00', '40.00'] },
  {
    type: 'soilMoistureSensor',
    statements: createReadTwice('sensorLevel($)'),
    inputs: [[100, 1]],
    lines: ['50', '100'],
  },
  { type: 'photoresistor', statements: createReadTwice('sensorLevel($) > 50'), inputs: [[100, 1]], lines: ['1', '0'] },
  {
    type: 'realTimeClock',
    statements: 'clockSet($, 7, 30, 59); wait(1100); print(clockText($)); print(clockRead($, year) - 2030)',
    lines: ['07:31:00', '-4'],
  },
];

const EXAMPLES = loadPartExamples(['content'], 'en');

export function buildPartCircuit({ type, resultType = type, schematic, statements }: PartBlockCase) {
  const { components, wires } = schematic ?? EXAMPLES.find(({ partTypes }) => partTypes.includes(type))!.circuit;
  const partId = components.find((component) => component.type === resultType)!.id;
  const notation = ['setup:', ...statements.replaceAll('$', partId).split('; ')].join('\n  ');
  return refreshGeneratedC({ components, wires, program: createProgram(parseBlockNotation(notation)) });
}
