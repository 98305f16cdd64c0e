import type { Diagnostic, MessageParams } from '../../diagnostics';
import { listBranchPins, locatePins, mergeLocations, type FaultLocation } from '../fault-path';
import type { Netlist } from '../netlist';
import { getNode, getOppositeNode, isSupplyNode, type Branch, type Network } from '../network';
import { findRoutes, listRouteBranches, type Route } from '../routes';
import type { PinId } from '../schematic';
import { canConduct, canDrive, findFixedVoltage, isDrivenOnlyByIoPin } from './conduction';
import { createPinWarning, findCommonEnd, getBoardPinId, isFixedResistor, isLed, isLedArray } from './part-queries';
import type { DrivePath } from './static-analysis';
import { getRailPolarity, listJunctionLinks, listNeighborPins } from './wiring-queries';

function locateSupplyRoute(netlist: Netlist, startPinId: PinId, route: Route): FaultLocation {
  return locatePins(netlist, [startPinId, ...listBranchPins(listRouteBranches(route)), route.node.supplies[0].pinId]);
}

/** Whether a positive supply can feed the positive pin of `branch` through other parts. */
function isFedBySupply({ component, fromNode }: Branch): boolean {
  const routes = findRoutes(
    fromNode,
    (other, node) => other.component !== component && canConduct('source', other, node),
  );
  return routes.some(({ node }) => findFixedVoltage(node));
}

/**
 * Reports a negative pin that reaches a positive supply through a pin or rail next to ground. A wire that is one hole
 * off explains that as well as a reversed part does. A wire at the `5V` pin itself is taken to be deliberate,
 * unless the positive pin has a supply of its own.
 */
export function checkMisplacedReturn(
  network: Network,
  branch: Branch,
  { source, sink }: DrivePath,
): Diagnostic | undefined {
  const hasOwnSupply = isFedBySupply(branch);
  if (!isSupplyNode(source.node) || !(hasOwnSupply || canDrive('source', sink.node))) return undefined;
  const { netlist } = network;
  const { pinIds, wireIds } = locateSupplyRoute(netlist, branch.toPinId, source);
  const isNearGround = pinIds.some(
    (pinId) =>
      getRailPolarity(netlist, pinId) === 'negative' ||
      ((hasOwnSupply || pinId !== getBoardPinId(network, '5V')) &&
        listNeighborPins(netlist, pinId).some((neighbor) => findFixedVoltage(getNode(network, neighbor)) === 0)),
  );
  if (!isNearGround) return undefined;
  const key = findCommonEnd(branch) === 'cathode' ? 'wrongCommon' : 'open.returnToSupply';
  const params = { common: 'cathode', voltage: source.node.supplies[0].voltage };
  return { ...createPinWarning(netlist, 'open-circuit', key, [branch.toPinId], params), wireIds };
}

/**
 * Reports a positive pin on ground where the rest of the wiring fits the part as it is: the pin has a resistor that
 * `path` does not use, or its wire ends beside a supply and it is a common anode or shares an I/O pin with another load.
 */
export function checkMisplacedFeed(network: Network, branch: Branch, path: DrivePath): Diagnostic | undefined {
  const { netlist } = network;
  const { source, sink } = path;
  if (findFixedVoltage(sink.node) !== 0 || !isSupplyNode(sink.node)) return undefined;
  const { pinIds, wireIds } = locateSupplyRoute(netlist, branch.fromPinId, sink);
  const isNearSupply = pinIds
    .flatMap((pinId) => listNeighborPins(netlist, pinId))
    .some((pinId) => findFixedVoltage(getNode(network, pinId)));
  const createWarning = (key: string, params?: MessageParams): Diagnostic => {
    const warning = createPinWarning(netlist, 'open-circuit', key, [branch.fromPinId], params);
    return { ...warning, ...mergeLocations([warning, { pinIds, wireIds }]) };
  };
  if (isLedArray(branch.component)) {
    const common = findCommonEnd(branch);
    return common === 'anode' && isNearSupply ? createWarning('wrongCommon', { common }) : undefined;
  }
  const linkedPinIds = listJunctionLinks(netlist, branch.fromPinId).flatMap(({ fromPin, toPin }) => [fromPin, toPin]);
  const hasIdleResistor = branch.fromNode.branches.some(
    (other) =>
      isFixedResistor(other) &&
      isDrivenOnlyByIoPin(getOppositeNode(other, branch.fromNode)) &&
      getOppositeNode(other, branch.fromNode).branches.length === 1 &&
      listBranchPins([other]).some((pinId) => linkedPinIds.includes(pinId)),
  );
  const isComplementary =
    isLed(branch) &&
    source.node === branch.toNode &&
    isDrivenOnlyByIoPin(source.node) &&
    source.node.branches.some(isFixedResistor) &&
    isNearSupply;
  return hasIdleResistor || isComplementary ? createWarning('open.feedFromGround') : undefined;
}
