import { hideToast, useToastStore } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastOutlet } from './ToastOutlet';

const BASE_DURATION_MS = 1800;
const DURATION_PER_CHARACTER_MS = 55;
const ACTION_DURATION_MS = 3500;

/** Announces, shows and times the toast that `showToast` set. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS + (toast.action ? ACTION_DURATION_MS : 0);
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastOutlet />;
}
