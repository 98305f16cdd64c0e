import { sortByDrawOrder, type ProposalLayout } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { MATERIALS } from '../drawings/materials';
import { Stroke } from '../drawings/primitives';
import { PartShape } from './PartShape';
import { Wires } from './Wires';

/** What an edit would do: translucent parts and dashed wires. */
export function Proposal({ layout }: { layout: ProposalLayout }): ReactElement {
  const pathData = layout.addedWires.map(({ id }) => layout.routes.get(id)?.pathData).join('');
  return (
    <>
      <G opacity={0.7}>
        {sortByDrawOrder(layout.changedComponents).map((component) => (
          <PartShape key={component.id} component={component} />
        ))}
      </G>
      {/* A pale track keeps black dashes visible on the dark canvas. */}
      <Stroke d={pathData} stroke={MATERIALS.white} strokeOpacity={0.35} strokeWidth={6} />
      <Wires isDashed layout={layout} wires={layout.addedWires} />
    </>
  );
}
