import type { Schematic } from '@blinkbench/engine/circuit';
import { isWireAttached, routeMovedWires, type SchematicLayout } from '@blinkbench/engine/layout';
import { useMemo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CanvasHighlight, LiveCircuit } from '../types';
import { CurrentFlow } from './CurrentFlow';
import { HighlightMarks } from './HighlightMarks';
import { LivePartOverlay } from './PartShape';
import { Scene } from './Scene';

interface SceneOptions {
  layout: SchematicLayout;
  preview?: Schematic;
  highlight?: CanvasHighlight;
  live?: LiveCircuit;
}

export interface SceneLayers {
  /** Changes only with an edit, and when a drag or a run starts or ends. */
  staticLayer: ReactElement;
  /** Dragged parts, highlights and whatever a run animates. */
  dynamicLayer: ReactElement;
}

/** Returns the components in `movingIds` with the wires attached to them, or else all the others. */
function selectElements({ components, wires }: Schematic, movingIds: string[], isMoving: boolean): Schematic {
  const ids = new Set(movingIds);
  return {
    components: components.filter(({ id }) => ids.has(id) === isMoving),
    wires: wires.filter((wire) => isWireAttached(wire, ids) === isMoving),
  };
}

export function useSceneLayers({ layout, preview, highlight, live }: SceneOptions): SceneLayers {
  const { components } = layout.schematic;
  const selectMovingIds = useShallow((schematic?: Schematic) =>
    (schematic?.components ?? []).filter((component) => !components.includes(component)).map(({ id }) => id),
  );
  const movingIds = selectMovingIds(preview);
  const isLive = live !== undefined;

  const staticLayer = useMemo(
    () => <Scene layout={layout} isLive={isLive} {...selectElements(layout.schematic, movingIds, false)} />,
    [layout, isLive, movingIds],
  );
  const dynamicLayer = useMemo(() => {
    const movedLayout = preview ? { ...layout, schematic: preview, routes: routeMovedWires(preview, layout) } : layout;
    return (
      <>
        {preview && <Scene layout={movedLayout} {...selectElements(preview, movingIds, true)} />}
        {live &&
          layout.schematic.components.map((component) => (
            <LivePartOverlay key={component.id} component={component} live={live} />
          ))}
        {highlight && <HighlightMarks layout={movedLayout} highlight={highlight} />}
        {live?.getWireCurrentMa && <CurrentFlow layout={layout} live={live} />}
      </>
    );
  }, [layout, preview, movingIds, highlight, live]);

  return { staticLayer, dynamicLayer };
}
