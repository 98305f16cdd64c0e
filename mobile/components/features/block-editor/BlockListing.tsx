import type { BlockProgram } from '@blinkbench/engine/blocks';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BLOCK_METRICS } from './blocks/block-appearance';
import { BlockViewContext, useBlockViewStore } from './blocks/block-view.store';
import { listProgramRows } from './program/program-rows';
import { ProgramRowView } from './program/ProgramRowView';
import { RowLayout } from './program/row-layout';

/** A short read-only program at its full height, for a page that does the scrolling. */
export function BlockListing({ program }: { program: BlockProgram }): ReactElement {
  const [layout] = useState(() => new RowLayout());
  const store = useBlockViewStore({ metrics: BLOCK_METRICS.compact, handlers: {} });
  return (
    <BlockViewContext value={store}>
      <View className="web:select-none">
        {listProgramRows(program, {}).map((row) => (
          <ProgramRowView key={row.key} row={row} areRootsHidden={false} layout={layout} />
        ))}
      </View>
    </BlockViewContext>
  );
}
