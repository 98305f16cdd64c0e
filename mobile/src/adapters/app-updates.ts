export interface AppUpdates {
  /**
   * Caches the app for offline use, and calls `onUpdateReady` once a newer release is downloaded and on each later return
   * to the app. Returns the function that unsubscribes.
   */
  watchUpdates(onUpdateReady: () => void): () => void;
  /** Restarts this instance of the app on the downloaded release. */
  applyUpdate(): Promise<void>;
}

/** A phone app is updated by its store. */
export function createAppUpdates(): AppUpdates | undefined {
  return undefined;
}
