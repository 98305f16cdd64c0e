import { expect, it } from 'vitest';
import {
  convertToCanvasPoint,
  convertToScreenRect,
  fitViewport,
  MAX_SCALE,
  measurePinch,
  pinchViewport,
  revealBounds,
  zoomViewport,
} from './viewport';

const AREA = { x: 0, y: 0, width: 400, height: 600 };
const IDENTITY = { x: 0, y: 0, scale: 1 };

it('fits bounds to the narrower axis, centred, up to a maximum scale', () => {
  const bounds = { x: 100, y: -100, width: 800, height: 400 };
  expect(convertToScreenRect(fitViewport(bounds, AREA, 2), bounds)).toEqual({ x: 0, y: 200, width: 400, height: 200 });
  expect(fitViewport({ x: 0, y: 0, width: 10, height: 10 }, AREA, 2).scale).toBe(2);
});

it('zooms about the focal point, within the scale limit', () => {
  const zoomed = zoomViewport(IDENTITY, { x: 100, y: 50 }, 1000);
  expect(zoomed.scale).toBe(MAX_SCALE);
  expect(convertToCanvasPoint(zoomed, { x: 100, y: 50 })).toEqual({ x: 100, y: 50 });
});

it('keeps the canvas under both fingers of a pinch', () => {
  const start = [
    { x: 100, y: 100 },
    { x: 150, y: 100 },
  ];
  const end = [
    { x: 40, y: 300 },
    { x: 140, y: 300 },
  ];
  const viewport = pinchViewport(IDENTITY, measurePinch(start), measurePinch(end));
  expect(end.map((touch) => convertToCanvasPoint(viewport, touch))).toEqual(start);
});

it('reveals bounds with no move, the least pan, or else a zoom out', () => {
  expect(revealBounds(IDENTITY, { x: 10, y: 10, width: 50, height: 50 }, AREA)).toBe(IDENTITY);
  expect(revealBounds(IDENTITY, { x: 10, y: 580, width: 50, height: 50 }, AREA)).toEqual({ x: 0, y: -30, scale: 1 });
  const bounds = { x: 0, y: 100, width: 800, height: 100 };
  expect(convertToScreenRect(revealBounds(IDENTITY, bounds, AREA), bounds)).toEqual({
    x: 0,
    y: 125,
    width: 400,
    height: 50,
  });
});
