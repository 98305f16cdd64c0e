import type { Diagnostic } from '../../diagnostics';
import { createNoResistorDiagnostic, describeBranch } from '../fault-diagnostics';
import { listBranchPins } from '../fault-path';
import type { Netlist } from '../netlist';
import { getNode, isSupplyNode, type Branch, type Network } from '../network';
import { listRouteBranches } from '../routes';
import { canDrive, findFixedVoltage, findPowerRoutes, isDrivenOnlyByIoPin } from './conduction';
import {
  createCurrentPath,
  findBranchRoutes,
  findDrivePath,
  getPathResistanceOhms,
  getPathVoltage,
  listConductingPaths,
  listPathBranches,
  sumForwardVoltages,
} from './current-paths';
import { checkMisplacedFeed, checkMisplacedReturn } from './misplaced-wire-checks';
import { createPinWarning, findCommonEnd, getPinRole, isConsumer, isLed, isLedArray } from './part-queries';
import type { DrivePath } from './static-analysis';
import { listNetWireIds } from './wiring-queries';

/** Smaller capacitors are ceramic, and have no polarity. */
const MIN_ELECTROLYTIC_MICROFARADS = 1;

function isPolarized(netlist: Netlist, { element, fromPinId, toPinId }: Branch): boolean {
  if (element.kind === 'capacitor' && element.capacitanceMicrofarads < MIN_ELECTROLYTIC_MICROFARADS) return false;
  return (
    element.kind !== 'source' &&
    getPinRole(netlist, fromPinId) === 'positive' &&
    getPinRole(netlist, toPinId) === 'negative'
  );
}

export function createReversedDiagnostic(netlist: Netlist, branch: Branch): Diagnostic {
  const pinIds = listBranchPins([branch]);
  const common = findCommonEnd(branch);
  if (common) {
    return createPinWarning(netlist, 'led-reversed', 'wrongCommon', [pinIds[common === 'anode' ? 0 : 1]], { common });
  }
  const key = `reversed.${isLedArray(branch.component) ? 'ledArray' : branch.element.kind}`;
  return createPinWarning(
    netlist,
    isLed(branch) ? 'led-reversed' : 'part-reversed',
    key,
    pinIds,
    describeBranch(branch),
  );
}

/** Returns undefined unless an I/O pin drives the common pin of `segment`, since a transistor would invert the level. */
export function explainInvertedScan(network: Network, segment: Branch): Diagnostic | undefined {
  const [common, pinId] =
    findCommonEnd(segment) === 'anode' ? ['anode', segment.fromPinId] : ['cathode', segment.toPinId];
  if (!isDrivenOnlyByIoPin(getNode(network, pinId))) return undefined;
  return createPinWarning(network.netlist, 'led-reversed', 'invertedScan', [pinId], { common });
}

/** Whether `path`, on which the reversed `branch` would conduct, shows that the part is meant to be turned around. */
function isIntendedPath(branch: Branch, path: DrivePath): boolean {
  const fixedRoutes = [path.source, path.sink].filter(({ node }) => findFixedVoltage(node) !== undefined);
  const branches = listPathBranches(path);
  // A buzzer that a pin drives sounds either way round with a tone.
  if (branch.element.kind === 'resistor') return fixedRoutes.length === 2;
  // A diode that feeds nothing is there to block.
  if (branch.element.kind === 'diode' && ![branch, ...branches].some(({ component }) => isConsumer(component))) {
    return false;
  }
  // A path between two outputs, or through another part's supply, remains when a shared supply wire is missing.
  return fixedRoutes.length > 0 && !(isLed(branch) && branches.some(({ element }) => element.kind === 'load'));
}

function checkReversal(network: Network, branch: Branch, blockedBranches: Branch[]): Diagnostic | undefined {
  const routes = findBranchRoutes(branch, { isReversed: true, bidirectionalBranches: blockedBranches });
  const path = listConductingPaths(branch, routes).find((candidate) => isIntendedPath(branch, candidate));
  if (!path) return undefined;
  const drivePath = isLed(branch) && findDrivePath(routes);
  if (drivePath && getPathResistanceOhms(drivePath) === 0) {
    return createNoResistorDiagnostic(network.netlist, createCurrentPath(branch, drivePath), true);
  }
  return explainReversePath(network, branch, path);
}

/** Explains a steady current that flows backwards through `branch` during a run, unless it is between two outputs. */
export function explainReverseCurrent(network: Network, branch: Branch): Diagnostic | undefined {
  const { source, sink } = findPowerRoutes(branch.toNode, branch.fromNode);
  if (!source || !sink || [source, sink].every(({ node }) => findFixedVoltage(node) === undefined)) return undefined;
  return explainReversePath(network, branch, { source, sink });
}

/** Decides whether the part or a wire is at fault, given the `path` on which the reversed `branch` would conduct. */
function explainReversePath(network: Network, branch: Branch, path: DrivePath): Diagnostic {
  const battery = path.source.node.branches.find(({ element }) => element.kind === 'source');
  // With no ground to refer to, either of the two can be the reversed one.
  if (battery && !isSupplyNode(path.source.node) && !findCommonEnd(branch)) {
    const code = isLed(branch) ? 'led-reversed' : 'part-reversed';
    return createPinWarning(network.netlist, code, 'reversed.againstBattery', listBranchPins([branch, battery]));
  }
  return (
    checkMisplacedReturn(network, branch, path) ??
    checkMisplacedFeed(network, branch, path) ??
    createReversedDiagnostic(network.netlist, branch)
  );
}

/** Explains an LED or transistor that cannot conduct even with the `reversedBranches` turned around. */
function explainBlockedBranch(
  { netlist }: Network,
  branch: Branch,
  reversedBranches: Branch[],
): Diagnostic | undefined {
  const routes = findBranchRoutes(branch, { bidirectionalBranches: reversedBranches });
  if (listConductingPaths(branch, routes).length > 0) return undefined;
  const [source, sink] = (['source', 'sink'] as const).map((side) =>
    routes[side].find(({ node }) => canDrive(side, node)),
  );
  if (source && sink) {
    const supplyVoltage = getPathVoltage({ source, sink });
    if (!isLed(branch) || source.node === sink.node || listRouteBranches(source).some(isLed)) return undefined;
    const chain = [branch, ...listPathBranches({ source, sink })];
    const params = { count: chain.filter(isLed).length, requiredVoltage: sumForwardVoltages(chain), supplyVoltage };
    const pinIds = listBranchPins(chain.filter(isLed));
    return { ...createPinWarning(netlist, 'led-undervoltage', 'undervoltage', pinIds, params), severity: 'info' };
  }
  // An unused LED of an array has only its common pin wired.
  if ((!source && !sink) || findCommonEnd(branch) === (source ? 'anode' : 'cathode')) return undefined;
  const isOnSupply = [source, sink].some((route) => route && findFixedVoltage(route.node) !== undefined);
  if (isLedArray(branch.component) && !findCommonEnd(branch) && isOnSupply) return undefined;
  const [key, pinId] = source ? ['open.noReturn', branch.toPinId] : ['open.noFeed', branch.fromPinId];
  return { ...createPinWarning(netlist, 'open-circuit', key, [pinId]), wireIds: listNetWireIds(netlist, pinId) };
}

/** Explains each polarised part that no state of the pins and switches drives forward. */
export function checkPolarity(network: Network): Diagnostic[] {
  // A module passes current with its supply reversed, and a capacitor passes it while it charges.
  const leakyBranches = network.branches.filter(({ element }) => ['load', 'capacitor'].includes(element.kind));
  const blockedBranches = network.branches.filter(
    (branch) =>
      branch.fromNode !== branch.toNode &&
      isPolarized(network.netlist, branch) &&
      listConductingPaths(branch, findBranchRoutes(branch, { bidirectionalBranches: leakyBranches })).length === 0,
  );
  const reversals = blockedBranches.map((branch) => checkReversal(network, branch, blockedBranches));
  const reversedBranches = blockedBranches.filter((_branch, index) => reversals[index]);
  return blockedBranches.flatMap(
    (branch, index) =>
      reversals[index] ??
      (['led', 'transistor'].includes(branch.element.kind)
        ? explainBlockedBranch(network, branch, reversedBranches)
        : []) ??
      [],
  );
}
