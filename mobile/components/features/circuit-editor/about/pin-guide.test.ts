import { getPartDefinition, PART_TYPES } from '@blinkbench/engine/circuit';
import { LANGUAGES } from '@blinkbench/mobile/src/i18n/languages';
import { RESOURCES } from '@blinkbench/mobile/src/i18n/resources';
import { createInstance } from 'i18next';
import { expect, it } from 'vitest';

import { listPinGuide } from './pin-guide';

it.each(LANGUAGES)('explains each pin once, and labels each prop and input, in %s', async (language) => {
  const missingKeys: string[] = [];
  const t = await createInstance().init({ resources: RESOURCES, lng: language });
  for (const type of PART_TYPES) {
    const { pins, props, inputs } = getPartDefinition(type);
    const guide = listPinGuide(type, t);
    expect(guide.flatMap(({ pinNames }) => pinNames).sort()).toEqual(
      type === 'breadboard' ? [] : Object.keys(pins).sort(),
    );
    const texts = [
      ...guide.map(({ text }) => text),
      t(`parts:types.${type}.usage`),
      ...Object.keys(props).map((name) => t([`parts:props.${name}.label`, `circuitEditor:inspector.${name}`])),
      ...Object.keys(inputs)
        .filter((name) => inputs[name].kind !== 'text')
        .map((name) => t([`parts:types.${type}.inputs.${name}`, `parts:inputs.${name}`])),
    ];
    missingKeys.push(...texts.filter((text) => /^\w+(\.\w+)+$/.test(text)));
  }
  expect(missingKeys).toEqual([]);
});
