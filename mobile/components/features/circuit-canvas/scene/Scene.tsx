import type { Component, Wire } from '@blinkbench/engine/circuit';
import { sortByDrawOrder, type SchematicLayout } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';

import { PartLabels } from './PartLabels';
import { PartShape } from './PartShape';
import { Wires } from './Wires';

interface SceneProps {
  layout: SchematicLayout;
  /** The subsets to draw. Each defaults to all of the schematic's. */
  components?: readonly Component[];
  wires?: readonly Wire[];
  isLive?: boolean;
}

export function Scene({ layout, components, wires, isLive = false }: SceneProps): ReactElement {
  const labels = layout.labels.filter(({ componentId }) => components?.some(({ id }) => id === componentId) ?? true);
  return (
    <>
      {sortByDrawOrder(components ?? layout.schematic.components).map((component) => (
        <PartShape key={component.id} component={component} isLive={isLive} />
      ))}
      <Wires layout={layout} wires={wires ?? layout.schematic.wires} />
      <PartLabels labels={labels} />
    </>
  );
}
