import { createPinId, getPartDefinition, parsePinId, type PinId } from '../circuit';
import { DisjointSets } from '../circuit/disjoint-sets';
import { WIRE_COLORS, type WireColor } from '../layout';
import { findNearestColor } from './colors';
import type { ConvertedPart } from './convert-parts';
import type { NoticeLog, WokwiDiagram } from './diagram';

/** An engine pin id, or the key of a junction, a breadboard strip or an unsupported pin. */
type NodeKey = string;

interface Link {
  nodes: NodeKey[];
  color?: WireColor;
}

/** A potentiometer or a sensor module of passive parts, whose output Wokwi drives even without power. */
export interface Divider {
  supplyPinId: PinId;
  groundPinId: PinId;
  outputPinId: PinId;
}

export interface Connectivity {
  dividers: Divider[];
  nets: DisjointSets<NodeKey>;
  links: Link[];
  /** The components that have a leg in a breadboard. */
  pluggedIds: Set<string>;
}

/** Captures the strip of a hole such as `12t.c`, or the rail of one such as `bn.7`. */
const HOLE_PATTERN = /^(\d+[TB]|[TB][PN])\.\w+$/;
/** `GND.2` is a second pin on the net of `GND`. */
const PIN_INDEX_PATTERN = /\.\d+$/;

/** Returns the engine's pin by Wokwi endpoint, with the pin's name in upper case, and joins the pieces of each module. */
function mapEndpoints(parts: readonly ConvertedPart[], nets: Connectivity['nets']): Map<string, PinId | null> {
  const pinsByEndpoint = new Map<string, PinId | null>();
  for (const { component, source, mapping } of parts) {
    const [firstPiece] = parts.filter((part) => part.source.id === source.id);
    if (component.type === 'breadboard' || firstPiece.source !== source) continue;
    const ownNames = component === firstPiece.component ? Object.keys(getPartDefinition(component.type).pins) : [];
    const names = { ...Object.fromEntries(ownNames.map((name) => [name.toUpperCase(), name])), ...mapping.pins };
    const namePairs = Object.entries(names).flatMap(([wokwiName, value]) =>
      [value].flat().map((name) => ({ wokwiName, name })),
    );
    for (const { wokwiName, name } of namePairs) {
      const endpoint = createPinId(source.id, wokwiName);
      const pinId = name === null ? null : createPinId(component.id, name);
      const sharedPinId = pinsByEndpoint.get(endpoint);
      if (sharedPinId && pinId) nets.mergeSets(sharedPinId, pinId);
      else pinsByEndpoint.set(endpoint, pinId);
    }
  }
  return pinsByEndpoint;
}

/** Follows the connections through power symbols, junctions, breadboards and the pins of unsupported parts. */
export function convertConnections(
  diagram: WokwiDiagram,
  parts: readonly ConvertedPart[],
  boardId: string,
  log: NoticeLog,
): Connectivity {
  const nets = new DisjointSets<NodeKey>();
  const pinsByEndpoint = mapEndpoints(parts, nets);
  const stripKeys = new Set<NodeKey>();

  function resolveEndpoint(endpoint: string): NodeKey {
    const { componentId: partId, pinName } = parsePinId(endpoint);
    const name = pinName.toUpperCase();
    const source = diagram.parts.find(({ id }) => id === partId);
    if (source?.type === 'wokwi-gnd') return 'ground';
    if (source?.type === 'wokwi-vcc') return source.attrs.voltage === '3.3' ? 'lowSupply' : 'supply';
    const type = parts.find((part) => part.source === source)?.component.type;
    const stripName = type === 'breadboard' ? HOLE_PATTERN.exec(name)?.[1] : undefined;
    // No pin name ends with a space, so this is the id of no pin.
    const ownKey = `${createPinId(partId, stripName ?? name)} `;
    if (stripName) stripKeys.add(ownKey);
    const pinId = [name, name.replace(PIN_INDEX_PATTERN, '')]
      .map((candidate) => pinsByEndpoint.get(createPinId(partId, candidate)))
      .find((candidate) => candidate !== undefined);
    const isUnknownPart = !source && partId !== '$serialMonitor';
    if (pinId === undefined && !stripName && (type || isUnknownPart)) log.addNotice('unknownPins', endpoint);
    return pinId ?? ownKey;
  }

  for (const [key, pinName] of Object.entries({ ground: 'GND1', supply: '5V', lowSupply: '3V3' })) {
    nets.mergeSets(createPinId(boardId, pinName), key);
  }
  const pluggedIds = new Set<string>();
  const links = diagram.connections.map(({ endpoints, color }) => {
    const nodes = endpoints.map(resolveEndpoint);
    nets.mergeSets(nodes[0], nodes[1]);
    const legs = nodes.filter((node) => !stripKeys.has(node));
    if (color === '' && legs.length === 1) pluggedIds.add(parsePinId(legs[0]).componentId);
    return { nodes, color: findNearestColor(color, WIRE_COLORS) };
  });
  const dividers = parts.flatMap(({ source, mapping: { dividerPin } }) => {
    const [supplyPinId, groundPinId, outputPinId] = ['VCC', 'GND', dividerPin].map(
      (name) => name && pinsByEndpoint.get(createPinId(source.id, name)),
    );
    return supplyPinId && groundPinId && outputPinId ? { supplyPinId, groundPinId, outputPinId } : [];
  });
  return { dividers, nets, links, pluggedIds };
}
