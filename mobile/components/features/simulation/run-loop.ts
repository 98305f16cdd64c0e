import type { AdvanceResult, Simulation } from '@blinkbench/engine/simulation';

/** The share of a 60 Hz frame that the simulation may use. The rest is left for touches and rendering. */
const FRAME_BUDGET_MS = 8;
/** A longer gap between frames is a stall, and the run does not catch up on it. */
const MAX_FRAME_INTERVAL_MS = 1000;

/**
 * Advances `simulation` in step with the real clock, and calls `onFrame` after each animation frame. Ends by itself at
 * a breakpoint, an error or `endMs` of virtual time. Returns a function that cancels it.
 */
export function startRunLoop(
  simulation: Pick<Simulation, 'timeMs' | 'advanceSlice'>,
  endMs: number,
  onFrame: (result: AdvanceResult) => void,
): () => void {
  let previousStartMs = performance.now();
  let targetMs = simulation.timeMs;
  let requestId = requestAnimationFrame(runFrame);

  function runFrame(): void {
    const startMs = performance.now();
    targetMs = Math.min(endMs, targetMs + Math.min(startMs - previousStartMs, MAX_FRAME_INTERVAL_MS));
    previousStartMs = startMs;

    let result: AdvanceResult;
    do {
      result = simulation.advanceSlice(targetMs);
    } while (result === 'yielded' && performance.now() - startMs < FRAME_BUDGET_MS);
    // A device that cannot keep up runs slower than real time, and builds up no backlog.
    if (result === 'yielded') targetMs = simulation.timeMs;

    const hasEnded = result === 'stopped' || result === 'breakpoint' || simulation.timeMs >= endMs;
    if (!hasEnded) requestId = requestAnimationFrame(runFrame);
    onFrame(result);
  }

  return () => cancelAnimationFrame(requestId);
}
