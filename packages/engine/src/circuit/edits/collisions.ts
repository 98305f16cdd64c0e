import { getDistanceToRect, getEnclosingRect } from '../../layout/rects';
import {
  areRectsOverlapping,
  findFreePosition,
  getComponentBounds,
  getDistance,
  getPinPosition,
  GRID_SIZE,
  isBoardType,
  listLegPositions,
  transformRect,
} from '../geometry';
import { findPluggedComponentIds, findSocketWires } from '../leg-contacts';
import { getComponentDefinition, getPartDefinition, type Point } from '../../parts';
import { createPinId, findComponent, findWiresAtPin, type Component, type Schematic } from '../schematic';

/** The vertical offsets come first, because they keep the legs in the strips of an unrotated breadboard. */
const NEARBY_OFFSETS: readonly Point[] = [
  ...[1, -1, 2, -2].map((holeCount) => ({ x: 0, y: holeCount * GRID_SIZE })),
  ...[1, -1, 2, -2, 3, -3].map((holeCount) => ({ x: holeCount * GRID_SIZE, y: 0 })),
];

/** Lists the components of `componentIds`, followed by the parts that are plugged into them. */
export function listAssembly(schematic: Schematic, componentIds: readonly string[]): Component[] {
  const findComponents = (ids: readonly string[]): Component[] =>
    ids.flatMap((id) => findComponent(schematic, id) ?? []);
  const boards = findComponents(componentIds).filter(({ type }) => isBoardType(type));
  const pluggedIds = boards.flatMap(({ id }) => findPluggedComponentIds(schematic, id));
  return findComponents([...new Set([...componentIds, ...pluggedIds])]);
}

export function translateAssembly(assembly: readonly Component[], offset: Point): Component[] {
  return assembly.map((member) => ({ ...member, x: member.x + offset.x, y: member.y + offset.y }));
}

/** Two parts collide if they have legs at one position, if one hides a wired pin, or if they overlap and neither has legs. */
function areColliding(schematic: Schematic, first: Component, second: Component): boolean {
  if (!areRectsOverlapping(getComponentBounds(first), getComponentBounds(second))) return false;
  if ([first, second].every(({ type }) => !getPartDefinition(type).hasLegs)) return true;
  if (coversWiredPin(schematic, first, second) || coversWiredPin(schematic, second, first)) return true;
  const secondLegs = listLegPositions(second);
  return listLegPositions(first).some((leg) => secondLegs.some((secondLeg) => getDistance(leg, secondLeg) < 1));
}

/** Whether the body of `part` lies over a pin of `other` that has a wire. Breadboard holes are too dense to count. */
function coversWiredPin(schematic: Schematic, part: Component, other: Component): boolean {
  if (isBoardType(part.type) || other.type === 'breadboard') return false;
  const body = transformRect(part, getComponentDefinition(part).body);
  return Object.keys(getComponentDefinition(other).pins)
    .filter((pinName) => getDistanceToRect(getPinPosition(other, pinName), body) === 0)
    .flatMap((pinName) => findWiresAtPin(schematic, createPinId(other.id, pinName)))
    .some((wire) => !findSocketWires(schematic).has(wire));
}

/** Whether a member of `assembly` collides with a component of `schematic` that is not a member. */
export function hasCollision(schematic: Schematic, assembly: readonly Component[]): boolean {
  return listObstacles(schematic, assembly).some((obstacle) =>
    assembly.some((member) => areColliding(schematic, member, obstacle)),
  );
}

function listObstacles({ components }: Schematic, assembly: readonly Component[]): Component[] {
  return components.filter(({ id }) => assembly.every((member) => member.id !== id));
}

/** Returns `assembly`, translated to a nearby position if it collides. It passes an obstacle rather than moving back. */
export function resolveCollisions(schematic: Schematic, assembly: Component[]): Component[] {
  if (!hasCollision(schematic, assembly)) return assembly;
  const [target] = assembly;
  const origin = findComponent(schematic, target.id);
  const nearbyAssembly = (getPartDefinition(target.type).hasLegs ? NEARBY_OFFSETS : [])
    .map((offset) => translateAssembly(assembly, offset))
    .find((candidate) => (!origin || getDistance(candidate[0], origin) > 0) && !hasCollision(schematic, candidate));
  if (nearbyAssembly) return nearbyAssembly;
  const bounds = getEnclosingRect(assembly.map(getComponentBounds));
  const { x, y } = findFreePosition({ components: listObstacles(schematic, assembly), wires: [] }, bounds, bounds);
  return translateAssembly(assembly, { x: x - bounds.x, y: y - bounds.y });
}
