import { isRailHole, listJunctionLinks } from '../checks/wiring-queries';
import { areRectsOverlapping, getComponentBounds, getDistance, getPinPosition, type Rect } from '../geometry';
import { findLegHole, getPinComponent, listJoinedPins, type Netlist } from '../netlist';
import type { Point } from '../../parts';
import { parsePinId, type PinId } from '../schematic';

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
