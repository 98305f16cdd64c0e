import {
  findComponent,
  findLegContacts,
  getPartDefinition,
  getPinPosition,
  parsePinId,
  type Component,
  type PartType,
  type PinId,
  type Rect,
  type Schematic,
} from '../circuit';
import { clampNumber } from '../utilities';
import { listPinNames } from './part-shapes';
import { getEnclosingRect } from './rects';

/** Groups a part's pins into the rows of its unrotated drawing, from top to bottom and from left to right. */
export function listPinRows(type: PartType): string[][] {
  const pins = Object.entries(getPartDefinition(type).pins).sort(
    ([, first], [, second]) => first.y - second.y || first.x - second.x,
  );
  const rowCoordinates = [...new Set(pins.map(([, { y }]) => y))];
  return rowCoordinates.map((rowY) => pins.filter(([, { y }]) => y === rowY).map(([name]) => name));
}

function sortByScreenPosition(component: Component, pinNames: readonly string[]): string[] {
  return pinNames
    .map((name) => ({ name, ...getPinPosition(component, name) }))
    .sort((first, second) => first.x - second.x || first.y - second.y)
    .map(({ name }) => name);
}

/**
 * Lists the pins that a tap on `pinName` may have meant, itself included, in their order on the screen: all of a
 * small part's, five along a header, or a hole with its neighbours in its row and its column.
 */
export function listNeighborPins(component: Component, pinName: string): string[] {
  const { pins } = getPartDefinition(component.type, component.props);
  const listPinsInLine = (coordinate: 'x' | 'y', count: number): string[] => {
    const isInLine = (name: string): boolean => pins[name][coordinate] === pins[pinName][coordinate];
    const line = sortByScreenPosition(component, listPinNames(component).filter(isInLine));
    const startIndex = clampNumber(line.indexOf(pinName) - (count >> 1), 0, line.length - count);
    return line.slice(startIndex, startIndex + count);
  };
  if (component.type === 'uno') return listPinsInLine('y', 5);
  if (component.type !== 'breadboard') return sortByScreenPosition(component, listPinNames(component));
  return sortByScreenPosition(component, [...new Set([...listPinsInLine('y', 3), ...listPinsInLine('x', 3)])]);
}

/** Returns the centre line of each breadboard strip that holds one of `pinIds`, which are holes or plugged legs. */
export function listStripRects(schematic: Schematic, pinIds: readonly PinId[]): Rect[] {
  const componentIds = new Set(pinIds.map((pinId) => parsePinId(pinId).componentId));
  const components = schematic.components.filter(({ id, type }) => type === 'breadboard' || componentIds.has(id));
  const contacts = findLegContacts({ components, wires: [] });
  const holesByLeg = new Map(contacts.map((contact) => [contact.legPinId, contact.holePinId]));
  const rectsByStrip = new Map<string, Rect>();
  for (const pinId of pinIds) {
    const { componentId, pinName } = parsePinId(holesByLeg.get(pinId) ?? pinId);
    const breadboard = findComponent(schematic, componentId);
    if (breadboard?.type !== 'breadboard') continue;
    const holeNames = getPartDefinition('breadboard').joinedPins.find((names) => names.includes(pinName));
    if (!holeNames) continue;
    const rect = getEnclosingRect(holeNames.map((name) => getPinPosition(breadboard, name)));
    rectsByStrip.set(`${componentId}:${holeNames[0]}`, rect);
  }
  return [...rectsByStrip.values()];
}
