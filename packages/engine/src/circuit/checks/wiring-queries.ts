import {
  findLegHole,
  getJunctionId,
  getNet,
  getPinComponent,
  listTerminalPins,
  type JunctionId,
  type Link,
  type Net,
  type Netlist,
} from '../netlist';
import { getHoleColumn } from '../../parts/breadboard';
import { createPinId, parsePinId, type Component, type PinId } from '../schematic';

/** Lists the wires and legs that end on `pinId` or on a pin joined to it inside its part. */
export function listJunctionLinks(netlist: Netlist, pinId: PinId): Link[] {
  const junctionId = getJunctionId(netlist, pinId);
  return getNet(netlist, pinId).links.filter(
    (link) => link.fromJunction === junctionId || link.toJunction === junctionId,
  );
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

export function isComponentWired(netlist: Netlist, component: Component): boolean {
  return listTerminalPins(component).some((pinId) => isLegWired(netlist, pinId));
}

function isHole(netlist: Netlist, pinId: PinId): boolean {
  return getPinComponent(netlist, pinId).type === 'breadboard';
}

export function isRailHole(netlist: Netlist, pinId: PinId): boolean {
  return isHole(netlist, pinId) && getHoleColumn(parsePinId(pinId).pinName) === null;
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
