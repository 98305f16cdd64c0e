import type { LineRange } from '@blinkbench/engine/blocks';
import type { HighlightSpan } from '@blinkbench/engine/c';
import { Text } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { memo, useMemo, type ReactElement, type Ref } from 'react';
import { View, type TextStyle } from 'react-native';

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
  ref?: Ref<View>;
}

const CodeLine = memo(function CodeLine({ lineNumber, spans, isMarked, ref }: CodeLineProps): ReactElement {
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
    </View>
  );
});

export interface CodeLinesProps {
  source: string;
  markedLines?: LineRange;
  /** Receives the view of the first marked line. */
  markedLineRef?: Ref<View>;
}

/** Numbered, coloured C at its natural height, for a `bg-code` surface. Long lines wrap. */
export function CodeLines({ source, markedLines, markedLineRef }: CodeLinesProps): ReactElement {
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
        />
      ))}
    </View>
  );
}
