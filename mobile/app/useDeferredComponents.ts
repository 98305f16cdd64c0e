import * as components from './deferred-components';

export type DeferredComponents = typeof components;

export interface DeferredComponentsState {
  components?: DeferredComponents;
  /** Present after a failed download. */
  retry?: () => void;
}

/** A phone app is one bundle, so it has nothing to wait for. */
export function useDeferredComponents(): DeferredComponentsState {
  return { components };
}
