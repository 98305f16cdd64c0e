import {
  createPinId,
  getComponentBounds,
  getDistance,
  getPinPosition,
  isBoardType,
  type Component,
  type PinId,
  type Point,
} from '../circuit';
import type { ProbeTarget } from '../simulation';
import { getBodyBounds, getOutlineBounds, listPinNames } from './part-shapes';
import { getDistanceToPolyline } from './polyline';
import { getDistanceToRect } from './rects';
import type { ElementIds, SchematicLayout } from './schematic-layout';

export type CanvasTarget = ProbeTarget;

// Every candidate scores its distance from the point plus a penalty in canvas units, and the lowest score wins.
/** A leg wins over the hole that it is plugged into, and over that hole's nearest neighbours. */
const HOLE_PENALTY = 3;
/** A wire wins between the holes that it passes, but not over the pin at its end. */
const WIRE_PENALTY = 2;
const WIRE_END_RADIUS = 9;
/** A tap this near to the centre of a pin or hole takes it from a wire that passes over it. */
const DIRECT_HIT_RADIUS = 3;
/** A wire that spans no more than this has too little length left to tap, so it keeps the direct hits. */
const MAX_SHORT_WIRE_SPAN = 40;
/** With a pin in reach, a tap means a wire only if it is on that wire. */
const MAX_WIRE_DISTANCE_NEAR_PIN = 5;
/** Inside a small part's body, only a pin nearer than this wins. */
const BODY_PENALTY = 7;
/** Half the diagonal of a grid cell. Farther than this from every hole, a tap is on the breadboard itself. */
const MAX_HOLE_DISTANCE = 7.1;
/** Holes this near to a part's body count as covered by it. */
const COVER_MARGIN = 3;
/** Moving and deleting need better aim than a tap, which is cheap to correct. */
const PRECISE_RADIUS_FRACTION = 0.6;

interface Candidate<Target> {
  target: Target;
  score: number;
}

/** Of equal scores the last wins, since it is drawn on top. */
function findBestTarget<Target>(candidates: readonly Candidate<Target>[]): Target | undefined {
  let best: Candidate<Target> | undefined;
  for (const candidate of candidates) if (!best || candidate.score <= best.score) best = candidate;
  return best?.target;
}

function listNearbyComponents({ schematic }: SchematicLayout, point: Point, radius: number): Component[] {
  return schematic.components.filter((component) => getDistanceToRect(point, getComponentBounds(component)) <= radius);
}

function listPinCandidates(component: Component, point: Point, radius: number): Candidate<PinId>[] {
  const penalty = component.type === 'breadboard' ? HOLE_PENALTY : 0;
  return listPinNames(component).flatMap((pinName) => {
    const distance = getDistance(point, getPinPosition(component, pinName));
    return distance <= radius ? { target: createPinId(component.id, pinName), score: distance + penalty } : [];
  });
}

function listWireCandidates(layout: SchematicLayout, point: Point, radius: number): Candidate<string>[] {
  return Array.from(layout.routes).flatMap(([wireId, { points, bounds }]) => {
    if (getDistanceToRect(point, bounds) > radius) return [];
    const distance = getDistanceToPolyline(point, points);
    return distance <= radius ? { target: wireId, score: distance + WIRE_PENALTY } : [];
  });
}

function listBodyCandidates(components: readonly Component[], point: Point): Candidate<CanvasTarget>[] {
  return components
    .filter((component) => !isBoardType(component.type))
    .map((component) => ({
      target: { kind: 'component', componentId: component.id },
      score: getDistanceToRect(point, getBodyBounds(component)) + BODY_PENALTY,
    }));
}

function findBoardAt(layout: SchematicLayout, point: Point): Component | undefined {
  return listNearbyComponents(layout, point, 0)
    .filter((component) => isBoardType(component.type))
    .pop();
}

/** Returns what a tap at `point` means. `radius` is the reach of a fingertip, in canvas units. */
export function findTapTarget(layout: SchematicLayout, point: Point, radius: number): CanvasTarget | null {
  const components = listNearbyComponents(layout, point, radius);
  const bodyCandidates = listBodyCandidates(components, point);
  const isCovered = bodyCandidates.some(({ score }) => score <= BODY_PENALTY + COVER_MARGIN);
  const pinCandidates = components
    .flatMap((component) => {
      if (component.type !== 'breadboard') return listPinCandidates(component, point, radius);
      return isCovered ? [] : listPinCandidates(component, point, MAX_HOLE_DISTANCE);
    })
    .map(({ target: pinId, score }) => ({ target: { kind: 'pin', pinId } as const, score }));
  const wireRadius = pinCandidates.length > 0 ? Math.min(radius, MAX_WIRE_DISTANCE_NEAR_PIN) : radius;
  const isDirectHit = components.some((component) => listPinCandidates(component, point, DIRECT_HIT_RADIUS).length > 0);
  const wireCandidates = listWireCandidates(layout, point, wireRadius).filter(({ target: wireId }) => {
    const points = layout.routes.get(wireId)?.points ?? [];
    const ends = [points[0], points[points.length - 1]] as const;
    if (isDirectHit && !isCovered && getDistance(...ends) > MAX_SHORT_WIRE_SPAN) return false;
    return ends.every((end) => getDistance(point, end) > WIRE_END_RADIUS);
  });
  const target = findBestTarget<CanvasTarget>([
    ...wireCandidates.map(({ target: wireId, score }) => ({ target: { kind: 'wire', wireId } as const, score })),
    ...bodyCandidates,
    ...pinCandidates,
  ]);
  const board = findBoardAt(layout, point);
  return target ?? (board ? { kind: 'component', componentId: board.id } : null);
}

/** Returns the part or wire that a long press at `point` deletes: none where a tap would take a pin or a hole. */
export function findLongPressTarget(layout: SchematicLayout, point: Point, radius: number): CanvasTarget | null {
  const targets = [radius, radius * PRECISE_RADIUS_FRACTION].map((reach) => findTapTarget(layout, point, reach));
  return targets.some((target) => target?.kind === 'pin') ? null : targets[1];
}

/** Returns the pin where a wire should end. A tap on a small part's body takes that part's nearest leg. */
export function findNearestPin(layout: SchematicLayout, point: Point, radius: number): PinId | undefined {
  const components = listNearbyComponents(layout, point, radius);
  const coveringPart = components
    .filter((component) => !isBoardType(component.type) && getDistanceToRect(point, getBodyBounds(component)) === 0)
    .pop();
  return findBestTarget(
    coveringPart
      ? listPinCandidates(coveringPart, point, Infinity)
      : components.flatMap((component) => listPinCandidates(component, point, radius)),
  );
}

/** Returns the part that a drag from `point` moves: the nearest small part in reach, or else the board. */
export function findDraggedComponent(layout: SchematicLayout, point: Point, radius: number): Component | undefined {
  const candidates = listNearbyComponents(layout, point, radius)
    .filter((component) => !isBoardType(component.type))
    .map((component) => ({ target: component, score: getDistanceToRect(point, getOutlineBounds(component)) }));
  return (
    findBestTarget(candidates.filter(({ score }) => score <= radius * PRECISE_RADIUS_FRACTION)) ??
    findBoardAt(layout, point)
  );
}

export function listTargetIds(target: CanvasTarget): ElementIds {
  if (target.kind === 'component') return { componentIds: [target.componentId] };
  return target.kind === 'pin' ? { pinIds: [target.pinId] } : { wireIds: [target.wireId] };
}
