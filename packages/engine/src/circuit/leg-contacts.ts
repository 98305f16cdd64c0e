import { areRectsOverlapping, getComponentBounds, getPinPosition, rotatePoint } from './geometry';
import { getPartDefinition, type Point } from './parts';
import { BREADBOARD } from './parts/breadboard';
import { createPinId, parsePinId, type Component, type PinId, type Rotation, type Schematic } from './schematic';

/** A leg that lies on a breadboard hole. */
export interface LegContact {
  legPinId: PinId;
  holePinId: PinId;
}

const INVERSE_ROTATIONS: Record<Rotation, Rotation> = { 0: 0, 90: 270, 180: 180, 270: 90 };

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

export function findPluggedComponentIds(schematic: Schematic, breadboardId: string): string[] {
  const componentIds = findLegContacts(schematic)
    .filter((contact) => parsePinId(contact.holePinId).componentId === breadboardId)
    .map((contact) => parsePinId(contact.legPinId).componentId);
  return [...new Set(componentIds)];
}
