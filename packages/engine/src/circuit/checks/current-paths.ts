import type { CurrentPath } from '../fault-path';
import { getSourcePinId, isSupplyNode, type Branch, type NetworkNode } from '../network';
import { findRoutes, listRouteBranches, listRouteNodes, type Route } from '../routes';
import { canBoardDrive, canConduct, findDriveVoltage, type Side } from './conduction';
import type { DrivePath } from './static-analysis';

/** Every route from the two ends of a branch, in ascending resistance. The first route of a side is its own node. */
export type BranchRoutes = Record<Side, Route[]>;

interface RouteOptions {
  isReversed?: boolean;
  /** Branches that are taken to conduct in both directions. */
  bidirectionalBranches?: Branch[];
}

/** No route passes through another element of the branch's own part. */
export function findBranchRoutes(
  branch: Branch,
  { isReversed, bidirectionalBranches }: RouteOptions = {},
): BranchRoutes {
  const endNodes = isReversed ? [branch.toNode, branch.fromNode] : [branch.fromNode, branch.toNode];
  const searchSide = (side: Side, start: NetworkNode): Route[] =>
    findRoutes(
      start,
      (other, node) =>
        other.component !== branch.component &&
        (canConduct(side, other, node) || !!bidirectionalBranches?.includes(other)),
      endNodes,
    );
  return { source: searchSide('source', endNodes[0]), sink: searchSide('sink', endNodes[1]) };
}

export function listPathBranches({ source, sink }: DrivePath): Branch[] {
  return [...listRouteBranches(source), ...listRouteBranches(sink)];
}

export function sumForwardVoltages(branches: Branch[]): number {
  return branches.reduce((sum, { element }) => sum + ('forwardVoltage' in element ? element.forwardVoltage : 0), 0);
}

/** Returns the highest voltage that the ends of the path can have between them, or NaN if nothing drives one. */
export function getPathVoltage({ source, sink }: DrivePath): number {
  return (findDriveVoltage('source', source.node) ?? NaN) - (findDriveVoltage('sink', sink.node) ?? NaN);
}

/** Lists the paths through `branch` whose forward voltage some state of the pins, switches and outputs exceeds. */
export function listConductingPaths(branch: Branch, routes: BranchRoutes): DrivePath[] {
  const listDrivenRoutes = (side: Side): Route[] =>
    routes[side].filter(({ node }) => findDriveVoltage(side, node) !== undefined);
  const sinks = listDrivenRoutes('sink');
  return listDrivenRoutes('source')
    .flatMap((source) => sinks.filter((sink) => sink.node !== source.node).map((sink) => ({ source, sink })))
    .filter((path) => getPathVoltage(path) > sumForwardVoltages([branch, ...listPathBranches(path)]));
}

/** Whether `route` ends at an I/O pin that is fed through a resistor, and so is taken to be an input. */
function isMeasuringPin(side: Side, route: Route, oppositeNode: NetworkNode): boolean {
  const isConnectedBySwitchOnly = route.resistanceOhms === 0 && route.lastStep?.branch.element.kind === 'switch';
  if (isSupplyNode(route.node) || isConnectedBySwitchOnly) return false;
  const feeds = findRoutes(route.node, (branch, node) => canConduct(side, branch, node), [
    ...listRouteNodes(route),
    oppositeNode,
  ]);
  return feeds.some((feed) => feed.resistanceOhms > 0 && canBoardDrive(side, feed.node));
}

export function getPathResistanceOhms(path: DrivePath): number {
  return path.source.resistanceOhms + path.sink.resistanceOhms;
}

/** Returns the path of least resistance from a supply or I/O pin to ground or another I/O pin. */
export function findDrivePath(routes: BranchRoutes): DrivePath | undefined {
  // The nearest source and the nearest sink can be one pin, so each side needs one alternative.
  const findNearestDrivers = (side: Side, oppositeNode: NetworkNode): Route[] => {
    const drivers: Route[] = [];
    for (const route of routes[side]) {
      if (canBoardDrive(side, route.node) && !isMeasuringPin(side, route, oppositeNode)) drivers.push(route);
      if (drivers.length === 2) break;
    }
    return drivers;
  };
  const sinks = findNearestDrivers('sink', routes.source[0].node);
  return findNearestDrivers('source', routes.sink[0].node)
    .flatMap((source) => sinks.filter((sink) => sink.node !== source.node).map((sink) => ({ source, sink })))
    .sort((first, second) => getPathResistanceOhms(first) - getPathResistanceOhms(second))[0];
}

/** `path` must be a result of `findDrivePath`. */
export function createCurrentPath(branch: Branch, path: DrivePath): CurrentPath {
  return {
    sourcePinId: getSourcePinId(path.source.node),
    sinkPinId: getSourcePinId(path.sink.node),
    branches: [branch, ...listPathBranches(path)],
  };
}
