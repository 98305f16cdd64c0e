import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addConnectedParts, tidySchematic } from '.';
import { checkCircuit, setWireColor, validateSchematic } from '../circuit';
import { applyEdits, buildSchematic, editSequenceArbitrary, schematicArbitrary, unwrapEdit } from '../circuit/testing';
import { createLayout, getFitScale } from '../layout';
import { BLINK, buildLargeSchematic, NIGHT_LIGHT } from '../layout/testing/schematics';
import { listLayoutFaults, listNets } from './testing/layout-faults';
import { SAMPLE_PROJECTS } from './testing/sample-projects';

const BREADBOARD = { id: 'breadboard1', type: 'breadboard', x: 900, y: 0, props: {} } as const;
const PHONE_CANVAS = { x: 0, y: 0, width: 328, height: 480 };

it('keeps every net of any circuit, and leaves no overlap or hidden pin', () => {
  const circuitArbitrary = fc.oneof(
    editSequenceArbitrary.map((edits) => applyEdits(edits, NIGHT_LIGHT)),
    schematicArbitrary,
    schematicArbitrary.map(({ components, wires }) => ({ components: [...components, BREADBOARD], wires })),
  );
  const property = fc.property(circuitArbitrary, (schematic) => {
    const tidied = unwrapEdit(tidySchematic(schematic));
    expect(listNets(tidied)).toEqual(listNets(schematic));
    expect([...validateSchematic(tidied), ...listLayoutFaults(tidied)]).toEqual([]);
  });
  fc.assert(property, { seed: 22, numRuns: 40, endOnFailure: true, examples: [[buildLargeSchematic()]] });
});

it.each(Object.entries(SAMPLE_PROJECTS))('fits the %s on a phone, and changes nothing a second time', (_, types) => {
  const requests = types.map((type) => ({ type }));
  const tidied = unwrapEdit(tidySchematic(unwrapEdit(addConnectedParts(buildSchematic(), requests))));
  expect(checkCircuit(tidied)).toEqual([]);
  expect(getFitScale(createLayout(tidied).bounds!, PHONE_CANVAS)).toBeGreaterThan(0.45);
  expect(unwrapEdit(tidySchematic(tidied))).toEqual(tidied);
});

it('keeps the colour that a wire was given', () => {
  const { wires } = unwrapEdit(tidySchematic(unwrapEdit(setWireColor(BLINK, 'w1', 'pink'))));
  expect(wires.filter(({ color }) => color)).toMatchObject([{ fromPin: 'uno:13', color: 'pink' }]);
});
