import { isSourceNode, isSupplyNode, type Branch, type NetworkNode } from '../network';
import { LED_FORWARD_VOLTAGE, SUPPLY_VOLTAGE } from '../../parts';
import { findRoutes, listRouteBranches, listRouteNodes, type Route } from '../routes';
import { canConduct, canDrive, type Side } from './conduction';
import type { DrivePath } from './static-analysis';

/** Every route from the two legs of an LED, in ascending resistance. The first route of a side is its leg. */
export type LedRoutes = Record<Side, Route[]>;

/** Searches as if `reversibleBranches` conducted both ways, and `led`, if it is among them, were reversed. */
export function findLedRoutes(led: Branch, reversibleBranches: Branch[] = []): LedRoutes {
  const legNodes = reversibleBranches.includes(led) ? [led.toNode, led.fromNode] : [led.fromNode, led.toNode];
  const searchSide = (side: Side, start: NetworkNode): Route[] =>
    findRoutes(
      start,
      (branch, node) => canConduct(side, branch, node) || reversibleBranches.includes(branch),
      legNodes,
    );
  return { source: searchSide('source', legNodes[0]), sink: searchSide('sink', legNodes[1]) };
}

function isDrivenRoute({ node }: Route): boolean {
  return (
    isSourceNode(node) || node.branches.some((branch) => branch.element.kind === 'output' && branch.toNode === node)
  );
}

export function isLed(branch: Branch): boolean {
  return branch.element.kind === 'led';
}

/** Returns the voltage of the route's supply, or else of an output that drives it from `side`. */
export function getDriveVoltage(side: Side, { node }: Route): number {
  return node.supplies[0]?.voltage ?? (side === 'source' ? SUPPLY_VOLTAGE : 0);
}

function getDiodeDrop(route: Route): number {
  return LED_FORWARD_VOLTAGE * listRouteBranches(route).filter(isLed).length;
}

/** Whether some state of the pins, buttons and sensor outputs exceeds the forward voltage of a path through the LED. */
export function canLightLed(routes: LedRoutes): boolean {
  const sinks = routes.sink.filter(isDrivenRoute);
  return routes.source.filter(isDrivenRoute).some((source) => {
    const anodeVoltage = getDriveVoltage('source', source) - getDiodeDrop(source);
    return sinks.some((sink) => {
      const cathodeVoltage = getDriveVoltage('sink', sink) + getDiodeDrop(sink);
      return sink.node !== source.node && anodeVoltage - cathodeVoltage > LED_FORWARD_VOLTAGE;
    });
  });
}

/** Whether `route` ends at an I/O pin that is fed through a resistor, and so is taken to be an input. */
function isMeasuringPin(side: Side, route: Route, oppositeLeg: NetworkNode): boolean {
  const isBehindButtonOnly = route.resistanceOhms === 0 && route.lastStep?.branch.element.kind === 'switch';
  if (isSupplyNode(route.node) || isBehindButtonOnly) return false;
  const feeds = findRoutes(route.node, (branch, node) => canConduct(side, branch, node), [
    ...listRouteNodes(route),
    oppositeLeg,
  ]);
  return feeds.some((feed) => feed.resistanceOhms > 0 && canDrive(side, feed.node));
}

export function getPathResistanceOhms(path: DrivePath): number {
  return path.source.resistanceOhms + path.sink.resistanceOhms;
}

/** Returns the path of least resistance through the LED, from a supply or I/O pin to ground or another I/O pin. */
export function findDrivePath(routes: LedRoutes): DrivePath | undefined {
  // The nearest source and the nearest sink can be one pin, so each side needs one alternative.
  const findNearestDrivers = (side: Side, oppositeLeg: NetworkNode): Route[] => {
    const drivers: Route[] = [];
    for (const route of routes[side]) {
      if (canDrive(side, route.node) && !isMeasuringPin(side, route, oppositeLeg)) drivers.push(route);
      if (drivers.length === 2) break;
    }
    return drivers;
  };
  const sinks = findNearestDrivers('sink', routes.source[0].node);
  return findNearestDrivers('source', routes.sink[0].node)
    .flatMap((source) => sinks.filter((sink) => sink.node !== source.node).map((sink) => ({ source, sink })))
    .sort((first, second) => getPathResistanceOhms(first) - getPathResistanceOhms(second))[0];
}
