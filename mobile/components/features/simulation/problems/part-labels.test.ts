import { buildSchematic } from '@blinkbench/engine/circuit/testing';
import { RESOURCES } from '@blinkbench/mobile/src/i18n/resources';
import { createInstance } from 'i18next';
import { expect, it } from 'vitest';

import { insertPartLabel } from './part-labels';

const UNLABELLED = buildSchematic({ stop: 'led', go: 'led', fan: 'dcMotor' });
const SCHEMATIC = { ...UNLABELLED, components: UNLABELLED.components.map((part) => ({ ...part, label: part.id })) };

it.each([
  ['en', ['stop'], 'The red LED (stop) would burn out. Protect the LED.'],
  ['en', ['stop'], "The LED's leg is loose, so the LED (stop) stays dark."],
  ['en', ['fan'], 'Wire the motor driver to the motor (fan).'],
  ['en', ['stop', 'go'], 'The LED shares a resistor.'],
  ['es', ['stop'], 'El LED rojo (stop) se quemaría.'],
  ['es', ['fan'], 'Una pata del motor (fan) está suelta.'],
])('labels a sentence in %s about %s as "%s"', async (lng, componentIds, expected) => {
  const t = await createInstance().init({ resources: RESOURCES, lng });
  expect(insertPartLabel(expected.replace(/ \(.*\)/, ''), { componentIds }, SCHEMATIC, t)).toBe(expected);
});
