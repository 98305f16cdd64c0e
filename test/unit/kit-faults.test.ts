import { translateMessage } from '@blinkbench/cli/messages';
import { checkCircuit } from '@blinkbench/engine/circuit';
import { describeDiagnostic } from '@blinkbench/engine/diagnostics';
import { runTask } from '@blinkbench/engine/grading';
import { findProblemFixes } from '@blinkbench/engine/simulation';
import { expect, it } from 'vitest';
import { buildSchematic } from '../../packages/engine/src/circuit/testing';
import { writeSketch } from '../../packages/engine/src/simulation/testing/run-sketch';
import { collectDiagnostics } from './collect-diagnostics';

const FAN = { m: 'dcMotor', q: 'npnTransistor' };
const FAN_WIRING = 'm:2-q:collector q:emitter-uno:GND1';
const BASE_WIRING = 'uno:9-r:1 r:2-q:base';
const DIODE_WIRING = 'd:cathode-m:1 d:anode-m:2';
const RGB_RESISTORS = { r1: 220, r2: 220, r3: 220 };
const RGB_WIRING = 'uno:9-r1:1 r1:2-p:red uno:10-r2:1 r2:2-p:green uno:11-r3:1 r3:2-p:blue';
const SEGMENT_PINS = [2, 3, 4, 5, 6, 7, 8];
const SEGMENT_RESISTORS = Object.fromEntries(SEGMENT_PINS.map((pin) => [`r${pin}`, 470]));
const wireSegments = (wireSegment) => SEGMENT_PINS.map((pin, index) => wireSegment(pin, 'abcdefg'[index])).join(' ');
const SEGMENT_WIRING = wireSegments((pin, segment) => `uno:${pin}-r${pin}:1 r${pin}:2-p:${segment}`);
const DIRECT_SEGMENT_WIRING = wireSegments((pin, segment) => `uno:${pin}-p:${segment}`);
const POWER_WIRING = 'uno:5V-p:vcc uno:GND1-p:gnd';
const LCD_WIRING = 'uno:5V-p:vdd uno:GND1-p:vss uno:12-p:rs uno:11-p:e uno:5-p:d4 uno:4-p:d5 uno:3-p:d6 uno:2-p:d7';
const LCD_PINS = [2, 3, 4, 5, 11, 12];
const REGISTER = { p: 'shiftRegister', r: 220, d: 'led' };
const REGISTER_WIRING = `${POWER_WIRING} uno:9-p:data uno:10-p:clock uno:11-p:latch p:q0-r:1 r:2-d:anode d:cathode-uno:GND2`;
const BRIDGE = { p: 'motorDriver', m: 'dcMotor' };
const BRIDGE_WIRING =
  'uno:5V-p:vcc uno:5V-p:motorSupply uno:GND1-p:gnd1 uno:9-p:in1 uno:10-p:in2 p:out1-m:1 p:out2-m:2';

/** The sketch sets `pins` HIGH. `fix` is the label of the one certain fix, or those of two equally likely ones. */
const FAULTS = [
  {
    name: 'a motor on an I/O pin',
    parts: { m: 'dcMotor' },
    wiring: 'uno:9-m:1 m:2-uno:GND1',
    code: 'pin-overcurrent',
    text: 'A motor needs about 200 mA, and pin 9 can give 40 mA',
    fix: 'Add a transistor, a resistor and a diode',
  },
  {
    name: 'a motor between two I/O pins',
    parts: { m: 'dcMotor' },
    wiring: 'uno:9-m:1 m:2-uno:10',
    setup: 'pinMode(10, OUTPUT);',
    code: 'pin-overcurrent',
    text: 'A motor needs about 200 mA',
    fix: 'Add a motor driver',
  },
  {
    name: 'a motor that shares its I/O pin with an LED',
    parts: { m: 'dcMotor', r: 220, l: 'led' },
    wiring: 'uno:9-m:1 m:2-uno:GND1 m:1-r:1 r:2-l:anode l:cathode-uno:GND2',
    code: 'pin-overcurrent',
    text: 'A motor needs about 200 mA',
  },
  {
    name: 'no flyback diode',
    parts: { ...FAN, r: 1000 },
    wiring: `uno:5V-m:1 ${FAN_WIRING} ${BASE_WIRING}`,
    code: 'flyback-missing',
    text: 'voltage spike',
    fix: 'Add a diode across the motor',
  },
  {
    name: 'no common ground',
    parts: { ...FAN, r: 1000, d: 'diode', b: 'battery' },
    wiring: `b:positive-m:1 m:2-q:collector q:emitter-b:negative ${BASE_WIRING} ${DIODE_WIRING}`,
    code: 'open-circuit',
    text: "don't share a ground",
    fix: 'Add a wire from GND',
  },
  {
    name: 'no base resistor',
    parts: { ...FAN, d: 'diode' },
    wiring: `uno:5V-m:1 uno:9-q:base ${FAN_WIRING} ${DIODE_WIRING}`,
    code: 'pin-overcurrent',
    text: "A transistor's base",
    fix: 'Add a 1 kΩ resistor',
  },
  {
    name: 'a reversed series diode',
    parts: { d: 'diode', r: 220, l: 'led' },
    wiring: 'uno:9-d:cathode d:anode-r:1 r:2-l:anode l:cathode-uno:GND1',
    code: 'part-reversed',
    text: 'the diode is wired backwards',
    fix: 'Turn the diode around',
  },
  {
    name: 'a reversed flyback diode',
    parts: { ...FAN, r: 1000, d: 'diode' },
    wiring: `uno:5V-m:1 d:anode-m:1 d:cathode-m:2 ${FAN_WIRING} ${BASE_WIRING}`,
    code: 'part-reversed',
    text: 'The diode across the motor is backwards',
    fix: 'Turn the diode around',
  },
  {
    name: 'a reversed electrolytic capacitor',
    parts: { c: 'capacitor', r: 1000 },
    wiring: 'uno:9-r:1 r:2-c:negative c:positive-uno:GND1',
    code: 'part-reversed',
    text: 'The capacitor is backwards',
    fix: 'Turn the capacitor around',
  },
  {
    name: 'a reversed capacitor across the supply',
    parts: { c: 'capacitor' },
    wiring: 'uno:5V-c:negative c:positive-uno:GND1',
    pins: [],
    code: 'part-reversed',
    text: 'The capacitor is backwards',
    fix: 'Turn the capacitor around',
  },
  {
    name: 'an LED against a floating battery',
    parts: { b: 'battery', r: 470, l: 'led' },
    wiring: 'b:negative-r:1 r:2-l:anode l:cathode-b:positive',
    pins: [],
    code: 'led-reversed',
    text: 'The battery and the LED face opposite ways',
    fix: ['Turn the LED around', 'Turn the battery around'],
  },
  {
    name: '9 V on the 5V pin',
    parts: { b: 'battery' },
    wiring: 'b:positive-uno:5V b:negative-uno:GND1',
    pins: [],
    code: 'short-circuit',
    text: 'A battery goes to VIN',
    fix: 'Move the wire from 5V to VIN',
  },
  {
    name: '9 V on an I/O pin',
    parts: { b: 'battery' },
    wiring: 'b:positive-uno:A0 b:negative-uno:GND1',
    pins: [],
    code: 'overvoltage',
    text: 'Pin A0 gets 9 V',
    fix: 'Move the wire from pin A0 to VIN',
  },
  {
    name: '9 V on the supply of a module',
    parts: { b: 'battery', p: 'i2cLcd' },
    wiring: 'b:positive-p:vcc b:negative-uno:GND1 uno:GND2-p:gnd uno:A4-p:sda uno:A5-p:scl',
    pins: [],
    code: 'overvoltage',
    text: 'gets 9 V, and it can take 6 V',
    fix: 'Use 5V, and move the battery to VIN',
  },
  ...[
    ['3V3', 'short-circuit', 'A battery goes to VIN'],
    ['AREF', 'overvoltage', 'Pin AREF gets 9 V'],
    ['RESET', 'overvoltage', 'Pin RESET gets 9 V'],
  ].map(([pinName, code, text]) => ({
    name: `9 V on ${pinName}`,
    parts: { b: 'battery' },
    wiring: `b:positive-uno:${pinName} b:negative-uno:GND1`,
    pins: [],
    code,
    text,
    fix: `Move the wire from ${pinName} to VIN`,
  })),
  ...[
    ['cathode', '==', 'picks each digit with HIGH', 'Use the common anode kind'],
    ['anode', '!=', 'picks each digit with LOW', 'Use the common cathode kind'],
  ].map(([common, operator, text, fix]) => ({
    name: `four digits with a common ${common} that are scanned as the other kind`,
    parts: { p: ['fourDigitDisplay', { common }], ...SEGMENT_RESISTORS },
    wiring: `${SEGMENT_WIRING} uno:9-p:d1 uno:10-p:d2 uno:11-p:d3 uno:12-p:d4`,
    pins: [],
    setup: `for (int pin = 2; pin <= 12; pin++) { pinMode(pin, OUTPUT); digitalWrite(pin, pin % 2); }
      for (int step = 0; ; step++, delay(2))
        for (int digit = 0; digit < 4; digit++) digitalWrite(9 + digit, digit ${operator} step % 4);`,
    code: 'led-reversed',
    text,
    fix,
  })),
  ...[
    ['cathode', '5V', ['Move the wire from 5V to GND']],
    ['anode', 'GND1', ['Move the wire from GND to 5V', 'Use the common cathode kind']],
  ].flatMap(([common, pinName, fix]) =>
    [
      {
        name: `an RGB LED with its common ${common} on ${pinName}`,
        parts: { p: ['rgbLed', { common }], ...RGB_RESISTORS },
        wiring: `${RGB_WIRING} p:common-uno:${pinName}`,
        pins: [9, 10, 11],
      },
      {
        name: `a digit with its common ${common} on ${pinName}`,
        parts: { p: ['sevenSegment', { common }], ...SEGMENT_RESISTORS },
        wiring: `${SEGMENT_WIRING} p:common1-uno:${pinName}`,
        pins: SEGMENT_PINS,
      },
    ].map((fault) => ({ ...fault, code: 'led-reversed', text: `With a common ${common}`, fix })),
  ),
  {
    name: 'an RGB LED with no resistors',
    parts: { p: 'rgbLed' },
    wiring: 'uno:9-p:red uno:10-p:green uno:11-p:blue p:common-uno:GND1',
    pins: [9, 10, 11],
    code: 'led-no-resistor',
    text: 'would burn out',
    fix: 'Add 3 resistors of 220 Ω',
  },
  {
    name: 'a digit with no resistors',
    parts: { p: 'sevenSegment' },
    wiring: `${DIRECT_SEGMENT_WIRING} p:common1-uno:GND1`,
    pins: SEGMENT_PINS,
    code: 'led-no-resistor',
    text: 'would burn out',
    fix: 'Add 7 resistors of 220 Ω',
  },
  {
    name: 'a four-digit display with no resistors',
    parts: { p: 'fourDigitDisplay' },
    wiring: `${DIRECT_SEGMENT_WIRING} uno:9-p:d1 uno:10-p:d2 uno:11-p:d3 uno:12-p:d4`,
    pins: [...SEGMENT_PINS, 9, 10, 11, 12],
    code: 'led-no-resistor',
    text: 'would burn out',
    fix: 'Add 7 resistors of 680 Ω',
  },
  {
    name: 'an open LCD contrast pin',
    parts: { p: 'characterLcd' },
    wiring: `${LCD_WIRING} uno:GND2-p:rw`,
    pins: LCD_PINS,
    code: 'open-circuit',
    text: "V0 pin isn't connected",
    fix: 'Add a wire from GND',
  },
  {
    name: 'an open LCD RW pin',
    parts: { p: 'characterLcd' },
    wiring: `${LCD_WIRING} uno:GND2-p:v0`,
    pins: LCD_PINS,
    code: 'open-circuit',
    text: "RW pin isn't connected",
    fix: 'Add a wire from GND',
  },
  ...['i2cLcd', 'oledDisplay', 'realTimeClock'].map((type) => ({
    name: `SDA and SCL swapped on ${type}`,
    parts: { p: type },
    wiring: `${POWER_WIRING} uno:A5-p:sda uno:SDA-p:scl`,
    pins: [],
    code: 'i2c-wiring',
    text: 'SDA and SCL are swapped',
    fix: 'Swap the wires',
  })),
  {
    name: 'an open 74HC595 clear pin',
    parts: REGISTER,
    wiring: `${REGISTER_WIRING} uno:GND3-p:outputEnable`,
    pins: [9, 10, 11],
    code: 'open-circuit',
    text: "CLEAR pin isn't connected",
    fix: 'Add a wire from 5V',
  },
  {
    name: 'an open 74HC595 enable pin',
    parts: REGISTER,
    wiring: `${REGISTER_WIRING} uno:5V-p:clear`,
    pins: [9, 10, 11],
    code: 'open-circuit',
    text: "OE pin isn't connected",
    fix: 'Add a wire from GND',
  },
  {
    name: 'a 74HC595 with clock and latch swapped',
    parts: REGISTER,
    wiring: `${REGISTER_WIRING} uno:5V-p:clear uno:GND3-p:outputEnable`,
    pins: [10],
    setup: 'pinMode(9, OUTPUT); pinMode(11, OUTPUT); shiftOut(9, 11, MSBFIRST, 1);',
    code: 'library-mismatch',
    text: 'says CLOCK is pin 11, but CLOCK is wired to pin 10',
    fix: 'Move the wires to match the code',
  },
  {
    name: 'a stepper at 60 rpm',
    parts: { p: 'stepperMotor' },
    wiring: `${POWER_WIRING} uno:8-p:in1 uno:9-p:in2 uno:10-p:in3 uno:11-p:in4`,
    pins: [],
    setup: 'DDRB = 15; for (int step = 0; step < 99; step++) { PORTB = 1 << step % 4; delayMicroseconds(488); }',
    code: 'value-out-of-range',
    text: 'would only buzz',
  },
  {
    name: 'an LED with 220 Ω on 9 V',
    parts: { b: 'battery', r: 220, l: 'led' },
    wiring: 'b:positive-r:1 r:2-l:anode l:cathode-b:negative',
    pins: [],
    code: 'led-overcurrent',
    text: '470 Ω suits 9 V',
    fix: 'Change the resistor to 470 Ω',
  },
  {
    name: 'a transistor with no load',
    parts: { q: 'npnTransistor', r: 1000 },
    wiring: `${BASE_WIRING} uno:5V-q:collector q:emitter-uno:GND1`,
    code: 'short-circuit',
    text: 'joins 5V straight to GND',
    fix: 'Add a 220 Ω resistor',
  },
  {
    name: 'an open emitter',
    parts: { ...FAN, r: 1000, d: 'diode' },
    wiring: `uno:5V-m:1 m:2-q:collector ${BASE_WIRING} ${DIODE_WIRING}`,
    code: 'open-circuit',
    text: 'its emitter (E) has no way back to GND',
    fix: 'Add a wire from GND',
  },
  {
    name: 'a segment wire on the next pin',
    parts: { p: 'sevenSegment', ...SEGMENT_RESISTORS },
    wiring: `${SEGMENT_WIRING.replace('p:a', 'p:b')} p:common1-uno:GND1`,
    pins: SEGMENT_PINS,
    code: 'pin-not-connected',
    text: 'Two wires lead to',
  },
  {
    name: 'an H-bridge input on the other channel',
    parts: BRIDGE,
    wiring: `${BRIDGE_WIRING.replace('p:in1', 'p:in4')} uno:5V-p:enable1`,
    pins: [9, 10],
    code: 'pin-not-connected',
    text: "its IN1 pin isn't connected",
    fix: "to the motor driver's IN1 pin",
  },
  {
    name: 'an H-bridge with its enable pin on ground',
    parts: BRIDGE,
    wiring: `${BRIDGE_WIRING} uno:GND2-p:enable1`,
    pins: [9, 10],
    code: 'part-disabled',
    text: 'is wired to GND, so the outputs on that side are switched off',
    fix: 'Move the wire from GND to 5V',
  },
  {
    name: 'an H-bridge that the program never enables',
    parts: BRIDGE,
    wiring: `${BRIDGE_WIRING} uno:5-p:enable1`,
    pins: [9, 10],
    setup: 'pinMode(5, OUTPUT);',
    code: 'part-disabled',
    text: "The program hasn't set pin 5 HIGH",
  },
];

const translate = (message) => translateMessage(message).replace(/\s/g, ' ');

it.each(FAULTS)('explains $name', ({ parts, wiring, pins = [9], setup = '', code, text, fix = [] }) => {
  const writes = pins.map((pin) => `pinMode(${pin}, OUTPUT); digitalWrite(${pin}, HIGH);`);
  const circuit = { ...buildSchematic(parts, wiring), program: writeSketch(setup + writes.join(' '), 'delay(100);') };
  const diagnostics = collectDiagnostics(circuit);
  expect(diagnostics.map(translate)).toEqual([expect.stringContaining(text)]);
  const [diagnostic] = diagnostics;
  expect(diagnostic.code).toBe(code);

  const fixes = runTask(findProblemFixes(circuit, diagnostic));
  expect(fixes.map(({ label }) => translate(label))).toEqual(
    [fix].flat().map((label) => expect.stringContaining(label)),
  );
  for (const { circuit: fixedCircuit, isComplete, location } of fixes) {
    expect(collectDiagnostics(fixedCircuit)).toEqual([]);
    expect(isComplete).toBe(fixes.length === 1);
    expect(Object.values(location).flat()).not.toEqual([]);
  }
  for (const message of [diagnostic, describeDiagnostic(diagnostic), ...fixes.map(({ label }) => label)]) {
    expect(translateMessage(message, 'es')).not.toMatch(/\{\{|\$t\(| the |\w\.[a-z]/);
  }
});

it.each([
  [
    'a bridge rectifier on a battery',
    { b: 'battery', d1: 'diode', d2: 'diode', d3: 'diode', d4: 'diode', r: 1000 },
    `b:positive-d1:anode b:negative-d2:anode d1:cathode-r:1 d2:cathode-r:1 r:2-uno:GND1
     d3:anode-uno:GND2 d4:anode-uno:GND2 d3:cathode-b:positive d4:cathode-b:negative`,
  ],
  [
    'a battery on VIN through a diode',
    { b: 'battery', d: 'diode' },
    'b:positive-d:anode d:cathode-uno:VIN b:negative-uno:GND1',
  ],
  [
    'a ceramic capacitor either way round',
    { c: ['capacitor', { capacitanceMicrofarads: 0.1 }] },
    'uno:5V-c:negative c:positive-uno:GND1',
  ],
  [
    'an LED on an emitter follower',
    { q: 'npnTransistor', r: 220, l: 'led' },
    'uno:9-q:base uno:5V-q:collector q:emitter-r:1 r:2-l:anode l:cathode-uno:GND1',
  ],
  [
    'a Darlington pair',
    { ...FAN, p: 'npnTransistor', r: 10_000, d: 'diode' },
    `uno:9-r:1 r:2-p:base p:emitter-q:base p:collector-m:2 uno:5V-m:1 ${FAN_WIRING} ${DIODE_WIRING}`,
  ],
  [
    'a motor that a relay switches on its own battery',
    { p: 'relayModule', m: 'dcMotor', b: 'battery' },
    `${POWER_WIRING} uno:9-p:in b:positive-p:com p:no-m:1 m:2-b:negative`,
  ],
  [
    'a servo on its own battery',
    { s: 'servo', b: ['battery', { voltageVolts: 6 }] },
    'b:positive-s:vcc b:negative-s:gnd s:gnd-uno:GND1 uno:9-s:signal',
  ],
  ['an H-bridge whose open enable pin reads HIGH', BRIDGE, BRIDGE_WIRING],
  [
    'two modules on one I2C bus',
    { p: 'oledDisplay', c: 'realTimeClock' },
    `${POWER_WIRING} p:vcc-c:vcc p:gnd-c:gnd uno:A4-p:sda uno:A5-p:scl uno:SDA-c:sda uno:SCL-c:scl`,
  ],
  [
    'two chained shift registers',
    { ...REGISTER, n: 'shiftRegister' },
    `${REGISTER_WIRING} p:vcc-p:clear p:gnd-p:outputEnable p:serialOut-n:data p:clock-n:clock p:latch-n:latch
     p:vcc-n:vcc p:gnd-n:gnd n:vcc-n:clear n:gnd-n:outputEnable`,
  ],
])('has no diagnostic for %s', (_name, parts, wiring) => {
  expect(checkCircuit(buildSchematic(parts, wiring)).map(translate)).toEqual([]);
});
