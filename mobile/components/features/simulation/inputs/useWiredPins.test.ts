import { buildSchematic } from '@blinkbench/engine/circuit/testing';
import { expect, it } from 'vitest';

import { useWiredPins as createPinLister } from './useWiredPins';

it("lists only an input's own pins", () => {
  const listPinNames = createPinLister(buildSchematic({ stick: 'joystick' }, 'stick:x-uno:A0 stick:y-uno:A1'));
  expect(['x', 'pressed', undefined].map((input) => listPinNames('stick', input))).toEqual([['A0'], [], ['A0', 'A1']]);
});
