import type { BlockProgram } from '@blinkbench/engine/blocks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BlockViewContext, useBlockViewStore } from './blocks/block-view.store';
import { listProgramRows } from './program/program-rows';
import { ProgramRowView } from './program/ProgramRowView';

/** A short read-only program at its full height, for a page that does the scrolling. */
export function BlockListing({ program }: { program: BlockProgram }): ReactElement {
  const store = useBlockViewStore({ handlers: {} });
  return (
    <BlockViewContext value={store}>
      <View className="web:select-none">
        {listProgramRows(program, {}).map((row) => (
          <ProgramRowView key={row.key} row={row} size="compact" />
        ))}
      </View>
    </BlockViewContext>
  );
}
