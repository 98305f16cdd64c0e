import { BLOCK_DEFINITIONS } from '@blinkbench/engine/blocks';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { getIndent, getToneName, type BlockSize } from '../blocks/block-appearance';
import { BLOCK_STYLES } from '../blocks/block-styles';
import { Notch, IndentBar } from '../blocks/BlockShapes';
import { getTopEdgeDepth, type ProgramRow } from './program-rows';
import { getMinRowHeight, type RowLayout } from './row-layout';

export interface RowProps<Kind extends ProgramRow['kind'] = ProgramRow['kind']> {
  row: ProgramRow & { kind: Kind };
  size: BlockSize;
  /** Measures the row. */
  layout?: RowLayout;
}

function renderNotch(row: ProgramRow): ReactElement | null {
  const depth = getTopEdgeDepth(row);
  if (row.typeAbove) return <Notch tone={getToneName(row.typeAbove)} depth={depth} />;
  const hasNotch =
    row.kind === 'footer' || (row.kind === 'block' && BLOCK_DEFINITIONS[row.block.type].shape !== 'root');
  return hasNotch ? <Notch tone={getToneName(row.block.type)} depth={depth} fill="canvas" /> : null;
}

/** Indents a row's content, and draws the indent bars of the C-shapes around it and the tab from the block above. */
export function RowFrame({ row, size, layout, style, children, ...viewProps }: RowProps & ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      ref={layout && ((view) => layout.rowViews.attachView(row.key, view))}
      cssInterop={false}
      style={[{ minHeight: getMinRowHeight(row, size), paddingLeft: getIndent(row.depth) }, BLOCK_STYLES.row, style]}
    >
      {Array.from({ length: row.depth }, (_, depth) => (
        <IndentBar key={depth} depth={depth} tone={depth === 0 && size !== 'tray' ? 'root' : 'control'} />
      ))}
      {children}
      {renderNotch(row)}
    </View>
  );
}
