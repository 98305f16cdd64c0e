import { getDistance, GRID_SIZE, type Point } from '../../circuit';
import { getCellIndex, getCellPoint, type RoutingGrid } from './routing-grid';

const STEP_COST = 10;
const BEND_COST = 40;
const CROSSING_COST = 50;
const OVERLAP_COST = 200;
/** Wires from one pin may share a trunk for a few cells, as a spliced wire does. */
const SIBLING_OVERLAP_COST = 14;
const OWN_BREADBOARD_COST = 2;
const FOREIGN_BREADBOARD_COST = 40;
const MAX_ATTEMPT_COUNT = 10;
/** From this distance on, attempts fail because of the area between the ends, and not because of congestion. */
const MIN_LONG_DISTANCE = 120 * GRID_SIZE;
/** Priorities above this share the last bucket of the queue. */
const MAX_PRIORITY = 0x3fff;

export interface Terminal {
  position: Point;
  exitPoint: Point;
  /** The unit vector along which the pin points. A hole has the zero vector. */
  direction: Point;
  /** From the pin to the nearer side of its part, at right angles to `direction`. */
  sideDistance: number;
}

export interface SearchOptions {
  /** The estimated cost of one step. Above `STEP_COST`, the search is faster and its paths can be longer. */
  stepEstimate: number;
  /** An attempt that takes more expansions is repeated from the other end, and then with twice the estimate. */
  attemptExpansionCount: number;
  /** How many times the first attempt doubles the estimate. Defaults to 0. */
  initialDoublingCount?: number;
  /** Bounds the work of all searches together. */
  totalExpansionCount: number;
}

/** Shared by all searches, since allocating it takes longer than routing one step of a drag. */
const searchMemory = {
  costs: new Int32Array(0),
  parents: new Int32Array(0),
  /** Per state: `searchMark` once reached in this search, and `searchMark + 1` once expanded. */
  marks: new Int32Array(0),
  entryStates: new Int32Array(0),
  entryLinks: new Int32Array(0),
  bucketHeads: new Int32Array(MAX_PRIORITY + 1),
  searchMark: 0,
};

function growSearchMemory(length: number): void {
  if (searchMemory.costs.length >= length) return;
  // The headroom covers a drag that widens the grid at every step.
  const capacity = length + (length >> 2);
  for (const name of ['costs', 'parents', 'marks', 'entryStates', 'entryLinks'] as const) {
    searchMemory[name] = new Int32Array(capacity);
  }
}

/** Returns the axis along which a wire leaves `terminal`, or -1 if it can leave along either. */
function getExitAxis({ position, exitPoint }: Terminal): number {
  if (position.x !== exitPoint.x) return 0;
  return position.y !== exitPoint.y ? 1 : -1;
}

/**
 * A* over states `2 * cellIndex + axis`, where the axis is that of the step into the cell. Costs are small integers,
 * so the open set is a bucket queue of linked entries in typed arrays, and a search allocates nothing but its result.
 */
export class PathFinder {
  private remainingExpansionCount: number;
  /** How many times the last path had to double the estimate. */
  private lastDoublingCount = 0;

  constructor(
    private readonly grid: RoutingGrid,
    private readonly options: SearchOptions,
  ) {
    // An expansion adds at most four entries. Entry 0 ends a list, and the start cell takes two.
    growSearchMemory(Math.max(grid.edgeWireIndexes.length, 4 * options.attemptExpansionCount + 3));
    this.remainingExpansionCount = options.totalExpansionCount;
  }

  /**
   * Returns the corners of a cheap path between two exit points, or null once `totalExpansionCount` is spent.
   * `siblingFlags` is 1 at the index of each wire that shares a pin with this one.
   */
  findPath(start: Terminal, end: Terminal, siblingFlags: Uint8Array): Point[] | null {
    // Paths come in order of length, so a long one skips the estimates that were too low for the last.
    const isLong = getDistance(start.exitPoint, end.exitPoint) >= MIN_LONG_DISTANCE;
    const firstAttempt = 2 * Math.max(this.options.initialDoublingCount ?? 0, isLong ? this.lastDoublingCount : 0);
    // A search toward a congested end expands most of the grid, whereas one that starts there soon leaves it.
    for (let attempt = firstAttempt; attempt < MAX_ATTEMPT_COUNT && this.remainingExpansionCount > 0; attempt++) {
      const isReversed = attempt % 2 === 1;
      const endState = this.searchGrid(isReversed ? end : start, isReversed ? start : end, siblingFlags, attempt >> 1);
      if (endState < 0) continue;
      this.lastDoublingCount = attempt >> 1;
      return isReversed ? this.traceCorners(endState) : this.traceCorners(endState).reverse();
    }
    return null;
  }

  /** Lists the corners from `endState` back to the start of the latest search. */
  private traceCorners(endState: number): Point[] {
    const { parents } = searchMemory;
    const points = [getCellPoint(this.grid, endState >> 1)];
    for (let state = endState, parent = parents[state]; parent >= 0;) {
      const grandparent = parents[parent];
      if ((parent ^ state) & 1 || grandparent < 0) points.push(getCellPoint(this.grid, parent >> 1));
      state = parent;
      parent = grandparent;
    }
    return points;
  }

  private searchGrid(start: Terminal, end: Terminal, siblingFlags: Uint8Array, doublingCount: number): number {
    const stepEstimate = this.options.stepEstimate << doublingCount;
    const { costs, parents, marks, bucketHeads, entryStates, entryLinks } = searchMemory;
    const { columnCount, rowCount, partCosts, wireCosts, surfaces, cellWireIndexes, edgeWireIndexes } = this.grid;
    const startCell = getCellIndex(this.grid, start.exitPoint);
    const endCell = getCellIndex(this.grid, end.exitPoint);
    const endColumn = endCell % columnCount;
    const endRow = (endCell / columnCount) | 0;
    const endAxis = getExitAxis(end);
    const startSurface = surfaces[startCell];
    const endSurface = surfaces[endCell];
    const reachedMark = (searchMemory.searchMark += 2);
    const expandedMark = reachedMark + 1;
    let remainingCount = this.options.attemptExpansionCount;
    let entryCount = 0;
    let minPriority = 0;
    let maxPriority = 0;
    let endState = -1;

    for (let axis = 0; axis < 2; axis++) {
      const state = 2 * startCell + axis;
      costs[state] = getExitAxis(start) === 1 - axis ? BEND_COST : 0;
      parents[state] = -1;
      marks[state] = reachedMark;
      entryStates[++entryCount] = state;
      entryLinks[entryCount] = bucketHeads[0];
      bucketHeads[0] = entryCount;
    }

    while (remainingCount > 0) {
      while (minPriority <= maxPriority && bucketHeads[minPriority] === 0) minPriority++;
      if (minPriority > maxPriority) break;
      const entry = bucketHeads[minPriority];
      bucketHeads[minPriority] = entryLinks[entry];
      const state = entryStates[entry];
      if (marks[state] === expandedMark) continue;
      marks[state] = expandedMark;
      const cell = state >> 1;
      if (cell === endCell) {
        endState = state;
        break;
      }
      remainingCount--;
      const row = (cell / columnCount) | 0;
      const column = cell - row * columnCount;
      const parentCell = parents[state] >> 1;
      const baseCost = costs[state] + STEP_COST;

      for (let direction = 0; direction < 4; direction++) {
        const axis = direction & 1;
        const sign = (direction & 2) - 1;
        const nextColumn = axis === 0 ? column + sign : column;
        const nextRow = axis === 0 ? row : row + sign;
        if (nextColumn < 0 || nextRow < 0 || nextColumn >= columnCount || nextRow >= rowCount) continue;
        const nextCell = nextRow * columnCount + nextColumn;
        if (nextCell === parentCell) continue;
        const nextState = 2 * nextCell + axis;
        const nextMark = marks[nextState];
        if (nextMark === expandedMark) continue;

        let cost = axis === (state & 1) ? baseCost : baseCost + BEND_COST;
        const edgeWireIndex = edgeWireIndexes[sign > 0 ? 2 * cell + axis : nextState];
        if (edgeWireIndex !== 0) cost += siblingFlags[edgeWireIndex] === 1 ? SIBLING_OVERLAP_COST : OVERLAP_COST;
        if (nextCell === endCell) {
          if (endAxis === 1 - axis) cost += BEND_COST;
        } else {
          cost += partCosts[nextCell];
          const cellWireIndex = cellWireIndexes[nextCell];
          if (cellWireIndex !== 0 && siblingFlags[cellWireIndex] === 0) cost += wireCosts[nextCell];
          if (edgeWireIndexes[nextState ^ 1] !== 0) cost += CROSSING_COST;
          const surface = surfaces[nextCell];
          if (surface !== 0) {
            cost += surface === startSurface || surface === endSurface ? OWN_BREADBOARD_COST : FOREIGN_BREADBOARD_COST;
          }
        }
        if (nextMark === reachedMark && costs[nextState] <= cost) continue;

        const columnDistance = nextColumn > endColumn ? nextColumn - endColumn : endColumn - nextColumn;
        const rowDistance = nextRow > endRow ? nextRow - endRow : endRow - nextRow;
        let priority = cost + (columnDistance + rowDistance) * stepEstimate;
        if ((axis === 0 ? rowDistance : columnDistance) > 0) priority += BEND_COST;
        priority >>= doublingCount + 1;
        if (priority > MAX_PRIORITY) priority = MAX_PRIORITY;
        if (priority < minPriority) minPriority = priority;
        if (priority > maxPriority) maxPriority = priority;
        costs[nextState] = cost;
        parents[nextState] = state;
        marks[nextState] = reachedMark;
        entryStates[++entryCount] = nextState;
        entryLinks[entryCount] = bucketHeads[priority];
        bucketHeads[priority] = entryCount;
      }
    }

    bucketHeads.fill(0, 0, maxPriority + 1);
    this.remainingExpansionCount -= this.options.attemptExpansionCount - remainingCount;
    return endState;
  }
}
