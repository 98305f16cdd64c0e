import { transformPoint, type Component, type PartState, type Rect } from '@blinkbench/engine/circuit';
import { expandRect, getRectCenter, type SchematicLayout } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { findDisplayRect, getPartDrawing } from './drawings/part-drawings';
import { PartArtwork } from './scene/PartShape';
import { Scene } from './scene/Scene';

const MARGIN = 24;

type PartStates = Partial<Record<string, PartState>>;

/** SVG elements, and the region of them to show. */
export interface StillPicture {
  rect: Rect;
  content: ReactElement;
}

/** The sprites in the pose that `state` gives them, or at rest without it. */
function StillSprites({ component, state }: { component: Component; state?: PartState }): ReactElement[] {
  return (getPartDrawing(component).sprites ?? []).map((sprite, index) => {
    const pose = (state && sprite.getPose?.(state, 0)) ?? {};
    const { x = 0, y = 0, angleDegrees = 0, scale = 1 } = pose;
    const center = getRectCenter(sprite.rect);
    return (
      <G
        key={index}
        opacity={pose.opacity ?? (sprite.isLiveOnly ? 0 : 1)}
        transform={`translate(${center.x + x} ${center.y + y}) rotate(${angleDegrees}) scale(${scale}) translate(${-center.x} ${-center.y})`}
      >
        {sprite.content ?? (state && sprite.renderContent?.(state))}
      </G>
    );
  });
}

/** Returns undefined for an empty circuit. */
export function drawCircuitPicture(layout: SchematicLayout, states: PartStates = {}): StillPicture | undefined {
  if (!layout.bounds) return undefined;
  const sprites = layout.schematic.components.map((component) => {
    const { x, y } = transformPoint(component, { x: 0, y: 0 });
    return (
      <G key={component.id} transform={`translate(${x} ${y}) rotate(${component.props.rotation ?? 0})`}>
        <StillSprites component={component} state={states[component.id]} />
      </G>
    );
  });
  return {
    rect: expandRect(layout.bounds, MARGIN),
    content: (
      <>
        <Scene isLive layout={layout} />
        {sprites}
      </>
    ),
  };
}

/** Returns undefined unless `component` is a display. */
export function drawDisplayPicture(component: Component, state: PartState | undefined): StillPicture | undefined {
  const rect = findDisplayRect(component);
  if (!rect) return undefined;
  return {
    rect,
    content: (
      <>
        <PartArtwork isLive type={component.type} props={component.props} />
        <StillSprites component={component} state={state} />
      </>
    ),
  };
}
