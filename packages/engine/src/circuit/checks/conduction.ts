import { SUPPLY_VOLTAGE } from '../../parts';
import { isSourceNode, type Branch, type NetworkNode } from '../network';
import { findRoutes, type Route } from '../routes';
import { isModule } from './part-queries';

/** The side of a branch that a search starts from: towards a source of current, or towards a sink. */
export type Side = 'source' | 'sink';

/** Whether direct current can pass `branch` on the way from `node` to that side. Switches and transistors count as on. */
export function canConduct(side: Side, branch: Branch, node: NetworkNode): boolean {
  const { kind } = branch.element;
  if (kind === 'resistor' || kind === 'switch') return true;
  if (kind === 'output' || kind === 'source' || kind === 'capacitor') return false;
  return node === (side === 'sink' ? branch.fromNode : branch.toNode);
}

/** Returns the voltage of a supply, or of a floating battery's terminal above its negative one. */
export function findFixedVoltage(node: NetworkNode): number | undefined {
  if (node.supplies.length > 0) return node.supplies[0].voltage;
  for (const { element, fromNode } of node.branches) {
    if (element.kind === 'source') return node === fromNode ? element.voltage : 0;
  }
  return undefined;
}

export function hasPartOutput(node: NetworkNode): boolean {
  return node.branches.some(({ element, toNode }) => element.kind === 'output' && toNode === node);
}

/** Returns the node's fixed voltage, or else the voltage with which an output can drive it from `side`. */
export function findDriveVoltage(side: Side, node: NetworkNode): number | undefined {
  const outputVoltage = side === 'source' ? SUPPLY_VOLTAGE : 0;
  return findFixedVoltage(node) ?? (node.ioPins.length > 0 || hasPartOutput(node) ? outputVoltage : undefined);
}

/** A source is a positive supply or an output; a sink is ground, a battery's negative terminal or an output. */
export function canDrive(side: Side, node: NetworkNode): boolean {
  const voltage = findDriveVoltage(side, node);
  return voltage !== undefined && side === (voltage > 0 ? 'source' : 'sink');
}

/** Whether the node's voltage is known before a run, once the level of its I/O pin is chosen. */
export function canBoardDrive(side: Side, node: NetworkNode): boolean {
  return isSourceNode(node) && canDrive(side, node);
}

export function isDrivenOnlyByIoPin(node: NetworkNode): boolean {
  return node.ioPins.length > 0 && findFixedVoltage(node) === undefined && !hasPartOutput(node);
}

/** Finds the nearest source and sink of a load between two nodes. At equal resistance, an I/O pin is the last choice. */
export function findPowerRoutes(highNode: NetworkNode, lowNode: NetworkNode): Partial<Record<Side, Route>> {
  const findRoute = (side: Side, start: NetworkNode): Route | undefined => {
    const routes = findRoutes(start, (branch, node) => canConduct(side, branch, node) && !isModule(branch.component), [
      highNode,
      lowNode,
    ]).filter((route) => canDrive(side, route.node));
    const nearestRoutes = routes.filter((route) => route.resistanceOhms === routes[0].resistanceOhms);
    return nearestRoutes.find((route) => !isDrivenOnlyByIoPin(route.node)) ?? routes[0];
  };
  return { source: findRoute('source', highNode), sink: findRoute('sink', lowNode) };
}
