import type { Component } from '@blinkbench/engine/circuit';
import { getAdjustableProps } from '@blinkbench/mobile/components/ui';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';

import { listOperableInputs, useInputValue } from '../inputs/part-inputs';
import type { LiveCircuit } from '../types';
import { createTurnGesture } from './control-gestures';
import type { LiveControlProps } from './control-props';
import { getKnobValue } from './knob';

const STEP_PERCENT = 5;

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

  const onChange = (newPercent: number): void => live.setInput(component.id, newPercent / 100);
  return (
    <GestureDetector gesture={createKnobGesture(view, component, live)}>
      <View
        ref={setView}
        {...getAdjustableProps({ label, value: percent, min: 0, max: 100, keyStep: STEP_PERCENT, onChange })}
        className="rounded-full web:cursor-grab"
        style={style}
      />
    </GestureDetector>
  );
}
