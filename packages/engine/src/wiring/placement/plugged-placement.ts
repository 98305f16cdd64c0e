import { areRectsOverlapping, getComponentDefinition, getDistance, type Component, type Point } from '../../circuit';
import { translateRect } from '../../layout';
import { isAxialPart } from '../../layout/part-shapes';
import type { PlannedNet } from '../planning/circuit-plan';
import type { Footprint } from './footprint';
import { isCovered, type Junction, type Occupancy, type Port } from './occupancy';
import { PositionSearch, type Placement } from './position-search';

/** A larger module would hide much of a breadboard, so wires lead to it instead. */
const MAX_PLUGGED_SIZE = { width: 90, height: 130 };
export const PLUGGED_PART_GAP = 6;
const AXIAL_PART_GAP = 2;
/** For each unit between a leg and the start of its strip. The holes in front of a part stay free for wires. */
const ROW_WEIGHT = 0.5;
const RESERVED_WIDTH_WEIGHT = 20;
const DISPLACEMENT_WEIGHT = 6;

export function isPluggable(component: Component): boolean {
  const { hasLegs, width, height } = getComponentDefinition(component);
  return hasLegs && width <= MAX_PLUGGED_SIZE.width && height <= MAX_PLUGGED_SIZE.height;
}

/** Returns the strip under each leg, unless a leg misses the holes or meets another net. Only axial parts use rails. */
function findStrips(occupancy: Occupancy, { pins }: Footprint, x: number, y: number): Junction[] | undefined {
  const strips: Junction[] = [];
  for (let index = 0; index < pins.length; index++) {
    const { position, net, component, isAxial, targets } = pins[index];
    const strip = occupancy.findStripAt(position.x + x, position.y + y);
    if (!strip || (strip.net && (strip.net !== net || !occupancy.plan.canShareStrips))) return undefined;
    if (strip.kind === 'rail' && !(isAxial && targets.includes(strip))) return undefined;
    const sharingIndex = strips.indexOf(strip);
    if (sharingIndex >= 0 && (pins[sharingIndex].net !== net || pins[sharingIndex].component === component)) {
      return undefined;
    }
    strips.push(strip);
  }
  return strips;
}

/** Whether a strip of `net` may need two wires: the net joins three or more parts, and has no rail. */
function isChained({ strips }: Occupancy, net: PlannedNet): boolean {
  return new Set(net.map(({ component }) => component)).size > 2 && !strips.some(({ markedNet }) => markedNet === net);
}

/** Whether the footprint touches no part, hides no wire's end, and leaves a hole for a wire in each strip in use. */
function isFree(occupancy: Occupancy, footprint: Footprint, offset: Point, strips: Junction[]): boolean {
  const outlines = footprint.outlines.map((outline) => translateRect(outline, offset));
  const isTouching = outlines.some((outline, index) =>
    occupancy.obstacles.some(({ component, outline: other }) => {
      if (component.type === 'breadboard' || !areRectsOverlapping(outline, other, PLUGGED_PART_GAP)) return false;
      const hasAxialPart = isAxialPart(component) || isAxialPart(footprint.members[index]);
      return !hasAxialPart || areRectsOverlapping(outline, other, AXIAL_PART_GAP);
    }),
  );
  if (isTouching) return false;
  const isHidden = (port: Port): boolean => outlines.some((outline) => isCovered(port, outline));
  return occupancy.listStripsUnder(translateRect(footprint.bounds, offset)).every((strip) => {
    const net = strip.net ?? footprint.pins.find((_, index) => strips[index] === strip)?.net;
    if (!net) return true;
    if (strip.ports.some((port) => port.wireCount > 0 && isHidden(port))) return false;
    const freeCount = strip.ports.filter((port) => !port.isBlocked && port.wireCount === 0 && !isHidden(port)).length;
    return freeCount > 1 || (freeCount === 1 && !isChained(occupancy, net));
  });
}

/** Finds holes for one of `footprints`. `reservedWidth` is kept free at the right for parts that are placed later. */
export function findPluggedPlacement(
  occupancy: Occupancy,
  footprints: readonly Footprint[],
  reservedWidth: number,
  preferredPosition?: Point,
): Placement | undefined {
  const search = new PositionSearch(occupancy);
  const maxX = Math.max(...occupancy.strips.map(({ bounds }) => bounds.x)) - reservedWidth;
  for (const footprint of footprints) {
    const [{ position, net }] = footprint.pins;
    for (const strip of occupancy.strips) {
      if (strip.net && strip.net !== net) continue;
      for (let index = 0; index < strip.ports.length; index++) {
        const hole = strip.ports[index];
        const x = hole.x - position.x;
        const y = hole.y - position.y;
        const strips = findStrips(occupancy, footprint, x, y);
        if (!strips) continue;
        const rowOffset = strip.kind === 'rail' ? 0 : hole.x - strip.bounds.x + hole.y - strip.bounds.y;
        const excess = reservedWidth > 0 ? Math.max(x + footprint.bounds.x + footprint.bounds.width - maxX, 0) : 0;
        const displacement = preferredPosition ? getDistance(preferredPosition, { x, y }) : 0;
        const cost = ROW_WEIGHT * rowOffset + RESERVED_WIDTH_WEIGHT * excess + DISPLACEMENT_WEIGHT * displacement;
        search.addCandidate(footprint, { x, y }, strips, cost);
      }
    }
  }
  return search.findBest((footprint, offset, strips) => isFree(occupancy, footprint, offset, strips));
}
