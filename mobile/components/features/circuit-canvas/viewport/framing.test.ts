import { getComponentBounds, getPinPosition, type Rect } from '@blinkbench/engine/circuit';
import { containsRect, convertToScreenRect, createLayout, type Viewport } from '@blinkbench/engine/layout';
import { expect, it } from 'vitest';

import {
  findHiddenEdge,
  fitCircuit,
  frameCircuit,
  getVisibleArea,
  revealEdge,
  revealFocus,
  type Framing,
} from './framing';

const LED = { id: 'led', type: 'led', x: 70, y: -170, props: {} } as const;
const BOARD = { id: 'uno', type: 'uno', x: 0, y: 0, props: {} } as const;
const BREADBOARD = { id: 'b', type: 'breadboard', x: -10, y: -240, props: {} } as const;
const layout = createLayout({ components: [BOARD, BREADBOARD, LED], wires: [] });
const EDITING: Framing = {
  layout,
  size: { width: 390, height: 720 },
  bottomInset: 0,
  isLive: false,
  isEditable: true,
  isFigure: false,
};

function isVisible(rect: Rect, viewport: Viewport, framing: Framing) {
  return containsRect(getVisibleArea(framing), convertToScreenRect(viewport, rect));
}

it('opens with header pins 10 to 13 px apart, and stays still when the wiring panel opens', () => {
  const viewport = frameCircuit(EDITING);
  expect(viewport.scale * 10).toBeGreaterThanOrEqual(10);
  expect(viewport.scale * 10).toBeLessThanOrEqual(13);
  const wiring: Framing = { ...EDITING, bottomInset: 176, highlight: { tone: 'selection', pinIds: ['uno:A0'] } };
  expect(revealFocus(viewport, EDITING, wiring, false)).toBe(viewport);
});

it.each([false, true])('frames the circuit clear of the floating tools when isLive is %s', (isLive) => {
  const framing = { ...EDITING, size: { width: 360, height: 514 }, hasTools: true, isLive, isEditable: !isLive };
  const { x, width } = convertToScreenRect(frameCircuit(framing), layout.bounds!);
  expect(x).toBeGreaterThan(58);
  expect(x + width).toBeLessThan(360);
});

it('brings the glow of an LED at the edge into view when a run starts', () => {
  const edgeLayout = createLayout({ components: [BOARD, { ...LED, x: 300, y: 170 }], wires: [] });
  const editing = { ...EDITING, layout: edgeLayout, size: { width: 360, height: 514 }, hasTools: true };
  const live = { ...editing, isLive: true, isEditable: false };
  const glowRect = { x: 265, y: 136, width: 100, height: 100 };
  expect(isVisible(glowRect, revealFocus(frameCircuit(editing), editing, live, false), live)).toBe(true);
});

it('magnifies a running display in a small figure, and keeps any other figure whole', () => {
  const figure = { ...EDITING, size: { width: 320, height: 243 }, isLive: true, isEditable: false, isFigure: true };
  expect(frameCircuit(figure)).toEqual(fitCircuit(figure));
  const display = { id: 'oled', type: 'oledDisplay', x: 160, y: 260, props: {} } as const;
  const displayFigure = { ...figure, layout: createLayout({ components: [BOARD, display], wires: [] }) };
  const viewport = revealFocus(frameCircuit(displayFigure), null, displayFigure, false);
  // The screen is 96 units wide, so each of its 128 columns gets a pixel.
  expect(viewport.scale * 96).toBeGreaterThanOrEqual(128);
  expect(isVisible(getComponentBounds(display), viewport, displayFigure)).toBe(true);
});

it('stays still on a small phone when the wiring panel opens over a circuit with no breadboard', () => {
  const smallLayout = createLayout({ components: [BOARD, { ...LED, y: -100 }], wires: [] });
  const editing = { ...EDITING, layout: smallLayout, size: { width: 360, height: 514 } };
  const viewport = frameCircuit(editing);
  expect(revealFocus(viewport, editing, { ...editing, bottomInset: 176 }, false)).toBe(viewport);
});

it('moves for the inspector only if it would cover the selected part', () => {
  const viewport = fitCircuit(EDITING);
  const selectPart = (id: string): Framing => ({
    ...EDITING,
    bottomInset: 300,
    highlight: { tone: 'selection', componentIds: [id] },
  });
  expect(revealFocus(viewport, EDITING, selectPart('led'), false)).toBe(viewport);
  const moved = revealFocus(viewport, EDITING, selectPart('uno'), false);
  expect(isVisible(getComponentBounds(BOARD), moved, selectPart('uno'))).toBe(true);
  expect(moved.scale).toBe(viewport.scale);
});

it("keeps the user's zoom when a wire starts", () => {
  const zoomed = { x: -200, y: 300, scale: 3 };
  const wiring: Framing = { ...EDITING, bottomInset: 150, highlight: { tone: 'selection', pinIds: ['uno:13'] } };
  expect(revealFocus(zoomed, EDITING, wiring, true)).toBe(zoomed);
});

it("keeps a breadboard's holes 10 px apart on a small phone, with the nearer header in view", () => {
  const highlight: Framing['highlight'] = { tone: 'selection', pinIds: ['b:e10'] };
  const wiring: Framing = { ...EDITING, size: { width: 360, height: 514 }, bottomInset: 150, highlight };
  const viewport = revealFocus(frameCircuit(wiring), null, wiring, false);
  expect(viewport.scale * 10).toBeCloseTo(10, 0);
  expect(isVisible(getComponentBounds(LED), viewport, wiring)).toBe(true);
  expect(isVisible({ ...getPinPosition(BOARD, '13'), width: 0, height: 0 }, viewport, wiring)).toBe(true);
  expect(revealFocus(viewport, wiring, { ...wiring, bottomInset: 177 }, false)).toBe(viewport);
});

it('pans to the cropped header and back', () => {
  const wiring: Framing = { ...EDITING, size: { width: 360, height: 514 }, bottomInset: 150 };
  const viewport = frameCircuit(wiring);
  expect(findHiddenEdge(viewport, wiring)).toBe('bottom');
  const panned = revealEdge(viewport, wiring, 'bottom');
  expect(isVisible(getComponentBounds(BOARD), panned, wiring)).toBe(true);
  expect(findHiddenEdge(panned, wiring)).toBe('top');
  expect(isVisible(getComponentBounds(BREADBOARD), revealEdge(panned, wiring, 'top'), wiring)).toBe(true);
  expect(findHiddenEdge(fitCircuit(wiring), wiring)).toBeUndefined();
});

it('frames the live parts on a small phone, but the whole circuit in a figure', () => {
  const running = { ...EDITING, size: { width: 360, height: 520 }, bottomInset: 230, isLive: true, isEditable: false };
  const viewport = frameCircuit(running);
  expect(viewport.scale).toBeGreaterThan(0.95);
  expect(isVisible(getComponentBounds(LED), viewport, running)).toBe(true);
  expect(isVisible(layout.bounds!, frameCircuit({ ...running, isFigure: true }), running)).toBe(true);
});
