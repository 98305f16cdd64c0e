import { GRID_SIZE, snapToGrid, type Component, type Point, type Rect } from '../../circuit';
import { clampNumber } from '../../utilities';
import { listObstacleRects } from '../part-shapes';

/** Half the width of a wire and a small gap. */
export const WIRE_CLEARANCE = 3;

const PART_BODY_COST = 2000;
/** Entering the cell where another wire starts or ends. */
const TERMINAL_COST = 160;
/** Entering the cell where another wire turns, which would look like a junction. */
const CORNER_COST = 60;
/** Entering the first cell of the lane in front of an unrouted wire's end. Each further cell costs 2 less. */
const LANE_COST = 26;
const MIN_LANE_LENGTH = 5;
const MAX_LANE_LENGTH = LANE_COST / 2;

/** Costs and occupancy at each grid point. An edge's index is twice the index of its top or left cell, plus its axis. */
export interface RoutingGrid {
  origin: Point;
  columnCount: number;
  rowCount: number;
  /** Cost of entering each cell, from parts and lanes. */
  partCosts: Uint16Array;
  /** Cost of entering each cell, from the wire in `cellWireIndexes`. */
  wireCosts: Uint16Array;
  /** 1-based index of the breadboard under each cell, or 0. */
  surfaces: Uint16Array;
  /** 1-based index of the wire that ends or turns in each cell, or 0. */
  cellWireIndexes: Uint16Array;
  /** 1-based index of the wire on each edge, or 0. Axis 0 is horizontal. */
  edgeWireIndexes: Uint16Array;
}

export function getCellIndex(grid: RoutingGrid, point: Point): number {
  const column = Math.round((point.x - grid.origin.x) / GRID_SIZE);
  const row = Math.round((point.y - grid.origin.y) / GRID_SIZE);
  return row * grid.columnCount + column;
}

export function getCellPoint({ origin, columnCount }: RoutingGrid, cellIndex: number): Point {
  return {
    x: origin.x + (cellIndex % columnCount) * GRID_SIZE,
    y: origin.y + Math.floor(cellIndex / columnCount) * GRID_SIZE,
  };
}

/** Sets the cells within `WIRE_CLEARANCE` of `rect`. */
function fillObstacle({ origin, columnCount }: RoutingGrid, cells: Uint16Array, rect: Rect, value: number): void {
  const left = rect.x - origin.x;
  const top = rect.y - origin.y;
  const firstColumn = Math.ceil((left - WIRE_CLEARANCE) / GRID_SIZE);
  const lastColumn = Math.floor((left + rect.width + WIRE_CLEARANCE) / GRID_SIZE);
  const lastRow = Math.floor((top + rect.height + WIRE_CLEARANCE) / GRID_SIZE);
  for (let row = Math.ceil((top - WIRE_CLEARANCE) / GRID_SIZE); row <= lastRow; row++) {
    // Most rows are too short to amortize a call to `fill`.
    const lastCell = row * columnCount + lastColumn;
    for (let cell = row * columnCount + firstColumn; cell <= lastCell; cell++) cells[cell] = value;
  }
}

/** Shared by all grids, since each step of a drag would otherwise allocate hundreds of kilobytes. */
let gridMemory = new Uint16Array(0);

/** `bounds` must hold every component with a margin of at least two cells. The next call overwrites the grid. */
export function createRoutingGrid(components: readonly Component[], bounds: Rect): RoutingGrid {
  const columnCount = Math.ceil(bounds.width / GRID_SIZE) + 1;
  const rowCount = Math.ceil(bounds.height / GRID_SIZE) + 1;
  const cellCount = columnCount * rowCount;
  const length = 6 * cellCount;
  gridMemory = gridMemory.length < length ? new Uint16Array(2 * length) : gridMemory.fill(0, 0, length);
  const grid: RoutingGrid = {
    origin: { x: snapToGrid(bounds.x), y: snapToGrid(bounds.y) },
    columnCount,
    rowCount,
    partCosts: gridMemory.subarray(0, cellCount),
    wireCosts: gridMemory.subarray(cellCount, 2 * cellCount),
    surfaces: gridMemory.subarray(2 * cellCount, 3 * cellCount),
    cellWireIndexes: gridMemory.subarray(3 * cellCount, 4 * cellCount),
    edgeWireIndexes: gridMemory.subarray(4 * cellCount, length),
  };
  components.forEach((component, index) => {
    for (const obstacle of listObstacleRects(component)) {
      if (component.type === 'breadboard') fillObstacle(grid, grid.surfaces, obstacle, index + 1);
      else fillObstacle(grid, grid.partCosts, obstacle, PART_BODY_COST);
    }
  });
  return grid;
}

function reserveCell(grid: RoutingGrid, cellIndex: number, wireIndex: number, cost: number): void {
  if (grid.wireCosts[cellIndex] >= cost) return;
  grid.wireCosts[cellIndex] = cost;
  grid.cellWireIndexes[cellIndex] = wireIndex;
}

export function reserveTerminal(grid: RoutingGrid, exitPoint: Point, wireIndex: number): void {
  reserveCell(grid, getCellIndex(grid, exitPoint), wireIndex, TERMINAL_COST);
}

/**
 * Adds (`sign` 1) or removes (-1) the cost of the lane that leads from `start` along `direction`, at most as far as
 * `end`. Wires that are routed earlier then cross it as far out as they can, so that parallel wires nest.
 */
export function applyLaneCost(grid: RoutingGrid, start: Point, direction: Point, end: Point, sign: 1 | -1): void {
  const { partCosts } = grid;
  const distance = ((end.x - start.x) * direction.x + (end.y - start.y) * direction.y) / GRID_SIZE;
  const length = clampNumber(distance, MIN_LANE_LENGTH, MAX_LANE_LENGTH);
  const stride = direction.x + direction.y * grid.columnCount;
  let cell = getCellIndex(grid, start) + stride;
  for (let step = 0; step < length && cell >= 0 && cell < partCosts.length; step++, cell += stride) {
    partCosts[cell] += sign * (LANE_COST - 2 * step);
  }
}

export function reservePolyline(grid: RoutingGrid, points: readonly Point[], wireIndex: number): void {
  for (let index = 1; index < points.length; index++) {
    const fromCell = getCellIndex(grid, points[index - 1]);
    const toCell = getCellIndex(grid, points[index]);
    const axis = points[index - 1].y === points[index].y ? 0 : 1;
    const stride = axis === 0 ? 1 : grid.columnCount;
    const endCell = Math.max(fromCell, toCell);
    for (let cell = Math.min(fromCell, toCell); cell < endCell; cell += stride) {
      grid.edgeWireIndexes[2 * cell + axis] = wireIndex;
    }
    reserveCell(grid, toCell, wireIndex, CORNER_COST);
  }
}
