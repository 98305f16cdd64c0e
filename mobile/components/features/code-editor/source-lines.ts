import { tokenizeForHighlighting } from '@blinkbench/engine/c/syntax';

/** Characters beyond Latin may come from a fallback font, and be up to twice as wide. */
const WIDE_CHARACTER_PATTERN = /[\u0250-\uffff]/g;

export interface SourceLine {
  text: string;
  startsInComment: boolean;
}

export interface SourceLines {
  lines: SourceLine[];
  /** An upper bound of the longest line's width, in characters. */
  columnCount: number;
}

/** Tokenizes only the lines that can open or close a comment, since it runs on every keystroke. */
export function splitSourceLines(source: string): SourceLines {
  let isInComment = false;
  let columnCount = 0;
  const lines = source.split('\n').map((text) => {
    const startsInComment = isInComment;
    if (text.includes(isInComment ? '*/' : '/*'))
      isInComment = tokenizeForHighlighting(text, isInComment).endsInComment;
    columnCount = Math.max(columnCount, text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0));
    return { text, startsInComment };
  });
  return { lines, columnCount };
}
