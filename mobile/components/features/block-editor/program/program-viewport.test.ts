import { parseBlockNotation } from '@blinkbench/engine/blocks';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';

import type { BlockViewState } from '../blocks/block-view.store';
import { followRunningBlock } from './follow-running-block';
import { listProgramRows } from './program-rows';
import { ProgramViewport } from './program-viewport';

const VIEW_HEIGHT = 400;
// The loop is b1, and its 48 px rows are b2 to b201.
const program = parseBlockNotation(`loop:${'\n  wait(1)'.repeat(200)}`);

function createViewport() {
  const viewport = new ProgramViewport(VIEW_HEIGHT);
  viewport.layout.setRows(listProgramRows(program, {}), 'regular');
  viewport.attachScrollView({ scrollTo: ({ y }) => viewport.recordScrollOffset(y) });
  viewport.recordViewHeight(VIEW_HEIGHT);
  return { viewport, getMountedRange: viewport.renderWindow.store.getState };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('RenderWindow', () => {
  it('mounts the view before its overscan, and keeps both when a panel shortens the view', () => {
    const { viewport, getMountedRange } = createViewport();
    expect(getMountedRange()).toEqual({ top: 0, bottom: 400 });
    vi.runAllTimers();
    viewport.recordViewHeight(100);
    vi.runAllTimers();
    expect(getMountedRange()).toEqual({ top: -300, bottom: 700 });
  });

  it('moves the overscan with a scroll, and mounts only the view after a jump', () => {
    const { viewport, getMountedRange } = createViewport();
    vi.runAllTimers();
    viewport.recordScrollOffset(200);
    expect(getMountedRange()).toEqual({ top: -100, bottom: 900 });
    viewport.recordScrollOffset(5000);
    expect(getMountedRange()).toEqual({ top: 5000, bottom: 5400 });
  });

  it('unmounts nothing during a drag', () => {
    const { viewport, getMountedRange } = createViewport();
    viewport.renderWindow.setRetained(true);
    viewport.recordScrollOffset(5000);
    expect(getMountedRange()).toEqual({ top: 0, bottom: 5400 });
  });
});

describe('followRunningBlock', () => {
  function startFollowing(isRunning: boolean) {
    const { viewport } = createViewport();
    const run = createStore(() => 'b2');
    const store = createStore<BlockViewState>(() => ({ handlers: {} }));
    const source = { subscribe: run.subscribe, getBlockId: run.getState };
    followRunningBlock(source, store, viewport, { isRunning, isAnimated: false });
    function getMark() {
      const blockId = store.getState().runningBlockId!;
      return { blockId, isInView: viewport.getPageDistance(blockId) === 0 };
    }
    return { viewport, getMark, runBlocks: (...ids: string[]) => ids.forEach((id) => run.setState(id)) };
  }

  it('jumps once a second during a run, and marks only blocks in view meanwhile', () => {
    const { getMark, runBlocks } = startFollowing(true);
    vi.advanceTimersByTime(120);
    runBlocks('b100', 'b99', 'b200');
    vi.advanceTimersByTime(999);
    expect(getMark()).toEqual({ blockId: 'b99', isInView: true });
    vi.advanceTimersByTime(1);
    expect(getMark()).toEqual({ blockId: 'b200', isInView: true });
  });

  it('delays the first jump of a run by 120 ms', () => {
    const { getMark, runBlocks } = startFollowing(true);
    runBlocks('b100');
    expect(getMark()).toEqual({ blockId: 'b100', isInView: false });
    vi.advanceTimersByTime(120);
    expect(getMark()).toEqual({ blockId: 'b100', isInView: true });
  });

  it('marks every step at once', () => {
    const { getMark, runBlocks } = startFollowing(false);
    runBlocks('b100', 'b200');
    expect(getMark().blockId).toBe('b200');
    vi.advanceTimersByTime(120);
    expect(getMark().isInView).toBe(true);
  });

  it('holds the list still after a touch', () => {
    const { viewport, getMark, runBlocks } = startFollowing(true);
    viewport.events.emit('touch');
    runBlocks('b100');
    vi.advanceTimersByTime(3000);
    expect(viewport.getScrollOffset()).toBe(0);
    vi.advanceTimersByTime(1000);
    expect(getMark()).toEqual({ blockId: 'b100', isInView: true });
  });
});
