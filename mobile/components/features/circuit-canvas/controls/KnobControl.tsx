import type { Component } from '@blinkbench/engine/circuit';
import { clampNumber } from '@blinkbench/engine/utilities';
import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';

import { listOperableInputs, useInputValue } from '../inputs/part-inputs';
import type { LiveCircuit } from '../types';
import { createTurnGesture } from './control-gestures';
import type { LiveControlProps } from './control-props';
import { getKnobValue } from './knob';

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

function createKnobGesture(view: View | null, { id, props }: Component, live: LiveCircuit): LongPressGesture {
  let value: number | undefined;
  return createTurnGesture(view, {
    onMove(offset) {
      value = getKnobValue(offset, props.rotation ?? 0, value);
      live.setInput(id, value);
    },
    onEnd() {
      value = undefined;
    },
  });
}

/** Turns a knob to point at the finger that drags around it. */
export function KnobControl({ component, live, label, style }: LiveControlProps): ReactElement {
  const [view, setView] = useState<View | null>(null);
  const percent = Math.round(100 * Number(useInputValue(live, component.id, listOperableInputs(component)[0])));

  function applyAction(actionName: string): boolean {
    const change = PERCENT_CHANGES[actionName];
    if (change) live.setInput(component.id, clampNumber(percent + change, 0, 100) / 100);
    return change !== undefined;
  }

  const keyboardProps = { onKeyDown: (event: KeyboardEvent) => applyAction(event.key) && event.preventDefault() };
  return (
    <GestureDetector gesture={createKnobGesture(view, component, live)}>
      <View
        ref={setView}
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => applyAction(nativeEvent.actionName)}
        {...keyboardProps}
        className="rounded-full web:cursor-grab"
        style={style}
      />
    </GestureDetector>
  );
}
