import { expect, it } from 'vitest';

import { listReadouts } from './readouts';

it('alternates the bubbles of neighbouring sensors, and keeps a distant one above its part', () => {
  const sensors = [140, 0, 70, 400].map((x) => ({
    id: `sensor${x}`,
    type: 'lightSensor' as const,
    x,
    y: 0,
    props: {},
  }));
  expect(listReadouts(sensors).map(({ component, isBelow }) => [component.x, isBelow])).toEqual([
    [0, false],
    [70, true],
    [140, false],
    [400, false],
  ]);
});
