import type { Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { restoreSession } from '@blinkbench/mobile/src/services/session.service';
import { loadSettings } from '@blinkbench/mobile/src/stores/settings.store';
import { useEffect, useState } from 'react';

import { FONT_LOADING } from './fonts';

/** Loads what the first frame needs. */
export function useIsAppReady(adapters: Adapters): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.all([FONT_LOADING, loadSettings(), restoreSession(adapters)]).then(() => setIsReady(true));
  }, [adapters]);

  return isReady;
}
