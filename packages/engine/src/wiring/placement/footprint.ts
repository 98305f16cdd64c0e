import {
  createPinId,
  getComponentDefinition,
  getPinPosition,
  GRID_SIZE,
  isBoardType,
  ROTATIONS,
  type Component,
  type Point,
  type Rect,
  type Rotation,
} from '../../circuit';
import { getEnclosingRect, getOutlineBounds, listPinNames } from '../../layout';
import { getPinDirection, getPinExitPoint, isAxialPart } from '../../layout/part-shapes';
import { isPowerNet, type CircuitPlan, type PlannedNet } from '../planning/circuit-plan';
import { listMemberPins } from './keep-out';
import type { Junction, Occupancy } from './occupancy';
import { getManhattanDistance } from './wire-length';

/** From a pin to its series part. A resistor is wider than the pin pitch, so neighbours alternate between the two. */
const NEAR_SERIES_DISTANCE = 2 * GRID_SIZE;
const FAR_SERIES_DISTANCE = 7 * GRID_SIZE;

/** An axial part that is all that one pin of `owner` is connected to. */
export interface SeriesPart {
  component: Component;
  legName: string;
  owner: Component;
  ownerPinName: string;
}

export interface FootprintPin {
  component: Component;
  net: PlannedNet;
  position: Point;
  exitPoint: Point;
  isAxial: boolean;
  isPower: boolean;
  /** Where a wire from this pin can end. */
  targets: Junction[];
}

/** Parts that are placed as one rigid group. Coordinates are relative to the position that the group gets. */
export interface Footprint {
  members: Component[];
  outlines: Rect[];
  bounds: Rect;
  pins: FootprintPin[];
}

/** Lists the unplaced axial parts that are in series with a pin. Between two parts, the one with fewer pins owns it. */
export function listSeriesParts(plan: CircuitPlan): SeriesPart[] {
  return [...plan.unplacedComponents].filter(isAxialPart).flatMap((component) =>
    listPinNames(component)
      .flatMap((legName) => {
        const peers = plan.getNet(createPinId(component.id, legName)).filter((pin) => pin.component !== component);
        const owner = peers.at(0)?.component;
        if (!owner || isBoardType(owner.type) || isAxialPart(owner)) return [];
        const ownerPinName = peers[peers.length - 1].name;
        return peers.every((pin) => pin.component === owner) ? { component, legName, owner, ownerPinName } : [];
      })
      .sort((first, second) => listPinNames(first.owner).length - listPinNames(second.owner).length)
      .slice(0, 1),
  );
}

export function orientComponent(component: Component, rotation: Rotation): Component {
  const props = { ...component.props };
  if (rotation === 0) delete props.rotation;
  else props.rotation = rotation;
  return { ...component, x: 0, y: 0, props };
}

/** Returns the series part in line with its pin of `owner`, in the near or the far row. */
export function alignSeriesPart(owner: Component, part: SeriesPart, isFar: boolean): Component {
  const { component, legName, ownerPinName } = part;
  const direction = getPinDirection(owner, ownerPinName);
  const [oriented] = ROTATIONS.map((rotation) => orientComponent(component, rotation)).filter((candidate) => {
    const { x, y } = getPinDirection(candidate, legName);
    return x === -direction.x && y === -direction.y;
  });
  const distance = isFar ? FAR_SERIES_DISTANCE : NEAR_SERIES_DISTANCE;
  const start = (getComponentDefinition(owner).hasLegs ? getPinPosition : getPinExitPoint)(owner, ownerPinName);
  const leg = getPinPosition(oriented, legName);
  return { ...oriented, x: start.x + direction.x * distance - leg.x, y: start.y + direction.y * distance - leg.y };
}

/** Aligns `parts` with their pins of `owner`, and returns them by row. */
export function alignSeriesParts(owner: Component, parts: SeriesPart[]): { near: Component[]; far: Component[] } {
  const rows = { near: [] as Component[], far: [] as Component[] };
  const nearPins: Point[] = [];
  const entries = parts
    .map((part) => ({ part, pin: getPinPosition(owner, part.ownerPinName) }))
    .sort((first, second) => first.pin.x - second.pin.x || first.pin.y - second.pin.y);
  for (const { part, pin } of entries) {
    const isFar = nearPins.some((other) => getManhattanDistance(pin, other) <= GRID_SIZE);
    if (!isFar) nearPins.push(pin);
    rows[isFar ? 'far' : 'near'].push(alignSeriesPart(owner, part, isFar));
  }
  return rows;
}

function listTargets(occupancy: Occupancy, net: PlannedNet): Junction[] {
  const rails = occupancy.listRails(net);
  if (rails.length > 0) return rails;
  return (occupancy.junctionsByNet.get(net) ?? []).filter(({ ports }) => ports.some((port) => !port.isBlocked));
}

export function createFootprint(occupancy: Occupancy, members: Component[]): Footprint {
  const outlines = members.map(getOutlineBounds);
  const pins = listMemberPins(occupancy.plan, members).map(({ component, name, net, position, isExternal }) => ({
    component,
    net,
    position,
    exitPoint: getPinExitPoint(component, name),
    isAxial: isAxialPart(component),
    isPower: isPowerNet(net),
    targets: isExternal ? listTargets(occupancy, net) : [],
  }));
  return { members, outlines, bounds: getEnclosingRect(outlines), pins };
}
