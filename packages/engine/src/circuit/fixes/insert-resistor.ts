import { isRailHole, listJunctionLinks } from '../checks/wiring-queries';
import { addComponent, addWire, moveComponent, type EditResult } from '../edits';
import { createUniqueId } from '../edits/edit-result';
import {
  areRectsOverlapping,
  findFreePosition,
  getComponentBounds,
  getDistance,
  getPinPosition,
  GRID_SIZE,
} from '../geometry';
import { findHoleAt } from '../leg-contacts';
import {
  buildNetlist,
  findLegHole,
  getJunctionId,
  getPinComponent,
  listJoinedPins,
  listTerminalPins,
  type Netlist,
} from '../netlist';
import { BREADBOARD } from '../../parts/breadboard';
import { RESISTOR } from '../../parts/resistor';
import { createPinId, findWiresAtPin, type Component, type PinId, type Schematic } from '../schematic';
import { applySteps, createRewireStep, type FixStep } from './fix-steps';
import { findUnsharedHole, isCoveredByPart, listFreeHoles, locatePin, sortPinsByDistance } from './free-holes';

/** A resistor along a breadboard row. `nearPinId` is the hole on the LED's side, and `farPinId` the other. */
interface Placement {
  resistor: Component;
  nearPinId: PinId;
  farPinId: PinId;
}

function createResistor(schematic: Schematic): Component {
  return { id: createUniqueId(RESISTOR.idPrefix, schematic.components), type: 'resistor', x: 0, y: 0, props: {} };
}

function createAddStep(resistor: Component): FixStep {
  return (schematic) => addComponent(schematic, 'resistor', resistor, resistor.props);
}

/** Finds the placement nearest to `legHolePinId` that covers no part or wire end. */
function findPlacement(
  schematic: Schematic,
  netlist: Netlist,
  legHolePinId: PinId,
  usesJumper: boolean,
): Placement | undefined {
  const breadboard = getPinComponent(netlist, legHolePinId);
  const template = { ...createResistor(schematic), props: { rotation: breadboard.props.rotation ?? 0 } };
  const legOffset = getPinPosition(template, '1');
  const wireEnds = schematic.wires
    .flatMap((wire) => [wire.fromPin, wire.toPin])
    .map((pinId) => ({ ...locatePin(netlist, pinId), width: 0, height: 0 }));
  const holePinIds = Object.keys(BREADBOARD.pins)
    .map((holeName) => createPinId(breadboard.id, holeName))
    .filter((pinId) => !isRailHole(netlist, pinId));
  const isEmptyStrip = (pinId: PinId): boolean => listJunctionLinks(netlist, pinId).length === 0;
  const isLegStrip = (pinId: PinId): boolean => getJunctionId(netlist, pinId) === getJunctionId(netlist, legHolePinId);
  for (const firstPinId of sortPinsByDistance(netlist, holePinIds, legHolePinId)) {
    const { x, y } = locatePin(netlist, firstPinId);
    const resistor = { ...template, x: x - legOffset.x, y: y - legOffset.y };
    const secondHoleName = findHoleAt(breadboard, getPinPosition(resistor, '2'));
    if (!secondHoleName) continue;
    const legHoles = [firstPinId, createPinId(breadboard.id, secondHoleName)];
    const [nearPinId, farPinId] = sortPinsByDistance(netlist, legHoles, legHolePinId);
    if (!(usesJumper ? isEmptyStrip : isLegStrip)(nearPinId) || !isEmptyStrip(farPinId)) continue;
    const bounds = getComponentBounds(resistor);
    if (isCoveredByPart(netlist, bounds) || wireEnds.some((wireEnd) => areRectsOverlapping(wireEnd, bounds))) continue;
    return { resistor, nearPinId, farPinId };
  }
  return undefined;
}

/** Plugs a resistor in between the strip of a leg and an empty strip, and moves the leg's wires to that strip. */
function planPluggedResistor(
  schematic: Schematic,
  netlist: Netlist,
  legPinId: PinId,
  usesJumper: boolean,
): FixStep[] | undefined {
  const legHolePinId = findUnsharedHole(netlist, legPinId);
  if (!legHolePinId) return undefined;
  const placement = findPlacement(schematic, netlist, legHolePinId, usesJumper);
  if (!placement) return undefined;

  const { resistor, nearPinId, farPinId } = placement;
  const wiredPinIds = [legPinId, ...listJoinedPins(netlist, legHolePinId)].filter(
    (pinId) => findWiresAtPin(schematic, pinId).length > 0,
  );
  const findFreeHole = (current: Schematic, holePinId: PinId, targetPinId: PinId): PinId =>
    listFreeHoles(buildNetlist(current), holePinId, targetPinId)[0] ?? holePinId;
  const moveSteps = wiredPinIds.map(
    (pinId): FixStep =>
      (current) =>
        createRewireStep(new Map([[pinId, findFreeHole(current, farPinId, pinId)]]))(current),
  );
  const addJumper: FixStep = (current) =>
    addWire(
      current,
      findFreeHole(current, nearPinId, legHolePinId),
      findFreeHole(current, legHolePinId, wiredPinIds[0] ?? nearPinId),
    );
  return [createAddStep(resistor), ...moveSteps, ...(usesJumper ? [addJumper] : [])];
}

/** Adds a resistor beside the LED, which takes over the anode's wires. A plugged LED is moved off its breadboard. */
function planWiredResistor(schematic: Schematic, netlist: Netlist, led: Component): FixStep[] {
  const unplugSteps = listTerminalPins(led).flatMap((legPinId): FixStep[] => {
    const holePinId = findLegHole(netlist, legPinId);
    return holePinId ? [(current) => addWire(current, holePinId, legPinId)] : [];
  });
  if (unplugSteps.length > 0) {
    const position = findFreePosition(schematic, getComponentBounds(led), led);
    return [
      (current) => moveComponent(current, led.id, position),
      ...unplugSteps,
      (current) => insertResistor(current, led.id),
    ];
  }
  const anode = getPinPosition(led, 'anode');
  const position = findFreePosition(schematic, RESISTOR, { x: anode.x + 2 * GRID_SIZE, y: anode.y + GRID_SIZE });
  const resistor = { ...createResistor(schematic), ...position };
  const [nearPinId, farPinId] = Object.keys(RESISTOR.pins)
    .sort(
      (first, second) =>
        getDistance(getPinPosition(resistor, first), anode) - getDistance(getPinPosition(resistor, second), anode),
    )
    .map((pinName) => createPinId(resistor.id, pinName));
  const anodePinId = createPinId(led.id, 'anode');
  return [
    createAddStep(resistor),
    createRewireStep(new Map([[anodePinId, farPinId]])),
    (current) => addWire(current, nearPinId, anodePinId),
  ];
}

/** Puts a new resistor directly in series with the LED, so that no path through the LED can avoid it. */
export function insertResistor(schematic: Schematic, ledId: string): EditResult {
  const netlist = buildNetlist(schematic);
  const legPinIds = ['anode', 'cathode'].map((pinName) => createPinId(ledId, pinName));
  for (const usesJumper of [false, true]) {
    for (const legPinId of legPinIds) {
      const steps = planPluggedResistor(schematic, netlist, legPinId, usesJumper);
      if (steps) return applySteps(schematic, steps);
    }
  }
  return applySteps(schematic, planWiredResistor(schematic, netlist, getPinComponent(netlist, legPinIds[0])));
}
