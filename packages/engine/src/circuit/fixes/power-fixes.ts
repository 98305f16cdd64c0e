import type { Diagnostic } from '../../diagnostics';
import { findOpenEnd } from '../checks/potentiometer-checks';
import { findRail, isRailHole } from '../checks/wiring-queries';
import { addWire } from '../edits';
import { findLegHole } from '../netlist';
import { buildNetwork, getNode, isSourceNode, type Network } from '../network';
import { getRailSupplyPinName } from '../../parts/breadboard';
import { findRoutes } from '../routes';
import {
  createPinId,
  findWiresAtPin,
  MAX_WIRES_PER_PIN,
  parsePinId,
  type Component,
  type PinId,
  type Schematic,
} from '../schematic';
import { createProposal, createSwapStep, type FixProposal, type FixStep } from './fix-steps';
import { listFreeHoles, sortPinsByDistance } from './free-holes';

const SUPPLY_PIN_NAMES = { vcc: '5V', gnd: 'GND1' };
/** These carry 5 V here, but are not meant to power parts on a real board. */
const UNSUITABLE_PIN_NAMES = ['VIN', 'IOREF'];

/** Returns where a new wire should join the net of `pinId`: its rail, else its strip, else the pin itself. */
function findAttachmentPin(network: Network, pinId: PinId, targetPinId: PinId): PinId {
  const { netlist } = network;
  const holePinId = findRail(netlist, getNode(network, pinId).net) ?? findLegHole(netlist, pinId);
  return (holePinId && listFreeHoles(netlist, holePinId, targetPinId)[0]) ?? pinId;
}

/** Wires `pinId` to a supply: through a rail that carries it, else a board pin, else another part's leg. */
function createSupplyStep(pinId: PinId, supplyPinName: string): FixStep {
  return (schematic) => {
    const network = buildNetwork(schematic);
    const { netlist } = network;
    const boardId = parsePinId(network.ioPins[0].pinId).componentId;
    const supplyPinId = createPinId(boardId, supplyPinName);
    const { junctionIds, pinIds } = getNode(network, supplyPinId).net;
    const railPinIds = junctionIds
      .filter((junctionId) => isRailHole(netlist, junctionId))
      .flatMap((junctionId) => listFreeHoles(netlist, junctionId, pinId).slice(0, 1));
    const usablePinIds = pinIds.filter(
      (candidate) =>
        !UNSUITABLE_PIN_NAMES.includes(parsePinId(candidate).pinName) &&
        findWiresAtPin(schematic, candidate).length < MAX_WIRES_PER_PIN,
    );
    const boardPinIds = usablePinIds.filter((candidate) => parsePinId(candidate).componentId === boardId);
    const unusedPinIds = boardPinIds.filter((candidate) => findWiresAtPin(schematic, candidate).length === 0);
    const [sourcePinId = supplyPinId] = [railPinIds, unusedPinIds, boardPinIds, usablePinIds].flatMap((candidates) =>
      sortPinsByDistance(netlist, candidates, pinId),
    );
    return addWire(schematic, sourcePinId, findAttachmentPin(network, pinId, sourcePinId));
  };
}

export function proposePower(schematic: Schematic, part: Component, diagnostic: Diagnostic): FixProposal[] {
  if (diagnostic.messageKey === 'circuit:unpowered.swapped') {
    return [createProposal('swapPower', [createSwapStep([createPinId(part.id, 'vcc'), createPinId(part.id, 'gnd')])])];
  }
  const network = buildNetwork(schematic);
  const steps = Object.entries(SUPPLY_PIN_NAMES).flatMap(([pinName, supplyPinName]) => {
    const pinId = createPinId(part.id, pinName);
    const routes = findRoutes(
      getNode(network, pinId),
      ({ element }) => element.kind === 'resistor' || element.kind === 'switch',
    );
    return routes.some((route) => isSourceNode(route.node)) ? [] : createSupplyStep(pinId, supplyPinName);
  });
  return steps.length > 0 ? [createProposal('connectPower', steps)] : [];
}

/** Wires a rail to the supply that its marking stands for. */
export function proposeRailPower(railPinId: PinId): FixProposal[] {
  return [
    createProposal('connectPower', [createSupplyStep(railPinId, getRailSupplyPinName(parsePinId(railPinId).pinName))]),
  ];
}

export function proposeDividerSupply(schematic: Schematic, potentiometer: Component): FixProposal[] {
  const openEnd = findOpenEnd(buildNetwork(schematic), potentiometer);
  return openEnd ? [createProposal('addMissingWire', [createSupplyStep(openEnd.pinId, openEnd.supplyPinName)])] : [];
}
