import { splitSourceLines, type SourceLine } from '@blinkbench/mobile/components/features/code-view';

const MEAN_CHUNK_LINE_COUNT = 16;

export interface EditorLine extends SourceLine {
  /** Stays with the line when it is edited, or moved by an edit above it. */
  id: number;
}

/** Consecutive lines that are drawn and measured together. An edit changes the `lines` of its own chunks only. */
export interface LineChunk {
  id: number;
  firstLineIndex: number;
  lines: readonly EditorLine[];
}

let nextLineId = 0;

/** Returns the lines of `text`, which take their ids from `previousLines`. An unchanged line keeps its identity. */
function updateLines(previousLines: readonly EditorLine[], text: string): EditorLine[] {
  const lines = splitSourceLines(text);
  let editEnd = lines.length;
  let previousEditEnd = previousLines.length;
  while (editEnd > 0 && previousEditEnd > 0 && lines[editEnd - 1].text === previousLines[previousEditEnd - 1].text) {
    editEnd--;
    previousEditEnd--;
  }
  return lines.map((line, index) => {
    if (index >= previousEditEnd && index < editEnd) return { ...line, id: nextLineId++ };
    const previous = previousLines[index < editEnd ? index : index - editEnd + previousEditEnd];
    const isUnchanged = previous.text === line.text && previous.startsInComment === line.startsInComment;
    return isUnchanged ? previous : { ...line, id: previous.id };
  });
}

/** A line's id decides whether it starts a chunk, so a new line moves no other line into another chunk. */
export function updateChunks(previousChunks: readonly LineChunk[], text: string): LineChunk[] {
  const lines = updateLines(
    previousChunks.flatMap((chunk) => chunk.lines),
    text,
  );
  const previousLinesById = new Map(previousChunks.map((chunk) => [chunk.id, chunk.lines]));
  const chunks: LineChunk[] = [];
  for (let start = 0, end = 1; end <= lines.length; end++) {
    if (end < lines.length && lines[end].id % MEAN_CHUNK_LINE_COUNT !== 0) continue;
    const { id } = lines[start];
    const chunkLines = lines.slice(start, end);
    const previousLines = previousLinesById.get(id) ?? [];
    const isUnchanged =
      previousLines.length === chunkLines.length && previousLines.every((line, index) => line === chunkLines[index]);
    chunks.push({ id, firstLineIndex: start, lines: isUnchanged ? previousLines : chunkLines });
    start = end;
  }
  return chunks;
}
