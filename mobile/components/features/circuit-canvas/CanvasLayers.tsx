import type { SchematicLayout } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSceneLayers } from './scene/useSceneLayers';
import type { CanvasHighlight, CanvasPreviewStore, LiveCircuit } from './types';
import { ViewportLayers, type ViewportProps } from './viewport/ViewportLayers';

interface CanvasLayersProps extends ViewportProps {
  layout: SchematicLayout;
  live?: LiveCircuit;
  highlight?: CanvasHighlight;
  previewStore: CanvasPreviewStore;
}

/** The only part of the canvas that each step of a drag renders again. */
export function CanvasLayers({
  layout,
  live,
  highlight,
  previewStore,
  ...viewportProps
}: CanvasLayersProps): ReactElement {
  const preview = useStore(previewStore, (state) => state.preview);
  const layers = useSceneLayers({
    layout,
    live,
    preview: preview?.schematic,
    highlight: preview?.highlight ?? highlight,
  });
  return <ViewportLayers {...viewportProps} {...layers} />;
}
