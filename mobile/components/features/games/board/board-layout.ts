import { getCellKey, getCellKind, type Board, type Cell } from '@blinkbench/engine/robot';

const MIN_COLUMN_COUNT = 4;
const MIN_ROW_COUNT = 3;

export interface GridSize {
  columnCount: number;
  rowCount: number;
}

export interface Decoration {
  kind: 'chip' | 'resistor' | 'capacitor';
  /** The leftmost cell that it covers. */
  cell: Cell;
  columnSpan: number;
}

/** A board centred in a larger grid. Cells have the board's coordinates, so those around it can be negative. */
export interface BoardLayout {
  origin: Cell;
  cells: Cell[];
  decorations: Decoration[];
}

/** Each takes the free position at `fraction` of the way through the grid, which spreads them out. */
const DECORATION_RULES = [
  { kind: 'chip', columnSpan: 2, fraction: 0.08 },
  { kind: 'resistor', columnSpan: 2, fraction: 0.92 },
  { kind: 'capacitor', columnSpan: 1, fraction: 0.25 },
  { kind: 'capacitor', columnSpan: 1, fraction: 0.75 },
] as const;

/** All boards of a level share one grid, so that nothing resizes between them. */
export function getGridSize(boards: Board[]): GridSize {
  const rowCount = Math.max(...boards.map(({ rows }) => rows.length));
  const columnCount = Math.max(...boards.map(({ rows }) => rows[0].length));
  // One more line on each side keeps a small board centred.
  return {
    columnCount: columnCount < MIN_COLUMN_COUNT ? columnCount + 2 : columnCount,
    rowCount: rowCount < MIN_ROW_COUNT ? rowCount + 2 : rowCount,
  };
}

function listDecorations(board: Board, cells: Cell[]): Decoration[] {
  let freeCells = cells.filter((cell) => getCellKind(board, cell) === 'blocked');
  return DECORATION_RULES.flatMap(({ kind, columnSpan, fraction }) => {
    const freeKeys = new Set(freeCells.map(getCellKey));
    const candidates = freeCells.filter(({ column, row }) =>
      freeKeys.has(getCellKey({ column: column + columnSpan - 1, row })),
    );
    if (candidates.length === 0) return [];
    const cell = candidates[Math.floor(candidates.length * fraction)];
    freeCells = freeCells.filter(
      ({ column, row }) =>
        Math.abs(row - cell.row) > 1 || column < cell.column - 1 || column > cell.column + columnSpan,
    );
    return { kind, cell, columnSpan };
  });
}

export function createBoardLayout(board: Board, { columnCount, rowCount }: GridSize): BoardLayout {
  const origin = {
    column: Math.floor((columnCount - board.rows[0].length) / 2),
    row: Math.floor((rowCount - board.rows.length) / 2),
  };
  const cells = Array.from({ length: columnCount * rowCount }, (_, index) => ({
    column: (index % columnCount) - origin.column,
    row: Math.floor(index / columnCount) - origin.row,
  }));
  return { origin, cells, decorations: listDecorations(board, cells) };
}

interface CellStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getCellStyle({ column, row }: Cell, cellSize: number, columnSpan = 1): CellStyle {
  return {
    position: 'absolute',
    left: column * cellSize,
    top: row * cellSize,
    width: columnSpan * cellSize,
    height: cellSize,
  };
}
