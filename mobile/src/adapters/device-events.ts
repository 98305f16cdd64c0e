import NetInfo from '@react-native-community/netinfo';

/** Each method returns the function that unsubscribes. */
export interface DeviceEvents {
  onReconnect(listener: () => void): () => void;
  /** Another browser tab changed `key`, or possibly any key if `key` is null. A phone app has no other instance. */
  onStorageChange?(listener: (key: string | null) => void): () => void;
}

export function createDeviceEvents(): DeviceEvents {
  return {
    onReconnect(listener) {
      // By default NetInfo tests reachability with requests to a third party.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      let wasConnected = true;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected && !wasConnected) listener();
        wasConnected = Boolean(isConnected);
      });
    },
  };
}
