import type { Viewport } from '@blinkbench/engine/layout';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';

import { CanvasGestures } from './canvas-gestures';

const listPoints = (...xCoordinates: number[]) => xCoordinates.map((x) => ({ x, y: 0 }));
const createInteraction = () => ({ update: vi.fn(), finish: vi.fn(), cancel: vi.fn() });

function createGestures({ isOnPart = false } = {}) {
  const store = createStore<Viewport>(() => ({ x: 0, y: 0, scale: 0.5 }));
  const gestures = new CanvasGestures({ store, adjustViewport: store.setState, setTouched: vi.fn() });
  const [drag, longPress, onTap] = [createInteraction(), createInteraction(), vi.fn()];
  gestures.setHandlers(isOnPart ? { onTap, startDrag: () => drag, startLongPress: () => longPress } : { onTap });
  gestures.addPointer(listPoints(100), false);
  return { gestures, drag, longPress, onTap, getViewport: store.getState };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', setTimeout);
});
afterEach(() => void vi.useRealTimers());

describe('CanvasGestures', () => {
  it('reports a slow, unsteady press on the background as a tap at its start', () => {
    const { gestures, onTap, getViewport } = createGestures();
    gestures.movePointers(listPoints(107));
    vi.runAllTimers();
    gestures.releasePointer();
    expect(onTap.mock.calls).toEqual([[{ point: { x: 200, y: 0 }, radius: 44 }]]);
    expect(getViewport().x).toBe(0);
  });

  it('replaces a long press with a drag when the pointer moves', () => {
    const { gestures, drag, longPress, onTap } = createGestures({ isOnPart: true });
    vi.runAllTimers();
    gestures.movePointers(listPoints(120));
    gestures.releasePointer();
    gestures.endGesture();
    expect(drag.update.mock.calls).toEqual([[{ x: 40, y: 0 }]]);
    for (const callback of [longPress.cancel, drag.finish]) expect(callback).toHaveBeenCalledOnce();
    for (const callback of [longPress.finish, drag.cancel, onTap]) expect(callback).not.toHaveBeenCalled();
  });

  it('cancels an interrupted long press', () => {
    const { gestures, longPress } = createGestures({ isOnPart: true });
    vi.runAllTimers();
    gestures.endGesture();
    expect(longPress.cancel).toHaveBeenCalledOnce();
    expect(longPress.finish).not.toHaveBeenCalled();
  });

  it('replaces a drag with a pinch, and then pans with the remaining pointer without a jump', () => {
    const { gestures, drag, getViewport } = createGestures({ isOnPart: true });
    gestures.movePointers(listPoints(0));
    gestures.addPointer(listPoints(0, 100), false);
    gestures.movePointers(listPoints(0, 200));
    vi.runAllTimers();
    expect(getViewport()).toEqual({ x: 0, y: 0, scale: 1 });
    gestures.releasePointer();
    gestures.movePointers(listPoints(200));
    gestures.movePointers(listPoints(230));
    gestures.releasePointer();
    expect(getViewport()).toEqual({ x: 30, y: 0, scale: 1 });
    expect(drag.cancel).toHaveBeenCalledOnce();
    expect(drag.finish).not.toHaveBeenCalled();
  });
});
