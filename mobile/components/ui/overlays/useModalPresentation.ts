import { useLayoutEffect, useState } from 'react';

import { blockRepeatTap } from '../controls/tap-guard';

/** UIKit needs about a frame to dismiss a modal with no animation. An unmounted Modal gets no `onDismiss`. */
const DISMISSAL_DURATION_MS = 80;

let latestDismissalTimeMs = -Infinity;

/** Calls `present` once no modal is being dismissed. The returned function records the modal's own dismissal. */
function schedulePresentation(present: () => void): () => void {
  const isDismissing = performance.now() - latestDismissalTimeMs < DISMISSAL_DURATION_MS;
  const timer = isDismissing ? setTimeout(present, DISMISSAL_DURATION_MS) : undefined;
  if (!isDismissing) present();
  blockRepeatTap();
  return () => {
    clearTimeout(timer);
    latestDismissalTimeMs = performance.now();
    blockRepeatTap();
  };
}

/**
 * Returns whether the calling modal may be presented. iOS refuses to present one while another is being dismissed, and
 * React Native does not retry.
 */
export function useModalPresentation(): boolean {
  const [isPresented, setIsPresented] = useState(false);
  useLayoutEffect(() => schedulePresentation(() => setIsPresented(true)), []);
  return isPresented;
}
