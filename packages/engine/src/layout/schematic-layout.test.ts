import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getNet, moveComponent } from '../circuit';
import { applyEdits, editSequenceArbitrary, unwrapEdit } from '../circuit/testing';
import { createLayout } from './schematic-layout';
import { NIGHT_LIGHT } from './testing/schematics';

const NIGHT_LIGHT_LAYOUT = createLayout(NIGHT_LIGHT);

it('gives the same layout with and without the previous one', () => {
  const property = fc.property(editSequenceArbitrary, (edits) => {
    const schematic = applyEdits(edits.slice(0, 2), NIGHT_LIGHT);
    expect(createLayout(schematic, NIGHT_LIGHT_LAYOUT)).toEqual(createLayout(schematic));
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

it('disconnects a part that is moved off the breadboard', () => {
  const moved = unwrapEdit(moveComponent(NIGHT_LIGHT, 'd', { x: -200, y: -170 }));
  expect(getNet(createLayout(moved, NIGHT_LIGHT_LAYOUT).netlist, 'd:anode').pinIds).toEqual(['d:anode']);
});

it('gives a polarity to power wires only', () => {
  expect(Object.fromEntries(NIGHT_LIGHT_LAYOUT.wirePolarities)).toEqual({
    w3: 'ground',
    w4: 'ground',
    w5: 'supply',
    w6: 'ground',
    w7: 'supply',
  });
});
