import type { Diagnostic, MessageParams } from '../../diagnostics';
import { listBranchPins } from '../fault-path';
import { getJunctionId, getPinComponent, listTerminalPins } from '../netlist';
import { getNode, isSourceNode, type IoPin, type Network, type NetworkNode } from '../network';
import { createPinId, type Component, type PinId } from '../schematic';
import { findFixedVoltage, hasPartOutput } from './conduction';
import {
  createPinWarning,
  describePartPin,
  getPinRole,
  isEnablePin,
  isFixedResistor,
  isLed,
  isLedArray,
  isOptionalPin,
  listPinRow,
  listPinsWithRole,
  listWiredParts,
  MAX_SMALL_PART_PIN_COUNT,
} from './part-queries';
import { listNodePeers } from './pin-usage';
import { hasPeer, listJunctionLinks, listNeighborPins } from './wiring-queries';

type PinCheck = (network: Network, part: Component, pinId: PinId) => Diagnostic | undefined;

/** The message can name the first two of `pinIds`. */
function createNote({ netlist }: Network, key: string, pinIds: PinId[]): Diagnostic {
  const params: MessageParams = pinIds.length > 1 ? { otherPinKey: describePartPin(netlist, pinIds[1]).pinKey } : {};
  const warning = createPinWarning(netlist, 'pin-not-connected', `unused.${key}`, pinIds, params);
  const wireIds = pinIds.flatMap((pinId) => listJunctionLinks(netlist, pinId)).flatMap(({ wireId }) => wireId ?? []);
  return { ...warning, severity: 'info', wireIds: [...new Set(wireIds)] };
}

/** Lists the other components in the net of `pinId`. */
function listPeers(network: Network, pinId: PinId): Component[] {
  const { netlist } = network;
  const components = new Set(getNode(network, pinId).net.pinIds.map((peer) => getPinComponent(netlist, peer)));
  components.delete(getPinComponent(netlist, pinId));
  return [...components];
}

/** Notes an open pin whose neighbour has two I/O pins, or a surplus part of the type that its row has one each of. */
const checkRowGap: PinCheck = (network, _part, pinId) => {
  if (hasPeer(network.netlist, pinId)) return undefined;
  const sharedPinId = listNeighborPins(network.netlist, pinId).find((neighbor) => {
    if (getNode(network, neighbor).ioPins.length > 1) return true;
    const peers = listPeers(network, neighbor);
    if (peers.length < 2 || findFixedVoltage(getNode(network, neighbor)) !== undefined) return false;
    const rowPeers = listPinRow(network.netlist, pinId)
      .filter((other) => other !== neighbor)
      .map((other) => listPeers(network, other));
    return (
      rowPeers.every(({ length }) => length < 2) &&
      rowPeers.flat().some(({ type }) => peers.some((peer) => peer.type === type))
    );
  });
  return sharedPinId === undefined ? undefined : createNote(network, 'sharedPin', [sharedPinId, pinId]);
};

/** Notes two contacts, or two pins of different roles, that are wired together on a part with many pins. */
const checkJoinedPins: PinCheck = (network, part, pinId) => {
  const { netlist } = network;
  const node = getNode(network, pinId);
  if (listTerminalPins(part).length <= MAX_SMALL_PART_PIN_COUNT) return undefined;
  if (node.net.links.length === 0 || findFixedVoltage(node) !== undefined) return undefined;
  const isSignal = (candidate: PinId): boolean => !['supply', 'ground'].includes(getPinRole(netlist, candidate));
  const ownPinIds = node.net.pinIds.filter((other) => getPinComponent(netlist, other) === part);
  const role = getPinRole(netlist, pinId);
  const otherPinId = ownPinIds.find((other) =>
    role === 'contact'
      ? getJunctionId(netlist, other) !== getJunctionId(netlist, pinId)
      : getPinRole(netlist, other) !== role,
  );
  return otherPinId && ownPinIds.every(isSignal) ? createNote(network, 'joinedPins', [pinId, otherPinId]) : undefined;
};

/** Notes two analog outputs of a part that are wired together. */
const checkJoinedOutputs: PinCheck = (network, part, pinId) => {
  const outputPinIds = listPinsWithRole(network.netlist, part, ['analogOutput']).filter(
    (outputPinId) => getNode(network, outputPinId) === getNode(network, pinId),
  );
  return outputPinIds.length > 1 ? createNote(network, 'joinedPins', outputPinIds) : undefined;
};

/** Whether `pinId` is the input or the output of a driver's channel whose other end is wired. */
function isChannelInUse(network: Network, part: Component, pinId: PinId): boolean {
  return network.branches.some(({ component, element, toPinId }) => {
    if (component !== part || element.kind !== 'output') return false;
    const inputPinIds = (element.sensePins ?? []).map((pinName) => createPinId(part.id, pinName));
    const pinIds = [toPinId, ...inputPinIds.filter((inputPinId) => !isEnablePin(network.netlist, inputPinId))];
    return pinIds.includes(pinId) && pinIds.some((other) => hasPeer(network.netlist, other));
  });
}

/** Notes an open pin of a part with several LEDs, switches or channels. */
const checkOpenPin: PinCheck = (network, part, pinId) => {
  const { netlist } = network;
  if (hasPeer(network.netlist, pinId)) return undefined;
  const isNeeded = isOptionalPin(netlist, pinId)
    ? isChannelInUse(network, part, pinId)
    : isLedArray(part) || getPinRole(netlist, pinId) === 'contact';
  return isNeeded ? createNote(network, 'openPin', [pinId]) : undefined;
};

/** Notes a data or clock input that is on a supply. */
const checkTiedPin: PinCheck = (network, part, pinId) => {
  const { netlist } = network;
  if (getPinRole(netlist, pinId) !== 'digitalInput' || findFixedVoltage(getNode(network, pinId)) === undefined) {
    return undefined;
  }
  const isUsual =
    isOptionalPin(netlist, pinId) ||
    isEnablePin(netlist, pinId) ||
    listPinsWithRole(netlist, part, ['digitalInput']).length === 1;
  return isUsual ? undefined : createNote(network, 'tiedPin', [pinId]);
};

/** Notes two inputs or outputs of one part that each have a wire to the same I/O pin. Enable pins may share one. */
function checkSharedIoPin(network: Network, { pinId, node }: IoPin): Diagnostic[] {
  const { netlist } = network;
  if (listJunctionLinks(netlist, pinId).length < 2) return [];
  const peers = listNodePeers(netlist, node).filter(({ direction }) => direction !== undefined);
  return peers.flatMap((peer) => {
    const otherPeer = peers.find(
      (other) =>
        other.component === peer.component &&
        other.direction === peer.direction &&
        getJunctionId(netlist, other.pinId) !== getJunctionId(netlist, peer.pinId),
    );
    return otherPeer && !isEnablePin(netlist, peer.pinId)
      ? createNote(network, 'joinedPins', [peer.pinId, otherPeer.pinId, pinId])
      : [];
  });
}

/** Notes a resistor to a supply that is the only part on an I/O pin or an output, in a circuit with other parts. */
function checkIsolatedResistor(network: Network, node: NetworkNode): Diagnostic[] {
  const [resistor, ...otherBranches] = node.branches.filter(({ element }) => element.kind !== 'output');
  if (!resistor || otherBranches.length > 0 || !isFixedResistor(resistor)) return [];
  const pinIds = listBranchPins([resistor]);
  const [legPinId, farPinId] = resistor.fromNode === node ? pinIds : pinIds.reverse();
  const isIsolated =
    node.ioPins.length + Number(hasPartOutput(node)) === 1 &&
    listPeers(network, legPinId).length === 1 &&
    findFixedVoltage(getNode(network, farPinId)) !== undefined;
  if (!isIsolated || network.branches.every(isFixedResistor)) return [];
  return [createNote(network, 'loneResistor', [...new Set([legPinId, farPinId, ...node.net.pinIds])])];
}

/** Notes an LED that returns through a grounded LED which has a feed resistor of its own. */
function checkStackedLed(network: Network, node: NetworkNode): Diagnostic[] {
  if (isSourceNode(node) || !node.branches.some(isFixedResistor)) return [];
  const leds = node.branches.filter(isLed);
  const upperLed = leds.find(({ toNode }) => toNode === node);
  const lowerLed = leds.find(({ toNode }) => findFixedVoltage(toNode) === 0);
  if (!upperLed || !lowerLed || upperLed.component === lowerLed.component) return [];
  return [createNote(network, 'stackedLed', [upperLed.toPinId, lowerLed.fromPinId])];
}

/** Notes wiring that works, but that looks as if a wire is missing or one pin off. Each part gets at most one note. */
export function checkUnusedPins(network: Network): Diagnostic[] {
  const ioPinNotes = network.ioPins.flatMap((ioPin) => checkSharedIoPin(network, ioPin));
  return [
    ...listWiredParts(network.netlist).flatMap((part) =>
      [checkRowGap, checkJoinedPins, checkJoinedOutputs, checkOpenPin, checkTiedPin]
        .flatMap((checkPin) => listTerminalPins(part).flatMap((pinId) => checkPin(network, part, pinId) ?? []))
        .concat(ioPinNotes.filter(({ componentIds }) => componentIds?.includes(part.id)))
        .slice(0, 1),
    ),
    ...network.nodes.flatMap((node) => [...checkIsolatedResistor(network, node), ...checkStackedLed(network, node)]),
  ];
}
