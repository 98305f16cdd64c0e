import type { LineRange } from '@blinkbench/engine/blocks';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CodeLine } from './CodeLines';
import { highlightSource } from './highlight-source';
import { useLineWindow } from './useLineWindow';

const NO_LINES: LineRange = { firstLine: 0, lastLine: 0 };

interface CodePanelProps {
  source: string;
  markedLines?: LineRange;
  breakpointLines?: readonly number[];
  /** Makes each line a toggle. Keep its identity stable. */
  onToggleBreakpoint?: (line: number) => void;
  className?: string;
}

/** A dark panel that fills its parent, scrolls its code, and keeps the first marked line in view. */
export function CodePanel({
  source,
  markedLines = NO_LINES,
  breakpointLines,
  onToggleBreakpoint,
  className,
}: CodePanelProps): ReactElement {
  const { t } = useTranslation('codeView');
  const lines = useMemo(() => highlightSource(source), [source]);
  const { firstLine, lastLine, heightAbove, heightBelow, scrollViewProps, recordLineHeight } = useLineWindow(
    lines.length,
    markedLines.firstLine,
  );

  return (
    <View className={mergeClasses('flex-1 overflow-hidden rounded-panel border border-code-raised bg-code', className)}>
      <ScrollView {...scrollViewProps} role="region" aria-label={t('title')} tabIndex={0}>
        <View style={{ paddingTop: heightAbove, paddingBottom: heightBelow }}>
          {lines.slice(firstLine - 1, lastLine).map((spans, index) => {
            const line = firstLine + index;
            return (
              <CodeLine
                key={line}
                line={line}
                lineCount={lines.length}
                spans={spans}
                isMarked={line >= markedLines.firstLine && line <= markedLines.lastLine}
                hasBreakpoint={breakpointLines?.includes(line)}
                onToggleBreakpoint={onToggleBreakpoint}
                onHeightChange={recordLineHeight}
              />
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
