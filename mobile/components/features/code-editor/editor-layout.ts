import type { EditorLine, LineChunk } from './editor-lines';
import type { TextPosition } from './text-edits';

/** Assumes that `text` wraps at spaces, and inside a word only if that is longer than a row. */
function countWrappedRows(text: string, columnCount: number): number {
  let rowCount = 1;
  for (let start = 0; text.length - start > columnCount; rowCount++) {
    const spaceIndex = text.lastIndexOf(' ', start + columnCount);
    start = spaceIndex >= start ? spaceIndex + 1 : start + columnCount;
  }
  return rowCount;
}

/**
 * The vertical geometry of wrapped text, in rows. The platform wraps the lines, so a chunk's height is measured, and only
 * a position inside a chunk is estimated.
 */
export class EditorLayout {
  private columnCount = Infinity;
  private readonly rowCountsByChunkId = new Map<number, number>();

  setColumnCount(columnCount: number): void {
    if (columnCount > 0) this.columnCount = columnCount;
  }

  /** A hidden screen measures 0, which is ignored. */
  setRowCount(chunkId: number, rowCount: number): void {
    if (rowCount > 0) this.rowCountsByChunkId.set(chunkId, rowCount);
  }

  findRow(chunks: readonly LineChunk[], { lineIndex, columnIndex }: TextPosition): number {
    let row = 0;
    for (const chunk of chunks) {
      const { firstLineIndex, lines } = chunk;
      const index = lineIndex - firstLineIndex;
      if (index < lines.length) {
        const rowInLine = countWrappedRows(lines.at(index)?.text.slice(0, columnIndex + 1) ?? '', this.columnCount) - 1;
        return row + (this.estimateRowCount(lines.slice(0, index)) + rowInLine) * this.getEstimateScale(chunk);
      }
      row += this.getRowCount(chunk);
    }
    return row;
  }

  /** Returns the index of the line at `row`. Each row past the text counts as one more line. */
  findLineIndex(chunks: readonly LineChunk[], row: number): number {
    let remainingRowCount = row;
    let lineIndex = 0;
    for (const chunk of chunks) {
      const rowCount = this.getRowCount(chunk);
      if (remainingRowCount < rowCount) {
        let rowInChunk = remainingRowCount / this.getEstimateScale(chunk);
        const isAbove = ({ text }: EditorLine): boolean =>
          (rowInChunk -= countWrappedRows(text, this.columnCount)) >= 0;
        return lineIndex + chunk.lines.filter(isAbove).length;
      }
      remainingRowCount -= rowCount;
      lineIndex += chunk.lines.length;
    }
    return lineIndex + Math.floor(remainingRowCount);
  }

  private getRowCount({ id, lines }: LineChunk): number {
    return this.rowCountsByChunkId.get(id) ?? this.estimateRowCount(lines);
  }

  /** Returns the ratio of a chunk's measured rows to its estimated ones. */
  private getEstimateScale(chunk: LineChunk): number {
    return this.getRowCount(chunk) / this.estimateRowCount(chunk.lines);
  }

  private estimateRowCount(lines: readonly EditorLine[]): number {
    return lines.reduce((rowCount, { text }) => rowCount + countWrappedRows(text, this.columnCount), 0);
  }
}
