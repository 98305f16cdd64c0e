import type { Diagnostic } from '../../diagnostics';
import { getComponentDefinition, type EnablePin } from '../../parts';
import { getPinComponent } from '../netlist';
import { getNode, getOppositeNode, isSourceNode, type Network, type NetworkNode } from '../network';
import { createPinId, type Component, type PinId } from '../schematic';
import { findFixedVoltage } from './conduction';
import { createOpenDiagnostic, explainDeadEnd } from './open-causes';
import {
  createPinWarning,
  getBoardPinId,
  getPinRole,
  isFixedResistor,
  isModule,
  isOptionalPin,
  listPinsWithRole,
  listWiredParts,
  OUTPUT_ROLES,
  SIGNAL_ROLES,
} from './part-queries';
import { isLegWired } from './wiring-queries';

/** Lists a module's pins besides its supply and contacts, or a transistor's base or gate. */
export function listSignalPins({ netlist }: Network, part: Component): PinId[] {
  return listPinsWithRole(netlist, part, isModule(part) ? SIGNAL_ROLES : ['control']);
}

/** Whether the net of a signal pin has a counterpart for it. Inputs alone cannot drive each other. */
function isSignalConnected(network: Network, pinId: PinId): boolean {
  const { netlist } = network;
  const needsDriver = (candidate: PinId): boolean => {
    const role = getPinRole(netlist, candidate);
    return SIGNAL_ROLES.includes(role) && !OUTPUT_ROLES.includes(role);
  };
  const node = getNode(network, pinId);
  const referencePinId = getBoardPinId(network, 'AREF');
  const peerPinIds = node.net.pinIds.filter(
    (peer) => peer !== referencePinId && getPinComponent(netlist, peer) !== getPinComponent(netlist, pinId),
  );
  // Two optional inputs of a module can share the pull-up that one of them has.
  const optionalPinIds = node.net.pinIds.filter((peer) => !peerPinIds.includes(peer) && isOptionalPin(netlist, peer));
  const sharesPullUp =
    optionalPinIds.length > 1 &&
    node.branches.some(({ element, toPinId }) => element.kind === 'resistor' && optionalPinIds.includes(toPinId));
  return isSourceNode(node) || sharesPullUp || peerPinIds.some((peer) => !needsDriver(pinId) || !needsDriver(peer));
}

/** Lists the enable pins that the part needs, given the outputs that are wired. */
export function listEnablePins({ netlist }: Network, part: Component): (EnablePin & { pinId: PinId })[] {
  return Object.entries(getComponentDefinition(part).enablePins)
    .map(([pinName, enablePin]) => ({ ...enablePin, pinId: createPinId(part.id, pinName) }))
    .filter(
      ({ outputPins }) => outputPins?.some((pinName) => isLegWired(netlist, createPinId(part.id, pinName))) ?? true,
    );
}

/** Returns the voltage of the supply that `node` is on, or that its only branch is a resistor to. */
function findTiedVoltage(node: NetworkNode): number | undefined {
  const [branch] = node.branches;
  const isPulled = node.branches.length === 1 && isFixedResistor(branch) && !isSourceNode(node);
  return findFixedVoltage(isPulled ? getOppositeNode(branch, node) : node);
}

function checkEnablePins(network: Network, part: Component): Diagnostic[] {
  const { netlist } = network;
  return listEnablePins(network, part).flatMap(({ pinId, level, cause }) => {
    const voltage = findTiedVoltage(getNode(network, pinId));
    const isOpen = !isSignalConnected(network, pinId) && !isOptionalPin(netlist, pinId);
    if (!isOpen && (voltage === undefined || Number(voltage > 0) === level)) return [];
    const code = isOpen ? 'open-circuit' : 'part-disabled';
    return createPinWarning(netlist, code, `enable.${cause}`, [pinId], { state: isOpen ? 'open' : `tied${1 - level}` });
  });
}

function checkOpenSignals(network: Network, part: Component): Diagnostic[] {
  const { netlist } = network;
  const enablePinIds = listEnablePins(network, part).map(({ pinId }) => pinId);
  const pinIds = listSignalPins(network, part).filter((pinId) => !enablePinIds.includes(pinId));
  const openPinIds = pinIds.filter((pinId) => !isSignalConnected(network, pinId));
  const isInUse = [...pinIds, ...listPinsWithRole(netlist, part, ['contact'])].some((pinId) =>
    isLegWired(netlist, pinId),
  );
  return openPinIds
    .filter((pinId) => !isInUse || !isOptionalPin(netlist, pinId) || isLegWired(netlist, pinId))
    .map((pinId): Diagnostic => {
      if (openPinIds.length === 1 && getPinRole(netlist, pinId).startsWith('serial') && !isLegWired(netlist, pinId)) {
        return { ...createPinWarning(netlist, 'open-circuit', 'open.oneWay', [pinId]), severity: 'info' };
      }
      const key = isLegWired(netlist, pinId) ? 'open.signal' : 'open.signalUnwired';
      const cause = explainDeadEnd(network, pinId)[0] ?? { key, legPinId: pinId, pinIds: [pinId] };
      return createOpenDiagnostic(network, 'open-circuit', cause, [pinId]);
    });
}

/** With neither line on the board's I2C pins, a sketch may implement the protocol itself. */
function checkI2cPins(network: Network, part: Component): Diagnostic[] {
  const pinIds = (['i2cData', 'i2cClock'] as const).flatMap((role) => listPinsWithRole(network.netlist, part, [role]));
  if (pinIds.length === 0 || !pinIds.every((pinId) => isSignalConnected(network, pinId))) return [];
  const boardPinIds = ['A4', 'A5'].map((pinName) => getBoardPinId(network, pinName));
  const [dataNode, clockNode, sdaNode, sclNode] = [...pinIds, ...boardPinIds].map((pinId) => getNode(network, pinId));
  const isCorrect = dataNode === sdaNode && clockNode === sclNode && dataNode !== clockNode;
  if (isCorrect || ![dataNode, clockNode].some((node) => node === sdaNode || node === sclNode)) return [];
  const cause = dataNode === sclNode && clockNode === sdaNode && dataNode !== clockNode ? 'swapped' : 'otherPins';
  return [createPinWarning(network.netlist, 'i2c-wiring', `i2c.${cause}`, [...pinIds, ...boardPinIds])];
}

/** Reports signal pins that lead nowhere, that disable their part, or that are on the wrong line of a bus. */
export function checkSignals(network: Network): Diagnostic[] {
  return listWiredParts(network.netlist).flatMap((part) =>
    [checkOpenSignals, checkEnablePins, checkI2cPins].flatMap((checkPart) => checkPart(network, part)),
  );
}
