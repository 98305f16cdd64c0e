import { areRectsOverlapping, getComponentBounds, getPinPosition, INVERSE_ROTATIONS, rotatePoint } from './geometry';
import { getPartDefinition, type Point } from '../parts';
import { BREADBOARD } from '../parts/breadboard';
import {
  createPinId,
  findWiresAtPin,
  parsePinId,
  type Component,
  type PinId,
  type Schematic,
  type Wire,
} from './schematic';

/** A leg that lies on a breadboard hole. */
export interface LegContact {
  legPinId: PinId;
  holePinId: PinId;
}

function createPositionKey(point: Point): string {
  return `${Math.round(point.x)},${Math.round(point.y)}`;
}

const HOLES_BY_POSITION = new Map(
  Object.entries(BREADBOARD.pins).map(([holeName, position]) => [createPositionKey(position), holeName]),
);

/** Returns the name of the hole at `point`, which is in canvas coordinates. */
export function findHoleAt(breadboard: Component, point: Point): string | undefined {
  const offset = { x: point.x - breadboard.x, y: point.y - breadboard.y };
  const rotation = INVERSE_ROTATIONS[breadboard.props.rotation ?? 0];
  return HOLES_BY_POSITION.get(createPositionKey(rotatePoint(offset, getComponentBounds(breadboard), rotation)));
}

/** Where breadboards overlap, a leg plugs into the one added last. */
export function findLegContacts(schematic: Schematic): LegContact[] {
  const holesByLeg = new Map<PinId, PinId>();
  for (const breadboard of schematic.components) {
    if (breadboard.type !== 'breadboard') continue;
    const breadboardBounds = getComponentBounds(breadboard);
    for (const component of schematic.components) {
      const { hasLegs, pins } = getPartDefinition(component.type);
      if (!hasLegs || !areRectsOverlapping(getComponentBounds(component), breadboardBounds)) continue;
      for (const pinName of Object.keys(pins)) {
        const holeName = findHoleAt(breadboard, getPinPosition(component, pinName));
        if (holeName) holesByLeg.set(createPinId(component.id, pinName), createPinId(breadboard.id, holeName));
      }
    }
  }
  return Array.from(holesByLeg, ([legPinId, holePinId]) => ({ legPinId, holePinId }));
}

/** Lists the legs that lie on a board's header sockets, whether or not a socket wire connects them. */
export function findSocketContacts({ components }: Schematic): LegContact[] {
  const listPinEntries = (component: Component): [positionKey: string, pinId: PinId][] =>
    Object.keys(getPartDefinition(component.type).pins).map((pinName) => [
      createPositionKey(getPinPosition(component, pinName)),
      createPinId(component.id, pinName),
    ]);
  return components.flatMap((board) => {
    if (board.type !== 'uno') return [];
    const boardBounds = getComponentBounds(board);
    const legEntries = components
      .filter((part) => getPartDefinition(part.type).hasLegs)
      .filter((part) => areRectsOverlapping(getComponentBounds(part), boardBounds))
      .flatMap(listPinEntries);
    const socketsByPosition = new Map(legEntries.length > 0 ? listPinEntries(board) : []);
    return legEntries.flatMap(([positionKey, legPinId]) => {
      const holePinId = socketsByPosition.get(positionKey);
      return holePinId ? { legPinId, holePinId } : [];
    });
  });
}

/**
 * Returns the contact of each socket wire: a wire of zero length between a leg and the header socket under it. The
 * connection is stored because, in format version 1, position alone connects a leg only to a breadboard.
 */
export function findSocketWires(schematic: Schematic): Map<Wire, LegContact> {
  return new Map(
    findSocketContacts(schematic).flatMap((contact) =>
      findWiresAtPin(schematic, contact.legPinId)
        .filter(({ fromPin, toPin }) => fromPin === contact.holePinId || toPin === contact.holePinId)
        .map((wire) => [wire, contact] as const),
    ),
  );
}

/** Lists the legs that are plugged into a breadboard or a board's header. */
export function findPluggedLegs(schematic: Schematic): LegContact[] {
  return [...findLegContacts(schematic), ...findSocketWires(schematic).values()];
}

export function findPluggedComponentIds(schematic: Schematic, boardId: string): string[] {
  const componentIds = findPluggedLegs(schematic)
    .filter((contact) => parsePinId(contact.holePinId).componentId === boardId)
    .map((contact) => parsePinId(contact.legPinId).componentId);
  return [...new Set(componentIds)];
}
