import {
  createPinId,
  findFreePosition,
  getComponentBounds,
  getComponentDefinition,
  isBoardType,
  MAX_COMPONENT_COUNT,
  MAX_WIRES_PER_PIN,
  ROTATIONS,
  validateSchematic,
  type Component,
  type PinId,
  type Schematic,
  type Wire,
} from '../circuit';
import { createRefusal, type Refusal } from '../circuit/circuit-message';
import { translateAssembly } from '../circuit/edits/collisions';
import { createUniqueId } from '../circuit/edits/edit-result';
import type { Diagnostic } from '../diagnostics';
import { isAxialPart } from '../layout/part-shapes';
import type { Task } from '../task';
import { createFootprint, orientComponent } from '../wiring/placement/footprint';
import { Occupancy } from '../wiring/placement/occupancy';
import { findPluggedPlacement, isPluggable } from '../wiring/placement/plugged-placement';
import { wireNets } from '../wiring/placement/wire-nets';
import { CircuitPlan } from '../wiring/planning/circuit-plan';
import { convertConnections, type Connectivity } from './convert-connections';
import { convertParts } from './convert-parts';
import { NoticeLog, type WokwiDiagram } from './diagram';
import { findBoardName, listSeparateParts } from './part-mappings';
import { repairSchematic, type SchematicRepair } from './repair-schematic';

export interface Conversion {
  ok: true;
  schematic: Schematic;
  /** What was omitted or changed. */
  notices: Diagnostic[];
  /** Repairs each fault of `schematic` that Wokwi ignores. The result is undefined if there is none. */
  findRepair: () => Task<SchematicRepair | undefined>;
}

/** Parts this far apart cannot touch, whatever their size. */
const ISOLATION_DISTANCE = 10_000;

function listPinIds(components: readonly Component[]): PinId[] {
  return components
    .filter(({ type }) => type !== 'breadboard')
    .flatMap((part) => Object.keys(getComponentDefinition(part).pins).map((name) => createPinId(part.id, name)));
}

/** Returns a plan with the nets of the diagram, in which no part has a position. */
function createPlan(components: readonly Component[], { nets }: Connectivity): CircuitPlan {
  const isolatedComponents = components.map((part, index) => ({ ...part, x: index * ISOLATION_DISTANCE }));
  const plan = new CircuitPlan({ components: isolatedComponents, wires: [] });
  for (const component of plan.components) plan.unplacedComponents.add(component);
  for (const pinIds of nets.groupKeys(listPinIds(components))) {
    for (const pinId of pinIds) plan.joinPins(pinIds[0], pinId);
  }
  return plan;
}

/**
 * The engine's legs are spaced differently from Wokwi's, so a plugged part takes the nearest holes that keep its nets.
 */
function plugComponent(occupancy: Occupancy, component: Component): Component | undefined {
  const rotationGroups = isAxialPart(component) ? [ROTATIONS] : ([[0], [270]] as const);
  for (const rotations of rotationGroups) {
    const footprints = rotations.map((rotation) => createFootprint(occupancy, [orientComponent(component, rotation)]));
    const placement = findPluggedPlacement(occupancy, footprints, 0, component);
    if (placement) return translateAssembly(placement.footprint.members, placement.offset)[0];
  }
  return undefined;
}

/** Boards keep their positions. Larger parts are placed before smaller ones. */
function placeNearOrigins(occupancy: Occupancy, components: readonly Component[], { pluggedIds }: Connectivity): void {
  const getRank = (component: Component): number => {
    const { width, height } = getComponentBounds(component);
    return isBoardType(component.type) ? Number.MAX_SAFE_INTEGER : width * height;
  };
  const placed: Schematic = { components: [], wires: [] };
  for (const part of [...components].sort((first, second) => getRank(second) - getRank(first) || first.x - second.x)) {
    const pluggedPart = pluggedIds.has(part.id) && isPluggable(part) ? plugComponent(occupancy, part) : undefined;
    const component = pluggedPart ?? { ...part, ...findFreePosition(placed, getComponentBounds(part), part) };
    placed.components.push(component);
    occupancy.addComponent(component);
  }
}

/** Adds the wires that run from pin to pin in Wokwi. Each pin keeps space for one more, to complete its net. */
function addDirectWires(occupancy: Occupancy, { links }: Connectivity): void {
  const pinIds = new Set(listPinIds(occupancy.plan.components));
  for (const { nodes, color } of links) {
    if (!nodes.every((node) => pinIds.has(node))) continue;
    const ends = nodes.map((node) => occupancy.getPort(node));
    const [firstIsland, secondIsland] = ends.map(({ junction }) => occupancy.islands.findRoot(junction));
    const areEndsFree = ends.every(
      ({ port, junction }) =>
        port.wireCount < MAX_WIRES_PER_PIN - 1 && (!port.isBlocked || junction.component.type === 'uno'),
    );
    if (firstIsland === secondIsland || !areEndsFree) continue;
    occupancy.addWire({ id: createUniqueId('w', occupancy.wires), fromPin: nodes[0], toPin: nodes[1], color });
  }
}

/** A wire that replaces others takes the colour of one that ended on its pin, or else of one of its net. */
function colorWires(occupancy: Occupancy, { nets, links }: Connectivity): Wire[] {
  const coloredLinks = links.filter(({ color }) => color);
  return occupancy.wires.map(({ color: ownColor, ...wire }) => {
    const roots = new Set(occupancy.getPort(wire.fromPin).junction.net?.map(({ id }) => nets.findRoot(id)));
    const color =
      ownColor ??
      coloredLinks.find(({ nodes }) => nodes.includes(wire.fromPin) || nodes.includes(wire.toPin))?.color ??
      coloredLinks.find(({ nodes }) => roots.has(nets.findRoot(nodes[0])))?.color;
    return color ? { ...wire, color } : wire;
  });
}

/** Converts a Wokwi diagram to a schematic with the same nets, part ids, colours and rough layout. */
export function convertDiagram(diagram: WokwiDiagram): Conversion | Refusal {
  const board = diagram.parts.find(findBoardName);
  if (!board) return { ok: false, refusal: { messageKey: 'circuitFile:wokwi.noBoard' } };
  if (board.type !== 'wokwi-arduino-uno') {
    const params = { board: findBoardName(board) ?? '', type: board.type };
    return { ok: false, refusal: { messageKey: 'circuitFile:wokwi.otherBoard', params } };
  }
  const log = new NoticeLog();
  const parts = convertParts(listSeparateParts(diagram), board, log);
  const components = parts.map(({ component }) => component);
  if (components.length > MAX_COMPONENT_COUNT) {
    return { ok: false, refusal: validateSchematic({ components, wires: [] })[0] };
  }
  const [{ component: uno }] = parts.filter(({ source }) => source === board);
  const connectivity = convertConnections(diagram, parts, uno.id, log);
  const occupancy = new Occupancy(createPlan(components, connectivity));
  placeNearOrigins(occupancy, translateAssembly(components, { x: -uno.x, y: -uno.y }), connectivity);
  addDirectWires(occupancy, connectivity);
  if (!wireNets(occupancy)) return createRefusal('pinWireLimit', { limit: MAX_WIRES_PER_PIN });
  const schematic = {
    components: components.flatMap(({ id }) => occupancy.findObstacle(id)?.component ?? []),
    wires: colorWires(occupancy, connectivity),
  };
  const [violation] = validateSchematic(schematic);
  if (violation) return { ok: false, refusal: violation };
  const notices = log.listDiagnostics();
  return { ok: true, schematic, notices, findRepair: () => repairSchematic(schematic, connectivity.dividers) };
}
