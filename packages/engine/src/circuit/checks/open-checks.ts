import type { Diagnostic } from '../../diagnostics';
import { DisjointSets } from '../disjoint-sets';
import { listBranchPins, mergeLocations } from '../fault-path';
import { getNode, isSourceNode, isSupplyNode, type Branch, type Network, type NetworkNode } from '../network';
import type { Component } from '../schematic';
import { findClosedBranches } from './closed-branches';
import { findDriveVoltage, findFixedVoltage } from './conduction';
import { createOpenDiagnostic, explainBypass, explainOpenBranches, isBypassed } from './open-causes';
import { getBoardPinId, getPinRole, isConsumer, isLed, isModule, listWiredParts } from './part-queries';
import { listSignalPins } from './signal-checks';
import { isLegWired } from './wiring-queries';

/** Lists the nodes where a closed path can end. AREF is one only for resistors, and a capacitor to ground. */
function listEndpoints(network: Network, parts: readonly Component[]): NetworkNode[] {
  const referenceNode = getNode(network, getBoardPinId(network, 'AREF'));
  const setsReference = referenceNode.branches.every(({ element, component, fromNode, toNode }) =>
    element.kind === 'capacitor'
      ? [fromNode, toNode].some((node) => findFixedVoltage(node) === 0)
      : element.kind === 'resistor' && !isConsumer(component),
  );
  return [
    ...network.nodes.filter((node) => findDriveVoltage('source', node) !== undefined),
    ...parts.flatMap((part) => listSignalPins(network, part)).map((pinId) => getNode(network, pinId)),
    ...(setsReference ? [referenceNode] : []),
  ];
}

/** Lists the branches of a wired part that should have a closed path and have none. */
function listOpenBranches(network: Network, part: Component, closedBranches: Set<Branch>): Branch[] {
  const { netlist } = network;
  // The branches at a module's supply and ground are the subject of the power check.
  const branches = network.branches.filter(
    (branch) =>
      branch.component === part &&
      listBranchPins([branch]).every((pinId) => !['supply', 'ground'].includes(getPinRole(netlist, pinId))),
  );
  const openBranches = branches.filter((branch) => !closedBranches.has(branch));
  if (openBranches.length === branches.length) {
    return !isModule(part) || listBranchPins(branches).some((pinId) => isLegWired(netlist, pinId)) ? branches : [];
  }
  // One working element makes the others optional, except a transistor's channel and an LED with a signal of its own.
  const hasOwnSignal = (node: NetworkNode): boolean =>
    !isSupplyNode(node) && node.net.pinIds.length === 2 && node.branches.filter(isLed).length === 1;
  return openBranches.filter(
    (branch) =>
      branch.element.kind === 'transistor' || (isLed(branch) && [branch.fromNode, branch.toNode].some(hasOwnSignal)),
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
function mergeRepeatedCauses(diagnostics: Diagnostic[]): Diagnostic[] {
  const causeKeys = diagnostics.map(({ messageKey, pinIds }) => `${messageKey} ${pinIds?.join()}`);
  return Array.from(new Set(causeKeys), (key) => {
    const group = diagnostics.filter((_diagnostic, index) => causeKeys[index] === key);
    return { ...group[0], ...mergeLocations(group) };
  });
}

/** Reports one `open-circuit` for each group of parts with no closed path, and `part-bypassed` where a path skips one. */
export function checkOpenPaths(network: Network): Diagnostic[] {
  const parts = listWiredParts(network.netlist);
  const closedBranches = findClosedBranches(network, new Set(listEndpoints(network, parts)));
  const isOnClosedPath = (node: NetworkNode): boolean =>
    node.supplies.length + node.ioPins.length > 1 || node.branches.some((branch) => closedBranches.has(branch));

  const openBranches = parts.flatMap((part) => listOpenBranches(network, part, closedBranches));
  const bypassedBranches = openBranches.filter(
    (branch) => isBypassed(network, branch) && isOnClosedPath(branch.fromNode),
  );
  const bypassedByComponent = new Map(bypassedBranches.map((branch) => [branch.component, branch]));
  return mergeRepeatedCauses([
    ...Array.from(bypassedByComponent.values(), (branch) =>
      createOpenDiagnostic(network, 'part-bypassed', explainBypass(network.netlist, branch), listBranchPins([branch])),
    ),
    ...groupAdjacentBranches(openBranches.filter((branch) => !bypassedByComponent.has(branch.component))).map((group) =>
      createOpenDiagnostic(network, 'open-circuit', explainOpenBranches(network, group), listBranchPins(group)),
    ),
  ]);
}
