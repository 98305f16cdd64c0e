const MAX_BOARD_COLUMN_COUNT = 8;
const MAX_BOARD_ROW_COUNT = 5;
/** Bounds the state space of `findShortestSequence`, which doubles with each item. */
const MAX_BOARD_ITEM_COUNT = 12;

/** One character per cell: `.` no path, `#` path, `B` item, `G` goal, and one of `^ > v <` for the robot's start. */
export interface Board {
  rows: string[];
}

/** 0-based, from the top left corner. */
export interface Cell {
  column: number;
  row: number;
}

export type CellKind = 'blocked' | 'path' | 'item' | 'goal' | 'start';

/** Indexed by clockwise quarter turns from facing up. */
export const START_SYMBOLS = ['^', '>', 'v', '<'];

const CELL_KINDS: Record<string, CellKind | undefined> = {
  '.': 'blocked',
  '#': 'path',
  B: 'item',
  G: 'goal',
  ...Object.fromEntries(START_SYMBOLS.map((symbol) => [symbol, 'start'])),
};

/** A cell outside the board is `blocked`. */
export function getCellKind({ rows }: Board, { column, row }: Cell): CellKind {
  return CELL_KINDS[rows[row]?.[column]] ?? 'blocked';
}

/** Returns the cells of any of `kinds`, in reading order. */
export function listCells(board: Board, ...kinds: CellKind[]): Cell[] {
  return board.rows
    .flatMap((symbols, row) => Array.from(symbols, (_, column) => ({ column, row })))
    .filter((cell) => kinds.includes(getCellKind(board, cell)));
}

export function getCellKey({ column, row }: Cell): string {
  return `${column},${row}`;
}

/** Returns what is wrong with `board`, for its author, or null if it is valid. */
export function findBoardError(board: Board): string | null {
  const { rows } = board;
  const columnCount = rows[0]?.length ?? 0;
  if (rows.length > MAX_BOARD_ROW_COUNT || columnCount > MAX_BOARD_COLUMN_COUNT) {
    return `Expected at most ${MAX_BOARD_COLUMN_COUNT} columns and ${MAX_BOARD_ROW_COUNT} rows, received ${columnCount} and ${rows.length}`;
  }
  const unevenRow = rows.find((symbols) => symbols.length !== columnCount);
  if (unevenRow !== undefined) return `Expected ${columnCount} cells in every row, received "${unevenRow}"`;
  const unknownSymbol = Array.from(rows.join('')).find((symbol) => !CELL_KINDS[symbol]);
  if (unknownSymbol) return `Expected one of ${Object.keys(CELL_KINDS).join(' ')}, received "${unknownSymbol}"`;

  const startCount = listCells(board, 'start').length;
  const goalCount = listCells(board, 'goal').length;
  const itemCount = listCells(board, 'item').length;
  if (startCount !== 1) return `Expected one start (${START_SYMBOLS.join(' ')}), received ${startCount}`;
  if (goalCount > 1) return `Expected at most one goal (G), received ${goalCount}`;
  if (itemCount > MAX_BOARD_ITEM_COUNT) {
    return `Expected at most ${MAX_BOARD_ITEM_COUNT} items (B), received ${itemCount}`;
  }
  return goalCount + itemCount === 0 ? 'Expected a goal (G) or an item (B)' : null;
}
