import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';

import { pulseInput } from '../inputs/part-inputs';
import type { LiveCircuit } from '../types';
import { createTurnGesture } from './control-gestures';
import type { LiveControlProps } from './control-props';
import { DETENT_DEGREES, getBearingDegrees } from './knob';

function createDialGesture(view: View | null, componentId: string, live: LiveCircuit): LongPressGesture {
  let detentDegrees: number | undefined;
  return createTurnGesture(view, {
    onMove(offset, startOffset) {
      detentDegrees ??= getBearingDegrees(startOffset, 0);
      const detentCount = Math.round(getBearingDegrees(offset, detentDegrees) / DETENT_DEGREES);
      if (detentCount === 0) return;
      detentDegrees = (detentDegrees + detentCount * DETENT_DEGREES) % 360;
      playLightHaptic();
      live.setInput(componentId, detentCount, 'turn');
    },
    onEnd(isTap) {
      detentDegrees = undefined;
      if (isTap) pulseInput(live, componentId, 'pressed');
    },
  });
}

/** Turns an endless knob with a drag around it, and presses it with a tap. */
export function DialControl({ component, live, style }: LiveControlProps): ReactElement {
  const [view, setView] = useState<View | null>(null);
  return (
    <GestureDetector gesture={createDialGesture(view, component.id, live)}>
      <View ref={setView} collapsable={false} className="rounded-full web:cursor-grab" style={style} />
    </GestureDetector>
  );
}
