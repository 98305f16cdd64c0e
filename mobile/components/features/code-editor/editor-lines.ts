import { splitSourceLines, type SourceLine } from '@blinkbench/mobile/components/features/code-view';

/** Characters beyond Latin may come from a fallback font, and be up to twice as wide. */
const WIDE_CHARACTER_PATTERN = /[\u0250-\uffff]/g;

export interface EditorLine extends SourceLine {
  /** Stays with the line when it is edited, or moved by an edit above it. */
  id: number;
}

let nextLineId = 0;

/** Returns the lines of `text`, which take their ids from `previousLines`. */
export function updateLines(previousLines: readonly EditorLine[], text: string): EditorLine[] {
  const lines = splitSourceLines(text);
  let editEnd = lines.length;
  let previousEditEnd = previousLines.length;
  while (editEnd > 0 && previousEditEnd > 0 && lines[editEnd - 1].text === previousLines[previousEditEnd - 1].text) {
    editEnd--;
    previousEditEnd--;
  }

  function getLineId(index: number): number {
    if (index >= editEnd) return previousLines[index - editEnd + previousEditEnd].id;
    return index < previousEditEnd ? previousLines[index].id : nextLineId++;
  }
  return lines.map((line, index) => ({ id: getLineId(index), text: line.text, startsInComment: line.startsInComment }));
}

/** Returns an upper bound of the longest line's width, in characters. */
export function estimateMaxColumnCount(lines: readonly SourceLine[]): number {
  return lines.reduce((columnCount, { text }) => {
    if (text.length * 2 <= columnCount) return columnCount;
    return Math.max(columnCount, text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0));
  }, 0);
}
