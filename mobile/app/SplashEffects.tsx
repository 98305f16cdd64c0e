import { browserWindow } from '@blinkbench/mobile/src/lib/browser';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useLayoutEffect } from 'react';

/** Hides the splash screen in the commit that mounts the first screen, so that no frame shows both or neither. */
export function SplashEffects(): null {
  useLayoutEffect(() => {
    hideSplashScreen();
    browserWindow?.document.getElementById('splash')?.remove();
  }, []);

  return null;
}
