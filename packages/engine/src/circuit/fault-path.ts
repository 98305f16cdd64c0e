import type { MessageParams } from '../diagnostics';
import { getPinMarking } from './descriptions';
import { getJunctionId, getNet, getPinComponent, type JunctionId, type Link, type Net, type Netlist } from './netlist';
import type { Branch } from './network';
import { IO_PIN_NAMES } from '../parts';
import { parsePinId, type PinId } from './schematic';

/** What the canvas highlights for a diagnostic. */
export interface FaultLocation {
  componentIds: string[];
  pinIds: PinId[];
  wireIds: string[];
}

/** The branches that carry a current from one driving pin to another. */
export interface CurrentPath {
  sourcePinId: PinId;
  sinkPinId: PinId;
  branches: Branch[];
}

/** Breadth-first search that maps each junction of `net` to the links between it and `rootJunction`. */
function findLinkPaths(net: Net, rootJunction: JunctionId): Map<JunctionId, Link[]> {
  const paths = new Map<JunctionId, Link[]>([[rootJunction, []]]);
  for (const [junctionId, path] of paths) {
    for (const link of net.links) {
      if (link.fromJunction !== junctionId && link.toJunction !== junctionId) continue;
      const neighbor = link.fromJunction === junctionId ? link.toJunction : link.fromJunction;
      if (!paths.has(neighbor)) paths.set(neighbor, [...path, link]);
    }
  }
  return paths;
}

/**
 * Locates `pinIds` and the shortest wiring between those that share a net. Components keep the order of `pinIds`.
 * A pin that is wired through an internally joined pin, such as `GND1` through `GND3`, is replaced by that pin.
 */
export function locatePins(netlist: Netlist, pinIds: PinId[]): FaultLocation {
  const pathsByNet = new Map<Net, Map<JunctionId, Link[]>>();
  const links = pinIds.flatMap((pinId) => {
    const net = getNet(netlist, pinId);
    const junctionId = getJunctionId(netlist, pinId);
    const paths = pathsByNet.get(net) ?? findLinkPaths(net, junctionId);
    pathsByNet.set(net, paths);
    return paths.get(junctionId) ?? [];
  });
  const linkedJunctions = new Set(links.flatMap((link) => [link.fromJunction, link.toJunction]));
  const unlinkedPinIds = pinIds.filter((pinId) => !linkedJunctions.has(getJunctionId(netlist, pinId)));
  return {
    componentIds: [...new Set(pinIds.map((pinId) => getPinComponent(netlist, pinId).id))],
    pinIds: [...new Set([...unlinkedPinIds, ...links.flatMap((link) => [link.fromPin, link.toPin])])],
    wireIds: [...new Set(links.flatMap((link) => link.wireId ?? []))],
  };
}

export function mergeLocations(locations: Partial<FaultLocation>[]): FaultLocation {
  const mergeIds = (field: keyof FaultLocation): string[] => [
    ...new Set(locations.flatMap((location) => location[field] ?? [])),
  ];
  return { componentIds: mergeIds('componentIds'), pinIds: mergeIds('pinIds'), wireIds: mergeIds('wireIds') };
}

export function listBranchPins(branches: Branch[]): PinId[] {
  return branches.flatMap((branch) => [branch.fromPinId, branch.toPinId]);
}

/** Returns the path's location, and the message params that name its two ends. */
export function describePath(netlist: Netlist, path: CurrentPath): { location: FaultLocation; params: MessageParams } {
  const location = locatePins(netlist, [...listBranchPins(path.branches), path.sourcePinId, path.sinkPinId]);
  const describeEnd = (role: string, pinId: PinId): MessageParams => {
    const wiredPinId = location.pinIds.find((candidate) => getJunctionId(netlist, candidate) === pinId) ?? pinId;
    const { pinName } = parsePinId(wiredPinId);
    return { [role]: getPinMarking(pinName), [`${role}Kind`]: IO_PIN_NAMES.includes(pinName) ? 'io' : 'marked' };
  };
  return { location, params: { ...describeEnd('source', path.sourcePinId), ...describeEnd('sink', path.sinkPinId) } };
}
