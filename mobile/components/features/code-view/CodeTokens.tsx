import type { HighlightKind, HighlightSpan } from '@blinkbench/engine/c';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

const SPAN_CLASSES: Record<Exclude<HighlightKind, 'plain' | 'operator'>, string> = {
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

/** Coloured spans for the inside of a `text-code-ink` Text. They inherit its font, and punctuation its colour. */
export function CodeTokens({ spans }: { spans: HighlightSpan[] }): ReactNode[] {
  return spans.map(({ kind, text }, index) => {
    if (kind === 'operator') return text;
    if (kind === 'plain') return colorVariables(text);
    return (
      <Text key={index} className={SPAN_CLASSES[kind]}>
        {text}
      </Text>
    );
  });
}
