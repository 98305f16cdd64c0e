import type { Schematic } from '@blinkbench/engine/circuit';
import { isWireAttached, routeMovedWires, type SchematicLayout } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CanvasHighlight, CanvasPreviewStore, LiveCircuit } from '../types';
import { CurrentFlow } from './CurrentFlow';
import { HighlightMarks } from './HighlightMarks';
import { hasOverlay, LivePartOverlay } from './PartShape';
import { Scene } from './Scene';

interface LayerProps {
  layout: SchematicLayout;
  previewStore: CanvasPreviewStore;
  live?: LiveCircuit;
}

/** Returns the ids of the parts that the drag in progress moves or adds. The set is the same for each of its steps. */
function useDraggedIds({ components }: Schematic, previewStore: CanvasPreviewStore): Set<string> {
  const ids = useStore(
    previewStore,
    useShallow(({ preview }) =>
      (preview?.schematic?.components ?? [])
        .filter((component, index) => component !== components[index])
        .map(({ id }) => id),
    ),
  );
  return new Set(ids);
}

/** Changes only with an edit, and when a drag or a run starts or ends. */
export function StaticLayer({ layout, previewStore, live }: LayerProps): ReactElement {
  const { schematic } = layout;
  const draggedIds = useDraggedIds(schematic, previewStore);
  if (draggedIds.size === 0) return <Scene layout={layout} isLive={live !== undefined} />;
  return (
    <Scene
      layout={layout}
      components={schematic.components.filter(({ id }) => !draggedIds.has(id))}
      wires={schematic.wires.filter((wire) => !isWireAttached(wire, draggedIds))}
    />
  );
}

/** Dragged parts, highlights and whatever a run moves. It is all that a step of a drag renders. */
export function DynamicLayer({
  layout,
  previewStore,
  live,
  highlight,
}: LayerProps & { highlight?: CanvasHighlight }): ReactElement {
  const { components, wires } = layout.schematic;
  const preview = useStore(previewStore, (state) => state.preview);
  const draggedIds = useDraggedIds(layout.schematic, previewStore);
  const draggedWires = draggedIds.size > 0 ? wires.filter((wire) => isWireAttached(wire, draggedIds)) : [];
  const schematic = preview?.schematic;
  const shownLayout = schematic
    ? { ...layout, schematic, routes: routeMovedWires(schematic, draggedWires, layout) }
    : layout;
  const shownHighlight = preview?.highlight ?? highlight;

  return (
    <>
      {schematic && (
        <Scene
          layout={shownLayout}
          components={schematic.components.filter(({ id }) => draggedIds.has(id))}
          wires={draggedWires}
        />
      )}
      {live &&
        components
          .filter(hasOverlay)
          .map((component) => <LivePartOverlay key={component.id} component={component} live={live} />)}
      {shownHighlight && <HighlightMarks layout={shownLayout} highlight={shownHighlight} />}
      {live?.getWireCurrentMa && <CurrentFlow layout={layout} live={live} />}
    </>
  );
}
