import type { Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { browserWindow } from '@blinkbench/mobile/src/lib/browser';
import { restoreSession } from '@blinkbench/mobile/src/services/session.service';
import { loadSettings } from '@blinkbench/mobile/src/stores/settings.store';
import { FONT_ASSETS } from '@blinkbench/mobile/src/theme';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

/** An exported web page declares and loads the fonts itself. */
const PAGE_FONT_FAMILIES = Array.from(browserWindow?.document.fonts ?? [], ({ family }) => family);
const MISSING_FONT_ASSETS = Object.fromEntries(
  Object.entries(FONT_ASSETS).filter(([family]) => !PAGE_FONT_FAMILIES.includes(family)),
);

/** Loads what the first frame needs. A font that fails to load does not block the app. */
export function useIsAppReady(adapters: Adapters): boolean {
  const [areFontsLoaded, fontError] = useFonts(MISSING_FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);

  useEffect(() => {
    void Promise.all([loadSettings(), restoreSession(adapters)]).then(() => setIsStateLoaded(true));
  }, [adapters]);

  return isStateLoaded && (areFontsLoaded || fontError !== null);
}
