import {
  findBoard,
  getPartDefinition,
  IO_PIN_NAMES,
  isBoardType,
  listTerminalPins,
  type Component,
} from '../../circuit';
import { isAxialPart } from '../../layout/part-shapes';
import { isPowerNet, type CircuitPlan, type PlannedPin } from '../planning/circuit-plan';
import type { SeriesPart } from './footprint';
import { isPluggable } from './plugged-placement';

const { pins: BOARD_PINS, width: BOARD_WIDTH } = getPartDefinition('uno');
const NO_HEADER_OFFSET = 2 * BOARD_WIDTH;

function listSignalPeers(plan: CircuitPlan, component: Component): PlannedPin[] {
  return listTerminalPins(component)
    .map((pinId) => plan.getNet(pinId))
    .flatMap((net) => (isPowerNet(net) ? [] : net.filter((pin) => pin.component !== component)));
}

/** Returns the mean distance, clockwise around the board, of the pins that a part reaches through at most a resistor. */
function getHeaderOffset(plan: CircuitPlan, component: Component): number {
  const board = findBoard(plan);
  const offsets = listSignalPeers(plan, component)
    .flatMap((pin) => (isAxialPart(pin.component) ? listSignalPeers(plan, pin.component) : pin))
    .filter((pin) => pin.component === board && IO_PIN_NAMES.includes(pin.name))
    .map(({ name }) => (name.startsWith('A') ? 2 * BOARD_WIDTH - BOARD_PINS[name].x : BOARD_PINS[name].x));
  return offsets.length > 0 ? offsets.reduce((sum, offset) => sum + offset) / offsets.length : NO_HEADER_OFFSET;
}

/** Lists each of `roots` followed by the unplaced parts that its signals lead to. A series part follows its owner. */
function listDepthFirst(plan: CircuitPlan, roots: Component[], seriesParts: readonly SeriesPart[]): Component[] {
  const visited = new Set<Component>();
  const visitComponent = (component: Component): void => {
    if (visited.has(component) || isBoardType(component.type) || !plan.unplacedComponents.has(component)) return;
    const owner = seriesParts.find((part) => part.component === component)?.owner;
    if (owner) visitComponent(owner);
    visited.add(component);
    const peers = listSignalPeers(plan, component).map((pin) => pin.component);
    for (const peer of [...peers.filter((other) => !isAxialPart(other)), ...peers]) visitComponent(peer);
  };
  for (const root of [...roots, ...plan.unplacedComponents]) visitComponent(root);
  return [...visited];
}

/**
 * Orders the unplaced parts so that greedy placement keeps them in the order of their board pins: boards first, then
 * plugged parts from left to right, then the others from the middle of the digital header outwards.
 */
export function sortForPlacement(plan: CircuitPlan, seriesParts: readonly SeriesPart[]): Component[] {
  const components = [...plan.unplacedComponents];
  const entries = components
    .filter((component) => !isBoardType(component.type) && !isAxialPart(component))
    .map((component) => ({ component, offset: getHeaderOffset(plan, component) }))
    .sort((first, second) => first.offset - second.offset);
  const hasBreadboard = plan.components.some(({ type }) => type === 'breadboard');
  const isPlugged = (component: Component): boolean => hasBreadboard && isPluggable(component);
  const roots = entries.map(({ component }) => component);
  const digitalRoots = roots.filter((root, index) => entries[index].offset < BOARD_WIDTH && !isPlugged(root));
  const rootsByWire = digitalRoots.flatMap((root) => listSignalPeers(plan, root).map(() => root));
  const centerIndex = digitalRoots.indexOf(rootsByWire[rootsByWire.length >> 1]);
  const getEccentricity = (root: Component): number => Math.abs(digitalRoots.indexOf(root) - centerIndex);
  const centerFirstRoots = [...digitalRoots].sort((first, second) => getEccentricity(first) - getEccentricity(second));
  return [
    ...components.filter(({ type }) => type === 'uno'),
    ...components.filter(({ type }) => type === 'breadboard'),
    ...listDepthFirst(plan, roots, seriesParts).filter(isPlugged),
    ...listDepthFirst(plan, [...centerFirstRoots, ...roots], seriesParts).filter((part) => !isPlugged(part)),
  ];
}
