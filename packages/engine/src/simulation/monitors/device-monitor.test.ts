import { expect, it } from 'vitest';
import { buildSchematic } from '../../circuit/testing';
import {
  buildDeviceCircuit,
  DEVICES,
  runDeviceSketch,
  type DeviceSketch,
} from '../../libraries/testing/device-sketches';
import { runTask } from '../../task';
import { findProblemFixes } from '../fixes/problem-fixes';
import { runProgram, writeSketch } from '../testing/run-sketch';

const LCD = { type: 'characterLcd', setup: 'device.begin(16, 2); device.print(1);' } as const;
const I2C_LCD = { type: 'i2cLcd', setup: 'device.init(); device.backlight(); device.print(1);' } as const;
const KEYPAD = { type: 'keypad', setup: '', loop: 'device.getKey();' } as const;
const STEPPER = { type: 'stepperMotor', setup: 'device.setSpeed(10); device.step(20);' } as const;
const OLED_START = 'device.begin(SSD1306_SWITCHCAPVCC, 0x3C);\n';
const SWAPPED_KEYPAD = '9-c1 8-c2 7-c3 6-c4 5-r1 4-r2 3-r3 2-r4';

it.each<[string, object, DeviceSketch]>([
  [
    'libraryMismatch.pin',
    { signal: 'RS', pin: '12', wiredPin: '11' },
    { ...LCD, wiring: DEVICES.characterLcd[0].replace('12-rs 11-e', '11-rs 12-e') },
  ],
  [
    'libraryMismatch.pin',
    { signal: 'D4', pin: '5', wiredPin: '6' },
    { ...LCD, wiring: DEVICES.characterLcd[0].replace(/5-d4.*/, '6-d4 5-d5 4-d6 3-d7') },
  ],
  [
    'libraryMismatch.pin',
    { pin: '2', wiredPin: '7' },
    { type: 'irReceiver', wiring: '5V-vcc GND1-gnd 7-out', setup: 'device.enableIRIn();' },
  ],
  ['libraryMismatch.i2cPins', { wiredPin: '4' }, { ...I2C_LCD, wiring: '5V-vcc GND1-gnd 4-sda 5-scl' }],
  [
    'libraryMismatch.i2cPins',
    { wiredPin: 'A2' },
    { type: 'oledDisplay', wiring: '5V-vcc GND1-gnd A2-sda A3-scl', setup: OLED_START },
  ],
  [
    'libraryMismatch.i2cPins',
    { wiredPin: 'A0' },
    { type: 'realTimeClock', wiring: '5V-vcc GND1-gnd A0-sda A1-scl', setup: 'device.begin();' },
  ],
  ['libraryMismatch.address', { codeText: '0x27', partText: '0x3F' }, { ...I2C_LCD, props: { address: 0x3f } }],
  [
    'libraryMismatch.address',
    { codeText: '0x3D' },
    {
      type: 'oledDisplay',
      globals: '#include <Wire.h>',
      setup: 'Wire.begin(); Wire.beginTransmission(0x3d); Wire.write(0); Wire.endTransmission();',
    },
  ],
  [
    'libraryMismatch.model',
    { codeText: 'DHT22', partText: 'DHT11' },
    { type: 'humiditySensor', props: { model: 'DHT11' }, setup: 'device.begin();' },
  ],
  ['libraryMismatch.keypadSwapped', {}, { ...KEYPAD, wiring: SWAPPED_KEYPAD }],
  [
    'libraryMismatch.coilOrder',
    {},
    { ...STEPPER, globals: '#include <Stepper.h>\nStepper device(2048, 8, 9, 10, 11);' },
  ],
  ['callMissing.setup', { statement: 'device.begin(16, 2);' }, { ...LCD, setup: 'device.print(1);' }],
  ['callMissing.setup', { statement: 'device.init();' }, { ...I2C_LCD, setup: 'device.backlight(); device.print(1);' }],
  [
    'callMissing.afterStart',
    { statement: 'device.backlight();' },
    { ...I2C_LCD, setup: 'device.init(); device.print(1);' },
  ],
  ['callMissing.setup', { statement: 'device.begin();' }, { type: 'realTimeClock', setup: 'device.now();' }],
  ['callMissing.setup', { statement: 'device.begin();' }, { type: 'humiditySensor', setup: 'device.readHumidity();' }],
  [
    'callMissing.setup',
    { statement: 'device.begin();' },
    { type: 'pixelStrip', setup: 'device.fill(9); device.show();' },
  ],
  [
    'callMissing.setup',
    { statement: 'device.shutdown(0, false);' },
    { type: 'ledMatrix', setup: 'device.setRow(0, 0, 1);' },
  ],
  ['callMissing.setup', { statement: 'device.setSpeed(10);' }, { ...STEPPER, setup: 'device.step(20);' }],
  [
    'callMissing.setup',
    { statement: 'device.setTextColor(SSD1306_WHITE);' },
    { type: 'oledDisplay', setup: `${OLED_START}device.print(1); device.display();` },
  ],
  [
    'callMissing.afterDrawing',
    { statement: 'device.display();' },
    { type: 'oledDisplay', setup: `${OLED_START}device.drawPixel(1, 1, WHITE);` },
  ],
  [
    'callMissing.afterDrawing',
    { statement: 'device.show();' },
    {
      type: 'pixelStrip',
      setup: 'device.begin();\nfor (int i = 0; i < 8; i++) {\n  device.setPixelColor(i, 9); // blue\n}',
    },
  ],
])('reports %s with %j, and offers a complete fix', (messageName, params, sketch) => {
  const [diagnostic] = runDeviceSketch(sketch).frame.diagnostics;
  expect(diagnostic).toMatchObject({ messageKey: `simulation:${messageName}`, params });
  const [fix] = runTask(findProblemFixes(buildDeviceCircuit(sketch), diagnostic));
  expect(fix.isComplete).toBe(true);
  expect(runProgram(fix.circuit.program, { schematic: fix.circuit }).codes).toEqual([]);
});

it.each<[string, DeviceSketch]>([
  [
    'a keymap that is transposed to suit the wiring',
    { ...KEYPAD, wiring: SWAPPED_KEYPAD, globals: DEVICES.keypad[1].replace('123A456B789C*0#D', '147*2580369#ABCD') },
  ],
  [
    'a keymap with labels of its own',
    { ...KEYPAD, globals: DEVICES.keypad[1].replace('123A456B789C*0#D', '789/456*123-C0=+') },
  ],
  [
    'a stepper that is wired to turn the other way',
    { ...STEPPER, wiring: '5V-vcc GND1-gnd 11-in1 10-in2 9-in3 8-in4' },
  ],
  [
    'a backlight that is switched on before init',
    { ...I2C_LCD, setup: 'device.backlight(); device.init(); device.print(1);' },
  ],
  [
    'a backlight that is switched on after the text',
    { ...I2C_LCD, setup: 'device.init(); device.print(1); device.backlight();' },
  ],
  [
    'a backlight that is off on purpose',
    { ...I2C_LCD, setup: 'device.init(); device.noBacklight(); device.print(1);' },
  ],
  ['a begin() that switches the backlight on', { ...I2C_LCD, setup: 'device.begin(); device.print(1);' }],
  ['an object that is never used', { type: 'pixelStrip', setup: '' }],
])('accepts %s', (_title, sketch) => {
  expect(runDeviceSketch(sketch).frame.diagnostics.filter(({ severity }) => severity !== 'info')).toEqual([]);
});

it.each<[string, DeviceSketch]>([
  ['libraryMismatch.i2cLcd', { ...LCD, type: 'i2cLcd', globals: DEVICES.characterLcd[1] }],
  ['partMissing', { ...I2C_LCD, type: 'realTimeClock', globals: DEVICES.i2cLcd[1] }],
])('reports %s', (messageName, sketch) => {
  expect(runDeviceSketch(sketch).frame.diagnostics[0]).toMatchObject({ messageKey: `simulation:${messageName}` });
});

const LARGE_LCD = { ...LCD, setup: 'device.begin(20, 4); device.setCursor(0, 3); device.print(1);' };
const LARGE_I2C_LCD = { ...I2C_LCD, globals: DEVICES.i2cLcd[1].replace('16, 2', '20, 4') };

it.each([LARGE_LCD, LARGE_I2C_LCD])('notes code for 20 by 4 characters on a $type with 16 by 2', (sketch) => {
  expect(runDeviceSketch(sketch).frame.diagnostics).toMatchObject([
    { messageKey: 'simulation:libraryMismatch.lcdSize', severity: 'info' },
  ]);
});

it.each([LARGE_LCD, LARGE_I2C_LCD, LCD])('accepts a $type with 20 by 4 characters for: $setup', (sketch) => {
  expect(runDeviceSketch({ ...sketch, props: { size: '20x4' } }).codes).toEqual([]);
});

it('does not report the pin as floating that a library reads in place of the wired one', () => {
  const sketch = { type: 'irReceiver', wiring: '5V-vcc GND1-gnd 7-out', setup: 'device.enableIRIn();' } as const;
  expect(runDeviceSketch({ ...sketch, loop: 'device.decode();' }).codes).toEqual(['library-mismatch']);
});

it('asks for another address on the part, and not in the code, when two parts share one', () => {
  const schematic = buildSchematic(
    { a: 'i2cLcd', b: 'i2cLcd' },
    'uno:5V-a:vcc uno:GND1-a:gnd uno:A4-a:sda uno:A5-a:scl a:vcc-b:vcc a:gnd-b:gnd a:sda-b:sda a:scl-b:scl',
  );
  const program = writeSketch(
    'device.init(); other.init();',
    '',
    `${DEVICES.i2cLcd[1]} LiquidCrystal_I2C other(0x3F, 16, 2);`,
  );
  const { diagnostics } = runProgram(program, { schematic, durationMs: 3000 }).frame;
  expect(diagnostics).toMatchObject([{ messageKey: 'simulation:libraryMismatch.sharedAddress' }]);
  expect(runTask(findProblemFixes({ ...schematic, program }, diagnostics[0]))).toEqual([]);
});

it('accepts a shiftOut to another part on the data line of a shift register', () => {
  const schematic = buildSchematic(
    { s: 'shiftRegister', m: 'ledMatrix' },
    'uno:2-s:data uno:2-m:din uno:3-s:clock uno:5-m:clk',
  );
  expect(runProgram(writeSketch('shiftOut(2, 5, MSBFIRST, 1);'), { schematic }).codes).not.toContain(
    'library-mismatch',
  );
});
