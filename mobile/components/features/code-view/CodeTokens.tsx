import type { HighlightKind, HighlightSpan } from '@blinkbench/engine/c';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

const SPAN_CLASSES: Record<HighlightKind, string> = {
  plain: 'text-code-ink',
  operator: 'text-code-ink',
  keyword: 'text-code-keyword',
  type: 'text-code-keyword',
  directive: 'text-code-keyword',
  function: 'text-code-function',
  constant: 'text-code-number',
  number: 'text-code-number',
  string: 'text-code-string',
  comment: 'text-code-muted',
};

/** A plain span holds variable names among punctuation and spaces. */
function colorVariables(text: string): ReactNode[] {
  return text.split(/(\w+)/).map((segment, index) =>
    index % 2 === 0 ? (
      segment
    ) : (
      <Text key={index} className="text-code-variable">
        {segment}
      </Text>
    ),
  );
}

/** Coloured spans for the inside of a Text or a TextInput, whose font they inherit. */
export function CodeTokens({ spans }: { spans: HighlightSpan[] }): ReactElement[] {
  return spans.map(({ kind, text }, index) => (
    <Text key={index} className={SPAN_CLASSES[kind]}>
      {kind === 'plain' ? colorVariables(text) : text}
    </Text>
  ));
}
