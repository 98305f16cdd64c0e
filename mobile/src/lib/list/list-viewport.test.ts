import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';

import { followRow } from './follow-row';
import { ListViewport } from './list-viewport';

/** 200 rows of 50 px below 12 px of padding, in a view of 400 px. */
function createViewport(revealFraction?: number) {
  const viewport = new ListViewport({ getMinRowHeight: () => 50, revealFraction });
  viewport.layout.setRows(Array.from({ length: 200 }, (_, index) => ({ key: `r${index}` })));
  viewport.attachList({ scrollToOffset: ({ offset }) => viewport.recordScrollOffset(offset) });
  viewport.recordViewHeight(400);
  return viewport;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('ListViewport', () => {
  it.each([
    { revealFraction: undefined, key: 'r3', expectedOffset: 0 },
    { revealFraction: undefined, key: 'r20', expectedOffset: 12 + 21 * 50 + 36 - 400 },
    { revealFraction: 0.25, key: 'r6', expectedOffset: 0 },
    { revealFraction: 0.25, key: 'r20', expectedOffset: 12 + 20 * 50 - 100 },
    { revealFraction: 0.25, key: 'r199', expectedOffset: 12 + 200 * 50 + 12 - 400 },
  ])(
    'reveals $key at $expectedOffset with a revealFraction of $revealFraction',
    ({ revealFraction, key, expectedOffset }) => {
      const viewport = createViewport(revealFraction);
      viewport.revealRow(key, false);
      expect(viewport.getScrollOffset()).toBe(expectedOffset);
    },
  );

  it('keeps a revealed row in view when a row above it is measured taller', () => {
    const viewport = createViewport();
    viewport.focusRow('r20');
    const offset = viewport.getScrollOffset();
    viewport.layout.setRowHeight('r19', 90);
    viewport.recordContentHeight(10_064);
    expect(viewport.getScrollOffset()).toBe(offset + 40);
  });

  it('extends the render window back to retained rows, until they are released', () => {
    const viewport = createViewport();
    viewport.retainRows(true);
    viewport.recordScrollOffset(1000);
    expect(viewport.retainedPageCount.getState()).toBe(3);
    viewport.retainRows(false);
    viewport.recordScrollOffset(2000);
    expect(viewport.retainedPageCount.getState()).toBe(0);
  });
});

describe('followRow', () => {
  function startFollowing(isRunning: boolean) {
    const viewport = createViewport();
    const target = createStore(() => 'r0');
    const markRow = vi.fn();
    followRow({ subscribe: target.subscribe, getRowKey: target.getState, markRow }, viewport, {
      isRunning,
      isAnimated: false,
    });
    function getMark() {
      const [key] = markRow.mock.lastCall!;
      return { key, isInView: viewport.getPageDistance(key) === 0 };
    }
    return { viewport, getMark, runRows: (...keys: string[]) => keys.forEach((key) => target.setState(key)) };
  }

  it('jumps once a second during a run, and marks only rows in view meanwhile', () => {
    const { getMark, runRows } = startFollowing(true);
    vi.advanceTimersByTime(120);
    runRows('r100', 'r99', 'r199');
    vi.advanceTimersByTime(999);
    expect(getMark()).toEqual({ key: 'r99', isInView: true });
    vi.advanceTimersByTime(1);
    expect(getMark()).toEqual({ key: 'r199', isInView: true });
  });

  it('delays the first jump of a run by 120 ms', () => {
    const { getMark, runRows } = startFollowing(true);
    runRows('r100');
    expect(getMark()).toEqual({ key: 'r100', isInView: false });
    vi.advanceTimersByTime(120);
    expect(getMark()).toEqual({ key: 'r100', isInView: true });
  });

  it('marks every step at once', () => {
    const { getMark, runRows } = startFollowing(false);
    runRows('r100', 'r199');
    expect(getMark().key).toBe('r199');
    vi.advanceTimersByTime(120);
    expect(getMark().isInView).toBe(true);
  });

  it('suspends auto-scroll after a touch', () => {
    const { viewport, getMark, runRows } = startFollowing(true);
    viewport.events.emit('touch');
    runRows('r100');
    vi.advanceTimersByTime(3000);
    expect(viewport.getScrollOffset()).toBe(0);
    vi.advanceTimersByTime(1000);
    expect(getMark()).toEqual({ key: 'r100', isInView: true });
  });
});
