import type { Diagnostic } from '../../diagnostics';
import { IO_PIN_NAMES, SUPPLY_VOLTAGE } from '../../parts';
import { MAX_PIN_CURRENT_MA } from '../../parts/uno';
import { listBranchPins, locatePins } from '../fault-path';
import { getPinComponent } from '../netlist';
import type { Branch, Network, NetworkNode } from '../network';
import type { Route } from '../routes';
import { parsePinId, type PinId } from '../schematic';
import { findFixedVoltage, findPowerRoutes, isDrivenOnlyByIoPin } from './conduction';
import { findBranchRoutes, findDrivePath, getPathResistanceOhms, listPathBranches } from './current-paths';
import { createPinWarning, getPinRole, isModule, isRectifier } from './part-queries';
import type { DrivePath } from './static-analysis';

/** The absolute maximum of an ATmega328P pin at a 5 V supply. */
const MAX_IO_PIN_VOLTAGE = 5.5;
const CHIP_PIN_NAMES = [...IO_PIN_NAMES, 'AREF', 'RESET'];
/** Typical of 5 V modules and of 74HC logic. */
const MAX_MODULE_VOLTAGE = 6;
/** Of a module for the 3.3 V pin. No pin has a lower rating. */
const MAX_LOW_SUPPLY_VOLTAGE = 3.6;

function listIoPinRoutes({ source, sink }: DrivePath): Route[] {
  return [source, sink].filter(({ node }) => isDrivenOnlyByIoPin(node));
}

function findPowerPath(highNode: NetworkNode, lowNode: NetworkNode): DrivePath | undefined {
  const { source, sink } = findPowerRoutes(highNode, lowNode);
  return source && sink && source.node !== sink.node ? { source, sink } : undefined;
}

/** Reports the first I/O pin that carries the current of `branch`. */
function checkPinLoad({ netlist }: Network, branch: Branch, path: DrivePath, key: string, currentMa = 0): Diagnostic[] {
  const ioPin = listIoPinRoutes(path).at(0)?.node.ioPins[0];
  if (!ioPin) return [];
  const legPinIds = listBranchPins([branch, ...listPathBranches(path)]);
  const params = { pin: IO_PIN_NAMES[ioPin.pinNumber], currentMa, limitMa: MAX_PIN_CURRENT_MA };
  const warning = createPinWarning(netlist, 'pin-overcurrent', `overcurrent.${key}`, legPinIds, params);
  const pinIds = [ioPin.pinId, ...legPinIds];
  return [{ ...warning, pinIds, wireIds: locatePins(netlist, pinIds).wireIds }];
}

function checkFlybackDiode(
  network: Network,
  winding: Branch,
  [highNode, lowNode]: NetworkNode[],
  path: DrivePath,
): Diagnostic[] {
  const { netlist } = network;
  const diodes = network.branches.filter((branch) => isRectifier(netlist, branch));
  const reversedDiode = diodes.find(({ fromNode, toNode }) => fromNode === highNode && toNode === lowNode);
  if (reversedDiode) {
    return [createPinWarning(netlist, 'part-reversed', 'reversed.flyback', listBranchPins([reversedDiode]))];
  }
  const isProtected = diodes.some(
    ({ fromNode, toNode }) =>
      (fromNode === lowNode && [highNode, path.source.node].includes(toNode)) ||
      (fromNode === path.sink.node && toNode === highNode && highNode !== path.source.node),
  );
  if (isProtected || !listPathBranches(path).some(({ element }) => element.kind === 'transistor')) return [];
  const pinIds = listBranchPins([winding]);
  return [
    createPinWarning(
      netlist,
      'flyback-missing',
      'noFlyback',
      highNode === winding.fromNode ? pinIds : pinIds.reverse(),
    ),
  ];
}

/** The first pin of a `flyback-missing` warning is the one on the supply side. */
function checkWinding(network: Network, winding: Branch): Diagnostic[] {
  const { fromNode, toNode } = winding;
  const [orientation] = [
    [fromNode, toNode],
    [toNode, fromNode],
  ]
    .flatMap((nodes) => {
      const path = findPowerPath(nodes[0], nodes[1]);
      return path ? { nodes, path } : [];
    })
    .sort((first, second) => getPathResistanceOhms(first.path) - getPathResistanceOhms(second.path));
  if (!orientation) return [];
  const currentMa = (1000 * SUPPLY_VOLTAGE) / winding.resistanceOhms;
  return [
    ...checkPinLoad(network, winding, orientation.path, 'motor', currentMa),
    ...checkFlybackDiode(network, winding, orientation.nodes, orientation.path),
  ];
}

function checkCurrent(network: Network, branch: Branch): Diagnostic[] {
  const { element, fromNode, toNode } = branch;
  if (element.kind === 'resistor' && element.isInductive) return checkWinding(network, branch);
  if (element.kind === 'load' && (element.workingCurrentMa ?? 0) > MAX_PIN_CURRENT_MA) {
    const path = findPowerPath(fromNode, toNode);
    return path ? checkPinLoad(network, branch, path, 'module', element.workingCurrentMa) : [];
  }
  if (element.kind !== 'diode' || getPinRole(network.netlist, branch.fromPinId) !== 'control') return [];
  const path = findDrivePath(findBranchRoutes(branch));
  return path && getPathResistanceOhms(path) === 0 ? checkPinLoad(network, branch, path, 'base') : [];
}

function isChipPin({ netlist }: Network, pinId: PinId): boolean {
  return getPinComponent(netlist, pinId).type === 'uno' && CHIP_PIN_NAMES.includes(parsePinId(pinId).pinName);
}

function getMaxVoltage(network: Network, node: NetworkNode, pinId: PinId): number {
  const { netlist } = network;
  if (isChipPin(network, pinId)) return MAX_IO_PIN_VOLTAGE;
  if (!isModule(getPinComponent(netlist, pinId)) || getPinRole(netlist, pinId) === 'contact') return Infinity;
  for (const { element, fromPinId } of node.branches) {
    if (element.kind === 'load' && fromPinId === pinId && element.maxVoltage) return element.maxVoltage;
  }
  return MAX_MODULE_VOLTAGE;
}

/** Reports the pins that `supplyNode` reaches through wires and switches alone, and whose rating it exceeds. */
function checkVoltage(network: Network, supplyNode: NetworkNode): Diagnostic[] {
  const { netlist } = network;
  const voltage = findFixedVoltage(supplyNode) ?? 0;
  if (voltage <= MAX_LOW_SUPPLY_VOLTAGE) return [];
  const batteryPinIds = supplyNode.branches.flatMap(({ element, fromPinId }) =>
    element.kind === 'source' ? fromPinId : [],
  );
  const switchedNodes = supplyNode.branches
    .flatMap(({ element, fromNode, toNode }) => (element.kind === 'switch' ? [fromNode, toNode] : []))
    .filter((node) => findFixedVoltage(node) === undefined);
  return [supplyNode, ...switchedNodes].flatMap((node) =>
    node.net.pinIds.flatMap((pinId): Diagnostic[] => {
      const maxVoltage = getMaxVoltage(network, node, pinId);
      if (voltage <= maxVoltage) return [];
      const isOnChip = isChipPin(network, pinId);
      const params = { voltage, maxVoltage, ...(isOnChip && { pin: parsePinId(pinId).pinName }) };
      const pinIds = [pinId, ...batteryPinIds];
      const warning = createPinWarning(
        netlist,
        'overvoltage',
        `overvoltage.${isOnChip ? 'ioPin' : maxVoltage > MAX_LOW_SUPPLY_VOLTAGE ? 'module' : 'lowVoltageModule'}`,
        pinIds,
        params,
      );
      return [{ ...warning, severity: 'error', wireIds: locatePins(netlist, pinIds).wireIds }];
    }),
  );
}

/** Reports wiring that would exceed the voltage or current rating of a pin or a transistor. */
export function checkRatings(network: Network): Diagnostic[] {
  return [
    ...network.nodes.flatMap((node) => checkVoltage(network, node)),
    ...network.branches.flatMap((branch) => checkCurrent(network, branch)),
  ];
}
