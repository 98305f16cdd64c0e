import type { DeviceEvents } from './device-events';

function listenToWindow<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): () => void {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

export function createDeviceEvents(): DeviceEvents {
  return {
    onReconnect: (listener) => listenToWindow('online', listener),
    onStorageChange(listener) {
      const unsubscribeFromStorage = listenToWindow('storage', ({ key }) => listener(key));
      // A page gets no storage events while it is in the back/forward cache.
      const unsubscribeFromPageShow = listenToWindow('pageshow', ({ persisted }) => {
        if (persisted) listener(null);
      });
      return () => {
        unsubscribeFromStorage();
        unsubscribeFromPageShow();
      };
    },
  };
}
