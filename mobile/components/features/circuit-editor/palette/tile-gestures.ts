import type { PartType } from '@blinkbench/engine/circuit';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { PartPlacer } from './usePartPlacer';

const DRAG_THRESHOLD_PX = 10;
const HOLD_DURATION_MS = 200;

export interface TileGestures {
  /** One gesture for the whole grid. It drags the part that `handleTouch` reported. */
  dragGesture: PanGesture;
  isDragging: () => boolean;
  handleTouch: (type: PartType) => void;
  handlePress: (type: PartType) => void;
}

/** The worklets plugin copies the variables that a gesture callback captures, so what changes is kept in an object. */
export interface TileDragState {
  touchedType?: PartType;
  isDragging?: boolean;
}

/** `state` must outlive the result: `needsHold` can change after a mouse has pressed a tile. */
export function createTileGestures(placer: PartPlacer, state: TileDragState, needsHold: boolean): TileGestures {
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(placer.prepareDrag)
    .onStart(({ absoluteX, absoluteY }) => {
      state.isDragging = true;
      playLightHaptic();
      if (state.touchedType) placer.updateDrag(state.touchedType, { x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (state.touchedType) placer.updateDrag(state.touchedType, { x: absoluteX, y: absoluteY });
    })
    .onFinalize(({ absoluteX, absoluteY, translationX, translationY }, isSuccess) => {
      const type = isSuccess && state.touchedType;
      const isSlowTap = needsHold && Math.hypot(translationX, translationY) < DRAG_THRESHOLD_PX;
      if (type && isSlowTap) placer.addPart(type);
      else if (type) placer.finishDrag(type, { x: absoluteX, y: absoluteY });
      placer.cancelDrag();
      state.touchedType = undefined;
      // A browser sends a click to the tile at the end of a mouse drag.
      setTimeout(() => {
        state.isDragging = false;
      });
    });

  return {
    dragGesture: needsHold
      ? dragGesture.activateAfterLongPress(HOLD_DURATION_MS)
      : dragGesture.minDistance(DRAG_THRESHOLD_PX),
    isDragging: () => Boolean(state.isDragging),
    handleTouch(type) {
      state.touchedType = type;
    },
    handlePress(type) {
      if (!state.isDragging) placer.addPart(type);
    },
  };
}
