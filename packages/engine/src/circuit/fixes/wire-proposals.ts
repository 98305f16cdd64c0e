import type { Diagnostic, MessageParams } from '../../diagnostics';
import { IO_PIN_NAMES } from '../../parts';
import { canDrive, findFixedVoltage } from '../checks/conduction';
import { findSinkRoutes, isSharedGroundFault } from '../checks/ground-checks';
import { describePartPin, getBoardPinId, getBoardSupplyName, isEnablePin } from '../checks/part-queries';
import {
  getRailPolarity,
  isHole,
  isLegWired,
  isRailHole,
  listJunctionLinks,
  listNeighborPins,
} from '../checks/wiring-queries';
import { getPinMarking } from '../descriptions';
import { addWire, moveWireEnd, removeWire } from '../edits';
import { isBoardType } from '../geometry';
import { findLegHole, getPinComponent, listJoinedPins, listTerminalPins, type Netlist } from '../netlist';
import { buildNetwork, getNode, isSourceNode, type Network, type NetworkNode } from '../network';
import { parsePinId, type PinId, type Schematic, type Wire } from '../schematic';
import {
  createProposal,
  createRewireStep,
  EditCost,
  isExcessCurrent,
  type FixProposal,
  type FixStep,
} from './fix-steps';
import { findAttachmentPin, findUnsharedHole, listFreeHoles } from './free-holes';

export const WIRE_ENDS = ['fromPin', 'toPin'] as const;
type WireEnd = (typeof WIRE_ENDS)[number];

/** Where a search for a fix looks. */
export interface SearchScope {
  schematic: Schematic;
  network: Network;
  /** The pins of the diagnostic to fix. */
  focusPinIds: PinId[];
  /** The pins of all findings, since a cause can show in several places. */
  suspectPinIds: PinId[];
}

/** Returns the message params that name `pinId` as the wire end `role`. */
function describeWireEnd(netlist: Netlist, role: 'from' | 'to', pinId: PinId): MessageParams {
  const { pinName } = parsePinId(pinId);
  const { partType, pinKey } = describePartPin(netlist, pinId);
  let [kind, name] = ['leg', pinKey];
  if (partType === 'uno') [kind, name] = [IO_PIN_NAMES.includes(pinName) ? 'io' : 'marked', getPinMarking(pinName)];
  if (partType === 'breadboard') [kind, name] = [getRailPolarity(netlist, pinId) ?? 'hole', pinName];
  return { [role]: name, [`${role}Kind`]: kind, [`${role}Part`]: partType };
}

function describeWireEnds(netlist: Netlist, [fromPinId, toPinId]: PinId[]): MessageParams {
  const params = { ...describeWireEnd(netlist, 'from', fromPinId), ...describeWireEnd(netlist, 'to', toPinId) };
  return isRailHole(netlist, toPinId) && params.fromKind === params.toKind
    ? { ...params, toKind: 'otherRail' }
    : params;
}

function findWirePins(network: Network, firstPinId: PinId, secondPinId: PinId): PinId[] {
  const fromPinId = findAttachmentPin(network, firstPinId, secondPinId);
  return [fromPinId, findAttachmentPin(network, secondPinId, fromPinId)];
}

/** Joins the nets of two pins with a new wire. */
export function createConnectStep(firstPinId: PinId, secondPinId: PinId): FixStep {
  return (schematic) => {
    const [fromPinId, toPinId] = findWirePins(buildNetwork(schematic), firstPinId, secondPinId);
    return addWire(schematic, fromPinId, toPinId);
  };
}

function proposeMove({ netlist }: Network, wire: Wire, end: WireEnd, pinId: PinId, cost: number): FixProposal {
  const params = describeWireEnds(netlist, [wire[end], pinId]);
  return createProposal('moveWire', { cost, params, wireIds: [wire.id], pinIds: [pinId] }, (schematic) =>
    moveWireEnd(schematic, wire.id, end, pinId),
  );
}

/** Lists the board's ground and supply, and each battery's terminals. With a battery, VIN is a destination too. */
function listSupplyPins(network: Network): PinId[] {
  const batteryPinIds = network.branches.flatMap(({ element, fromPinId, toPinId }) =>
    element.kind === 'source' ? [fromPinId, toPinId] : [],
  );
  const supplyNames = network.branches.flatMap(({ element, fromPinId }) =>
    element.kind === 'load' ? getBoardSupplyName(network.netlist, fromPinId) : [],
  );
  const pinNames = ['GND1', ...new Set(['5V', ...supplyNames]), ...(batteryPinIds.length > 0 ? ['VIN'] : [])];
  return [...pinNames.map((pinName) => getBoardPinId(network, pinName)), ...batteryPinIds];
}

/** Keeps the first pin of each net. */
function listDistinctNets(network: Network, pinIds: PinId[]): PinId[] {
  const nodes = pinIds.map((pinId) => getNode(network, pinId));
  return pinIds.filter((_pinId, index) => nodes.indexOf(nodes[index]) === index);
}

/** Moves each wire end into or out of a net of the focus, by one pin or hole. */
function proposeAdjacentMoves({ schematic, network, focusPinIds }: SearchScope): FixProposal[] {
  const { netlist } = network;
  const focusNodes = focusPinIds.map((pinId) => getNode(network, pinId));
  const isOccupied = (pinId: PinId): boolean =>
    isHole(netlist, pinId) &&
    listJunctionLinks(netlist, pinId).some((link) => link.fromPin === pinId || link.toPin === pinId);
  return schematic.wires.flatMap((wire) =>
    WIRE_ENDS.flatMap((end) =>
      listNeighborPins(netlist, wire[end]).flatMap((neighbor) => {
        const nodes = [wire[end], neighbor].map((pinId) => getNode(network, pinId));
        if (nodes[0] === nodes[1] || !nodes.some((node) => focusNodes.includes(node))) return [];
        const [pinId = neighbor] = isOccupied(neighbor) ? listFreeHoles(netlist, neighbor, neighbor) : [];
        return proposeMove(network, wire, end, pinId, EditCost.Displacement);
      }),
    ),
  );
}

/** Lists the wires that end on one of `pinIds`, or in its breadboard strip. */
function listAttachedWires({ schematic, network: { netlist } }: SearchScope, pinIds: PinId[]): Wire[] {
  const wireIds = pinIds
    .flatMap((pinId) => [pinId, findLegHole(netlist, pinId) ?? []].flat())
    .flatMap((pinId) => listJunctionLinks(netlist, pinId).map(({ wireId }) => wireId));
  return schematic.wires.filter(({ id }) => wireIds.includes(id));
}

/** Removes each suspect wire, or moves its end at the board or a rail to a supply or to a suspect I/O pin. */
function proposeRewiring(scope: SearchScope): FixProposal[] {
  const { network, suspectPinIds } = scope;
  const { netlist } = network;
  const ioPinIds = network.ioPins.map(({ pinId }) => pinId).filter((pinId) => suspectPinIds.includes(pinId));
  const destinations = [...ioPinIds, ...listSupplyPins(network)];
  return listAttachedWires(scope, suspectPinIds).flatMap((wire) => {
    const pinIds = WIRE_ENDS.map((end) => wire[end]);
    const fields = { cost: EditCost.Rewiring, params: describeWireEnds(netlist, pinIds), wireIds: [wire.id], pinIds };
    const moves = WIRE_ENDS.flatMap((end, index) => {
      if (getPinComponent(netlist, wire[end]).type !== 'uno' && !isRailHole(netlist, wire[end])) return [];
      return destinations
        .filter((pinId) => getNode(network, pinId) !== getNode(network, wire[end]))
        .map((pinId) =>
          proposeMove(network, wire, end, findAttachmentPin(network, pinId, pinIds[1 - index]), EditCost.Rewiring),
        );
    });
    return [createProposal('removeWire', fields, (schematic) => removeWire(schematic, wire.id)), ...moves];
  });
}

/** Moves each wire from a marked part to a leg of it that has none, so that the current passes through the part. */
function proposeMovesToOpenLegs(scope: SearchScope): FixProposal[] {
  const { network, focusPinIds } = scope;
  const { netlist } = network;
  return [...new Set(focusPinIds)]
    .filter((pinId) => !isBoardType(getPinComponent(netlist, pinId).type) && !isLegWired(netlist, pinId))
    .flatMap((pinId) =>
      listAttachedWires(scope, listTerminalPins(getPinComponent(netlist, pinId))).flatMap((wire) =>
        WIRE_ENDS.map((end) =>
          proposeMove(network, wire, end, findAttachmentPin(network, pinId, wire[end]), EditCost.Rewiring),
        ),
      ),
    );
}

/** Joins each suspect net to each supply, and to each other suspect net. */
function proposeNewWires({ network, suspectPinIds }: SearchScope): FixProposal[] {
  const pinIds = listDistinctNets(network, [...listSupplyPins(network), ...suspectPinIds]);
  return pinIds.flatMap((firstPinId, index) =>
    pinIds.slice(index + 1).flatMap((secondPinId) => {
      const nodes = [firstPinId, secondPinId].map((pinId) => getNode(network, pinId));
      if (nodes.every(isSourceNode) && nodes.some((node) => findFixedVoltage(node) !== 0)) return [];
      const wirePinIds = findWirePins(network, firstPinId, secondPinId);
      const fields = {
        cost: isEnablePin(network.netlist, secondPinId) && isSourceNode(nodes[0]) ? EditCost.Remedy : EditCost.Rewiring,
        params: describeWireEnds(network.netlist, wirePinIds),
        pinIds: wirePinIds,
      };
      return createProposal('addWire', fields, (schematic) => addWire(schematic, wirePinIds[0], wirePinIds[1]));
    }),
  );
}

/** Exchanges the wires of two pins, and those of their strips. */
export function proposeSwap(scope: SearchScope, key: string, pinIds: PinId[], cost: number): FixProposal {
  const { netlist } = scope.network;
  const [first, second] = pinIds.map((pinId) => {
    const holePinId = findUnsharedHole(netlist, pinId);
    return [pinId, ...(holePinId ? listJoinedPins(netlist, holePinId) : [])];
  });
  const replacements = new Map<PinId, PinId>();
  first
    .slice(0, second.length)
    .forEach((pinId, index) => replacements.set(pinId, second[index]).set(second[index], pinId));
  const wireIds = scope.schematic.wires
    .filter((wire) => WIRE_ENDS.some((end) => replacements.has(wire[end])))
    .map(({ id }) => id);
  return createProposal(
    key,
    { cost, params: describeWireEnds(netlist, pinIds), pinIds, wireIds },
    createRewireStep(replacements),
  );
}

/** Keeps the edits that lead out of the ungrounded net, other than to another leg of a part that lacks the ground. */
function selectGroundingEdits(
  { schematic, network, focusPinIds }: SearchScope,
  proposals: FixProposal[],
): FixProposal[] {
  const focusNodes = new Set(focusPinIds.map((pinId) => getNode(network, pinId)));
  const returnNodes = new Set(findSinkRoutes(getNode(network, focusPinIds[0])).map(({ node }) => node));
  const canBeGround = (node: NetworkNode): boolean => canDrive('sink', node) || !focusNodes.has(node);
  const pinIdsByWire = new Map(schematic.wires.map(({ id, fromPin }) => [id, fromPin]));
  return proposals.filter(({ location: { pinIds, wireIds } }) => {
    const editedPinIds = [...pinIds, ...wireIds.flatMap((wireId) => pinIdsByWire.get(wireId) ?? [])];
    const nodes = editedPinIds.map((pinId) => getNode(network, pinId));
    return nodes.some((node) => returnNodes.has(node) && nodes.some((other) => other !== node && canBeGround(other)));
  });
}

/** Proposes the single edits of wires around the findings. A missing wire is never the cause of an excess current. */
export function proposeWireEdits(scope: SearchScope, diagnostic: Diagnostic): FixProposal[] {
  const proposals = [
    ...proposeAdjacentMoves(scope),
    ...(isExcessCurrent(diagnostic) ? proposeMovesToOpenLegs(scope) : proposeNewWires(scope)),
    ...proposeRewiring(scope),
  ];
  return isSharedGroundFault(diagnostic) ? selectGroundingEdits(scope, proposals) : proposals;
}
