import { findRail, isHole, isRailHole, listJunctionLinks } from '../checks/wiring-queries';
import { areRectsOverlapping, getComponentBounds, getDistance, getPinPosition, type Rect } from '../geometry';
import { findLegHole, getPinComponent, listJoinedPins, type Netlist } from '../netlist';
import type { Point } from '../../parts';
import { getNode, isSupplyNode, type Network } from '../network';
import { MAX_WIRES_PER_PIN, parsePinId, type PinId } from '../schematic';

/** These carry 5 V here, but are not meant to power parts on a real board. */
const UNSUITABLE_PIN_NAMES = ['VIN', 'IOREF'];

export function locatePin(netlist: Netlist, pinId: PinId): Point {
  return getPinPosition(getPinComponent(netlist, pinId), parsePinId(pinId).pinName);
}

export function sortPinsByDistance(netlist: Netlist, pinIds: PinId[], targetPinId: PinId): PinId[] {
  const target = locatePin(netlist, targetPinId);
  return pinIds
    .map((pinId) => ({ pinId, distance: getDistance(locatePin(netlist, pinId), target) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ pinId }) => pinId);
}

/** Whether a part other than a breadboard overlaps `rect`. */
export function isCoveredByPart(netlist: Netlist, rect: Rect): boolean {
  return [...netlist.componentsById.values()].some(
    (component) => component.type !== 'breadboard' && areRectsOverlapping(rect, getComponentBounds(component)),
  );
}

/** Lists the unused holes in the strip or rail of `holePinId`: visible ones first, then by distance to `targetPinId`. */
export function listFreeHoles(netlist: Netlist, holePinId: PinId, targetPinId: PinId): PinId[] {
  const usedPinIds = listJunctionLinks(netlist, holePinId).flatMap((link) => [link.fromPin, link.toPin]);
  const freePinIds = listJoinedPins(netlist, holePinId).filter((pinId) => !usedPinIds.includes(pinId));
  const sortedPinIds = sortPinsByDistance(netlist, freePinIds, targetPinId);
  const visiblePinIds = sortedPinIds.filter(
    (pinId) => !isCoveredByPart(netlist, { ...locatePin(netlist, pinId), width: 0, height: 0 }),
  );
  return [...new Set([...visiblePinIds, ...sortedPinIds])];
}

/** Returns the hole of a leg that is plugged into a terminal strip with no other leg in it. */
export function findUnsharedHole(netlist: Netlist, legPinId: PinId): PinId | undefined {
  const holePinId = findLegHole(netlist, legPinId);
  if (!holePinId || isRailHole(netlist, holePinId)) return undefined;
  const legLinks = listJunctionLinks(netlist, holePinId).filter((link) => link.wireId === undefined);
  return legLinks.length === 1 ? holePinId : undefined;
}

/** Prefers a rail that carries the supply, then an unused pin of its source, then any pin of the net with space. */
function findSupplyPin(network: Network, pinId: PinId, targetPinId: PinId): PinId {
  const { netlist } = network;
  const { junctionIds, pinIds, links } = getNode(network, pinId).net;
  const countWires = (candidate: PinId): number =>
    links.filter(({ fromPin, toPin }) => fromPin === candidate || toPin === candidate).length;
  const railPinIds = junctionIds
    .filter((junctionId) => isRailHole(netlist, junctionId))
    .flatMap((junctionId) => listFreeHoles(netlist, junctionId, targetPinId).slice(0, 1));
  const usablePinIds = pinIds.filter(
    (candidate) =>
      !UNSUITABLE_PIN_NAMES.includes(parsePinId(candidate).pinName) && countWires(candidate) < MAX_WIRES_PER_PIN,
  );
  const sourcePinIds = listJoinedPins(netlist, pinId).filter((candidate) => usablePinIds.includes(candidate));
  const unusedPinIds = sourcePinIds.filter((candidate) => countWires(candidate) === 0);
  const candidates = [railPinIds, unusedPinIds, sourcePinIds, usablePinIds].find(({ length }) => length > 0) ?? [pinId];
  return sortPinsByDistance(netlist, candidates, targetPinId)[0];
}

/** Returns the pin or hole where a wire from `targetPinId` is best joined to the net of `pinId`. */
export function findAttachmentPin(network: Network, pinId: PinId, targetPinId: PinId): PinId {
  const { netlist } = network;
  const node = getNode(network, pinId);
  if (isHole(netlist, pinId)) {
    return listFreeHoles(netlist, pinId, isRailHole(netlist, pinId) ? targetPinId : pinId)[0] ?? pinId;
  }
  if (UNSUITABLE_PIN_NAMES.includes(parsePinId(pinId).pinName)) return pinId;
  if (isSupplyNode(node)) return findSupplyPin(network, pinId, targetPinId);
  const holePinId = findRail(netlist, node.net) ?? findLegHole(netlist, pinId);
  return (holePinId && listFreeHoles(netlist, holePinId, targetPinId)[0]) ?? pinId;
}
