import { translateMessage } from '@blinkbench/cli/messages';
import { expect, it } from 'vitest';
import { buildNetlist, describeBoardPins, listConnectedPins } from '.';
import { buildSchematic } from './testing';

const SCHEMATIC = buildSchematic(
  {
    b: 'breadboard',
    r: 220,
    d: 'led',
    q: 4700,
    e: ['led', { color: 'green' }],
    s: 'pushButton',
    t: 10_000,
    u: 'ultrasonicSensor',
    v: 330,
  },
  `uno:13-b:a1 b:e1-r:1 r:2-d:anode d:cathode-uno:GND1 uno:12-q:2 q:1-e:anode uno:2-s:1b s:1a-t:1 t:2-uno:GND2
   uno:7-u:trig uno:4-uno:GND3 uno:5-b:f1 uno:6-v:1`,
);

it.each([
  [13, 'Red LED through 220 Ω', 'LED rojo a través de 220 Ω'],
  [12, 'Green LED through 4.7 kΩ', 'LED verde a través de 4,7 kΩ'],
  [2, 'Push button', 'Pulsador'],
  [7, 'Distance sensor, TRIG', 'Sensor de distancia, TRIG'],
  [4, 'Wired to GND', 'Conectado a GND'],
  [6, '330 Ω resistor', 'Resistencia de 330 Ω'],
])('labels pin %i as "%s"', (pinNumber, english, spanish) => {
  const label = describeBoardPins(SCHEMATIC)[pinNumber].label!;
  expect([translateMessage(label), translateMessage(label, 'es')]).toEqual([english, spanish]);
});

it('does not look through ground, and treats a wire to an empty strip as unwired', () => {
  const pins = describeBoardPins(SCHEMATIC);
  expect(pins[2].connections.map(({ componentId }) => componentId)).toEqual(['s', 'uno', 't']);
  expect(pins[5]).toMatchObject({ isWired: false, label: null });
});

it('joins a strip up to the centre gap, and keeps the rails separate', () => {
  const netlist = buildNetlist(SCHEMATIC);
  expect(listConnectedPins(netlist, 'b:c1').sort()).toEqual(['b:a1', 'b:b1', 'b:c1', 'b:d1', 'b:e1', 'r:1', 'uno:13']);
  expect(listConnectedPins(netlist, 'b:tp25')).toHaveLength(25);
});

it('names the legs of a part that is wired to several board pins', () => {
  const pins = describeBoardPins(
    buildSchematic({ d: 'rgbLed', r: 220, q: 220 }, 'uno:9-r:1 r:2-d:red uno:10-q:1 q:2-d:green'),
  );
  expect([9, 10].map((pinNumber) => translateMessage(pins[pinNumber].label!))).toEqual(['RGB LED, R', 'RGB LED, G']);
});
