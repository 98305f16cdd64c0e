import type { Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { restoreSession } from '@blinkbench/mobile/src/services/session.service';
import { loadSettings } from '@blinkbench/mobile/src/stores/settings.store';
import { FONT_ASSETS } from '@blinkbench/mobile/src/theme';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

/** Loads what the first frame needs. A font that fails to load does not block the app. */
export function useIsAppReady(adapters: Adapters): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);

  useEffect(() => {
    void Promise.all([loadSettings(), restoreSession(adapters)]).then(() => setIsStateLoaded(true));
  }, [adapters]);

  return isStateLoaded && (areFontsLoaded || fontError !== null);
}
