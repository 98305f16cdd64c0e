import { getDistance, type Point } from '@blinkbench/engine/circuit';
import { convertToCanvasPoint, measurePinch, pinchViewport, type Pinch } from '@blinkbench/engine/layout';

import type { CanvasGestureHandlers, CanvasInteraction, CanvasTouch } from '../types';
import type { ViewportController } from './viewport-controller';

const FINGER_RADIUS_PX = 22;
const MOUSE_RADIUS_PX = 12;
const LONG_PRESS_MS = 500;
export const DRAG_THRESHOLD_PX = 8;

/** Recognises taps, long presses, drags, pans and pinches. `points` are all pointers that are down, in the view's pixels. */
export class CanvasGestures {
  /** The state of the Shift key at the latest press. */
  isShiftHeld?: boolean;
  private handlers?: CanvasGestureHandlers;
  private touchDown: CanvasTouch = { point: { x: 0, y: 0 }, radius: 0 };
  /** Where the only pointer went down, until it moves away or another joins it. */
  private pressPoint?: Point;
  /** The pointers that the viewport has followed, and where they have moved since. */
  private appliedPinch?: Pinch;
  private pendingPinch?: Pinch;
  /** The long press or the drag in progress. */
  private interaction?: CanvasInteraction;
  private longPressTimer?: ReturnType<typeof setTimeout>;

  constructor(readonly controller: Pick<ViewportController, 'store' | 'adjustViewport' | 'setTouched'>) {}

  setHandlers(handlers: CanvasGestureHandlers): void {
    this.handlers = handlers;
  }

  addPointer(points: readonly Point[], isMouse: boolean): void {
    this.cancelInteraction();
    this.applyPinch();
    this.appliedPinch = measurePinch(points);
    this.controller.setTouched(true);
    if (points.length > 1) return;
    this.pressPoint = points[0];
    this.touchDown = this.createTouch(points[0], isMouse);
    this.longPressTimer = setTimeout(() => {
      this.interaction = this.handlers?.startLongPress?.(this.touchDown);
    }, LONG_PRESS_MS);
  }

  movePointers(points: readonly Point[]): void {
    if (this.pressPoint) {
      if (getDistance(this.pressPoint, points[0]) < DRAG_THRESHOLD_PX) return;
      this.cancelInteraction();
      this.interaction = this.handlers?.startDrag?.(this.touchDown);
    }
    if (this.interaction) {
      const { x, y } = convertToCanvasPoint(this.controller.store.getState(), points[0]);
      return this.interaction.update?.({ x: x - this.touchDown.point.x, y: y - this.touchDown.point.y });
    }
    const isScheduled = this.pendingPinch !== undefined;
    this.pendingPinch = measurePinch(points);
    // Each finger of a pinch reports its own move, so those wait for the frame.
    if (points.length === 1) this.applyPinch();
    else if (!isScheduled) requestAnimationFrame(() => this.applyPinch());
  }

  releasePointer(): void {
    const { interaction, pressPoint } = this;
    this.applyPinch();
    this.appliedPinch = this.interaction = undefined;
    this.cancelInteraction();
    // A slow tap still counts where a long press has no meaning.
    if (interaction) interaction.finish();
    else if (pressPoint) this.handlers?.onTap(this.touchDown);
  }

  /** Follows the release of the last pointer, or an interruption. */
  endGesture(): void {
    this.cancelInteraction();
    this.controller.setTouched(false);
  }

  hoverPointer(point: Point | null): void {
    this.handlers?.onHover?.(point && this.createTouch(point, true));
  }

  private createTouch(point: Point, isMouse: boolean): CanvasTouch {
    const viewport = this.controller.store.getState();
    const radius = (isMouse ? MOUSE_RADIUS_PX : FINGER_RADIUS_PX) / viewport.scale;
    return { point: convertToCanvasPoint(viewport, point), radius, isShiftHeld: this.isShiftHeld };
  }

  private cancelInteraction(): void {
    clearTimeout(this.longPressTimer);
    this.interaction?.cancel();
    this.interaction = this.pressPoint = undefined;
  }

  private applyPinch(): void {
    const { appliedPinch, pendingPinch } = this;
    if (!pendingPinch) return;
    this.appliedPinch = pendingPinch;
    this.pendingPinch = undefined;
    if (appliedPinch) this.controller.adjustViewport((viewport) => pinchViewport(viewport, appliedPinch, pendingPinch));
  }
}
