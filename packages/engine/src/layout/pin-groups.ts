import {
  findComponent,
  findLegContacts,
  getPartDefinition,
  getPinPosition,
  parsePinId,
  type Component,
  type PinId,
  type Rect,
  type Schematic,
} from '../circuit';
import { isBoardType, listPinNames } from './part-shapes';
import { getEnclosingRect } from './rects';

/** Lists a part's pins from left to right, and a board's row by row, as in its unrotated drawing. */
export function listPinsInDrawingOrder(component: Component): string[] {
  const { pins } = getPartDefinition(component.type);
  const rowWeight = isBoardType(component.type) ? 1 : 0;
  return listPinNames(component).sort(
    (first, second) => rowWeight * (pins[first].y - pins[second].y) || pins[first].x - pins[second].x,
  );
}

/**
 * Lists up to `count` pins around `pinName`, itself included, in their order on the screen. On a board they are those
 * of its row or column in the unrotated drawing.
 */
export function listNeighborPins(
  component: Component,
  pinName: string,
  count: number,
  line: 'row' | 'column' = 'row',
): string[] {
  const { pins } = getPartDefinition(component.type);
  const coordinate = line === 'row' ? 'y' : 'x';
  const pinNames = listPinNames(component)
    .filter((name) => !isBoardType(component.type) || pins[name][coordinate] === pins[pinName][coordinate])
    .map((name) => ({ name, ...getPinPosition(component, name) }))
    .sort((first, second) => first.x - second.x || first.y - second.y)
    .map(({ name }) => name);
  const startIndex = Math.max(0, Math.min(pinNames.indexOf(pinName) - (count >> 1), pinNames.length - count));
  return pinNames.slice(startIndex, startIndex + count);
}

/** Returns the centre line of each breadboard strip that holds one of `pinIds`, which are holes or plugged legs. */
export function listStripRects(schematic: Schematic, pinIds: readonly PinId[]): Rect[] {
  const holesByLeg = new Map(findLegContacts(schematic).map((contact) => [contact.legPinId, contact.holePinId]));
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
