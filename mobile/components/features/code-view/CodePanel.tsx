import type { LineRange } from '@blinkbench/engine/blocks';
import { ViewportList } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { followRow } from '@blinkbench/mobile/src/lib/list/follow-row';
import { ListViewport } from '@blinkbench/mobile/src/lib/list/list-viewport';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { CodeLine, type CodeLineProps } from './CodeLine';
import { splitListingLines, type SourceLine } from './highlight-source';

const NO_LINES: LineRange = { firstLine: 0, lastLine: 0 };

/** The height of a line that does not wrap, at the default font scale. */
const MIN_LINE_HEIGHT = 26;
const DEFAULT_INITIAL_HEIGHT = 240;
const LINE_COUNT_PER_FRAME = 5;

interface LineRow extends SourceLine {
  /** The line number. */
  key: string;
}

function listLineRows(source: string): LineRow[] {
  return splitListingLines(source).map((sourceLine, index) => ({ ...sourceLine, key: String(index + 1) }));
}

function createLineViewport(): ListViewport<LineRow> {
  return new ListViewport({ getMinRowHeight: () => MIN_LINE_HEIGHT, revealFraction: 1 / 3 });
}

/** Keeps the first of `targetLines` in view. Returns the lines to mark, which trail the target between two jumps. */
function useFollowedLines(
  viewport: ListViewport<LineRow>,
  { firstLine, lastLine }: LineRange,
  isRunning: boolean,
): StoreApi<LineRange> {
  const [targetStore] = useState(() => createStore(() => NO_LINES));
  const [markStore] = useState(() => createStore(() => NO_LINES));
  useLayoutEffect(() => targetStore.setState({ firstLine, lastLine }), [targetStore, firstLine, lastLine]);
  useLayoutEffect(() => {
    const target = {
      subscribe: targetStore.subscribe,
      getRowKey: () => String(targetStore.getState().firstLine),
      markRow: () => markStore.setState(targetStore.getState(), true),
    };
    return followRow(target, viewport, { isRunning, isAnimated: false });
  }, [targetStore, markStore, viewport, isRunning]);
  return markStore;
}

/** Names each prop, since a rest object would render every line again whenever the list renders. */
function MarkableLine(props: CodeLineProps & { markStore: StoreApi<LineRange> }): ReactElement {
  const { markStore, line, lineCount, text, startsInComment, hasBreakpoint, onToggleBreakpoint, rowViews } = props;
  const isMarked = useStore(markStore, ({ firstLine, lastLine }) => line >= firstLine && line <= lastLine);
  return (
    <CodeLine {...{ line, lineCount, text, startsInComment, isMarked, hasBreakpoint, onToggleBreakpoint, rowViews }} />
  );
}

interface CodePanelProps {
  source: string;
  markedLines?: LineRange;
  /** True if the mark moves too fast to read. Auto-scroll is then throttled. */
  isRunning?: boolean;
  breakpointLines?: readonly number[];
  /** Makes each line a toggle.  */
  onToggleBreakpoint?: (line: number) => void;
  /** The height to fill with lines until the panel is measured. */
  initialHeight?: number;
  className?: string;
}

/** A dark panel that fills its parent, scrolls its code, and keeps the first marked line in view. */
export function CodePanel({
  source,
  markedLines = NO_LINES,
  isRunning = false,
  breakpointLines,
  onToggleBreakpoint,
  initialHeight = DEFAULT_INITIAL_HEIGHT,
  className,
}: CodePanelProps): ReactElement {
  const { t } = useTranslation('codeView');
  const [viewport] = useState(createLineViewport);
  const markStore = useFollowedLines(viewport, markedLines, isRunning);
  const rows = listLineRows(source);

  return (
    <View className={mergeClasses('flex-1 overflow-hidden rounded-panel border border-code-raised bg-code', className)}>
      <ViewportList
        rows={rows}
        viewport={viewport}
        aria-label={t('title')}
        tabIndex={0}
        initialRowCount={Math.ceil(initialHeight / MIN_LINE_HEIGHT)}
        isRunning={isRunning}
        rowCountPerFrame={LINE_COUNT_PER_FRAME}
        renderItem={({ item, index }) => (
          <MarkableLine
            markStore={markStore}
            line={index + 1}
            lineCount={rows.length}
            text={item.text}
            startsInComment={item.startsInComment}
            hasBreakpoint={breakpointLines?.includes(index + 1)}
            onToggleBreakpoint={onToggleBreakpoint}
            rowViews={viewport.layout.rowViews}
          />
        )}
      />
    </View>
  );
}
