import { tokenizeForHighlighting, type HighlightSpan } from '@blinkbench/engine/c/highlighting';

export interface SourceLine {
  text: string;
  startsInComment: boolean;
}

/**
 * Tokenizes only the lines that can open or close a comment, so that a view fully tokenizes only the lines that it
 * draws.
 */
export function splitSourceLines(source: string): SourceLine[] {
  let isInComment = false;
  return source.split(/\r?\n/).map((text) => {
    const startsInComment = isInComment;
    if (text.includes(isInComment ? '*/' : '/*')) {
      isInComment = tokenizeForHighlighting(text, isInComment).endsInComment;
    }
    return { text, startsInComment };
  });
}

/** Returns the lines of a read-only listing, which omits the empty line after a final line break. */
export function splitListingLines(source: string): SourceLine[] {
  return splitSourceLines(source.replace(/\r?\n$/, ''));
}

/** Returns the coloured spans of each line of a listing. */
export function highlightSource(source: string): HighlightSpan[][] {
  return splitListingLines(source).map(
    ({ text, startsInComment }) => tokenizeForHighlighting(text, startsInComment).spans,
  );
}
