import { expect, it } from 'vitest';
import { listNeighborPins, listPinRows, listStripRects } from './pin-groups';
import { NIGHT_LIGHT } from './testing/schematics';

const [uno, breadboard, led] = NIGHT_LIGHT.components;

it('lists neighbouring pins in their order on the screen', () => {
  expect(listNeighborPins(uno, '13')).toEqual(['AREF', 'GND1', '13', '12', '11']);
  expect(listNeighborPins(uno, 'A5')).toEqual(['A1', 'A2', 'A3', 'A4', 'A5']);
  expect(listNeighborPins({ ...uno, props: { rotation: 180 } }, '13')).toEqual(['11', '12', '13', 'GND1', 'AREF']);
  expect(listNeighborPins(led, 'anode')).toEqual(['cathode', 'anode']);
});

it('offers the other rail and the other side of the gap for a hole', () => {
  expect(listNeighborPins(breadboard, 'e5')).toEqual(['e4', 'd5', 'e5', 'f5', 'e6']);
  expect(listNeighborPins(breadboard, 'bn3')).toContain('bp3');
});

it('groups pins by row', () => {
  expect(listPinRows('pushButton')).toEqual([
    ['1a', '2a'],
    ['1b', '2b'],
  ]);
  expect(listPinRows('uno').map((row) => row.length)).toEqual([18, 13]);
});

it('finds the strip of a hole or a plugged leg once, and none for a header pin', () => {
  expect(listStripRects(NIGHT_LIGHT, ['d:anode', 'r:1', 'b:j9', 'uno:13'])).toEqual([
    { x: 90, y: -120, width: 0, height: 40 },
  ]);
});
