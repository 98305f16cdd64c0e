import { expect, it } from 'vitest';
import { listDefaultRequests, proposeParts } from '.';
import { DEVICES } from '../libraries/testing/device-sketches';
import { compileCircuitProgram, createInputSweep } from '../simulation';
import { buildLedCircuit, runProgram, writeSketch } from '../simulation/testing/run-sketch';
import { runTask } from '../task';
import { addConnectedParts, addPlacedPart } from '../wiring';

const EMPTY_SCHEMATIC = { components: [], wires: [] };

function listProposals(program, schematic = EMPTY_SCHEMATIC) {
  const compilation = runTask(compileCircuitProgram(program));
  expect(compilation.diagnostics).toEqual([]);
  return runTask(proposeParts({ ...schematic, program }, compilation));
}

const buildProposals = (proposals) => addConnectedParts(EMPTY_SCHEMATIC, listDefaultRequests(proposals)).schematic;
const summarizeProposals = (proposals) =>
  proposals.map(
    ({ choices, pinNames, guessBasis }) =>
      `${choices[0].map(({ type }) => type).join('+')}${guessBasis ? '?' : ''} ${pinNames}`,
  );
const setOutputs = (first, last) => `for (int pin = ${first}; pin <= ${last}; pin++) pinMode(pin, OUTPUT);`;

it.each([
  [
    'the built-in LED and a random seed',
    '',
    'pinMode(LED_BUILTIN, OUTPUT); randomSeed(analogRead(0));',
    'digitalWrite(LED_BUILTIN, 1);',
    [],
  ],
  [
    'unnamed pins',
    '',
    'pinMode(7, OUTPUT);',
    'digitalWrite(7, digitalRead(2) && analogRead(1));',
    ['led? 7', 'pushButton? 2', 'potentiometer? A1'],
  ],
  [
    'macros, comments and a branch that does not run',
    '#define LDR_PIN 0\nconst int first = 4, second = 8; \nint sensor = 2; // PIR output',
    'pinMode(first, OUTPUT);',
    'if (analogRead(LDR_PIN) > 2000 && digitalRead(sensor)) tone(second, 440);',
    ['photoresistor A0', 'buzzer 8', 'motionSensor 2'],
  ],
  [
    'sensors that only other words hint at',
    '// In Celsius',
    '',
    'int light = analogRead(A0), value = analogRead(A1);',
    ['photoresistor A0', 'temperatureSensor? A1'],
  ],
  [
    'an array',
    'byte leds[] = {3, 4};',
    setOutputs(3, 4),
    'digitalWrite(leds[millis() / 60000 % 2], HIGH);',
    ['led 3', 'led 4'],
  ],
  [
    'pins in parameters',
    'long measure(int a, int b) {\ndigitalWrite(a, HIGH); delayMicroseconds(10); digitalWrite(a, LOW);\nreturn pulseIn(b, HIGH); } // distance',
    'pinMode(9, OUTPUT);',
    'measure(9, 10);',
    ['ultrasonicSensor 9,10'],
  ],
  [
    'a servo named as a motor, and a software port',
    '#include <Servo.h>\n#include <SoftwareSerial.h>\nSoftwareSerial bt(2, 3);\nServo a, b; int motor1 = 9, motor2 = 10;',
    'bt.begin(9600); a.attach(motor1); b.attach(motor2);',
    '',
    ['bluetoothModule 2,3', 'servo 9', 'servo 10'],
  ],
  [
    'three colours',
    'int bluePin = 9, greenPin = 10, redPin = 11;',
    '',
    'analogWrite(redPin, 9); analogWrite(greenPin, 9); analogWrite(bluePin, 9);',
    ['rgbLed? 11,10,9'],
  ],
  [
    'segments',
    'int segmentPins[] = {8, 7, 6, 5, 4, 3, 2};',
    setOutputs(2, 8),
    'for (int i = 0; i < 7; i++) digitalWrite(segmentPins[i], HIGH);',
    ['sevenSegment 8,7,6,5,4,3,2'],
  ],
  [
    'a bridge',
    'int enA = 9, in1 = 8, in2 = 7; // L298N',
    setOutputs(7, 9),
    'analogWrite(enA, 200); digitalWrite(in1, HIGH); digitalWrite(in2, LOW);',
    ['dcMotor+motorDriver 8,7,9'],
  ],
  [
    'a shift register',
    'int latchPin = 4;',
    setOutputs(2, 4),
    'digitalWrite(latchPin, LOW); shiftOut(2, 3, MSBFIRST, 255); digitalWrite(latchPin, HIGH);',
    ['shiftRegister 2,3,4'],
  ],
  [
    'a joystick without a pull-up',
    'int VRx = A0, VRy = A1, SW = 2;',
    '',
    'analogRead(VRx); analogRead(VRy); digitalRead(SW);',
    ['joystick A0,A1,2'],
  ],
  [
    'a display that starts only once the clock answers',
    '#include <RTClib.h>\n#include <LiquidCrystal_I2C.h>\nRTC_DS1307 rtc; LiquidCrystal_I2C lcd(0x3F, 20, 4);',
    'if (!rtc.begin()) for (;;) {}\nlcd.init();',
    '',
    ['realTimeClock A4,A5', 'i2cLcd A4,A5'],
  ],
  [
    'a display that starts only after two other I2C parts acknowledge',
    '#include <RTClib.h>\n#include <LiquidCrystal_I2C.h>\nRTC_DS1307 rtc; LiquidCrystal_I2C lcd(0x3F, 20, 4);',
    'if (!rtc.begin()) for (;;) {}\nWire.beginTransmission(0x3C); Wire.write(0); if (Wire.endTransmission()) for (;;) {}\nlcd.init();',
    '',
    ['realTimeClock A4,A5', 'oledDisplay A4,A5', 'i2cLcd A4,A5'],
  ],
  [
    'an LCD with RW',
    '#include <LiquidCrystal.h>\nLiquidCrystal lcd(8, 7, 6, 5, 4, 3, 2);',
    'lcd.begin(16, 2);',
    '',
    ['characterLcd 8,7,6,5,4,3,2'],
  ],
  ['an output that is only read', '', 'pinMode(4, OUTPUT);', 'digitalRead(4);', ['led? 4']],
  [
    'a distance sensor on one pin',
    'int pingPin = 7;',
    '',
    'pinMode(pingPin, OUTPUT); digitalWrite(pingPin, HIGH); delay(1); digitalWrite(pingPin, LOW); pinMode(pingPin, INPUT); delay(100 / pulseIn(pingPin, HIGH));',
    ['ultrasonicSensor 7'],
  ],
  ['a keypad', DEVICES.keypad[1], '', 'device.getKey();', ['keypad 9,8,7,6,5,4,3,2']],
  [
    'a long strip',
    '#include <Adafruit_NeoPixel.h>\nAdafruit_NeoPixel strip(144, 6);',
    'strip.begin();',
    '',
    ['pixelStrip 6'],
  ],
])('builds a circuit without warnings for %s', (_, globals, setup, loop, expectedSummaries) => {
  const program = writeSketch(setup, `${loop} delay(100);`, globals);
  const proposals = listProposals(program);
  expect(summarizeProposals(proposals)).toEqual(expectedSummaries);
  const schematic = buildProposals(proposals);
  const { frame } = runProgram(program, { schematic, events: createInputSweep(schematic), durationMs: 1500 });
  expect(frame.diagnostics.filter(({ severity }) => severity !== 'info')).toEqual([]);
});

it.each([
  ['INPUT_PULLUP', 'if (digitalRead(2) == LOW)'],
  ['INPUT', 'if (digitalRead(2))'],
  ['INPUT', 'if (!digitalRead(2))'],
  ['INPUT', 'int state = digitalRead(2); if (state == HIGH)'],
  ['INPUT', 'int state = digitalRead(2); if (state == 0)'],
])('wires a button so that with %s, "%s" means pressed', (mode, condition) => {
  const program = writeSketch(
    `Serial.begin(9600); pinMode(2, ${mode});`,
    `${condition} Serial.println(millis() / 100); delay(100);`,
  );
  const schematic = buildProposals(listProposals(program));
  const componentId = schematic.components.find(({ type }) => type === 'pushButton').id;
  const { lines, codes } = runProgram(program, {
    schematic,
    events: [{ atMs: 250, componentId, value: 1 }],
    durationMs: 350,
  });
  expect([lines, codes]).toEqual([['3'], []]);
});

it('skips a wired pin, and refers to the declaration of another in its file', () => {
  const program = {
    ...writeSketch(setOutputs(5, 6), 'digitalWrite(redLed, HIGH); digitalWrite(greenLed, HIGH);', '#include "pins.h"'),
    files: [{ name: 'pins.h', text: '// Pins\r\nconst int redLed = 5, greenLed = 6;\r\n' }],
  };
  const proposals = listProposals(program, buildLedCircuit(5));
  expect(proposals).toMatchObject([{ reference: { file: 'pins.h', line: 2, code: 'greenLed = 6' } }]);
  expect(proposals[0].choices.slice(0, 2)).toMatchObject([
    [{ type: 'led', props: { color: 'green' } }],
    [{ type: 'buzzer' }],
  ]);
});

it.each([
  ['pinMode(9, OUTPUT);', 'digitalWrite(9, HIGH);'],
  ['', 'digitalRead(2);'],
  ['pinMode(2, INPUT_PULLUP);', 'digitalRead(2);'],
  ['', 'analogRead(A0);'],
])('offers only parts that work with %s %s', (setup, loop) => {
  const program = writeSketch(setup, `${loop} delay(50);`);
  const [{ choices }] = listProposals(program);
  expect(choices.length).toBeGreaterThan(3);
  for (const choice of choices) {
    const { schematic } = addConnectedParts(EMPTY_SCHEMATIC, choice);
    expect(runProgram(program, { schematic, events: createInputSweep(schematic) }).codes, choice[0].type).toEqual([]);
  }
});

it('wires the unconnected parts of the circuit instead of adding others', () => {
  const program = writeSketch(
    `arm.attach(9); ${setOutputs(5, 6)}`,
    'digitalWrite(redLed, HIGH); digitalWrite(greenLed, HIGH); delay(9);',
    '#include <Servo.h>\nServo arm; const int redLed = 5, greenLed = 6;',
  );
  const unwired = [['uno'], ['led', { color: 'blue' }], ['led', { color: 'red' }], ['servo'], ['resistor']].reduce(
    (circuit, [type, props]) => addPlacedPart(circuit, type, props).schematic,
    EMPTY_SCHEMATIC,
  );
  const { schematic } = addConnectedParts(unwired, listDefaultRequests(listProposals(program, unwired)));
  expect(schematic.components.map(({ type, props }) => props.color ?? type).join(' ')).toBe(
    'uno green red servo resistor resistor',
  );
  expect(runProgram(program, { schematic }).codes).toEqual([]);
});
