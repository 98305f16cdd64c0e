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
import { findHoleAt, findPluggedLegs } from '../leg-contacts';
import { buildNetlist, getJunctionId, getPinComponent, listJoinedPins, type Netlist } from '../netlist';
import { BREADBOARD } from '../../parts/breadboard';
import { getPartDefinition, getResistanceOhms } from '../../parts';
import { createPinId, findWiresAtPin, type Component, type PinId, type Schematic } from '../schematic';
import { applySteps, createRewireStep, type FixStep } from './fix-steps';
import { findUnsharedHole, isCoveredByPart, listFreeHoles, locatePin, sortPinsByDistance } from './free-holes';

/** A resistor along a breadboard row. `nearPinId` is the hole on the side of the part, and `farPinId` the other. */
interface Placement {
  resistor: Component;
  nearPinId: PinId;
  farPinId: PinId;
}

function createAddStep(resistor: Component): FixStep {
  return (schematic) => addComponent(schematic, 'resistor', resistor, resistor.props);
}

/** Finds the placement nearest to `legHolePinId` that covers no part or wire end. */
function findPlacement(
  schematic: Schematic,
  netlist: Netlist,
  legHolePinId: PinId,
  unplacedResistor: Component,
  usesJumper: boolean,
): Placement | undefined {
  const breadboard = getPinComponent(netlist, legHolePinId);
  const template = {
    ...unplacedResistor,
    props: { ...unplacedResistor.props, rotation: breadboard.props.rotation ?? 0 },
  };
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
  unplacedResistor: Component,
  usesJumper: boolean,
): FixStep[] | undefined {
  const legHolePinId = findUnsharedHole(netlist, legPinId);
  if (!legHolePinId) return undefined;
  const placement = findPlacement(schematic, netlist, legHolePinId, unplacedResistor, usesJumper);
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

/** Adds a resistor beside a leg, which takes over the leg's wires. A plugged part is moved off its breadboard. */
function planWiredResistor(
  schematic: Schematic,
  netlist: Netlist,
  legPinId: PinId,
  unplacedResistor: Component,
): FixStep[] {
  const part = getPinComponent(netlist, legPinId);
  const contacts = findPluggedLegs(schematic).filter((contact) => getPinComponent(netlist, contact.legPinId) === part);
  if (contacts.length > 0) {
    const position = findFreePosition(schematic, getComponentBounds(part), part);
    return [
      (current) => moveComponent(current, part.id, position),
      ...contacts.map(
        (contact): FixStep =>
          (current) =>
            addWire(current, contact.holePinId, contact.legPinId),
      ),
      (current) => insertResistor(current, [legPinId], getResistanceOhms(unplacedResistor)),
    ];
  }
  const leg = locatePin(netlist, legPinId);
  const preferredPosition = { x: leg.x + 2 * GRID_SIZE, y: leg.y + GRID_SIZE };
  const resistor = {
    ...unplacedResistor,
    ...findFreePosition(schematic, getComponentBounds(unplacedResistor), preferredPosition),
  };
  const [nearPinId, farPinId] = ['1', '2']
    .sort(
      (first, second) =>
        getDistance(getPinPosition(resistor, first), leg) - getDistance(getPinPosition(resistor, second), leg),
    )
    .map((pinName) => createPinId(resistor.id, pinName));
  return [
    createAddStep(resistor),
    createRewireStep(new Map([[legPinId, farPinId]])),
    (current) => addWire(current, nearPinId, legPinId),
  ];
}

/** Puts a new resistor directly in series with one of `legPinIds`, so that no path through that leg can avoid it. */
export function insertResistor(schematic: Schematic, legPinIds: PinId[], resistanceOhms: number): EditResult {
  const netlist = buildNetlist(schematic);
  const id = createUniqueId(getPartDefinition('resistor').idPrefix, schematic.components);
  const resistor: Component = { id, type: 'resistor', x: 0, y: 0, props: { resistanceOhms } };
  for (const usesJumper of [false, true]) {
    for (const legPinId of legPinIds) {
      const steps = planPluggedResistor(schematic, netlist, legPinId, resistor, usesJumper);
      if (steps) return applySteps(schematic, steps);
    }
  }
  return applySteps(schematic, planWiredResistor(schematic, netlist, legPinIds[0], resistor));
}
