import type { Diagnostic } from '../../diagnostics';
import { listBranchPins, locatePins, mergeLocations, type FaultLocation } from '../fault-path';
import type { Netlist } from '../netlist';
import { getNode, getOppositeNode, isSupplyNode, type Branch, type Network } from '../network';
import { listRouteBranches, type Route } from '../routes';
import type { PinId } from '../schematic';
import { findFixedVoltage, isDrivenOnlyByIoPin } from './conduction';
import { createPinWarning, findCommonEnd, getBoardPinId, isFixedResistor, isLed, isLedArray } from './part-queries';
import type { DrivePath } from './static-analysis';
import { getRailPolarity, listJunctionLinks, listNeighborPins } from './wiring-queries';

function locateSupplyRoute(netlist: Netlist, startPinId: PinId, route: Route): FaultLocation {
  return locatePins(netlist, [startPinId, ...listBranchPins(listRouteBranches(route)), route.node.supplies[0].pinId]);
}

/**
 * Reports a negative pin that reaches a positive supply through a pin or rail next to ground. A wire that is one hole
 * off explains that as well as a reversed part does. A wire at the `5V` pin itself is taken to be deliberate.
 */
export function checkMisplacedReturn(network: Network, branch: Branch, route: Route): Diagnostic | undefined {
  if (!isSupplyNode(route.node)) return undefined;
  const { netlist } = network;
  const { pinIds, wireIds } = locateSupplyRoute(netlist, branch.toPinId, route);
  const isNearGround = pinIds.some(
    (pinId) =>
      getRailPolarity(netlist, pinId) === 'negative' ||
      (pinId !== getBoardPinId(network, '5V') &&
        listNeighborPins(netlist, pinId).some((neighbor) => findFixedVoltage(getNode(network, neighbor)) === 0)),
  );
  if (!isNearGround) return undefined;
  const key = findCommonEnd(branch) === 'cathode' ? 'wrongCommon' : 'open.returnToSupply';
  const params = { common: 'cathode', voltage: route.node.supplies[0].voltage };
  return { ...createPinWarning(netlist, 'open-circuit', key, [branch.toPinId], params), wireIds };
}

/**
 * Reports a positive pin on ground where the rest of the wiring fits the part as it is: the pin has a resistor that
 * `path` does not use, or the part shares an I/O pin with another load and its resistor ends beside a supply.
 */
export function checkMisplacedFeed(network: Network, branch: Branch, path: DrivePath): Diagnostic | undefined {
  const { netlist } = network;
  const { source, sink } = path;
  if (findFixedVoltage(sink.node) !== 0 || !isSupplyNode(sink.node) || isLedArray(branch.component)) return undefined;
  const { pinIds, wireIds } = locateSupplyRoute(netlist, branch.fromPinId, sink);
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
    pinIds
      .flatMap((pinId) => listNeighborPins(netlist, pinId))
      .some((pinId) => findFixedVoltage(getNode(network, pinId)));
  if (!hasIdleResistor && !isComplementary) return undefined;
  const warning = createPinWarning(netlist, 'open-circuit', 'open.feedFromGround', [branch.fromPinId]);
  return { ...warning, ...mergeLocations([warning, { pinIds, wireIds }]) };
}
