import type { Point } from '@blinkbench/engine/circuit';
import { DeviceEventEmitter } from 'react-native';
import { PointerType, State, type GestureType } from 'react-native-gesture-handler';

import { advanceTime, dispatchEvents } from './clock';
import { findTouchTarget, getFrame } from './layout';
import { listAncestors, type NativeView } from './view-tree';

/** Gesture Handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };
/** The distance at which a pan with no criteria of its own activates. */
const TOUCH_SLOP = 10;
const MOVE_STEP_COUNT = 8;
const FRAME_MS = 16;

interface Recognizer {
  gesture: GestureType;
  view: NativeView;
  state: State;
}

function listRecognizers(view: NativeView): Recognizer[] {
  const gestures = view.gestures.filter(({ config }) => config.enabled !== false);
  return gestures.map((gesture) => ({ gesture, view, state: State.UNDETERMINED }));
}

/** The rules of the native PanGestureHandler's `shouldFail` and `shouldActivate`. */
function getPanState(config, { x, y }: Point): State {
  const exceedsOffsets = (prefix: string) =>
    x < config[`${prefix}XStart`] ||
    x > config[`${prefix}XEnd`] ||
    y < config[`${prefix}YStart`] ||
    y > config[`${prefix}YEnd`];
  const distance = Math.hypot(x, y);
  if (exceedsOffsets('failOffset') || (config.activateAfterLongPress && distance >= TOUCH_SLOP)) return State.FAILED;
  const hasActiveOffsets = Object.keys(config).some((key) => key.startsWith('activeOffset'));
  const minDistance = config.minDist ?? (hasActiveOffsets ? Infinity : TOUCH_SLOP);
  return exceedsOffsets('activeOffset') || distance >= minDistance ? State.ACTIVE : State.BEGAN;
}

/**
 * Fingers on the screen. It simulates the native side: it sends Gesture Handler's events to the pans under the first
 * finger, and responder events to the Pressable there. A pan that activates cancels the others and the press.
 */
export class Touch {
  private points: Point[];
  private recognizers: Recognizer[];
  private responder?: NativeView;

  private constructor(private readonly startPoints: Point[]) {
    const ancestors = listAncestors(findTouchTarget(startPoints[0]));
    this.recognizers = ancestors.flatMap(listRecognizers);
    this.responder = ancestors.find(({ props }) => props.onStartShouldSetResponder?.());
  }

  static async start(...points: Point[]) {
    const touch = new Touch(points);
    await dispatchEvents(() => touch.pressDown());
    return touch;
  }

  async moveTo(...endPoints: Point[]) {
    for (let stepCount = MOVE_STEP_COUNT; stepCount > 0; stepCount--) {
      this.points = this.points.map(({ x, y }, index) => ({
        x: x + (endPoints[index].x - x) / stepCount,
        y: y + (endPoints[index].y - y) / stepCount,
      }));
      await dispatchEvents(() => this.reportMove());
      await advanceTime(FRAME_MS);
    }
  }

  release() {
    return dispatchEvents(() => {
      this.emitTouchEvent('up');
      for (const recognizer of this.recognizers) {
        this.setState(recognizer, recognizer.state === State.ACTIVE ? State.END : State.FAILED);
      }
      this.emitResponderEvent('onResponderRelease');
    });
  }

  private pressDown() {
    for (const index of this.startPoints.keys()) {
      this.points = this.startPoints.slice(0, index + 1);
      this.emitTouchEvent('down');
    }
    this.emitResponderEvent('onResponderGrant');
    for (const recognizer of this.recognizers) {
      this.setState(recognizer, State.BEGAN);
      const holdMs = recognizer.gesture.config.activateAfterLongPress as number | undefined;
      if (holdMs) setTimeout(() => recognizer.state === State.BEGAN && this.setState(recognizer, State.ACTIVE), holdMs);
    }
  }

  private reportMove() {
    this.emitTouchEvent('move');
    for (const recognizer of this.recognizers) {
      const { state, gesture } = recognizer;
      if (state === State.BEGAN) this.setState(recognizer, getPanState(gesture.config, this.getTranslation()));
      if (recognizer.state === State.ACTIVE) this.emitGestureEvent('onGestureHandlerEvent', recognizer);
    }
  }

  private setState(recognizer: Recognizer, state: State) {
    const oldState = recognizer.state;
    if (state === oldState) return;
    const others = this.recognizers.filter((other) => other !== recognizer);
    if (state === State.ACTIVE) {
      for (const other of others) this.setState(other, State.CANCELLED);
      this.emitResponderEvent('onResponderTerminate');
      this.responder = undefined;
    } else if (state !== State.BEGAN) {
      this.recognizers = others;
    }
    recognizer.state = state;
    this.emitGestureEvent('onGestureHandlerStateChange', recognizer, { oldState });
  }

  private getTranslation(): Point {
    return { x: this.points[0].x - this.startPoints[0].x, y: this.points[0].y - this.startPoints[0].y };
  }

  private emitTouchEvent(type: keyof typeof TOUCH_EVENT_TYPES) {
    for (const recognizer of this.recognizers) {
      this.emitGestureEvent('onGestureHandlerEvent', recognizer, { eventType: TOUCH_EVENT_TYPES[type] });
    }
  }

  private emitGestureEvent(eventName: string, { gesture, view, state }: Recognizer, fields = {}) {
    const frame = getFrame(view);
    const allTouches = this.points.map(({ x, y }) => ({ x: x - frame.x, y: y - frame.y, absoluteX: x, absoluteY: y }));
    const { x: translationX, y: translationY } = this.getTranslation();
    DeviceEventEmitter.emit(eventName, {
      ...{ handlerTag: gesture.handlerTag, state, pointerType: PointerType.TOUCH, translationX, translationY },
      ...{ ...allTouches[0], allTouches, changedTouches: allTouches, ...fields },
    });
  }

  private emitResponderEvent(handlerName: string) {
    const [{ x: pageX, y: pageY }] = this.points;
    const event = { nativeEvent: { pageX, pageY }, currentTarget: { measure: jest.fn() }, persist: jest.fn() };
    this.responder?.props[handlerName]?.({ ...event, preventDefault: jest.fn() });
  }
}
