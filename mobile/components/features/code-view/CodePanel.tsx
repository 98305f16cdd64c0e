import type { LineRange } from '@blinkbench/engine/blocks';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CodeLine, countLineColumns } from './CodeLine';
import { splitListingLines } from './highlight-source';
import { useLineWindow } from './useLineWindow';

const NO_LINES: LineRange = { firstLine: 0, lastLine: 0 };

interface CodePanelProps {
  source: string;
  markedLines?: LineRange;
  /** Says that the mark moves faster than anyone reads. The panel then follows it at reading speed. */
  isRunning?: boolean;
  breakpointLines?: readonly number[];
  /** Makes each line a toggle. Keep its identity stable. */
  onToggleBreakpoint?: (line: number) => void;
  /** The height to fill with lines until the panel is measured, which a browser does only once it is visible. */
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
  initialHeight = 0,
  className,
}: CodePanelProps): ReactElement {
  const { t } = useTranslation('codeView');
  const lines = splitListingLines(source);
  const {
    firstLine,
    lastLine,
    heightAbove,
    heightBelow,
    revealedLine,
    columnCount,
    scrollViewProps,
    recordLineHeight,
  } = useLineWindow(lines.length, markedLines.firstLine, isRunning, initialHeight);
  const lastMarkedLine = revealedLine + markedLines.lastLine - markedLines.firstLine;

  return (
    <View className={mergeClasses('flex-1 overflow-hidden rounded-panel border border-code-raised bg-code', className)}>
      <ScrollView
        {...scrollViewProps}
        role="region"
        aria-label={t('title')}
        tabIndex={0}
        className="absolute inset-0 web:contain-strict web:[overflow-anchor:none]"
      >
        <View style={{ paddingTop: heightAbove, paddingBottom: heightBelow }}>
          {lines.slice(firstLine - 1, lastLine).map((sourceLine, index) => {
            const line = firstLine + index;
            const canWrap = countLineColumns(sourceLine.text, lines.length) > columnCount;
            return (
              <CodeLine
                // A new layout needs new measurements, and react-native-web starts to measure a view only when it mounts.
                key={canWrap ? `${line}:${columnCount}:${lines.length}` : line}
                line={line}
                lineCount={lines.length}
                {...sourceLine}
                isMarked={line >= revealedLine && line <= lastMarkedLine}
                hasBreakpoint={breakpointLines?.includes(line)}
                onToggleBreakpoint={onToggleBreakpoint}
                onHeightChange={canWrap ? recordLineHeight : undefined}
              />
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
