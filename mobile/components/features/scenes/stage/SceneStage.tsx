import type { SceneType } from '@blinkbench/engine/scenes';
import type { FC, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BedroomDrawing } from '../drawings/BedroomDrawing';
import { CrossingDrawing } from '../drawings/CrossingDrawing';
import { GateDrawing } from '../drawings/GateDrawing';
import { GreenhouseDrawing } from '../drawings/GreenhouseDrawing';
import { RoverDrawing } from '../drawings/RoverDrawing';
import { STAGE_HEIGHT, STAGE_WIDTH, StageContext, type Stage } from './stage-context';

const CORNER_RADIUS = 24;

const DRAWINGS: Record<SceneType, FC> = {
  rover: RoverDrawing,
  gate: GateDrawing,
  crossing: CrossingDrawing,
  bedroom: BedroomDrawing,
  greenhouse: GreenhouseDrawing,
};

/** Draws the scene in `store`, whose type must not change. The children go under the drawing. */
export function SceneStage({ store, scale, isThumbnail, actions, children }: PropsWithChildren<Stage>): ReactElement {
  const Drawing = DRAWINGS[useStore(store, ({ state }) => state.type)];
  return (
    <View
      className="overflow-hidden web:overflow-clip"
      style={{ width: STAGE_WIDTH * scale, height: STAGE_HEIGHT * scale, borderRadius: CORNER_RADIUS * scale }}
    >
      {children}
      <StageContext value={{ store, scale, isThumbnail, actions }}>
        <Drawing />
      </StageContext>
    </View>
  );
}
