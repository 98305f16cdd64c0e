import type { Diagnostic, DiagnosticCode } from '../../diagnostics';
import { getPartDefinition } from '../../parts';
import { createMessage } from '../circuit-message';
import { DisjointSets } from '../disjoint-sets';
import { listBranchPins, locatePins } from '../fault-path';
import { getPinComponent, listTerminalPins } from '../netlist';
import { getNode, getSourcePinId, isSourceNode, type Branch, type Network, type NetworkNode } from '../network';
import { createPinId, parsePinId, type PinId } from '../schematic';
import { findClosedBranches } from './closed-branches';
import { explainBreadboardEnd, explainBypass, explainOpenBranches, isBypassed, type OpenCause } from './open-causes';
import { isComponentWired, isLegWired } from './wiring-queries';

function createDiagnostic(network: Network, code: DiagnosticCode, cause: OpenCause, legPinIds: PinId[]): Diagnostic {
  const { key, component, pinIds, params } = cause;
  const sourcePinIds =
    code === 'open-circuit'
      ? [...legPinIds, ...pinIds]
          .map((pinId) => getNode(network, pinId))
          .filter(isSourceNode)
          .map(getSourcePinId)
      : [];
  return {
    code,
    severity: 'warning',
    ...createMessage(key, { partType: component.type, ...params }),
    componentIds: [...new Set([component.id, ...legPinIds.map((pinId) => getPinComponent(network.netlist, pinId).id)])],
    pinIds,
    wireIds: locatePins(network.netlist, [...legPinIds, ...pinIds, ...sourcePinIds]).wireIds,
  };
}

/** Lists the pins of active parts other than their supply and ground. */
function listSignalPins(network: Network): PinId[] {
  return network.branches
    .filter((branch) => branch.element.kind === 'load')
    .flatMap((load) => listTerminalPins(load.component).filter((pinId) => !listBranchPins([load]).includes(pinId)));
}

/** A part whose power is wired needs its signal pins too. A serial module can work in one direction only. */
function isSignalRequired({ netlist }: Network, pinId: PinId): boolean {
  const { id, type } = getPinComponent(netlist, pinId);
  const isPinWired = (pinName: string): boolean => isLegWired(netlist, createPinId(id, pinName));
  const { pins, optionalPins } = getPartDefinition(type);
  if (optionalPins.includes(parsePinId(pinId).pinName)) return false;
  const powerPinNames = Object.keys(pins).filter((name) => ['supply', 'ground'].includes(pins[name].role));
  return powerPinNames.every(isPinWired) && !(type === 'bluetoothModule' && ['tx', 'rx'].some(isPinWired));
}

function checkSignalPin(network: Network, pinId: PinId): Diagnostic[] {
  const isWired = isLegWired(network.netlist, pinId);
  if (getNode(network, pinId).net.pinIds.length > 1 || !(isWired || isSignalRequired(network, pinId))) return [];
  const component = getPinComponent(network.netlist, pinId);
  const cause = explainBreadboardEnd(network, pinId)[0] ?? {
    key: isWired ? 'open.signal' : 'open.signalUnwired',
    component,
    pinIds: [pinId],
    params: { pinName: parsePinId(pinId).pinName },
  };
  return [createDiagnostic(network, 'open-circuit', cause, [pinId])];
}

/** Lists the branches of wired passive parts that have no closed branch. */
function listOpenBranches(network: Network, closedBranches: Set<Branch>): Branch[] {
  const exemptComponents = new Set(
    network.branches
      .filter(
        (branch) => closedBranches.has(branch) || branch.element.kind === 'load' || branch.component.type === 'uno',
      )
      .map((branch) => branch.component),
  );
  return network.branches.filter(
    ({ component }) => !exemptComponents.has(component) && isComponentWired(network.netlist, component),
  );
}

function groupAdjacentBranches(branches: Branch[]): Branch[][] {
  const sets = new DisjointSets<object>();
  for (const branch of branches) {
    sets.mergeSets(branch.component, branch);
    for (const node of [branch.fromNode, branch.toNode]) {
      if (!isSourceNode(node)) sets.mergeSets(node, branch);
    }
  }
  return sets.groupKeys(branches);
}

/** The parts on both sides of one missing wire, such as at the centre gap, name the same pins. */
function removeRepeatedCauses(diagnostics: Diagnostic[]): Diagnostic[] {
  const causeKeys = diagnostics.map(({ messageKey, pinIds }) => `${messageKey} ${pinIds?.join()}`);
  return diagnostics.filter((_diagnostic, index) => causeKeys.indexOf(causeKeys[index]) === index);
}

/** Reports one `open-circuit` for each group of parts with no closed path, and `part-bypassed` where a path skips one. */
export function checkOpenPaths(network: Network): Diagnostic[] {
  const { netlist, nodes, ioPins } = network;
  const signalPinIds = listSignalPins(network);
  const referencePinId = createPinId(getPinComponent(netlist, ioPins[0].pinId).id, 'AREF');
  const endpoints = new Set([
    ...nodes.filter(isSourceNode),
    ...[...signalPinIds, referencePinId].map((pinId) => getNode(network, pinId)),
  ]);
  const closedBranches = findClosedBranches(network, endpoints);
  const isOnClosedPath = (node: NetworkNode): boolean =>
    node.supplies.length + node.ioPins.length > 1 || node.branches.some((branch) => closedBranches.has(branch));

  const openBranches = listOpenBranches(network, closedBranches);
  const bypassedBranches = openBranches.filter(
    (branch) => isBypassed(network, branch) && isOnClosedPath(branch.fromNode),
  );
  const bypassedByComponent = new Map(bypassedBranches.map((branch) => [branch.component, branch]));
  return removeRepeatedCauses([
    ...Array.from(bypassedByComponent.values(), (branch) =>
      createDiagnostic(network, 'part-bypassed', explainBypass(netlist, branch), listBranchPins([branch])),
    ),
    ...groupAdjacentBranches(openBranches.filter((branch) => !bypassedByComponent.has(branch.component))).map((group) =>
      createDiagnostic(network, 'open-circuit', explainOpenBranches(network, group), listBranchPins(group)),
    ),
    ...signalPinIds.flatMap((pinId) => checkSignalPin(network, pinId)),
  ]);
}
