import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { use, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import type { BlockSize } from '../blocks/block-appearance';
import { BlockViewContext } from '../blocks/block-view.store';
import type { ProgramRow } from './program-rows';
import type { ProgramViewport } from './program-viewport';
import { ProgramRowView } from './ProgramRowView';
import { LIST_PADDING } from './row-layout';

interface MountedRowsProps {
  rows: ProgramRow[];
  size: BlockSize;
  viewport: ProgramViewport;
}

/** The rows in the render window, between two spacers for the others. */
function MountedRows({ rows, size, viewport }: MountedRowsProps): ReactElement {
  'use no memo'; // `layout` is mutable.
  const { layout, renderWindow } = viewport;
  layout.setRows(rows, size);
  const startIndex = useStore(renderWindow.store, ({ top }) => layout.findRowIndex(top));
  const lastIndex = useStore(renderWindow.store, ({ bottom }) => layout.findRowIndex(bottom));
  const endIndex = Math.min(lastIndex + 1, rows.length);
  return (
    <>
      <View style={{ height: layout.getOffset(startIndex) - layout.getOffset(0) }} />
      {rows.slice(startIndex, endIndex).map((row) => (
        <ProgramRowView key={row.key} row={row} size={size} layout={layout} />
      ))}
      <View style={{ height: layout.getOffset(rows.length) - layout.getOffset(endIndex) }} />
    </>
  );
}

export interface RowScrollViewProps extends MountedRowsProps {
  isEditable?: boolean;
  footer?: ReactNode;
}

/** Scrolls the rows, and reports its geometry to `viewport`. */
export function RowScrollView({ rows, size, viewport, isEditable, footer }: RowScrollViewProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const store = use(BlockViewContext);
  const { attachView, attachScrollView } = viewport;
  return (
    <View ref={attachView} collapsable={false} className="flex-1 bg-canvas web:select-none">
      <ScrollView
        ref={attachScrollView}
        role="region"
        aria-label={t('program')}
        tabIndex={isEditable ? undefined : 0}
        className="flex-1 web:contain-strict"
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        scrollEventThrottle={16}
        onTouchStart={() => viewport.events.emit('touch')}
        onScroll={({ nativeEvent }) => viewport.recordScrollOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          viewport.recordViewHeight(nativeEvent.layout.height);
          store.setState({ isScrollable: viewport.isScrollable() });
        }}
        onContentSizeChange={(_, height) => {
          viewport.recordContentHeight(height);
          store.setState({ isScrollable: viewport.isScrollable() });
        }}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="grow web:cursor-default web:outline-none"
          style={{ padding: LIST_PADDING }}
          onPress={() => store.getState().handlers.onPressBackground?.()}
        >
          <MountedRows rows={rows} size={size} viewport={viewport} />
          {footer}
        </Pressable>
      </ScrollView>
    </View>
  );
}
