import type { PartType } from '@blinkbench/engine/circuit';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { PartPlacer } from './usePartPlacer';

const DRAG_THRESHOLD_PX = 10;

export interface TileGestures {
  /** One gesture for the whole grid. It drags the part that `handleTouch` reported. */
  dragGesture: PanGesture;
  handleTouch: (type: PartType) => void;
  handlePress: (type: PartType) => void;
}

export function createTileGestures(placer: PartPlacer): TileGestures {
  // The worklets plugin copies the variables that a gesture callback captures, so what changes is kept in an object.
  const state: { touchedType?: PartType; hasDragged?: boolean } = {};
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD_PX)
    .maxPointers(1)
    .onBegin(placer.prepareDrag)
    .onStart(() => {
      state.hasDragged = true;
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (state.touchedType) placer.updateDrag(state.touchedType, { x: absoluteX, y: absoluteY });
    })
    .onFinalize(({ absoluteX, absoluteY }, isSuccess) => {
      if (isSuccess && state.touchedType) placer.finishDrag(state.touchedType, { x: absoluteX, y: absoluteY });
      placer.cancelDrag();
      state.touchedType = undefined;
      // A browser sends a click to the tile at the end of a mouse drag.
      setTimeout(() => {
        state.hasDragged = false;
      });
    });

  return {
    dragGesture,
    handleTouch(type) {
      state.touchedType = type;
    },
    handlePress(type) {
      if (!state.hasDragged) placer.addPart(type);
    },
  };
}
