import {
  addComponent,
  findBoard,
  findComponent,
  findLegContacts,
  getComponentDefinition,
  isBoardType,
  isSingleLed,
  MAX_WIRES_PER_PIN,
  parsePinId,
  PROP_NAMES,
  type Component,
  type ComponentProps,
  type EditResult,
  type PartType,
  type Schematic,
} from '../circuit';
import { createRefusal, type Refusal } from '../circuit/circuit-message';
import { listPinNames } from '../layout';
import { isAxialPart } from '../layout/part-shapes';
import { getHoleColumn } from '../parts/breadboard';
import { isPluggable } from './placement/plugged-placement';
import { placeComponents, buildPlannedSchematic } from './placement/planned-schematic';
import { BoardPinPool, FIXED_BOARD_PINS } from './planning/board-pins';
import { CircuitPlan } from './planning/circuit-plan';
import { planConnection, type ConnectOptions, type PinAssignment, type PlanContext } from './planning/plan-connection';

/** How many sockets the board has for each supply. Each keeps its last wire for a breadboard's rail. */
const SOCKET_COUNTS = { '5V': 1, GND1: 3 };

export interface Connection {
  ok: true;
  schematic: Schematic;
  assignments: PinAssignment[];
}

export type ConnectResult = Connection | Refusal;

export interface PartRequest extends ConnectOptions {
  type: PartType;
  props?: ComponentProps;
  label?: string;
}

function createContext(plan: CircuitPlan): PlanContext {
  const board = findBoard(plan) ?? plan.addComponent('uno');
  return { plan, board, pool: new BoardPinPool(plan, board) };
}

function hasBreadboard({ components }: Schematic): boolean {
  return components.some(({ type }) => type === 'breadboard');
}

function needsBreadboard({ plan, board }: PlanContext): boolean {
  const isExhausted = Object.entries(SOCKET_COUNTS).some(([pinName, socketCount]) => {
    const parts = new Set(plan.findBoardNet(pinName)?.map(({ component }) => component));
    const loads = [...parts].filter((part) => part !== board && !isAxialPart(part));
    return loads.length > socketCount * (MAX_WIRES_PER_PIN - 1);
  });
  return isExhausted && !hasBreadboard(plan);
}

/** Whether each leg is in a terminal strip that no other leg of the part shares. */
function hasLegsInSeparateStrips(plan: CircuitPlan, component: Component): boolean {
  const { joinedPins } = getComponentDefinition(component);
  const contacts = findLegContacts(plan).filter(({ legPinId, holePinId }) => {
    const { componentId, pinName } = parsePinId(legPinId);
    const joinedCount = joinedPins.find((names) => names.includes(pinName))?.length ?? 1;
    const isInStrip = getHoleColumn(parsePinId(holePinId).pinName) !== null;
    return componentId === component.id && isInStrip && plan.getNet(legPinId).length === joinedCount;
  });
  return contacts.length === listPinNames(component).length;
}

/** Parts with the fewest suitable pins are allocated theirs first, then those that need the most adjacent pins. */
function getAllocationRank(component: Component): number {
  const kinds = Object.values(getComponentDefinition(component).connections).map(({ to }) => to);
  const priorityIndex = (['sda', 'sck', 'analog', 'interrupt', 'pwm'] as const).findIndex((kind) =>
    kinds.includes(kind),
  );
  if (priorityIndex >= 0 && !isSingleLed(component.type)) return priorityIndex - 100;
  return -kinds.filter((kind) => !(kind in FIXED_BOARD_PINS)).length;
}

function sortForAllocation(components: readonly Component[]): Component[] {
  return [...components].sort((first, second) => getAllocationRank(first) - getAllocationRank(second));
}

function listUnconnectedParts(plan: CircuitPlan): Component[] {
  return plan.components.filter((component) => !isBoardType(component.type) && plan.isUnconnected(component));
}

/** Plans the connection of every unconnected part that fits the pins, and returns the assignments by part. */
function planUnconnectedParts(plan: CircuitPlan): Map<Component, PinAssignment[]> {
  const context = createContext(plan);
  return new Map(
    sortForAllocation(listUnconnectedParts(plan)).map((component) => {
      const planned = planConnection(context, component);
      return [component, planned.ok ? planned.assignments : []];
    }),
  );
}

/** Returns the pins that leave the other unconnected parts theirs, in whatever order the parts are connected. */
function findDefaultPins(schematic: Schematic, component: Component): ConnectOptions['pins'] {
  const assignments = planUnconnectedParts(new CircuitPlan(schematic)).get(component) ?? [];
  return Object.fromEntries(
    assignments
      .filter(({ choices }) => choices.length > 0)
      .map(({ pinId, boardPin }) => [parsePinId(pinId).pinName, boardPin]),
  );
}

/**
 * Wires the open pins of a part as it declares, and adds what that takes: supporting parts, a board, or a breadboard
 * once the supply pins run out. A small unconnected part moves into free holes; other parts stay in place.
 */
export function connectPart(schematic: Schematic, componentId: string, options?: ConnectOptions): ConnectResult {
  const component = findComponent(schematic, componentId);
  if (!component) return createRefusal('componentMissing');
  const plan = new CircuitPlan(schematic);
  const unconnected = listUnconnectedParts(plan);
  plan.spareComponents = unconnected.filter((other) => other !== component);
  const canMove =
    unconnected.includes(component) && isPluggable(component) && !hasLegsInSeparateStrips(plan, component);
  if (canMove && hasBreadboard(plan)) plan.unplaceComponent(component);

  const context = createContext(plan);
  const needsDefaultPins = unconnected.length > 1 && !options?.pins && !options?.connections;
  const planned = planConnection(
    context,
    component,
    needsDefaultPins ? { pins: findDefaultPins(schematic, component) } : options,
  );
  if (!planned.ok) return planned;
  if (needsBreadboard(context)) {
    const extended = addPlacedPart(schematic, 'breadboard');
    return extended.ok ? connectPart(extended.schematic, componentId, options) : extended;
  }
  const result = buildPlannedSchematic(plan);
  return result.ok ? { ...planned, schematic: result.schematic } : result;
}

/** Pairs each request with an unconnected part of its type, if one is left. Parts with the requested props are paired first. */
function matchSpareParts(schematic: Schematic, requests: readonly PartRequest[]): (Component | undefined)[] {
  const spareParts = listUnconnectedParts(new CircuitPlan(schematic));
  const matches: (Component | undefined)[] = [];
  for (const isExact of [true, false]) {
    requests.forEach(({ type, props }, index) => {
      matches[index] ??= spareParts.find(
        (part) =>
          part.type === type &&
          !matches.includes(part) &&
          (!isExact || PROP_NAMES.every((name) => (props?.[name] ?? part.props[name]) === part.props[name])),
      );
    });
  }
  return requests.map(({ props, label }, index) => {
    const part = matches[index];
    return part && { ...(label && { label }), ...part, props: { ...part.props, ...props } };
  });
}

/**
 * Adds parts, connects them and lays them out together, which gives a better layout than one at a time. The chosen pins
 * of all requests are reserved first, and unconnected parts of `schematic` are used before new ones. `componentIds`
 * follows the order of `requests`.
 */
export function addConnectedParts(
  schematic: Schematic,
  requests: readonly PartRequest[],
): (Connection & { componentIds: string[] }) | (Refusal & { requestIndex?: number }) {
  const matches = matchSpareParts(schematic, requests);
  const plan = new CircuitPlan({
    components: schematic.components.map((part) => matches.find((match) => match?.id === part.id) ?? part),
    wires: schematic.wires,
  });
  plan.spareComponents = listUnconnectedParts(plan).filter((part) => !matches.includes(part));
  for (const match of matches) if (match) plan.unplaceComponent(match);
  if (!findBoard(plan)) plan.addComponent('uno');
  const components = requests.map(
    ({ type, props, label }, index) => matches[index] ?? plan.addComponent(type, props, label),
  );
  const context = createContext(plan);
  context.pool.reservePins(requests.flatMap(({ pins = {} }) => Object.values(pins)));
  const assignments: PinAssignment[] = [];
  for (const component of sortForAllocation(components)) {
    const requestIndex = components.indexOf(component);
    const planned = planConnection(context, component, requests[requestIndex]);
    if (!planned.ok) return { ...planned, requestIndex };
    assignments.push(...planned.assignments);
  }
  if (needsBreadboard(context)) plan.addComponent('breadboard');
  const result = buildPlannedSchematic(plan);
  return result.ok ? { ...result, assignments, componentIds: components.map(({ id }) => id) } : result;
}

/**
 * Adds an unwired part in free holes of a breadboard, or else near the board pins that it would be connected to. It
 * leaves space for the supporting parts that it and the other unconnected parts would get.
 */
export function addPlacedPart(schematic: Schematic, type: PartType, props?: ComponentProps): EditResult {
  const plan = new CircuitPlan(schematic);
  plan.canShareStrips = false;
  const { id } = plan.addComponent(type, props);
  if (findBoard(plan)) planUnconnectedParts(plan);
  const placed = placeComponents(plan).findObstacle(id)?.component;
  return addComponent(schematic, type, placed, placed?.props);
}
