import { DisjointSets } from './disjoint-sets';
import { findLegContacts } from './leg-contacts';
import { getPartDefinition, PART_TYPES } from '../parts';
import { createPinId, parsePinId, type Component, type PinId, type Schematic } from './schematic';

/** Pins that are joined inside one part, such as a breadboard strip, identified by the first of them. */
export type JunctionId = PinId;

/** A wire, or a leg (`fromPin`) in a breadboard hole (`toPin`). */
export interface Link {
  fromPin: PinId;
  toPin: PinId;
  fromJunction: JunctionId;
  toJunction: JunctionId;
  wireId?: string;
}

/** A maximal set of pins with no resistance between them. */
export interface Net {
  index: number;
  /** Legs and board pins. Breadboard holes are omitted. */
  pinIds: PinId[];
  junctionIds: JunctionId[];
  links: Link[];
}

export interface Netlist {
  componentsById: Map<string, Component>;
  nets: Net[];
  netsByJunction: Map<JunctionId, Net>;
}

const JOINED_PINS_BY_TYPE = new Map(
  PART_TYPES.map((type) => {
    const entries = getPartDefinition(type).joinedPins.flatMap((group) => group.map((name) => [name, group] as const));
    return [type, new Map(entries)];
  }),
);

export function getPinComponent(netlist: Netlist, pinId: PinId): Component {
  const component = netlist.componentsById.get(parsePinId(pinId).componentId);
  if (!component) throw new RangeError(`pinId must belong to a component of the netlist, received ${pinId}`);
  return component;
}

function getJoinedPinNames(component: Component, pinName: string): string[] {
  return JOINED_PINS_BY_TYPE.get(component.type)?.get(pinName) ?? [pinName];
}

/** Lists the pins that are joined to `pinId` inside its part, itself included. */
export function listJoinedPins(netlist: Netlist, pinId: PinId): PinId[] {
  const component = getPinComponent(netlist, pinId);
  return getJoinedPinNames(component, parsePinId(pinId).pinName).map((name) => createPinId(component.id, name));
}

export function getJunctionId(netlist: Netlist, pinId: PinId): JunctionId {
  const component = getPinComponent(netlist, pinId);
  return createPinId(component.id, getJoinedPinNames(component, parsePinId(pinId).pinName)[0]);
}

export function getNet(netlist: Netlist, pinId: PinId): Net {
  const net = netlist.netsByJunction.get(pinId) ?? netlist.netsByJunction.get(getJunctionId(netlist, pinId));
  if (!net) throw new RangeError(`pinId must be a pin of its component, received ${pinId}`);
  return net;
}

/** Lists every pin and breadboard hole in the net of `pinId`. */
export function listConnectedPins(netlist: Netlist, pinId: PinId): PinId[] {
  return getNet(netlist, pinId).junctionIds.flatMap((junctionId) => listJoinedPins(netlist, junctionId));
}

/** Returns the breadboard hole that `legPinId` is plugged into. */
export function findLegHole(netlist: Netlist, legPinId: PinId): PinId | undefined {
  return getNet(netlist, legPinId).links.find((link) => link.wireId === undefined && link.fromPin === legPinId)?.toPin;
}

/** Lists a component's legs or board pins. A breadboard has only holes, so its list is empty. */
export function listTerminalPins({ id, type }: Component): PinId[] {
  return type === 'breadboard' ? [] : Object.keys(getPartDefinition(type).pins).map((name) => createPinId(id, name));
}

export function buildNetlist(schematic: Schematic): Netlist {
  const { components, wires } = schematic;
  const componentsById = new Map(components.map((component) => [component.id, component]));
  const netlist: Netlist = { componentsById, nets: [], netsByJunction: new Map() };
  const createLink = (fromPin: PinId, toPin: PinId, wireId?: string): Link => ({
    fromPin,
    toPin,
    fromJunction: getJunctionId(netlist, fromPin),
    toJunction: getJunctionId(netlist, toPin),
    wireId,
  });
  const links = [
    ...findLegContacts(schematic).map((contact) => createLink(contact.legPinId, contact.holePinId)),
    ...wires.map((wire) => createLink(wire.fromPin, wire.toPin, wire.id)),
  ];
  const terminalPins = components.flatMap(listTerminalPins);
  const allJunctionIds = new Set([
    ...terminalPins.map((pinId) => getJunctionId(netlist, pinId)),
    ...components.flatMap(({ id, type }) =>
      getPartDefinition(type).joinedPins.map((group) => createPinId(id, group[0])),
    ),
  ]);

  const junctionSets = new DisjointSets<JunctionId>();
  for (const link of links) junctionSets.mergeSets(link.fromJunction, link.toJunction);
  for (const junctionIds of junctionSets.groupKeys([...allJunctionIds])) {
    const net: Net = { index: netlist.nets.length, pinIds: [], junctionIds, links: [] };
    netlist.nets.push(net);
    for (const junctionId of junctionIds) netlist.netsByJunction.set(junctionId, net);
  }
  for (const pinId of terminalPins) getNet(netlist, pinId).pinIds.push(pinId);
  for (const link of links) getNet(netlist, link.fromJunction).links.push(link);
  return netlist;
}
