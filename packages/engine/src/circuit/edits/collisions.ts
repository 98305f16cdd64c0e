import { getEnclosingRect } from '../../layout/rects';
import {
  areRectsOverlapping,
  findFreePosition,
  getComponentBounds,
  getDistance,
  GRID_SIZE,
  listLegPositions,
} from '../geometry';
import { getPartDefinition, type Point } from '../../parts';
import { findComponent, type Component, type Schematic } from '../schematic';

/** The vertical offsets come first, because they keep the legs in the strips of an unrotated breadboard. */
const NEARBY_OFFSETS: readonly Point[] = [
  ...[1, -1, 2, -2].map((holeCount) => ({ x: 0, y: holeCount * GRID_SIZE })),
  ...[1, -1, 2, -2, 3, -3].map((holeCount) => ({ x: holeCount * GRID_SIZE, y: 0 })),
];

export function translateAssembly(assembly: readonly Component[], offset: Point): Component[] {
  return assembly.map((member) => ({ ...member, x: member.x + offset.x, y: member.y + offset.y }));
}

/** Two parts collide if they have legs at one position, or if they overlap and neither has legs. */
function areColliding(first: Component, second: Component): boolean {
  if (!areRectsOverlapping(getComponentBounds(first), getComponentBounds(second))) return false;
  if ([first, second].every(({ type }) => !getPartDefinition(type).hasLegs)) return true;
  const secondLegs = listLegPositions(second);
  return listLegPositions(first).some((leg) => secondLegs.some((secondLeg) => getDistance(leg, secondLeg) < 1));
}

/** Whether a member of `assembly` collides with a component of `schematic` that is not a member. */
export function hasCollision(schematic: Schematic, assembly: readonly Component[]): boolean {
  return listObstacles(schematic, assembly).some((obstacle) =>
    assembly.some((member) => areColliding(member, obstacle)),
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
