import { getPartDefinition, PART_TYPES } from '@blinkbench/engine/circuit';
import { expect, it } from 'vitest';

import { convertToInputValue, convertToSliderPosition } from './slider-scale';

it('reaches both ends of every range, and keeps the thumb at each position', () => {
  const inputs = PART_TYPES.flatMap((type) => Object.values(getPartDefinition(type).inputs));
  for (const input of inputs.filter((candidate) => candidate.kind === 'range')) {
    const [first, last] = [input.min, input.max].map((value) => convertToSliderPosition(input, value));
    const positions = Array.from({ length: last - first + 1 }, (_, index) => first + index);
    const values = positions.map((position) => convertToInputValue(input, position));
    expect([values[0], values.at(-1)]).toEqual([input.min, input.max]);
    expect(values.map((value) => convertToSliderPosition(input, value))).toEqual(positions);
  }
});
