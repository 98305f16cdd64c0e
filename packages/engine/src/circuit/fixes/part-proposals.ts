import { getDiagnosticCause, type Diagnostic } from '../../diagnostics';
import { getPartDefinition, getResistanceOhms, GRID_SIZE, scaleResistance } from '../../parts';
import { isSharedGroundFault } from '../checks/ground-checks';
import {
  describePartPin,
  getBoardPinId,
  getBoardSupplyName,
  getPinRole,
  getUsualConnection,
  isFixedResistor,
  isModule,
  MAX_SMALL_PART_PIN_COUNT,
} from '../checks/part-queries';
import { addComponent, moveComponent, removeComponent, setComponentProps } from '../edits';
import { mergeLocations } from '../fault-path';
import { findFreePosition, getComponentBounds, getSchematicBounds, isBoardType } from '../geometry';
import { findLegHole, listJoinedPins, listTerminalPins } from '../netlist';
import { getNode, isSourceNode } from '../network';
import { createPinId, findWiresAtPin, parsePinId, type Component, type PinId, type Schematic } from '../schematic';
import {
  applySteps,
  createProposal,
  createRewireStep,
  EditCost,
  isExcessCurrent,
  type FixProposal,
  type FixStep,
} from './fix-steps';
import { insertResistor } from './insert-resistor';
import { reversePart } from './part-edits';
import { createConnectStep, proposeSwap, type SearchScope } from './wire-proposals';

/** Common values that protect an LED from 5 V and from 9 V, and a pin from several LEDs. */
const SAFE_RESISTANCES_OHMS = [220, 470, 1000];
/** By the cause of the diagnostic. */
const SET_COMMON_COSTS: Partial<Record<string, number>> = {
  wrongCommon: EditCost.Rewiring,
  invertedScan: EditCost.Remedy,
};
const HOLE_OFFSETS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/** Centres a new board under the other parts. */
export function proposeBoard(schematic: Schematic): FixProposal {
  const board = getPartDefinition('uno');
  const bounds = getSchematicBounds(schematic);
  const preferredPosition = bounds
    ? { x: bounds.x + (bounds.width - board.width) / 2, y: bounds.y + bounds.height + 4 * GRID_SIZE }
    : { x: 0, y: 0 };
  const position = findFreePosition(schematic, board, preferredPosition);
  return createProposal('addBoard', { cost: EditCost.NewPart }, (current) => addComponent(current, 'uno', position));
}

/** Exchanges each pair of a small part's pins, or of the pins of a larger part that a finding names. */
function proposeSwaps(scope: SearchScope, part: Component): FixProposal[] {
  const allPinIds = listTerminalPins(part);
  if (allPinIds.length === 2) return [];
  const pinIds = allPinIds.filter(
    (pinId) => allPinIds.length <= MAX_SMALL_PART_PIN_COUNT || scope.suspectPinIds.includes(pinId),
  );
  return pinIds.flatMap((first, index) =>
    pinIds.slice(index + 1).map((second) => {
      const isPower = [first, second].every((pinId) =>
        ['supply', 'ground'].includes(getPinRole(scope.network.netlist, pinId)),
      );
      return proposeSwap(scope, isPower ? 'swapPower' : 'swapWires', [first, second], EditCost.Displacement);
    }),
  );
}

/** Exchanges the wires that feed both rails, or all parts. */
function proposeSupplySwaps(scope: SearchScope): FixProposal[] {
  const [supplyPinId, groundPinId] = ['5V', 'GND1'].map((pinName) => getBoardPinId(scope.network, pinName));
  return listJoinedPins(scope.network.netlist, groundPinId)
    .map((pinId) => [supplyPinId, pinId])
    .filter((pinIds) => pinIds.every((pinId) => findWiresAtPin(scope.schematic, pinId).length > 0))
    .map((pinIds) => proposeSwap(scope, 'swapPower', pinIds, EditCost.Displacement));
}

/** Turns the part around, moves it by one hole, or gives an LED array its other common pin. */
function proposePlacements({ network }: SearchScope, part: Component, diagnostic: Diagnostic): FixProposal[] {
  const fields = { cost: EditCost.Displacement, params: { partType: part.type }, componentIds: [part.id] };
  const isPlugged = listTerminalPins(part).some((pinId) => findLegHole(network.netlist, pinId));
  const shifts = (isPlugged ? HOLE_OFFSETS : []).map(([columnOffset, rowOffset]) =>
    createProposal('shiftPart', fields, (current) =>
      moveComponent(current, part.id, { x: part.x + columnOffset * GRID_SIZE, y: part.y + rowOffset * GRID_SIZE }),
    ),
  );
  const proposeReversal = (cost: number): FixProposal =>
    createProposal('reversePart', { ...fields, cost }, (current) => reversePart(current, part));
  const cost = SET_COMMON_COSTS[getDiagnosticCause(diagnostic)];
  if (cost) {
    const common = diagnostic.params?.common === 'anode' ? 'cathode' : 'anode';
    return [
      proposeReversal(fields.cost),
      createProposal('setCommon', { ...fields, cost, params: { common } }, (current) =>
        setComponentProps(current, part.id, { common }),
      ),
    ];
  }
  return [proposeReversal(diagnostic.code.endsWith('-reversed') ? EditCost.Remedy : fields.cost), ...shifts];
}

/** Turns around all parts that are reversed as the target is, since a learner repeats that mistake. */
export function proposeGroupReversal(scope: SearchScope, target: Diagnostic, findings: Diagnostic[]): FixProposal[] {
  const parts = findings
    .filter(({ messageKey }) => messageKey === target.messageKey && messageKey.startsWith('circuit:reversed.'))
    .flatMap((finding) => listMarkedParts(scope, finding));
  const componentIds = [...new Set(parts.map(({ id }) => id))];
  if (componentIds.length < 2) return [];
  const steps = Array.from(
    new Set(parts),
    (part): FixStep =>
      (current) =>
        reversePart(current, part),
  );
  return [
    createProposal('reverseParts', { cost: EditCost.Remedy, params: { total: steps.length }, componentIds }, ...steps),
  ];
}

/** Wires all open supply and ground pins of a module at once. */
function proposePower({ network }: SearchScope, part: Component): FixProposal[] {
  const connections = listTerminalPins(part).flatMap((pinId) => {
    const supply = getBoardSupplyName(network.netlist, pinId);
    const boardPinNames: Record<string, string | undefined> = { supply, ground: 'GND1' };
    const boardPinName =
      getUsualConnection(network.netlist, pinId) && boardPinNames[getPinRole(network.netlist, pinId)];
    return boardPinName && !isSourceNode(getNode(network, pinId))
      ? { pinId, boardPinId: getBoardPinId(network, boardPinName) }
      : [];
  });
  if (connections.length < 2) return [];
  const steps = connections.map(({ pinId, boardPinId }) => createConnectStep(boardPinId, pinId));
  return [
    createProposal('connectPower', { cost: EditCost.NewPart, pinIds: connections.map(({ pinId }) => pinId) }, ...steps),
  ];
}

/** Removes a part, and keeps the wires that meet at one of its legs joined. */
function createExtractionStep({ schematic, network }: SearchScope, part: Component): FixStep {
  const replacements = listTerminalPins(part).flatMap((pinId): [PinId, PinId][] => {
    const wire = findWiresAtPin(schematic, pinId).at(0);
    return wire
      ? [[pinId, findLegHole(network.netlist, pinId) ?? (wire.fromPin === pinId ? wire.toPin : wire.fromPin)]]
      : [];
  });
  return (current) =>
    applySteps(current, [
      createRewireStep(new Map(replacements)),
      ({ wires, ...rewired }) =>
        removeComponent({ ...rewired, wires: wires.filter((wire) => wire.fromPin !== wire.toPin) }, part.id),
    ]);
}

/** Gives each marked pin that usually has a series resistor a new one, or the idle resistor that the diagnostic names. */
function proposeResistors(
  scope: SearchScope,
  part: Component,
  resistors: Component[],
  diagnostic: Diagnostic,
): FixProposal[] {
  const legPinIds = listTerminalPins(part);
  const legs = legPinIds.flatMap((pinId) => {
    const seriesOhms = getUsualConnection(scope.network.netlist, pinId)?.seriesOhms;
    if (!seriesOhms || isModule(part) || !diagnostic.pinIds?.includes(pinId)) return [];
    return { seriesOhms, pinIds: legPinIds.length === 2 ? [...new Set([pinId, ...legPinIds])] : [pinId] };
  });
  if (legs.length === 0) return [];
  const planInsertion = (resistanceOhms: number): FixStep[] =>
    legs.map(
      ({ pinIds }): FixStep =>
        (current) =>
          insertResistor(current, pinIds, resistanceOhms),
    );
  const [{ seriesOhms }] = legs;
  const fields = { cost: EditCost.NewPart, componentIds: [part.id] };
  if (getDiagnosticCause(diagnostic) === 'reversed') {
    return [
      createProposal(
        'reverseAndInsertResistor',
        fields,
        (current) => reversePart(current, part),
        ...planInsertion(seriesOhms),
      ),
    ];
  }
  const relocations = (diagnostic.code === 'led-no-resistor' ? resistors : []).map((resistor) =>
    createProposal(
      'relocateResistor',
      { cost: EditCost.NewPart, componentIds: [resistor.id] },
      createExtractionStep(scope, resistor),
      ...planInsertion(getResistanceOhms(resistor)),
    ),
  );
  const insertions = [seriesOhms, ...SAFE_RESISTANCES_OHMS.filter((ohms) => ohms > seriesOhms)].map((ohms, index) =>
    createProposal(
      'insertResistor',
      { ...fields, cost: EditCost.NewPart + index, params: { ...scaleResistance(ohms), count: legs.length } },
      ...planInsertion(ohms),
    ),
  );
  return relocations.length > 0 ? relocations : insertions;
}

/** Raises the only resistor of the faulty path, provided that no other resistive part carries current around it. */
function proposeHigherResistance({ network }: SearchScope, resistor: Component, parts: Component[]): FixProposal[] {
  const hasParallelFeed = listTerminalPins(resistor)
    .map((pinId) => getNode(network, pinId))
    .some(
      (node) =>
        !isSourceNode(node) &&
        node.branches.some((branch) => branch.resistanceOhms > 0 && !parts.includes(branch.component)),
    );
  return SAFE_RESISTANCES_OHMS.filter((ohms) => !hasParallelFeed && ohms > getResistanceOhms(resistor)).map(
    (resistanceOhms, index) =>
      createProposal(
        'raiseResistance',
        { cost: EditCost.Remedy + index, params: scaleResistance(resistanceOhms), componentIds: [resistor.id] },
        (current) => setComponentProps(current, resistor.id, { resistanceOhms }),
      ),
  );
}

/** Adds a diode beside a winding, with its cathode on the supply side. */
function proposeFlybackDiode({ schematic, network }: SearchScope, part: Component, pinIds: PinId[]): FixProposal {
  const { x, y, height } = getComponentBounds(part);
  const position = findFreePosition(schematic, getPartDefinition('diode'), { x, y: y + height + 2 * GRID_SIZE });
  const fields = { cost: EditCost.NewPart, params: describePartPin(network.netlist, pinIds[0]), pinIds };
  return createProposal('addFlybackDiode', fields, (current) => {
    const result = addComponent(current, 'diode', position);
    if (!result.ok) return result;
    const steps = ['cathode', 'anode'].map((pinName, index) =>
      createConnectStep(createPinId(result.createdId ?? '', pinName), pinIds[index]),
    );
    return applySteps(result.schematic, steps);
  });
}

/** Moves a module that alone is on a battery to 5V, and lets the battery feed the board. */
function proposeRegulatedSupply({ network }: SearchScope, pinIds: PinId[]): FixProposal[] {
  const [legPinId, batteryPinId] = pinIds;
  if (!batteryPinId) return [];
  if (getPinRole(network.netlist, legPinId) !== 'supply' || getNode(network, legPinId).net.pinIds.length > 2) return [];
  return [
    createProposal(
      'regulateSupply',
      { cost: EditCost.NewPart, pinIds },
      createRewireStep(new Map([[batteryPinId, getBoardPinId(network, '5V')]])),
      createConnectStep(getBoardPinId(network, 'VIN'), batteryPinId),
    ),
  ];
}

export function listMarkedParts(
  { network }: Pick<SearchScope, 'network'>,
  { componentIds = [] }: Pick<Diagnostic, 'componentIds'>,
): Component[] {
  return componentIds
    .flatMap((id) => network.netlist.componentsById.get(id) ?? [])
    .filter(({ type }) => !isBoardType(type));
}

/** Proposes the parts and values that limit a current or a voltage spike. */
export function proposeProtection(scope: SearchScope, diagnostic: Diagnostic): FixProposal[] {
  const parts = listMarkedParts(scope, diagnostic);
  if (parts.length === 0) return [];
  if (diagnostic.code === 'flyback-missing') return [proposeFlybackDiode(scope, parts[0], diagnostic.pinIds ?? [])];
  if (diagnostic.code === 'overvoltage') return proposeRegulatedSupply(scope, diagnostic.pinIds ?? []);
  if (!isExcessCurrent(diagnostic)) return [];
  const resistors = parts.filter((part) =>
    scope.network.branches.some((branch) => branch.component === part && isFixedResistor(branch)),
  );
  return [
    ...(resistors.length === 1 ? proposeHigherResistance(scope, resistors[0], parts) : []),
    ...proposeResistors(scope, parts[0], resistors, diagnostic),
  ];
}

/** Proposes the single edits of how the marked parts are connected. */
export function proposePartEdits(scope: SearchScope, diagnostic: Diagnostic): FixProposal[] {
  // No single part explains a ground that several of them lack.
  if (isSharedGroundFault(diagnostic)) return [];
  const { componentIds } = mergeLocations([
    diagnostic,
    { componentIds: diagnostic.pinIds?.map((pinId) => parsePinId(pinId).componentId) },
  ]);
  return [
    ...listMarkedParts(scope, { componentIds }).flatMap((part) => [
      ...proposeSwaps(scope, part),
      ...proposePlacements(scope, part, diagnostic),
      ...proposePower(scope, part),
    ]),
    ...proposeSupplySwaps(scope),
  ];
}
