import {
  getComponentBounds,
  getPartDefinition,
  GRID_SIZE,
  listTerminalPins,
  type Component,
  type Schematic,
} from '@blinkbench/engine/circuit';
import {
  expandRect,
  getEnclosingRect,
  isWireAttached,
  listStripRects,
  routeMovedWires,
  sortByDrawOrder,
  type SchematicLayout,
} from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { PartFrame } from '../sprites/PartFrame';
import { SvgRegion } from '../sprites/SvgRegion';
import type { CanvasHighlight, CanvasPreviewStore, LiveCircuit } from '../types';
import { HighlightMarks } from './HighlightMarks';
import { PartArtwork } from './PartShape';
import { Proposal } from './Proposal';
import { Scene } from './Scene';
import { Wires } from './Wires';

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
  const draggedWireId = useStore(previewStore, ({ wireDrag }) => wireDrag?.wireId);
  if (draggedIds.size === 0 && !draggedWireId) return <Scene layout={layout} isLive={live !== undefined} />;
  return (
    <Scene
      layout={layout}
      components={schematic.components.filter(({ id }) => !draggedIds.has(id))}
      wires={schematic.wires.filter((wire) => wire.id !== draggedWireId && !isWireAttached(wire, draggedIds))}
    />
  );
}

/** Changes only with the highlight and the hovered pin. It is empty during a drag. */
export function HighlightLayer({
  layout,
  previewStore,
  highlight,
}: LayerProps & { highlight?: CanvasHighlight }): ReactElement {
  const shownHighlight = useStore(previewStore, ({ preview }) =>
    preview?.schematic ? undefined : (preview?.highlight ?? highlight),
  );
  const hover = useStore(previewStore, (state) => state.hover);
  return (
    <>
      {hover && <HighlightMarks layout={layout} highlight={hover} />}
      {shownHighlight && <HighlightMarks layout={layout} highlight={shownHighlight} />}
      {shownHighlight?.proposal && <Proposal layout={shownHighlight.proposal} />}
    </>
  );
}

function DraggedPart({ type, props }: Pick<Component, 'type' | 'props'>): ReactElement {
  const { width, height } = getPartDefinition(type, props);
  return (
    <SvgRegion rect={{ x: 0, y: 0, width, height }}>
      <PartArtwork type={type} props={props} />
    </SvgRegion>
  );
}

/** All that a step of a drag renders. It transforms each dragged part's view, and redraws only the region of their wires. */
export function DragLayer({ layout, previewStore }: LayerProps): ReactElement | null {
  const preview = useStore(previewStore, (state) => state.preview);
  const draggedIds = useDraggedIds(layout.schematic, previewStore);
  if (!preview?.schematic) return null;
  const { schematic, highlight } = preview;
  const components = schematic.components.filter(({ id }) => draggedIds.has(id));
  const wires = schematic.wires.filter((wire) => isWireAttached(wire, draggedIds));
  const shownLayout = { ...layout, schematic, routes: routeMovedWires(schematic, wires, layout) };
  const bounds = getEnclosingRect([
    ...components.map(getComponentBounds),
    ...wires.flatMap(({ id }) => shownLayout.routes.get(id)?.bounds ?? []),
    ...listStripRects(schematic, components.flatMap(listTerminalPins)),
  ]);
  return (
    <>
      {sortByDrawOrder(components).map((component) => (
        <PartFrame key={component.id} component={component}>
          <DraggedPart type={component.type} props={component.props} />
        </PartFrame>
      ))}
      <SvgRegion rect={expandRect(bounds, GRID_SIZE)}>
        <Wires layout={shownLayout} wires={wires} />
        <HighlightMarks layout={shownLayout} highlight={highlight} />
      </SvgRegion>
    </>
  );
}
