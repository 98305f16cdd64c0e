import { expect, it } from 'vitest';
import { copyComponents, moveComponents, pasteComponents, removeComponent, setComponentLabel } from '.';
import { BLINK, buildLargeSchematic, NIGHT_LIGHT } from '../../layout/testing/schematics';
import { findLegContacts } from '../leg-contacts';
import { unwrapEdit } from '../testing';
import { validateSchematic } from '../validation';

it('moves a plugged part once when both it and its breadboard are selected', () => {
  const moved = unwrapEdit(moveComponents(NIGHT_LIGHT, ['d', 'b'], { x: 28, y: -41 }));
  expect(moved.components.slice(0, 3)).toMatchObject([
    { x: 0, y: 0 },
    { x: 20, y: -280 },
    { x: 100, y: -210 },
  ]);
  expect(findLegContacts(moved)).toEqual(findLegContacts(NIGHT_LIGHT));
});

it('pastes parts with the wires between them, and a label only where it is free', () => {
  const labelled = unwrapEdit(setComponentLabel(BLINK, 'd', 'Alarm'));
  const fragment = copyComponents(labelled, ['r', 'd']);
  const pasted = unwrapEdit(pasteComponents(labelled, fragment));
  expect(pasted.wires.slice(3)).toEqual([{ id: 'w4', fromPin: 'r1:2', toPin: 'led1:anode' }]);
  expect(validateSchematic(pasted)).toEqual([]);
  expect(pasted.components.at(-1)).not.toHaveProperty('label');
  expect(unwrapEdit(pasteComponents(BLINK, fragment)).components.at(-1)?.label).toBe('Alarm');
});

it('refuses a paste past the part limit', () => {
  expect(pasteComponents(buildLargeSchematic(), BLINK)).toMatchObject({ refusal: { params: { limit: 60 } } });
});

it('removes several parts with their wires', () => {
  expect(unwrapEdit(removeComponent(BLINK, 'r', 'd'))).toMatchObject({ components: [{ id: 'uno' }], wires: [] });
});

it('normalises the spaces of a label, removes an empty one, and refuses a long one', () => {
  const labelled = unwrapEdit(setComponentLabel(BLINK, 'd', ' Front\n door '));
  expect(labelled.components[2].label).toBe('Front door');
  expect(unwrapEdit(setComponentLabel(labelled, 'd', ' '))).toStrictEqual(BLINK);
  expect(setComponentLabel(BLINK, 'd', 'x'.repeat(31))).toMatchObject({ refusal: { params: { limit: 30 } } });
});
