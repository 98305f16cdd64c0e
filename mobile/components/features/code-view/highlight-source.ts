import { tokenizeForHighlighting, type HighlightSpan } from '@blinkbench/engine/c/highlighting';

/** Returns the coloured spans of each line of `source`, without the empty line after a final line break. */
export function highlightSource(source: string): HighlightSpan[][] {
  let isInComment = false;
  return source
    .replace(/\r?\n$/, '')
    .split(/\r?\n/)
    .map((line) => {
      const { spans, endsInComment } = tokenizeForHighlighting(line, isInComment);
      isInComment = endsInComment;
      return spans;
    });
}
