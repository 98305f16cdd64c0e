import {
  findLegHole,
  getJunctionId,
  getNet,
  getPinComponent,
  getPinInfo,
  listTerminalPins,
  type JunctionId,
  type Link,
  type Net,
  type Netlist,
} from '../netlist';
import { getComponentDefinition, GRID_SIZE } from '../../parts';
import { getHoleColumn } from '../../parts/breadboard';
import { createPinId, parsePinId, type Component, type PinId } from '../schematic';

/** The span of a resistor's legs. It also covers a breadboard's gaps, and those between the board's headers. */
const MAX_NEIGHBOR_DISTANCE = 4 * GRID_SIZE;

/** Lists the wires and legs that end on `pinId` or on a pin joined to it inside its part. */
export function listJunctionLinks(netlist: Netlist, pinId: PinId): Link[] {
  const junctionId = getJunctionId(netlist, pinId);
  return getNet(netlist, pinId).links.filter(
    (link) => link.fromJunction === junctionId || link.toJunction === junctionId,
  );
}

export function listNetWireIds(netlist: Netlist, pinId: PinId): string[] {
  return getNet(netlist, pinId).links.flatMap(({ wireId }) => wireId ?? []);
}

/** Whether the leg has a wire, or shares a breadboard strip with a wire or another part. */
export function isLegWired(netlist: Netlist, legPinId: PinId): boolean {
  const holePinId = findLegHole(netlist, legPinId);
  const legLinks = getNet(netlist, legPinId).links.filter(
    (link) => link.fromPin === legPinId || link.toPin === legPinId,
  );
  return [...legLinks, ...(holePinId ? listJunctionLinks(netlist, holePinId) : [])].some(
    (link) =>
      link.wireId !== undefined || getPinComponent(netlist, link.fromPin) !== getPinComponent(netlist, legPinId),
  );
}

/** Whether the net of `pinId` holds a pin of another component. */
export function hasPeer(netlist: Netlist, pinId: PinId): boolean {
  const component = getPinComponent(netlist, pinId);
  return getNet(netlist, pinId).pinIds.some((peer) => getPinComponent(netlist, peer) !== component);
}

export function isComponentWired(netlist: Netlist, component: Component): boolean {
  return listTerminalPins(component).some((pinId) => isLegWired(netlist, pinId));
}

export function isHole(netlist: Netlist, pinId: PinId): boolean {
  return getPinComponent(netlist, pinId).type === 'breadboard';
}

export function isRailHole(netlist: Netlist, pinId: PinId): boolean {
  return isHole(netlist, pinId) && getHoleColumn(getPinInfo(netlist, pinId).pinName) === null;
}

/** Returns the marking of the rail that `pinId` is a hole of. */
export function getRailPolarity(netlist: Netlist, pinId: PinId): 'positive' | 'negative' | undefined {
  if (!isRailHole(netlist, pinId)) return undefined;
  return getPinInfo(netlist, pinId).pinName[1] === 'p' ? 'positive' : 'negative';
}

/** Lists the nearest pin or hole of the same component in each of the four directions. */
export function listNeighborPins(netlist: Netlist, pinId: PinId): PinId[] {
  const component = getPinComponent(netlist, pinId);
  const { pins } = getComponentDefinition(component);
  const origin = pins[getPinInfo(netlist, pinId).pinName];
  const nearestByDirection = new Map<number, { pinName: string; distance: number }>();
  for (const pinName in pins) {
    const offsetX = pins[pinName].x - origin.x;
    const offsetY = pins[pinName].y - origin.y;
    const distance = Math.abs(offsetX + offsetY);
    if ((offsetX === 0) === (offsetY === 0) || distance > MAX_NEIGHBOR_DISTANCE) continue;
    const direction = Math.sign(offsetX) + 2 * Math.sign(offsetY);
    if (distance < (nearestByDirection.get(direction)?.distance ?? Infinity)) {
      nearestByDirection.set(direction, { pinName, distance });
    }
  }
  return Array.from(nearestByDirection.values(), ({ pinName }) => createPinId(component.id, pinName));
}

export function findRail(netlist: Netlist, net: Net): JunctionId | undefined {
  return net.junctionIds.find((junctionId) => isRailHole(netlist, junctionId));
}

/** Finds a column where `net` faces a dead end of another net across the centre gap. */
export function findUnbridgedGap(netlist: Netlist, net: Net): { column: number; holePinIds: PinId[] } | undefined {
  for (const junctionId of net.junctionIds) {
    const { componentId, pinName } = parsePinId(junctionId);
    const column = isHole(netlist, junctionId) ? getHoleColumn(pinName) : null;
    if (column === null) continue;
    const holePinIds = ['e', 'f'].map((row) => createPinId(componentId, `${row}${column}`));
    const oppositePinId = holePinIds.find((pinId) => getNet(netlist, pinId) !== net);
    if (!oppositePinId || getNet(netlist, oppositePinId).pinIds.length === 0) continue;
    const [link, ...otherLinks] = listJunctionLinks(netlist, oppositePinId);
    const spansGap = listTerminalPins(getPinComponent(netlist, link.fromPin)).some((pinId) =>
      net.pinIds.includes(pinId),
    );
    if (otherLinks.length === 0 && !spansGap) return { column, holePinIds };
  }
  return undefined;
}
