import type { AdvanceResult, Simulation } from '@blinkbench/engine/simulation';

/**
 * The simulation's share of each frame interval; the rest is left for touches and rendering. The share falls to the
 * minimum after a late frame, and grows back over two seconds with none.
 */
const MIN_FRAME_SHARE = 0.25;
const MAX_FRAME_SHARE = 0.5;
const FRAME_SHARE_INCREMENT = 0.002;
const TARGET_FRAME_INTERVAL_MS = 1000 / 60;
const LATE_FRAME_INTERVAL_MS = 20;
/** A stall between two frames advances virtual time by no more than this. */
const MAX_FRAME_INTERVAL_MS = 1000;

/**
 * Advances `simulation` at the rate of the real clock, and calls `onFrame` after each animation frame. Ends by itself
 * at a breakpoint, an error or `endMs` of virtual time. Returns a function that cancels it.
 */
export function startRunLoop(
  simulation: Pick<Simulation, 'timeMs' | 'advanceSlice'>,
  endMs: number,
  onFrame: (result: AdvanceResult) => void,
): () => void {
  let previousStartMs = performance.now();
  let targetMs = simulation.timeMs;
  let frameShare = MIN_FRAME_SHARE;
  // The first frame is left to the render that follows a start.
  let requestId = requestAnimationFrame(requestFrame);

  function requestFrame(): void {
    requestId = requestAnimationFrame(runFrame);
  }

  function runFrame(): void {
    const startMs = performance.now();
    const intervalMs = Math.min(startMs - previousStartMs, MAX_FRAME_INTERVAL_MS);
    previousStartMs = startMs;
    targetMs = Math.min(endMs, targetMs + intervalMs);
    frameShare =
      intervalMs > LATE_FRAME_INTERVAL_MS
        ? MIN_FRAME_SHARE
        : Math.min(frameShare + FRAME_SHARE_INCREMENT, MAX_FRAME_SHARE);
    const deadlineMs = startMs + Math.min(intervalMs, TARGET_FRAME_INTERVAL_MS) * frameShare;

    let result: AdvanceResult;
    do {
      result = simulation.advanceSlice(targetMs);
    } while (result === 'yielded' && performance.now() < deadlineMs);
    // A device that cannot keep up runs slower than real time, and builds up no backlog.
    if (result === 'yielded') targetMs = simulation.timeMs;

    const hasEnded = result === 'stopped' || result === 'breakpoint' || simulation.timeMs >= endMs;
    if (!hasEnded) requestFrame();
    onFrame(result);
  }

  return () => cancelAnimationFrame(requestId);
}
