import { DisjointSets } from '../disjoint-sets';
import { isSupplyNode, type Branch, type IoPin, type Network, type NetworkNode } from '../network';
import type { Component } from '../schematic';

/** A group of branches and I/O pins that shares only supply nodes with the rest, and so is solved on its own. */
export interface Subcircuit {
  nodes: NetworkNode[];
  branches: Branch[];
  ioPins: IoPin[];
}

/** All branches of one component end up in the same subcircuit. */
export function splitNetwork(network: Network): Subcircuit[] {
  const sets = new DisjointSets<Branch | IoPin | NetworkNode | Component>();
  for (const branch of network.branches) {
    sets.mergeSets(branch.component, branch);
    if (!isSupplyNode(branch.fromNode)) sets.mergeSets(branch.fromNode, branch);
    if (!isSupplyNode(branch.toNode)) sets.mergeSets(branch.toNode, branch);
  }
  for (const ioPin of network.ioPins) {
    if (!isSupplyNode(ioPin.node)) sets.mergeSets(ioPin.node, ioPin);
  }
  return sets.groupKeys([...network.branches, ...network.ioPins]).map((members) => {
    const branches = members.filter((member) => 'element' in member);
    const ioPins = members.filter((member) => 'pinNumber' in member);
    const branchNodes = branches.flatMap((branch) => [branch.fromNode, branch.toNode]);
    // Eliminating low-degree nodes first keeps the conductance matrix sparse.
    const nodes = [...new Set([...branchNodes, ...ioPins.map((ioPin) => ioPin.node)])].sort(
      (first, second) => first.branches.length - second.branches.length,
    );
    return { nodes, branches, ioPins };
  });
}
