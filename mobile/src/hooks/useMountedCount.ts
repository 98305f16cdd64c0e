import { useEffect, useState } from 'react';

/**
 * Returns how many of a view's first `itemCount` items to mount: `countPerFrame` at first, and as many more in each frame,
 * so that touches are handled in between. Once they are all mounted it returns Infinity, also for items that are added.
 */
export function useMountedCount(itemCount: number, countPerFrame: number): number {
  const [mountedCount, setMountedCount] = useState(itemCount > countPerFrame ? countPerFrame : Infinity);
  useEffect(() => {
    if (mountedCount === Infinity) return undefined;
    const nextCount = mountedCount + countPerFrame;
    const frameRequest = requestAnimationFrame(() => setMountedCount(nextCount < itemCount ? nextCount : Infinity));
    return () => cancelAnimationFrame(frameRequest);
  }, [mountedCount, itemCount, countPerFrame]);
  return mountedCount;
}
