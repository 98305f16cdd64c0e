import type { LineRange } from '@blinkbench/engine/blocks';
import type { HighlightSpan } from '@blinkbench/engine/c';
import { getToggleProps, Text } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { memo, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextStyle } from 'react-native';

import { CodeTokens } from './CodeTokens';
import { highlightSource } from './highlight-source';

/** A learner must see `<=` and `!=` as the two characters to type, which JetBrains Mono would join into one sign. */
export const NO_LIGATURES_STYLE: TextStyle = { fontVariant: ['no-contextual'] };

const MAX_INDENT_LENGTH = 16;

interface CodeLineProps {
  /** Padded to the width of the largest one. */
  lineNumber: string;
  spans: HighlightSpan[];
  isMarked: boolean;
  hasBreakpoint: boolean;
  onToggleBreakpoint?: (line: number) => void;
  ref?: Ref<View>;
}

/** Covers its line. */
function BreakpointToggle({
  line,
  isOn,
  onToggle,
}: {
  line: number;
  isOn: boolean;
  onToggle: (line: number) => void;
}): ReactElement {
  const { t } = useTranslation('codeView');
  return (
    <Pressable
      role="button"
      aria-label={t('breakpoint', { line })}
      {...getToggleProps(isOn)}
      className="absolute inset-0"
      onPress={() => onToggle(line)}
    >
      {isOn && <View className="-ml-0.5 mt-2 h-2.5 w-2.5 rounded-full bg-danger" />}
    </Pressable>
  );
}

const CodeLine = memo(function CodeLine({
  lineNumber,
  spans,
  isMarked,
  hasBreakpoint,
  onToggleBreakpoint,
  ref,
}: CodeLineProps): ReactElement {
  // The indentation stands apart, so that a long line wraps under its own start.
  const indent = /^\s*/.exec(spans[0]?.text ?? '')?.[0] ?? '';
  const visibleSpans = spans.map((span, index) => (index === 0 ? { ...span, text: span.text.trimStart() } : span));
  return (
    <View
      ref={ref}
      collapsable={false}
      aria-current={isMarked || undefined}
      className={mergeClasses(
        'flex-row border-l-4 py-[3px] pl-2 pr-3',
        isMarked ? 'border-code-function bg-code-mark' : 'border-code',
      )}
    >
      <Text
        variant="mono"
        aria-hidden
        className={mergeClasses(
          'text-caption leading-5 web:select-none web:whitespace-pre',
          isMarked ? 'text-code-ink' : 'text-code-muted',
        )}
      >
        {`${lineNumber} ${indent.replace(/\t/g, '  ').slice(0, MAX_INDENT_LENGTH)}`.replace(/ /g, '\u00a0')}
      </Text>
      <Text
        variant="mono"
        selectable
        className="flex-1 pl-1 text-caption leading-5 text-code-ink"
        style={NO_LIGATURES_STYLE}
      >
        <CodeTokens spans={visibleSpans} />
      </Text>
      {onToggleBreakpoint && (
        <BreakpointToggle line={Number(lineNumber)} isOn={hasBreakpoint} onToggle={onToggleBreakpoint} />
      )}
    </View>
  );
});

export interface CodeLinesProps {
  source: string;
  markedLines?: LineRange;
  /** Receives the view of the first marked line. */
  markedLineRef?: Ref<View>;
  breakpointLines?: readonly number[];
  /** Makes each line a toggle. Keep its identity stable. */
  onToggleBreakpoint?: (line: number) => void;
}

/** Numbered, coloured C at its natural height, for a `bg-code` surface. Long lines wrap. */
export function CodeLines({
  source,
  markedLines,
  markedLineRef,
  breakpointLines = [],
  onToggleBreakpoint,
}: CodeLinesProps): ReactElement {
  const lines = useMemo(() => highlightSource(source), [source]);
  const { firstLine = 0, lastLine = 0 } = markedLines ?? {};
  const digitCount = Math.max(2, String(lines.length).length);
  return (
    <View className="py-3">
      {lines.map((spans, index) => (
        <CodeLine
          key={index}
          ref={index + 1 === firstLine ? markedLineRef : undefined}
          lineNumber={String(index + 1).padStart(digitCount)}
          spans={spans}
          isMarked={index + 1 >= firstLine && index + 1 <= lastLine}
          hasBreakpoint={breakpointLines.includes(index + 1)}
          onToggleBreakpoint={onToggleBreakpoint}
        />
      ))}
    </View>
  );
}
