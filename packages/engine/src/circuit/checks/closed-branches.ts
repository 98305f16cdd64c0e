import { getOppositeNode, type Branch, type Network, type NetworkNode } from '../network';

interface Visit {
  depth: number;
  /** The least depth that the node's subtree reaches. The virtual root has depth 0. */
  lowpoint: number;
  parent?: Visit;
}

function isInRootComponent({ lowpoint, parent }: Visit): boolean {
  return !parent || (lowpoint < parent.depth && isInRootComponent(parent));
}

/**
 * Returns the branches that lie on a simple path between two different `endpoints`. With a virtual root joined to every
 * endpoint, these are the branches of the root's biconnected components (Hopcroft and Tarjan).
 */
export function findClosedBranches(network: Network, endpoints: Set<NetworkNode>): Set<Branch> {
  const visits = new Map<NetworkNode, Visit>();

  function visitNode(node: NetworkNode, parent?: Visit): Visit {
    const depth = (parent?.depth ?? 0) + 1;
    const visit = { depth, lowpoint: endpoints.has(node) ? 0 : depth, parent };
    visits.set(node, visit);
    for (const branch of node.branches) {
      if (branch.element.kind === 'output') continue;
      const neighbor = getOppositeNode(branch, node);
      visit.lowpoint = Math.min(visit.lowpoint, visits.get(neighbor)?.depth ?? visitNode(neighbor, visit).lowpoint);
    }
    return visit;
  }

  for (const endpoint of endpoints) {
    if (!visits.has(endpoint)) visitNode(endpoint);
  }
  const isClosed = (branch: Branch): boolean => {
    const fromVisit = visits.get(branch.fromNode);
    const toVisit = visits.get(branch.toNode);
    if (!fromVisit || !toVisit || fromVisit === toVisit || branch.element.kind === 'output') return false;
    return isInRootComponent(fromVisit.depth > toVisit.depth ? fromVisit : toVisit);
  };
  return new Set(network.branches.filter(isClosed));
}
