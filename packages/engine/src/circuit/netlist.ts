import { DisjointSets } from './disjoint-sets';
import { findLegContacts, type LegContact } from './leg-contacts';
import { getComponentDefinition, getPartDefinition, PART_TYPES, type PartDefinition } from '../parts';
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

interface PinInfo {
  component: Component;
  definition: PartDefinition;
  pinName: string;
  junctionId: JunctionId;
}

/** The part of a netlist that does not depend on the wires. */
interface ComponentIndex {
  componentsById: Map<string, Component>;
  legContacts: LegContact[];
  terminalPins: PinId[];
  junctionIds: JunctionId[];
}

export interface Netlist extends ComponentIndex {
  nets: Net[];
  netsByJunction: Map<JunctionId, Net>;
}

const JOINED_PINS_BY_TYPE = new Map(
  PART_TYPES.map((type) => {
    const entries = getPartDefinition(type).joinedPins.flatMap((group) => group.map((name) => [name, group] as const));
    return [type, new Map(entries)];
  }),
);

const pinInfoCache = new WeakMap<Netlist['componentsById'], Map<PinId, PinInfo>>();

export function getPinInfo({ componentsById }: ComponentIndex, pinId: PinId): PinInfo {
  let pinInfos = pinInfoCache.get(componentsById);
  if (!pinInfos) pinInfoCache.set(componentsById, (pinInfos = new Map<PinId, PinInfo>()));
  const knownInfo = pinInfos.get(pinId);
  if (knownInfo) return knownInfo;
  const { componentId, pinName } = parsePinId(pinId);
  const component = componentsById.get(componentId);
  if (!component) throw new RangeError(`pinId must belong to a component of the netlist, received ${pinId}`);
  const junctionId = createPinId(componentId, getJoinedPinNames(component, pinName)[0]);
  const info = { component, definition: getComponentDefinition(component), pinName, junctionId };
  pinInfos.set(pinId, info);
  return info;
}

export function getPinComponent(netlist: Netlist, pinId: PinId): Component {
  return getPinInfo(netlist, pinId).component;
}

function getJoinedPinNames(component: Component, pinName: string): string[] {
  return JOINED_PINS_BY_TYPE.get(component.type)?.get(pinName) ?? [pinName];
}

/** Lists the pins that are joined to `pinId` inside its part, itself included. */
export function listJoinedPins(netlist: Netlist, pinId: PinId): PinId[] {
  const { component, pinName } = getPinInfo(netlist, pinId);
  return getJoinedPinNames(component, pinName).map((name) => createPinId(component.id, name));
}

export function getJunctionId(netlist: Netlist, pinId: PinId): JunctionId {
  return getPinInfo(netlist, pinId).junctionId;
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

function indexComponents(schematic: Schematic): ComponentIndex {
  const { components } = schematic;
  const index: ComponentIndex = {
    componentsById: new Map(components.map((component) => [component.id, component])),
    legContacts: findLegContacts(schematic),
    terminalPins: components.flatMap(listTerminalPins),
    junctionIds: [],
  };
  const junctionIds = new Set([
    ...index.terminalPins.map((pinId) => getPinInfo(index, pinId).junctionId),
    ...components.flatMap(({ id, type }) =>
      getPartDefinition(type).joinedPins.map((group) => createPinId(id, group[0])),
    ),
  ]);
  return { ...index, junctionIds: [...junctionIds] };
}

function hasSameComponents({ componentsById }: Netlist, { components }: Schematic): boolean {
  const indexed = [...componentsById.values()];
  return indexed.length === components.length && indexed.every((component, index) => component === components[index]);
}

/** Reuses the index of `previous` if only the wires differ. */
export function buildNetlist(schematic: Schematic, previous?: Netlist): Netlist {
  const index = previous && hasSameComponents(previous, schematic) ? previous : indexComponents(schematic);
  const netlist: Netlist = { ...index, nets: [], netsByJunction: new Map() };
  const createLink = (fromPin: PinId, toPin: PinId, wireId?: string): Link => ({
    fromPin,
    toPin,
    fromJunction: getJunctionId(netlist, fromPin),
    toJunction: getJunctionId(netlist, toPin),
    wireId,
  });
  const links = [
    ...index.legContacts.map((contact) => createLink(contact.legPinId, contact.holePinId)),
    ...schematic.wires.map((wire) => createLink(wire.fromPin, wire.toPin, wire.id)),
  ];

  const junctionSets = new DisjointSets<JunctionId>();
  for (const link of links) junctionSets.mergeSets(link.fromJunction, link.toJunction);
  for (const junctionIds of junctionSets.groupKeys(index.junctionIds)) {
    const net: Net = { index: netlist.nets.length, pinIds: [], junctionIds, links: [] };
    netlist.nets.push(net);
    for (const junctionId of junctionIds) netlist.netsByJunction.set(junctionId, net);
  }
  for (const pinId of index.terminalPins) getNet(netlist, pinId).pinIds.push(pinId);
  for (const link of links) getNet(netlist, link.fromJunction).links.push(link);
  return netlist;
}
