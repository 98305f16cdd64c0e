import type { BlockProgram } from '@blinkbench/engine/blocks';
import { runRobotProgram, type Board } from '@blinkbench/engine/robot';
import { create, createStore, type StoreApi } from 'zustand';

import {
  advancePlayback,
  createIdlePlayback,
  getFrameDurationMs,
  isAtFinalFrame,
  isInProgress,
  type Playback,
} from './playback';

const SPEEDS = [1, 2, 4, 0.5];

/** One value for all levels, so that it carries over to the next. */
export const usePlaybackSpeed = create(() => SPEEDS[0]);

export function cycleSpeed(): void {
  usePlaybackSpeed.setState((speed) => SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]);
}

export interface PlaybackState {
  playback: Playback;
  /** Starts a run, or resumes a paused one. */
  run(program: BlockProgram, boards: Board[]): void;
  /** Runs one block and pauses. */
  step(program: BlockProgram, boards: Board[]): void;
  pause(): void;
  /** Puts the robot back at the start of `boardIndex`, which defaults to the displayed board. */
  reset(boardIndex?: number): void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function createPlaybackStore(): PlaybackStore {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<PlaybackState>((set, get) => {
    function setPlayback(playback: Playback): void {
      clearTimeout(timer);
      if (playback.status === 'running' || (playback.status === 'paused' && isAtFinalFrame(playback))) {
        timer = setTimeout(
          () => setPlayback(advancePlayback(playback)),
          getFrameDurationMs(playback) / usePlaybackSpeed.getState(),
        );
      }
      set({ playback });
    }

    function preparePlayback(program: BlockProgram, boards: Board[]): Playback {
      const { playback } = get();
      if (isInProgress(playback)) return playback;
      return { ...createIdlePlayback(playback.boardIndex), runs: runRobotProgram(program, boards) };
    }

    return {
      playback: createIdlePlayback(0),
      run: (program, boards) => setPlayback({ ...preparePlayback(program, boards), status: 'running' }),
      step: (program, boards) =>
        setPlayback(advancePlayback({ ...preparePlayback(program, boards), status: 'paused' })),
      pause() {
        const { playback } = get();
        if (playback.status === 'running') setPlayback({ ...playback, status: 'paused' });
      },
      reset: (boardIndex = get().playback.boardIndex) => setPlayback(createIdlePlayback(boardIndex)),
    };
  });
}
