import type { HighlightSpan } from '@blinkbench/engine/c';
import { THEME_COLORS } from '@blinkbench/mobile/src/theme';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

/** Code colours are equal in both themes. */
const COLORS = THEME_COLORS.light;

/** A browser would paint and hit-test each relatively positioned span as a layer of its own. */
function createSpanStyle(color: string): TextStyle {
  return { color, position: 'static' };
}

const SPAN_STYLES = StyleSheet.create({
  keyword: createSpanStyle(COLORS.codeKeyword),
  type: createSpanStyle(COLORS.codeKeyword),
  directive: createSpanStyle(COLORS.codeKeyword),
  function: createSpanStyle(COLORS.codeFunction),
  constant: createSpanStyle(COLORS.codeNumber),
  number: createSpanStyle(COLORS.codeNumber),
  string: createSpanStyle(COLORS.codeString),
  comment: createSpanStyle(COLORS.codeMuted),
  variable: createSpanStyle(COLORS.codeVariable),
});

interface TextRun {
  text: string;
  style?: TextStyle;
}

/** Joins neighbouring texts of one colour. Spaces have no colour, and join the run before them. */
function listTextRuns(spans: HighlightSpan[]): TextRun[] {
  const runs: TextRun[] = [];
  function appendText(text: string, style?: TextStyle): void {
    const lastRun = runs.at(-1);
    if (lastRun && (lastRun.style === style || text.trim() === '')) lastRun.text += text;
    else if (text !== '') runs.push({ text, style });
  }
  for (const { kind, text } of spans) {
    if (kind === 'operator') appendText(text);
    else if (kind !== 'plain') appendText(text, SPAN_STYLES[kind]);
    // A plain span holds variable names among punctuation and spaces.
    else text.split(/(\w+)/).forEach((part, index) => appendText(part, index % 2 ? SPAN_STYLES.variable : undefined));
  }
  return runs;
}

/** Coloured spans for the inside of a `text-code-ink` Text. They inherit its font, and punctuation its colour. */
export function CodeTokens({ spans }: { spans: HighlightSpan[] }): ReactNode[] {
  return listTextRuns(spans).map(({ text, style }, index) =>
    style ? (
      <Text key={index} cssInterop={false} style={style}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
