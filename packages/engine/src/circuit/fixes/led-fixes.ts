import type { Diagnostic } from '../../diagnostics';
import { moveComponent, setComponentProps } from '../edits';
import { getPinPosition } from '../geometry';
import { buildNetlist, findLegHole, listJoinedPins, listTerminalPins } from '../netlist';
import { buildNetwork, isSourceNode } from '../network';
import { getResistanceOhms, scaleResistance } from '../../parts';
import { DEFAULT_RESISTANCE_OHMS } from '../../parts/resistor';
import { findComponent, type Component, type Rotation, type Schematic } from '../schematic';
import { createProposal, createSwapStep, type FixProposal, type FixStep } from './fix-steps';
import { findUnsharedHole } from './free-holes';
import { insertResistor } from './insert-resistor';

const OPPOSITE_ROTATIONS: Record<Rotation, Rotation> = { 0: 180, 90: 270, 180: 0, 270: 90 };
const LABEL_PARAMS = scaleResistance(DEFAULT_RESISTANCE_OHMS);

/** Exchanges the wires of the LED's legs and strips. In a rail or a shared strip, the LED is rotated instead. */
function planReversal(schematic: Schematic, led: Component): FixStep[] {
  const swapStep = createSwapStep(listTerminalPins(led));
  const netlist = buildNetlist(schematic);
  if (!listTerminalPins(led).some((pinId) => findLegHole(netlist, pinId))) return [swapStep];
  const [firstHoles, secondHoles] = listTerminalPins(led)
    .flatMap((legPinId) => findUnsharedHole(netlist, legPinId) ?? [])
    .map((holePinId) => listJoinedPins(netlist, holePinId));
  if (secondHoles) return [swapStep, ...firstHoles.map((pinId, index) => createSwapStep([pinId, secondHoles[index]]))];
  const rotation = OPPOSITE_ROTATIONS[led.props.rotation ?? 0];
  const cathode = getPinPosition(led, 'cathode');
  const anodeOffset = getPinPosition({ ...led, x: 0, y: 0, props: { rotation } }, 'anode');
  return [
    swapStep,
    (current) => setComponentProps(current, led.id, { rotation }),
    (current) => moveComponent(current, led.id, { x: cathode.x - anodeOffset.x, y: cathode.y - anodeOffset.y }),
  ];
}

export function proposeReversal(schematic: Schematic, led: Component): FixProposal[] {
  return [createProposal('reverseLed', planReversal(schematic, led))];
}

export function proposeResistor(schematic: Schematic, led: Component, diagnostic: Diagnostic): FixProposal[] {
  const insertStep: FixStep = (current) => insertResistor(current, led.id);
  return diagnostic.messageKey === 'circuit:noResistor.reversed'
    ? [createProposal('reverseAndInsertResistor', [...planReversal(schematic, led), insertStep])]
    : [createProposal('insertResistor', [insertStep], LABEL_PARAMS)];
}

/** Raises the only resistor of the faulty path, provided that no other resistive part carries current around it. */
export function proposeHigherResistance(schematic: Schematic, diagnostic: Diagnostic): FixProposal[] {
  const parts = (diagnostic.componentIds ?? []).flatMap((id) => findComponent(schematic, id) ?? []);
  const resistiveBranches = buildNetwork(schematic).branches.filter(
    ({ component, resistanceOhms }) => resistanceOhms > 0 && component.type !== 'uno' && parts.includes(component),
  );
  const [resistor, ...otherResistors] = resistiveBranches.filter((branch) => branch.component.type === 'resistor');
  if (!resistor || otherResistors.length > 0 || getResistanceOhms(resistor.component) >= DEFAULT_RESISTANCE_OHMS) {
    return [];
  }
  const hasParallelFeed = [resistor.fromNode, resistor.toNode].some(
    (node) =>
      !isSourceNode(node) &&
      node.branches.some((branch) => branch.resistanceOhms > 0 && !resistiveBranches.includes(branch)),
  );
  const raiseStep: FixStep = (current) =>
    setComponentProps(current, resistor.component.id, { resistanceOhms: DEFAULT_RESISTANCE_OHMS });
  return hasParallelFeed ? [] : [createProposal('raiseResistance', [raiseStep], LABEL_PARAMS)];
}
