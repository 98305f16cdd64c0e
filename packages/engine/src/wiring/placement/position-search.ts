import { findBoard, GRID_SIZE, type Point, type Rect } from '../../circuit';
import { getEnclosingRect, getRectCenter, translateRect } from '../../layout';
import { getPinExitPoint } from '../../layout/part-shapes';
import { clampNumber } from '../../utilities';
import type { Footprint, FootprintPin } from './footprint';
import type { Junction, Occupancy } from './occupancy';
import { countCrossings, estimateWireLength, getManhattanDistance, type Airwire } from './wire-length';

// Costs are in canvas units of wire length.
const WIRE_COST = 40;
const CROSSING_COST = 120;
/** Power wires are identified by their colour, so their length matters less. */
const POWER_WIRE_WEIGHT = 0.4;
/** Breaks ties between the positions of a part with pins. */
const ANCHOR_WEIGHT = 0.05;
/** For each unit by which the circuit outgrows a phone's canvas, where it is drawn smaller. */
const GROWTH_WEIGHT = 4;
/** Keeps the circuit compact along the axis that does not limit its scale. */
const SIZE_WEIGHTS = { width: 2, height: 0.5 };
const PHONE_CANVAS = { width: 380, aspectRatio: 0.72 };
/** Wires pass a smaller part with next to no detour. */
const MIN_OBSTACLE_AREA = 2000;

export interface Placement {
  footprint: Footprint;
  offset: Point;
  airwires: Airwire[];
}

interface Candidate {
  footprint: Footprint;
  offset: Point;
  /** The strip under each pin of a plugged footprint. */
  strips?: Junction[];
  /** The cost without detours and crossings. */
  minCost: number;
}

/** Returns the middle of the board's digital header, or without a board the bottom of `bounds`. */
function findAnchor(occupancy: Occupancy, bounds: Rect): Point {
  const board = occupancy.findObstacle(findBoard(occupancy.plan)?.id)?.component;
  return board ? getPinExitPoint(board, '10') : { x: getRectCenter(bounds).x, y: bounds.y + bounds.height };
}

/** Returns the wire from `pin` to its nearest target, or undefined if it needs none. */
function findAirwire(pin: FootprintPin, offset: Point, strip?: Junction): Airwire | undefined {
  if (pin.targets.length === 0 || (strip && (strip.kind === 'rail' || strip.net === pin.net))) return undefined;
  const start = strip ? strip.ports[2] : { x: pin.exitPoint.x + offset.x, y: pin.exitPoint.y + offset.y };
  let end: Point = start;
  let minDistance = Infinity;
  for (let index = 0; index < pin.targets.length; index++) {
    const { x, y, width, height } = pin.targets[index].bounds;
    const point = { x: clampNumber(start.x, x, x + width), y: clampNumber(start.y, y, y + height) };
    const distance = getManhattanDistance(start, point);
    if (distance >= minDistance) continue;
    minDistance = distance;
    end = point;
  }
  return { start, end };
}

/** Collects candidate positions, and finds the one with the shortest wires, fewest crossings and smallest circuit. */
export class PositionSearch {
  readonly anchor: Point;
  private readonly bounds: Rect;
  private readonly candidates: Candidate[] = [];

  constructor(private readonly occupancy: Occupancy) {
    const outlines = occupancy.obstacles.map(({ outline }) => outline);
    this.bounds = getEnclosingRect(outlines.length > 0 ? outlines : [{ x: 0, y: 0 }]);
    this.anchor = findAnchor(occupancy, this.bounds);
  }

  addCandidate(footprint: Footprint, offset: Point, strips?: Junction[], extraCost = 0): void {
    const { bounds } = this;
    const rect = translateRect(footprint.bounds, offset);
    const width = Math.max(bounds.x + bounds.width, rect.x + rect.width) - Math.min(bounds.x, rect.x);
    const height = Math.max(bounds.y + bounds.height, rect.y + rect.height) - Math.min(bounds.y, rect.y);
    let minCost =
      extraCost +
      (GROWTH_WEIGHT + footprint.pins.length / 4) *
        Math.max(width, height * PHONE_CANVAS.aspectRatio, PHONE_CANVAS.width) +
      SIZE_WEIGHTS.width * Math.max(width, PHONE_CANVAS.width) +
      SIZE_WEIGHTS.height * height +
      (footprint.pins.length > 0 ? ANCHOR_WEIGHT : 1) * getManhattanDistance(getRectCenter(rect), this.anchor);
    for (let index = 0; index < footprint.pins.length; index++) {
      const pin = footprint.pins[index];
      const airwire = findAirwire(pin, offset, strips?.[index]);
      if (!airwire) continue;
      minCost += WIRE_COST + (pin.isPower ? POWER_WIRE_WEIGHT : 1) * getManhattanDistance(airwire.start, airwire.end);
    }
    this.candidates.push({ footprint, offset, strips, minCost });
  }

  /** Branch and bound: `isFree` and the full cost are evaluated only for candidates that can still win. */
  findBest(isFree: (footprint: Footprint, offset: Point, strips: Junction[]) => boolean): Placement | undefined {
    const outlines = this.occupancy.obstacles
      .map(({ outline }) => outline)
      .filter(({ width, height }) => width * height >= MIN_OBSTACLE_AREA);
    let best: Placement | undefined;
    let bestCost = Infinity;
    this.candidates.sort((first, second) => first.minCost - second.minCost);
    for (const { footprint, offset, strips = [], minCost } of this.candidates) {
      if (minCost >= bestCost) break;
      if (!isFree(footprint, offset, strips)) continue;
      const rect = translateRect(footprint.outlines[0], offset);
      // A wire that wraps around its own part is the hardest to follow, so that detour counts twice.
      const obstacles = strips.length > 0 ? outlines : [...outlines, rect, rect];
      const airwires: Airwire[] = [];
      let cost = minCost;
      for (let index = 0; index < footprint.pins.length && cost < bestCost; index++) {
        const pin = footprint.pins[index];
        const airwire = findAirwire(pin, offset, strips[index]);
        if (!airwire) continue;
        const { start, end } = airwire;
        const detour = estimateWireLength(start, end, obstacles) - getManhattanDistance(start, end);
        // From beside the board, a wire to the digital header still passes above that header's other pins.
        const isAtHeader = end.y === this.anchor.y && start.y >= end.y;
        const line = isAtHeader ? { start: { x: start.x, y: end.y - GRID_SIZE }, end } : airwire;
        // Each wire of a bundle needs its own track above the header, or else it crosses the others.
        const lacksTrack =
          end.y === this.anchor.y && pin.exitPoint.y > pin.position.y && end.y - start.y <= GRID_SIZE * airwires.length;
        const crossingCount = countCrossings(line, this.occupancy.airwires) + (lacksTrack ? airwires.length : 0);
        cost += (pin.isPower ? POWER_WIRE_WEIGHT : 1) * (detour + CROSSING_COST * crossingCount);
        if (!pin.isPower) airwires.push(line);
      }
      if (cost >= bestCost) continue;
      bestCost = cost;
      best = { footprint, offset, airwires };
    }
    return best;
  }
}
