import type { BoardRun, RobotFailure, RobotFrame } from '@blinkbench/engine/robot';

const ACTION_DURATION_MS = 440;
const TEST_DURATION_MS = 220;
/** Leaves time to see how a board ended before the next board or the result replaces it. */
const FINAL_FRAME_DURATION_MS = 650;

export type PlaybackStatus = 'idle' | 'running' | 'paused' | 'won' | 'failed';

/** A position in the recorded runs of one program, which has one run per board. */
export interface Playback {
  status: PlaybackStatus;
  /** Empty while idle. */
  runs: BoardRun[];
  boardIndex: number;
  frameIndex: number;
  wonBoardIndexes: number[];
}

export function createIdlePlayback(boardIndex: number): Playback {
  return { status: 'idle', runs: [], boardIndex, frameIndex: 0, wonBoardIndexes: [] };
}

export function isInProgress({ status }: Playback): boolean {
  return status === 'running' || status === 'paused';
}

export function getCurrentFrame({ runs, boardIndex, frameIndex }: Playback): RobotFrame | undefined {
  return runs[boardIndex]?.frames[frameIndex];
}

export function getFailure({ status, runs, boardIndex }: Playback): RobotFailure | null {
  return status === 'failed' ? runs[boardIndex].failure : null;
}

export function isAtFinalFrame({ runs, boardIndex, frameIndex }: Playback): boolean {
  return frameIndex + 1 === runs[boardIndex]?.frames.length;
}

/** Returns the duration of the current frame's animation at normal speed. */
export function getAnimationDurationMs(playback: Playback): number {
  const event = getCurrentFrame(playback)?.event;
  return event && event.type !== 'sensorRead' ? ACTION_DURATION_MS : TEST_DURATION_MS;
}

/** Returns how long the current frame is displayed at normal speed. */
export function getFrameDurationMs(playback: Playback): number {
  return isAtFinalFrame(playback) ? FINAL_FRAME_DURATION_MS : getAnimationDurationMs(playback);
}

/** Moves to the next frame, board or result. Boards wrap around, because a run starts on the displayed board. */
export function advancePlayback(playback: Playback): Playback {
  const { runs, boardIndex, frameIndex } = playback;
  if (!isAtFinalFrame(playback)) return { ...playback, frameIndex: frameIndex + 1 };
  if (runs[boardIndex].failure) return { ...playback, status: 'failed' };
  const wonBoardIndexes = [...playback.wonBoardIndexes, boardIndex];
  if (wonBoardIndexes.length === runs.length) return { ...playback, wonBoardIndexes, status: 'won' };
  return { ...playback, wonBoardIndexes, boardIndex: (boardIndex + 1) % runs.length, frameIndex: 0 };
}
