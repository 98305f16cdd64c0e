import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildNetlist, getNet, validateSchematic } from '../circuit';
import { DisjointSets } from '../circuit/disjoint-sets';
import { runTask } from '../task';
import { convertDiagram } from './convert-diagram';

/** Wokwi's type, and the engine's pin by Wokwi's name. */
const PARTS = [
  ['arduino-uno', { 2: '2', 9: '9', A0: 'A0', '5V': '5V', 'GND.1': 'GND1' }],
  ['led', { A: 'anode', C: 'cathode' }],
  ['led', { A: 'anode', C: 'cathode' }],
  ['resistor', { 1: '1', 2: '2' }],
  ['pushbutton', { '1.l': '1a', '2.r': '2a' }],
  ['potentiometer', { GND: '1', SIG: 'wiper', VCC: '2' }],
  ['hc-sr04', { VCC: 'vcc', TRIG: 'trig', GND: 'gnd' }],
  ['breadboard-half', {}],
];
const PINS = PARTS.flatMap(([, pins], index) =>
  Object.entries(pins).map((names) => names.map((name) => `part${index}:${name}`)),
);
const HOLES = ['3t.a', '9t.b', '9b.h', 'tp.1', 'bn.4'].map((name) => `part${PARTS.length - 1}:${name}`);

it('keeps every net wherever the parts lie, and repairs to a valid circuit', () => {
  const coordinate = fc.integer({ min: -200, max: 300 });
  const position = fc.record({ left: coordinate, top: coordinate, rotate: fc.constantFrom(0, 90, 180, -90, 45) });
  const pinEndpoints = PINS.map(([endpoint]) => endpoint);
  const connection = fc.record({
    endpoints: fc.tuple(fc.constantFrom(...pinEndpoints), fc.constantFrom(...pinEndpoints, ...HOLES, ...HOLES)),
    color: fc.constantFrom('', 'green'),
  });
  const positions = fc.tuple(...PARTS.map(() => position));
  const property = fc.property(
    positions,
    fc.array(connection, { maxLength: 24, size: 'max' }),
    (fields, connections) => {
      const parts = PARTS.map(([type], index) => ({
        id: `part${index}`,
        type: `wokwi-${type}`,
        attrs: {},
        ...fields[index],
      }));
      const { schematic, findRepair } = convertDiagram({ parts, connections });
      const expectedNets = new DisjointSets();
      for (const { endpoints } of connections) expectedNets.mergeSets(...endpoints);
      const netlist = buildNetlist(schematic);
      const listNetIndexes = (nets) => nets.map((net) => nets.indexOf(net));
      expect(listNetIndexes(PINS.map(([, pinId]) => getNet(netlist, pinId)))).toEqual(
        listNetIndexes(pinEndpoints.map((endpoint) => expectedNets.findRoot(endpoint))),
      );
      expect(validateSchematic(runTask(findRepair())?.schematic ?? schematic)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 15 });
});

it.each([
  [0, undefined],
  [90, 270],
  [180, 180],
  [270, 90],
])('keeps the picture of a colour display at %d° upright', (rotate, expectedRotation) => {
  const parts = [
    { id: 'uno', type: 'wokwi-arduino-uno', attrs: {}, left: 0, top: 0, rotate: 0 },
    { id: 'tft', type: 'wokwi-ili9341', attrs: {}, left: 400, top: 0, rotate },
  ];
  const { components } = convertDiagram({ parts, connections: [] }).schematic;
  expect(components.find(({ id }) => id === 'tft').props.rotation).toBe(expectedRotation);
});
