import { listLineBlocks, type Listing } from '@blinkbench/engine/grading';
import { BlockListing } from '@blinkbench/mobile/components/features/block-editor';
import { CodeLines, type LineSelection } from '@blinkbench/mobile/components/features/code-view';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Blocks or C to read. With `selection`, its lines can be tapped. */
export function ProgramFigure({ listing, selection }: { listing: Listing; selection?: LineSelection }): ReactElement {
  if (typeof listing === 'string') {
    return (
      <View className="overflow-hidden rounded-panel border border-code-raised bg-code">
        <CodeLines source={listing} selection={selection} />
      </View>
    );
  }
  const blockIds = listLineBlocks(listing).map(({ id }) => id);
  return (
    <View className="overflow-hidden rounded-panel border border-line bg-canvas px-3 pb-0.5 pt-3">
      <BlockListing
        program={listing}
        selectedBlockId={selection?.line ? blockIds[selection.line - 1] : null}
        onPressBlock={selection && ((blockId) => selection.onSelect(blockIds.indexOf(blockId) + 1))}
      />
    </View>
  );
}
