import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '../../../scripts/lib/chromium';

const DISABLED_FEATURES = [
  // Each window would preload the address bar's popups, which takes over a second of CPU time.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup'],
  // The switch replaces Playwright's, which disables paint holding and these background requests.
  ...[
    'PaintHolding',
    'AimEnabled',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
  ],
];

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--enable-features=WebBluetooth', `--disable-features=${DISABLED_FEATURES.join()}`],
  };
}
