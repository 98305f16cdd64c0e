import { getDiagnosticCause, type Diagnostic } from '../../diagnostics';
import { listBranchPins, locatePins, mergeLocations } from '../fault-path';
import { getPinComponent, listTerminalPins } from '../netlist';
import { getNode, type Branch, type Network, type NetworkNode } from '../network';
import { findRoutes, listRouteBranches, type Route } from '../routes';
import { canConduct, canDrive, findDriveVoltage, findFixedVoltage, findPowerRoutes } from './conduction';
import {
  createPinWarning,
  getBoardPinId,
  getPinRole,
  isFixedResistor,
  isLed,
  isModule,
  isRectifier,
} from './part-queries';
import { createReversedDiagnostic } from './polarity-checks';
import { getRailPolarity, isLegWired } from './wiring-queries';

/** An I/O pin behind a button or a sensor is an input, so only resistors and LEDs lead to a pin that sinks. */
function isReturnRoute(route: Route): boolean {
  if (!canDrive('sink', route.node)) return false;
  const isFixed = findFixedVoltage(route.node) !== undefined;
  return isFixed || listRouteBranches(route).every((branch) => isFixedResistor(branch) || isLed(branch));
}

/** Whether `branch` expects its current to leave through `node`. */
function returnsThrough({ netlist }: Network, branch: Branch, node: NetworkNode): boolean {
  const isReturnPin = branch.toNode === node && ['ground', 'negative'].includes(getPinRole(netlist, branch.toPinId));
  return isReturnPin && branch.fromNode !== node && findPowerRoutes(branch.fromNode, node).source !== undefined;
}

/** Lists the routes on which current can leave `node`. */
export function findSinkRoutes(node: NetworkNode): Route[] {
  return findRoutes(node, (branch, from) => canConduct('sink', branch, from));
}

/** Whether `diagnostic` is about a ground that several parts lack. Its `pinIds` are then in the net that needs it. */
export function isSharedGroundFault(diagnostic: Diagnostic): boolean {
  return ['groundRail', 'sharedReturn'].includes(getDiagnosticCause(diagnostic));
}

/** Reports a − rail, or a net of several parts' return pins, from which no current reaches ground. */
function checkSharedReturn(network: Network, node: NetworkNode): Diagnostic[] {
  const { netlist } = network;
  const countParts = (branches: Branch[]): number => new Set(branches.map(({ component }) => component)).size;
  if (countParts(node.branches) < 2 || findDriveVoltage('sink', node) !== undefined) return [];
  const railPinId = node.net.junctionIds.find((pinId) => getRailPolarity(netlist, pinId) === 'negative');
  if (!railPinId && countParts(node.branches.filter((branch) => returnsThrough(network, branch, node))) < 2) return [];
  if (findSinkRoutes(node).some(isReturnRoute)) return [];
  // The power check explains the modules.
  const legPinIds = findRoutes(node, isFixedResistor)
    .flatMap((route) => (findDriveVoltage('sink', route.node) === undefined ? route.node.net.pinIds : []))
    .filter((pinId) => !isModule(getPinComponent(netlist, pinId)) && getPinComponent(netlist, pinId).type !== 'uno');
  if (legPinIds.length === 0) return [];
  const warning = createPinWarning(
    netlist,
    'open-circuit',
    railPinId ? 'open.groundRail' : 'open.sharedReturn',
    legPinIds,
  );
  const { wireIds } = locatePins(netlist, node.net.pinIds);
  // Naming the modules too makes their later findings consequences.
  const { componentIds } = mergeLocations([
    warning,
    { componentIds: node.branches.map(({ component }) => component.id) },
  ]);
  return [{ ...warning, componentIds, pinIds: railPinId ? [railPinId] : node.net.pinIds, wireIds }];
}

/** Whether a pin of the board is connected to `start` by anything except the isolation of a relay. */
function isCoupledToBoard(network: Network, start: NetworkNode): boolean {
  const { netlist } = network;
  const nodes = new Set([start]);
  for (const { net } of nodes) {
    for (const pinId of net.pinIds) {
      const component = getPinComponent(netlist, pinId);
      if (component.type === 'uno') return true;
      const isContact = getPinRole(netlist, pinId) === 'contact';
      for (const otherPinId of listTerminalPins(component)) {
        if ((getPinRole(netlist, otherPinId) === 'contact') === isContact) nodes.add(getNode(network, otherPinId));
      }
    }
  }
  return false;
}

function checkCommonGround(network: Network, battery: Branch): Diagnostic[] {
  const groundPinId = getBoardPinId(network, 'GND1');
  const groundNode = getNode(network, groundPinId);
  if (battery.fromNode === groundNode) {
    return isLegWired(network.netlist, battery.toPinId) ? [createReversedDiagnostic(network.netlist, battery)] : [];
  }
  const routes = findRoutes(
    battery.toNode,
    (branch, node) =>
      ['switch', 'source'].includes(branch.element.kind) ||
      isFixedResistor(branch) ||
      (isRectifier(network.netlist, branch) && branch.toNode === node),
    [battery.fromNode],
  );
  const isGrounded = routes.some(({ node }) =>
    node.supplies.some(({ pinId }) => !listBranchPins([battery]).includes(pinId)),
  );
  if (isGrounded || !isCoupledToBoard(network, battery.fromNode)) return [];
  return [createPinWarning(network.netlist, 'open-circuit', 'open.noCommonGround', [battery.toPinId, groundPinId])];
}

/** Reports a missing ground wire that several parts share, or that would join a battery to the board. */
export function checkGrounds(network: Network): Diagnostic[] {
  return [
    ...network.branches.flatMap((branch) =>
      branch.element.kind === 'source' ? checkCommonGround(network, branch) : [],
    ),
    ...network.nodes.filter(({ branches }) => branches.length > 1).flatMap((node) => checkSharedReturn(network, node)),
  ];
}
