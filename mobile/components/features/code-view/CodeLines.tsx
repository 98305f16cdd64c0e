import type { HighlightSpan } from '@blinkbench/engine/c';
import { getToggleProps, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, View, type TextStyle } from 'react-native';

import { CodeTokens } from './CodeTokens';
import { highlightSource } from './highlight-source';

/** A learner must see `<=` and `!=` as the two characters to type, which JetBrains Mono would join into one sign. */
export const NO_LIGATURES_STYLE: TextStyle = { fontVariant: ['no-contextual'] };

const MAX_INDENT_LENGTH = 16;

interface CodeLineProps {
  /** Starts at 1. */
  line: number;
  lineCount: number;
  spans: HighlightSpan[];
  isMarked?: boolean;
  hasBreakpoint?: boolean;
  onToggleBreakpoint?: (line: number) => void;
  onHeightChange?: (line: number, height: number) => void;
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

export const CodeLine = memo(function CodeLine({
  line,
  lineCount,
  spans,
  isMarked = false,
  hasBreakpoint = false,
  onToggleBreakpoint,
  onHeightChange,
}: CodeLineProps): ReactElement {
  const lineNumber = String(line).padStart(Math.max(2, String(lineCount).length));
  // The indentation stands apart, so that a long line wraps under its own start.
  const indent = /^\s*/.exec(spans[0]?.text ?? '')?.[0] ?? '';
  const visibleSpans = spans.map((span, index) => (index === 0 ? { ...span, text: span.text.trimStart() } : span));
  return (
    <View
      aria-current={isMarked || undefined}
      className={mergeClasses(
        'flex-row border-l-4 py-[3px] pl-2 pr-3',
        isMarked ? 'border-code-function bg-code-mark' : 'border-code',
      )}
      onLayout={onHeightChange && (({ nativeEvent }) => onHeightChange(line, nativeEvent.layout.height))}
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
      {onToggleBreakpoint && <BreakpointToggle line={line} isOn={hasBreakpoint} onToggle={onToggleBreakpoint} />}
    </View>
  );
});

/** Numbered, coloured C at its natural height, for a `bg-code` surface. Long lines wrap. */
export function CodeLines({ source }: { source: string }): ReactElement {
  const lines = useMemo(() => highlightSource(source), [source]);
  return (
    <View className="py-3">
      {lines.map((spans, index) => (
        <CodeLine key={index} line={index + 1} lineCount={lines.length} spans={spans} />
      ))}
    </View>
  );
}
