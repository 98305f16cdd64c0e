import type { BlockProgram } from '@blinkbench/engine/blocks';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BlockViewContext, useBlockViewStore } from './blocks/block-view.store';
import { listProgramRows } from './program/program-rows';
import { ProgramRowView } from './program/ProgramRowView';

interface BlockListingProps {
  program: BlockProgram;
  selectedBlockId?: string | null;
  onPressBlock?: (blockId: string) => void;
}

/** A short read-only program at its full height, for a page that does the scrolling. */
export function BlockListing({ program, selectedBlockId, onPressBlock }: BlockListingProps): ReactElement {
  const store = useBlockViewStore({ selectedBlockId, handlers: { onPressBlock } });
  return (
    <BlockViewContext value={store}>
      <View className="web:select-none">
        {listProgramRows(program, {}).map((row) => (
          <ProgramRowView key={row.key} row={row} size={onPressBlock ? 'regular' : 'compact'} />
        ))}
      </View>
    </BlockViewContext>
  );
}
