import type { Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { browserWindow } from '@blinkbench/mobile/src/lib/browser';
import { restoreSession } from '@blinkbench/mobile/src/services/session.service';
import { loadSettings } from '@blinkbench/mobile/src/stores/settings.store';
import { FONT_ASSETS } from '@blinkbench/mobile/src/theme';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState } from 'react';

/** An exported web page declares and loads the fonts itself. */
const PAGE_FONT_FAMILIES = Array.from(browserWindow?.document.fonts ?? [], ({ family }) => family);
const MISSING_FONT_ASSETS = Object.fromEntries(
  Object.entries(FONT_ASSETS).filter(([family]) => !PAGE_FONT_FAMILIES.includes(family)),
);

/** Loads what the first frame needs, and then hides the splash screen. A font that fails to load does not block the app. */
export function useIsAppReady(adapters: Adapters): boolean {
  const [areFontsLoaded, fontError] = useFonts(MISSING_FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([loadSettings(), restoreSession(adapters)]).then(() => setIsStateLoaded(true));
  }, [adapters]);

  useLayoutEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    browserWindow?.document.getElementById('splash')?.remove();
  }, [isReady]);

  return isReady;
}
