import { clampNumber } from '@blinkbench/engine/utilities';
import { useEffect, useState } from 'react';

/** Returns a value that follows `target`, and changes by at most `ratePerMs` each millisecond. */
export function useSlewedValue(target: number, ratePerMs: number): number {
  const [state, setState] = useState({ value: target, target });
  if (state.target !== target) setState({ value: state.value, target });
  const isMoving = state.value !== target;

  useEffect(() => {
    if (!isMoving) return;
    let previousTimeMs = performance.now();
    let frameId = 0;
    function advanceFrame(): void {
      const timeMs = performance.now();
      const maxChange = (timeMs - previousTimeMs) * ratePerMs;
      previousTimeMs = timeMs;
      setState((current) => ({
        target: current.target,
        value: clampNumber(current.target, current.value - maxChange, current.value + maxChange),
      }));
      frameId = requestAnimationFrame(advanceFrame);
    }
    frameId = requestAnimationFrame(advanceFrame);
    return () => cancelAnimationFrame(frameId);
  }, [isMoving, ratePerMs]);

  return state.value;
}
