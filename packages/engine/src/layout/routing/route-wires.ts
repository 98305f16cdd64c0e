import {
  areRectsOverlapping,
  getComponentBounds,
  getDistance,
  getPinPosition,
  getSchematicBounds,
  GRID_SIZE,
  parsePinId,
  type Component,
  type PinId,
  type Point,
  type Rect,
  type Schematic,
  type Wire,
} from '../../circuit';
import { getOutlineBounds, getPinDirection, getPinExitPoint } from '../part-shapes';
import { formatRoundedPath, listSegmentRects, normalizePolyline } from '../polyline';
import { expandRect, getEnclosingRect } from '../rects';
import { PathFinder, type SearchOptions, type Terminal } from './path-finder';
import {
  createRoutingGrid,
  reservePolyline,
  reserveTerminal,
  applyLaneCost,
  WIRE_CLEARANCE,
  type RoutingGrid,
} from './routing-grid';

/** Up to this many wires, an edit routes them all again, so the drawing depends on the schematic alone. */
const MAX_FULL_ROUTE_WIRE_COUNT = 30;
/** The area of 250,000 cells. Parts that are spread wider than this get elbow routes. */
const MAX_GRID_AREA = 250_000 * GRID_SIZE * GRID_SIZE;
const MIN_MARGIN_TRACK_COUNT = 4;
const MAX_MARGIN_TRACK_COUNT = 20;

const MIN_STEP_ESTIMATE = 10;
const MAX_STEP_ESTIMATE = 64;
const STEP_ESTIMATE_PER_WIRE = 0.6;
/** Up to this many wires, the search finds the cheapest path. */
const MAX_EXACT_WIRE_COUNT = 60;
const EDIT_SEARCH_LIMITS = { attemptExpansionCount: 4000, totalExpansionCount: 600_000 };
const PREVIEW_SEARCH: SearchOptions = { stepEstimate: 32, attemptExpansionCount: 600, totalExpansionCount: 2000 };

export interface WireRoute {
  /** The corners of an orthogonal polyline, from the wire's `fromPin` to its `toPin`. */
  points: Point[];
  /** The polyline as SVG path data, with rounded corners. */
  pathData: string;
  bounds: Rect;
}

export interface RoutedSchematic {
  schematic: Schematic;
  /** By wire id. */
  routes: ReadonlyMap<string, WireRoute>;
}

interface Connection {
  wire: Wire;
  /** 1-based index of the wire, as the routing grid stores it. */
  wireIndex: number;
  start: Terminal;
  end: Terminal;
}

// Components are immutable, and each edit needs the terminals of all of them.
const terminalCache = new WeakMap<Component, Map<string, Terminal>>();

function getTerminal(component: Component, pinName: string): Terminal {
  const terminals = terminalCache.get(component) ?? new Map<string, Terminal>();
  let terminal = terminals.get(pinName);
  if (!terminal) {
    const position = getPinPosition(component, pinName);
    const direction = getPinDirection(component, pinName);
    const { x, y, width, height } = getComponentBounds(component);
    const [offset, length] = direction.x === 0 ? [position.x - x, width] : [position.y - y, height];
    const sideDistance = Math.min(offset, length - offset);
    terminal = { position, exitPoint: getPinExitPoint(component, pinName), direction, sideDistance };
    terminalCache.set(component, terminals.set(pinName, terminal));
  }
  return terminal;
}

function listConnections({ components, wires }: Schematic): Connection[] {
  const componentsById = new Map(components.map((component) => [component.id, component]));
  const findTerminal = (pinId: PinId): Terminal => {
    const { componentId, pinName } = parsePinId(pinId);
    const component = componentsById.get(componentId);
    if (!component) throw new RangeError(`pinId must belong to a component of the schematic, received ${pinId}`);
    return getTerminal(component, pinName);
  };
  return wires.map((wire, index) => ({
    wire,
    wireIndex: index + 1,
    start: findTerminal(wire.fromPin),
    end: findTerminal(wire.toPin),
  }));
}

function createRoute({ start, end }: Connection, corners: readonly Point[]): WireRoute {
  const isSocketWire = getDistance(start.position, end.position) === 0;
  const points = isSocketWire
    ? [start.position]
    : normalizePolyline([start.position, start.exitPoint, ...corners, end.exitPoint, end.position]);
  return { points, pathData: formatRoundedPath(points), bounds: getEnclosingRect(points) };
}

/** A wire whose pin points away from its other end wraps around that pin's part, outside the wires nearer the side. */
function estimateLength({ start, end }: Connection): number {
  const getWrapLength = ({ exitPoint, direction, sideDistance }: Terminal, { x, y }: Point): number =>
    (x - exitPoint.x) * direction.x + (y - exitPoint.y) * direction.y < 0 ? 2 * sideDistance : 0;
  return (
    getDistance(start.exitPoint, end.exitPoint) +
    getWrapLength(start, end.exitPoint) +
    getWrapLength(end, start.exitPoint)
  );
}

/** The lane of a hole leads up or down, toward the wire's other end. */
function applyLaneCosts(grid: RoutingGrid, { start, end }: Connection, sign: 1 | -1): void {
  for (const [{ exitPoint, direction }, other] of [
    [start, end],
    [end, start],
  ]) {
    const y = direction.x === 0 ? direction.y || Math.sign(other.exitPoint.y - exitPoint.y) : 0;
    if (direction.x !== 0 || y !== 0) applyLaneCost(grid, exitPoint, { x: direction.x, y }, other.exitPoint, sign);
  }
}

/** Adds a route to `routes` for each connection that has none. Short wires go first, and long ones nest around them. */
function completeRoutes(
  schematic: Schematic,
  connections: readonly Connection[],
  routes: Map<string, WireRoute>,
  options: SearchOptions,
): Map<string, WireRoute> {
  const unrouted = connections
    .filter(({ wire }) => !routes.has(wire.id))
    .sort((first, second) => estimateLength(first) - estimateLength(second));
  const partBounds = getSchematicBounds(schematic);
  if (unrouted.length === 0 || !partBounds) return routes;

  const trackCount = Math.min(MIN_MARGIN_TRACK_COUNT + (connections.length >> 1), MAX_MARGIN_TRACK_COUNT);
  const routeBounds = Array.from(routes.values(), (route) => expandRect(route.bounds, GRID_SIZE));
  const bounds = getEnclosingRect([expandRect(partBounds, trackCount * GRID_SIZE), ...routeBounds]);
  if (bounds.width * bounds.height > MAX_GRID_AREA) {
    for (const connection of unrouted) routes.set(connection.wire.id, createRoute(connection, []));
    return routes;
  }

  const grid = createRoutingGrid(schematic.components, bounds);
  const wireIndexesByPin = new Map<PinId, number[]>();
  for (const { wire, wireIndex, start, end } of connections) {
    reserveTerminal(grid, start.exitPoint, wireIndex);
    reserveTerminal(grid, end.exitPoint, wireIndex);
    reservePolyline(grid, routes.get(wire.id)?.points ?? [], wireIndex);
    for (const pinId of [wire.fromPin, wire.toPin]) {
      wireIndexesByPin.set(pinId, [...(wireIndexesByPin.get(pinId) ?? []), wireIndex]);
    }
  }

  const pathFinder = new PathFinder(grid, options);
  const siblingFlags = new Uint8Array(connections.length + 1);
  for (const connection of unrouted) applyLaneCosts(grid, connection, 1);
  for (const connection of unrouted) {
    const { wire, wireIndex, start, end } = connection;
    applyLaneCosts(grid, connection, -1);
    siblingFlags.fill(0);
    for (const pinId of [wire.fromPin, wire.toPin]) {
      for (const sibling of wireIndexesByPin.get(pinId) ?? []) siblingFlags[sibling] = 1;
    }
    const route = createRoute(connection, pathFinder.findPath(start, end, siblingFlags) ?? []);
    reservePolyline(grid, route.points, wireIndex);
    routes.set(wire.id, route);
  }
  return routes;
}

/** Returns the routes of `previous` that still join their pins and pass through none of `obstacles`. */
function collectValidRoutes(
  connections: readonly Connection[],
  previous: RoutedSchematic,
  obstacles: readonly Rect[],
): Map<string, WireRoute> {
  const routes = new Map<string, WireRoute>();
  const isBlocked = (rect: Rect): boolean =>
    obstacles.some((obstacle) => areRectsOverlapping(rect, obstacle, WIRE_CLEARANCE));
  for (const { wire, start, end } of connections) {
    const route = previous.routes.get(wire.id);
    if (!route) continue;
    const { points, bounds } = route;
    if (getDistance(points[0], start.position) > 0 || getDistance(points[points.length - 1], end.position) > 0) {
      continue;
    }
    if (!isBlocked(bounds) || !listSegmentRects(points).some(isBlocked)) routes.set(wire.id, route);
  }
  return routes;
}

function listChangedComponents(schematic: Schematic, previous: Schematic): Component[] {
  const previousComponents = new Set(previous.components);
  return schematic.components.filter((component) => !previousComponents.has(component));
}

/** The more wires there are, the more the search favours speed over the shortest path. */
function getEditSearchOptions(wireCount: number): SearchOptions {
  const excess = Math.round(Math.max(wireCount - MAX_EXACT_WIRE_COUNT, 0) * STEP_ESTIMATE_PER_WIRE);
  return { stepEstimate: Math.min(MIN_STEP_ESTIMATE + excess, MAX_STEP_ESTIMATE), ...EDIT_SEARCH_LIMITS };
}

/** Routes the wires that `previous` lacks, around the routes that it has. */
export function routeAddedWires(schematic: Schematic, previous: RoutedSchematic): Map<string, WireRoute> {
  const connections = listConnections(schematic);
  const keptRoutes = collectValidRoutes(connections, previous, []);
  return completeRoutes(schematic, connections, keptRoutes, getEditSearchOptions(connections.length));
}

/** Routes every wire. In a large schematic, the routes of `previous` that the edit did not affect are kept. */
export function routeWires(schematic: Schematic, previous?: RoutedSchematic): Map<string, WireRoute> {
  const connections = listConnections(schematic);
  const options = getEditSearchOptions(connections.length);
  if (!previous || connections.length <= MAX_FULL_ROUTE_WIRE_COUNT) {
    return completeRoutes(schematic, connections, new Map(), options);
  }
  const previousWires = new Set(previous.schematic.wires);
  const obstacles = [
    ...listChangedComponents(schematic, previous.schematic).map(getOutlineBounds),
    ...connections
      .filter(({ wire }) => !previousWires.has(wire))
      .flatMap(({ start, end }) => [getEnclosingRect([start.exitPoint]), getEnclosingRect([end.exitPoint])]),
  ];
  const keptRoutes = collectValidRoutes(connections, previous, obstacles);
  // The kept routes congest the grid, so that attempts with the plain estimate tend to reach their limit.
  const initialDoublingCount = Number(keptRoutes.size > MAX_EXACT_WIRE_COUNT);
  return completeRoutes(schematic, connections, keptRoutes, { ...options, initialDoublingCount });
}

/**
 * Routes only `movedWires`, with a work limit that fits one frame of a drag. In a large schematic they avoid the parts
 * and each other, but not the wires that stay, which the result omits.
 */
export function routeMovedWires(
  schematic: Schematic,
  movedWires: Wire[],
  previous: RoutedSchematic,
): Map<string, WireRoute> {
  const wires = schematic.wires.length > MAX_FULL_ROUTE_WIRE_COUNT ? movedWires : schematic.wires;
  const connections = listConnections({ components: schematic.components, wires });
  return completeRoutes(schematic, connections, collectValidRoutes(connections, previous, []), PREVIEW_SEARCH);
}

export function isWireAttached({ fromPin, toPin }: Wire, componentIds: ReadonlySet<string>): boolean {
  return componentIds.has(parsePinId(fromPin).componentId) || componentIds.has(parsePinId(toPin).componentId);
}
