import type { GameLevel } from '@blinkbench/contracts/content';
import { countStatements, type BlockProgram } from '@blinkbench/engine/blocks';
import { getStarCount } from '@blinkbench/engine/robot';
import type { RunningBlockSource } from '@blinkbench/mobile/components/features/block-editor';
import { useIsScreenVisible } from '@blinkbench/mobile/src/hooks/useIsScreenVisible';
import { useUndoHistory, type UndoControls } from '@blinkbench/mobile/src/hooks/useUndoHistory';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { LevelProgress } from '../game-progress';
import { getLevelProgram, saveLevelProgram, saveLevelResult } from './level-storage';
import { getCurrentFrame, isInProgress, type PlaybackStatus } from './playback';
import { createPlaybackStore, type PlaybackStore } from './playback.store';

export interface LevelSession {
  history: UndoControls<BlockProgram>;
  blockCount: number;
  playbackStore: PlaybackStore;
  status: PlaybackStatus;
  runningBlock: RunningBlockSource;
  /** Runs the program, or pauses it while it runs. */
  toggleRun(): void;
  stepProgram(): void;
}

/** Joins a level's program to its playback: an edit is stored and resets the run, and a result is stored. */
export function useLevelSession(progress: LevelProgress<GameLevel>): LevelSession {
  const { level } = progress;
  const [playbackStore] = useState(createPlaybackStore);
  const [initialProgram] = useState(() => getLevelProgram(level));
  const { run, step, pause, reset } = playbackStore.getState();
  const status = useStore(playbackStore, ({ playback }) => playback.status);
  const isVisible = useIsScreenVisible();

  const handleProgramChange = (program: BlockProgram): void => {
    reset();
    saveLevelProgram(level.id, program);
  };
  const history = useUndoHistory(initialProgram, handleProgramChange);
  const blockCount = countStatements(history.value);

  const handleResult = useEffectEvent((isWon: boolean) => {
    playLightHaptic();
    if (blockCount > 0) saveLevelResult(progress, isWon ? getStarCount(level.blockLimits, blockCount) : 0);
  });
  useEffect(() => {
    if (status === 'won' || status === 'failed') handleResult(status === 'won');
  }, [status]);
  useEffect(() => {
    if (!isVisible) pause();
  }, [isVisible, pause]);
  useEffect(() => () => reset(), [reset]);

  const runningBlock: RunningBlockSource = {
    subscribe: playbackStore.subscribe,
    getBlockId() {
      const { playback } = playbackStore.getState();
      return isInProgress(playback) ? (getCurrentFrame(playback)?.blockId ?? null) : null;
    },
  };

  return {
    history,
    blockCount,
    playbackStore,
    status,
    runningBlock,
    toggleRun: () => (status === 'running' ? pause() : run(history.value, level.tests)),
    stepProgram: () => step(history.value, level.tests),
  };
}
