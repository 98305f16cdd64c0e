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
    onStorageChange: (listener) => listenToWindow('storage', ({ key }) => listener(key)),
  };
}
