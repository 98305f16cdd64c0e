import { INVERSE_ROTATIONS, rotatePoint, type Component, type Point } from '@blinkbench/engine/circuit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';

import { pulseInput } from '../inputs/part-inputs';
import type { LiveCircuit } from '../types';
import { createDragGesture } from './control-gestures';
import type { LiveControlProps } from './control-props';

/** The drag from one end of an axis to the other, at any zoom. */
const TRAVEL_PX = 80;

function createStickGesture({ id, props }: Component, live: LiveCircuit): LongPressGesture {
  function deflectStick(screenOffset: Point): void {
    const offset = rotatePoint(screenOffset, { width: 0, height: 0 }, INVERSE_ROTATIONS[props.rotation ?? 0]);
    for (const axis of ['x', 'y'] as const) live.setInput(id, 0.5 + offset[axis] / TRAVEL_PX, axis);
  }
  return createDragGesture({
    onMove: (point, startPoint) => deflectStick({ x: point.x - startPoint.x, y: point.y - startPoint.y }),
    onEnd: (isTap) => (isTap ? pulseInput(live, id, 'pressed') : deflectStick({ x: 0, y: 0 })),
  });
}

/** Deflects a stick with a drag, until its release, and presses it with a tap. */
export function StickControl({ component, live, style }: LiveControlProps): ReactElement {
  return (
    <GestureDetector gesture={createStickGesture(component, live)}>
      <View collapsable={false} className="rounded-full web:cursor-grab" style={style} />
    </GestureDetector>
  );
}
