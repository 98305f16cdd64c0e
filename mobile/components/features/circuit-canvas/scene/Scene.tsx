import type { Component, Wire } from '@blinkbench/engine/circuit';
import { sortByDrawOrder, type SchematicLayout } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';

import { PartShape } from './PartShape';
import { WireShape } from './WireShape';

interface SceneProps {
  layout: SchematicLayout;
  /** The subsets to draw. Each defaults to all of the schematic's. */
  components?: readonly Component[];
  wires?: readonly Wire[];
  isLive?: boolean;
}

export function Scene({
  layout,
  components = layout.schematic.components,
  wires = layout.schematic.wires,
  isLive,
}: SceneProps): ReactElement {
  return (
    <>
      {sortByDrawOrder(components).map((component) => (
        <PartShape key={component.id} component={component} isLive={isLive} />
      ))}
      {wires.map(({ id }) => {
        const route = layout.routes.get(id);
        const color = layout.wireColors.get(id);
        return route && color && <WireShape key={id} route={route} color={color} />;
      })}
    </>
  );
}
