import { DisjointSets } from '../disjoint-sets';
import { isSupplyNode, type Branch, type IoPin, type Network, type NetworkNode } from '../network';

/** A group of branches and I/O pins that shares only supply nodes with the rest, and so is solved on its own. */
export interface Subcircuit {
  nodes: NetworkNode[];
  branches: Branch[];
  ioPins: IoPin[];
}

/** Lists the nodes whose voltages the current of a branch depends on. */
function listDependencies({ fromNode, toNode, controlNodes, load }: Branch): NetworkNode[] {
  return [fromNode, toNode, ...controlNodes, ...(load ? [load.fromNode, load.toNode] : [])];
}

export function splitNetwork(network: Network): Subcircuit[] {
  const sets = new DisjointSets<Branch | IoPin | NetworkNode>();
  for (const branch of network.branches) {
    for (const node of listDependencies(branch)) if (!isSupplyNode(node)) sets.mergeSets(node, branch);
  }
  for (const ioPin of network.ioPins) {
    if (!isSupplyNode(ioPin.node)) sets.mergeSets(ioPin.node, ioPin);
  }
  return sets.groupKeys([...network.branches, ...network.ioPins]).map((members) => {
    const branches = members.filter((member) => 'element' in member);
    const ioPins = members.filter((member) => 'pinNumber' in member);
    // Eliminating low-degree nodes first keeps the conductance matrix sparse.
    const nodes = [...new Set([...branches.flatMap(listDependencies), ...ioPins.map((ioPin) => ioPin.node)])].sort(
      (first, second) => first.branches.length - second.branches.length,
    );
    return { nodes, branches, ioPins };
  });
}
