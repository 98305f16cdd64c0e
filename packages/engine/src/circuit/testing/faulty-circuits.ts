import type { Schematic } from '../schematic';
import { buildSchematic, type PartSpec } from './build-schematic';
import { BLINK, BREADBOARD, LED, LED_PAIR, PLUGGED_LED, POWER } from './circuit-fragments';

export interface FaultCase {
  schematic: Schematic;
  /** `code/messageKey` of each diagnostic, without the namespace. */
  expected: string[];
  /** The label key of the first diagnostic's fix. */
  expectedFix?: string;
}

function defineFault(
  expected: string,
  expectedFix: string | undefined,
  parts: Record<string, PartSpec>,
  wiring: string,
): FaultCase {
  return { schematic: buildSchematic(parts, wiring), expected: expected.split(' '), expectedFix };
}

const NO_RESISTOR = 'led-no-resistor/noResistor.missing';
const OVERCURRENT = 'led-overcurrent/overcurrent.led';
const REVERSED = 'led-reversed/reversed.led';
const DIRECT_LED = 'uno:13-d:anode d:cathode-uno:GND1';

export const FAULTY_CIRCUITS: Record<string, FaultCase> = {
  '5 V wired to 3.3 V': defineFault('short-circuit/short.direct', 'removeWire', {}, 'uno:VIN-uno:3V3'),
  'ground wired to a + rail': defineFault(
    'short-circuit/short.direct',
    'moveWire',
    { b: BREADBOARD },
    'uno:5V-b:tp1 uno:GND1-b:tp9',
  ),
  'both supplies in one strip': defineFault(
    'short-circuit/short.direct',
    undefined,
    { b: BREADBOARD },
    'uno:5V-b:a1 uno:GND1-b:b1',
  ),
  'supplies on joined button legs': defineFault(
    'short-circuit/short.joinedLegs',
    'moveWire',
    { s: 'pushButton' },
    'uno:5V-s:1a s:1b-uno:GND1',
  ),
  '9 Ω across the supply': defineFault(
    'short-circuit/short.lowResistance',
    'raiseResistance',
    { r: 9 },
    'uno:5V-r:1 r:2-uno:GND1',
  ),
  'two 15 Ω in parallel': defineFault(
    'short-circuit/short.lowResistance',
    undefined,
    { r: 15, q: 15 },
    'uno:5V-r:1 r:2-uno:GND1 r:1-q:1 r:2-q:2',
  ),
  'sensor output wired to ground': defineFault(
    'short-circuit/short.direct',
    'removeWire',
    { s: 'lightSensor' },
    `${POWER} s:out-uno:GND1`,
  ),
  'LED from a pin to ground': defineFault(NO_RESISTOR, 'insertResistor', { d: 'led' }, DIRECT_LED),
  'LED between two pins': defineFault(NO_RESISTOR, 'insertResistor', { d: 'led' }, 'uno:2-d:anode d:cathode-uno:3'),
  'LED behind a button': defineFault(
    NO_RESISTOR,
    'insertResistor',
    { d: 'led', s: 'pushButton' },
    'uno:5V-s:1a s:2a-d:anode d:cathode-uno:GND1',
  ),
  'plugged LED with no resistor': defineFault(
    NO_RESISTOR,
    'insertResistor',
    { b: BREADBOARD, d: PLUGGED_LED },
    'uno:13-b:e6 b:e5-uno:GND1',
  ),
  'plugged LED wired at its legs': defineFault(
    NO_RESISTOR,
    'insertResistor',
    { b: BREADBOARD, d: PLUGGED_LED },
    DIRECT_LED,
  ),
  'LED across the rails': defineFault(
    NO_RESISTOR,
    'insertResistor',
    { b: BREADBOARD, d: ['led', { x: 1000, y: 0, rotation: 270 }] },
    'uno:5V-b:tp9 b:tn9-uno:GND1',
  ),
  'series LEDs with no resistor': defineFault(
    `${NO_RESISTOR} ${NO_RESISTOR}`,
    'insertResistor',
    { d: 'led', e: 'led' },
    'uno:2-d:anode d:cathode-e:anode e:cathode-uno:GND1',
  ),
  'second LED wired before the resistor': defineFault(
    NO_RESISTOR,
    'moveWire',
    LED_PAIR,
    `${BLINK} r:1-e:anode e:cathode-uno:GND2`,
  ),
  'resistor in parallel with the LED': defineFault(
    'led-no-resistor/noResistor.parallel',
    'relocateResistor',
    LED,
    `${DIRECT_LED} r:1-d:anode r:2-d:cathode`,
  ),
  'resistor with both legs in one strip': defineFault(
    'led-no-resistor/noResistor.bypassed',
    'relocateResistor',
    { b: BREADBOARD, d: 'led', r: ['resistor', { x: 1010, y: 40, rotation: 90 }] },
    'uno:13-b:b1 b:c1-d:anode d:cathode-uno:GND1',
  ),
  'reversed LED with no resistor': defineFault(
    'led-no-resistor/noResistor.reversed',
    'reverseAndInsertResistor',
    { b: BREADBOARD, d: PLUGGED_LED },
    'uno:13-b:e5 b:e6-uno:GND1',
  ),
  '149 Ω': defineFault(OVERCURRENT, 'raiseResistance', { ...LED, r: 149 }, BLINK),
  'sinking through 100 Ω': defineFault(
    OVERCURRENT,
    'raiseResistance',
    { ...LED, r: 100 },
    'uno:5V-r:1 r:2-d:anode d:cathode-uno:4',
  ),
  '1 Ω, which is not a short': defineFault(
    OVERCURRENT,
    'raiseResistance',
    { ...LED, r: 1 },
    'uno:5V-r:1 r:2-d:anode d:cathode-uno:GND1',
  ),
  'two 220 Ω in parallel': defineFault(OVERCURRENT, 'insertResistor', { ...LED, q: 220 }, `${BLINK} q:1-r:1 q:2-r:2`),
  'reversed sinking LED': defineFault(REVERSED, 'reversePart', LED, 'uno:5V-r:1 r:2-d:cathode d:anode-uno:4'),
  'reversed plugged LED': defineFault(
    REVERSED,
    'reversePart',
    { b: BREADBOARD, d: PLUGGED_LED, r: 220 },
    'uno:13-r:1 r:2-b:e5 b:e6-uno:GND1',
  ),
  'reversed LED beside a plugged resistor': defineFault(
    REVERSED,
    'reversePart',
    { b: BREADBOARD, d: PLUGGED_LED, r: ['resistor', { x: 1050, y: 60 }] },
    'uno:13-b:e9 b:e6-uno:GND1',
  ),
  'reversed LED that a pin measures': defineFault(
    REVERSED,
    'reversePart',
    LED,
    'uno:13-r:1 r:2-d:cathode d:anode-uno:GND1 uno:A0-d:cathode',
  ),
  'one reversed LED of a series pair': defineFault(
    REVERSED,
    'reversePart',
    LED_PAIR,
    'uno:2-r:1 r:2-d:anode d:cathode-e:cathode e:anode-uno:GND1',
  ),
  'reversed series pair': defineFault(
    `${REVERSED} ${REVERSED}`,
    'reverseParts',
    LED_PAIR,
    'uno:2-r:1 r:2-d:cathode d:anode-e:cathode e:anode-uno:GND1',
  ),
  'reversed LED in a bridge': defineFault(
    REVERSED,
    'reversePart',
    { d: 'led', r: 220, q: 4700, s: 4700, t: 220 },
    'uno:5V-r:1 r:2-q:1 q:2-uno:GND1 uno:5V-s:1 s:2-t:1 t:2-uno:GND1 r:2-d:cathode s:2-d:anode',
  ),
  'missing ground wire': defineFault('open-circuit/open.looseEnd', 'addWire', LED, 'uno:13-r:1 r:2-d:anode'),
  'both ends on ground': defineFault(
    'open-circuit/open.noLoop',
    'moveWire',
    LED,
    'uno:GND2-r:1 r:2-d:anode d:cathode-uno:GND1',
  ),
  'dead-end resistor on a closed path': defineFault(
    'open-circuit/open.looseEnd',
    'addWire',
    { ...LED, q: 220 },
    `${BLINK} r:2-q:1`,
  ),
  'potentiometer with only its wiper wired': defineFault(
    'open-circuit/open.looseEnd',
    undefined,
    { p: 'potentiometer' },
    'p:wiper-uno:A0',
  ),
  'unbridged centre gap': defineFault(
    'open-circuit/open.centerGap',
    'addWire',
    { ...LED, b: BREADBOARD },
    'uno:13-b:a5 b:j5-r:1 r:2-d:anode d:cathode-uno:GND1',
  ),
  'unbridged centre gap between two parts': defineFault(
    'open-circuit/open.centerGap',
    'addWire',
    { ...LED, b: BREADBOARD },
    'uno:13-r:1 r:2-b:j5 b:a5-d:anode d:cathode-uno:GND1',
  ),
  'ground on the other rail': defineFault(
    'open-circuit/open.rail',
    'addWire',
    { ...LED, b: BREADBOARD },
    'uno:13-r:1 r:2-d:anode d:cathode-b:tn3 b:bn1-uno:GND1',
  ),
  'button wired across its joined legs': defineFault(
    'open-circuit/open.joinedLegs',
    'moveWire',
    { s: 'pushButton' },
    'uno:2-s:1a s:1b-uno:GND1',
  ),
  'plugged button wired across its joined legs': defineFault(
    'open-circuit/open.joinedLegs',
    'swapWires',
    { b: BREADBOARD, s: ['pushButton', { x: 1050, y: 80 }] },
    'uno:2-b:a5 b:j5-uno:GND1',
  ),
  'signal wire that ends in an empty strip': defineFault(
    'open-circuit/open.signal',
    'moveWire',
    { b: BREADBOARD, s: 'servo' },
    `${POWER} s:signal-b:a1 b:a2-uno:9`,
  ),
  'servo with no signal wire': defineFault('open-circuit/open.signalUnwired', undefined, { s: 'servo' }, POWER),
  'sensor with no output wire': defineFault('open-circuit/open.signalUnwired', undefined, { s: 'lightSensor' }, POWER),
  'distance sensor with no echo wire': defineFault(
    'open-circuit/open.signalUnwired',
    undefined,
    { s: 'ultrasonicSensor' },
    `${POWER} s:trig-uno:7`,
  ),
  'LED with both legs in one strip': defineFault(
    'part-bypassed/bypassed.sameStrip',
    undefined,
    { b: BREADBOARD, r: 220, d: ['led', { x: 1050, y: 50, rotation: 90 }] },
    'uno:13-r:1 r:2-b:a5 b:e5-uno:GND1',
  ),
  'wire across an LED': defineFault('part-bypassed/bypassed.wire', 'removeWire', LED, `${BLINK} d:anode-d:cathode`),
  'servo with only its signal': defineFault(
    'part-unpowered/unpowered.both',
    'connectPower',
    { s: 'servo' },
    'uno:9-s:signal',
  ),
  'sensor without ground': defineFault(
    'part-unpowered/unpowered.ground',
    'addWire',
    { s: 'lightSensor' },
    'uno:5V-s:vcc uno:A0-s:out',
  ),
  'plugged sensor without supply': defineFault(
    'part-unpowered/unpowered.supply',
    'addWire',
    { b: BREADBOARD, s: ['temperatureSensor', { x: 1050, y: 0 }] },
    'uno:5V-b:bp1 uno:A0-b:e6 uno:GND1-b:e7',
  ),
  'sensor on unwired rails': defineFault(
    'part-unpowered/unpowered.rail',
    'connectPower',
    { b: BREADBOARD, s: 'lightSensor' },
    's:vcc-b:tp5 s:gnd-b:tn5 uno:A0-s:out',
  ),
  'swapped output and ground wires': defineFault(
    'part-unpowered/unpowered.ground',
    'swapWires',
    { s: 'lightSensor' },
    'uno:5V-s:vcc uno:GND1-s:out uno:A0-s:gnd',
  ),
  '8 Ω potentiometer across the supply': defineFault(
    'short-circuit/short.potentiometer',
    undefined,
    { p: ['potentiometer', { resistanceOhms: 8 }] },
    'uno:5V-p:1 p:2-uno:GND1',
  ),
  'swapped power wires': defineFault(
    'part-unpowered/unpowered.swapped',
    'swapPower',
    { s: 'temperatureSensor' },
    'uno:5V-s:gnd uno:GND1-s:vcc uno:A0-s:out',
  ),
  'servo powered through 10 kΩ': defineFault(
    'part-unpowered/unpowered.lowVoltage',
    undefined,
    { s: 'servo', r: 10_000 },
    'uno:5V-r:1 r:2-s:vcc s:gnd-uno:GND1',
  ),
  'second board': defineFault(
    'multiple-boards/board.multiple',
    undefined,
    { ...LED, uno2: 'uno' },
    'uno2:5V-r:1 r:2-d:anode d:cathode-uno2:GND1',
  ),
};
