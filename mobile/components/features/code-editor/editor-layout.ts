import type { EditorLine, LineChunk } from './editor-lines';
import type { TextPosition } from './text-edits';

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
      if (lineIndex < firstLineIndex + lines.length) {
        const rowInChunk =
          this.estimateRowCount(lines.slice(0, lineIndex - firstLineIndex)) +
          Math.floor(columnIndex / this.columnCount);
        return row + (rowInChunk * this.getRowCount(chunk)) / this.estimateRowCount(lines);
      }
      row += this.getRowCount(chunk);
    }
    return row;
  }

  /** Returns the chunk at `row`, or the nearest one. */
  findChunk(chunks: readonly LineChunk[], row: number): LineChunk {
    let endRow = 0;
    return chunks.find((chunk) => (endRow += this.getRowCount(chunk)) > row) ?? chunks[chunks.length - 1];
  }

  private getRowCount({ id, lines }: LineChunk): number {
    return this.rowCountsByChunkId.get(id) ?? this.estimateRowCount(lines);
  }

  private estimateRowCount(lines: readonly EditorLine[]): number {
    return lines.reduce((rowCount, { text }) => rowCount + Math.max(1, Math.ceil(text.length / this.columnCount)), 0);
  }
}
