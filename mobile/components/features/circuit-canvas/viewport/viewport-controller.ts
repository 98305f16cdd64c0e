import type { Viewport } from '@blinkbench/engine/layout';
import { Easing } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fitCircuit, type Framing } from './framing';

const TRANSITION_MS = 220;
const easeOut = Easing.out(Easing.cubic);

/** Holds the viewport outside React, so that a pan or a pinch renders nothing. */
export class ViewportController {
  readonly store: StoreApi<Viewport>;
  /** True from a manual pan or zoom until the next fit. */
  isUserAdjusted = false;
  /** Where the transition in progress ends, or else the current viewport. */
  target: Viewport;
  private isTouched = false;
  private frameId = 0;

  constructor(
    initialViewport: Viewport,
    private readonly isMotionReduced: boolean,
  ) {
    this.target = initialViewport;
    this.store = createStore(() => initialViewport);
  }

  /** Applies one step of a gesture at once. */
  adjustViewport(adjust: (viewport: Viewport) => Viewport): void {
    this.stopTransition();
    this.isUserAdjusted = true;
    this.target = adjust(this.store.getState());
    this.store.setState(this.target, true);
  }

  animateTo(target: Viewport, isUserAdjusted = this.isUserAdjusted): void {
    this.isUserAdjusted = isUserAdjusted;
    if (target === this.target) return;
    this.target = target;
    this.startTransition();
  }

  fitView(framing: Framing): void {
    this.animateTo(fitCircuit(framing), false);
  }

  /** The view never moves by itself under a finger: a transition waits until the finger lifts. */
  setTouched(isTouched: boolean): void {
    this.isTouched = isTouched;
    this.startTransition();
  }

  stopTransition(): void {
    cancelAnimationFrame(this.frameId);
  }

  private startTransition(): void {
    this.stopTransition();
    const { store, target } = this;
    const start = store.getState();
    if (this.isTouched || start === target) return;
    const startTimeMs = performance.now();
    const advanceFrame = (): void => {
      const progress = (performance.now() - startTimeMs) / TRANSITION_MS;
      if (progress >= 1 || this.isMotionReduced) return store.setState(target, true);
      const interpolateField = (key: keyof Viewport): number =>
        start[key] + (target[key] - start[key]) * easeOut(progress);
      store.setState({ x: interpolateField('x'), y: interpolateField('y'), scale: interpolateField('scale') }, true);
      this.frameId = requestAnimationFrame(advanceFrame);
    };
    this.frameId = requestAnimationFrame(advanceFrame);
  }
}
