import { expect, it } from 'vitest';

import { getKnobValue } from './knob';

it('points the knob at the finger, also on a rotated part', () => {
  expect(getKnobValue({ x: -10, y: 10 }, 0)).toBe(0);
  expect(getKnobValue({ x: 0, y: -10 }, 0)).toBe(0.5);
  expect(getKnobValue({ x: 10, y: 10 }, 0)).toBe(1);
  expect(getKnobValue({ x: -10, y: 0 }, 270)).toBe(0.5);
});

it('stays at its end stop when the finger passes it', () => {
  expect(getKnobValue({ x: -2, y: 10 }, 0, 1)).toBe(1);
  expect(getKnobValue({ x: 2, y: 10 }, 0, 0.02)).toBe(0);
});
