import {
  GRID_SIZE,
  MAX_COMPONENT_COUNT,
  MAX_WIRE_COUNT,
  MAX_WIRES_PER_PIN,
  ROTATIONS,
  type Component,
  type EditResult,
} from '../../circuit';
import { createRefusal } from '../../circuit/circuit-message';
import { translateAssembly } from '../../circuit/edits/collisions';
import { getOutlineBounds } from '../../layout';
import { isAxialPart } from '../../layout/part-shapes';
import { isPowerNet, type CircuitPlan } from '../planning/circuit-plan';
import {
  alignSeriesPart,
  alignSeriesParts,
  createFootprint,
  listSeriesParts,
  orientComponent,
  type SeriesPart,
} from './footprint';
import { canPlaceAxialPart, findUnpluggedPlacement } from './unplugged-placement';
import { Occupancy } from './occupancy';
import { sortForPlacement } from './placement-order';
import { findPluggedPlacement, isPluggable, PLUGGED_PART_GAP } from './plugged-placement';
import type { Placement } from './position-search';
import { wireNets } from './wire-nets';

/** With more series resistors, a part is clearer beside the breadboard, with each resistor in line with its pin. */
const MAX_PLUGGED_SERIES_COUNT = 3;

function findAxialPlacement(occupancy: Occupancy, component: Component, seriesPart?: SeriesPart): Placement {
  const owner = occupancy.findObstacle(seriesPart?.owner.id)?.component;
  const candidates = owner && seriesPart ? [false, true].map((isFar) => alignSeriesPart(owner, seriesPart, isFar)) : [];
  const aligned = candidates.find((candidate) => canPlaceAxialPart(occupancy, getOutlineBounds(candidate)));
  if (aligned) return { footprint: createFootprint(occupancy, [aligned]), offset: { x: 0, y: 0 }, airwires: [] };
  const rotations = ROTATIONS.slice(0, occupancy.plan.isUnconnected(component) ? 1 : undefined);
  const footprints = rotations.map((rotation) => createFootprint(occupancy, [orientComponent(component, rotation)]));
  return findPluggedPlacement(occupancy, footprints, 0) ?? findUnpluggedPlacement(occupancy, footprints);
}

function findPartPlacement(
  occupancy: Occupancy,
  component: Component,
  seriesParts: SeriesPart[],
  reservedWidth: number,
): Placement {
  if (isPluggable(component) && seriesParts.length <= MAX_PLUGGED_SERIES_COUNT) {
    const strips = occupancy.strips.filter(({ kind }) => kind === 'strip');
    const rotations = new Set(strips.map(({ bounds }) => (bounds.width === 0 ? 0 : 270)));
    for (const parts of seriesParts.length > 0 ? [seriesParts, []] : [[]]) {
      const footprints = Array.from(rotations, (rotation) => {
        const owner = orientComponent(component, rotation);
        return createFootprint(occupancy, [owner, ...alignSeriesParts(owner, parts).near]);
      });
      const placement = findPluggedPlacement(occupancy, footprints, reservedWidth);
      if (placement) return placement;
    }
  }
  const owner = orientComponent(component, 0);
  const { near, far } = alignSeriesParts(owner, seriesParts);
  return findUnpluggedPlacement(occupancy, [createFootprint(occupancy, [owner, ...near, ...far])]);
}

function getPluggedWidth(component: Component): number {
  if (!isPluggable(component) || isAxialPart(component)) return 0;
  const { width } = getOutlineBounds(orientComponent(component, 0));
  return Math.ceil((width + PLUGGED_PART_GAP) / GRID_SIZE + 1) * GRID_SIZE;
}

/** Places the unplaced parts of `plan`, one after another. */
export function placeComponents(plan: CircuitPlan): Occupancy {
  const occupancy = new Occupancy(plan);
  for (const [net, junctions] of occupancy.junctionsByNet) {
    const [first, ...others] = junctions.filter(({ kind }) => kind === 'pin');
    const second = others.find(({ component }) => component !== first.component);
    if (second && !isPowerNet(net)) occupancy.airwires.push({ start: first.ports[0], end: second.ports[0] });
  }
  const seriesParts = listSeriesParts(plan);
  const components = sortForPlacement(plan, seriesParts);
  const widths = components.map(getPluggedWidth);
  components.forEach((component, index) => {
    if (occupancy.findObstacle(component.id)) return;
    const reservedWidth = widths.slice(index + 1).reduce((sum, width) => sum + width, 0);
    const ownedParts = seriesParts.filter(({ owner }) => owner === component);
    const seriesPart = seriesParts.find((part) => part.component === component);
    const { footprint, offset, airwires } = isAxialPart(component)
      ? findAxialPlacement(occupancy, component, seriesPart)
      : findPartPlacement(occupancy, component, ownedParts, reservedWidth);
    for (const member of translateAssembly(footprint.members, offset)) occupancy.addComponent(member);
    occupancy.airwires.push(...airwires);
  });
  return occupancy;
}

/** Returns the schematic that has the parts and nets of `plan`. */
export function buildPlannedSchematic(plan: CircuitPlan): EditResult {
  if (plan.components.length > MAX_COMPONENT_COUNT) {
    return createRefusal('componentLimit', { limit: MAX_COMPONENT_COUNT });
  }
  const occupancy = placeComponents(plan);
  if (!wireNets(occupancy)) return createRefusal('pinWireLimit', { limit: MAX_WIRES_PER_PIN });
  if (occupancy.wires.length > MAX_WIRE_COUNT) return createRefusal('wireLimit', { limit: MAX_WIRE_COUNT });
  const components = plan.components.flatMap(({ id }) => occupancy.findObstacle(id)?.component ?? []);
  return { ok: true, schematic: { components, wires: occupancy.wires } };
}
