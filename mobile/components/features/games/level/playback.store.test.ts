import { parseBlockNotation } from '@blinkbench/engine/blocks';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createPlaybackStore } from './playback.store';

const program = parseBlockNotation('setup:\n  forward()\n  forward()');
const shortBoard = { rows: ['>#G'] };
const longBoard = { rows: ['>##G'] };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('starts on the displayed board, wraps around, and stops on the first board that fails', () => {
  const store = createPlaybackStore();
  store.getState().reset(2);
  store.getState().run(program, [shortBoard, longBoard, shortBoard]);
  vi.runAllTimers();
  expect(store.getState().playback).toMatchObject({ status: 'failed', boardIndex: 1, wonBoardIndexes: [2, 0] });
});

it('waits after a step, and reaches the result by itself after the last one', () => {
  const store = createPlaybackStore();
  for (const expectedStatus of ['paused', 'won']) {
    store.getState().step(program, [shortBoard]);
    vi.runAllTimers();
    expect(store.getState().playback.status).toBe(expectedStatus);
  }
});

it.each([
  ['pause', 'paused'],
  ['reset', 'idle'],
] as const)('cancels the next frame on %s', (action, expectedStatus) => {
  const store = createPlaybackStore();
  store.getState().run(program, [shortBoard]);
  store.getState()[action]();
  vi.runAllTimers();
  expect(store.getState().playback).toMatchObject({ status: expectedStatus, frameIndex: 0 });
});
