import { expect, it } from 'vitest';
import { areRectsOverlapping } from '../circuit';
import { buildSchematic, unwrapEdit } from '../circuit/testing';
import { addConnectedParts } from '../wiring';
import { containsRect, createLayout, getOutlineBounds } from '.';

it('keeps the labels of adjacent parts apart, off the parts and inside the bounds', () => {
  const leds = ['Stop', 'Get ready', 'Go', 'Walk now'].map((label) => ({ type: 'led', label }) as const);
  const schematic = unwrapEdit(addConnectedParts(buildSchematic(), [{ type: 'breadboard' }, ...leds]));
  const { labels, bounds } = createLayout(schematic);
  const outlines = schematic.components.filter(({ type }) => type !== 'breadboard').map(getOutlineBounds);
  const rects = labels.map(({ rect }) => rect);
  expect(labels.map(({ text }) => text)).toEqual(['Stop', 'Get ready', 'Go', 'Walk now']);
  for (const rect of rects) {
    expect([...rects, ...outlines].filter((other) => areRectsOverlapping(rect, other))).toEqual([rect]);
    expect(containsRect({ ...bounds!, width: bounds!.width + 1 }, rect)).toBe(true);
  }
});
