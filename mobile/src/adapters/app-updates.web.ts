import { Workbox } from 'workbox-window';

import type { AppUpdates } from './app-updates';

export function createAppUpdates(): AppUpdates | undefined {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return undefined;
  const workbox = new Workbox('/sw.js');
  let registration: Promise<ServiceWorkerRegistration | void> | undefined;

  return {
    watchUpdates(onUpdateReady) {
      let isUpdateReady = false;
      function handleWaitingWorker(): void {
        isUpdateReady = true;
        onUpdateReady();
      }
      function handleVisibilityChange(): void {
        if (document.hidden) return;
        if (isUpdateReady) onUpdateReady();
        // The check rejects while offline.
        else void Promise.allSettled([workbox.update()]);
      }
      workbox.addEventListener('waiting', handleWaitingWorker);
      document.addEventListener('visibilitychange', handleVisibilityChange);
      registration ??= workbox.register().catch((error) => console.warn('Failed to register /sw.js', error));
      return () => {
        workbox.removeEventListener('waiting', handleWaitingWorker);
        document.removeEventListener('visibilitychange', handleVisibilityChange);
      };
    },
    async applyUpdate() {
      // Another tab may have activated the release already. Only the tab whose user asked is reloaded.
      if (!(await registration)?.waiting) return location.reload();
      workbox.addEventListener('controlling', () => location.reload());
      workbox.messageSkipWaiting();
    },
  };
}
