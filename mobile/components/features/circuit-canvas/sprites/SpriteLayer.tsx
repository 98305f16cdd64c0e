import { sortByDrawOrder, type SchematicLayout } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { WireDragLayer } from '../scene/DraggedWire';
import { DragLayer } from '../scene/SceneLayers';
import type { CanvasPreviewStore, LiveCircuit } from '../types';
import type { ViewportController } from '../viewport/viewport-controller';
import { CurrentFlow } from './CurrentFlow';
import { PartSprites } from './PartSprites';
import { ResolutionContext } from './SvgRegion';

interface SpriteLayerProps {
  layout: SchematicLayout;
  previewStore: CanvasPreviewStore;
  live?: LiveCircuit;
  controller: ViewportController;
}

/** Whatever changes from frame to frame. On Android, any change inside an `Svg` repaints its whole bitmap. */
export function SpriteLayer({ layout, previewStore, live, controller }: SpriteLayerProps): ReactElement {
  // Powers of two, so that a pinch rarely redraws.
  const resolution = useStore(controller.store, ({ scale }) => 2 ** Math.max(Math.round(Math.log2(scale)), 0));
  return (
    <View aria-hidden className="pointer-events-none absolute">
      <ResolutionContext value={resolution}>
        {live && <PartSprites components={sortByDrawOrder(layout.schematic.components)} live={live} />}
        {live?.getWireCurrentMa && <CurrentFlow layout={layout} live={live} />}
        <DragLayer layout={layout} previewStore={previewStore} />
        <WireDragLayer layout={layout} previewStore={previewStore} />
      </ResolutionContext>
    </View>
  );
}
