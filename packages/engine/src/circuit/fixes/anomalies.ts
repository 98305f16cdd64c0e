import { findFixedVoltage, isDrivenOnlyByIoPin } from '../checks/conduction';
import {
  getPinRole,
  getUsualConnection,
  isEnablePin,
  isLedArray,
  isModule,
  isOptionalPin,
  isVariableResistor,
  listWiredParts,
  OUTPUT_ROLES,
  SIGNAL_ROLES,
} from '../checks/part-queries';
import type { UsedPin } from '../checks/pin-usage';
import { getRailPolarity, isHole, isLegWired, listJunctionLinks } from '../checks/wiring-queries';
import { listBranchPins } from '../fault-path';
import { getJunctionId, getPinComponent, listJoinedPins, listTerminalPins } from '../netlist';
import { getNode, getOppositeNode, type Branch, type Network, type NetworkNode } from '../network';
import { parsePinId, type PinId } from '../schematic';

/**
 * The pins of wiring that can work, and so gets no diagnostic, but that is more often a trace of a mistake than a
 * choice. Anomalies decide between edits that remove the same diagnostics.
 */
export type Anomaly = PinId[];

const RARELY_WIRED_PIN_NAMES = ['AREF', 'RESET', 'IOREF'];

/** Finds wires that lead nowhere, that duplicate a connection, or that end on a board pin which few circuits use. */
function listWireAnomalies({ netlist }: Network, node: NetworkNode): Anomaly[] {
  const { links, junctionIds } = node.net;
  const isOnBattery = node.branches.some(({ element, fromNode }) => element.kind === 'source' && fromNode === node);
  const endPinIds = links.flatMap(({ wireId, fromPin, toPin }) => (wireId === undefined ? [] : [fromPin, toPin]));
  const isAnomalous = (pinId: PinId): boolean => {
    const { pinName } = parsePinId(pinId);
    if (pinName === '3V3') {
      return !node.net.pinIds.some((peer) => getUsualConnection(netlist, peer)?.to === 'lowSupply');
    }
    if (!isHole(netlist, pinId)) return pinName === 'VIN' ? !isOnBattery : RARELY_WIRED_PIN_NAMES.includes(pinName);
    const isPoweredRail = getRailPolarity(netlist, pinId) !== undefined && findFixedVoltage(node) !== undefined;
    return !isPoweredRail && listJunctionLinks(netlist, pinId).length === 1;
  };
  const cycleCount = links.length - junctionIds.length + 1;
  return [...endPinIds.filter(isAnomalous).map((pinId) => [pinId]), ...Array.from({ length: cycleCount }, () => [])];
}

/** Finds rails and pins that are not on the kind of net which their marking or role suggests. */
function listNetAnomalies({ netlist }: Network, node: NetworkNode): Anomaly[] {
  const voltage = findFixedVoltage(node);
  const polarity = voltage === undefined ? undefined : voltage > 0 ? 'positive' : 'negative';
  const railPinIds = node.net.junctionIds.filter((pinId) => (getRailPolarity(netlist, pinId) ?? polarity) !== polarity);
  const legPinIds = node.net.pinIds.filter(
    (pinId) => getPinComponent(netlist, pinId).type !== 'uno' && getJunctionId(netlist, pinId) === pinId,
  );
  const isAnomalous = (pinId: PinId): boolean => {
    const role = getPinRole(netlist, pinId);
    const part = getPinComponent(netlist, pinId);
    if (role === 'supply' || role === 'ground') return polarity !== (role === 'supply' ? 'positive' : 'negative');
    const usualPin = getUsualConnection(netlist, pinId)?.to;
    if (polarity && isLedArray(part) && !isOptionalPin(netlist, pinId)) {
      return usualPin !== (polarity === 'positive' ? 'supply' : 'ground');
    }
    const isChannelPin = node.branches.some(
      (branch) => branch.element.kind === 'transistor' && listBranchPins([branch]).includes(pinId),
    );
    if (isChannelPin && isDrivenOnlyByIoPin(node)) return true;
    if (role === 'positive') return polarity === 'negative';
    if (role === 'negative') return polarity === 'positive' && usualPin === 'ground';
    if (!SIGNAL_ROLES.includes(role)) return false;
    if (polarity && isEnablePin(netlist, pinId)) return false;
    if (usualPin === 'supply' || usualPin === 'ground') return isDrivenOnlyByIoPin(node);
    const hasConflict = legPinIds.some(
      (other) =>
        other !== pinId &&
        (getPinComponent(netlist, other) === part ||
          (OUTPUT_ROLES.includes(role) && [...OUTPUT_ROLES, 'contact'].includes(getPinRole(netlist, other)))),
    );
    const isUnmeasured =
      role === 'analogOutput' && node.ioPins.some((ioPin) => !parsePinId(ioPin.pinId).pinName.startsWith('A'));
    return hasConflict || isUnmeasured || polarity !== undefined;
  };
  const hasTiedIoPin = node.ioPins.length > (polarity ? 0 : 1);
  const pinIds = [
    ...railPinIds,
    ...legPinIds.filter(isAnomalous),
    ...(hasTiedIoPin ? node.ioPins : []).map(({ pinId }) => pinId),
  ];
  return pinIds.map((pinId) => [pinId]);
}

function isPinAnomalous({ isUsed, isWired, isNamed, isOutput, isRead, peers }: UsedPin): boolean {
  if (isUsed !== isWired) return isUsed || !isNamed;

  return isOutput !== isRead && peers.some(({ direction }) => direction === (isOutput ? 'input' : 'output'));
}

/** A potentiometer needs its third leg only to divide a voltage for an I/O pin. */
function isRheostatEnd(node: NetworkNode): boolean {
  return node.branches.some(
    (branch) => isVariableResistor(branch) && getOppositeNode(branch, node).ioPins.length === 0,
  );
}

/** A switch seldom joins two supplies, and a capacitor usually has a leg on one. */
function isBranchAnomalous({ element, fromNode, toNode }: Branch): boolean {
  const isFixed = (node: NetworkNode): boolean => findFixedVoltage(node) !== undefined;
  if (element.kind === 'switch') return isFixed(fromNode) && isFixed(toNode);
  return element.kind === 'capacitor' && !isFixed(fromNode) && !isFixed(toNode);
}

export function listAnomalies(network: Network, pins: UsedPin[]): Anomaly[] {
  // An open signal pin has a diagnostic, and tying it to a supply must count as one more anomaly.
  const openPinIds = listWiredParts(network.netlist)
    .flatMap(listTerminalPins)
    .filter(
      (pinId) =>
        !SIGNAL_ROLES.includes(getPinRole(network.netlist, pinId)) ||
        !isModule(getPinComponent(network.netlist, pinId)),
    )
    .filter((pinId) => !isOptionalPin(network.netlist, pinId) && getJunctionId(network.netlist, pinId) === pinId)
    .filter(
      (pinId) => !listJoinedPins(network.netlist, pinId).some((legPinId) => isLegWired(network.netlist, legPinId)),
    );
  return [
    ...openPinIds.filter((pinId) => !isRheostatEnd(getNode(network, pinId))).map((pinId) => [pinId]),
    ...pins.filter(isPinAnomalous).map(({ pinId }) => [pinId]),
    ...network.nodes
      .filter(({ net }) => net.links.length > 0)
      .flatMap((node) => [...listWireAnomalies(network, node), ...listNetAnomalies(network, node)]),
    ...network.branches.filter(isBranchAnomalous).map(({ fromPinId, toPinId }) => [fromPinId, toPinId]),
  ];
}
