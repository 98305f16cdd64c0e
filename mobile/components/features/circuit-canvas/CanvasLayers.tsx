import type { Size } from '@blinkbench/engine/circuit';
import type { SchematicLayout, Viewport } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { PartControls } from './controls/PartControls';
import { HighlightLayer, StaticLayer } from './scene/SceneLayers';
import { SpriteLayer } from './sprites/SpriteLayer';
import type { CanvasHighlight, CanvasPreviewStore, LiveCircuit } from './types';
import type { ViewportController } from './viewport/viewport-controller';
import { ViewportLayers } from './viewport/ViewportLayers';

interface CanvasLayersProps {
  layout: SchematicLayout;
  live?: LiveCircuit;
  highlight?: CanvasHighlight;
  previewStore: CanvasPreviewStore;
  controller: ViewportController;
  animatedViewport: SharedValue<Viewport>;
  size: Size;
  onActivatePart?: (componentId: string) => void;
}

/** Everything that pans and zooms, from the bottom of the drawing to its top. */
export function CanvasLayers({
  layout,
  live,
  highlight,
  previewStore,
  onActivatePart,
  ...viewportProps
}: CanvasLayersProps): ReactElement {
  const { components } = layout.schematic;
  return (
    <ViewportLayers
      {...viewportProps}
      staticLayer={<StaticLayer layout={layout} previewStore={previewStore} live={live} />}
      dynamicLayer={<HighlightLayer layout={layout} previewStore={previewStore} highlight={highlight} />}
    >
      <SpriteLayer layout={layout} previewStore={previewStore} live={live} controller={viewportProps.controller} />
      <PartControls components={components} live={live} onActivate={onActivatePart} />
    </ViewportLayers>
  );
}
