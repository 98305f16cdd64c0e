import type { Schematic } from '../schematic';
import { buildLedMatrix, buildSchematic } from './build-schematic';
import { BLINK, BREADBOARD, LED, LED_PAIR, PLUGGED_LED, POWER } from './circuit-fragments';

export const CORRECT_CIRCUITS: Record<string, Schematic> = {
  'bare board': buildSchematic(),
  'unwired spare parts': buildSchematic({ ...LED, e: 'led', q: 10, m: 'servo', s: 'pushButton', b: BREADBOARD }, BLINK),
  'plugged but unwired LED': buildSchematic({ b: BREADBOARD, d: PLUGGED_LED }),
  'unwired button with two legs in each strip': buildSchematic({
    b: BREADBOARD,
    s: ['pushButton', { x: 1050, y: 40 }],
  }),
  '7 × 7 LED matrix': buildLedMatrix(7),
  'three-pin charlieplexing': buildSchematic(
    { r: 100, s: 100, t: 100, d: 'led', e: 'led', f: 'led', g: 'led', h: 'led', i: 'led' },
    `uno:2-r:1 uno:3-s:1 uno:4-t:1 r:2-d:anode s:2-d:cathode d:anode-e:cathode d:cathode-e:anode
     s:2-f:anode t:2-f:cathode f:anode-g:cathode f:cathode-g:anode
     r:2-h:anode t:2-h:cathode h:anode-i:cathode h:cathode-i:anode`,
  ),
  'anti-parallel LEDs with one resistor': buildSchematic(
    LED_PAIR,
    'uno:2-r:1 r:2-d:anode r:2-e:cathode uno:3-d:cathode uno:3-e:anode',
  ),
  'shared cathode resistor': buildSchematic(
    LED_PAIR,
    'uno:2-d:anode uno:3-e:anode d:cathode-r:1 e:cathode-r:1 r:2-uno:GND1',
  ),
  'shared anode resistor': buildSchematic(
    LED_PAIR,
    'uno:5V-r:1 r:2-d:anode r:2-e:anode d:cathode-uno:2 e:cathode-uno:3',
  ),
  'parallel LEDs that share 30 mA': buildSchematic(
    { ...LED_PAIR, r: 100 },
    `${BLINK} d:anode-e:anode d:cathode-e:cathode`,
  ),
  'series LEDs with 68 Ω': buildSchematic(
    { ...LED_PAIR, r: 68 },
    'uno:2-r:1 r:2-d:anode d:cathode-e:anode e:cathode-uno:GND1',
  ),
  'complementary LEDs on one pin': buildSchematic(
    { ...LED_PAIR, q: 220 },
    `${BLINK} uno:5V-q:1 q:2-e:anode e:cathode-uno:13`,
  ),
  '100 Ω on 3.3 V': buildSchematic({ ...LED, r: 100 }, 'uno:3V3-r:1 r:2-d:anode d:cathode-uno:GND1'),
  'pin measuring the anode': buildSchematic(LED, `${BLINK} uno:A0-d:anode`),
  'pin measuring the cathode': buildSchematic(LED, 'uno:8-d:anode d:cathode-r:1 r:2-uno:GND1 uno:A0-d:cathode'),
  'pin measuring between two resistors': buildSchematic(
    { ...LED, q: 47 },
    'uno:5V-r:1 r:2-q:1 q:2-d:anode d:cathode-uno:GND1 uno:A0-q:1',
  ),
  'pin measuring between series LEDs': buildSchematic(
    LED_PAIR,
    'uno:5V-r:1 r:2-d:anode d:cathode-e:anode e:cathode-uno:GND1 uno:A0-e:anode',
  ),
  'button in series with an LED': buildSchematic(
    { ...LED, s: 'pushButton' },
    'uno:5V-s:1a s:2b-r:1 r:2-d:anode d:cathode-uno:GND1',
  ),
  'button across a protected LED': buildSchematic({ ...LED, s: 'pushButton' }, `${BLINK} s:1a-d:anode s:2a-d:cathode`),
  'button with a pull-down': buildSchematic(
    { r: 10_000, s: 'pushButton' },
    'uno:5V-s:1a s:2a-uno:2 s:2b-r:1 r:2-uno:GND1',
  ),
  'reset button': buildSchematic({ s: 'pushButton' }, 'uno:RESET-s:1a s:2a-uno:GND1'),
  'resistor to AREF': buildSchematic({ r: 4700 }, 'uno:3V3-r:1 r:2-uno:AREF'),
  'rheostat with a free pin': buildSchematic(
    { ...LED, p: 'potentiometer' },
    'uno:5V-p:1 p:wiper-r:1 r:2-d:anode d:cathode-uno:GND1',
  ),
  'rheostat with the wiper tied to an end': buildSchematic(
    { p: 'potentiometer', r: 1000 },
    'uno:5V-p:1 p:wiper-p:2 p:2-r:1 r:2-uno:GND1',
  ),
  'rheostat that is safe at one end': buildSchematic(
    { ...LED, r: 47, p: ['potentiometer', { resistanceOhms: 150 }] },
    'uno:5V-p:1 p:wiper-r:1 r:2-d:anode d:cathode-uno:GND1',
  ),
  'LED in series with a buzzer': buildSchematic(
    { z: 'buzzer', d: 'led' },
    'uno:8-z:positive z:negative-d:anode d:cathode-uno:GND1',
  ),
  'exactly 500 mA': buildSchematic({ r: 10 }, 'uno:5V-r:1 r:2-uno:GND1'),
  'equal supplies joined': buildSchematic({}, 'uno:5V-uno:VIN uno:GND1-uno:GND2'),
  'sensor powered from two pins': buildSchematic({ s: 'temperatureSensor' }, 'uno:A0-s:vcc uno:A1-s:out uno:A2-s:gnd'),
  'sensor on 3.3 V': buildSchematic({ s: 'lightSensor' }, 'uno:3V3-s:vcc uno:A1-s:out uno:GND1-s:gnd'),
  'sensor output driving an LED': buildSchematic(
    { ...LED, s: 'lightSensor' },
    `${POWER} s:out-r:1 r:2-d:anode d:cathode-uno:GND1`,
  ),
  'servo signal through a resistor': buildSchematic({ s: 'servo', r: 220 }, `${POWER} uno:9-r:1 r:2-s:signal`),
  'Bluetooth module with a divider': buildSchematic(
    { s: 'bluetoothModule', r: 1000, q: 2000 },
    `${POWER} s:tx-uno:0 uno:1-r:1 r:2-s:rx s:rx-q:1 q:2-uno:GND1`,
  ),
};
