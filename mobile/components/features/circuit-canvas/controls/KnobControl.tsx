import { getPartDefinition, transformPoint, type Component, type Point } from '@blinkbench/engine/circuit';
import { expandRect, getRectCenter } from '@blinkbench/engine/layout';
import { clampNumber } from '@blinkbench/engine/utilities';
import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { LiveCircuit } from '../types';
import { usePartState } from '../usePartState';
import { getRectStyle, type LiveControlProps } from './control-props';
import { getKnobValue } from './knob';

const TOUCH_RADIUS = 36;
/** Nearer to the centre than this, a finger has no clear direction. */
const DEAD_ZONE_PX = 6;
const STEP_PERCENT = 5;
const PERCENT_CHANGES: Record<string, number | undefined> = {
  increment: STEP_PERCENT,
  decrement: -STEP_PERCENT,
  ArrowUp: STEP_PERCENT,
  ArrowRight: STEP_PERCENT,
  ArrowDown: -STEP_PERCENT,
  ArrowLeft: -STEP_PERCENT,
  Home: -100,
  End: 100,
};

function createTurnGesture(view: View | null, component: Component, live: LiveCircuit): PanGesture {
  const turn: { center?: Point; value?: number } = {};
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => {
      turn.center = turn.value = undefined;
      view?.measureInWindow((x, y, width, height) => {
        turn.center = getRectCenter({ x, y, width, height });
      });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (!turn.center) return;
      const offset = { x: absoluteX - turn.center.x, y: absoluteY - turn.center.y };
      const hasDirection = Math.hypot(offset.x, offset.y) >= DEAD_ZONE_PX;
      turn.value = hasDirection ? getKnobValue(offset, component.props.rotation ?? 0, turn.value) : undefined;
      if (turn.value !== undefined) live.setInput(component.id, turn.value);
    });
}

/** Turns a potentiometer's knob to point at the finger that drags around it. */
export function KnobControl({ component, live, label }: LiveControlProps): ReactElement {
  const [view, setView] = useState<View | null>(null);
  const turnGesture = createTurnGesture(view, component, live);
  const percent = usePartState(live, component.id, (state) =>
    'position' in state ? Math.round(state.position * 100) : 0,
  );
  const center = transformPoint(component, getPartDefinition('potentiometer').anchors.knob);

  function applyAction(actionName: string): boolean {
    const change = PERCENT_CHANGES[actionName];
    if (change) live.setInput(component.id, clampNumber((percent ?? 0) + change, 0, 100) / 100);
    return change !== undefined;
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (applyAction(event.key)) event.preventDefault();
  }

  return (
    <GestureDetector gesture={turnGesture}>
      <View
        ref={setView}
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent ?? 0}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => applyAction(nativeEvent.actionName)}
        {...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown: handleKeyDown })}
        className="rounded-full web:cursor-grab"
        style={getRectStyle(expandRect({ ...center, width: 0, height: 0 }, TOUCH_RADIUS))}
      />
    </GestureDetector>
  );
}
